import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { createSitePrimaryKey, createSiteRecordColumns } from '../siteTable';

export const inventoryItems = pgTable(
  'inventory_items',
  {
    ...createSiteRecordColumns(),
    name: text().notNull(),
    location: text().notNull(),
    qty: integer().notNull(),
    reorderAt: integer(),
    /** The manual flag, independent of `reorderAt`. */
    needsReorder: boolean().notNull(),
    countedAt: isoTimestamp().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    index('inventory_items_name_index').on(table.siteId, table.name, table.id),
  ],
);
