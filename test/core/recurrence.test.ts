import {
  addCalendarDays,
  countDaysBetween,
} from '@siteroll/core/dates/calendarDate';
import { buildIntervalFields } from '@siteroll/core/maintenance/interval';
import {
  advanceNextDue,
  inferFulfilledDueDate,
  listLaterDueDates,
  restartRecurrence,
} from '@siteroll/core/maintenance/recurrence';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';

function buildSchedule(count, unit, nextDue) {
  return {
    ...buildIntervalFields({ unit, count }),
    anchorDate: nextDue,
    nextDue,
    lastServicedAt: null,
  };
}

function logService(schedule, servicedAt, today = servicedAt) {
  const fulfilledDueDate = inferFulfilledDueDate(schedule, servicedAt, today);
  return {
    ...schedule,
    nextDue: advanceNextDue(schedule, [{ servicedAt, fulfilledDueDate }]),
    lastServicedAt: servicedAt,
  };
}

describe('a calendar schedule', () => {
  test('monthly from 30 January is next due on 28 February, then on 30 March', () => {
    const february = logService(
      buildSchedule(1, 'months', '2027-01-30'),
      '2027-01-30',
    );
    const march = logService(february, '2027-02-28');
    expect([february.nextDue, march.nextDue]).toEqual([
      '2027-02-28',
      '2027-03-30',
    ]);
  });

  test('weekly on Monday and serviced on Wednesday is next due on Monday', () => {
    expect(
      logService(buildSchedule(1, 'weeks', '2027-01-04'), '2027-01-06').nextDue,
    ).toBe('2027-01-11');
  });

  test('yearly from 29 February returns to it in the next leap year', () => {
    expect(
      listLaterDueDates(buildSchedule(12, 'months', '2028-02-29'), 4),
    ).toEqual(['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']);
  });

  test('skips the occurrences that were missed', () => {
    expect(
      logService(buildSchedule(1, 'months', '2027-01-15'), '2027-04-20')
        .nextDue,
    ).toBe('2027-05-15');
  });

  test('advances after an early service', () => {
    expect(
      logService(buildSchedule(1, 'months', '2027-01-30'), '2027-01-08')
        .nextDue,
    ).toBe('2027-02-28');
  });

  test('does not skip an occurrence after a repeat visit', () => {
    const schedule = logService(
      buildSchedule(1, 'months', '2027-01-15'),
      '2027-01-15',
    );
    expect(logService(schedule, '2027-01-17').nextDue).toBe('2027-02-15');
  });

  test('does not advance after a back-dated service near the previous occurrence', () => {
    expect(
      logService(
        buildSchedule(12, 'months', '2027-03-01'),
        '2026-04-10',
        '2027-01-08',
      ).nextDue,
    ).toBe('2027-03-01');
  });

  test('keeps its anchor after an edit that repeats the current values', () => {
    const schedule = logService(
      buildSchedule(1, 'months', '2027-01-30'),
      '2027-01-30',
    );
    expect(
      restartRecurrence(schedule, { nextDue: '2027-02-28', intervalMonths: 1 }),
    ).toBeNull();
  });
});

describe('properties', () => {
  const dateArbitrary = fc
    .integer({ min: 0, max: 1500 })
    .map(dayCount => addCalendarDays('2026-01-01', dayCount));
  const countArbitrary = fc.integer({ min: 1, max: 24 });
  const createScheduleArbitrary = (...units) =>
    fc
      .tuple(countArbitrary, fc.constantFrom(...units), dateArbitrary)
      .map(values => buildSchedule(...values));
  const scheduleArbitrary = createScheduleArbitrary('days', 'weeks', 'months');
  const servicesArbitrary = fc.array(
    fc.record({
      servicedAt: dateArbitrary,
      fulfilledDueDate: fc.option(dateArbitrary),
    }),
  );
  const assertProperty = (...parameters) =>
    fc.assert(fc.property(...parameters), { seed: 1 });

  test('no service moves a schedule backwards', () => {
    assertProperty(
      scheduleArbitrary,
      servicesArbitrary,
      (schedule, services) =>
        advanceNextDue(schedule, services) >= schedule.nextDue,
    );
  });

  test('a schedule is next due after the day of a service', () => {
    assertProperty(
      scheduleArbitrary,
      dateArbitrary,
      (schedule, servicedAt) =>
        logService(schedule, servicedAt).nextDue > servicedAt,
    );
  });

  test('logging services one at a time in reverse equals logging them together', () => {
    assertProperty(
      scheduleArbitrary,
      servicesArbitrary,
      (schedule, services) => {
        const actual = services.reduceRight(
          (nextDue, service) =>
            advanceNextDue({ ...schedule, nextDue }, [service]),
          schedule.nextDue,
        );
        expect(actual).toBe(advanceNextDue(schedule, services));
      },
    );
  });

  test('a second service on the same day does not advance a schedule again', () => {
    assertProperty(scheduleArbitrary, dateArbitrary, (schedule, servicedAt) => {
      const servicedSchedule = logService(schedule, servicedAt);
      expect(logService(servicedSchedule, servicedAt)).toEqual(
        servicedSchedule,
      );
    });
  });

  test('a day interval counts from a late service', () => {
    assertProperty(
      createScheduleArbitrary('days'),
      fc.nat(400),
      (schedule, daysLate) => {
        const servicedAt = addCalendarDays(schedule.nextDue, daysLate);
        expect(
          countDaysBetween(
            servicedAt,
            logService(schedule, servicedAt).nextDue,
          ),
        ).toBe(schedule.intervalDays);
      },
    );
  });

  test('a weekly schedule stays a whole number of intervals from its anchor', () => {
    assertProperty(
      createScheduleArbitrary('weeks'),
      servicesArbitrary,
      (schedule, services) => {
        const dayCount = countDaysBetween(
          schedule.anchorDate,
          advanceNextDue(schedule, services),
        );
        expect(dayCount % (schedule.intervalWeeks * 7)).toBe(0);
      },
    );
  });

  test('monthly due dates match date-fns, counted from the anchor', () => {
    assertProperty(
      countArbitrary,
      fc.integer({ min: 27, max: 31 }),
      (monthCount, dayOfMonth) => {
        const anchorDate = `2027-01-${dayOfMonth}`;
        const expected = Array.from({ length: 14 }, (_item, index) =>
          format(
            addMonths(parseISO(anchorDate), (index + 1) * monthCount),
            'yyyy-MM-dd',
          ),
        );
        expect(
          listLaterDueDates(
            buildSchedule(monthCount, 'months', anchorDate),
            14,
          ),
        ).toEqual(expected);
      },
    );
  });
});
