import { createI18n } from '../../src/i18n/createI18n';
import {
  formatByteSize,
  formatDay,
  formatDayAndTime,
  formatDue,
  formatMonth,
  formatRelativeDay,
  formatTime,
} from '../../src/i18n/formatters';

const { t } = createI18n();
const today = '2027-01-08';

test('formatDay omits the current year', () => {
  expect(formatDay('2027-01-12', today)).toBe('Tue, Jan 12');
});

test('formatDay includes any other year', () => {
  expect(formatDay('2026-12-31', today)).toBe('Thu, Dec 31, 2026');
});

test('formatDay includes the year when today is omitted', () => {
  expect(formatDay('2027-01-12')).toBe('Tue, Jan 12, 2027');
});

test.each(['2027-03', '2027-03-31'])('formatMonth accepts %s', month => {
  expect(formatMonth(month)).toBe('March 2027');
});

test.each([
  ['2027-01-06', 'Wed, Jan 6'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
])('formatRelativeDay formats %s as "%s"', (date, expected) => {
  expect(formatRelativeDay(t, date, today)).toBe(expected);
});

test.each([
  ['2024-01-08', '1,096 days late'],
  ['2027-01-05', '3 days late'],
  ['2027-01-07', '1 day late'],
  ['2027-01-08', 'Due today'],
  ['2027-01-09', 'Due tomorrow'],
  ['2027-01-12', 'Jan 12'],
  [null, 'No due date'],
])('formatDue formats %s as "%s"', (dueDate, expected) => {
  expect(formatDue(t, dueDate, today)).toBe(expected);
});

test('formatTime uses the given time zone', () => {
  expect(formatTime('2027-01-08T14:12:00Z', 'America/New_York')).toBe(
    '9:12\u00a0AM',
  );
});

test('formatDayAndTime takes the day from the given time zone', () => {
  expect(
    formatDayAndTime('2027-01-08T17:30:00Z', 'Asia/Singapore', today),
  ).toBe('Sat, Jan 9, 1:30\u00a0AM');
});

test.each([
  [0, '0 B'],
  [999, '999 B'],
  [1536, '1.5 KB'],
  [1024 * 1024 - 1, '1 MB'],
  [50 * 1024 * 1024, '50 MB'],
])('formatByteSize formats %d as "%s"', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});

test('interpolated values are neither escaped nor expanded', () => {
  const query = '<b> & $t(appName) {{count}}';
  expect(t('states.noMatches', { query })).toContain(query);
});
