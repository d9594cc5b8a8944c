import { documentRoutes } from '@siteroll/core/contracts/documents';
import { searchRoutes } from '@siteroll/core/contracts/search';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFactories } from '../../dev/server/factories';
import { insertRecords } from '../../dev/server/insertRecords';
import journal from '../../server/src/db/migrations/meta/_journal.json';
import {
  documents,
  isUnstrippedImage,
} from '../../server/src/db/schema/documents';
import { taskEvents, taskPhotos } from '../../server/src/db/schema/tasks';
import { runTextExtraction } from '../../server/src/modules/search/extraction/runTextExtraction';
import { storeFile } from '../../server/src/services/storage/fileStorage';
import { createBaseContext } from '../../server/src/startServer';
import { createTiff, POSITION_MARKER } from '../helpers/imagesWithMetadata';
import {
  createDocx,
  createXlsx,
  DOCX_MIME_TYPE,
  XLSX_MIME_TYPE,
} from '../helpers/officeFiles';
import { createSiteClient } from '../helpers/siteClient';
import { startTestServer } from '../helpers/testServer';
import { waitUntil } from '../helpers/waitUntil';

const MIGRATIONS_DIRECTORY = path.join(
  __dirname,
  '../../server/src/db/migrations',
);
const FIRST_RELEASE_MIGRATION_COUNT = 5;
const SERIAL_TEXT = 'Serial 7K42-1983655';

let server, site, scanId;

async function migrateToFirstRelease(db) {
  const directory = await mkdtemp(path.join(tmpdir(), 'siteroll-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const entries = journal.entries.slice(0, FIRST_RELEASE_MIGRATION_COUNT);
  await writeFile(
    path.join(directory, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries }),
  );
  await migrate(drizzle(db.$client), { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

/** Plain SQL, because Drizzle would name columns that the first release lacks. */
async function insertDocument({ db, storage }, title, mime, bytes) {
  const { rows } = await db.$client.query(
    `insert into documents (site_id, type, title, is_owner_only, file_key, file_name, mime, byte_count, added_at)
     values ($1, 'other', $2, false, $3, $2, $4, $5, now()) returning id`,
    [
      site.id,
      title,
      await storeFile(storage, site.id, bytes),
      mime,
      bytes.length,
    ],
  );
  return rows[0].id;
}

async function seedDocuments(services) {
  await insertDocument(
    services,
    'Word file',
    DOCX_MIME_TYPE,
    createDocx('<w:p><w:r><w:t>Subletting</w:t></w:r></w:p>'),
  );
  await insertDocument(
    services,
    'Excel file',
    XLSX_MIME_TYPE,
    createXlsx([['Okafor']]),
  );
  scanId = await insertDocument(services, 'Scan', 'image/tiff', createTiff());
  const warrantyId = await insertDocument(
    services,
    'Warranty',
    'text/plain',
    Buffer.from(SERIAL_TEXT),
  );
  await services.db.$client.query(
    'update file_texts set text = mask_account_numbers($1) where record_id = $2',
    [SERIAL_TEXT, warrantyId],
  );
}

async function seedFirstRelease(services) {
  const { db, publicUrl } = services;
  await migrateToFirstRelease(db);
  const context = createBaseContext(services);
  const factories = createFactories(publicUrl, () => context);
  site = await factories.createSite(await factories.createUser());
  const siteId = site.id;

  const [taskId, photoId] = await insertRecords(db, site, [
    { type: 'task', title: 'Chimney' },
    { type: 'photo', title: 'Roof linked' },
    { type: 'photo', title: 'Roof unlinked' },
    { type: 'task', title: 'Boiler', text: SERIAL_TEXT },
  ]);
  await seedDocuments(services);
  await insertRecords(db, site, [
    {
      type: 'photo',
      title: 'Roof markup',
      columns: { originalId: photoId, ancestorIds: [photoId] },
    },
  ]);
  await db.insert(taskPhotos).values({ siteId, recordId: taskId, photoId });
  await db.insert(taskEvents).values({
    siteId,
    taskId,
    type: 'title',
    value: 'Chimney',
    previousValue: 'Gutter',
    actorId: site.ownerId,
    createdAt: context.now,
  });
  // The first release dequeued these files with no text.
  await db.$client.query('update file_texts set due_at = null');
}

beforeAll(async () => {
  server = await startTestServer({ runTextExtraction }, seedFirstRelease);
});

afterAll(() => server.stop());

async function findTitles(text, modules) {
  const member = await server.createMember(site, { modules });
  const { groups } = await createSiteClient(member, site).callRoute(
    searchRoutes.search,
    { query: { text } },
  );
  return groups.flatMap(group => group.items.map(item => item.title)).sort();
}

describe('a database of the first release', () => {
  test('has the history of its tasks indexed', async () => {
    expect(await findTitles('gutter', ['tasks'])).toEqual(['Chimney']);
  });

  test('has its masked serial numbers indexed', async () => {
    expect(await findTitles('1983655', ['tasks'])).toEqual(['Boiler']);
  });

  test('has the position removed from its image documents', async () => {
    await waitUntil(
      async () =>
        (await server.services.db.$count(documents, isUnstrippedImage)) === 0,
    );
    const member = await server.createMember(site);
    const response = await member.sendRequest(documentRoutes.getFile, {
      params: { siteId: site.id, documentId: scanId },
    });
    expect(response.status).toBe(200);
    expect(
      Buffer.from(await response.arrayBuffer()).includes(POSITION_MARKER),
    ).toBe(false);
  });

  test('has the links of its photos indexed', async () => {
    expect(await findTitles('roof', ['tasks'])).toEqual([
      'Roof linked',
      'Roof markup',
    ]);
  });

  test.each([
    ['Word file', 'subletting'],
    ['Excel file', 'okafor'],
    ['Warranty', '1983655'],
  ])('has the text of its %s indexed', async (expectedTitle, text) => {
    const title = await waitUntil(
      async () => (await findTitles(text, ['documents']))[0],
    );
    expect(title).toBe(expectedTitle);
  });
});
