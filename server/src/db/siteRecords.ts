import { sql, type SQL } from 'drizzle-orm';
import type { PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { requireRow } from '../http/errors';
import type { Database } from './database';
import type { SiteRecordColumns, SiteTable } from './siteTable';

type RecordTable = SiteTable<'id'>;
type SiteScope = { db: Database; site: { id: string } };

export function matchSiteRecord(
  table: SiteRecordColumns,
  siteId: string,
  id: string,
): SQL {
  return sql`(${table.siteId} = ${siteId} and ${table.id} = ${id})`;
}

function selectSiteRecord(
  { db, site }: SiteScope,
  table: RecordTable,
  id: string,
) {
  return db
    .select()
    .from<PgTable>(table)
    .where(matchSiteRecord(table, site.id, id));
}

/** Rejects with a 404 error if the site has no row `id`, as do the functions below. */
export async function getSiteRecord<Table extends RecordTable>(
  scope: SiteScope,
  table: Table,
  id: string,
): Promise<Table['$inferSelect']> {
  return requireRow(await selectSiteRecord(scope, table, id));
}

/** Other writers of the row wait until the request's transaction ends. */
export async function lockSiteRecord<Table extends RecordTable>(
  scope: SiteScope,
  table: Table,
  id: string,
): Promise<Table['$inferSelect']> {
  return requireRow(
    await selectSiteRecord(scope, table, id).for('no key update'),
  );
}

export async function updateSiteRecord<Table extends RecordTable>(
  { db, site }: SiteScope,
  table: Table,
  id: string,
  fields: PgUpdateSetSource<Table>,
): Promise<Table['$inferSelect']> {
  return requireRow(
    await db
      .update<PgTable>(table)
      .set(fields)
      .where(matchSiteRecord(table, site.id, id))
      .returning(),
  );
}

export async function deleteSiteRecord(
  { db, site }: SiteScope,
  table: RecordTable,
  id: string,
): Promise<void> {
  requireRow(
    await db
      .delete(table)
      .where(matchSiteRecord(table, site.id, id))
      .returning({ id: table.id }),
  );
}
