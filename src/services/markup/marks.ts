import type { ImageSize } from '@siteroll/core/images/imageSize';
import type { markupColors } from '../../theme/colors';

/** In the photo's pixels, like every coordinate and length of a mark. */
export interface Point {
  x: number;
  y: number;
}

export type MarkColor = keyof typeof markupColors;

export interface StrokeMark {
  id: string;
  type: 'pen' | 'circle' | 'arrow';
  color: MarkColor;
  /** The path of the touch. */
  points: [Point, ...Point[]];
}

export interface TextMark {
  id: string;
  type: 'text';
  color: MarkColor;
  text: string;
  center: Point;
}

export type Mark = StrokeMark | TextMark;

export type MarkupTool = Mark['type'];

/** The point nearest to `point` at which a box of `boxSize` is centred inside the photo. */
export function clampToPhoto(
  point: Point,
  photoSize: ImageSize,
  boxSize: ImageSize = { width: 0, height: 0 },
): Point {
  const marginX = boxSize.width / 2;
  const marginY = boxSize.height / 2;
  return {
    x: Math.max(marginX, Math.min(point.x, photoSize.width - marginX)),
    y: Math.max(marginY, Math.min(point.y, photoSize.height - marginY)),
  };
}
