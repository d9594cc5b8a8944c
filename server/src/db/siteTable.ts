import { toSnakeCase } from 'drizzle-orm/casing';
import {
  foreignKey,
  primaryKey,
  uuid,
  type AnyPgColumn,
  type PgTable,
  type UpdateDeleteAction,
} from 'drizzle-orm/pg-core';
import { getTableName } from 'drizzle-orm';
import { sites } from './schema/sites';

export type SiteTable<Columns extends string = never> = PgTable &
  Record<'siteId' | Columns, AnyPgColumn>;

export interface SiteRecordColumns {
  siteId: AnyPgColumn;
  id: AnyPgColumn;
}

export function createSiteIdColumn() {
  return uuid()
    .notNull()
    .references(() => sites.id, { onDelete: 'cascade' });
}

export function createSiteRecordColumns() {
  return { siteId: createSiteIdColumn(), id: uuid().notNull().defaultRandom() };
}

/** Clients choose ids, so an id is unique only within its site. */
export function createSitePrimaryKey(table: SiteRecordColumns) {
  return primaryKey({ columns: [table.siteId, table.id] });
}

/** A composite foreign key, with which the database rejects a reference across sites. */
export function createSiteForeignKey(
  table: { siteId: AnyPgColumn },
  column: AnyPgColumn,
  target: SiteRecordColumns,
  onDelete: 'cascade' | 'set null',
) {
  const columnName = toSnakeCase(column.name);
  // A plain SET NULL would also clear site_id. Drizzle's type lacks PostgreSQL 15's column list.
  const action =
    onDelete === 'set null' ? `set null (${columnName})` : onDelete;
  return foreignKey({
    name: `${getTableName(column.table)}_${columnName}_fk`,
    columns: [table.siteId, column],
    foreignColumns: [target.siteId, target.id],
  }).onDelete(action as UpdateDeleteAction);
}
