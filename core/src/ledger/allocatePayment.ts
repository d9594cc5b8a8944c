import { LAST_LEDGER_MONTH, type NewPayment } from '../contracts/ledgerFields';
import type {
  Allocation,
  Charge,
  ChargeMonth,
  Ledger,
  Payment,
} from '../contracts/ledgerRecords';
import type { CalendarDate } from '../dates/calendarDate';
import {
  addCalendarMonths,
  getCalendarMonth,
  listMonths,
} from '../dates/calendarMonth';
import {
  compareAmounts,
  getMinimumAmount,
  isPositiveAmount,
  subtractAmount,
  sumAmounts,
  ZERO_AMOUNT,
  type Amount,
} from '../money/amount';
import { calculateCharges, isOutstanding } from './charges';
import { findFeeOverride, findShortfall } from './lateFee';
import { listPaymentParts } from './paymentParts';
import { clampMonth, isTrackedMonth } from './trackedMonths';

type PaymentEntry = Pick<NewPayment, 'month' | 'amount' | 'date'>;

/** Bounds the split of a very large payment. */
const MAX_PREPAID_MONTHS = 60;

/** `targetMonth`, then the opening balance, then the other months from the oldest. */
function listMonthsByPriority(
  ledger: Ledger,
  targetMonth: ChargeMonth,
  today: CalendarDate,
): ChargeMonth[] {
  const currentMonth = clampMonth(ledger, getCalendarMonth(today));
  const months = listMonths(
    ledger.startMonth,
    addCalendarMonths(currentMonth, MAX_PREPAID_MONTHS),
  ).filter(
    month => isTrackedMonth(ledger, month) && month <= LAST_LEDGER_MONTH,
  );
  return [...new Set([targetMonth, null, ...months])];
}

/** A payment that completes a month within its grace period removes the fee, so none of it goes to that fee. */
function calculatePart(
  ledger: Ledger,
  { month, balance }: Charge,
  available: Amount,
  date: CalendarDate,
): Amount {
  const shortfall =
    month === null || findFeeOverride(ledger, month)
      ? undefined
      : findShortfall(ledger, month, listPaymentParts(ledger.payments, month));
  const removesFee =
    shortfall !== undefined &&
    date <= shortfall.graceEndDate &&
    compareAmounts(available, shortfall.unpaid) >= 0;
  return removesFee ? shortfall.unpaid : getMinimumAmount(available, balance);
}

/** Splits a payment over the outstanding charges. What none of them can take stays on `entry.month` as a credit. */
export function allocatePayment(
  ledger: Ledger,
  entry: PaymentEntry,
  today: CalendarDate,
): Allocation[] {
  const months = listMonthsByPriority(ledger, entry.month, today);
  const charges = calculateCharges(ledger, months, today).filter(isOutstanding);
  const amountsByMonth = new Map<ChargeMonth, Amount>();
  let remainder = entry.amount;
  for (const charge of charges) {
    if (!isPositiveAmount(remainder)) {
      break;
    }
    const part = calculatePart(ledger, charge, remainder, entry.date);
    amountsByMonth.set(charge.month, part);
    remainder = subtractAmount(remainder, part);
  }
  if (isPositiveAmount(remainder)) {
    const targetPart = amountsByMonth.get(entry.month) ?? ZERO_AMOUNT;
    amountsByMonth.set(entry.month, sumAmounts([targetPart, remainder]));
  }
  return [...amountsByMonth].map(([month, amount]) => ({ month, amount }));
}

export function buildReceivedPayment(
  ledger: Ledger,
  entry: Required<NewPayment>,
  today: CalendarDate,
): Payment {
  return {
    id: entry.id,
    ledgerId: ledger.id,
    kind: 'received',
    date: entry.date,
    amount: entry.amount,
    allocations: allocatePayment(ledger, entry, today),
    photoId: entry.photoId,
  };
}
