import type { Charge, Ledger } from '@siteroll/core/contracts/ledgerRecords';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { isOutstanding } from '@siteroll/core/ledger/charges';
import { buildStatement } from '@siteroll/core/ledger/statement';
import { isPositiveAmount } from '@siteroll/core/money/amount';
import { LruMap } from 'toad-cache';
import type { Database } from '../../db/database';
import type { AuthorizedSite } from '../sites/authorizedSite';
import {
  listLedgerRevisions,
  listLedgersByIds,
  type LedgerRevision,
} from './queries';

export interface LedgerDebt {
  site: AuthorizedSite;
  ledger: LedgerRevision;
  charge: Charge;
}

const MAX_CACHE_ENTRIES = 50_000;

/** Home needs the charges of every ledger of an account, and calculating them reads all of its payments. */
const owedChargesCache = new LruMap<Charge[]>(MAX_CACHE_ENTRIES);

/** The key determines the charges, so no entry is ever stale, whichever instance writes. */
function getCacheKey(
  { revision }: LedgerRevision,
  today: CalendarDate,
): string {
  return `${revision} ${today}`;
}

/** Empty when credits cover the outstanding charges. */
function listOwedCharges(ledger: Ledger, today: CalendarDate): Charge[] {
  const { lines, total } = buildStatement(ledger, today);
  return isPositiveAmount(total) ? lines.filter(isOutstanding) : [];
}

async function listSiteDebts(
  db: Database,
  site: AuthorizedSite,
  revisions: LedgerRevision[],
): Promise<LedgerDebt[]> {
  const debts: LedgerDebt[] = [];
  const addDebts = (ledger: LedgerRevision, charges: Charge[]) =>
    debts.push(...charges.map(charge => ({ site, ledger, charge })));

  const uncachedIds: string[] = [];
  for (const ledger of revisions) {
    const charges = owedChargesCache.get(getCacheKey(ledger, site.today));
    if (charges) {
      addDebts(ledger, charges);
    } else {
      uncachedIds.push(ledger.id);
    }
  }
  for (const ledger of await listLedgersByIds(db, site.id, uncachedIds)) {
    const charges = listOwedCharges(ledger, site.today);
    owedChargesCache.set(getCacheKey(ledger, site.today), charges);
    addDebts(ledger, charges);
  }
  return debts;
}

/** The outstanding charges of all ledgers of `sites`. */
export async function listLedgerDebts(
  db: Database,
  sites: AuthorizedSite[],
): Promise<LedgerDebt[]> {
  const revisions = await listLedgerRevisions(
    db,
    sites.map(site => site.id),
  );
  const debtLists: LedgerDebt[][] = [];
  for (const site of sites) {
    const siteRevisions = revisions.filter(row => row.siteId === site.id);
    debtLists.push(await listSiteDebts(db, site, siteRevisions));
  }
  return debtLists.flat();
}
