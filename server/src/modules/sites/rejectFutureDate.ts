import {
  addCalendarDays,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import { createFieldError } from '../../http/errors';
import type { AuthorizedSite } from './authorizedSite';

/** Tolerates one day, because a phone's clock can pass midnight before the server's. */
export function rejectFutureDate(
  site: AuthorizedSite,
  field: string,
  date: CalendarDate | undefined,
): void {
  if (date && date > addCalendarDays(site.today, 1)) {
    throw createFieldError(field, 'Choose today or an earlier day.');
  }
}
