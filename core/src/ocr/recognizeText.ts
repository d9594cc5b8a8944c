import type { RgbaImage } from '../images/rgbaImage';
import { decodeCtc, parseAlphabet } from './decodeCtc';
import { detectText } from './detectText';
import {
  flipQuad,
  getQuadAngle,
  getQuadHeight,
  getQuadWidth,
} from './geometry';
import { sampleTensor, type TensorFormat } from './sampleTensor';
import type { OcrLine, OcrModels, OcrResult, Quad } from './types';

const DEFAULT_DETECTION_SIDE = 1280;
const LINE_HEIGHT = 48;
const MAX_LINE_WIDTH = 3200;
/** The model drops characters of narrow type unless the line is stretched horizontally. */
const LINE_STRETCH = 1.2;
const RETRY = { stretch: 1.55, maxConfidence: 0.88, minLength: 6 };
/** Bounds the time for one image. Smaller regions past it are returned without text. */
const MAX_RECOGNIZED_LINES = 400;
const PROBE_LINE_COUNT = 4;
/** Above this mean confidence, text is not tried upside down as well. */
const UPRIGHT_CONFIDENCE = 0.93;
const DETECTION_PROGRESS = 0.3;

export interface OcrOptions {
  /** The longer side of the detection model's input, in pixels. */
  detectionSide?: number;
  /** Checked before each inference. An `AbortSignal` fits. */
  signal?: { readonly aborted: boolean };
  /** Receives 0..1 before each line and is awaited, so it can yield to the event loop. */
  onProgress?: (fraction: number) => void | Promise<void>;
}

export class OcrAbortedError extends Error {
  override name = 'AbortError';

  constructor() {
    super('Text recognition was aborted.');
  }
}

type RecognizeQuads = (quads: Quad[]) => Promise<OcrLine[]>;

function getLineFormat(quad: Quad, stretch: number): TensorFormat {
  const width = Math.round(
    (stretch * LINE_HEIGHT * getQuadWidth(quad)) / getQuadHeight(quad),
  );
  return {
    width: Math.min(MAX_LINE_WIDTH, Math.max(LINE_HEIGHT / 2, width)),
    height: LINE_HEIGHT,
    mean: [0.5, 0.5, 0.5],
    deviation: [0.5, 0.5, 0.5],
  };
}

function getMeanConfidence(lines: OcrLine[]): number {
  return lines.reduce((sum, line) => sum + line.confidence / lines.length, 0);
}

/** Recognizes `quads` in whichever of the two reading directions is more confident. */
async function recognizeBothDirections(
  quads: Quad[],
  recognizeQuads: RecognizeQuads,
) {
  const lines = await recognizeQuads(quads);
  if (getMeanConfidence(lines) < UPRIGHT_CONFIDENCE) {
    const flippedLines = await recognizeQuads(quads.map(flipQuad));
    if (getMeanConfidence(flippedLines) > getMeanConfidence(lines)) {
      return { lines: flippedLines, isFlipped: true };
    }
  }
  return { lines, isFlipped: false };
}

/**
 * Runs PP-OCRv4 on a page at any rotation. The lines are in no particular
 * order: `buildLayout` puts them in reading order.
 */
export async function recognizeText(
  image: RgbaImage,
  models: OcrModels,
  {
    detectionSide = DEFAULT_DETECTION_SIDE,
    signal,
    onProgress,
  }: OcrOptions = {},
): Promise<OcrResult> {
  async function reportProgress(fraction: number): Promise<void> {
    await onProgress?.(fraction);
    if (signal?.aborted) {
      throw new OcrAbortedError();
    }
  }

  await reportProgress(0);
  const detection = await detectText(image, models, detectionSide);
  detection.quads.sort(
    (first, second) => getQuadWidth(second) - getQuadWidth(first),
  );
  const quads = detection.quads.slice(0, MAX_RECOGNIZED_LINES);
  const alphabet = parseAlphabet(models.dictionary);
  const lines: OcrLine[] = [];

  async function recognizeQuad(quad: Quad, stretch: number): Promise<OcrLine> {
    await reportProgress(
      DETECTION_PROGRESS +
        ((1 - DETECTION_PROGRESS) * lines.length) / quads.length,
    );
    const output = await models.runRecognition(
      sampleTensor(image, quad, getLineFormat(quad, stretch)),
    );
    return { ...decodeCtc(output, alphabet), quad };
  }

  async function recognizeQuads(batch: Quad[]): Promise<OcrLine[]> {
    const batchLines: OcrLine[] = [];
    for (const quad of batch) {
      batchLines.push(await recognizeQuad(quad, LINE_STRETCH));
    }
    return batchLines;
  }

  async function addLinesWithRetry(batchLines: OcrLine[]): Promise<void> {
    for (const line of batchLines) {
      const isUncertain =
        line.confidence < RETRY.maxConfidence &&
        line.text.length >= RETRY.minLength;
      const retriedLine = isUncertain
        ? await recognizeQuad(line.quad, RETRY.stretch)
        : line;
      lines.push(retriedLine.confidence > line.confidence ? retriedLine : line);
    }
  }

  function isAlongAxis(quad: Quad): boolean {
    return Math.cos(getQuadAngle(quad) - detection.axisAngle) > Math.SQRT1_2;
  }

  // The longest lines decide the direction of all that run along the page's axis.
  const probeQuads = quads.filter(isAlongAxis).slice(0, PROBE_LINE_COUNT);
  const probe = await recognizeBothDirections(probeQuads, recognizeQuads);
  await addLinesWithRetry(probe.lines);
  for (const quad of quads.filter(other => !probeQuads.includes(other))) {
    await addLinesWithRetry(
      isAlongAxis(quad)
        ? await recognizeQuads([probe.isFlipped ? flipQuad(quad) : quad])
        : (await recognizeBothDirections([quad], recognizeQuads)).lines,
    );
  }
  for (const quad of detection.quads.slice(MAX_RECOGNIZED_LINES)) {
    lines.push({
      text: '',
      confidence: 0,
      characterCenters: [],
      characterConfidences: [],
      quad,
    });
  }
  await reportProgress(1);
  return { width: image.width, height: image.height, lines };
}
