import { AMOUNT_PATTERN, DATE_PATTERN } from '../ocr/valuePatterns';

const MIN_DIGIT_COUNT = 8;
/** With this many digits, letters that OCR confuses with digits count as well. */
const MIN_CERTAIN_DIGIT_COUNT = 6;
const MASK = '\n';
const DIGIT_OR_LOOKALIKE = /[\dOoIilSBZ]/g;
const FRACTIONAL_ROUTING_NUMBER = /\d ?[-—] ?\d{1,4} ?\/ ?\d{3}/;
/** Skips the punctuation that ends a label, but not the symbol that starts a check's number line. */
const UNMASKED_STRETCH = /(?:^\S|[^\s:#.,])[^\n]*/g;
/** The country, check digits and four-letter bank code that start some IBANs. */
const IBAN_START = /[A-Z]{2} ?\d\d ?[A-Z]{4}(?= ?\d)/g;
const LETTER_RUN = /[a-zÀ-ÿ]{2,}/gi;

export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

function maskMatch(match: string): string {
  return MASK.repeat(match.length);
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Keeps the length, so that an index into the result is an index into `text`. */
export function maskDatesAndAmounts(text: string): string {
  return text
    .replace(DATE_PATTERN, maskMatch)
    .replace(AMOUNT_PATTERN, maskMatch);
}

/** False for letters that look like digits, stand inside a number, or prefix one as in "DE89". */
function isWord(letters: string, index: number, text: string): boolean {
  const isBeforeDigit = /\d/.test(text.charAt(index + letters.length));
  const isAfterDigit = /\d/.test(text.charAt(index - 1));
  const isPartOfNumber =
    isBeforeDigit && (isAfterDigit || /^[A-Z]{2,3}$/.test(letters));
  return (
    !isPartOfNumber &&
    countMatches(letters, DIGIT_OR_LOOKALIKE) < letters.length
  );
}

function maskLegibleText(text: string): string {
  const maskedText = maskDatesAndAmounts(text).replace(IBAN_START, match =>
    '0'.repeat(match.length),
  );
  return maskedText.replace(LETTER_RUN, (letters, index: number) =>
    isWord(letters, index, maskedText) ? maskMatch(letters) : letters,
  );
}

/** True when `text` has a word, a date or an amount. */
export function hasLegibleText(text: string): boolean {
  return maskLegibleText(text).includes(MASK);
}

function isSensitiveNumber(text: string): boolean {
  return (
    FRACTIONAL_ROUTING_NUMBER.test(text) ||
    (countMatches(text, /\d/g) >= MIN_CERTAIN_DIGIT_COUNT &&
      countMatches(text, DIGIT_OR_LOOKALIKE) >= MIN_DIGIT_COUNT)
  );
}

/**
 * Finds what may be an account, routing or card number on a payment document:
 * any stretch between words, dates and amounts that has eight or more digits.
 * No checksum applies, because one misrecognized digit would expose the number.
 */
export function findSensitiveRanges(text: string): TextRange[] {
  return [...maskLegibleText(text).matchAll(UNMASKED_STRETCH)]
    .filter(([stretch]) => isSensitiveNumber(stretch))
    .map(match => ({
      start: match.index,
      end: match.index + match[0].trimEnd().length,
    }));
}
