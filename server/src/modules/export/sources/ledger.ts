import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import {
  getCalendarMonth,
  listMonths,
} from '@siteroll/core/dates/calendarMonth';
import { calculateCharges } from '@siteroll/core/ledger/charges';
import { buildStatement } from '@siteroll/core/ledger/statement';
import { getTerms } from '@siteroll/core/ledger/terms';
import { ledgerPayments, ledgers } from '../../../db/schema/ledger';
import { listLedgers } from '../../ledger/queries';
import { createCsvEntry, formatEnumValue } from '../csvEntry';
import type { ExportContext, ExportSource } from '../exportContext';
import { iteratePages } from '../iteratePages';

const OPENING_BALANCE_LABEL = 'Opening balance';

const payerColumns = {
  Payer: ({ ledger }: { ledger: Ledger }) => ledger.payerName,
  Unit: ({ ledger }: { ledger: Ledger }) => ledger.unit,
};

/** One page per ledger, whose rows also carry that ledger. */
async function* iterateLedgerRows<Row>(
  context: ExportContext,
  listRows: (ledger: Ledger, today: CalendarDate) => Row[],
) {
  for await (const page of iteratePages(query => listLedgers(context, query))) {
    for (const ledger of page) {
      yield listRows(ledger, context.site.today).map(row => ({
        ...row,
        ledger,
      }));
    }
  }
}

function listTerms(ledger: Ledger) {
  const months = [
    ledger.startMonth,
    ...ledger.termsChanges.map(change => change.fromMonth),
  ];
  return [...new Set(months)].map(fromMonth => ({
    ...getTerms(ledger, fromMonth),
    fromMonth,
  }));
}

function listCharges(ledger: Ledger, today: CalendarDate) {
  const months = listMonths(ledger.startMonth, getCalendarMonth(today));
  return [
    ...calculateCharges(ledger, [null, ...months], today),
    ...buildStatement(ledger, today).paidAhead,
  ].filter(charge => charge.state !== 'untracked');
}

export const ledgerSource: ExportSource = {
  module: 'ledger',
  tables: [ledgers, ledgerPayments],
  async *generateEntries(context) {
    const statementPages = iterateLedgerRows(context, (ledger, today) => [
      buildStatement(ledger, today),
    ]);
    yield createCsvEntry(context, 'ledger.csv', statementPages, {
      ...payerColumns,
      'First month': ({ ledger }) => ledger.startMonth,
      'Last month': ({ ledger }) => ledger.endMonth,
      'Opening balance': ({ ledger }) => ledger.openingBalance,
      'Total owed': ({ total }) => ({ amount: total }),
      'Old records photo ID': ({ ledger }) => ledger.oldRecordPhotoId,
    });

    const termsPages = iterateLedgerRows(context, listTerms);
    yield createCsvEntry(context, 'ledger-terms.csv', termsPages, {
      ...payerColumns,
      'From month': terms => terms.fromMonth,
      'Monthly amount': terms => terms.monthlyAmount,
      'Due day': terms => terms.dueDay,
      'Grace days': terms => terms.lateRule?.graceDays,
      'Flat fee': terms => terms.lateRule?.flatFee,
      'Fee percent': terms => terms.lateRule?.percent,
      'Fee cap': terms => terms.lateRule?.maxFee,
    });

    const chargePages = iterateLedgerRows(context, listCharges);
    yield createCsvEntry(context, 'ledger-months.csv', chargePages, {
      ...payerColumns,
      Month: charge => charge.month ?? OPENING_BALANCE_LABEL,
      State: charge => formatEnumValue(charge.state),
      'Due date': charge => charge.dueDate,
      Due: charge => charge.due,
      'Late fee': charge => charge.lateFee,
      Paid: charge => charge.paid,
      Balance: charge => ({ amount: charge.balance }),
    });

    const paymentPages = iterateLedgerRows(context, ledger => ledger.payments);
    yield createCsvEntry(context, 'ledger-payments.csv', paymentPages, {
      ...payerColumns,
      Amount: payment => payment.amount,
      'Received on': ({ kind, date }) => (kind === 'received' ? date : null),
      'Marked paid on': ({ kind, date }) => (kind === 'received' ? null : date),
      'Applied to': payment =>
        payment.allocations
          .map(
            ({ month, amount }) =>
              `${month ?? OPENING_BALANCE_LABEL}: ${amount}`,
          )
          .join('\n'),
      'Photo ID': payment => payment.photoId,
    });
  },
};
