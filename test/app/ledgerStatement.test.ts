import { createI18n } from '../../src/i18n/createI18n';
import { createLedgerFormatter } from '../../src/services/ledger/ledgerFormatter';
import { buildStatementDocument } from '../../src/services/ledger/statementDocument';
import { buildStatementHtml } from '../../src/services/ledger/statementHtml';
import { buildStatementText } from '../../src/services/ledger/statementText';
import {
  addPayment,
  createLedger,
  settleMonths,
} from '../core/ledger/ledgerOperations';

const formatter = createLedgerFormatter(
  createI18n().getFixedT(null, ['ledger', 'common']),
  'USD',
);

function buildDocument(ledger) {
  return buildStatementDocument(formatter, ledger, {
    location: 'Harbor Lofts',
    today: '2027-03-14',
    hasHistory: true,
  });
}

function buildText(ledger) {
  return buildStatementText(formatter, buildDocument(ledger));
}

test('the text lists what is owed, what is paid ahead and the history', () => {
  let ledger = createLedger({
    openingBalance: '700',
    lateRule: { graceDays: 5, flatFee: '50' },
  });
  ledger = addPayment(ledger, {
    month: '2027-01',
    amount: '1200.00',
    date: '2027-01-02',
  });
  ledger = addPayment(ledger, {
    month: '2027-02',
    amount: '600.00',
    date: '2027-02-03',
  });
  ledger = settleMonths(ledger, ['2027-04'], '2027-03-10');
  expect(buildText(ledger).split('\n')).toEqual([
    'Statement for K. Osei',
    'Harbor Lofts',
    'As of Mar 14, 2027',
    '',
    'Opening balance: $500.00 ($200.00 paid)',
    'February 2027: $450.00 (41 days late, $600.00 paid, $50.00 fee)',
    'March 2027: $1,050.00 (13 days late, $50.00 fee)',
    '',
    'Total owed: $2,000.00',
    '',
    'Paid ahead',
    'April 2027: $1,000.00',
    '',
    'Payment history',
    'Marked paid on Mar 10, 2027: $1,000.00 - April 2027',
    'Paid on Feb 3, 2027: $600.00 - February 2027',
    'Paid on Jan 2, 2027: $1,200.00 - January 2027 ($1,000.00), Opening balance ($200.00)',
  ]);
});

test('a month that is not yet due shows its due date', () => {
  const ledger = createLedger({ startMonth: '2027-03', dueDay: 20 });
  expect(buildText(ledger)).toContain(
    'March 2027: $1,000.00 (due Mar 20, 2027)',
  );
});

test('a negative total is worded as a credit', () => {
  const entry = { month: '2027-01', amount: '1200.00', date: '2027-01-02' };
  const ledger = addPayment(createLedger({ endMonth: '2027-01' }), entry);
  expect(buildText(ledger)).toContain('In credit: $200.00');
});

test('the PDF escapes the name of the payer', () => {
  const statement = buildDocument(createLedger({ payerName: '<b>A & B</b>' }));
  expect(buildStatementHtml(formatter, statement, [])).toContain(
    '<h1>Statement for &lt;b&gt;A &amp; B&lt;/b&gt;</h1>',
  );
});

test.each([
  [1, '1st'],
  [12, '12th'],
  [22, '22nd'],
  [23, '23rd'],
])('due day %i is formatted as %s', (dueDay, ordinal) => {
  expect(formatter.formatTerms(createLedger({ dueDay }))).toBe(
    `$1,000.00 a month · due on the ${ordinal}`,
  );
});

test('a late rule is formatted with all its parts', () => {
  const { lateRule } = createLedger({
    lateRule: { graceDays: 5, flatFee: '20', percent: '2.5', maxFee: '75' },
  });
  expect(formatter.formatLateRule(lateRule)).toBe(
    'Late fee: $20.00 + 2.5% of what’s unpaid after 5 grace days, up to $75.00',
  );
});
