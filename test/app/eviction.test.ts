import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { documentRoutes } from '@siteroll/core/contracts/documents';
import { homeRoutes } from '@siteroll/core/contracts/home';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { reminderRoutes } from '@siteroll/core/contracts/reminders';
import { searchRoutes } from '@siteroll/core/contracts/search';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { insertRecords } from '../../dev/server/insertRecords';
import { findModuleRoute } from '../../src/services/api/findModuleRoute';
import {
  defineListPrefetch,
  defineQueryPrefetch,
} from '../../src/services/cache/prefetch';
import { createRouteQuery } from '../../src/services/cache/routeQuery';
import { getDocumentCacheKey } from '../../src/services/documents/documentCache';
import { defineCollection } from '../../src/services/outbox/collection';
import { createPhotoLoader } from '../../src/services/photos/photoLoader';
import { reconcileSites } from '../../src/services/reconcileSites';
import { startHeadlessApp } from '../helpers/headlessApp';
import { createPhotoClient } from '../helpers/photoClient';
import { createSiteClient } from '../helpers/siteClient';
import { createPlainJpeg } from '../helpers/testImages';
import { startTestServer } from '../helpers/testServer';
import { waitUntil } from '../helpers/waitUntil';

let server, owner, site, ownerClient, app, evictFiles;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await server.createUser();
  site = await server.createSite(owner);
  ownerClient = createSiteClient(owner, site);
  app = await startHeadlessApp(
    server.url,
    await server.createMember(site),
    site,
  );
  evictFiles = jest.spyOn(app.account.fileCache, 'evictFiles');
});
afterEach(() => app.stop());
afterAll(() => server.stop());

/** Resolves when the evictions that the response causes have finished. */
async function fetchEntry(entry) {
  await app.account.queryClient.invalidateQueries();
  const context = { ...app.account, siteId: site.id };
  await Promise.allSettled([entry.createQuery(context).fetchQuery()]);
  await Promise.all(evictFiles.mock.results.map(result => result.value));
}

const fetchList = (route, query = {}) =>
  fetchEntry(defineListPrefetch(defineCollection('records'), route, { query }));
const fetchRecord = (route, params) =>
  fetchEntry(defineQueryPrefetch(route, { params }));

async function applyModules(modules) {
  const { items } = await app.account.api.callRoute(siteRoutes.list);
  await reconcileSites(app.device, app.account, [{ ...items[0], modules }]);
}

const hasFile = async ({ file }) =>
  (await app.device.files.getUri(file)) !== null;
const getStoredText = () => [...app.device.entries.values()].join();

const uploadPhoto = (body = {}) =>
  createPhotoClient(owner, site).uploadPhoto(body);
const loadPhoto = photoId =>
  createPhotoLoader(app.device, app.account).loadPhoto({
    siteId: site.id,
    photoId,
    variant: 'image',
  });
const storeFile = key =>
  app.account.fileCache.loadFile(key, destination =>
    app.device.files.writeBytes(destination, Buffer.from('content')),
  );

async function createStoredDocument() {
  const record = await ownerClient.callRoute(documentRoutes.create, {
    body: { title: 'Boiler manual' },
    file: await createPlainJpeg(),
  });
  await fetchRecord(documentRoutes.get, { documentId: record.id });
  return { record, copy: await storeFile(getDocumentCacheKey(record, 'file')) };
}

const storeWalkthroughPdf = () =>
  storeFile({ siteId: site.id, name: `${randomUUID()}-1800000000000.pdf` });

