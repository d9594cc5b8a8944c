import type { Profile } from '@siteroll/core/contracts/auth';
import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';

/** A row exists only for a verified address. Records keep referring to it, so it is anonymized and never deleted. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  accountType: text({ enum: ['owner', 'member'] }).notNull(),
  passwordHash: text(),
  /** Null while the daily digest is off. */
  digestTimeZone: text(),
  /** The local date of the latest digest that was enqueued. */
  lastDigestDate: date(),
  createdAt: isoTimestamp().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Incremented by each rotation of the refresh token. */
    generation: integer().notNull().default(0),
    expiresAt: isoTimestamp().notNull(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);

export const oneTimeCodes = pgTable('one_time_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
  /** From an unverified sign-up. Its password is never stored, so it cannot end up on the account. */
  pendingProfile: jsonb().$type<Profile>(),
});
