import type { Point } from './types';

export interface ConnectedRegion {
  /** Both ends of each horizontal run of pixels, which is enough to enclose the region. */
  outline: Point[];
  pixelCount: number;
  meanProbability: number;
  /** The direction of the principal axis, from -π/2 to π/2. */
  angle: number;
  /** Length over thickness; at least 1. */
  elongation: number;
}

interface PixelRun {
  y: number;
  left: number;
  right: number;
}

/** Derives the principal axis from the second moments of the pixels. */
function measureRegion(
  runs: PixelRun[],
  probabilitySum: number,
): ConnectedRegion {
  const outline: Point[] = [];
  const sums = { x: 0, y: 0, xx: 0, yy: 0, xy: 0 };
  let pixelCount = 0;
  for (const { y, left, right } of runs) {
    const length = right - left + 1;
    const x = (left + right) / 2;
    pixelCount += length;
    sums.x += length * x;
    sums.y += length * y;
    sums.xx += length * (x * x + (length * length) / 12);
    sums.yy += length * (y * y + 1 / 12);
    sums.xy += length * x * y;
    outline.push([left + 0.5, y + 0.5], [right + 0.5, y + 0.5]);
  }
  const varianceX = sums.xx - sums.x ** 2 / pixelCount;
  const varianceY = sums.yy - sums.y ** 2 / pixelCount;
  const covariance = sums.xy - (sums.x * sums.y) / pixelCount;
  const trace = varianceX + varianceY;
  const eigenvalueGap = Math.hypot(varianceX - varianceY, 2 * covariance);
  return {
    outline,
    pixelCount,
    meanProbability: probabilitySum / pixelCount,
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    elongation: Math.sqrt((trace + eigenvalueGap) / (trace - eigenvalueGap)),
  };
}

/** The 4-connected regions of a probability map above `threshold`, by scanline flood fill. */
export function findConnectedRegions(
  probabilities: Float32Array,
  width: number,
  threshold: number,
): ConnectedRegion[] {
  // Visited pixels are zeroed in this copy.
  const pending = probabilities.slice();

  function fillRegion(firstIndex: number): ConnectedRegion {
    const runs: PixelRun[] = [];
    const seeds = [firstIndex];
    let probabilitySum = 0;
    for (let seed = seeds.pop(); seed !== undefined; seed = seeds.pop()) {
      if (pending[seed]! <= threshold) {
        continue;
      }
      const y = Math.floor(seed / width);
      const rowStart = y * width;
      let start = seed;
      while (start > rowStart && pending[start - 1]! > threshold) {
        start--;
      }
      let end = start;
      for (; end < rowStart + width && pending[end]! > threshold; end++) {
        probabilitySum += pending[end]!;
        pending[end] = 0;
        if ((pending[end - width] ?? 0) > threshold) {
          seeds.push(end - width);
        }
        if ((pending[end + width] ?? 0) > threshold) {
          seeds.push(end + width);
        }
      }
      runs.push({ y, left: start - rowStart, right: end - 1 - rowStart });
    }
    return measureRegion(runs, probabilitySum);
  }

  const regions: ConnectedRegion[] = [];
  for (let index = 0; index < pending.length; index++) {
    if (pending[index]! > threshold) {
      regions.push(fillRegion(index));
    }
  }
  return regions;
}
