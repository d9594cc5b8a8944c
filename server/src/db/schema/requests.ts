import {
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { createSiteIdColumn } from '../siteTable';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    siteId: createSiteIdColumn(),
    userId: uuid().notNull(),
    key: text().notNull(),
    /** Method and URL of the first request with this key. */
    requestLine: text().notNull(),
    response: json(),
    createdAt: isoTimestamp().notNull(),
  },
  table => [primaryKey({ columns: [table.siteId, table.userId, table.key] })],
);

export const rateLimits = pgTable(
  'rate_limits',
  {
    key: text().primaryKey(),
    requestCount: integer().notNull(),
    resetsAt: isoTimestamp().notNull(),
  },
  table => [index('rate_limits_reset_index').on(table.resetsAt)],
);
