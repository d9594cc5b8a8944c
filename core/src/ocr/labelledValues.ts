import { distance } from 'fastest-levenshtein';
import {
  getHorizontalOverlap,
  getNearbyBoxes,
  isSameRow,
  type TextBox,
} from './layout';

/** Words that decide a label's meaning, restored when OCR gets one letter wrong. */
const KEY_WORDS = [
  'account',
  'amount',
  'balance',
  'number',
  'payment',
  'policy',
  'previous',
  'total',
  'after',
];
const MAX_VERTICAL_GAP_IN_LINES = 2;

/** Matches a label after `normalizeLabel`. A weight of 0 rules the value out. */
export type LabelRule = readonly [pattern: RegExp, weight: number];

export interface LabelledValue {
  text: string;
  box: TextBox;
  nearbyBoxes: TextBox[];
  /** The index of `text` in the text of `box`. */
  startIndex: number;
  weight: number;
}

/** Lowercase letters and `#` only, because OCR drops and inserts spaces and punctuation. */
export function normalizeLabel(text: string): string {
  const words =
    text
      .toLowerCase()
      .replace(/(?<=[a-z])0(?!\d)|(?<!\d)0(?=[a-z])/g, 'o')
      .match(/[a-z]+|#/g) ?? [];
  return words
    .map(
      word => KEY_WORDS.find(keyWord => distance(keyWord, word) <= 1) ?? word,
    )
    .join('');
}

function findNearestBox(
  boxes: TextBox[],
  getGap: (box: TextBox) => number,
): TextBox | undefined {
  return boxes.sort((first, second) => getGap(first) - getGap(second))[0];
}

/** Across a wide row, uncorrected skew can offset a label by most of a line. It then has no value of its own. */
function findSkewedLabel(
  box: TextBox,
  boxes: readonly TextBox[],
): TextBox | undefined {
  const getOffset = (other: TextBox) => Math.abs(other.centerY - box.centerY);
  const label = findNearestBox(
    boxes.filter(
      other => other.right < box.left && getOffset(other) < box.height,
    ),
    getOffset,
  );
  return label &&
    !boxes.some(other => other.left > label.left && isSameRow(label, other))
    ? label
    : undefined;
}

function findNeighbors(box: TextBox, boxes: readonly TextBox[]) {
  const getVerticalGap = (other: TextBox) =>
    Math.max(other.top - box.bottom, box.top - other.bottom);
  const column = boxes.filter(
    other =>
      !isSameRow(box, other) &&
      getHorizontalOverlap(box, other) > 0 &&
      getVerticalGap(other) < MAX_VERTICAL_GAP_IN_LINES * other.height,
  );
  return {
    left:
      findNearestBox(
        boxes.filter(other => other.left < box.left && isSameRow(box, other)),
        other => box.left - other.right,
      ) ?? findSkewedLabel(box, boxes),
    above: findNearestBox(
      column.filter(other => other.centerY < box.centerY),
      getVerticalGap,
    ),
    below: findNearestBox(
      column.filter(other => other.centerY > box.centerY),
      getVerticalGap,
    ),
  };
}

/**
 * Finds each match of the global `valuePattern`, which has no capture groups,
 * and weighs it by the first rule that fits its label. A label before, left of
 * or above the value counts fully; one after or under it counts half. The
 * heaviest value comes first. `boxes` must be in reading order.
 */
export function findLabelledValues(
  boxes: readonly TextBox[],
  valuePattern: RegExp,
  rules: readonly LabelRule[],
): LabelledValue[] {
  function weighLabel(text = ''): number | undefined {
    const label = normalizeLabel(text);
    return rules.find(([pattern]) => pattern.test(label))?.[1];
  }

  /** The text before a neighbor's own value is the label of that value. */
  function weighNeighbor(neighbor: TextBox | undefined): number | undefined {
    return weighLabel(neighbor?.text.split(valuePattern).at(-1));
  }

  const values = boxes.flatMap((box, boxIndex) => {
    const matches = [...box.text.matchAll(valuePattern)];
    if (matches.length === 0) {
      return [];
    }
    const nearbyBoxes = getNearbyBoxes(boxes, boxIndex);
    const { left, above, below } = findNeighbors(box, nearbyBoxes);
    const textBetweenValues = box.text.split(valuePattern);
    return matches.map((match, matchIndex) => ({
      text: match[0],
      box,
      nearbyBoxes,
      startIndex: match.index,
      weight:
        weighLabel(textBetweenValues[matchIndex]) ??
        (matchIndex === 0
          ? (weighNeighbor(left) ?? weighNeighbor(above))
          : undefined) ??
        (weighLabel(textBetweenValues[matchIndex + 1]) ??
          weighNeighbor(below) ??
          0) / 2,
    }));
  });
  return values
    .filter(value => value.weight > 0)
    .sort((first, second) => second.weight - first.weight);
}
