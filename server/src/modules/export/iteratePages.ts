import type { Page } from '@siteroll/core/api/pagination';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgTable, SelectedFields } from 'drizzle-orm/pg-core';
import { createKeyset } from '../../db/keyset';
import type { SiteTable } from '../../db/siteTable';
import type { SiteContext } from '../../http/routeHandler';

const PAGE_SIZE = 200;

type FieldValues<Fields extends Record<string, SQL>> = {
  [Name in keyof Fields]: Fields[Name]['_']['type'];
};

interface TableQuery<Fields> {
  /** Never null, and unique together. For a large table they must match an index. */
  sortKeys: (AnyPgColumn | SQL)[];
  condition?: SQL;
  extraFields?: Fields;
}

/** Each page is its own query, so a slow download holds no database connection. */
export async function* iteratePages<Row>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page<Row>>,
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: PAGE_SIZE });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** The site's rows of `table`, in pages. */
export function iterateTable<
  Table extends SiteTable,
  Fields extends Record<string, SQL> = Record<never, SQL>,
>(
  { db, site }: SiteContext,
  table: Table,
  { sortKeys, condition, extraFields }: TableQuery<Fields>,
) {
  const sortFields = sortKeys.map(
    (key, index) => [`sortKey${index}`, key] as const,
  );
  const keyset = createKeyset<Record<string, unknown>>(
    'asc',
    sortFields.map(([name, key]) => [key, row => String(row[name])]),
  );
  const fields: SelectedFields = {
    ...getTableColumns(table),
    ...extraFields,
    ...Object.fromEntries(sortFields),
  };
  const pages = iteratePages(query =>
    keyset.fetchPage(
      db.select(fields).from<PgTable>(table).$dynamic(),
      and(eq(table.siteId, site.id), condition),
      query,
    ),
  );
  // Drizzle cannot infer the row type of a generic table.
  return pages as AsyncGenerator<
    (Table['$inferSelect'] & FieldValues<Fields>)[]
  >;
}

/** The title of the row of `parent` that `parentId` refers to. */
export function selectParentTitle(
  { db, site }: SiteContext,
  parent: SiteTable<'id' | 'title'>,
  parentId: AnyPgColumn,
): SQL<string> {
  return sql`${db
    .select({ title: parent.title })
    .from(parent)
    .where(and(eq(parent.siteId, site.id), eq(parent.id, parentId)))}`;
}
