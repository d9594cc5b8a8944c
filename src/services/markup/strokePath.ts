import type { ImageSize } from '@siteroll/core/images/imageSize';
import type { Point, StrokeMark } from './marks';

/** As a fraction of the photo's shorter edge. */
const STROKE_WIDTH_RATIO = 0.013;

// These lengths are in stroke widths.
const MIN_DRAG_LENGTH = 3;
const DEFAULT_SHAPE_EXTENT = 11;
const ARROWHEAD_LENGTH = 6;

const ARROWHEAD_ANGLE = Math.PI / 6;

export function getStrokeWidth({ width, height }: ImageSize): number {
  return Math.min(width, height) * STROKE_WIDTH_RATIO;
}

function formatPoint({ x, y }: Point): string {
  return `${x} ${y}`;
}

function translatePoint({ x, y }: Point, deltaX: number, deltaY: number) {
  return { x: x + deltaX, y: y + deltaY };
}

/** The first point is repeated, so that a single point has a round cap and shows as a dot. */
function buildPenPath(points: StrokeMark['points']): string {
  return `M ${formatPoint(points[0])} L ${points.map(formatPoint).join(' L ')}`;
}

/** Fills the bounding box of `points`, so both a diagonal drag and a loop give the expected ellipse. */
function buildCirclePath(points: Point[], strokeWidth: number): string {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const topLeft = { x: Math.min(...xValues), y: Math.min(...yValues) };
  const width = Math.max(...xValues) - topLeft.x;
  const height = Math.max(...yValues) - topLeft.y;
  const isTap = Math.hypot(width, height) < MIN_DRAG_LENGTH * strokeWidth;
  const minRadius = (isTap ? DEFAULT_SHAPE_EXTENT : 1) * strokeWidth;
  const radiusX = Math.max(width / 2, minRadius);
  const radiusY = Math.max(height / 2, minRadius);

  const center = translatePoint(topLeft, width / 2, height / 2);
  const leftVertex = formatPoint(translatePoint(center, -radiusX, 0));
  const rightVertex = formatPoint(translatePoint(center, radiusX, 0));
  const arc = `A ${radiusX} ${radiusY} 0 0 0`;
  return `M ${leftVertex} ${arc} ${rightVertex} ${arc} ${leftVertex} Z`;
}

function buildArrowPath(
  start: Point,
  tip: Point,
  photoSize: ImageSize,
): string {
  const strokeWidth = getStrokeWidth(photoSize);
  const dragLength = Math.hypot(tip.x - start.x, tip.y - start.y);
  const extent = DEFAULT_SHAPE_EXTENT * strokeWidth;
  // The default tail extends towards the centre, so it stays inside the photo.
  const defaultTail = translatePoint(
    tip,
    tip.x < photoSize.width / 2 ? extent : -extent,
    tip.y < photoSize.height / 2 ? extent : -extent,
  );
  const tail = dragLength < MIN_DRAG_LENGTH * strokeWidth ? defaultTail : start;

  const tailAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const headLength = ARROWHEAD_LENGTH * strokeWidth;
  const headEnds = [-ARROWHEAD_ANGLE, ARROWHEAD_ANGLE].map(angle =>
    translatePoint(
      tip,
      Math.cos(tailAngle + angle) * headLength,
      Math.sin(tailAngle + angle) * headLength,
    ),
  );
  return [tail, ...headEnds]
    .map(point => `M ${formatPoint(point)} L ${formatPoint(tip)}`)
    .join(' ');
}

/** SVG path data. A tap gives a dot, or a shape of a default size: a circle around the point, or an arrow to it. */
export function buildStrokePath(
  { type, points }: Pick<StrokeMark, 'type' | 'points'>,
  photoSize: ImageSize,
): string {
  switch (type) {
    case 'pen':
      return buildPenPath(points);
    case 'circle':
      return buildCirclePath(points, getStrokeWidth(photoSize));
    case 'arrow':
      return buildArrowPath(points[0], points.at(-1) ?? points[0], photoSize);
  }
}
