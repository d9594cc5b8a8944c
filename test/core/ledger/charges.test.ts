import { lateRuleInputSchema } from '@siteroll/core/contracts/ledgerFields';
import { calculateCharge } from '@siteroll/core/ledger/charges';
import { buildStatement, sumOwedTotals } from '@siteroll/core/ledger/statement';
import { getTerms } from '@siteroll/core/ledger/terms';
import {
  addPayment,
  changeFee,
  changeTerms,
  createLedger,
  settleMonths,
} from './ledgerOperations';

const flatRule = { graceDays: 5, flatFee: '50' };

function calculateJanuary(ledger, today = '2027-01-11') {
  return calculateCharge(ledger, '2027-01', today);
}

function payJanuary(ledger, amount, date) {
  return addPayment(ledger, { month: '2027-01', amount, date });
}

describe('tracked months', () => {
  const ledger = createLedger({ startMonth: '2026-11', endMonth: '2027-02' });

  test.each(['2026-10', '2027-03'])('%s is untracked', month => {
    expect(calculateCharge(ledger, month, '2027-06-01').state).toBe(
      'untracked',
    );
  });

  test('run across years until the end month', () => {
    expect(buildStatement(ledger, '2027-06-01').total).toBe('4000.00');
  });

  test.each([
    ['2027-02', '2027-02-28'],
    ['2028-02', '2028-02-29'],
    ['2027-03', '2027-03-31'],
  ])('due day 31 in %s falls on %s', (month, dueDate) => {
    const charge = calculateCharge(
      createLedger({ dueDay: 31 }),
      month,
      '2027-01-01',
    );
    expect(charge.dueDate).toBe(dueDate);
  });
});

describe('late fee', () => {
  test('is zero on a new ledger', () => {
    expect(calculateJanuary(createLedger(), '2027-12-31').lateFee).toBe('0.00');
  });

  test.each([
    ['2027-01-06', '0.00'],
    ['2027-01-07', '50.00'],
  ])('with five grace days, on %s is %s', (today, lateFee) => {
    const ledger = createLedger({ lateRule: flatRule });
    expect(calculateJanuary(ledger, today).lateFee).toBe(lateFee);
  });

  test('of 50 on rent typed as 0700 gives 750.00', () => {
    const ledger = createLedger({ monthlyAmount: '0700', lateRule: flatRule });
    expect(calculateJanuary(ledger).balance).toBe('750.00');
  });

  test('of 5% on 1,281.10 rounds half up to 64.06', () => {
    const ledger = createLedger({
      monthlyAmount: '1,281.10',
      lateRule: { graceDays: 0, percent: '5%' },
    });
    expect(calculateJanuary(ledger).lateFee).toBe('64.06');
  });

  test('is capped at maxFee', () => {
    const lateRule = { ...flatRule, percent: '10', maxFee: '120' };
    expect(calculateJanuary(createLedger({ lateRule })).lateFee).toBe('120.00');
  });

  test.each([
    ['on the last grace day reduces', '2027-01-06', '90.00'],
    ['after the grace period does not reduce', '2027-01-07', '150.00'],
  ])('a partial payment %s it', (_title, date, lateFee) => {
    const ledger = createLedger({ lateRule: { ...flatRule, percent: '10' } });
    expect(calculateJanuary(payJanuary(ledger, '600.00', date)).lateFee).toBe(
      lateFee,
    );
  });

  test('keeps a month partial until it is paid too', () => {
    const ledger = payJanuary(
      createLedger({ lateRule: flatRule }),
      '1000.00',
      '2027-01-09',
    );
    expect(calculateJanuary(ledger)).toMatchObject({
      state: 'partial',
      balance: '50.00',
    });
  });

  test.each([
    ['0.00', '0.00'],
    ['75.00', '75.00'],
    [null, '50.00'],
  ])('changed to %s becomes %s', (override, lateFee) => {
    const ledger = changeFee(
      createLedger({ lateRule: flatRule }),
      '2027-01',
      '20.00',
    );
    expect(
      calculateJanuary(changeFee(ledger, '2027-01', override)).lateFee,
    ).toBe(lateFee);
  });

  test.each([
    [{ flatFee: '', percent: '' }, 'flatFee'],
    [{ flatFee: 'fifty', percent: '' }, 'flatFee'],
    [{ flatFee: '', percent: '101' }, 'percent'],
  ])('rule %j is rejected at %s', (fields, field) => {
    const { error } = lateRuleInputSchema.safeParse({
      graceDays: 5,
      ...fields,
    });
    expect(error.issues).toMatchObject([{ path: [field] }]);
  });
});

