import { addCalendarDays } from '@siteroll/core/dates/calendarDate';
import { Random } from '../../bench/reading/generator/random';
import type { SeedRecord } from '../../dev/server/insertRecords';

const FIRST_DATE = '2023-01-01';
const DAY_COUNT = 4 * 365;

function getFinishedColumns(type, date) {
  const finishedAt = `${date}T20:00:00Z`;
  return {
    task: { state: 'complete', completedAt: finishedAt },
    issue: { status: 'resolved', resolvedAt: finishedAt },
  }[type];
}

/** Each routine becomes `count` finished records, with seeded wordings, units and dates from 2023 to 2026. */
export function expandRoutines({ routines, units }): SeedRecord[] {
  const random = new Random('routines');
  return routines.flatMap(({ type, count, titles, texts, hasUnit }) =>
    Array.from({ length: count }, () => {
      const date = addCalendarDays(
        FIRST_DATE,
        random.pickInteger(0, DAY_COUNT),
      );
      return {
        type,
        date,
        title: random.pickItem(titles),
        text: random.pickItem(texts),
        unit: hasUnit ? random.pickItem(units) : undefined,
        columns: getFinishedColumns(type, date),
      };
    }),
  );
}
