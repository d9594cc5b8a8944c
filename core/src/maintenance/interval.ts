/** `days` count from the last service. `weeks` and `months` follow the calendar. */
export const intervalUnits = ['days', 'weeks', 'months'] as const;

export interface Interval {
  unit: (typeof intervalUnits)[number];
  count: number;
}

/** How a schedule stores its interval: exactly one field is not null. */
export interface IntervalFields {
  intervalDays: number | null;
  intervalWeeks: number | null;
  intervalMonths: number | null;
}

export function listIntervals(fields: Partial<IntervalFields>): Interval[] {
  const countsByUnit = {
    days: fields.intervalDays,
    weeks: fields.intervalWeeks,
    months: fields.intervalMonths,
  };
  return intervalUnits.flatMap(unit => {
    const count = countsByUnit[unit];
    return count ? [{ unit, count }] : [];
  });
}

export function getInterval(fields: IntervalFields): Interval {
  const [interval] = listIntervals(fields);
  if (!interval) {
    throw new Error(
      'intervalDays, intervalWeeks and intervalMonths are all null',
    );
  }
  return interval;
}

export function buildIntervalFields({ unit, count }: Interval): IntervalFields {
  return {
    intervalDays: unit === 'days' ? count : null,
    intervalWeeks: unit === 'weeks' ? count : null,
    intervalMonths: unit === 'months' ? count : null,
  };
}
