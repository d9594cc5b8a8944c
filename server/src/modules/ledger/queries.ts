import type { Page } from '@siteroll/core/api/pagination';
import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { ledgerPayments, ledgers } from '../../db/schema/ledger';
import { matchSiteRecord } from '../../db/siteRecords';
import { requireRow } from '../../http/errors';
import type { SiteContext } from '../../http/routeHandler';

export type LedgerRevision = Pick<
  typeof ledgers.$inferSelect,
  'siteId' | 'id' | 'payerName' | 'unit' | 'revision'
>;

// The cast to text keeps the amount out of a JSON number.
const paymentsQuery = sql`
  select json_agg(json_build_object(
    'id', ${ledgerPayments.id},
    'ledgerId', ${ledgerPayments.ledgerId},
    'kind', ${ledgerPayments.kind},
    'date', ${ledgerPayments.date},
    'amount', ${ledgerPayments.amount}::text,
    'allocations', ${ledgerPayments.allocations},
    'photoId', ${ledgerPayments.photoId}
  ) order by ${ledgerPayments.createdAt}, ${ledgerPayments.id})
  from ${ledgerPayments}
  where ${ledgerPayments.siteId} = ${ledgers.siteId} and ${ledgerPayments.ledgerId} = ${ledgers.id}`;

const keyset = createKeyset<Ledger>('asc', [[ledgers.id, ledger => ledger.id]]);

function selectLedgers(db: Database) {
  return db
    .select({
      ...getTableColumns(ledgers),
      oldRecordPhotoId: ledgers.photoId,
      payments: sql<Ledger['payments']>`coalesce((${paymentsQuery}), '[]')`,
    })
    .from(ledgers);
}

export async function listLedgers(
  { db, site }: SiteContext,
  query: { cursor?: string; limit: number },
): Promise<Page<Ledger>> {
  return keyset.fetchPage(
    selectLedgers(db).$dynamic(),
    eq(ledgers.siteId, site.id),
    query,
  );
}

export async function listSiteLedgers(
  db: Database,
  siteId: string,
): Promise<Ledger[]> {
  return selectLedgers(db).where(eq(ledgers.siteId, siteId));
}

export async function listLedgersByIds(
  db: Database,
  siteId: string,
  ledgerIds: string[],
): Promise<(Ledger & LedgerRevision)[]> {
  if (ledgerIds.length === 0) {
    return [];
  }
  return selectLedgers(db).where(
    and(eq(ledgers.siteId, siteId), inArray(ledgers.id, ledgerIds)),
  );
}

export async function listLedgerRevisions(
  db: Database,
  siteIds: string[],
): Promise<LedgerRevision[]> {
  const { siteId, id, payerName, unit, revision } = ledgers;
  return db
    .select({ siteId, id, payerName, unit, revision })
    .from(ledgers)
    .where(inArray(siteId, siteIds));
}

export async function getLedger(
  { db, site }: SiteContext,
  ledgerId: string,
): Promise<Ledger> {
  return requireRow(
    await selectLedgers(db).where(matchSiteRecord(ledgers, site.id, ledgerId)),
  );
}

/**
 * Starts a new revision, and serializes the writes to one ledger until the transaction ends. The read
 * is a second statement, so that it sees the payments committed while the first waited for the lock.
 */
export async function lockLedger(
  context: SiteContext,
  ledgerId: string,
): Promise<Ledger> {
  await context.db
    .update(ledgers)
    .set({ revision: randomUUID() })
    .where(matchSiteRecord(ledgers, context.site.id, ledgerId));
  return getLedger(context, ledgerId);
}
