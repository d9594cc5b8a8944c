import { getQuadHeight, getQuadWidth, sliceQuad } from './geometry';
import type { OcrLine, Quad } from './types';

/** From a character's center to just past its edge, in line heights. */
const CHARACTER_REACH = 0.45;

/**
 * The region of `line.text.slice(start, end)`, in the pixels of the image. Where
 * it includes an end of the line, it extends `overhang` line heights past it.
 */
export function getTextRangeQuad(
  line: OcrLine,
  start: number,
  end: number,
  overhang = 0,
): Quad {
  const relativeHeight = getQuadHeight(line.quad) / getQuadWidth(line.quad);
  const reach = CHARACTER_REACH * relativeHeight;
  const margin = overhang * relativeHeight;
  const firstCenter = start > 0 ? line.characterCenters[start] : undefined;
  const lastCenter =
    end < line.text.length ? line.characterCenters[end - 1] : undefined;
  return sliceQuad(
    line.quad,
    firstCenter === undefined ? -margin : firstCenter - reach,
    lastCenter === undefined ? 1 + margin : lastCenter + reach,
  );
}
