import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ExtractedFields } from './extractFields';
import {
  CALENDAR_DATE,
  parseDateExpression,
  type DateContext,
} from './fields/dateExpression';
import { formatTitle } from './fields/titleText';
import { matchAll } from './span';
import { WEEKDAY } from './vocabulary/deadlines';
import { compilePattern } from './vocabulary/terms';
import { INCOMPLETE_TITLE } from './vocabulary/titleCues';

const TITLE_DATE = compilePattern`\b(?:${WEEKDAY}[ .,]{1,3})?(?:${CALENDAR_DATE})(?![a-z\d])`;
const DATE_PREFIX = /(?: for | \()$/i;

/** Removes the due date from the end of the title. Where the wording needs it, any spelling becomes "Jan 20". */
export function normalizeTitleDate(
  fields: ExtractedFields,
  context: DateContext,
): ExtractedFields {
  const { title, dueDate } = fields;
  if (!title || !dueDate) {
    return fields;
  }
  const match = matchAll(title.value, TITLE_DATE).find(
    ([text]) => parseDateExpression(text, context) === dueDate.value,
  );
  if (!match) {
    return fields;
  }
  const before = title.value.slice(0, match.index);
  const after = title.value.slice(match.index + match[0].length);
  const shortTitle = formatTitle(before.replace(DATE_PREFIX, ''));
  const value =
    /^\)?$/.test(after) && !INCOMPLETE_TITLE.test(shortTitle)
      ? shortTitle
      : before + format(parseISO(dueDate.value), 'MMM d') + after;
  return { ...fields, title: { ...title, value } };
}
