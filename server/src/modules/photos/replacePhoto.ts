import type { Photo, photoRoutes } from '@siteroll/core/contracts/photos';
import { and, arrayContains, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { photos } from '../../db/schema/photos';
import { matchSiteRecord } from '../../db/siteRecords';
import { requireRow } from '../../http/errors';
import type { RouteContext, SiteContext } from '../../http/routeHandler';
import { copyRedaction } from './copyRedaction';
import {
  deleteDerivedFiles,
  deletePhotos,
  type DeletionContext,
} from './deletePhotos';
import { storeImage } from './storeImage';
import { processImage, type ProcessedImage } from './processImage';
import { getPhoto } from './queries';
import type { PhotoRow } from './visibility';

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

/** The replacement gets a new id because phones cache images by id and would go on showing the unredacted one. */
async function replaceImage(
  context: DeletionContext,
  photo: PhotoRow,
  image: ProcessedImage,
  id: string,
): Promise<void> {
  const imageColumns = await storeImage(context, image);
  await context.db
    .insert(photos)
    .values({ ...photo, ...imageColumns, id, redacted: true });
  await deleteDerivedFiles(context, photo.id);
  await moveReferences(context, photo.id, id);
  await deletePhotos(context, eq(photos.id, photo.id));
}

/** FOR UPDATE also blocks new references to the photo. */
async function lockPhoto(
  { db, site }: SiteContext,
  photoId: string,
): Promise<PhotoRow> {
  return requireRow(
    await db
      .select()
      .from(photos)
      .where(matchSiteRecord(photos, site.id, photoId))
      .for('update'),
  );
}

/** Markup copies show the same numbers, and tasks display and send them in place of the photo. */
async function redactMarkupCopies(
  context: DeletionContext,
  photoId: string,
  redactedJpeg: Buffer,
): Promise<void> {
  const { db, services, site } = context;
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(
        eq(photos.siteId, site.id),
        arrayContains(photos.ancestorIds, [photoId]),
      ),
    );
  for (const { id } of rows) {
    // Selected in turn, because replacing a copy changes the rows of its own copies.
    const copy = await lockPhoto(context, id);
    const jpeg = await copyRedaction(
      redactedJpeg,
      await services.storage.readFile(copy.fileKey),
    );
    const image = await processImage(jpeg, site.timeZone);
    await replaceImage(context, copy, image, randomUUID());
  }
}

export async function replacePhoto(
  context: RouteContext<typeof photoRoutes.replace>,
): Promise<Photo> {
  const { site, params, body, file } = context;
  const { id = randomUUID() } = body;
  const photo = await lockPhoto(context, params.photoId);
  const image = await processImage(file.bytes, site.timeZone);
  await replaceImage(context, photo, image, id);
  await redactMarkupCopies(context, id, image.jpeg);
  return getPhoto(context, id);
}
