import {
  addCalendarDays,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import {
  addCalendarMonths,
  getCalendarMonth,
  getCalendarYear,
  getDateInMonth,
  type CalendarMonth,
} from '@siteroll/core/dates/calendarMonth';

/** Both ends are inclusive. */
export type Period = [start: CalendarDate, end: CalendarDate];

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const NAMED_MONTH = new RegExp(
  String.raw`\b(?:in|on|during|last|from|of|\d\d?) (${MONTH_PREFIXES.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\b(?: \d\d?\b,?)?(?: (20\d\d))?`,
);

const dayCountsByPhrase = {
  today: 0,
  yesterday: 1,
  'this week': 7,
  'past week': 7,
  'last week': 14,
  recent: 30,
  lately: 30,
};

function getMonthPeriod(month: CalendarMonth): Period {
  return [getDateInMonth(month, 1), getDateInMonth(month, 31)];
}

function parseMonth(
  text: string,
  today: CalendarDate,
): CalendarMonth | undefined {
  const currentMonth = getCalendarMonth(today);
  const [, prefix, year] = NAMED_MONTH.exec(text) ?? [];
  if (prefix) {
    const monthNumber = String(MONTH_PREFIXES.indexOf(prefix) + 1).padStart(
      2,
      '0',
    );
    const month = `${year ?? getCalendarYear(today)}-${monthNumber}`;
    return !year && month > currentMonth
      ? addCalendarMonths(month, -12)
      : month;
  }
  if (text.includes('last month')) {
    return addCalendarMonths(currentMonth, -1);
  }
  return text.includes('this month') ? currentMonth : undefined;
}

function parseYear(text: string, today: CalendarDate): number | undefined {
  if (text.includes('this year')) {
    return getCalendarYear(today);
  }
  if (text.includes('last year')) {
    return getCalendarYear(today) - 1;
  }
  const [, year] = /\b(?:in|during|from) (20\d\d)\b/.exec(text) ?? [];
  return year ? Number(year) : undefined;
}

/** The past period that `question` names. It only affects ranking, so it may be wider than was meant. */
export function parsePeriod(
  question: string,
  today: CalendarDate,
): Period | undefined {
  const text = question.toLowerCase();
  const month = parseMonth(text, today);
  if (month) {
    return getMonthPeriod(month);
  }
  const year = parseYear(text, today);
  if (year) {
    return [`${year}-01-01`, `${year}-12-31`];
  }
  const [, dayCount] =
    Object.entries(dayCountsByPhrase).find(([phrase]) =>
      text.includes(phrase),
    ) ?? [];
  return dayCount === undefined
    ? undefined
    : [addCalendarDays(today, -dayCount), today];
}
