import { hasPermission } from '@siteroll/core/access/permissions';
import type { PhotoRelations } from '@siteroll/core/contracts/photos';
import { recordModules } from '@siteroll/core/contracts/recordLink';
import { and, arrayContains, eq, inArray, or, sql } from 'drizzle-orm';
import { photos } from '../../db/schema/photos';
import type { SiteContext } from '../../http/routeHandler';
import { addImageUrl, selectPhotos } from './queries';
import { buildPhotoVisibility, requireVisiblePhoto } from './visibility';

async function listLinkingRecords(
  { db, site, modules }: SiteContext,
  photoIds: string[],
) {
  const readableSources = modules
    .flatMap(module => module.photoRecordSource ?? [])
    .filter(({ type }) =>
      hasPermission(site, { module: recordModules[type], action: 'read' }),
    );
  const recordsById = new Map<string, PhotoRelations['records'][number]>();
  for (const { type, table, linkTable } of readableSources) {
    const rows = await db
      .selectDistinct({
        id: sql<string>`${table.id}`,
        title: sql<string>`${table.title}`,
      })
      .from(linkTable)
      .innerJoin(
        table,
        and(
          eq(table.siteId, linkTable.siteId),
          eq(table.id, linkTable.recordId),
        ),
      )
      .where(
        and(
          eq(linkTable.siteId, site.id),
          inArray(linkTable.photoId, photoIds),
        ),
      );
    rows.forEach(row => recordsById.set(row.id, { ...row, type }));
  }
  return [...recordsById.values()];
}

export async function getRelations(
  context: SiteContext,
  photoId: string,
): Promise<PhotoRelations> {
  const { ancestorIds } = await requireVisiblePhoto(context, photoId);
  const rows = await selectPhotos(context.db)
    .where(
      and(
        eq(photos.siteId, context.site.id),
        or(
          arrayContains(photos.ancestorIds, [photoId]),
          eq(photos.retakeOfId, photoId),
        ),
        buildPhotoVisibility(context),
      ),
    )
    .orderBy(photos.uploadedAt);
  return {
    photos: rows.map(addImageUrl),
    records: await listLinkingRecords(context, [
      photoId,
      ...(ancestorIds ?? []),
    ]),
  };
}
