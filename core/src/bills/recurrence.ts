import { addCalendarDays, type CalendarDate } from '../dates/calendarDate';
import {
  addCalendarMonths,
  getCalendarMonth,
  getDateInMonth,
  type CalendarMonth,
} from '../dates/calendarMonth';

const MIN_NOTICE_DAYS = 14;

/** The latest due date that is listed today: the month's end, or further so that a bill due on the 1st gives notice. */
export function getRecurrenceHorizon(today: CalendarDate): CalendarDate {
  const monthEnd = getDateInMonth(getCalendarMonth(today), 31);
  const noticeEnd = addCalendarDays(today, MIN_NOTICE_DAYS);
  return noticeEnd > monthEnd ? noticeEnd : monthEnd;
}

/** `dueDay` is separate from `previousDate`, so a short month causes no drift. */
export function getNextDueDate(
  previousDate: CalendarDate,
  dueDay: number,
  earliestMonth: CalendarMonth = '',
): CalendarDate {
  const nextMonth = addCalendarMonths(getCalendarMonth(previousDate), 1);
  return getDateInMonth(
    nextMonth > earliestMonth ? nextMonth : earliestMonth,
    dueDay,
  );
}
