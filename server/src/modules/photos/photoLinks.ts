import { type PhotoModule } from '@siteroll/core/photos/photoModules';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PhotoLinkTable } from '../../db/photoLinkTable';
import { photos } from '../../db/schema/photos';
import type { SiteRecordColumns, SiteTable } from '../../db/siteTable';
import type { SiteContext } from '../../http/routeHandler';
import { requireLinkablePhotos } from './requireLinkablePhotos';

type LinkTable = SiteTable<'recordId' | 'photoId'>;

function matchRecordLinks(
  linkTable: LinkTable,
  recordTable: SiteRecordColumns,
) {
  return and(
    eq(linkTable.siteId, recordTable.siteId),
    eq(linkTable.recordId, recordTable.id),
  );
}

/** Maps each linked photo that has markup copies to the latest one. */
export function buildMarkupIdsColumn(
  linkTable: LinkTable,
  recordTable: SiteRecordColumns,
): SQL<Record<string, string>> {
  const markupIdsQuery = sql`
    select jsonb_object_agg(${linkTable.photoId}, markup.id)
    from ${linkTable}, lateral (
      select ${photos.id} from ${photos}
      where ${photos.siteId} = ${linkTable.siteId} and ${photos.ancestorIds} @> array[${linkTable.photoId}]
      order by ${photos.uploadedAt} desc limit 1
    ) as markup
    where ${matchRecordLinks(linkTable, recordTable)}`;
  return sql`coalesce((${markupIdsQuery}), '{}')`;
}

/** Reads and writes the `photoIds` of the records in `recordTable`. */
export function createPhotoLinks(
  module: PhotoModule,
  linkTable: PhotoLinkTable,
  recordTable: SiteRecordColumns,
) {
  // Drizzle drops the table name from the top-level columns of a selected expression, so subqueries are nested.
  const photoIdsQuery = sql`
    select ${linkTable.photoId} from ${linkTable} where ${matchRecordLinks(linkTable, recordTable)} order by ${linkTable.sequence}`;

  /** Appends the photos that the record does not link to yet. */
  async function addPhotos(
    context: SiteContext,
    recordId: string,
    photoIds: readonly string[],
  ): Promise<void> {
    if (photoIds.length === 0) {
      return;
    }
    await requireLinkablePhotos(context, module, photoIds);
    await context.db
      .insert(linkTable)
      .values(
        photoIds.map(photoId => ({
          siteId: context.site.id,
          recordId,
          photoId,
        })),
      )
      .onConflictDoNothing();
  }

  async function removePhotos(
    { db, site }: SiteContext,
    recordId: string,
    photoIds: readonly string[],
  ): Promise<void> {
    await db
      .delete(linkTable)
      .where(
        and(
          eq(linkTable.siteId, site.id),
          eq(linkTable.recordId, recordId),
          inArray(linkTable.photoId, photoIds),
        ),
      );
  }

  const photoIdsColumn: SQL<string[]> = sql`array(${photoIdsQuery})`;
  const markupIdsColumn = buildMarkupIdsColumn(linkTable, recordTable);

  return { photoIdsColumn, markupIdsColumn, addPhotos, removePhotos };
}
