import type { DocumentType } from '@siteroll/core/documents/documentTypes';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { createSitePrimaryKey, createSiteRecordColumns } from '../siteTable';

export const isUnstrippedImage = sql`not is_metadata_stripped and mime like 'image/%'`;

export const documents = pgTable(
  'documents',
  {
    ...createSiteRecordColumns(),
    type: text().$type<DocumentType>().notNull(),
    title: text().notNull(),
    unit: text(),
    isOwnerOnly: boolean().notNull(),
    fileKey: text().notNull(),
    thumbnailKey: text(),
    fileName: text().notNull(),
    mime: text().notNull(),
    byteCount: integer().notNull(),
    pageCount: integer(),
    isPasswordProtected: boolean().notNull().default(false),
    /** False for a file that version 1.0.0 stored, until `stripDocumentJob` has processed it. */
    isMetadataStripped: boolean().notNull().default(false),
    addedAt: isoTimestamp().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    index('documents_added_index').on(table.siteId, table.addedAt, table.id),
    index('documents_file_index').on(table.fileKey),
    index('documents_thumbnail_index').on(table.thumbnailKey),
    index('documents_unstripped_index')
      .on(table.fileKey)
      .where(isUnstrippedImage),
  ],
);
