import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';

/** A row exists only for a verified address. Records keep referring to it, so it is anonymized and never deleted. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull(),
  accountType: text({ enum: ['owner', 'member'] }).notNull(),
  passwordHash: text(),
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
