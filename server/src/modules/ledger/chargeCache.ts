import type { Charge, Ledger } from '@siteroll/core/contracts/ledgerRecords';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { LruMap } from 'toad-cache';
import type { Database } from '../../db/database';
import type { AuthorizedSite } from '../sites/authorizedSite';
import {
  listLedgerRevisions,
  listLedgersByIds,
  type LedgerRevision,
} from './queries';

export interface LedgerCharge {
  site: AuthorizedSite;
  ledger: LedgerRevision;
  charge: Charge;
}

type ChargeSelector = (ledger: Ledger, today: CalendarDate) => Charge[];

const MAX_ENTRY_COUNT = 50_000;

/** The key determines the charges, so no entry is ever stale, whichever instance writes. */
function getCacheKey(ledger: LedgerRevision, site: AuthorizedSite): string {
  return `${ledger.revision} ${site.today}`;
}

/** Memoizes `selectCharges`, so that a list across all of an account's ledgers does not read all of their payments. */
export class ChargeCache {
  private readonly chargesByKey = new LruMap<Charge[]>(MAX_ENTRY_COUNT);

  constructor(private readonly selectCharges: ChargeSelector) {}

  async listCharges(
    db: Database,
    sites: AuthorizedSite[],
  ): Promise<LedgerCharge[]> {
    const siteIds = sites.map(site => site.id);
    const revisions = await listLedgerRevisions(db, siteIds);
    const chargeLists: LedgerCharge[][] = [];
    for (const site of sites) {
      const siteRevisions = revisions.filter(row => row.siteId === site.id);
      chargeLists.push(await this.listSiteCharges(db, site, siteRevisions));
    }
    return chargeLists.flat();
  }

  private async listSiteCharges(
    db: Database,
    site: AuthorizedSite,
    revisions: LedgerRevision[],
  ): Promise<LedgerCharge[]> {
    const siteCharges: LedgerCharge[] = [];
    const addCharges = (ledger: LedgerRevision, charges: Charge[]) =>
      siteCharges.push(...charges.map(charge => ({ site, ledger, charge })));

    const uncachedIds: string[] = [];
    for (const ledger of revisions) {
      const charges = this.chargesByKey.get(getCacheKey(ledger, site));
      if (charges) {
        addCharges(ledger, charges);
      } else {
        uncachedIds.push(ledger.id);
      }
    }
    for (const ledger of await listLedgersByIds(db, site.id, uncachedIds)) {
      const charges = this.selectCharges(ledger, site.today);
      this.chargesByKey.set(getCacheKey(ledger, site), charges);
      addCharges(ledger, charges);
    }
    return siteCharges;
  }
}
