import { PUBLIC_NUMBER } from './publicNumbers';
import { findValueRanges, replaceRanges, type TextRange } from './textRange';

/** Letters beside a digit that OCR confuses with 0 and 1. */
const DIGIT_LOOKALIKES =
  /(?<=\d)[oil]{1,3}(?!\p{L})|(?<!\p{L})[oil]{1,3}(?=\d)/giu;
/** Replaces the characters of a public number, so that no code includes them. */
const BARRIER = '\0';
const AFFIX = String.raw`[^\s()"“”${BARRIER}]{0,40}`;
const DIGIT_RUN = String.raw`\p{N}(?:[^\p{L}\p{N}${BARRIER}]{0,4}\p{N}){2,}`;
const POSSIBLE_CODE = new RegExp(
  `(?<value>${AFFIX}${DIGIT_RUN}${AFFIX})(?<![.,;:?])`,
  'dgu',
);

/** Finds each run of three or more digits, however it is spaced, with the rest of its word. Public numbers are not matched. */
export function findPossibleCodes(text: string): TextRange[] {
  return findValueRanges(
    text
      .replace(PUBLIC_NUMBER, match => BARRIER.repeat(match.length))
      .replace(DIGIT_LOOKALIKES, match => '0'.repeat(match.length)),
    POSSIBLE_CODE,
  );
}

/** Replaces each possible code with the same rare letter, padded so that offsets are unchanged. */
export function normalizePossibleCodes(text: string): string {
  return replaceRanges(text, findPossibleCodes(text), ({ start, end }) =>
    'ǂ'.padEnd(end - start),
  );
}
