import type { Ledger } from '../contracts/ledgerRecords';
import type { CalendarMonth } from '../dates/calendarMonth';

type MonthRange = Pick<Ledger, 'startMonth' | 'endMonth'>;

/** The tracked month nearest to `month`. */
export function clampMonth(
  { startMonth, endMonth }: MonthRange,
  month: CalendarMonth,
): CalendarMonth {
  if (month < startMonth) {
    return startMonth;
  }
  return endMonth !== null && month > endMonth ? endMonth : month;
}

export function isTrackedMonth(
  range: MonthRange,
  month: CalendarMonth,
): boolean {
  return clampMonth(range, month) === month;
}

/** Rejects a range that is reversed, or that would hide a payment in an untracked month. */
export function findRangeError({
  startMonth,
  endMonth,
  payments,
}: MonthRange & Pick<Ledger, 'payments'>):
  { field: keyof MonthRange; message: string } | undefined {
  if (endMonth !== null && endMonth < startMonth) {
    return {
      field: 'endMonth',
      message: 'The last month can’t be before the first month.',
    };
  }
  const paidMonths = payments
    .flatMap(payment => payment.allocations)
    .flatMap(allocation => allocation.month ?? []);
  if (paidMonths.some(month => month < startMonth)) {
    return {
      field: 'startMonth',
      message: 'An earlier month has a payment. Delete that payment first.',
    };
  }
  if (endMonth !== null && paidMonths.some(month => month > endMonth)) {
    return {
      field: 'endMonth',
      message: 'A later month has a payment. Delete that payment first.',
    };
  }
  return undefined;
}
