import type { Point, Quad } from './types';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Rotates about the origin. Angles are radians, clockwise because y points down. */
export function rotatePoint([x, y]: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [
    start[0] + (end[0] - start[0]) * fraction,
    start[1] + (end[1] - start[1]) * fraction,
  ];
}

export function getBounds(points: readonly Point[]): Bounds {
  const bounds = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const [x, y] of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

export function convertBoundsToQuad({
  left,
  top,
  right,
  bottom,
}: Bounds): Quad {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

export function mapQuad(quad: Quad, mapPoint: (point: Point) => Point): Quad {
  return [
    mapPoint(quad[0]),
    mapPoint(quad[1]),
    mapPoint(quad[2]),
    mapPoint(quad[3]),
  ];
}

export function scaleQuad(quad: Quad, scaleX: number, scaleY = scaleX): Quad {
  return mapQuad(quad, ([x, y]) => [x * scaleX, y * scaleY]);
}

export function getQuadWidth(quad: Quad): number {
  return getDistance(quad[0], quad[1]);
}

export function getQuadHeight(quad: Quad): number {
  return getDistance(quad[0], quad[3]);
}

export function getQuadCenter(quad: Quad): Point {
  return interpolatePoint(quad[0], quad[2], 0.5);
}

/** The reading direction: 0 for upright text, π for upside-down text. */
export function getQuadAngle([topLeft, topRight]: Quad): number {
  return Math.atan2(topRight[1] - topLeft[1], topRight[0] - topLeft[0]);
}

export function containsPoint(quad: Quad, [x, y]: Point): boolean {
  return quad.every(([startX, startY], index) => {
    const [endX, endY] = quad[(index + 1) % quad.length]!;
    return (endX - startX) * (y - startY) >= (endY - startY) * (x - startX);
  });
}

/** The same region with the opposite reading direction. */
export function flipQuad(quad: Quad): Quad {
  return [quad[2], quad[3], quad[0], quad[1]];
}

/** The part between two fractions of the width. Fractions outside 0..1 extend the quad. */
export function sliceQuad(quad: Quad, start: number, end: number): Quad {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  return [
    interpolatePoint(topLeft, topRight, start),
    interpolatePoint(topLeft, topRight, end),
    interpolatePoint(bottomLeft, bottomRight, end),
    interpolatePoint(bottomLeft, bottomRight, start),
  ];
}

/** The smallest rectangle at `angle` that contains `points`. */
export function enclosePoints(points: readonly Point[], angle: number): Quad {
  const bounds = getBounds(points.map(point => rotatePoint(point, -angle)));
  return mapQuad(convertBoundsToQuad(bounds), point =>
    rotatePoint(point, angle),
  );
}

/** Grows a rectangle by `paddingX` at each end and `paddingY` above and below. */
export function padQuad(
  quad: Quad,
  paddingX: number,
  paddingY = paddingX,
): Quad {
  const angle = getQuadAngle(quad);
  const bounds = getBounds(quad.map(point => rotatePoint(point, -angle)));
  const paddedQuad = convertBoundsToQuad({
    left: bounds.left - paddingX,
    top: bounds.top - paddingY,
    right: bounds.right + paddingX,
    bottom: bounds.bottom + paddingY,
  });
  return mapQuad(paddedQuad, point => rotatePoint(point, angle));
}

/** The weighted circular mean; 0 for no samples. */
export function getMeanAngle(
  samples: readonly { angle: number; weight: number }[],
): number {
  let x = 0;
  let y = 0;
  for (const { angle, weight } of samples) {
    x += weight * Math.cos(angle);
    y += weight * Math.sin(angle);
  }
  return Math.atan2(y, x);
}
