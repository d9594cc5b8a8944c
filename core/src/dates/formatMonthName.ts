import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from './calendarDate';
import { getCalendarYear, type CalendarMonth } from './calendarMonth';

/** "March". Includes the year when `today` is omitted or in another year. */
export function formatMonthName(
  month: CalendarMonth,
  today?: CalendarDate,
): string {
  const isCurrentYear =
    today !== undefined && getCalendarYear(today) === getCalendarYear(month);
  return format(parseISO(month), isCurrentYear ? 'MMMM' : 'MMMM yyyy');
}
