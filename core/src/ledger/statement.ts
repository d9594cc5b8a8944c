import type { Charge, Ledger, Statement } from '../contracts/ledgerRecords';
import type { CalendarDate } from '../dates/calendarDate';
import { getCalendarMonth, listMonths } from '../dates/calendarMonth';
import {
  isPositiveAmount,
  sumAmounts,
  ZERO_AMOUNT,
  type Amount,
} from '../money/amount';
import { calculateCharges, isOutstanding } from './charges';
import { groupPaymentParts } from './paymentParts';
import { isTrackedMonth } from './trackedMonths';

/** The one calculation behind the screens, the shared text, the PDF and Home. */
export function buildStatement(ledger: Ledger, today: CalendarDate): Statement {
  const currentMonth = getCalendarMonth(today);
  const elapsedMonths = listMonths(ledger.startMonth, currentMonth).filter(
    month => isTrackedMonth(ledger, month),
  );
  const lines = calculateCharges(
    ledger,
    [null, ...elapsedMonths],
    today,
  ).filter(charge => charge.balance !== ZERO_AMOUNT);
  const prepaidMonths = [...groupPaymentParts(ledger.payments).keys()]
    .filter(month => month !== null && month > currentMonth)
    .sort();
  return {
    lines,
    total: sumAmounts(lines.map(line => line.balance)),
    paidAhead: calculateCharges(ledger, prepaidMonths, today),
  };
}

/** Empty when credits cover the outstanding charges. */
export function listOwedCharges(ledger: Ledger, today: CalendarDate): Charge[] {
  const { lines, total } = buildStatement(ledger, today);
  return isPositiveAmount(total) ? lines.filter(isOutstanding) : [];
}

/** The credit of one payer does not reduce what the others owe. */
export function sumOwedTotals(statements: readonly Statement[]): Amount {
  return sumAmounts(
    statements.map(statement => statement.total).filter(isPositiveAmount),
  );
}
