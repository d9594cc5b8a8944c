import { documentRoutes } from '@siteroll/core/contracts/documents';
import { searchRoutes } from '@siteroll/core/contracts/search';
import { once } from 'node:events';
import { PDFDocument } from 'pdf-lib';
import { lease } from '../../../dev/demo/documents/pdfContents';
import { renderPdf } from '../../../dev/demo/documents/renderPdf';
import { renderScene } from '../../../dev/demo/images/renderScene';
import { uploadScene } from '../../../dev/demo/uploadScene';
import { insertRecords } from '../../../dev/server/insertRecords';
import { createLogger } from '../../../server/src/http/logging';
import { runTextExtraction } from '../../../server/src/modules/search/extraction/runTextExtraction';
import { createFileKey } from '../../../server/src/services/storage/fileStorage';
import { createDocx, createXlsx } from '../../helpers/officeFiles';
import { createSiteClient } from '../../helpers/siteClient';
import { startTestServer } from '../../helpers/testServer';
import { waitUntil } from '../../helpers/waitUntil';

/** Shorter than the delay before a failed task is retried. */
const EXTRACTION_TIMEOUT_MS = 110_000;
jest.setTimeout(2 * EXTRACTION_TIMEOUT_MS);

let server, owner, site, client;

beforeAll(async () => {
  server = await startTestServer({
    runTextExtraction,
    logger: createLogger('error'),
  });
});

beforeEach(async () => {
  owner = await server.createUser();
  site = await server.createSite(owner);
  client = createSiteClient(owner, site);
});

afterAll(() => server.stop());

function createDocument(file) {
  return client.callRoute(documentRoutes.create, {
    body: { title: 'Document' },
    file,
  });
}

function waitForResult(text) {
  return waitUntil(async () => {
    const { groups } = await client.callRoute(searchRoutes.search, {
      query: { text },
    });
    return groups[0]?.items[0];
  }, EXTRACTION_TIMEOUT_MS);
}

test('indexes the scanned page and the text pages of one PDF', async () => {
  const pdf = await PDFDocument.load(new Uint8Array(await renderPdf(lease)));
  const scan = await pdf.embedJpg(
    new Uint8Array(await renderScene('serialPlate', { width: 800 })),
  );
  pdf.insertPage(1, [scan.width, scan.height]).drawImage(scan);
  const { id } = await createDocument(await pdf.save());
  expect(await waitForResult('norvale pets')).toMatchObject({ id });
});

test('does not index the row of vent slots above a serial plate', async () => {
  await uploadScene(owner, site, 'serialPlate');
  const { excerpt } = await waitForResult('norvale');
  expect(excerpt.map(part => part.text).join('')).toMatch(
    /^NORVALE GAS BOILER MODEL NV-240C SERIAL 7K42-19836/,
  );
});

test('indexes the lines and tables of a Word file', async () => {
  const { id } = await createDocument(
    createDocx(`
      <w:p><w:r><w:t>Quiet</w:t><w:br/><w:t>ho</w:t></w:r><w:r><w:rPr><w:b/></w:rPr><w:t>urs</w:t></w:r></w:p>
      <w:tbl><w:tr>
        <w:tc><w:p><w:r><w:t>Parking</w:t></w:r></w:p></w:tc><w:tc><w:p><w:r><w:t>Garage</w:t></w:r></w:p></w:tc>
      </w:tr></w:tbl>`),
  );
  expect(await waitForResult('quiet hours parking garage')).toMatchObject({
    id,
  });
});

test('indexes the cells of an Excel file, adjacent numbers included', async () => {
  const { id } = await createDocument(createXlsx([['Okafor', 1250, 1375]]));
  expect(await waitForResult('okafor 1375')).toMatchObject({ id });
});

test('indexes a text file that is queued behind missing and malformed files', async () => {
  const fileKey = createFileKey(site.id);
  await server.services.storage.writeFile(fileKey, Buffer.from('malformed'));
  await insertRecords(server.services.db, site, [
    { type: 'photo', title: 'Missing' },
    { type: 'photo', title: 'Malformed', columns: { fileKey } },
    {
      type: 'document',
      title: 'Malformed',
      columns: { fileKey, mime: 'application/pdf' },
    },
  ]);
  const { id } = await createDocument(Buffer.from('Bleed the radiators'));
  expect(await waitForResult('radiator')).toMatchObject({ id });
});

test('resumes the background OCR of a photo after a restart', async () => {
  const recognizeImage = jest.fn(async (_bytes, { signal }) => {
    await once(signal, 'abort');
    throw signal.reason;
  });
  await server.restart({
    runTextExtraction,
    textRecognizer: { recognizeImage, close: async () => {} },
  });
  const { id } = await uploadScene(owner, site, 'serialPlate', { width: 800 });
  const [, options] = await waitUntil(() => recognizeImage.mock.calls[0]);
  expect(options.priority).toBe('background');
  await server.restart();
  expect(await waitForResult('7K42-19836')).toMatchObject({ id });
});
