import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { createSitePrimaryKey, createSiteRecordColumns } from '../siteTable';
import { users } from './accounts';

/** A row is private to `ownerUserId`, from the site's owner too. */
export const todos = pgTable(
  'todos',
  {
    ...createSiteRecordColumns(),
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    done: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull(),
    completedAt: isoTimestamp(),
  },
  table => [
    createSitePrimaryKey(table),
    index('todos_owner_index').on(
      table.siteId,
      table.ownerUserId,
      table.done,
      table.completedAt,
    ),
  ],
);
