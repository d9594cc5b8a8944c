import type { ImageSize } from '../images/imageSize';
import {
  containsPoint,
  enclosePoints,
  getQuadHeight,
  getQuadWidth,
  padQuad,
} from '../ocr/geometry';
import type { Point, Quad } from '../ocr/types';

/** Fractions of the photo's longer edge. */
const MIN_BOX_SIDE = 0.03;
const TAP_BOX = { width: 0.26, height: 0.05 };
const LINE_PADDING = 0.004;

function getLongerEdge({ width, height }: ImageSize): number {
  return Math.max(width, height);
}

/** Has a minimum thickness, so that a straight stroke through a number hides it. */
export function createDraggedBox(
  start: Point,
  end: Point,
  photoSize: ImageSize,
): Quad {
  const minSide = MIN_BOX_SIDE * getLongerEdge(photoSize);
  const box = enclosePoints([start, end], 0);
  return padQuad(
    box,
    Math.max(0, minSide - getQuadWidth(box)) / 2,
    Math.max(0, minSide - getQuadHeight(box)) / 2,
  );
}

/** Removes the topmost box at `point`. With none there, adds one over the line of text at `point`, or around it. */
export function toggleBoxAt(
  point: Point,
  boxes: Quad[],
  lineQuads: Quad[],
  photoSize: ImageSize,
): Quad[] {
  const tappedBox = boxes.filter(box => containsPoint(box, point)).at(-1);
  if (tappedBox) {
    return boxes.filter(box => box !== tappedBox);
  }
  const edge = getLongerEdge(photoSize);
  const lineBox = lineQuads
    .map(quad => padQuad(quad, LINE_PADDING * edge))
    .find(quad => containsPoint(quad, point));
  const pointBox = padQuad(
    enclosePoints([point], 0),
    (TAP_BOX.width * edge) / 2,
    (TAP_BOX.height * edge) / 2,
  );
  return [...boxes, lineBox ?? pointBox];
}