describe('a lost module', () => {
  test('every route that a module guards is found by its path', () => {
    const directory = path.join(__dirname, '../../core/src/contracts');
    const unknownPaths = readdirSync(directory)
      .flatMap(name => Object.entries(require(path.join(directory, name))))
      .filter(([exportName]) => exportName.endsWith('Routes'))
      .flatMap(([, routes]) => Object.values(routes))
      .filter(({ access }) => access.module && access.module !== 'site')
      .filter(route => findModuleRoute(route.method, route.path) !== route)
      .map(route => route.path);
    expect(unknownPaths).toEqual([]);
  });

  test('the photo log and its records leave storage', async () => {
    const photo = await uploadPhoto({ caption: 'Cracked tile' });
    await fetchList(photoRoutes.list);
    await fetchRecord(photoRoutes.get, { photoId: photo.id });
    expect(getStoredText()).toContain('Cracked tile');
    await applyModules(['tasks']);
    expect(getStoredText()).not.toContain('Cracked tile');
  });

  test('of the log’s files, only the photo of a readable task stays', async () => {
    const [logPhoto, taskPhoto] = [await uploadPhoto(), await uploadPhoto()];
    await ownerClient.callRoute(taskRoutes.create, {
      body: { title: 'Leak', photoIds: [taskPhoto.id] },
    });
    await fetchList(photoRoutes.list);
    await fetchList(taskRoutes.list);
    const copies = [
      await loadPhoto(logPhoto.id),
      await loadPhoto(taskPhoto.id),
    ];
    await applyModules(['tasks']);
    expect(await Promise.all(copies.map(hasFile))).toEqual([false, true]);
  });

  test.each([
    [['walkthroughs'], [false, true]],
    [['documents'], [true, false]],
  ])(
    'with only %j, a document and a walkthrough PDF stay: %j',
    async (modules, expected) => {
      await applyModules(['documents', 'walkthroughs']);
      const { copy } = await createStoredDocument();
      const copies = [copy, await storeWalkthroughPdf()];
      await applyModules(modules);
      expect(await Promise.all(copies.map(hasFile))).toEqual(expected);
    },
  );

  test('unchanged access evicts no photo', async () => {
    await applyModules(['photos']);
    const copy = await loadPhoto((await uploadPhoto()).id);
    await app.restart();
    await applyModules(['photos']);
    expect(await hasFile(copy)).toBe(true);
  });

  test('an interrupted eviction is repeated', async () => {
    const { copy } = await createStoredDocument();
    evictFiles.mockRejectedValueOnce(new Error('Interrupted'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await applyModules([]);
    await applyModules([]);
    expect(await hasFile(copy)).toBe(false);
  });

  test('its sent changes leave storage', async () => {
    const taskId = await app.addTask({ title: 'Leak' });
    await app.waitUntilSent();
    await applyModules([]);
    expect(getStoredText()).not.toContain(taskId);
  });

  test('its unsent changes stay whole', async () => {
    app.device.setOnline(false);
    const photoId = await app.addPhoto(await createPlainJpeg());
    await app.addTask({ title: 'Leak', photoIds: [photoId] });
    await applyModules([]);
    await app.restart();
    app.device.setOnline(true);
    await app.waitUntilSent();
    expect(await ownerClient.listAllItems(taskRoutes.list)).toMatchObject([
      { title: 'Leak', photoIds: [photoId] },
    ]);
  });
});

describe.each([
  ['attention', homeRoutes.listAttentionItems],
  ['reminder', reminderRoutes.listUpcomingItems],
])('the stored %s list', (_name, route) => {
  beforeEach(async () => {
    const date = getCalendarDate(server.clock.getTime(), site.timeZone);
    await insertRecords(server.services.db, site, [
      { type: 'task', title: 'Leaking tap', columns: { dueDate: date } },
      { type: 'schedule', title: 'Boiler service', date },
    ]);
    await fetchRecord(route);
    expect(getStoredText()).toContain('Boiler service');
  });

  test('loses only the items of a lost module', async () => {
    await applyModules(['tasks']);
    expect(getStoredText()).not.toContain('Boiler service');
    expect(getStoredText()).toContain('Leaking tap');
  });

  test('loses the items of a lost site', async () => {
    await reconcileSites(app.device, app.account, []);
    expect(getStoredText()).not.toMatch(/Boiler service|Leaking tap/);
  });
});

describe.each([
  ['chat', assistantRoutes.listMessages, {}],
  ['search', searchRoutes.search, { text: 'leak' }],
])('a cached %s response', (_name, route, query) => {
  test.each([
    ['is removed when a module is lost', ['assistant'], 0],
    ['stays when a module is gained', ['assistant', 'tasks', 'issues'], 1],
  ])('%s', async (_outcome, modules, expectedCount) => {
    await applyModules(['assistant', 'tasks']);
    const { queryClient } = app.account;
    const { queryKey } = createRouteQuery(
      { ...app.account, siteId: site.id },
      route,
      { query },
    );
    queryClient.setQueryData(queryKey, { body: {} });
    await applyModules(modules);
    expect(queryClient.getQueriesData({ queryKey })).toHaveLength(
      expectedCount,
    );
  });
});

describe('a missing record', () => {
  test.each([
    ['deleted', documentRoutes.delete, undefined],
    ['made owner-only', documentRoutes.update, { isOwnerOnly: true }],
  ])(
    'a document that was %s leaves storage with the next list',
    async (_name, route, body) => {
      const { record, copy } = await createStoredDocument();
      await ownerClient.callRoute(route, { record, body });
      await fetchList(documentRoutes.list);
      expect(await hasFile(copy)).toBe(false);
      expect(getStoredText()).not.toContain('Boiler manual');
    },
  );

  test('a document that answers 404 leaves storage', async () => {
    const { record, copy } = await createStoredDocument();
    await ownerClient.callRoute(documentRoutes.delete, { record });
    await fetchRecord(documentRoutes.get, { documentId: record.id });
    expect(await hasFile(copy)).toBe(false);
    expect(getStoredText()).not.toContain('Boiler manual');
  });

  test('a document on a page that is not loaded stays', async () => {
    const { copy } = await createStoredDocument();
    await createStoredDocument();
    await fetchList(documentRoutes.list, { limit: 1 });
    expect(await hasFile(copy)).toBe(true);
  });

  test('the PDF of an unlisted walkthrough is removed', async () => {
    const copy = await storeWalkthroughPdf();
    await fetchList(walkthroughRoutes.list);
    expect(await hasFile(copy)).toBe(false);
  });

  test('a photo that leaves the log is removed', async () => {
    const record = await uploadPhoto();
    const copy = await loadPhoto(record.id);
    await fetchList(photoRoutes.list);
    await ownerClient.callRoute(photoRoutes.delete, { record });
    await fetchList(photoRoutes.list);
    expect(await hasFile(copy)).toBe(false);
  });

  test('a photo that moves to a later page stays', async () => {
    const copy = await loadPhoto((await uploadPhoto()).id);
    await uploadPhoto();
    await fetchList(photoRoutes.list, { limit: 2 });
    await uploadPhoto();
    await fetchList(photoRoutes.list, { limit: 2 });
    expect(await hasFile(copy)).toBe(true);
  });

  test('a photo that leaves a filtered list stays', async () => {
    const record = await uploadPhoto({ unit: '4B' });
    const copy = await loadPhoto(record.id);
    await fetchList(photoRoutes.list, { unit: '4B' });
    await ownerClient.callRoute(photoRoutes.update, {
      record,
      body: { unit: null },
    });
    await fetchList(photoRoutes.list, { unit: '4B' });
    expect(await hasFile(copy)).toBe(true);
  });

  test('an unsent photo that answers 404 stays', async () => {
    app.device.setOnline(false);
    const photoId = await app.addPhoto(await createPlainJpeg());
    const copy = await loadPhoto(photoId);
    await fetchRecord(photoRoutes.get, { photoId });
    expect(await hasFile(copy)).toBe(true);
  });
});

test('a file that is loading when the cache is cleared is removed when it arrives', async () => {
  const key = { siteId: site.id, name: 'late.jpg' };
  const cachedFile = await app.account.fileCache.loadFile(
    key,
    async destination => {
      await new Promise(setImmediate);
      await app.account.clearCache();
      await app.device.files.writeBytes(destination, Buffer.from('pixels'));
    },
  );

  await expect(
    waitUntil(async () => !(await hasFile(cachedFile))),
  ).resolves.toBe(true);
});
