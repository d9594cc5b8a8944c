import { sanitizeFileName } from '@siteroll/core/files/fileName';
import { hasAllowedScheme } from '../../../src/device/links';
import { getDateOrder } from '../../../src/device/locale';
import {
  MAX_REMINDER_COUNT,
  selectUpcomingReminders,
} from '../../../src/device/notifier';

describe('sanitizeFileName', () => {
  it.each([
    ['Peña – Unit 4B.pdf', 'Peña – Unit 4B.pdf'],
    ['Unit #4/B: "report".pdf', 'Unit 4 B report.pdf'],
    ['../../outbox.json', 'outbox.json'],
    ['first\nsecond\0', 'first second'],
    ['???.pdf', 'file.pdf'],
  ])('converts %j to %j', (name, expected) => {
    expect(sanitizeFileName(name)).toBe(expected);
  });

  it('shortens a long name to the limit of the file system', () => {
    const name = sanitizeFileName(`${'🏠'.repeat(200)}.pdf`);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
});

it.each([
  ['tel:+15550100', true],
  ['HTTPS://pay.example.com', true],
  ['file:///data/app', false],
  ['intent://scan#https:', false],
])('hasAllowedScheme(%j) is %s', (url, expected) => {
  expect(hasAllowedScheme(url)).toBe(expected);
});

it.each([
  ['en-US', 'mdy'],
  ['ja-JP', 'mdy'],
  ['en-GB', 'dmy'],
  ['ar-SA', 'dmy'],
])('getDateOrder(%j) is %s', (languageTag, expected) => {
  expect(getDateOrder(languageTag)).toBe(expected);
});

describe('selectUpcomingReminders', () => {
  const createReminder = year => ({
    id: String(year),
    triggerAt: new Date(year, 0, 1),
  });

  it('drops past reminders', () => {
    expect(selectUpcomingReminders([2000, 2200].map(createReminder))).toEqual([
      createReminder(2200),
    ]);
  });

  it('drops the latest reminders past the platform limit', () => {
    const reminders = Array.from({ length: MAX_REMINDER_COUNT }, (_, index) =>
      createReminder(2200 + index),
    );
    expect(
      selectUpcomingReminders([createReminder(2900), ...reminders]),
    ).toEqual(reminders);
  });
});
