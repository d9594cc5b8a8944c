import { buildPath } from '@siteroll/core/api/route';
import { documentRoutes } from '@siteroll/core/contracts/documents';
import { isOwnerOnlyByDefault } from '@siteroll/core/documents/documentTypes';
import { getOnlyRow } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { documents } from '../../db/schema/documents';
import { deleteSiteRecord, updateSiteRecord } from '../../db/siteRecords';
import { createNotFoundError } from '../../http/errors';
import { runSiteWrite } from '../../http/idempotency';
import { handleRoute, type RouteContext } from '../../http/routeHandler';
import { storeFile } from '../../services/storage/fileStorage';
import { resolveUnit } from '../sites/resolveUnit';
import { inspectFile, type InspectedFile } from './inspectFile';
import {
  matchVisibleDocuments,
  requireVisibleDocument,
  type DocumentRow,
} from './visibility';

const keyset = createKeyset<DocumentRow>('desc', [
  [documents.addedAt, row => row.addedAt],
  [documents.id, row => row.id],
]);

function buildDocument(row: DocumentRow) {
  return {
    ...row,
    hasThumbnail: row.thumbnailKey !== null,
    fileUrl: buildPath(documentRoutes.getFile.path, {
      siteId: row.siteId,
      documentId: row.id,
    }),
  };
}

const listDocuments = handleRoute(
  documentRoutes.list,
  async ({ db, site, query }) => {
    const page = await keyset.fetchPage(
      db.select().from(documents).$dynamic(),
      matchVisibleDocuments(site),
      query,
    );
    return { ...page, items: page.items.map(buildDocument) };
  },
);

const getDocument = handleRoute(documentRoutes.get, async context =>
  buildDocument(
    await requireVisibleDocument(context, context.params.documentId),
  ),
);

const getFile = handleRoute(documentRoutes.getFile, async context => {
  const { services, params, reply } = context;
  const row = await requireVisibleDocument(context, params.documentId);
  const stream = await services.storage.openStream(row.fileKey);
  reply.type(row.mime).headers({
    'content-disposition': 'attachment',
    'content-length': row.byteCount,
  });
  return stream;
});

const getThumbnail = handleRoute(documentRoutes.getThumbnail, async context => {
  const { services, params, reply } = context;
  const row = await requireVisibleDocument(context, params.documentId);
  if (row.thumbnailKey === null) {
    throw createNotFoundError();
  }
  reply.type('image/jpeg');
  return services.storage.readFile(row.thumbnailKey);
});

async function insertDocument(
  context: RouteContext<typeof documentRoutes.create>,
  { bytes, thumbnail, ...details }: InspectedFile,
) {
  const { db, services, site, now, body } = context;
  const values = {
    ...body,
    ...details,
    siteId: site.id,
    unit: await resolveUnit(context, body.unit),
    isOwnerOnly: body.isOwnerOnly ?? isOwnerOnlyByDefault(body.type),
    byteCount: bytes.length,
    isMetadataStripped: true,
    fileKey: await storeFile(services.storage, site.id, bytes),
    thumbnailKey:
      thumbnail &&
      (await storeFile(services.storage, site.id, Buffer.from(thumbnail))),
    addedAt: now,
  };
  return buildDocument(
    getOnlyRow(await db.insert(documents).values(values).returning()),
  );
}

const createDocument = handleRoute(
  documentRoutes.create,
  async context => {
    const { services, body, file } = context;
    const inspectedFile = await inspectFile(services.documentParser, {
      bytes: file.bytes,
      name: body.fileName ?? file.name,
    });
    return runSiteWrite(context, transactionContext =>
      insertDocument(transactionContext, inspectedFile),
    );
  },
  { skipTransaction: true },
);

const updateDocument = handleRoute(documentRoutes.update, async context => {
  const { params, body } = context;
  const unit = await resolveUnit(context, body.unit);
  return buildDocument(
    await updateSiteRecord(context, documents, params.documentId, {
      ...body,
      unit,
    }),
  );
});

const deleteDocument = handleRoute(documentRoutes.delete, async context => {
  const row = await requireVisibleDocument(context, context.params.documentId);
  await deleteSiteRecord(context, documents, row.id);
  context.deleteFilesAfterCommit(
    [row.fileKey, row.thumbnailKey].filter(key => key !== null),
  );
});

export const documentHandlers = [
  listDocuments,
  getDocument,
  getFile,
  getThumbnail,
  createDocument,
  updateDocument,
  deleteDocument,
];
