import type { Charge } from '@siteroll/core/contracts/ledgerRecords';
import type { LedgerFormatter } from './ledgerFormatter';
import type { StatementDocument } from './statementDocument';

function formatLine(formatter: LedgerFormatter, charge: Charge): string {
  const name = formatter.formatChargeName(charge.month);
  const line = `${name}: ${formatter.formatMoney(charge.balance)}`;
  const notes = [
    formatter.formatLateness(charge),
    ...formatter.listChargeNotes(charge),
  ]
    .filter(Boolean)
    .join(', ');
  return notes ? `${line} (${notes})` : line;
}

function formatSection(title: string, lines: string[]): string {
  return lines.length > 0 ? [title, ...lines].join('\n') : '';
}

export function buildStatementText(
  formatter: LedgerFormatter,
  statement: StatementDocument,
): string {
  const {
    t,
    formatMoney,
    formatChargeName,
    formatPaymentDate,
    formatAllocations,
  } = formatter;
  const total = formatter.formatTotal(statement.total);
  const paragraphs = [
    [statement.title, statement.location, statement.dateLabel].join('\n'),
    statement.lines.map(charge => formatLine(formatter, charge)).join('\n'),
    `${total.label}: ${total.value}`,
    formatSection(
      t('statement.paidAhead'),
      statement.paidAhead.map(
        ({ month, paid }) => `${formatChargeName(month)}: ${formatMoney(paid)}`,
      ),
    ),
    formatSection(
      t('statement.history'),
      statement.history.map(
        payment =>
          `${formatPaymentDate(payment)}: ${formatMoney(payment.amount)} - ${formatAllocations(payment)}`,
      ),
    ),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
