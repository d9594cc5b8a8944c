import { convertWallTimeToInstant } from '@siteroll/core/dates/wallTime';
import fc from 'fast-check';
import {
  addCalendarDays,
  countDaysBetween,
  countDaysLate,
  getCalendarDate,
} from '@siteroll/core/dates/calendarDate';

test.each([
  ['Pacific/Honolulu', '2027-02-28'],
  ['Pacific/Auckland', '2027-03-01'],
])('the calendar date follows the time zone %s', (timeZone, expected) => {
  expect(getCalendarDate('2027-03-01T05:00:00Z', timeZone)).toBe(expected);
});

test('countDaysBetween is the inverse of addCalendarDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), dayCount => {
      expect(
        countDaysBetween('2027-03-14', addCalendarDays('2027-03-14', dayCount)),
      ).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

test.each([
  [null, 0],
  ['2027-01-09', 0],
  ['2027-01-07', 0],
  ['2027-01-04', 3],
])('due date %s is %i days late on 2027-01-07', (dueDate, expected) => {
  expect(countDaysLate(dueDate, '2027-01-07')).toBe(expected);
});

test.each([
  ['America/Santiago', '2026-09-06'],
  ['Asia/Beirut', '2026-03-29'],
])('a midnight that %s skips stays on its date', (timeZone, date) => {
  const dayStart = convertWallTimeToInstant(`${date}T00:00:00`, timeZone);
  expect(getCalendarDate(dayStart, timeZone)).toBe(date);
});
