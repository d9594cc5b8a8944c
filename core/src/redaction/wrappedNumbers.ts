import {
  findBoxesBelow,
  getHorizontalOverlap,
  getNearbyBoxes,
  isSameRow,
  type TextBox,
} from '../ocr/layout';
import { findSensitiveRanges, maskDatesAndAmounts } from './sensitiveRanges';

const MAX_GAP_IN_LINES = 0.8;
const MAX_CONTINUATION_COUNT = 20;
const LEADING_DIGITS = /^\d(?:[ -]{0,2}\d){1,30}(?![.,/:]?\d)/;
const CARD_GROUP = /^\d{4,6}$/;
/** Narrow enough to leave a column of whole amounts legible. */
const CARD_NUMBER = /^[2-6]\d{14,15}$/;

/** A number, or the part of one that is on a single line. */
export interface NumberPart {
  box: TextBox;
  text: string;
  /** The index of `text` in the text of `box`. */
  startIndex: number;
}

/** The line under `box`, unless a label of its own makes it the next row of a table. */
function findNextLine(box: TextBox, boxes: TextBox[]): TextBox | undefined {
  const findLeftBox = (value: TextBox) =>
    boxes
      .filter(other => other.left < value.left && isSameRow(value, other))
      .at(-1);
  const [next] = findBoxesBelow(box, boxes, MAX_GAP_IN_LINES);
  const label = findLeftBox(box);
  const nextLabel = next && findLeftBox(next);
  const isNextRow =
    label &&
    nextLabel &&
    label !== nextLabel &&
    getHorizontalOverlap(label, nextLabel) > 0;
  return isNextRow ? undefined : next;
}

/** What may be the rest of a number that reaches the end of its line. */
export function findContinuations(
  firstPart: NumberPart,
  nearbyBoxes: TextBox[],
): NumberPart[] {
  const parts: NumberPart[] = [];
  let part = firstPart;
  while (parts.length < MAX_CONTINUATION_COUNT) {
    const isAtLineEnd = /^-?$/.test(
      part.box.text.slice(part.startIndex + part.text.length),
    );
    const box = isAtLineEnd ? findNextLine(part.box, nearbyBoxes) : undefined;
    const text =
      box && maskDatesAndAmounts(box.text).match(LEADING_DIGITS)?.[0];
    if (!box || !text) {
      break;
    }
    part = { box, text, startIndex: 0 };
    parts.push(part);
  }
  return parts;
}

/** The short ends of wrapped numbers whose first line is sensitive by itself. */
export function findWrappedEnds(boxes: TextBox[]): NumberPart[] {
  return boxes.flatMap((box, index) =>
    findSensitiveRanges(box.text).flatMap(({ start, end }) =>
      findContinuations(
        { box, text: box.text.slice(start, end), startIndex: start },
        getNearbyBoxes(boxes, index),
      ),
    ),
  );
}

/** Card numbers that are printed with one group on each line. */
export function findStackedCardNumbers(boxes: TextBox[]): NumberPart[] {
  const visitedBoxes = new Set<TextBox>();
  return boxes.flatMap((box, index) => {
    if (visitedBoxes.has(box) || !CARD_GROUP.test(box.text)) {
      return [];
    }
    const firstPart = { box, text: box.text, startIndex: 0 };
    const parts = [
      firstPart,
      ...findContinuations(firstPart, getNearbyBoxes(boxes, index)),
    ];
    parts.forEach(part => visitedBoxes.add(part.box));
    return CARD_NUMBER.test(parts.map(part => part.text).join('')) ? parts : [];
  });
}
