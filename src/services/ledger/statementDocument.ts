import type {
  Ledger,
  Payment,
  Statement,
} from '@siteroll/core/contracts/ledgerRecords';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { sortPayments } from '@siteroll/core/ledger/paymentParts';
import { formatShortDay, joinDetails } from '../../i18n/formatters';
import { getStatement } from './getStatement';
import type { LedgerFormatter } from './ledgerFormatter';

/** The content of the shared text and of the PDF. */
export interface StatementDocument extends Statement {
  title: string;
  /** The site, and the unit if the ledger has one. */
  location: string;
  dateLabel: string;
  /** Newest first. Empty when the history is not included. */
  history: Payment[];
}

export interface StatementPhoto {
  photoId: string;
  title: string;
  caption: string;
}

interface StatementOptions {
  location: string;
  today: CalendarDate;
  hasHistory: boolean;
}

export function buildStatementDocument(
  { t }: LedgerFormatter,
  ledger: Ledger,
  { location, today, hasHistory }: StatementOptions,
): StatementDocument {
  return {
    ...getStatement(ledger, today),
    title: t('statement.title', { payer: ledger.payerName }),
    location,
    dateLabel: t('statement.asOf', { date: formatShortDay(today) }),
    history: hasHistory ? sortPayments(ledger.payments) : [],
  };
}

/** The payment photos, newest first, and then the old records. */
export function listStatementPhotos(
  formatter: LedgerFormatter,
  ledger: Ledger,
): StatementPhoto[] {
  const { t } = formatter;
  const candidates = [
    ...sortPayments(ledger.payments).map(payment => ({
      photoId: payment.photoId,
      title: formatter.formatPaymentName(payment),
      caption: joinDetails([
        formatter.formatPaymentDate(payment),
        formatter.formatAllocations(payment),
      ]),
    })),
    {
      photoId: ledger.oldRecordPhotoId,
      title: t('oldRecords'),
      caption: joinDetails([
        t('openingBalance'),
        formatter.formatMoney(ledger.openingBalance),
      ]),
    },
  ];
  return candidates.filter(
    (candidate): candidate is StatementPhoto => candidate.photoId !== null,
  );
}
