import type { ModuleKey } from '@siteroll/core/access/modules';
import type { RecordType } from '@siteroll/core/contracts/recordLink';
import type { RecordSummary } from '@siteroll/core/contracts/search';
import { sql } from 'drizzle-orm';
import {
  bigint,
  customType,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { createSiteIdColumn } from '../siteTable';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** One row for each searchable record. Only the triggers of the search migrations write it. */
export const searchEntries = pgTable(
  'search_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    siteId: createSiteIdColumn(),
    recordType: text().$type<RecordType>().notNull(),
    recordId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** Values that the assistant receives and search does not match, such as a quantity. */
    details: text(),
    unit: text(),
    status: text().$type<NonNullable<RecordSummary['status']>>(),
    /** The assignee of a task, or the user who logged the record. */
    personId: uuid(),
    /** Of a photo: the modules whose records link to it, or to a photo of which it is a markup copy. */
    linkModules: text().$type<ModuleKey>().array(),
    occurredAt: isoTimestamp(),
    /** Set for a record that has a calendar date, which no time zone may shift. */
    occurredOn: date(),
    /** Null once the record is finished. */
    dueDate: date(),
    titleLexemes: tsvector().notNull(),
    lexemes: tsvector().notNull(),
  },
  table => [
    unique('search_entries_record_unique').on(
      table.siteId,
      table.recordType,
      table.recordId,
    ),
    // Partial, so that a plan cached for an empty table cannot choose it for a lookup by record.
    index('search_entries_occurred_index')
      .on(table.siteId, table.recordType, table.occurredAt, table.id)
      .where(sql`occurred_at is not null`),
    // The assistant's present state query must imply this predicate.
    index('search_entries_unfinished_index')
      .on(table.siteId)
      .where(
        sql`status not in ('complete', 'resolved', 'paid') or due_date is not null or record_type = 'ledger'`,
      ),
    // With fastupdate, every search would also scan the pending list.
    index('search_entries_lexemes_index')
      .using('gin', table.siteId, table.recordType, table.lexemes)
      .with({ fastupdate: 'off' }),
  ],
);

/** The words of a site, for prefixes and typos. It has no unique key, because concurrent writers would deadlock on one. */
export const searchWords = pgTable(
  'search_words',
  { siteId: createSiteIdColumn(), word: text().notNull() },
  table => [
    index('search_words_word_index').on(
      table.siteId,
      table.word.op('text_pattern_ops'),
    ),
  ],
);

export type ExtractionPriority = 'high' | 'normal';

/** High for the first ten pages of a document. */
export const extractionPriority = sql<ExtractionPriority>`(case when record_type = 'document' and next_page_number <= 10 then 'high' else 'normal' end)`;

/** The text extracted from a photo or document. The rows with a `dueAt` are the extraction queue. */
export const fileTexts = pgTable(
  'file_texts',
  {
    siteId: uuid().notNull(),
    recordType: text({ enum: ['photo', 'document'] }).notNull(),
    recordId: uuid().notNull(),
    text: text().notNull().default(''),
    nextPageNumber: integer().notNull().default(1),
    attemptCount: integer().notNull().default(0),
    dueAt: isoTimestamp(),
  },
  table => [
    primaryKey({ columns: [table.siteId, table.recordType, table.recordId] }),
    foreignKey({
      name: 'file_texts_entry_fk',
      columns: [table.siteId, table.recordType, table.recordId],
      foreignColumns: [
        searchEntries.siteId,
        searchEntries.recordType,
        searchEntries.recordId,
      ],
    }).onDelete('cascade'),
    index('file_texts_queue_index')
      .on(extractionPriority, table.siteId, table.dueAt)
      .where(sql`due_at is not null`),
  ],
);
