import { addCalendarDays, type CalendarDate } from './calendarDate';

/** A month as `YYYY-MM`. String order is month order. */
export type CalendarMonth = string;

export const SHORTEST_MONTH_DAYS = 28;
const MONTHS_PER_YEAR = 12;

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7);
}

export function getCalendarYear(date: CalendarDate | CalendarMonth): number {
  return Number(date.slice(0, 4));
}

function getMonthIndex(month: CalendarMonth): number {
  return getCalendarYear(month) * MONTHS_PER_YEAR + Number(month.slice(5)) - 1;
}

export function addCalendarMonths(
  month: CalendarMonth,
  monthCount: number,
): CalendarMonth {
  const monthIndex = getMonthIndex(month) + monthCount;
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  const monthNumber = (monthIndex % MONTHS_PER_YEAR) + 1;
  return `${year}-${String(monthNumber).padStart(2, '0')}`;
}

/** Inclusive. Empty when `lastMonth` is before `firstMonth`. */
export function listMonths(
  firstMonth: CalendarMonth,
  lastMonth: CalendarMonth,
): CalendarMonth[] {
  const length = getMonthIndex(lastMonth) - getMonthIndex(firstMonth) + 1;
  return Array.from({ length: Math.max(0, length) }, (_item, index) =>
    addCalendarMonths(firstMonth, index),
  );
}

export function listMonthsOfYear(year: number): CalendarMonth[] {
  return listMonths(`${year}-01`, `${year}-12`);
}

/** `dayOfMonth` is clamped to the last day of `month`. */
export function getDateInMonth(
  month: CalendarMonth,
  dayOfMonth: number,
): CalendarDate {
  const date = `${month}-${String(dayOfMonth).padStart(2, '0')}`;
  if (dayOfMonth <= SHORTEST_MONTH_DAYS) {
    return date;
  }
  const lastDate = addCalendarDays(`${addCalendarMonths(month, 1)}-01`, -1);
  return date < lastDate ? date : lastDate;
}
