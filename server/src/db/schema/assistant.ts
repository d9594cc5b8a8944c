import type { RecordLink } from '@siteroll/core/contracts/recordLink';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { createSitePrimaryKey, createSiteRecordColumns } from '../siteTable';
import { users } from './accounts';

/** A row is private to `userId`, from the site's owner too. */
export const assistantMessages = pgTable(
  'assistant_messages',
  {
    ...createSiteRecordColumns(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    questionId: uuid().notNull(),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    text: text().notNull(),
    citations: jsonb().$type<RecordLink[]>().notNull().default([]),
    /** Every record that the model received for this answer, cited or not. */
    sources: jsonb().$type<RecordLink[]>().notNull().default([]),
    isPartial: boolean().notNull().default(false),
    at: isoTimestamp().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    unique('assistant_messages_question_unique').on(
      table.siteId,
      table.userId,
      table.questionId,
      table.role,
    ),
    index('assistant_messages_user_index').on(
      table.userId,
      table.siteId,
      table.sequence,
    ),
  ],
);
