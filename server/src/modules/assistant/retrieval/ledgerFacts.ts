import { hasPermission } from '@siteroll/core/access/permissions';
import { getCalendarMonth } from '@siteroll/core/dates/calendarMonth';
import { buildStatement } from '@siteroll/core/ledger/statement';
import { getTerms } from '@siteroll/core/ledger/terms';
import { isPositiveAmount } from '@siteroll/core/money/amount';
import type { SiteContext } from '../../../http/routeHandler';
import { listSiteLedgers } from '../../ledger/queries';

const MAX_MONTH_COUNT = 6;

export interface LedgerFacts {
  id: string;
  isOwing: boolean;
  details: string;
}

/** Balances depend on today's date, so the index does not store them. */
export async function loadLedgerFacts({
  db,
  site,
}: SiteContext): Promise<LedgerFacts[]> {
  if (!hasPermission(site, { module: 'ledger', action: 'read' })) {
    return [];
  }
  const ledgers = await listSiteLedgers(db, site.id);
  return ledgers.map(ledger => {
    const { lines, total } = buildStatement(ledger, site.today);
    const { monthlyAmount, dueDay } = getTerms(
      ledger,
      getCalendarMonth(site.today),
    );
    const details = [
      `${monthlyAmount} a month due on day ${dueDay}`,
      `owes ${total} in total`,
      ...lines
        .slice(-MAX_MONTH_COUNT)
        .map(
          line => `${line.balance} for ${line.month ?? 'the opening balance'}`,
        ),
    ].join(', ');
    return { id: ledger.id, isOwing: isPositiveAmount(total), details };
  });
}