describe('changed terms', () => {
  const raisedLedger = changeTerms(createLedger(), {
    fromMonth: '2027-07',
    monthlyAmount: '1,050',
  });

  test('a raise from July leaves earlier months unchanged', () => {
    const { lines } = buildStatement(raisedLedger, '2027-08-01');
    expect(lines.map(line => line.due)).toEqual([
      ...Array(6).fill('1000.00'),
      '1050.00',
      '1050.00',
    ]);
  });

  test('a late rule from February leaves January without a fee', () => {
    const ledger = changeTerms(createLedger(), {
      fromMonth: '2027-02',
      lateRule: flatRule,
    });
    const { lines } = buildStatement(ledger, '2027-02-20');
    expect(lines.map(line => line.lateFee)).toEqual(['0.00', '50.00']);
  });

  test('an earlier change of another field combines with the raise', () => {
    const ledger = changeTerms(raisedLedger, {
      fromMonth: '2027-03',
      dueDay: 5,
    });
    expect(getTerms(ledger, '2027-07')).toMatchObject({
      monthlyAmount: '1050.00',
      dueDay: 5,
    });
  });

  test('restoring the previous amount removes the change', () => {
    const ledger = changeTerms(raisedLedger, {
      fromMonth: '2027-07',
      monthlyAmount: '1000',
    });
    expect(ledger.termsChanges).toEqual([]);
  });
});

describe('statement', () => {
  test('lists the opening balance and each outstanding month with its days late', () => {
    const ledger = settleMonths(
      createLedger({ startMonth: '2027-03', openingBalance: '500' }),
      ['2027-03', '2027-04'],
      '2027-06-15',
    );
    expect(buildStatement(ledger, '2027-06-15')).toMatchObject({
      lines: [
        { month: null, balance: '500.00', daysLate: 0 },
        { month: '2027-05', balance: '1000.00', daysLate: 45 },
        { month: '2027-06', balance: '1000.00', daysLate: 14 },
      ],
      total: '2500.00',
    });
  });

  test('includes the current month before its due day', () => {
    expect(
      buildStatement(createLedger({ dueDay: 15 }), '2027-01-05').lines,
    ).toMatchObject([{ balance: '1000.00', daysLate: 0 }]);
  });

  test('excludes a payment on a future month from the total', () => {
    const ledger = addPayment(createLedger(), {
      month: '2027-03',
      amount: '400.00',
      date: '2027-01-05',
    });
    expect(buildStatement(ledger, '2027-01-05')).toMatchObject({
      total: '1000.00',
      paidAhead: [{ month: '2027-03', paid: '400.00' }],
    });
  });

  test('credits a fee that is waived after it was paid', () => {
    const ledger = payJanuary(
      createLedger({ lateRule: flatRule }),
      '1050.00',
      '2027-01-20',
    );
    expect(
      buildStatement(changeFee(ledger, '2027-01', '0.00'), '2027-02-01'),
    ).toMatchObject({
      lines: [{ balance: '-50.00' }, { balance: '1000.00' }],
      total: '950.00',
    });
  });

  test('the credit of one payer does not reduce the total of a site', () => {
    expect(sumOwedTotals([{ total: '-50.00' }, { total: '700.00' }])).toBe(
      '700.00',
    );
  });
});
