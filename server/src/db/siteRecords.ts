import { sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

export function matchSiteRecord(
  table: { siteId: AnyPgColumn; id: AnyPgColumn },
  siteId: string,
  id: string,
): SQL {
  return sql`(${table.siteId} = ${siteId} and ${table.id} = ${id})`;
}
