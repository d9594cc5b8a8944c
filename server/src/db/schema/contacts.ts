import type { Contact } from '@siteroll/core/contracts/contacts';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createSitePrimaryKey, createSiteRecordColumns } from '../siteTable';

export const contacts = pgTable(
  'contacts',
  {
    ...createSiteRecordColumns(),
    name: text().notNull(),
    role: text().$type<Contact['role']>().notNull(),
    trade: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    notes: text().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    index('contacts_name_index').on(table.siteId, table.name, table.id),
  ],
);
