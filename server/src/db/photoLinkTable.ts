import {
  index,
  integer,
  pgTable,
  primaryKey,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { photos } from './schema/photos';
import { createSiteForeignKey } from './siteTable';

/** The ordered `photoIds` of the rows of `recordTable`. Deleting a record or a photo deletes the link. */
export function createPhotoLinkTable(
  name: string,
  recordTable: { siteId: AnyPgColumn; id: AnyPgColumn },
) {
  return pgTable(
    name,
    {
      siteId: uuid().notNull(),
      recordId: uuid().notNull(),
      photoId: uuid().notNull(),
      sequence: integer().notNull().generatedAlwaysAsIdentity(),
    },
    table => [
      primaryKey({ columns: [table.siteId, table.recordId, table.photoId] }),
      createSiteForeignKey(table, table.recordId, recordTable, 'cascade'),
      createSiteForeignKey(table, table.photoId, photos, 'cascade'),
      index(`${name}_photo_index`).on(table.siteId, table.photoId),
    ],
  );
}

export type PhotoLinkTable = ReturnType<typeof createPhotoLinkTable>;
