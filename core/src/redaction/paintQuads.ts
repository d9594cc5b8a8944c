import type { RgbaImage } from '../images/rgbaImage';
import { getBounds } from '../ocr/geometry';
import type { Quad } from '../ocr/types';

/** The x of each point at which an edge of `quad` crosses the horizontal line at `y`. */
function findEdgeCrossings(quad: Quad, y: number): number[] {
  return quad.flatMap(([startX, startY], index) => {
    const [endX, endY] = quad[(index + 1) % quad.length]!;
    const isCrossing =
      Math.min(startY, endY) <= y && y < Math.max(startY, endY);
    return isCrossing
      ? [startX + ((y - startY) * (endX - startX)) / (endY - startY)]
      : [];
  });
}

/** Overwrites the pixels of each convex quad with opaque black, in place. */
export function paintQuads(
  { data, width, height }: RgbaImage,
  quads: readonly Quad[],
): void {
  const blackRow = new Uint8Array(width * 4).map((_, index) =>
    index % 4 === 3 ? 255 : 0,
  );
  for (const quad of quads) {
    const { top, bottom } = getBounds(quad);
    for (
      let y = Math.max(0, Math.floor(top));
      y < Math.min(height, bottom);
      y++
    ) {
      const crossings = findEdgeCrossings(quad, y + 0.5);
      const left = Math.max(0, Math.floor(Math.min(...crossings)));
      const right = Math.min(width, Math.ceil(Math.max(...crossings)));
      if (left < right) {
        data.set(
          blackRow.subarray(left * 4, right * 4),
          (y * width + left) * 4,
        );
      }
    }
  }
}
