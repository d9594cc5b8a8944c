import { countTrialDaysLeft } from '@siteroll/core/sites/subscriptionStatus';

test.each([
  ['2027-01-01T11:59:00Z', 30],
  ['2027-01-02T11:59:00Z', 30],
  ['2027-01-02T12:00:00Z', 29],
  ['2027-01-31T11:59:00Z', 1],
  ['2027-02-05T12:00:00Z', 0],
])(
  'at %s, a trial from noon on 1 January has %i days left',
  (now, expectedCount) => {
    expect(countTrialDaysLeft('2027-01-31T12:00:00Z', new Date(now))).toBe(
      expectedCount,
    );
  },
);
