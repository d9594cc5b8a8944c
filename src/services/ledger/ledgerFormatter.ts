import type {
  Charge,
  ChargeMonth,
  LateRule,
  Payment,
  Terms,
} from '@siteroll/core/contracts/ledgerRecords';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { formatMonthName } from '@siteroll/core/dates/formatMonthName';
import { hasLateFee, isOutstanding } from '@siteroll/core/ledger/charges';
import {
  isNegativeAmount,
  isPositiveAmount,
  negateAmount,
  type Amount,
} from '@siteroll/core/money/amount';
import { formatAmount } from '@siteroll/core/money/formatAmount';
import type { TFunction } from 'i18next';
import { formatShortDay } from '../../i18n/formatters';

/** The wording shared by screens, text and PDF. Without `today`, every date and month includes its year. */
export function createLedgerFormatter(
  t: TFunction<['ledger', 'common']>,
  currency: string,
  today?: CalendarDate,
) {
  function formatMoney(amount: Amount): string {
    return formatAmount(amount, currency);
  }

  function formatChargeName(month: ChargeMonth): string {
    return month === null ? t('openingBalance') : formatMonthName(month, today);
  }

  /** "March" or "3 months". */
  function formatMonthList(months: readonly ChargeMonth[]): string {
    return months.length > 1
      ? t('settle.monthCount', { count: months.length })
      : months.map(formatChargeName).join();
  }

  /** "13 days late" or "due Dec 20". Null for a paid charge and for the opening balance. */
  function formatLateness(charge: Charge): string | null {
    if (charge.dueDate === null || !isOutstanding(charge)) {
      return null;
    }
    return charge.daysLate > 0
      ? t('common:due.late', { count: charge.daysLate })
      : t('notes.due', { date: formatShortDay(charge.dueDate, today) });
  }

  /** What makes the balance differ from the amount due. */
  function listChargeNotes(charge: Charge): string[] {
    return [
      isPositiveAmount(charge.paid) &&
        t('notes.paid', { amount: formatMoney(charge.paid) }),
      hasLateFee(charge) &&
        t('notes.fee', { amount: formatMoney(charge.lateFee) }),
      isNegativeAmount(charge.balance) && t('notes.credit'),
    ].filter(note => note !== false);
  }

  function formatTotal(total: Amount): { label: string; value: string } {
    return isNegativeAmount(total)
      ? {
          label: t('statement.creditTotal'),
          value: formatMoney(negateAmount(total)),
        }
      : { label: t('statement.total'), value: formatMoney(total) };
  }

  function formatTerms({ monthlyAmount, dueDay }: Terms): string {
    return t('terms.summary', {
      amount: formatMoney(monthlyAmount),
      count: dueDay,
      ordinal: true,
    });
  }

  function formatLateRule(rule: LateRule | null): string {
    if (!rule) {
      return t('rule.none');
    }
    const feeParts = [
      isPositiveAmount(rule.flatFee) && formatMoney(rule.flatFee),
      isPositiveAmount(rule.percent) &&
        t('rule.percentPart', { percent: Number(rule.percent) }),
    ];
    const summary = t('rule.summary', {
      fee: feeParts.filter(Boolean).join(' + '),
      count: rule.graceDays,
    });
    return rule.maxFee === null
      ? summary
      : t('rule.capped', { summary, maxFee: formatMoney(rule.maxFee) });
  }

  function formatPaymentName({ amount }: Payment): string {
    return t('payment.name', { amount: formatMoney(amount) });
  }

  function formatPaymentDate({ kind, date }: Payment): string {
    return t(kind === 'received' ? 'payment.received' : 'payment.marked', {
      date: formatShortDay(date, today),
    });
  }

  /** "March", or "March ($1,000.00), April ($200.00)" for a split payment. */
  function formatAllocations({ allocations }: Payment): string {
    return allocations
      .map(({ month, amount }) =>
        allocations.length === 1
          ? formatChargeName(month)
          : `${formatChargeName(month)} (${formatMoney(amount)})`,
      )
      .join(', ');
  }

  return {
    t,
    formatMoney,
    formatChargeName,
    formatMonthList,
    formatLateness,
    listChargeNotes,
    formatTotal,
    formatTerms,
    formatLateRule,
    formatPaymentName,
    formatPaymentDate,
    formatAllocations,
  };
}

export type LedgerFormatter = ReturnType<typeof createLedgerFormatter>;
