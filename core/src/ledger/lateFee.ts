import Big from 'big.js';
import type { FeeChange } from '../contracts/ledgerFields';
import type {
  ChargeMonth,
  FeeOverride,
  LateRule,
  Ledger,
} from '../contracts/ledgerRecords';
import { addCalendarDays, type CalendarDate } from '../dates/calendarDate';
import { getDateInMonth, type CalendarMonth } from '../dates/calendarMonth';
import {
  getMinimumAmount,
  isPositiveAmount,
  roundAmount,
  subtractAmount,
  sumAmounts,
  ZERO_AMOUNT,
  type Amount,
} from '../money/amount';
import type { PaymentPart } from './paymentParts';
import { getTerms } from './terms';

/** What a month still lacked at the end of its grace period. */
interface Shortfall {
  rule: LateRule;
  graceEndDate: CalendarDate;
  unpaid: Amount;
}

export function calculateRuleFee(rule: LateRule, unpaid: Amount): Amount {
  const fee = roundAmount(
    new Big(unpaid).times(rule.percent).div(100).plus(rule.flatFee),
  );
  return rule.maxFee === null ? fee : getMinimumAmount(fee, rule.maxFee);
}

export function findFeeOverride(
  ledger: Ledger,
  month: ChargeMonth,
): FeeOverride | undefined {
  return ledger.feeOverrides.find(override => override.month === month);
}

/** Undefined when `month` has no late rule, or was paid or marked paid on time. */
export function findShortfall(
  ledger: Ledger,
  month: CalendarMonth,
  parts: readonly PaymentPart[],
): Shortfall | undefined {
  const { monthlyAmount, dueDay, lateRule: rule } = getTerms(ledger, month);
  if (!rule || parts.some(part => part.payment.kind === 'marked_on_time')) {
    return undefined;
  }
  const dueDate = getDateInMonth(month, dueDay);
  const graceEndDate = addCalendarDays(dueDate, rule.graceDays);
  const onTimeAmounts = parts
    .filter(part => part.payment.date <= graceEndDate)
    .map(part => part.amount);
  const unpaid = subtractAmount(monthlyAmount, sumAmounts(onTimeAmounts));
  return isPositiveAmount(unpaid) ? { rule, graceEndDate, unpaid } : undefined;
}

export function calculateLateFee(
  ledger: Ledger,
  month: CalendarMonth,
  parts: readonly PaymentPart[],
  today: CalendarDate,
): Amount {
  const override = findFeeOverride(ledger, month);
  if (override) {
    return override.lateFee;
  }
  const shortfall = findShortfall(ledger, month, parts);
  return shortfall && today > shortfall.graceEndDate
    ? calculateRuleFee(shortfall.rule, shortfall.unpaid)
    : ZERO_AMOUNT;
}

export function applyFeeChange(
  feeOverrides: readonly FeeOverride[],
  { month, lateFee }: FeeChange,
): FeeOverride[] {
  const otherOverrides = feeOverrides.filter(item => item.month !== month);
  return lateFee === null
    ? otherOverrides
    : [...otherOverrides, { month, lateFee }];
}
