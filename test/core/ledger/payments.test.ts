import {
  allocatePayment,
  findNextChargeMonth,
} from '@siteroll/core/ledger/allocatePayment';
import { calculateCharge } from '@siteroll/core/ledger/charges';
import { findRangeError } from '@siteroll/core/ledger/trackedMonths';
import {
  addPayment,
  changeFee,
  createLedger,
  settleMonths,
} from './ledgerOperations';

const TODAY = '2027-06-15';
const feeLedger = createLedger({ lateRule: { graceDays: 5, flatFee: '50' } });

function calculateJanuary(ledger) {
  return calculateCharge(ledger, '2027-01', TODAY);
}

describe('allocatePayment', () => {
  test('January, recorded in June as paid on 2 January, has no fee', () => {
    const entry = { month: '2027-01', amount: '1000.00', date: '2027-01-02' };
    expect(calculateJanuary(addPayment(feeLedger, entry, TODAY))).toMatchObject(
      {
        state: 'paid',
        lateFee: '0.00',
      },
    );
  });

  test('gives the excess to the oldest debt, then to the coming months', () => {
    const ledger = createLedger({
      startMonth: '2027-05',
      openingBalance: '500',
    });
    const entry = { month: '2027-06', amount: '3750.00', date: TODAY };
    expect(allocatePayment(ledger, entry, TODAY)).toEqual([
      { month: '2027-06', amount: '1000.00' },
      { month: null, amount: '500.00' },
      { month: '2027-05', amount: '1000.00' },
      { month: '2027-07', amount: '1000.00' },
      { month: '2027-08', amount: '250.00' },
    ]);
  });

  test('keeps the date of the excess, which is then on time for the next month', () => {
    const entry = { month: '2027-01', amount: '2100.00', date: '2027-01-20' };
    expect(allocatePayment(feeLedger, entry, TODAY)).toEqual([
      { month: '2027-01', amount: '1050.00' },
      { month: '2027-02', amount: '1000.00' },
      { month: '2027-03', amount: '50.00' },
    ]);
  });

  test('keeps as a credit what an ended ledger cannot take', () => {
    const ledger = createLedger({ endMonth: '2027-01' });
    const entry = { month: '2027-01', amount: '1200.00', date: TODAY };
    expect(calculateJanuary(addPayment(ledger, entry)).balance).toBe('-200.00');
  });

  test('splits a very large payment over at most 60 future months', () => {
    const entry = { month: '2027-01', amount: '999999999.99', date: TODAY };
    expect(allocatePayment(createLedger(), entry, TODAY).at(-1).month).toBe(
      '2032-06',
    );
  });
});

test.each([
  ['an unpaid opening balance', { openingBalance: '500' }, null],
  ['unpaid months', {}, '2027-02'],
  ['nothing left to pay', { endMonth: '2027-01' }, '2027-01'],
])('findNextChargeMonth with %s', (_title, fields, expectedMonth) => {
  const ledger = settleMonths(createLedger(fields), ['2027-01'], TODAY);
  expect(findNextChargeMonth(ledger, TODAY)).toBe(expectedMonth);
});

describe('planSettlement', () => {
  test('paid on time pays the rent and removes the fee', () => {
    const ledger = settleMonths(feeLedger, ['2027-01'], TODAY, true);
    expect(calculateJanuary(ledger)).toMatchObject({
      state: 'paid',
      paid: '1000.00',
      lateFee: '0.00',
    });
  });

  test('paid late pays the rent and the fee', () => {
    const ledger = settleMonths(feeLedger, ['2027-01'], TODAY, false);
    expect(calculateJanuary(ledger)).toMatchObject({
      state: 'paid',
      paid: '1050.00',
      lateFee: '50.00',
    });
  });

  test('paid on time removes a manually set fee', () => {
    const ledger = changeFee(feeLedger, '2027-01', '75.00');
    expect(
      calculateJanuary(settleMonths(ledger, ['2027-01'], TODAY, true)),
    ).toMatchObject({
      state: 'paid',
      lateFee: '0.00',
    });
  });

  test('paid on time settles a month in which only the fee remains', () => {
    const entry = { month: '2027-01', amount: '1000.00', date: TODAY };
    const ledger = settleMonths(
      addPayment(feeLedger, entry),
      ['2027-01'],
      TODAY,
      true,
    );
    expect(calculateJanuary(ledger)).toMatchObject({
      state: 'paid',
      paid: '1000.00',
    });
  });

  test('pays a repeated month once and skips an untracked one', () => {
    const ledger = settleMonths(
      feeLedger,
      ['2026-12', '2027-01', '2027-01'],
      TODAY,
    );
    expect(ledger.payments).toHaveLength(1);
  });
});

test.each([
  [{ startMonth: '2027-03', endMonth: '2027-02' }, 'endMonth'],
  [{ startMonth: '2027-04' }, 'startMonth'],
  [{ endMonth: '2027-02' }, 'endMonth'],
  [{ startMonth: '2027-03', endMonth: '2027-03' }, undefined],
])('findRangeError for %j with March paid reports %s', (range, field) => {
  const ledger = settleMonths(createLedger(), ['2027-03'], TODAY);
  expect(findRangeError({ ...ledger, ...range })?.field).toBe(field);
});
