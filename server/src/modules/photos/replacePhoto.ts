import type { Photo, photoRoutes } from '@siteroll/core/contracts/photos';
import { and, arrayContains, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { photos } from '../../db/schema/photos';
import { matchSiteRecord } from '../../db/siteRecords';
import { requireRow } from '../../http/errors';
import type { RouteContext, SiteContext } from '../../http/routeHandler';
import { deleteDerivedFiles, deletePhotos } from './deletePhotos';
import { storeImage } from './photoFiles';
import { processImage } from './processImage';
import { getPhoto } from './queries';

async function moveReferences(
  { db, site, modules }: SiteContext,
  oldId: string,
  newId: string,
): Promise<void> {
  for (const linkTable of modules.flatMap(
    module => module.photoLinkTables ?? [],
  )) {
    await db
      .update(linkTable)
      .set({ photoId: newId })
      .where(and(eq(linkTable.siteId, site.id), eq(linkTable.photoId, oldId)));
  }
  const matchesSite = eq(photos.siteId, site.id);
  for (const columnName of ['originalId', 'retakeOfId'] as const) {
    await db
      .update(photos)
      .set({ [columnName]: newId })
      .where(and(matchesSite, eq(photos[columnName], oldId)));
  }
  await db
    .update(photos)
    .set({
      ancestorIds: sql`array_replace(${photos.ancestorIds}, ${oldId}, ${newId})`,
    })
    .where(and(matchesSite, arrayContains(photos.ancestorIds, [oldId])));
}

/** The copy gets a new id because phones cache images by id and would go on showing the unredacted one. */
export async function replacePhoto(
  context: RouteContext<typeof photoRoutes.replace>,
): Promise<Photo> {
  const { db, site, params, body, file } = context;
  const { id = randomUUID() } = body;
  const replacedPhoto = requireRow(
    await db
      .select()
      .from(photos)
      .where(matchSiteRecord(photos, site.id, params.photoId))
      .for('update'),
  );
  const imageColumns = await storeImage(
    context,
    await processImage(file.bytes, site.timeZone),
  );
  await db
    .insert(photos)
    .values({ ...replacedPhoto, ...imageColumns, id, redacted: true });
  await deleteDerivedFiles(context, replacedPhoto.id);
  await moveReferences(context, replacedPhoto.id, id);
  await deletePhotos(context, eq(photos.id, replacedPhoto.id));
  return getPhoto(context, id);
}
