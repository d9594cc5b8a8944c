import { createZonedFormatter } from './zonedFormatter';

/** A day with no time or zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

const DAY_MS = 86_400_000;

const formatNumericDate = createZonedFormatter({
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The day on which `instant` falls in `timeZone`. */
export function getCalendarDate(
  instant: Date | string | number,
  timeZone: string,
): CalendarDate {
  const [month, day, year] = formatNumericDate(instant, timeZone).split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function getLaterDate(
  left: CalendarDate,
  right: CalendarDate,
): CalendarDate {
  return left > right ? left : right;
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(
  start: CalendarDate,
  end: CalendarDate,
): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Zero for an item that has no due date or is not yet past it. */
export function countDaysLate(
  dueDate: CalendarDate | null,
  today: CalendarDate,
): number {
  return dueDate === null ? 0 : Math.max(0, countDaysBetween(dueDate, today));
}
