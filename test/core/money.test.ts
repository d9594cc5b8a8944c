import { roundAmount, sumAmounts } from '@siteroll/core/money/amount';
import {
  amountSchema,
  nullableAmountSchema,
  positiveAmountSchema,
} from '@siteroll/core/money/amountSchema';
import { formatAmount } from '@siteroll/core/money/formatAmount';
import { parseAmount } from '@siteroll/core/money/parseAmount';
import fc from 'fast-check';

describe('parseAmount', () => {
  test.each([
    ['1,250', '1250.00'],
    ['$1250.5', '1250.50'],
    ['0700', '700.00'],
    [' $ 1,250.50 ', '1250.50'],
    ['1.250,50 €', '1250.50'],
    ['1 250,5', '1250.50'],
    ["CHF 1'250.50", '1250.50'],
    ['1250 usd', '1250.00'],
    ['₹1,25,000', '125000.00'],
    ['1.250.000', '1250000.00'],
    ['12,50', '12.50'],
    ['.5', '0.50'],
    ['40.', '40.00'],
    ['0', '0.00'],
    ['999,999,999.99', '999999999.99'],
  ])('parses %j as %s', (text, amount) => {
    expect(parseAmount(text)).toEqual({ amount });
  });

  test.each([
    ['  ', 'blank'],
    ['1.250', 'ambiguous'],
    ['0,250', 'tooPrecise'],
    ['1250.505', 'tooPrecise'],
    ['-$5', 'negative'],
    ['$-5', 'negative'],
    ['(5.00)', 'negative'],
    ['1000000000', 'tooLarge'],
    ['12k', 'malformed'],
    ['12k$', 'malformed'],
    ['50¢', 'malformed'],
    ['1e3', 'malformed'],
    ['1,2,3', 'malformed'],
    ['12 50', 'malformed'],
    ['$', 'malformed'],
    ['.', 'malformed'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseAmount(text)).toEqual({ error });
  });

  test('rejects a megabyte of digits', () => {
    expect(parseAmount('1'.repeat(1_000_000))).toEqual({ error: 'malformed' });
  });

  test('returns a two-place amount or an error for any text', () => {
    const unit = fc.constantFrom(...'0123456789.,$€ -e');
    fc.assert(
      fc.property(fc.string({ unit }), text => {
        const { amount, error } = parseAmount(text);
        expect(error !== undefined || /^\d+\.\d\d$/.test(amount)).toBe(true);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  test('is the inverse of formatAmount', () => {
    fc.assert(
      fc.property(
        fc.bigInt(0n, 99_999_999_999n),
        fc.constantFrom('USD', 'EUR', 'GBP', 'CAD', 'CHF', 'JPY', 'INR'),
        (cents, currency) => {
          const amount = roundAmount(`${cents}e-2`);
          expect(parseAmount(formatAmount(amount, currency))).toEqual({
            amount,
          });
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('amount schemas', () => {
  test('name the cause of an ambiguous amount', () => {
    expect(positiveAmountSchema.safeParse('1.250').error.issues).toMatchObject([
      { message: expect.stringContaining('thousands or cents') },
    ]);
  });

  test('reject a JSON number', () => {
    expect(amountSchema.safeParse(12.5).success).toBe(false);
  });

  test('reject zero where the amount must be positive', () => {
    expect(positiveAmountSchema.safeParse('0.00').success).toBe(false);
  });

  test.each(['', ' ', null])('parse %j as null where nullable', input => {
    expect(nullableAmountSchema.parse(input)).toBeNull();
  });
});

test('sumAmounts has no floating-point error', () => {
  expect(sumAmounts(['90071992547409.91', '0.10', '0.20'])).toBe(
    '90071992547410.21',
  );
});

test.each([
  ['1050.00', 'USD', '$1,050.00'],
  ['-120.50', 'EUR', '-€120.50'],
  ['85000.00', 'JPY', '¥85,000'],
  ['64.06', 'JPY', '¥64.06'],
  ['90071992547409.93', 'USD', '$90,071,992,547,409.93'],
])('formatAmount formats %s %s as %s', (amount, currency, expected) => {
  expect(formatAmount(amount, currency)).toBe(expected);
});
