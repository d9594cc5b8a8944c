import type { Ledger, Terms, TermsChange } from '../contracts/ledgerRecords';
import { addCalendarMonths, type CalendarMonth } from '../dates/calendarMonth';

export type TermsSchedule = Terms & Pick<Ledger, 'termsChanges'>;

function mergeTerms(terms: Terms, change: Partial<Terms>): Terms {
  const {
    monthlyAmount = terms.monthlyAmount,
    dueDay = terms.dueDay,
    lateRule = terms.lateRule,
  } = change;
  return { monthlyAmount, dueDay, lateRule };
}

export function getTerms(schedule: TermsSchedule, month: CalendarMonth): Terms {
  const { monthlyAmount, dueDay, lateRule, termsChanges } = schedule;
  return termsChanges
    .filter(change => change.fromMonth <= month)
    .reduce(mergeTerms, { monthlyAmount, dueDay, lateRule });
}

const lateRuleFields = ['graceDays', 'flatFee', 'percent', 'maxFee'] as const;

/** The fields of `next` that differ from `previous`. */
export function diffTerms(previous: Terms, next: Terms): Partial<Terms> {
  const { monthlyAmount, dueDay, lateRule } = next;
  const isRuleChanged = lateRuleFields.some(
    field => lateRule?.[field] !== previous.lateRule?.[field],
  );
  return {
    ...(monthlyAmount !== previous.monthlyAmount && { monthlyAmount }),
    ...(dueDay !== previous.dueDay && { dueDay }),
    ...(isRuleChanged && { lateRule }),
  };
}

/** Earlier months keep their terms, and later changes stay in force. */
export function applyTermsChange(
  ledger: TermsSchedule & Pick<Ledger, 'startMonth'>,
  change: TermsChange,
): TermsSchedule {
  const { startMonth, monthlyAmount, dueDay, lateRule, termsChanges } = ledger;
  const fromMonth =
    change.fromMonth > startMonth ? change.fromMonth : startMonth;
  const terms = mergeTerms(getTerms(ledger, fromMonth), change);
  const laterChanges = termsChanges.filter(item => item.fromMonth > fromMonth);
  if (fromMonth === startMonth) {
    return { ...terms, termsChanges: laterChanges };
  }
  const previousTerms = getTerms(ledger, addCalendarMonths(fromMonth, -1));
  const changedFields = diffTerms(previousTerms, terms);
  const hasChangedFields = Object.keys(changedFields).length > 0;
  return {
    monthlyAmount,
    dueDay,
    lateRule,
    termsChanges: [
      ...termsChanges.filter(item => item.fromMonth < fromMonth),
      ...(hasChangedFields ? [{ fromMonth, ...changedFields }] : []),
      ...laterChanges,
    ],
  };
}
