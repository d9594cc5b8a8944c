import {
  findLabelledValues,
  type LabelledValue,
  type LabelRule,
} from '../ocr/labelledValues';
import { buildLayout } from '../ocr/layout';
import type { OcrLine } from '../ocr/types';
import { maskDatesAndAmounts } from './sensitiveRanges';

const NUMBER_PATTERN = /\d(?:(?:[ .-]{0,3}|-?[A-Z]{1,3}-?)\d){3,40}/g;

const NUMBER_WORD = '(number|num|nbr|no|id|ref|reference|#)';
const ENDING = '(is|ending|endingin|endsin)?x*';
/** Allows for the letters that start some numbers, as in "AC1234". */
const PREFIX = '[a-z]{0,3}$';

const accountLabelRules: LabelRule[] = [
  [
    /(phone|call|fax|tel|meter|invoice|routing)(number|no|#)?$|(checking|savings)acc|question|help/,
    0,
  ],
  [new RegExp(`(account|acct|acc)${NUMBER_WORD}${ENDING}${PREFIX}`), 10],
  [new RegExp(`(account|acct|^ac(?=no|#))${ENDING}${PREFIX}`), 9],
  [
    new RegExp(
      `(loan|lease|policy|contract|agreement|customer|cust|client|subscriber)${NUMBER_WORD}${ENDING}${PREFIX}`,
    ),
    8,
  ],
  [
    new RegExp(
      `(member|membership|^reference)${NUMBER_WORD}${PREFIX}|(loan|policy)${ENDING}$`,
    ),
    7,
  ],
];
/** Half the top weight: a label under or after a number is too weak a sign. */
const MAX_IGNORED_WEIGHT = 5;

/** The numbers that a label marks as the customer's account, the most likely first. */
export function findLabelledAccountNumbers(
  lines: readonly OcrLine[],
): LabelledValue[] {
  const boxes = buildLayout(lines).boxes.map(box => ({
    ...box,
    text: maskDatesAndAmounts(box.text),
  }));
  return findLabelledValues(boxes, NUMBER_PATTERN, accountLabelRules).filter(
    value => value.weight > MAX_IGNORED_WEIGHT,
  );
}

export function findAccountLast4(lines: readonly OcrLine[]): string | null {
  const [accountNumber] = findLabelledAccountNumbers(lines);
  return accountNumber?.text.replace(/\D/g, '').slice(-4) ?? null;
}
