import type { Photo, photoRoutes } from '@siteroll/core/contracts/photos';
import { limits } from '@siteroll/core/limits';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { photos } from '../../db/schema/photos';
import { createFieldError } from '../../http/errors';
import type { RouteContext, SiteContext } from '../../http/routeHandler';
import { requirePermission } from '../sites/authorizedSite';
import { resolveUnit } from '../sites/resolveUnit';
import { storeImage } from './photoFiles';
import { requireLinkablePhotos } from './photoLinks';
import { processImage } from './processImage';
import { getPhoto } from './queries';
import { requireVisiblePhoto, type PhotoRow } from './visibility';

async function requireBatchCapacity(
  { db, site }: SiteContext,
  batchId: string,
): Promise<void> {
  const photoCount = await db.$count(
    photos,
    and(eq(photos.siteId, site.id), eq(photos.batchId, batchId)),
  );
  if (photoCount >= limits.photosPerBatch) {
    throw createFieldError(
      'batchId',
      `One upload holds at most ${limits.photosPerBatch} photos.`,
    );
  }
}

/** A markup copy shows the same moment as its original. */
function getMarkupColumns(original: PhotoRow) {
  return {
    originalId: original.id,
    ancestorIds: [original.id, ...(original.ancestorIds ?? [])],
    takenAt: original.takenAt,
    hasCaptureTime: original.hasCaptureTime,
  };
}

export async function uploadPhoto(
  context: RouteContext<typeof photoRoutes.upload>,
): Promise<Photo> {
  const { db, site, userId, now, body, file } = context;
  const { id = randomUUID(), caption, batchId, originalId, retakeOfId } = body;
  const original = originalId
    ? await requireVisiblePhoto(context, originalId)
    : undefined;
  const module =
    original && !original.isInLog ? original.module : (body.module ?? 'photos');
  requirePermission(site, { module, action: 'write' });
  await requireLinkablePhotos(context, module, [originalId, retakeOfId]);
  if (batchId) {
    await requireBatchCapacity(context, batchId);
  }

  const image = await processImage(file.bytes, site.timeZone);
  const imageColumns = await storeImage(context, image);
  const captureTime = body.takenAt ?? image.exifTakenAt;
  await db.insert(photos).values({
    ...imageColumns,
    siteId: site.id,
    id,
    module,
    unit: await resolveUnit(context, body.unit ?? original?.unit),
    caption,
    batchId,
    retakeOfId,
    redacted: body.redacted ?? original?.redacted,
    uploadedBy: userId,
    uploadedAt: now,
    takenAt: captureTime ?? now,
    hasCaptureTime: captureTime !== null,
    ...(original && getMarkupColumns(original)),
  });
  return getPhoto(context, id);
}
