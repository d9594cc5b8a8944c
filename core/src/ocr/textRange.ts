import { getQuadHeight, getQuadWidth, sliceQuad } from './geometry';
import type { OcrLine, Quad } from './types';

/** From a character's center to just past its edge, in line heights. */
const CHARACTER_REACH = 0.45;

/** The region of `line.text.slice(start, end)`, in the pixels of the image. */
export function getTextRangeQuad(
  line: OcrLine,
  start: number,
  end: number,
): Quad {
  const reach =
    (CHARACTER_REACH * getQuadHeight(line.quad)) / getQuadWidth(line.quad);
  const firstCenter = start > 0 ? line.characterCenters[start] : undefined;
  const lastCenter =
    end < line.text.length ? line.characterCenters[end - 1] : undefined;
  // The reach also applies at the ends of the line, where the detector clips small print.
  return sliceQuad(
    line.quad,
    (firstCenter ?? 0) - reach,
    (lastCenter ?? 1) + reach,
  );
}
