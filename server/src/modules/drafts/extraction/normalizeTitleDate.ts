import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ExtractedFields } from './extractFields';
import {
  CALENDAR_DATE,
  parseDateExpression,
  type DateContext,
} from './fields/dateExpression';
import { isDateLookalike } from './fields/isDateLookalike';
import { findMatches, type SpanMatch } from './span';
import { WEEKDAY } from './vocabulary/deadlines';
import { compilePattern } from './vocabulary/terms';
import { INCOMPLETE_TITLE } from './vocabulary/titleCues';

const TITLE_DATE = compilePattern`\b(?:(?:(?:this coming|this|next) )?${WEEKDAY}[ .,]{1,3})?(?:${CALENDAR_DATE})(?![a-z\d])`;
const DATE_PREFIX = /(?: for)?[ ,:(@–—-]{0,4}$/i;

/** False for a part of "1/18-1/20" or "Jan 20-22", and for the ordinal of "the 2nd bedroom". */
function isWholeDate({ span, before, after }: SpanMatch): boolean {
  return (
    !/\d(?:st|nd|rd|th)? ?(?:[-–—&]|thru) ?$/i.test(before) &&
    !/^the \d\d?[a-z]{2}$|[a-z]\.? \d\d?-\d\d$/i.test(span.text) &&
    !/^(?: ?[-–—&] ?\d| \d\d$)/.test(after)
  );
}

/** Removes the due date from the end of the title. Where the wording needs it, any spelling becomes "Jan 20". */
export function normalizeTitleDate(
  fields: ExtractedFields,
  context: DateContext,
): ExtractedFields {
  const { title, dueDate } = fields;
  if (!title || !dueDate) {
    return fields;
  }
  const date = findMatches({ text: title.value, start: 0 }, TITLE_DATE)
    .filter(isWholeDate)
    .map(match => match.span)
    .filter(span => !isDateLookalike(span, title.value))
    .find(span => parseDateExpression(span.text, context) === dueDate.value);
  if (!date) {
    return fields;
  }
  const before = title.value.slice(0, date.start);
  const after = title.value.slice(date.start + date.text.length);
  const shortTitle = before.replace(DATE_PREFIX, '');
  const value =
    /^\)?$/.test(after) && !INCOMPLETE_TITLE.test(shortTitle)
      ? shortTitle
      : before + format(parseISO(dueDate.value), 'MMM d') + after;
  return { ...fields, title: { ...title, value } };
}
