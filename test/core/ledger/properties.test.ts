import { calculateCharges } from '@siteroll/core/ledger/charges';
import { buildStatement } from '@siteroll/core/ledger/statement';
import { sumAmounts } from '@siteroll/core/money/amount';
import fc from 'fast-check';
import {
  CentsModel,
  formatDay,
  getFirstDay,
  OPENING_INDEX,
} from './centsModel';
import {
  addPayment,
  changeFee,
  changeTerms,
  createLedger,
  settleMonths,
} from './ledgerOperations';

function formatCents(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

function formatMonth(index) {
  return index === OPENING_INDEX
    ? null
    : formatDay(getFirstDay(index)).slice(0, 7);
}

function convertTerms({ cents, dueDay, rule }) {
  return {
    monthlyAmount: cents && formatCents(cents),
    dueDay,
    lateRule: rule && {
      graceDays: rule.graceDays,
      flatFee: formatCents(rule.flatCents),
      percent: formatCents(rule.basisPoints),
      maxFee: rule.capCents && formatCents(rule.capCents),
    },
  };
}

const termsArbitraries = {
  cents: fc.integer({ min: 100_000, max: 200_000 }),
  dueDay: fc.integer({ min: 1, max: 31 }),
  rule: fc.option(
    fc.record({
      graceDays: fc.nat(40),
      flatCents: fc.integer({ min: 1, max: 9000 }),
      basisPoints: fc.nat(1500),
      capCents: fc.option(fc.integer({ min: 1, max: 30_000 })),
    }),
  ),
};

const stepArbitrary = fc.record({
  type: fc.constantFrom('pay', 'pay', 'settle', 'changeFee', 'changeTerms'),
  elapsedDays: fc.nat(60),
  rowIndex: fc.nat(14),
  paymentCents: fc.integer({ min: 1, max: 250_000 }),
  backdatedDays: fc.nat(150),
  isOnTime: fc.boolean(),
  feeCents: fc.option(fc.nat(9000)),
  terms: fc.record(termsArbitraries, { requiredKeys: [] }),
});

const scenarioArbitrary = fc.record({
  startIndex: fc.nat(11),
  monthCount: fc.option(fc.integer({ min: 1, max: 30 }), { freq: 2 }),
  openingCents: fc.nat(300_000),
  terms: fc.record(termsArbitraries),
  steps: fc.array(stepArbitrary, { maxLength: 24, size: 'max' }),
});

/** Applies `step` to `model` in place, and returns `ledger` after the same step. */
function applyStep(model, ledger, step) {
  model.today += step.elapsedDays;
  const today = formatDay(model.today);
  const row = model.rows[step.rowIndex % model.rows.length];
  const month = formatMonth(row.index);
  if (step.type === 'pay') {
    const day = model.today - step.backdatedDays;
    model.addPayment(row, step.paymentCents, day);
    const amount = formatCents(step.paymentCents);
    return addPayment(ledger, { month, amount, date: formatDay(day) }, today);
  }
  if (step.type === 'changeTerms') {
    const fromIndex = Math.floor(model.today / 45);
    model.changeTerms(fromIndex, step.terms);
    return changeTerms(ledger, {
      fromMonth: formatMonth(fromIndex),
      ...convertTerms(step.terms),
    });
  }
  if (step.type === 'changeFee' && month !== null) {
    row.manualFee = step.feeCents ?? undefined;
    return changeFee(
      ledger,
      month,
      step.feeCents === null ? null : formatCents(step.feeCents),
    );
  }
  model.settleRow(row, step.isOnTime);
  return settleMonths(ledger, [month], today, step.isOnTime);
}

function runScenario({ steps, monthCount, ...setup }) {
  const endIndex = monthCount && setup.startIndex + monthCount - 1;
  const model = new CentsModel({ ...setup, endIndex });
  let ledger = createLedger({
    ...convertTerms(setup.terms),
    startMonth: formatMonth(setup.startIndex),
    endMonth: endIndex === null ? null : formatMonth(endIndex),
    openingBalance: formatCents(setup.openingCents),
  });
  for (const step of steps) {
    ledger = applyStep(model, ledger, step);
  }
  return { model, ledger, today: formatDay(model.today) };
}

function assertProperty(runCount, assertResult) {
  fc.assert(
    fc.property(scenarioArbitrary, scenario => {
      assertResult(runScenario(scenario));
    }),
    { seed: 20_270_301, numRuns: runCount },
  );
}

test('every charge and the total match the integer-cents model', () => {
  assertProperty(200, ({ model, ledger, today }) => {
    const rows = model.rows.slice(0, 48);
    const months = rows.map(row => formatMonth(row.index));
    expect(calculateCharges(ledger, months, today)).toMatchObject(
      rows.map(row => ({
        due: formatCents(row.cents),
        lateFee: formatCents(model.getFee(row)),
        paid: formatCents(model.getPaid(row)),
        daysLate: model.getDaysLate(row),
      })),
    );
    expect(buildStatement(ledger, today).total).toBe(
      formatCents(model.getTotal()),
    );
  });
});

test('the allocations of a payment sum to its amount', () => {
  assertProperty(40, ({ ledger }) => {
    for (const { amount, allocations } of ledger.payments) {
      expect(sumAmounts(allocations.map(part => part.amount))).toBe(amount);
    }
  });
});

test.each([true, false])(
  'settling with isOnTime %s is idempotent',
  isOnTime => {
    assertProperty(20, ({ ledger, today }) => {
      const months = buildStatement(ledger, today).lines.map(
        line => line.month,
      );
      const settledLedger = settleMonths(ledger, months, today, isOnTime);
      expect(settleMonths(settledLedger, months, '2035-01-01')).toEqual(
        settledLedger,
      );
    });
  },
);
