import type { RgbaImage } from '../images/rgbaImage';
import { findConnectedRegions, type ConnectedRegion } from './connectedRegions';
import {
  convertBoundsToQuad,
  enclosePoints,
  getMeanAngle,
  getQuadHeight,
  getQuadWidth,
  padQuad,
  scaleQuad,
} from './geometry';
import { sampleTensor } from './sampleTensor';
import type { OcrModels, Quad } from './types';

const IMAGENET_NORMALIZATION = {
  mean: [0.485, 0.456, 0.406],
  deviation: [0.229, 0.224, 0.225],
} as const;
const SIDE_MULTIPLE = 32;
const MAX_UPSCALE = 2;
const PIXEL_THRESHOLD = 0.3;
const REGION_THRESHOLD = 0.5;
const MIN_REGION_PIXELS = 12;
const UNCLIP_RATIO = 1.5;
/** A less elongated region, such as one digit, has no reliable axis of its own. */
const MIN_ELONGATION = 2.5;

export interface DetectedText {
  /** The direction of most text, from -π/2 to π/2. The page may still be upside down. */
  axisAngle: number;
  /** Each points within a quarter rotation of `axisAngle`. */
  quads: Quad[];
}

function getAxisAngle(regions: ConnectedRegion[]): number {
  // Doubling makes opposite directions agree.
  const samples = regions
    .filter(region => region.elongation >= MIN_ELONGATION)
    .map(region => ({ angle: 2 * region.angle, weight: region.elongation }));
  return getMeanAngle(samples) / 2;
}

/** The model marks a shrunken core of each line, so the rectangle is grown back. */
function encloseRegion(region: ConnectedRegion, axisAngle: number): Quad {
  const angle = region.elongation >= MIN_ELONGATION ? region.angle : axisAngle;
  const isOpposite = Math.cos(angle - axisAngle) < 0;
  const quad = enclosePoints(
    region.outline,
    isOpposite ? angle + Math.PI : angle,
  );
  const width = getQuadWidth(quad) + 1;
  const height = getQuadHeight(quad) + 1;
  return padQuad(
    quad,
    (UNCLIP_RATIO * width * height) / (2 * (width + height)),
  );
}

function padSide(length: number): number {
  return (
    Math.max(1, Math.ceil(Math.round(length) / SIDE_MULTIPLE)) * SIDE_MULTIPLE
  );
}

export async function detectText(
  image: RgbaImage,
  models: OcrModels,
  detectionSide: number,
): Promise<DetectedText> {
  const scale = Math.min(
    MAX_UPSCALE,
    detectionSide / Math.max(image.width, image.height),
  );
  const width = padSide(image.width * scale);
  const height = padSide(image.height * scale);
  // Sampling past the edge pads the input, where stretching would distort angles.
  const source = convertBoundsToQuad({
    left: 0,
    top: 0,
    right: width / scale,
    bottom: height / scale,
  });
  const probabilities = await models.runDetection(
    sampleTensor(image, source, { width, height, ...IMAGENET_NORMALIZATION }),
  );
  const regions = findConnectedRegions(
    probabilities.data,
    width,
    PIXEL_THRESHOLD,
  ).filter(
    region =>
      region.pixelCount >= MIN_REGION_PIXELS &&
      region.meanProbability > REGION_THRESHOLD,
  );
  const axisAngle = getAxisAngle(regions);
  return {
    axisAngle,
    quads: regions.map(region =>
      scaleQuad(encloseRegion(region, axisAngle), 1 / scale),
    ),
  };
}
