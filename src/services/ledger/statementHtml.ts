import type { Charge, Payment } from '@siteroll/core/contracts/ledgerRecords';
import { ZERO_AMOUNT } from '@siteroll/core/money/amount';
import { html, type HtmlValue } from '@siteroll/core/pdf/html';
import { buildPdfDocument } from '@siteroll/core/pdf/pdfDocument';
import { buildPhotoRow, type EmbeddedPhoto } from '@siteroll/core/pdf/photoRow';
import { formatShortDay } from '../../i18n/formatters';
import type { LedgerFormatter } from './ledgerFormatter';
import type { StatementDocument, StatementPhoto } from './statementDocument';

export type EmbeddedStatementPhoto = StatementPhoto & { image: EmbeddedPhoto };

const EMPTY_CELL = '–';

const css = `
.total { display: flex; align-items: center; justify-content: space-between; font-size: 15px; font-weight: 600; }
.total .amount { font-size: 22px; font-weight: 700; }
td.amount:last-child { font-weight: 600; }
.date { white-space: nowrap; }
`;

function buildChargeRow(formatter: LedgerFormatter, charge: Charge) {
  const amountCells = [charge.due, charge.lateFee, charge.paid, charge.balance]
    .map(amount =>
      amount === ZERO_AMOUNT ? EMPTY_CELL : formatter.formatMoney(amount),
    )
    .map(text => html`<td class="amount">${text}</td>`);
  const lateness = charge.daysLate > 0 && formatter.formatLateness(charge);
  return html`<tr>
    <td>${formatter.formatChargeName(charge.month)}</td>
    <td class="date">
      ${charge.dueDate ? formatShortDay(charge.dueDate) : EMPTY_CELL}
      <p class="danger">${lateness}</p>
    </td>
    ${amountCells}
  </tr>`;
}

function buildChargeTable(formatter: LedgerFormatter, charges: Charge[]) {
  const { t } = formatter;
  if (charges.length === 0) {
    return html`<p>${t('statement.nothingOwed')}</p>`;
  }
  return html`<table>
    <thead>
      <tr>
        <th>${t('statement.columns.charge')}</th>
        <th>${t('statement.columns.dueDate')}</th>
        <th class="amount">${t('statement.columns.amount')}</th>
        <th class="amount">${t('statement.columns.lateFee')}</th>
        <th class="amount">${t('statement.columns.paid')}</th>
        <th class="amount">${t('statement.columns.balance')}</th>
      </tr>
    </thead>
    ${charges.map(charge => buildChargeRow(formatter, charge))}
  </table>`;
}

function buildPaidAheadRow(formatter: LedgerFormatter, charge: Charge) {
  return html`<tr>
    <td>${formatter.formatChargeName(charge.month)}</td>
    <td class="amount">${formatter.formatMoney(charge.paid)}</td>
  </tr>`;
}

function buildPaymentRow(formatter: LedgerFormatter, payment: Payment) {
  return html`<tr>
    <td class="date">${formatter.formatPaymentDate(payment)}</td>
    <td class="secondary">${formatter.formatAllocations(payment)}</td>
    <td class="amount">${formatter.formatMoney(payment.amount)}</td>
  </tr>`;
}

function buildTableSection(title: string, rows: HtmlValue[]): HtmlValue {
  return (
    rows.length > 0 &&
    html`<h2>${title}</h2>
      <table>
        ${rows}
      </table>`
  );
}

function buildPhotoSection(
  title: string,
  photos: EmbeddedStatementPhoto[],
): HtmlValue {
  const rows = photos.map(photo =>
    buildPhotoRow(
      [photo.image],
      html`<h3>${photo.title}</h3>
        <p class="secondary">${photo.caption}</p>`,
    ),
  );
  return (
    rows.length > 0 &&
    html`<h2>${title}</h2>
      ${rows}`
  );
}

export function buildStatementHtml(
  formatter: LedgerFormatter,
  statement: StatementDocument,
  photos: EmbeddedStatementPhoto[],
): string {
  const { t } = formatter;
  const total = formatter.formatTotal(statement.total);
  return buildPdfDocument({
    title: statement.title,
    siteName: statement.location,
    dateLabel: statement.dateLabel,
    css,
    body: [
      buildChargeTable(formatter, statement.lines),
      html`<div class="card total">
        <span>${total.label}</span><span class="amount">${total.value}</span>
      </div>`,
      buildTableSection(
        t('statement.paidAhead'),
        statement.paidAhead.map(charge => buildPaidAheadRow(formatter, charge)),
      ),
      buildTableSection(
        t('statement.history'),
        statement.history.map(payment => buildPaymentRow(formatter, payment)),
      ),
      buildPhotoSection(t('statement.photos'), photos),
    ],
  });
}
