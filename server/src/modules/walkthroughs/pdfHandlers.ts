import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import {
  detectMimeType,
  getDocumentKind,
} from '@siteroll/core/documents/documentFile';
import { and, eq, inArray } from 'drizzle-orm';
import { photos } from '../../db/schema/photos';
import {
  walkthroughs,
  walkthroughSegments,
} from '../../db/schema/walkthroughs';
import {
  getSiteRecord,
  lockSiteRecord,
  matchSiteRecord,
  updateSiteRecord,
} from '../../db/siteRecords';
import { createFieldError, createNotFoundError } from '../../http/errors';
import { handleRoute, type SiteContext } from '../../http/routeHandler';
import { storeFile } from '../../services/storage/fileStorage';
import type { DeletionContext } from '../photos/deletePhotos';
import { matchLinksToPhoto } from '../photos/visibility';
import { loadWalkthrough } from './queries';

/** The lock makes a concurrent deletion or redaction wait, and then find the new PDF. */
async function hasAllPhotos(
  { db, site }: SiteContext,
  photoIds: string[],
): Promise<boolean> {
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.siteId, site.id), inArray(photos.id, photoIds)))
    .for('key share');
  return rows.length === new Set(photoIds).size;
}

const uploadPdf = handleRoute(walkthroughRoutes.uploadPdf, async context => {
  const { services, site, params, body, file, now } = context;
  if (getDocumentKind(detectMimeType(file.bytes)) !== 'pdf') {
    throw createFieldError('file', 'This file isn’t a PDF.');
  }
  // Had this queued PDF arrived earlier, `deletePdfsWithPhoto` would have deleted it.
  if (!(await hasAllPhotos(context, body.photoIds ?? []))) {
    return loadWalkthrough(context, params.walkthroughId);
  }
  const row = await lockSiteRecord(context, walkthroughs, params.walkthroughId);
  const pdfKey = await storeFile(services.storage, site.id, file.bytes);
  await updateSiteRecord(context, walkthroughs, row.id, {
    pdfKey,
    pdfStoredAt: now,
  });
  if (row.pdfKey) {
    context.deleteFilesAfterCommit([row.pdfKey]);
  }
  return loadWalkthrough(context, row.id);
});

const getPdf = handleRoute(walkthroughRoutes.getPdf, async context => {
  const { services, params, reply } = context;
  const row = await getSiteRecord(context, walkthroughs, params.walkthroughId);
  if (row.pdfKey === null) {
    throw createNotFoundError();
  }
  const stream = await services.storage.openStream(row.pdfKey);
  reply.type('application/pdf').header('content-disposition', 'attachment');
  return stream;
});

export const pdfHandlers = [uploadPdf, getPdf];

export async function deletePdfsWithPhoto(
  context: DeletionContext,
  photoId: string,
): Promise<void> {
  const { db, site } = context;
  const linkedIds = db
    .select({ id: walkthroughSegments.recordId })
    .from(photos)
    .innerJoin(walkthroughSegments, matchLinksToPhoto(walkthroughSegments))
    .where(matchSiteRecord(photos, site.id, photoId));
  const rows = await db
    .select({ id: walkthroughs.id, pdfKey: walkthroughs.pdfKey })
    .from(walkthroughs)
    .where(
      and(
        eq(walkthroughs.siteId, site.id),
        inArray(walkthroughs.id, linkedIds),
      ),
    )
    .for('no key update');
  for (const { id, pdfKey } of rows) {
    if (pdfKey) {
      await updateSiteRecord(context, walkthroughs, id, {
        pdfKey: null,
        pdfStoredAt: null,
      });
      context.deleteFilesAfterCommit([pdfKey]);
    }
  }
}
