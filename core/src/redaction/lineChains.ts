import {
  getQuadAngle,
  getQuadCenter,
  getQuadHeight,
  getQuadWidth,
  rotatePoint,
  sliceQuad,
} from '../ocr/geometry';
import { convertToTextBoxes } from '../ocr/layout';
import type { OcrLine, Quad } from '../ocr/types';

const MAX_GAP_IN_LINE_HEIGHTS = 2.5;

/** Measured along `previous` itself, since one photo can hold documents at different angles. */
function isContinuation(previous: Quad, next: Quad): boolean {
  const [endX, endY] = getQuadCenter(sliceQuad(previous, 1, 1));
  const [startX, startY] = getQuadCenter(sliceQuad(next, 0, 0));
  const [gap, offset] = rotatePoint(
    [startX - endX, startY - endY],
    -getQuadAngle(previous),
  );
  const height = Math.max(getQuadHeight(previous), getQuadHeight(next));
  return (
    Math.abs(offset) < height / 2 &&
    gap < MAX_GAP_IN_LINE_HEIGHTS * height &&
    gap > -getQuadWidth(previous)
  );
}

/** Groups lines that follow each other closely along a row, such as the groups of a card number. */
export function groupIntoChains(lines: readonly OcrLine[]): OcrLine[][] {
  const chains: OcrLine[][] = [];
  for (const { line } of convertToTextBoxes(lines).sort(
    (first, second) => first.left - second.left,
  )) {
    const chain = chains.find(members =>
      isContinuation(members.at(-1)!.quad, line.quad),
    );
    if (chain) {
      chain.push(line);
    } else {
      chains.push([line]);
    }
  }
  return chains;
}
