import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { getTakenAt } from '@siteroll/core/images/takenAt';

it('uses the EXIF offset in preference to the time zone of the site', () => {
  const exif = {
    originalTime: '2026:07:09 20:36:33',
    originalOffset: '+08:00',
  };
  expect(getTakenAt(exif, 'America/Chicago')).toBe('2026-07-09T12:36:33.000Z');
});

it('keeps 23:04 on 30 December on that day for a site at UTC+8', () => {
  const takenAt = getTakenAt(
    { originalTime: '2026:12:30 23:04:00' },
    'Asia/Singapore',
  );
  expect(getCalendarDate(takenAt, 'Asia/Singapore')).toBe('2026-12-30');
});

it.each([
  ['2027:01:01 00:00:00', 'UTC', '2027-01-01T00:00:00.000Z'],
  ['2027:01:01 00:10:00', 'Asia/Kathmandu', '2026-12-31T18:25:00.000Z'],
  ['2027:03:14 01:30:00', 'America/New_York', '2027-03-14T06:30:00.000Z'],
  ['2027:03:14 03:30:00', 'America/New_York', '2027-03-14T07:30:00.000Z'],
  ['2027-03-01T08:00:00', 'Pacific/Honolulu', '2027-03-01T18:00:00.000Z'],
])(
  'takes %s with no offset as wall time in %s',
  (originalTime, timeZone, expected) => {
    expect(getTakenAt({ originalTime }, timeZone)).toBe(expected);
  },
);

it('ignores a blank offset', () => {
  const exif = {
    originalTime: '2027:01:01 12:00:00',
    originalOffset: '   :  ',
  };
  expect(getTakenAt(exif, 'Europe/Paris')).toBe('2027-01-01T11:00:00.000Z');
});

it.each([
  undefined,
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '2027:02:30 10:00:00',
  '2027:01:01 25:00:00',
])('returns null for the time %j', originalTime => {
  expect(getTakenAt({ originalTime }, 'UTC')).toBeNull();
});
