import { photoModules } from '@siteroll/core/photos/photoModules';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import {
  createSiteForeignKey,
  createSiteIdColumn,
  createSitePrimaryKey,
  createSiteRecordColumns,
} from '../siteTable';
import { users } from './accounts';

function createUploadColumns() {
  return {
    uploadedBy: uuid()
      .notNull()
      .references(() => users.id),
    uploadedAt: isoTimestamp().notNull(),
  };
}

export const photos = pgTable(
  'photos',
  {
    ...createSiteRecordColumns(),
    ...createUploadColumns(),
    module: text({ enum: photoModules }).notNull().default('photos'),
    isInLog: boolean()
      .notNull()
      .generatedAlwaysAs(sql`module not in ('sops', 'ledger')`),
    unit: text(),
    caption: text().notNull().default(''),
    takenAt: isoTimestamp().notNull(),
    hasCaptureTime: boolean().notNull(),
    batchId: uuid().notNull().defaultRandom(),
    originalId: uuid(),
    /** Of a markup copy: its original, that photo's original, and so on. Deleted photos stay listed. */
    ancestorIds: uuid().array(),
    retakeOfId: uuid(),
    redacted: boolean().notNull().default(false),
    width: integer().notNull(),
    height: integer().notNull(),
    byteCount: integer().notNull().default(0),
    sha256: text().notNull(),
    thumbhash: text().notNull(),
    fileKey: text().notNull(),
    thumbnailKey: text().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    createSiteForeignKey(table, table.originalId, table, 'set null'),
    createSiteForeignKey(table, table.retakeOfId, table, 'set null'),
    index('photos_taken_index').on(table.siteId, table.takenAt, table.id),
    index('photos_unit_index')
      .on(table.siteId, table.unit, table.takenAt, table.id)
      .where(sql`unit is not null`),
    index('photos_no_unit_index')
      .on(table.siteId, table.takenAt, table.id)
      .where(sql`unit is null`),
    index('photos_batch_index').on(table.siteId, table.batchId),
    index('photos_original_index')
      .on(table.siteId, table.originalId)
      .where(sql`original_id is not null`),
    index('photos_ancestors_index')
      .using('gin', table.ancestorIds)
      .with({ fastupdate: 'off' })
      .where(sql`ancestor_ids is not null`),
    index('photos_retake_index')
      .on(table.siteId, table.retakeOfId)
      .where(sql`retake_of_id is not null`),
    index('photos_file_key_index').on(table.fileKey),
    index('photos_thumbnail_key_index').on(table.thumbnailKey),
  ],
);

/** The batches of the photo log. Triggers on `photos` maintain the rows. */
export const photoBatches = pgTable(
  'photo_batches',
  {
    ...createSiteRecordColumns(),
    ...createUploadColumns(),
    photoCount: integer().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    index('photo_batches_uploaded_index').on(
      table.siteId,
      table.uploadedAt,
      table.id,
    ),
  ],
);

/** The size of each site's photo log. Triggers on `photos` maintain the rows. */
export const photoCounts = pgTable('photo_counts', {
  siteId: createSiteIdColumn().primaryKey(),
  photoCount: integer().notNull(),
});
