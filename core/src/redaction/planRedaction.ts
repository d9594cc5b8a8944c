import {
  enclosePoints,
  getBounds,
  getQuadAngle,
  getQuadCenter,
  getQuadHeight,
  getQuadWidth,
  padQuad,
  rotatePoint,
  sliceQuad,
} from '../ocr/geometry';
import { buildLayout } from '../ocr/layout';
import type { OcrLine, Quad } from '../ocr/types';
import { getTextRangeQuad } from '../ocr/textRange';
import { findAccountLast4, findLabelledSecrets } from './accountNumbers';
import { groupIntoChains } from './lineChains';
import {
  findSensitiveRanges,
  hasLegibleText,
  type TextRange,
} from './sensitiveRanges';
import { findStackedCardNumbers, findWrappedEnds } from './wrappedNumbers';

/** The smallest detection side that finds the small print of a check. */
export const REDACTION_DETECTION_SIDE = 960;

const MIN_WORD_CONFIDENCE = 0.6;
const MIN_NUMBER_CONFIDENCE = 0.85;
/** Typical print has about two characters per line height. */
const CHARACTERS_PER_LINE_HEIGHT = 2;
const MIN_RECOGNIZED_FRACTION = 0.3;
const PADDING_IN_LINE_HEIGHTS = { x: 0.14, y: 0.06 };
/** In line heights. The detector clips the outer digits of very small print. */
const LINE_OVERHANG = 0.45;
const CHECK_WORDING = /^pay ?to ?the|order ?of$|deposit ?(ticket|slip)/i;

export interface RedactionPlan {
  /** The regions to paint, in the pixels of the recognized image. */
  quads: Quad[];
  accountLast4: string | null;
  /** False when no text was found, or a check shows no number line: the user must add a box. */
  isConclusive: boolean;
}

/** A line that was detected but not recognized may be a number, so it is treated as all digits. */
function replaceUnrecognizedText(line: OcrLine): OcrLine {
  const length = Math.round(
    (CHARACTERS_PER_LINE_HEIGHT * getQuadWidth(line.quad)) /
      getQuadHeight(line.quad),
  );
  const minConfidence = hasLegibleText(line.text)
    ? MIN_WORD_CONFIDENCE
    : MIN_NUMBER_CONFIDENCE;
  if (
    line.confidence >= minConfidence &&
    line.text.length >= MIN_RECOGNIZED_FRACTION * length
  ) {
    return line;
  }
  return {
    ...line,
    text: '0'.repeat(Math.max(length, line.text.length)),
    characterCenters: [],
    characterConfidences: [],
  };
}

/** One rectangle around consecutive quads of a row and the gaps between them. */
function mergeQuads(quads: Quad[]): Quad {
  const [startX, startY] = getQuadCenter(sliceQuad(quads[0]!, 0, 0));
  const [endX, endY] = getQuadCenter(sliceQuad(quads.at(-1)!, 1, 1));
  return enclosePoints(quads.flat(), Math.atan2(endY - startY, endX - startX));
}

function getChainRangeQuad(chain: OcrLine[], { start, end }: TextRange): Quad {
  const quads: Quad[] = [];
  let offset = 0;
  for (const line of chain) {
    if (start < offset + line.text.length && end > offset) {
      quads.push(
        getTextRangeQuad(line, start - offset, end - offset, LINE_OVERHANG),
      );
    }
    offset += line.text.length + 1;
  }
  return mergeQuads(quads);
}

function findNumberQuads(lines: readonly OcrLine[]): Quad[] {
  return groupIntoChains(lines).flatMap(chain =>
    findSensitiveRanges(chain.map(line => line.text).join(' ')).map(range =>
      getChainRangeQuad(chain, range),
    ),
  );
}

/** Numbers and parts of numbers that have too few digits to be sensitive without their context. */
function findShortNumberQuads(lines: readonly OcrLine[]): Quad[] {
  const { boxes } = buildLayout(lines);
  return [
    ...findLabelledSecrets(boxes),
    ...findWrappedEnds(boxes),
    ...findStackedCardNumbers(boxes),
  ]
    .filter(({ text }) => findSensitiveRanges(text).length === 0)
    .map(({ box, text, startIndex }) =>
      getTextRangeQuad(
        box.line,
        startIndex,
        startIndex + text.length,
        LINE_OVERHANG,
      ),
    );
}

/**
 * Widens a number that has a row to itself, as on a check or a card, to the
 * width of the document's text, because the detector can miss part of it.
 */
function extendAcrossRow(quad: Quad, legibleLines: OcrLine[]): Quad {
  const angle = getQuadAngle(quad);
  const getAlignedBounds = (corners: Quad) =>
    getBounds(corners.map(point => rotatePoint(point, -angle)));
  const row = getAlignedBounds(quad);
  const others = legibleLines.map(line => getAlignedBounds(line.quad));
  if (others.some(other => other.top < row.bottom && other.bottom > row.top)) {
    return quad;
  }
  const width = row.right - row.left;
  const left = Math.min(row.left, ...others.map(other => other.left));
  const right = Math.max(row.right, ...others.map(other => other.right));
  return sliceQuad(quad, (left - row.left) / width, (right - row.left) / width);
}

function addPadding(quad: Quad): Quad {
  const height = getQuadHeight(quad);
  return padQuad(
    quad,
    PADDING_IN_LINE_HEIGHTS.x * height,
    PADDING_IN_LINE_HEIGHTS.y * height,
  );
}

/** A phone number beside its label, or a fractional routing number, is not the number line. */
function hasNumberLine(lines: OcrLine[]): boolean {
  const numericLines = lines.filter(
    ({ text }) => !hasLegibleText(text) && !/[/(]/.test(text),
  );
  return findNumberQuads(numericLines).length > 0;
}

/** Decides what to paint over on a payment photo. */
export function planRedaction(
  recognizedLines: readonly OcrLine[],
): RedactionPlan {
  const lines = recognizedLines.map(replaceUnrecognizedText);
  const legibleLines = lines.filter(line => hasLegibleText(line.text));
  const numberQuads = findNumberQuads(lines).map(quad =>
    extendAcrossRow(quad, legibleLines),
  );
  const isCheck = legibleLines.some(line => CHECK_WORDING.test(line.text));
  return {
    quads: [...numberQuads, ...findShortNumberQuads(recognizedLines)].map(
      addPadding,
    ),
    accountLast4: findAccountLast4(recognizedLines),
    isConclusive: legibleLines.length > 0 && (!isCheck || hasNumberLine(lines)),
  };
}
