import {
  paymentKinds,
  type Allocation,
  type FeeOverride,
  type LateRule,
  type TermsChange,
} from '@siteroll/core/contracts/ledgerRecords';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createAmountColumn, isoTimestamp } from '../columns';
import {
  createSiteForeignKey,
  createSitePrimaryKey,
  createSiteRecordColumns,
} from '../siteTable';
import { photos } from './photos';

/** Months are `YYYY-MM`. Amounts inside JSON are decimal strings. */
export const ledgers = pgTable(
  'ledgers',
  {
    ...createSiteRecordColumns(),
    payerName: text().notNull(),
    unit: text(),
    startMonth: text().notNull(),
    endMonth: text(),
    openingBalance: createAmountColumn().notNull(),
    /** The photo of the old records. */
    photoId: uuid(),
    monthlyAmount: createAmountColumn().notNull(),
    dueDay: integer().notNull(),
    lateRule: jsonb().$type<LateRule>(),
    termsChanges: jsonb().$type<TermsChange[]>().notNull().default([]),
    feeOverrides: jsonb().$type<FeeOverride[]>().notNull().default([]),
    /** Replaced on every write to the ledger or its payments, which invalidates the cached debts. */
    revision: uuid().notNull().defaultRandom(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    createSiteForeignKey(table, table.photoId, photos, 'set null'),
    uniqueIndex('ledgers_photo_index').on(table.siteId, table.photoId),
  ],
);

export const ledgerPayments = pgTable(
  'ledger_payments',
  {
    ...createSiteRecordColumns(),
    ledgerId: uuid().notNull(),
    kind: text({ enum: paymentKinds }).notNull(),
    date: date().notNull(),
    amount: createAmountColumn().notNull(),
    allocations: jsonb().$type<Allocation[]>().notNull(),
    photoId: uuid(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    createSiteForeignKey(table, table.ledgerId, ledgers, 'cascade'),
    createSiteForeignKey(table, table.photoId, photos, 'set null'),
    index('ledger_payments_ledger_index').on(table.siteId, table.ledgerId),
    uniqueIndex('ledger_payments_photo_index').on(table.siteId, table.photoId),
  ],
);
