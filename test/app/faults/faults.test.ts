import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { inventoryItems } from '../../../server/src/db/schema/inventory';
import { photos } from '../../../server/src/db/schema/photos';
import { taskPhotos, tasks } from '../../../server/src/db/schema/tasks';
import { deleteOrphanFiles } from '../../../server/src/modules/system/deleteOrphanFiles';
import { startTestServer } from '../../helpers/testServer';
import { CHANGES_PER_ROUND, runFaultScenario } from './faultScenario';

const roundCount =
  Number(process.env.FAULT_CHANGE_COUNT ?? 100) / CHANGES_PER_ROUND;

let server, db, scenario;
beforeAll(async () => {
  server = await startTestServer();
  db = server.services.db;
  scenario = await runFaultScenario(server, roundCount);
}, 20 * 60_000);
afterAll(() => server.stop());

test('each photo is stored once', async () => {
  expect(await db.$count(photos)).toBe(roundCount);
});

test('each task is stored once, with its edit and its photo', async () => {
  const actualTasks = await db
    .select({ id: tasks.id, title: tasks.title, photoId: taskPhotos.photoId })
    .from(tasks)
    .leftJoin(taskPhotos, eq(taskPhotos.recordId, tasks.id));
  expect(new Set(actualTasks)).toEqual(new Set(scenario.expectedTasks));
});

test('each inventory increment is applied once', async () => {
  expect(await db.select().from(inventoryItems)).toMatchObject([
    { qty: roundCount },
  ]);
});

test('each photo row has its complete file', async () => {
  for (const photo of await db.select().from(photos)) {
    const bytes = await server.services.storage.readFile(photo.fileKey);
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(photo.sha256);
  }
});

test('the orphan job leaves exactly the referenced files', async () => {
  const { site } = scenario;
  const listStoredKeys = async () =>
    (await readdir(path.join(server.storageDirectory, site.id)))
      .map(name => `${site.id}/${name}`)
      .sort();
  const referencedKeys = (await db.select().from(photos))
    .flatMap(photo => [photo.fileKey, photo.thumbnailKey])
    .sort();
  expect((await listStoredKeys()).length).toBeGreaterThan(
    referencedKeys.length,
  );

  server.clock.setTime(addDays(new Date(), 1));
  await deleteOrphanFiles(server.createContext());
  expect(await listStoredKeys()).toEqual(referencedKeys);
});
