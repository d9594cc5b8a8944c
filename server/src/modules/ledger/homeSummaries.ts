import type { TileSummary } from '@siteroll/core/contracts/home';
import { formatMonthName } from '@siteroll/core/dates/formatMonthName';
import { listOwedCharges } from '@siteroll/core/ledger/statement';
import { createKeyComparator } from '@siteroll/core/lists/comparators';
import { UNDATED_SORT_KEY } from '@siteroll/core/tasks/taskOrder';
import type { AccountContext, SiteContext } from '../../http/routeHandler';
import type { AttentionResult } from '../serverModule';
import type { AuthorizedSite } from '../sites/authorizedSite';
import { ChargeCache, type LedgerCharge } from './chargeCache';

const owedChargeCache = new ChargeCache(listOwedCharges);

/** The opening balance has no due date and sorts last. */
const compareDueDates = createKeyComparator<LedgerCharge>(
  'asc',
  ({ charge, ledger }) => `${charge.dueDate ?? UNDATED_SORT_KEY} ${ledger.id}`,
);

export async function getTileSummary({
  db,
  site,
}: SiteContext): Promise<TileSummary> {
  const debts = await owedChargeCache.listCharges(db, [site]);
  return { count: new Set(debts.map(debt => debt.ledger.id)).size };
}

export async function listAttentionItems(
  { db }: AccountContext,
  sites: AuthorizedSite[],
  limit: number,
): Promise<AttentionResult> {
  const debts = await owedChargeCache.listCharges(db, sites);
  const items = debts
    .sort(compareDueDates)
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
