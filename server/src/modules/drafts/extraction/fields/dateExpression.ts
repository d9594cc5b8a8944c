import type { DateOrder } from '@siteroll/core/contracts/sites';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { en as chrono } from 'chrono-node';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isFriday } from 'date-fns/isFriday';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { SIZE_SUFFIX } from '../vocabulary/dateLookalikes';
import { MONTH, numberWords, WEEKDAY } from '../vocabulary/deadlines';
import { UNIT_WORD } from '../vocabulary/locations';
import { compilePattern } from '../vocabulary/terms';

export interface DateContext {
  today: CalendarDate;
  dateOrder: DateOrder;
}

/** A date without a year that passed this recently is overdue, not eleven months away. */
const OVERDUE_WINDOW_DAYS = 30;
/** A date further away than this is an OCR or typing error. */
const MAX_YEAR_DISTANCE = 5;

const DAY_NUMBER = String.raw`\d{1,2}(?:st|nd|rd|th)?`;
const DAY_WORD = String.raw`(?:(?:twenty|thirty)[ -])?(?:first|second|third|[a-z]{3,8}th)`;
const YEAR = String.raw`(?:,? ?\d{4}|[/-]\d{4}|[/-]\d\d)`;
const COUNT = String.raw`(?:\d{1,3}|an?|${numberWords.join('|')})`;
/** The "5" of "unit 5 Jan 20" or "bedroom 5 Jan 20". */
const LOCATION_NUMBER = String.raw`(?=\d{1,2} ${MONTH}\.? ${DAY_NUMBER}\b(?![:.]\d| [ap]\.?m\b))(?<=(?:\b(?:${UNIT_WORD}|rm)|room|#)\.? ?)(?<!\bthe (?:[a-z]{1,15} ){1,2})`;
export const CALENDAR_DATE = [
  String.raw`\d{4}[/.-]\d{1,2}[/.-]\d{1,2}(?:t[\d:.]{5,12}z?)?`,
  String.raw`\d{1,2} ?[/.-] ?\d{1,2} ?[/.-] ?(?:\d{4}|\d\d)`,
  String.raw`\d{1,2}/\d{1,2}(?!${SIZE_SUFFIX})`,
  // Elsewhere, "1-15" is more often a range or a unit.
  String.raw`(?<=^|\b(?:by|due|date|deadline):? )\d{1,2}-\d{1,2}(?=[.,]?(?:\n|$))`,
  String.raw`${MONTH}[ ./-]{0,2}(?:the )?(?:${DAY_NUMBER}|${DAY_WORD})${YEAR}?`,
  String.raw`(?!${LOCATION_NUMBER})(?:the )?(?:${DAY_NUMBER}|${DAY_WORD})(?: of |[ ./-]{0,2})${MONTH}(?:\.?${YEAR})?`,
  String.raw`(?:the |(?<=day ))\d{1,2}(?:st|nd|rd|th)(?! (?:floor|fl|door|step|stair|level|time|st|ave))`,
].join('|');

