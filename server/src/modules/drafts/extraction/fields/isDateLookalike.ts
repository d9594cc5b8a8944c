import type { Span } from '../span';
import * as cues from '../vocabulary/dateLookalikes';

const CONTEXT_LENGTH = 30;

/** True for "11/12", which can name two adjacent units. */
function isConsecutivePair(text: string): boolean {
  const [first = '', ...others] = text.split(/\D/);
  return others.join() === String(Number(first) + 1);
}

/** True for the "3/4" of "replace 3/4 valve" and the "sun" of "fix sun shade". `date` is a part of `text` with no deadline cue. */
export function isDateLookalike(date: Span, text: string): boolean {
  const end = date.start + date.text.length;
  const before = text.slice(
    Math.max(0, date.start - CONTEXT_LENGTH),
    date.start,
  );
  const after = text.slice(end, end + CONTEXT_LENGTH);
  if (/^\d\d? may$/i.test(date.text)) {
    return cues.MODAL_SUFFIX.test(after);
  }
  if (cues.AMBIGUOUS_WORDS.test(date.text)) {
    return cues.NOUN_SUFFIX.test(after);
  }
  if (cues.COMMON_FRACTION.test(date.text)) {
    return cues.NOUN_SUFFIX.test(after) || !cues.DAY_PREFIX.test(before);
  }
  return (
    cues.AMBIGUOUS_NUMBERS.test(date.text) &&
    (cues.SPECIFICATION_PREFIX.test(before) ||
      cues.SPECIFIED_NOUN_SUFFIX.test(after) ||
      (cues.LOCATION_PREFIX.test(before) && isConsecutivePair(date.text)))
  );
}
