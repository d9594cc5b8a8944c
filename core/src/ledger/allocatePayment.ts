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
function listOutstandingCharges(
  ledger: Ledger,
  targetMonth: ChargeMonth,
  today: CalendarDate,
): Charge[] {
  const currentMonth = clampMonth(ledger, getCalendarMonth(today));
  const months = listMonths(
    ledger.startMonth,
    addCalendarMonths(currentMonth, MAX_PREPAID_MONTHS),
  ).filter(
    month => isTrackedMonth(ledger, month) && month <= LAST_LEDGER_MONTH,
  );
  const orderedMonths = [...new Set([targetMonth, null, ...months])];
  return calculateCharges(ledger, orderedMonths, today).filter(isOutstanding);
}

/** The oldest outstanding charge, to which a payment with no month is allocated. */
export function findNextChargeMonth(
  ledger: Ledger,
  today: CalendarDate,
): ChargeMonth {
  const [charge] = listOutstandingCharges(ledger, null, today);
  return charge ? charge.month : clampMonth(ledger, getCalendarMonth(today));
}

/** What a payment on `date` needs to complete `charge`. Within the grace period that excludes the fee, which it removes. */
export function calculatePayoff(
  ledger: Ledger,
  { month, balance }: Charge,
  date: CalendarDate,
): Amount {
  if (month === null || findFeeOverride(ledger, month)) {
    return balance;
  }
  const parts = listPaymentParts(ledger.payments, month);
  const shortfall = findShortfall(ledger, month, parts);
  return shortfall && date <= shortfall.graceEndDate
    ? shortfall.unpaid
    : balance;
}

/** Splits a payment over the outstanding charges. What none of them can take stays on `entry.month` as a credit. */
export function allocatePayment(
  ledger: Ledger,
  entry: PaymentEntry,
  today: CalendarDate,
): Allocation[] {
  const amountsByMonth = new Map<ChargeMonth, Amount>();
  let remainder = entry.amount;
  for (const charge of listOutstandingCharges(ledger, entry.month, today)) {
    if (!isPositiveAmount(remainder)) {
      break;
    }
    const payoff = calculatePayoff(ledger, charge, entry.date);
    const part =
      compareAmounts(remainder, payoff) >= 0
        ? payoff
        : getMinimumAmount(remainder, charge.balance);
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
