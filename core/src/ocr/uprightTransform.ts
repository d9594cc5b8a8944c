import {
  getMeanAngle,
  getQuadAngle,
  getQuadCenter,
  getQuadHeight,
  getQuadWidth,
  rotatePoint,
} from './geometry';
import type { Point, Quad } from './types';

/** Lines further than 25° from the page's direction say nothing about its perspective. */
const MIN_ALIGNMENT = Math.cos((25 * Math.PI) / 180);
const FIT_ITERATIONS = 4;
/** A slope this far from the fit halves the weight of its line. */
const OUTLIER_SLOPE = 0.015;

interface SlopeSample {
  x: number;
  y: number;
  slope: number;
  weight: number;
  height: number;
}

/** The row that crosses x = 0 at `y` has the slope `base + gradient * y`. */
interface SlopeModel {
  base: number;
  gradient: number;
}

function getWeightedMean(
  samples: SlopeSample[],
  getValue: (sample: SlopeSample) => number,
): number {
  let sum = 0;
  let weightSum = 0;
  for (const sample of samples) {
    sum += sample.weight * getValue(sample);
    weightSum += sample.weight;
  }
  return weightSum === 0 ? 0 : sum / weightSum;
}

/** Where the row through the point crosses x = 0. */
function getRowIntercept(
  [x, y]: Point,
  { base, gradient }: SlopeModel,
): number {
  return (y - base * x) / Math.max(0.5, 1 + gradient * x);
}

/** Iteratively reweighted least squares, so that a slanted stamp or signature is ignored. */
function fitSlopeModel(samples: SlopeSample[]): SlopeModel {
  // Ridge term: text that spans only a few line heights cannot show a gradient.
  const ridge = getWeightedMean(samples, sample => sample.height) ** 2 + 1;
  let model: SlopeModel = { base: 0, gradient: 0 };
  for (let iteration = 0; iteration < FIT_ITERATIONS; iteration++) {
    const rows = samples.map(sample => {
      const y = getRowIntercept([sample.x, sample.y], model);
      const residual =
        iteration === 0 ? 0 : sample.slope - model.base - model.gradient * y;
      return {
        ...sample,
        y,
        weight: sample.weight / (1 + (residual / OUTLIER_SLOPE) ** 2),
      };
    });
    const meanY = getWeightedMean(rows, row => row.y);
    const meanSlope = getWeightedMean(rows, row => row.slope);
    const covariance = getWeightedMean(
      rows,
      row => (row.y - meanY) * (row.slope - meanSlope),
    );
    const variance = getWeightedMean(rows, row => (row.y - meanY) ** 2);
    const gradient = covariance / (variance + ridge);
    model = { base: meanSlope - gradient * meanY, gradient };
  }
  return model;
}

/**
 * Maps image pixels to coordinates in which the rows of text are horizontal. It
 * undoes the page's rotation, and the convergence of rows in a photo taken at
 * an angle.
 */
export function createUprightTransform(
  quads: readonly Quad[],
): (point: Point) => Point {
  const pageAngle = getMeanAngle(
    quads.map(quad => ({
      angle: getQuadAngle(quad),
      weight: getQuadWidth(quad),
    })),
  );
  const samples = quads
    .filter(quad => Math.cos(getQuadAngle(quad) - pageAngle) > MIN_ALIGNMENT)
    .map(quad => {
      const [x, y] = rotatePoint(getQuadCenter(quad), -pageAngle);
      const height = getQuadHeight(quad);
      const slope = Math.tan(getQuadAngle(quad) - pageAngle);
      return {
        x,
        y,
        slope,
        height,
        weight: (getQuadWidth(quad) / height) ** 2,
      };
    });
  const centerX = getWeightedMean(samples, sample => sample.x);
  const model = fitSlopeModel(
    samples.map(sample => ({ ...sample, x: sample.x - centerX })),
  );

  return point => {
    const [x, y] = rotatePoint(point, -pageAngle);
    return [x, getRowIntercept([x - centerX, y], model)];
  };
}
