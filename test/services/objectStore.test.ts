import { photoRoutes } from '@siteroll/core/contracts/photos';
import { authRoutes } from '@siteroll/core/contracts/auth';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { createHash, randomUUID } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { seedDemo } from '../../dev/demo/seedDemo';
import logins from '../../dev/logins.json';
import { connectDatabase } from '../../server/src/db/database';
import { deriveServerKeys } from '../../server/src/services/crypto/serverKeys';
import { createDirectoryStorage } from '../../server/src/services/storage/directoryStorage';
import { createFileKey } from '../../server/src/services/storage/fileStorage';
import { createS3Storage } from '../../server/src/services/storage/s3Storage';
import { createPhotoClient } from '../helpers/photoClient';
import {
  createRoundRobinClient,
  verifyCoreWorkflow,
} from '../helpers/production/coreWorkflow';
import { createRelease } from '../helpers/production/release';
import { stubJobQueue } from '../helpers/stubJobQueue';
import { startTestServer } from '../helpers/testServer';
import { startSeaweedFs, STARTUP_TIMEOUT_MS } from './seaweedFs';

const SEED_TIMEOUT_MS = 300_000;

let seaweedFs;
let release;

beforeAll(async () => {
  release = await createRelease();
  seaweedFs = await startSeaweedFs();
  await seaweedFs.waitUntilReady();
}, STARTUP_TIMEOUT_MS);

afterAll(() => Promise.all([release?.remove(), seaweedFs?.stop()]));

function listFiles(storage, siteId) {
  return Readable.from(storage.listFiles(siteId)).toArray();
}

test('two instances that share PostgreSQL and SeaweedFS run the core workflow with alternating requests', async () => {
  const settings = await release.createSettings(await seaweedFs.createBucket());
  const instances = await Promise.all([
    release.startInstance(settings),
    release.startInstance(settings),
  ]);
  await verifyCoreWorkflow(release, instances);
  expect(await Promise.all(instances.map(instance => instance.stop()))).toEqual(
    [0, 0],
  );
});

test('wrong S3 credentials stop the server at startup', async () => {
  const settings = await release.createSettings({
    ...(await seaweedFs.createBucket()),
    S3_SECRET_ACCESS_KEY: 'wrong',
  });
  await expect(release.startInstance(settings)).rejects.toThrow(
    /S3_BUCKET at S3_URL is not usable: .*status=403/,
  );
});

describe('S3 storage', () => {
  let storage;

  beforeAll(async () => {
    storage = await createS3Storage(await seaweedFs.createBucket());
  });

  async function writeSiteFile(siteId) {
    const key = createFileKey(siteId);
    await storage.writeFile(key, Buffer.from('lease'));
    return key;
  }

  test('lists only the files of one site', async () => {
    const siteId = randomUUID();
    const key = await writeSiteFile(siteId);
    await writeSiteFile(randomUUID());
    expect(await listFiles(storage, siteId)).toEqual([
      { key, byteCount: 5, modifiedAt: expect.any(Date) },
    ]);
  });

  test('deleting a file is idempotent', async () => {
    const key = await writeSiteFile(randomUUID());
    await storage.deleteFile(key);
    await storage.deleteFile(key);
    await expect(storage.readFile(key)).rejects.toMatchObject({
      name: 'NoSuchKey',
    });
  });
});

describe('the commands in docs/backup.md', () => {
  const secretKey = randomUUID() + randomUUID();
  let source;
  let sourceSettings;
  let demo;

  /** Runs the first shell block under `heading`. */
  async function runDocumentedScript(heading, settings) {
    const markdown = await readFile(
      path.join(__dirname, '../../docs/backup.md'),
      'utf8',
    );
    const [, script] = markdown
      .split(`## ${heading}\n`)[1]
      .match(/```sh\n(.*?)```/s);
    return release.runScript(script, settings);
  }

  async function restoreBackup(overrides?) {
    const settings = await release.createSettings({
      SECRET_KEY: secretKey,
      BACKUP: sourceSettings.BACKUP,
      ...overrides,
    });
    await runDocumentedScript('Restore', settings);
    return settings;
  }

  async function readAllRows(databaseUrl) {
    const pool = connectDatabase(databaseUrl).$client;
    const tables = await pool.query(
      "select tablename from pg_tables where schemaname = 'public'",
    );
    const rowsByTable = {};
    for (const { tablename } of tables.rows) {
      const { rows } = await pool.query(
        `select record::text from "${tablename}" record order by 1`,
      );
      rowsByTable[tablename] = rows;
    }
    await pool.end();
    return rowsByTable;
  }

  async function hashAllFiles(storage) {
    const hashesByKey = {};
    for (const site of [demo.property, demo.event, demo.project]) {
      for (const { key } of await listFiles(storage, site.id)) {
        hashesByKey[key] = createHash('sha256')
          .update(await storage.readFile(key))
          .digest('hex');
      }
    }
    return hashesByKey;
  }

  beforeAll(async () => {
    const bucketSettings = await seaweedFs.createBucket();
    source = await startTestServer({
      jobs: stubJobQueue,
      keys: await deriveServerKeys(secretKey),
      storage: await createS3Storage(bucketSettings),
    });
    demo = await seedDemo(source);
    sourceSettings = await release.createSettings({
      ...bucketSettings,
      DATABASE_URL: source.databaseUrl,
      BACKUP: path.join(release.directory, 'backup'),
    });
    await runDocumentedScript('Back up', sourceSettings);
  }, SEED_TIMEOUT_MS);

  afterAll(() => source.stop());

  test('restore every record and file into an empty database and bucket', async () => {
    const settings = await restoreBackup(await seaweedFs.createBucket());
    const expectedRows = await readAllRows(source.databaseUrl);
    const expectedHashes = await hashAllFiles(source.services.storage);
    expect(expectedRows.photos).not.toEqual([]);
    expect(expectedHashes).not.toEqual({});
    expect(await readAllRows(settings.DATABASE_URL)).toEqual(expectedRows);
    expect(await hashAllFiles(await createS3Storage(settings))).toEqual(
      expectedHashes,
    );
  });

  test('restore the files of a bucket into a storage directory', async () => {
    const { STORAGE_DIRECTORY } = await restoreBackup();
    expect(
      await hashAllFiles(await createDirectoryStorage(STORAGE_DIRECTORY)),
    ).toEqual(await hashAllFiles(source.services.storage));
  });

  test('yield a server on which the owner reads photos and protected notes', async () => {
    const instances = [await release.startInstance(await restoreBackup())];
    const { email, password } = logins[0];
    const session = await createRoundRobinClient(instances).callRoute(
      authRoutes.signIn,
      { body: { email, password } },
    );
    const siteClient = createPhotoClient(
      createRoundRobinClient(instances, session),
      demo.property,
    );
    const [photo] = await siteClient.listPhotos();
    expect(await siteClient.getStatus(photoRoutes.getImage, photo)).toBe(200);
    expect(
      (await siteClient.callRoute(siteRoutes.getSecretNotes)).secretNotes,
    ).toContain('Front gate code');
  });

  test('fail a restore that lacks a file, and name its key', async () => {
    const BACKUP = path.join(release.directory, 'incomplete-backup');
    await runDocumentedScript('Back up', { ...sourceSettings, BACKUP });
    const siteDirectory = path.join(BACKUP, 'files', demo.property.id);
    const [fileName] = await readdir(siteDirectory);
    await rm(path.join(siteDirectory, fileName));
    await expect(restoreBackup({ BACKUP })).rejects.toThrow(
      `${demo.property.id}/${fileName}`,
    );
  });
});
