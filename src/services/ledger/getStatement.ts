import type { Ledger, Statement } from '@siteroll/core/contracts/ledgerRecords';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { buildStatement } from '@siteroll/core/ledger/statement';

const cache = new WeakMap<
  Ledger,
  { today: CalendarDate; statement: Statement }
>();

/** Memoizes `buildStatement`, so that a change to one ledger does not recalculate the others. */
export function getStatement(ledger: Ledger, today: CalendarDate): Statement {
  const entry = cache.get(ledger);
  if (entry?.today === today) {
    return entry.statement;
  }
  const statement = buildStatement(ledger, today);
  cache.set(ledger, { today, statement });
  return statement;
}
