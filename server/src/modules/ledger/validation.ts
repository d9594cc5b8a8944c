import type {
  ChargeMonth,
  Ledger,
} from '@siteroll/core/contracts/ledgerRecords';
import {
  findRangeError,
  isTrackedMonth,
} from '@siteroll/core/ledger/trackedMonths';
import { createFieldError } from '../../http/errors';

export function requireValidRange(
  ledger: Pick<Ledger, 'startMonth' | 'endMonth' | 'payments'>,
): void {
  const rangeError = findRangeError(ledger);
  if (rangeError) {
    throw createFieldError(rangeError.field, rangeError.message);
  }
}

export function requireTrackedMonth(ledger: Ledger, month: ChargeMonth): void {
  if (month !== null && !isTrackedMonth(ledger, month)) {
    throw createFieldError('month', 'This ledger doesn’t track that month.');
  }
}
