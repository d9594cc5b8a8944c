import { plans } from '@siteroll/core/subscriptions/products';
import { subscriptionStates } from '@siteroll/core/subscriptions/states';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { users } from './accounts';
import { sites } from './sites';

/** The primary key binds one store subscription to at most one site. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    store: text().notNull(),
    token: text().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null once the site is deleted. The store keeps charging, so the owner can restore it to another site. */
    siteId: uuid().references(() => sites.id, { onDelete: 'set null' }),
    productId: text().notNull(),
    slot: integer().notNull(),
    plan: text({ enum: plans }).notNull(),
    renewalPlan: text({ enum: plans }).notNull(),
    state: text({ enum: subscriptionStates }).notNull(),
    expiresAt: isoTimestamp().notNull(),
    isSandbox: boolean().notNull(),
    verifiedAt: isoTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.store, table.token] }),
    index('subscriptions_site_index').on(table.siteId),
    index('subscriptions_owner_index').on(table.ownerId),
  ],
);
