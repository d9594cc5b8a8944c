import type { ImageSize } from '../images/imageSize';
import {
  getBounds,
  getQuadAngle,
  getQuadHeight,
  rotatePoint,
} from '../ocr/geometry';
import type { Quad } from '../ocr/types';

/** On screen, in points. */
const LINE_HEIGHT = 24;
const OUTLINE_PADDING = 4;
const MAX_FILLED_FRACTION = 0.9;

export interface SourceViewport {
  /** The position and size of the whole photo in the view, before rotation. */
  frame: ImageSize & { left: number; top: number };
  /** In radians, around the center of the view. */
  rotation: number;
  /** The size of the rectangle around the text, which is at the center of the view. */
  outline: ImageSize;
}

/** Centers `quads` in the view, upright and at a legible size. `quads` must not be empty. */
export function getSourceViewport(
  quads: Quad[],
  photo: ImageSize,
  view: ImageSize,
): SourceViewport {
  const angle = getQuadAngle(quads[0]!);
  const { left, top, right, bottom } = getBounds(
    quads.flat().map(point => rotatePoint(point, -angle)),
  );
  const [centerX, centerY] = rotatePoint(
    [(left + right) / 2, (top + bottom) / 2],
    angle,
  );
  const scale = Math.min(
    LINE_HEIGHT / getQuadHeight(quads[0]!),
    (MAX_FILLED_FRACTION * view.width) / (right - left),
    (MAX_FILLED_FRACTION * view.height) / (bottom - top),
  );
  return {
    frame: {
      width: photo.width * scale,
      height: photo.height * scale,
      left: view.width / 2 - centerX * scale,
      top: view.height / 2 - centerY * scale,
    },
    rotation: -angle,
    outline: {
      width: (right - left) * scale + 2 * OUTLINE_PADDING,
      height: (bottom - top) * scale + 2 * OUTLINE_PADDING,
    },
  };
}
