import {
  addCalendarDays,
  countDaysBetween,
  getDayOfMonth,
  getLaterDate,
  type CalendarDate,
} from '../dates/calendarDate';
import {
  addCalendarMonths,
  getCalendarMonth,
  getDateInMonth,
} from '../dates/calendarMonth';
import {
  buildIntervalFields,
  getInterval,
  listIntervals,
  type IntervalFields,
} from './interval';

const DAYS_PER_WEEK = 7;

export interface Recurrence extends IntervalFields {
  /** The due date that a user last set. Occurrences count from it, so a short month causes no drift. */
  anchorDate: CalendarDate;
  nextDue: CalendarDate;
}

interface ServiceDates {
  servicedAt: CalendarDate;
  /** The calendar occurrence that the service was for. It lets an early service advance the schedule. */
  fulfilledDueDate: CalendarDate | null;
}

export function isCalendarBased(fields: IntervalFields): boolean {
  return fields.intervalDays === null;
}

/** Occurrence 0 is the anchor date. */
function getOccurrence(recurrence: Recurrence, index: number): CalendarDate {
  const { unit, count } = getInterval(recurrence);
  const { anchorDate } = recurrence;
  if (unit === 'months') {
    const month = addCalendarMonths(
      getCalendarMonth(anchorDate),
      index * count,
    );
    return getDateInMonth(month, getDayOfMonth(anchorDate));
  }
  const dayCount = unit === 'weeks' ? count * DAYS_PER_WEEK : count;
  return addCalendarDays(anchorDate, index * dayCount);
}

function findOccurrenceIndexAfter(
  recurrence: Recurrence,
  date: CalendarDate,
): number {
  let index = 0;
  while (getOccurrence(recurrence, index) <= date) {
    index += 1;
  }
  return index;
}

function getDueDateAfter(
  recurrence: Recurrence,
  { servicedAt, fulfilledDueDate }: ServiceDates,
): CalendarDate {
  if (recurrence.intervalDays !== null) {
    return addCalendarDays(servicedAt, recurrence.intervalDays);
  }
  const lastFulfilledDate = getLaterDate(
    servicedAt,
    fulfilledDueDate ?? servicedAt,
  );
  return getOccurrence(
    recurrence,
    findOccurrenceIndexAfter(recurrence, lastFulfilledDate),
  );
}

/** The due date once `services` are logged. It is never earlier than `recurrence.nextDue`. */
export function advanceNextDue(
  recurrence: Recurrence,
  services: readonly ServiceDates[],
): CalendarDate {
  return services
    .map(service => getDueDateAfter(recurrence, service))
    .reduce(getLaterDate, recurrence.nextDue);
}

/**
 * The default `fulfilledDueDate` of a new service: the next due date, unless the service is closer to
 * the last service (a repeat visit) or is back-dated and closer to the previous occurrence (history).
 */
export function inferFulfilledDueDate(
  schedule: Recurrence & { lastServicedAt: CalendarDate | null },
  servicedAt: CalendarDate,
  today: CalendarDate,
): CalendarDate | null {
  if (!isCalendarBased(schedule)) {
    return null;
  }
  const { nextDue, lastServicedAt } = schedule;
  const isCloserTo = (date: CalendarDate) =>
    countDaysBetween(date, servicedAt) < countDaysBetween(servicedAt, nextDue);
  const nextDueIndex = findOccurrenceIndexAfter(schedule, nextDue) - 1;
  const isRepeatVisit = lastServicedAt !== null && isCloserTo(lastServicedAt);
  const isHistory =
    servicedAt < today && isCloserTo(getOccurrence(schedule, nextDueIndex - 1));
  return isRepeatVisit || isHistory ? null : nextDue;
}

/** The due dates that follow the next one, if each service is on time. */
export function listLaterDueDates(
  recurrence: Recurrence,
  dateCount: number,
): CalendarDate[] {
  const dueDates: CalendarDate[] = [];
  while (dueDates.length < dateCount) {
    const servicedAt = dueDates.at(-1) ?? recurrence.nextDue;
    dueDates.push(
      getDueDateAfter(recurrence, { servicedAt, fulfilledDueDate: null }),
    );
  }
  return dueDates;
}

/** A new due date or interval restarts the recurrence from the due date. Returns null if `edits` change neither. */
export function restartRecurrence(
  recurrence: Recurrence,
  edits: Partial<IntervalFields & { nextDue: CalendarDate }>,
): Recurrence | null {
  const currentInterval = getInterval(recurrence);
  const [interval = currentInterval] = listIntervals(edits);
  const nextDue = edits.nextDue ?? recurrence.nextDue;
  const isUnchanged =
    nextDue === recurrence.nextDue &&
    interval.unit === currentInterval.unit &&
    interval.count === currentInterval.count;
  return isUnchanged
    ? null
    : { ...buildIntervalFields(interval), anchorDate: nextDue, nextDue };
}
