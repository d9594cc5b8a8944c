import {
  getCalendarDate,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';

// Intl is slow on Hermes, and each new page filters and regroups every loaded photo.
const datesByInstant = new Map<string, CalendarDate>();

export function getCachedDate(instant: string, timeZone: string): CalendarDate {
  const key = `${timeZone} ${instant}`;
  const date = datesByInstant.get(key) ?? getCalendarDate(instant, timeZone);
  datesByInstant.set(key, date);
  return date;
}
