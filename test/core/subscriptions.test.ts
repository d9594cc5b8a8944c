import { countDaysUntilLapse } from '@siteroll/core/sites/subscriptionStatus';
import { parseProductId } from '@siteroll/core/subscriptions/products';
import { getYearlySavingPercent } from '@siteroll/core/subscriptions/yearlySaving';

test.each([
  ['app.siteroll.site1.monthly', { slot: 1, plan: 'monthly' }],
  ['app.siteroll.site12.yearly', { slot: 12, plan: 'yearly' }],
  ['app.siteroll.site0.monthly', null],
  ['app.siteroll.site1.weekly', null],
  ['app.other.site1.monthly', null],
])('parseProductId(%s) is %j', (productId, expected) => {
  expect(parseProductId(productId)).toEqual(expected);
});

test.each([
  ['9.99', '99.99', 16],
  ['1500', '9000', 50],
  ['10', '130', 0],
  ['0', '0', 0],
])(
  'at %s monthly and %s yearly, the saving is %d percent',
  (monthlyPrice, yearlyPrice, expected) => {
    expect(getYearlySavingPercent(monthlyPrice, yearlyPrice)).toBe(expected);
  },
);

test.each([
  [{ paidUntil: null, isRenewing: false }, 10],
  [{ paidUntil: '2027-03-03T00:00:00Z', isRenewing: false }, 10],
  [{ paidUntil: '2027-03-21T00:00:00Z', isRenewing: false }, 20],
  [{ paidUntil: '2027-03-03T00:00:00Z', isRenewing: true }, Infinity],
])(
  'with 10 trial days left, a site with %j lapses in %d days',
  (plan, expected) => {
    const site = { trialEndsAt: '2027-03-11T00:00:00Z', ...plan };
    expect(countDaysUntilLapse(site, new Date('2027-03-01T00:00:00Z'))).toBe(
      expected,
    );
  },
);
