import type { ImageSize } from '../images/imageSize';
import type { RgbaImage } from '../images/rgbaImage';
import { findConnectedRegions, type ConnectedRegion } from './connectedRegions';
import {
  convertBoundsToQuad,
  enclosePoints,
  getMeanAngle,
  getQuadAngle,
  getQuadHeight,
  getQuadWidth,
  mapQuad,
  padQuad,
  rotatePoint,
} from './geometry';
import { sampleTensor } from './sampleTensor';
import type { OcrModels, Point, Quad } from './types';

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
/** The model breaks up lines that are further from both image axes, so they are detected again, deskewed. */
const MAX_TILT = (13 * Math.PI) / 180;
/** A fraction of the image's longer edge, for the text that the first pass missed. */
const TEXT_AREA_MARGIN = 0.1;

export interface DetectedText {
  /** The direction of most text. The page may still be upside down. */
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

function createRectangle({ width, height }: ImageSize): Quad {
  return convertBoundsToQuad({ left: 0, top: 0, right: width, bottom: height });
}

function padSide(length: number): number {
  return (
    Math.max(1, Math.ceil(Math.round(length) / SIDE_MULTIPLE)) * SIDE_MULTIPLE
  );
}

/** Detects the text inside the rectangle `source`, and reports it in the pixels of `image`. */
async function detectInRectangle(
  image: RgbaImage,
  source: Quad,
  models: OcrModels,
  detectionSide: number,
): Promise<DetectedText> {
  const sourceAngle = getQuadAngle(source);
  const scale = Math.min(
    MAX_UPSCALE,
    detectionSide / Math.max(getQuadWidth(source), getQuadHeight(source)),
  );
  const width = padSide(getQuadWidth(source) * scale);
  const height = padSide(getQuadHeight(source) * scale);

  function mapToImage([x, y]: Point): Point {
    const [offsetX, offsetY] = rotatePoint([x / scale, y / scale], sourceAngle);
    return [source[0][0] + offsetX, source[0][1] + offsetY];
  }

  // Sampling past the edge pads the input, where stretching would distort angles.
  const paddedSource = mapQuad(createRectangle({ width, height }), mapToImage);
  const probabilities = await models.runDetection(
    sampleTensor(image, paddedSource, {
      width,
      height,
      ...IMAGENET_NORMALIZATION,
    }),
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
    axisAngle: axisAngle + sourceAngle,
    quads: regions.map(region =>
      mapQuad(encloseRegion(region, axisAngle), mapToImage),
    ),
  };
}

export async function detectText(
  image: RgbaImage,
  models: OcrModels,
  detectionSide: number,
): Promise<DetectedText> {
  const detection = await detectInRectangle(
    image,
    createRectangle(image),
    models,
    detectionSide,
  );
  const tilt = Math.abs(Math.asin(Math.sin(2 * detection.axisAngle))) / 2;
  if (tilt <= MAX_TILT) {
    return detection;
  }
  const textArea = enclosePoints(detection.quads.flat(), detection.axisAngle);
  const margin = TEXT_AREA_MARGIN * Math.max(image.width, image.height);
  return detectInRectangle(
    image,
    padQuad(textArea, margin),
    models,
    detectionSide,
  );
}
