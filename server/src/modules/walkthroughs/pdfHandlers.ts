import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import {
  detectMimeType,
  getDocumentKind,
} from '@siteroll/core/documents/documentFile';
import { walkthroughs } from '../../db/schema/walkthroughs';
import {
  getSiteRecord,
  lockSiteRecord,
  updateSiteRecord,
} from '../../db/siteRecords';
import { createFieldError, createNotFoundError } from '../../http/errors';
import { handleRoute } from '../../http/routeHandler';
import { createFileKey } from '../../services/storage/fileStorage';
import { loadWalkthrough } from './queries';

const uploadPdf = handleRoute(walkthroughRoutes.uploadPdf, async context => {
  const { services, site, params, file, now } = context;
  if (getDocumentKind(detectMimeType(file.bytes)) !== 'pdf') {
    throw createFieldError('file', 'This file isn’t a PDF.');
  }
  const row = await lockSiteRecord(context, walkthroughs, params.walkthroughId);
  const pdfKey = createFileKey(site.id);
  await services.storage.writeFile(pdfKey, file.bytes);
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
