import type { Photo, photoRoutes } from '@siteroll/core/contracts/photos';
import { limits } from '@siteroll/core/limits';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { photos } from '../../db/schema/photos';
import { createFieldError } from '../../http/errors';
import { runSiteWrite } from '../../http/idempotency';
import type { RouteContext, SiteContext } from '../../http/routeHandler';
import { requirePermission } from '../sites/authorizedSite';
import { resolveUnit } from '../sites/resolveUnit';
import { storeImage } from './storeImage';
import { requireLinkablePhotos } from './requireLinkablePhotos';
import { processImage, type ProcessedImage } from './processImage';
import { getPhoto } from './queries';
import { requireVisiblePhoto, type PhotoRow } from './visibility';

type UploadContext = RouteContext<typeof photoRoutes.upload>;

async function requireBatchCapacity(
  { db, site }: SiteContext,
  batchId: string,
): Promise<void> {
  // Concurrent uploads to one batch would otherwise all count the same rows.
  await db.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${site.id + batchId}, 0))`,
  );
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

async function insertPhoto(
  context: UploadContext,
  image: ProcessedImage,
): Promise<Photo> {
  const { db, site, userId, now, body } = context;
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

/** The image is processed before the transaction, so that a burst of uploads does not exhaust the pool. */
export async function uploadPhoto(context: UploadContext): Promise<Photo> {
  const image = await processImage(context.file.bytes, context.site.timeZone);
  return runSiteWrite(context, transactionContext =>
    insertPhoto(transactionContext, image),
  );
}
