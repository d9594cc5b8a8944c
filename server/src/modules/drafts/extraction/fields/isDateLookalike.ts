import type { Span } from '../span';
import * as cues from '../vocabulary/dateLookalikes';

const CONTEXT_LENGTH = 30;

/** True for the "3/4" of "replace 3/4 valve" and the "sun" of "fix sun shade". `date` is a part of `text` with no deadline cue. */
export function isDateLookalike(date: Span, text: string): boolean {
  const isWords = cues.AMBIGUOUS_WORDS.test(date.text);
  if (!isWords && !cues.AMBIGUOUS_NUMBERS.test(date.text)) {
    return false;
  }
  const end = date.start + date.text.length;
  const before = text.slice(
    Math.max(0, date.start - CONTEXT_LENGTH),
    date.start,
  );
  const hasDayPrefix = cues.DAY_PREFIX.test(before);
  const precedesNoun = cues.NOUN_SUFFIX.test(
    text.slice(end, end + CONTEXT_LENGTH),
  );
  if (cues.QUANTITY_PREFIX.test(before)) {
    return true;
  }
  if (cues.COMMON_FRACTION.test(date.text)) {
    return precedesNoun || !hasDayPrefix;
  }
  return precedesNoun && (isWords || !hasDayPrefix);
}
