import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import {
  createSiteForeignKey,
  createSitePrimaryKey,
  createSiteRecordColumns,
} from '../siteTable';
import { photos } from './photos';

export const sops = pgTable(
  'sops',
  {
    ...createSiteRecordColumns(),
    title: text().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    index('sops_title_index').on(table.siteId, table.title, table.id),
  ],
);

export const sopSteps = pgTable(
  'sop_steps',
  {
    ...createSiteRecordColumns(),
    /** The SOP. The column has the name that `photoRecordSource` requires. */
    recordId: uuid().notNull(),
    stepIndex: integer().notNull(),
    text: text().notNull(),
    photoId: uuid(),
  },
  table => [
    primaryKey({ columns: [table.siteId, table.recordId, table.id] }),
    createSiteForeignKey(table, table.recordId, sops, 'cascade'),
    createSiteForeignKey(table, table.photoId, photos, 'set null'),
    index('sop_steps_photo_index').on(table.siteId, table.photoId),
  ],
);
