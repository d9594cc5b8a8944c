import type { ImageSize } from '@siteroll/core/images/imageSize';
import { clampToPhoto, type Point, type TextMark } from './marks';

export const MAX_LABEL_LENGTH = 60;

/** As a fraction of the photo's shorter edge. */
const FONT_SIZE_RATIO = 0.05;
const MAX_LINE_GRAPHEMES = 18;
/** A flag, or a character with its marks, skin tone and joined emoji. Hermes has no `Intl.Segmenter`. */
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:\p{Mark}|\p{Emoji_Modifier}|\u200d.)*/gu;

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
  const graphemes = text.replace(/\s+/g, ' ').trim().match(GRAPHEME_PATTERN);
  if (!graphemes) {
    return [];
  }
  if (graphemes.length <= MAX_LINE_GRAPHEMES) {
    return [graphemes.join('')];
  }
  const spaceIndex = graphemes.lastIndexOf(' ', MAX_LINE_GRAPHEMES);
  const endIndex = spaceIndex > 0 ? spaceIndex : MAX_LINE_GRAPHEMES;
  return [
    graphemes.slice(0, endIndex).join(''),
    ...wrapLabelText(graphemes.slice(endIndex).join('')),
  ];
}

/** `textWidthEm` is the measured width of the longest line. The label moves and shrinks to stay inside the photo. */
export function layOutLabel(
  mark: Pick<TextMark, 'text' | 'center'>,
  textWidthEm: number,
  photoSize: ImageSize,
): LabelLayout {
  const widthEm = textWidthEm + 2 * PADDING_X;
  const fontSize = Math.min(
    Math.min(photoSize.width, photoSize.height) * FONT_SIZE_RATIO,
    photoSize.width / widthEm,
  );
  const lines = wrapLabelText(mark.text);
  const size = {
    width: widthEm * fontSize,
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
