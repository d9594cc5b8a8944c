import type { TileSummary } from '@siteroll/core/contracts/home';
import type { Charge, Ledger } from '@siteroll/core/contracts/ledgerRecords';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { formatMonthName } from '@siteroll/core/dates/formatMonthName';
import { isOutstanding } from '@siteroll/core/ledger/charges';
import { buildStatement } from '@siteroll/core/ledger/statement';
import { isPositiveAmount } from '@siteroll/core/money/amount';
import type { AccountContext, SiteContext } from '../../http/routeHandler';
import type { AttentionResult } from '../serverModule';
import type { AuthorizedSite } from '../sites/authorizedSite';
import { listLedgersOfSites } from './queries';

/** Empty when credits cover the outstanding charges. */
function listOwedCharges(ledger: Ledger, today: CalendarDate): Charge[] {
  const { lines, total } = buildStatement(ledger, today);
  return isPositiveAmount(total) ? lines.filter(isOutstanding) : [];
}

/** The opening balance has no due date and sorts last. */
function getDueTime({ dueDate }: Charge): number {
  return dueDate === null ? Number.MAX_SAFE_INTEGER : Date.parse(dueDate);
}

export async function getTileSummary({
  db,
  site,
}: SiteContext): Promise<TileSummary> {
  const ledgers = await listLedgersOfSites(db, [site.id]);
  const owingLedgers = ledgers.filter(
    ledger => listOwedCharges(ledger, site.today).length > 0,
  );
  return { count: owingLedgers.length };
}

export async function listAttentionItems(
  { db }: AccountContext,
  sites: AuthorizedSite[],
  limit: number,
): Promise<AttentionResult> {
  const ledgers = await listLedgersOfSites(
    db,
    sites.map(site => site.id),
  );
  const debts = sites.flatMap(site =>
    ledgers
      .filter(ledger => ledger.siteId === site.id)
      .flatMap(ledger =>
        listOwedCharges(ledger, site.today).map(charge => ({
          site,
          ledger,
          charge,
        })),
      ),
  );
  const items = debts
    .sort((left, right) => getDueTime(left.charge) - getDueTime(right.charge))
    .slice(0, limit)
    .map(({ site, ledger, charge }) => {
      const chargeName = charge.month
        ? formatMonthName(charge.month, site.today)
        : 'opening balance';
      return {
        type: 'ledger' as const,
        id: ledger.id,
        siteId: site.id,
        title: `${ledger.payerName}, ${chargeName}`,
        unit: ledger.unit,
        dueDate: charge.dueDate,
        amount: charge.balance,
      };
    });
  return { items, totalCount: debts.length };
}
