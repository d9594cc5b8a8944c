import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import {
  createSiteForeignKey,
  createSitePrimaryKey,
  createSiteRecordColumns,
} from '../siteTable';
import { users } from './accounts';
import { photos } from './photos';

export const walkthroughs = pgTable(
  'walkthroughs',
  {
    ...createSiteRecordColumns(),
    title: text().notNull(),
    unit: text(),
    summary: text().notNull(),
    startedAt: isoTimestamp().notNull(),
    finishedAt: isoTimestamp(),
    pdfKey: text(),
    pdfStoredAt: isoTimestamp(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
  },
  table => [
    createSitePrimaryKey(table),
    index('walkthroughs_started_index').on(
      table.siteId,
      table.startedAt,
      table.id,
    ),
    index('walkthroughs_pdf_key_index').on(table.pdfKey),
  ],
);

export const walkthroughSegments = pgTable(
  'walkthrough_segments',
  {
    ...createSiteRecordColumns(),
    /** The walkthrough. The column has the name that `photoRecordSource` requires. */
    recordId: uuid().notNull(),
    text: text().notNull(),
    photoId: uuid(),
    at: isoTimestamp().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    createSiteForeignKey(table, table.recordId, walkthroughs, 'cascade'),
    createSiteForeignKey(table, table.photoId, photos, 'set null'),
    index('walkthrough_segments_record_index').on(
      table.siteId,
      table.recordId,
      table.at,
    ),
    index('walkthrough_segments_photo_index').on(table.siteId, table.photoId),
  ],
);