/** Matches the ways to write a day. The parser then gets nothing but the date. */
export const DATE_EXPRESSION = `(?:${[
  String.raw`(?:(?:${WEEKDAY}|today|tomorrow)[ .,(]{1,3})?(?:${CALENDAR_DATE})`,
  String.raw`(?:(?:this coming|this|next|coming) )?${WEEKDAY}(?: next week)?`,
  'today|tonight|this (?:morning|afternoon|evening)|(?:the )?day after tomorrow|tomorrow|tmrw?',
  String.raw`(?:(?:within|in) (?:the next )?|^|(?<=sla ))${COUNT} ?(?:business |working |calendar )?(?:days?|weeks?|hours?|hrs?|h)(?! (?:ago|overdue|late|from))`,
  `${COUNT} (?:days?|weeks?) from (?:today|now)`,
  '(?:the )?end of (?:the |this |next )?(?:week|month)|month[ -]end|eow|eom',
  `(?:the )?end of ${MONTH}`,
  String.raw`(?:(?:the )?end of (?:the )?day|close of (?:business|play)|eod|cob)(?!,?\s(?:on )?(?:${WEEKDAY}|${MONTH}|tomorrow)\b)`,
].join('|')})(?![a-z\\d])`;

/** The commas of "Wed, Jan 20, 2027". */
export const DATE_COMMA = String.raw`(?<=\b${WEEKDAY}\.?),(?= (?:${CALENDAR_DATE}))|(?<=\b${MONTH}\.?(?: ${DAY_NUMBER})?),(?= \d{4}\b)`;

const ANY_DATE = compilePattern`\b${DATE_EXPRESSION}`;
const REDUNDANT_DAY_NAME = compilePattern`^(?:${WEEKDAY}|today|tomorrow)[ .,(]+(?!next)`;
const WEEKDAY_ONLY = compilePattern`^(?:this coming |coming )?(${WEEKDAY})$`;
const DURATION = compilePattern`^${COUNT} ?(?:days?|weeks?|hours?|hrs?|h)$`;
const JOINED_MONTH = compilePattern`(?<![a-z/-])(${MONTH})(?![a-z/-])\.?`;

export function hasDateExpression(text: string): boolean {
  return ANY_DATE.test(text);
}

/** One date such as 28/12/2026 shows how the whole ticket writes them. */
export function inferDateOrder(text: string): DateOrder | null {
  const isDayFirst =
    /(?<![\d/.-])(?:1[3-9]|2\d|3[01])([/.-])(?:0?\d|1[0-2])\1(?:20)?\d\d\b/.test(
      text,
    );
  const isMonthFirst =
    /(?<![\d/.-])(?:0?\d|1[0-2])([/.-])(?:1[3-9]|2\d|3[01])\1(?:20)?\d\d\b/.test(
      text,
    );
  if (isDayFirst === isMonthFirst) {
    return null;
  }
  return isDayFirst ? 'dmy' : 'mdy';
}

function findNextDate(
  start: Date,
  isMatch: (date: Date) => boolean,
): Date | null {
  return (
    Array.from({ length: 62 }, (_value, index) => addDays(start, index)).find(
      isMatch,
    ) ?? null
  );
}

/** A working week ends on Friday. */
function resolvePeriodEnd(text: string, today: Date): Date | null {
  const periodCount = text.includes('next') ? 1 : 0;
  if (/week|eow/.test(text)) {
    return findNextDate(addDays(today, 7 * periodCount), isFriday);
  }
  if (/month|eom/.test(text)) {
    return endOfMonth(addMonths(today, periodCount));
  }
  if (/day|close|eod|cob/.test(text)) {
    return today;
  }
  const namedMonth = chrono.parseDate(
    text.replace('end of', '1'),
    addDays(today, -today.getDate()),
    { forwardDate: true },
  );
  return namedMonth && endOfMonth(namedMonth);
}

/** Resolves the expressions that chrono-node lacks, and passes the others to it. */
function resolveDate(
  text: string,
  today: Date,
  dateOrder: DateOrder,
): Date | null {
  // The day-first parser would read "Jan 27" as a month and a year.
  const isDayFirst = dateOrder === 'dmy' && !/[a-z]/.test(text);
  const parser = isDayFirst ? chrono.GB : chrono.casual;
  const parseFrom = (expression: string, reference: Date) =>
    parser.parseDate(expression, reference, { forwardDate: true });

  const businessDays = /(\d+|[a-z]+) ?(?:business|working) day/.exec(text)?.[1];
  if (businessDays) {
    return addBusinessDays(
      today,
      Number(businessDays) || Math.max(1, numberWords.indexOf(businessDays)),
    );
  }
  const dayOfMonth = /^(\d+)(?:st|nd|rd|th)$/.exec(text)?.[1];
  if (dayOfMonth) {
    return findNextDate(today, date => date.getDate() === Number(dayOfMonth));
  }
  if (/^(?:end of|close of|month.end|eo[dwm]|cob)/.test(text)) {
    return resolvePeriodEnd(text, today);
  }
  if (DURATION.test(text)) {
    return parseFrom(`in ${text}`, today);
  }
  const weekday = WEEKDAY_ONLY.exec(text)?.[1];
  if (weekday) {
    return parseFrom(weekday.slice(0, 3), addDays(today, 1));
  }
  if (/^\d{4}/.test(text)) {
    return chrono.casual.parseDate(text.replace(/t.*/, ''), today);
  }
  const isRelative = /^(?:within|in|to|tm|this|next|day)|next week| from /.test(
    text,
  );
  return isRelative
    ? parseFrom(
        text
          .replace(/calendar |(?<=in )next /, '')
          .replace('from today', 'from now'),
        today,
      )
    : parseFrom(
        text
          .replace(/ ?([/.-]) ?(?=\d)/g, '$1')
          .replace(JOINED_MONTH, ' $1 ')
          .replace(/\.? +/g, ' '),
        addDays(today, -OVERDUE_WINDOW_DAYS),
      );
}

/** `expression` is a match of `DATE_EXPRESSION`. Returns null for a day that does not exist. */
export function parseDateExpression(
  expression: string,
  { today, dateOrder }: DateContext,
): CalendarDate | null {
  // Noon in the server's own zone, in which chrono-node and date-fns both calculate.
  const reference = new Date(`${today}T12:00:00`);
  const text = expression
    .toLowerCase()
    .replace(REDUNDANT_DAY_NAME, '')
    .replaceAll('the ', '')
    .replace(/^(\d\d?)-(\d\d?)$/, '$1/$2')
    // From noon, chrono-node would move it to tomorrow.
    .replace('this morning', 'today');
  const date = resolveDate(text, reference, dateOrder);
  return date &&
    Math.abs(date.getFullYear() - reference.getFullYear()) <= MAX_YEAR_DISTANCE
    ? lightFormat(date, 'yyyy-MM-dd')
    : null;
}
