import {
  countDaysBetween,
  getCalendarDate,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import { createZonedFormatter } from '@siteroll/core/dates/zonedFormatter';
import { isUnitCode } from '@siteroll/core/sites/unitNames';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

type Instant = Date | string | number;

function formatWithYear(
  date: CalendarDate,
  pattern: string,
  today: CalendarDate | undefined,
): string {
  const isCurrentYear = date.slice(0, 4) === today?.slice(0, 4);
  return format(parseISO(date), isCurrentYear ? pattern : `${pattern}, yyyy`);
}

/** "Tue, Jan 12". Includes the year when `today` is omitted or in another year. */
export function formatDay(date: CalendarDate, today?: CalendarDate): string {
  return formatWithYear(date, 'EEE, MMM d', today);
}

/** "Jan 12". Includes the year when `today` is omitted or in another year. */
export function formatShortDay(
  date: CalendarDate,
  today?: CalendarDate,
): string {
  return formatWithYear(date, 'MMM d', today);
}

/** "January 2027", from `YYYY-MM` or a calendar date. */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}

/** "Jan", from `YYYY-MM` or a calendar date. */
export function formatShortMonth(month: string): string {
  return format(parseISO(month), 'MMM');
}

/** "Today", "Yesterday" or "Tomorrow", otherwise the result of `formatDay`. */
export function formatRelativeDay(
  t: TFunction,
  date: CalendarDate,
  today: CalendarDate,
): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return t('days.yesterday');
    case 0:
      return t('days.today');
    case 1:
      return t('days.tomorrow');
    default:
      return formatDay(date, today);
  }
}

/** "3 days late", "Due today", "Due tomorrow", "Jan 12" or "No due date". */
export function formatDue(
  t: TFunction,
  dueDate: CalendarDate | null,
  today: CalendarDate,
): string {
  if (dueDate === null) {
    return t('due.none');
  }
  const daysUntilDue = countDaysBetween(today, dueDate);
  if (daysUntilDue < 0) {
    return t('due.late', { count: -daysUntilDue });
  }
  if (daysUntilDue > 1) {
    return formatShortDay(dueDate, today);
  }
  return daysUntilDue === 0 ? t('due.today') : t('due.tomorrow');
}

const formatHourAndMinute = createZonedFormatter({
  hour: 'numeric',
  minute: '2-digit',
});

/** "9:12 AM", as the wall time in `timeZone`. */
export function formatTime(instant: Instant, timeZone: string): string {
  // The space before the day period varies by ICU version. A no-break space keeps a time on one line.
  return formatHourAndMinute(instant, timeZone).replace(/\s/g, '\u00a0');
}

/** "8 AM", from an hour between 0 and 23. */
export function formatHour(hour: number): string {
  return format(new Date(2000, 0, 1, hour), 'h a');
}

/** "Tue, Jan 12, 9:12 AM", as the wall time in `timeZone`. */
export function formatDayAndTime(
  instant: Instant,
  timeZone: string,
  today?: CalendarDate,
): string {
  const day = formatDay(getCalendarDate(instant, timeZone), today);
  return `${day}, ${formatTime(instant, timeZone)}`;
}

/** "Unit 4B", "Main stage" or "No unit". */
export function formatUnit(t: TFunction<'site'>, unit: string | null): string {
  if (unit === null) {
    return t('units.none');
  }
  return isUnitCode(unit) ? t('units.named', { unit }) : unit;
}

/** "Unit 4B · Jan 12". Omits blank entries. */
export function joinDetails(
  details: readonly (string | false | null | undefined)[],
): string {
  return details.filter(Boolean).join(' · ');
}

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const BYTES_PER_KILOBYTE = 1024;

/** "820 KB" or "1.4 MB". Values under ten keep one decimal. */
export function formatByteSize(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= BYTES_PER_KILOBYTE;
    unitIndex += 1;
  }
  const roundedValue = Number(value.toFixed(value < 10 ? 1 : 0));
  return `${roundedValue} ${BYTE_UNITS[unitIndex]}`;
}

export function getFirstName(displayName: string): string {
  const [firstWord = ''] = displayName.trim().split(/\s+/);
  // A title or an initial, as in "Dr. Okafor", is not a name on its own.
  return firstWord.endsWith('.') ? displayName : firstWord;
}
