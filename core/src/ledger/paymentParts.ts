import type { ChargeMonth, Payment } from '../contracts/ledgerRecords';
import { createKeyComparator } from '../lists/comparators';
import type { Amount } from '../money/amount';

/** The part of `payment` that is allocated to one charge. */
export interface PaymentPart {
  payment: Payment;
  amount: Amount;
}

export function groupPaymentParts(
  payments: readonly Payment[],
): Map<ChargeMonth, PaymentPart[]> {
  const partsByMonth = new Map<ChargeMonth, PaymentPart[]>();
  for (const payment of payments) {
    for (const { month, amount } of payment.allocations) {
      const parts = partsByMonth.get(month) ?? [];
      parts.push({ payment, amount });
      partsByMonth.set(month, parts);
    }
  }
  return partsByMonth;
}

export function listPaymentParts(
  payments: readonly Payment[],
  month: ChargeMonth,
): PaymentPart[] {
  return groupPaymentParts(payments).get(month) ?? [];
}

const comparePayments = createKeyComparator<Payment>(
  'desc',
  ({ date, allocations }) => `${date} ${allocations[0]?.month ?? ''}`,
);

/** Newest first. Months that were marked on the same day are in descending order too. */
export function sortPayments(payments: readonly Payment[]): Payment[] {
  return [...payments].sort(comparePayments);
}
