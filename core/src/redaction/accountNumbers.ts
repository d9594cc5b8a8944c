import { findLabelledValues, type LabelRule } from '../ocr/labelledValues';
import { buildLayout, type TextBox } from '../ocr/layout';
import type { OcrLine } from '../ocr/types';
import { maskDatesAndAmounts } from './sensitiveRanges';
import { findContinuations, type NumberPart } from './wrappedNumbers';

const NUMBER_PATTERN = /\d(?:(?:[ .-]{0,3}|-?[A-Z]{1,3}-?)\d){3,40}/g;
/** Also matches a sort code that resembles a date, and an IBAN with misrecognized digits. */
const BANK_CODE_PATTERN =
  /(?:\b[A-Z]{2})?\d(?:[ -]{0,3}(?:[A-Z] ?){0,4}\d){3,40}/g;
const NUMBER_END =
  /^(?:-?$|[.,;)]| (?:and|at|by|for|from|in|is|on|to|was|with)\b)/;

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
const bankCodeLabelRules: LabelRule[] = [
  [
    new RegExp(`(iban|sortcode|routing|transit|^aba|bsb)${NUMBER_WORD}?(is)?$`),
    10,
  ],
];
const BANK_DETAILS_WORD = /sort ?code|routing|\b(?:iban|aba|bsb|bic)\b/i;
const BLOCK_RADIUS_IN_LINES = 2.5;
/** Half the top weight: a label under or after a number is too weak a sign. */
const MAX_IGNORED_WEIGHT = 5;

function findLabelledNumbers(
  boxes: TextBox[],
  pattern: RegExp,
  rules: LabelRule[],
): NumberPart[][] {
  return findLabelledValues(boxes, pattern, rules)
    .filter(value => value.weight > MAX_IGNORED_WEIGHT)
    .map(value => [value, ...findContinuations(value, value.nearbyBoxes)]);
}

/** The numbers that a label marks as the customer's account, the most likely first. */
function findAccountNumbers(boxes: TextBox[]): NumberPart[][] {
  const maskedBoxes = boxes.map(box => ({
    ...box,
    text: maskDatesAndAmounts(box.text),
  }));
  return findLabelledNumbers(maskedBoxes, NUMBER_PATTERN, accountLabelRules);
}

function getDigits(parts: NumberPart[]): string {
  return parts.map(part => part.text.replace(/\D/g, '')).join('');
}

/** Numbers that their label makes sensitive, even with fewer than eight digits. */
export function findLabelledSecrets(boxes: TextBox[]): NumberPart[] {
  return [
    ...findAccountNumbers(boxes).filter(parts => getDigits(parts).length > 4),
    ...findLabelledNumbers(boxes, BANK_CODE_PATTERN, bankCodeLabelRules),
  ].flat();
}

/** False for the house number of "300 Vine Street" on the line under an account number. */
function endsNumber({ box, text, startIndex }: NumberPart): boolean {
  return NUMBER_END.test(box.text.slice(startIndex + text.length));
}

function isInBlock(box: TextBox, member: TextBox): boolean {
  return (
    Math.abs(box.centerY - member.centerY) < BLOCK_RADIUS_IN_LINES * box.height
  );
}

/** An account number beside a routing number or sort code is the payee's, not the customer's. */
export function findAccountLast4(lines: readonly OcrLine[]): string | null {
  const { boxes } = buildLayout(lines);
  const bankDetails = boxes.find(box => BANK_DETAILS_WORD.test(box.text));
  const parts = findAccountNumbers(boxes).find(
    ([firstPart]) => !bankDetails || !isInBlock(firstPart!.box, bankDetails),
  );
  return parts
    ? getDigits(
        parts.filter((part, index) => index === 0 || endsNumber(part)),
      ).slice(-4)
    : null;
}
