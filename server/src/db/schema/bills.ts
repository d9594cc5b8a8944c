import { billKinds } from '@siteroll/core/bills/billKinds';
import { sql } from 'drizzle-orm';
import {
  boolean,
  char,
  date,
  index,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createAmountColumn, isoTimestamp } from '../columns';
import {
  createSiteForeignKey,
  createSitePrimaryKey,
  createSiteRecordColumns,
} from '../siteTable';

/** The monthly occurrences of one recurring bill. Each new one copies the latest. */
export const billSeries = pgTable(
  'bill_series',
  {
    ...createSiteRecordColumns(),
    dueDay: smallint().notNull(),
    /** The first occurrence that has not been created. */
    nextDueDate: date().notNull(),
    isActive: boolean().notNull().default(true),
  },
  table => [createSitePrimaryKey(table)],
);

export const bills = pgTable(
  'bills',
  {
    ...createSiteRecordColumns(),
    kind: text({ enum: billKinds }).notNull(),
    payee: text().notNull(),
    amount: createAmountColumn().notNull(),
    dueDate: date().notNull(),
    payUrl: text(),
    accountLast4: char('account_last4', { length: 4 }),
    recurring: boolean().notNull().default(false),
    seriesId: uuid(),
    paidAt: isoTimestamp(),
  },
  table => [
    createSitePrimaryKey(table),
    createSiteForeignKey(table, table.seriesId, billSeries, 'set null'),
    index('bills_due_index').on(table.siteId, table.dueDate, table.id),
    index('bills_unpaid_index')
      .on(table.siteId, table.dueDate, table.id)
      .where(sql`${table.paidAt} is null`),
    index('bills_series_index').on(table.siteId, table.seriesId, table.dueDate),
  ],
);
