import type { ImageSize } from '@siteroll/core/images/imageSize';
import { clampToPhoto, type Point, type TextMark } from './marks';

export const MAX_LABEL_LENGTH = 60;

/** As a fraction of the photo's shorter edge, which then fits a line of the widest letters. */
const FONT_SIZE_RATIO = 0.05;
/** Up to 18 characters that end at a space, or else exactly 18. */
const LINE_PATTERN = /\S.{0,17}(?=\s|$)|\S{18}/gu;

// These lengths are in ems.
const LINE_HEIGHT = 1.25;
const BASELINE_OFFSET = 0.98;
const PADDING_X = 0.5;
const PADDING_Y = 0.3;

export interface LabelLayout extends ImageSize {
  center: Point;
  fontSize: number;
  lines: { text: string; baselineY: number }[];
}

/** SVG text does not wrap by itself. */
export function wrapLabelText(text: string): string[] {
  return text.replace(/\s+/g, ' ').trim().match(LINE_PATTERN) ?? [];
}

/** `textWidthEm` is the measured width of the longest line. The label is kept inside the photo. */
export function layOutLabel(
  mark: Pick<TextMark, 'text' | 'center'>,
  textWidthEm: number,
  photoSize: ImageSize,
): LabelLayout {
  const fontSize =
    Math.min(photoSize.width, photoSize.height) * FONT_SIZE_RATIO;
  const lines = wrapLabelText(mark.text);
  const size = {
    width: (textWidthEm + 2 * PADDING_X) * fontSize,
    height: (lines.length * LINE_HEIGHT + 2 * PADDING_Y) * fontSize,
  };
  const center = clampToPhoto(mark.center, photoSize, size);
  const textTop = center.y - size.height / 2 + PADDING_Y * fontSize;
  return {
    ...size,
    center,
    fontSize,
    lines: lines.map((text, index) => ({
      text,
      baselineY: textTop + (index * LINE_HEIGHT + BASELINE_OFFSET) * fontSize,
    })),
  };
}

/** The touch target extends one em past each edge. */
export function isPointOnLabel(
  point: Point,
  { center, width, height, fontSize }: LabelLayout,
): boolean {
  return (
    Math.abs(point.x - center.x) <= width / 2 + fontSize &&
    Math.abs(point.y - center.y) <= height / 2 + fontSize
  );
}
