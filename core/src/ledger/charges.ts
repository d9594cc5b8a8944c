import type { Charge, ChargeMonth, Ledger } from '../contracts/ledgerRecords';
import { countDaysLate, type CalendarDate } from '../dates/calendarDate';
import { getCalendarMonth, getDateInMonth } from '../dates/calendarMonth';
import {
  isPositiveAmount,
  subtractAmount,
  sumAmounts,
  ZERO_AMOUNT,
  type Amount,
} from '../money/amount';
import { calculateLateFee } from './lateFee';
import {
  groupPaymentParts,
  listPaymentParts,
  type PaymentPart,
} from './paymentParts';
import { getTerms } from './terms';
import { isTrackedMonth } from './trackedMonths';

function getPaymentState(paid: Amount, balance: Amount): Charge['state'] {
  if (!isPositiveAmount(balance)) {
    return 'paid';
  }
  return isPositiveAmount(paid) ? 'partial' : 'unpaid';
}

function calculateAmountsDue(
  ledger: Ledger,
  month: ChargeMonth,
  parts: readonly PaymentPart[],
  today: CalendarDate,
): Pick<Charge, 'due' | 'dueDate' | 'lateFee'> {
  if (month === null) {
    return { due: ledger.openingBalance, dueDate: null, lateFee: ZERO_AMOUNT };
  }
  const { monthlyAmount, dueDay } = getTerms(ledger, month);
  return {
    due: monthlyAmount,
    dueDate: getDateInMonth(month, dueDay),
    lateFee: calculateLateFee(ledger, month, parts, today),
  };
}

function buildCharge(
  ledger: Ledger,
  month: ChargeMonth,
  parts: readonly PaymentPart[],
  today: CalendarDate,
): Charge {
  const isTracked = month === null || isTrackedMonth(ledger, month);
  const { due, dueDate, lateFee } = isTracked
    ? calculateAmountsDue(ledger, month, parts, today)
    : { due: ZERO_AMOUNT, dueDate: null, lateFee: ZERO_AMOUNT };
  const paid = sumAmounts(parts.map(part => part.amount));
  const balance = subtractAmount(sumAmounts([due, lateFee]), paid);
  return {
    month,
    state: isTracked ? getPaymentState(paid, balance) : 'untracked',
    isFuture: month !== null && month > getCalendarMonth(today),
    dueDate,
    daysLate: isPositiveAmount(balance) ? countDaysLate(dueDate, today) : 0,
    due,
    lateFee,
    paid,
    balance,
  };
}

export function calculateCharge(
  ledger: Ledger,
  month: ChargeMonth,
  today: CalendarDate,
): Charge {
  const parts = listPaymentParts(ledger.payments, month);
  return buildCharge(ledger, month, parts, today);
}

export function calculateCharges(
  ledger: Ledger,
  months: readonly ChargeMonth[],
  today: CalendarDate,
): Charge[] {
  const partsByMonth = groupPaymentParts(ledger.payments);
  return months.map(month =>
    buildCharge(ledger, month, partsByMonth.get(month) ?? [], today),
  );
}

export function isOutstanding(charge: Charge): boolean {
  return isPositiveAmount(charge.balance);
}

export function hasLateFee(charge: Charge): boolean {
  return isPositiveAmount(charge.lateFee);
}
