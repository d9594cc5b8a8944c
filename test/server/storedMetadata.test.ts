import { documentRoutes } from '@siteroll/core/contracts/documents';
import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';
import { insertRecords } from '../../dev/server/insertRecords';
import {
  documents,
  isUnstrippedImage,
} from '../../server/src/db/schema/documents';
import { stripDocumentJob } from '../../server/src/modules/documents/metadata/stripJobs';
import { storeFile } from '../../server/src/services/storage/fileStorage';
import { createTiff, POSITION_MARKER } from '../helpers/imagesWithMetadata';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';
import { stubJobQueue } from '../helpers/stubJobQueue';
import { createPlainJpeg } from '../helpers/testImages';

const fixture = setUpSiteFixture('2027-03-01T15:00:00Z', {
  jobs: stubJobQueue,
});

afterEach(() => jest.restoreAllMocks());

async function insertUnstrippedDocument(bytes, mime = 'image/tiff') {
  const { db, storage } = fixture.server.services;
  const fileKey = await storeFile(storage, fixture.site.id, bytes);
  const columns = { mime, fileKey, byteCount: bytes.length };
  const [id] = await insertRecords(db, fixture.site, [
    { type: 'document', title: 'Scan', columns },
  ]);
  return { id, fileKey };
}

function runStripJob({ fileKey }) {
  return stripDocumentJob.runJob(fixture.server.createContext(), { fileKey });
}

async function downloadFile({ id }) {
  const response = await fixture.owner.sendRequest(documentRoutes.getFile, {
    params: { siteId: fixture.site.id, documentId: id },
  });
  return Buffer.from(await response.arrayBuffer());
}

function countPendingDocuments() {
  return fixture.server.services.db.$count(
    documents,
    and(eq(documents.siteId, fixture.site.id), isUnstrippedImage),
  );
}

test('a stored image loses its position and keeps its pages', async () => {
  const document = await insertUnstrippedDocument(createTiff());
  await runStripJob(document);
  const bytes = await downloadFile(document);
  expect(await sharp(bytes).metadata()).toMatchObject({ pages: 2 });
  expect(bytes.includes(POSITION_MARKER)).toBe(false);
});

test('concurrent and repeated runs leave only the file of the document', async () => {
  const document = await insertUnstrippedDocument(createTiff());
  await Promise.all([document, document, document].map(runStripJob));
  await runStripJob(document);
  const [{ fileKey }] = await fixture.server.services.db
    .select()
    .from(documents)
    .where(eq(documents.id, document.id));
  expect(await fixture.listFileKeys()).toEqual([fileKey]);
});

test('a processed image is no longer pending, whether or not it changed', async () => {
  await runStripJob(await insertUnstrippedDocument(createTiff()));
  await runStripJob(
    await insertUnstrippedDocument(await createPlainJpeg(), 'image/jpeg'),
  );
  expect(await countPendingDocuments()).toBe(0);
});

test('a new upload is not pending', async () => {
  await fixture.ownerClient.callRoute(documentRoutes.create, {
    body: { title: 'Scan' },
    file: createTiff(),
  });
  expect(await countPendingDocuments()).toBe(0);
});

test('a storage failure leaves the document whole and pending', async () => {
  const document = await insertUnstrippedDocument(createTiff());
  jest
    .spyOn(fixture.server.services.storage, 'writeFile')
    .mockRejectedValueOnce(new Error('Disk full'));
  await expect(runStripJob(document)).rejects.toThrow('Disk full');
  expect((await downloadFile(document)).equals(createTiff())).toBe(true);
  expect(await countPendingDocuments()).toBe(1);
});

test('a malformed image is logged with its id', async () => {
  const warnSpy = jest
    .spyOn(fixture.server.services.logger, 'warn')
    .mockImplementation(() => undefined);
  const document = await insertUnstrippedDocument(
    createTiff().subarray(0, -20),
  );
  await runStripJob(document);
  expect(warnSpy).toHaveBeenCalledWith(
    { siteId: fixture.site.id, documentId: document.id },
    expect.any(String),
  );
});
