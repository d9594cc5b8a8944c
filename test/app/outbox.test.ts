import { authRoutes } from '@siteroll/core/contracts/auth';
import { issueRoutes } from '@siteroll/core/contracts/issues';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { addDays } from 'date-fns/addDays';
import { randomUUID } from 'node:crypto';
import { rename } from 'node:fs/promises';
import { createI18n } from '../../src/i18n/createI18n';
import { loadAppServices } from '../../src/services/appServices';
import { reconcileSites } from '../../src/services/reconcileSites';
import { startFaultProxy } from '../helpers/faultProxy';
import { startHeadlessApp } from '../helpers/headlessApp';
import { createPlainJpeg } from '../helpers/testImages';
import { startTestServer } from '../helpers/testServer';
import { waitUntil } from '../helpers/waitUntil';

let server, proxy, owner, site, app, jpegBytes;

beforeAll(async () => {
  server = await startTestServer();
  jpegBytes = await createPlainJpeg();
});
beforeEach(async () => {
  server.clock.resetTime();
  owner = await server.createUser();
  site = await server.createSite(owner);
  proxy = await startFaultProxy(server.url);
  app = await startHeadlessApp(proxy.url, owner, site);
});
afterEach(async () => {
  await app.stop();
  await proxy.close();
});
afterAll(() => server.stop());

async function listRecords(route) {
  return (await owner.callRoute(route, { params: { siteId: site.id } })).items;
}
const listPhotoIds = async () =>
  (await listRecords(photoRoutes.list)).map(photo => photo.id).sort();
const waitForRejection = () =>
  waitUntil(() => app.listQueuedChanges().find(change => change.rejection));
const advanceServerClock = dayCount =>
  server.clock.setTime(addDays(new Date(), dayCount));

async function addPhotosOffline(photoCount) {
  app.device.setOnline(false);
  return (
    await Promise.all(
      Array.from({ length: photoCount }, () => app.addPhoto(jpegBytes)),
    )
  ).sort();
}

async function restoreConnection() {
  app.device.setOnline(true);
  await app.waitUntilSent();
}

describe('delivery', () => {
  test('a response lost after the commit leaves one photo and one task', async () => {
    const seenKeys = new Set();
    proxy.shouldDropResponse = ({ headers }) => {
      const isFirstAttempt = !seenKeys.has(headers['idempotency-key']);
      seenKeys.add(headers['idempotency-key']);
      return isFirstAttempt;
    };
    const photoId = await app.addPhoto(jpegBytes);
    await app.addTask({ title: 'Leak', photoIds: [photoId] });
    await app.waitUntilSent();
    expect(await listPhotoIds()).toEqual([photoId]);
    expect(await listRecords(taskRoutes.list)).toMatchObject([
      { photoIds: [photoId] },
    ]);
  });

  test('a request that stalls on a lost connection is repeated on reconnection', async () => {
    proxy.shouldStallRequest = () => proxy.requestLines.length === 1;
    await app.addTask({ title: 'Leak' });
    await waitUntil(() => proxy.requestLines.length === 1);
    app.device.setOnline(false);
    await restoreConnection();
    expect(await listRecords(taskRoutes.list)).toHaveLength(1);
  });

  test('edits of one record arrive in order', async () => {
    app.device.setOnline(false);
    const taskId = await app.addTask({ title: 'First' });
    await app.updateTask(taskId, { title: 'Second' });
    await app.updateTask(taskId, { title: 'Third' });
    await app.restart();
    await restoreConnection();
    expect(await listRecords(taskRoutes.list)).toMatchObject([
      { title: 'Third' },
    ]);
  });

  test('an accepted upload leaves no file in the outbox', async () => {
    await addPhotosOffline(1);
    await restoreConnection();
    await waitUntil(
      () => app.account.sender.store.getState().sendingChanges.length === 0,
    );
    expect(
      await app.device.files.listDirectory({
        area: 'persistent',
        path: `outbox/${owner.id}`,
      }),
    ).toEqual([]);
  });
});

describe('storage', () => {
  test('a photo uploads after a restart with cleared cache and temporary directories', async () => {
    const photoIds = await addPhotosOffline(1);
    await app.device.files.removePath({ area: 'cache', path: '' });
    await app.device.files.removePath({ area: 'temporary', path: '' });
    await app.restart();
    await restoreConnection();
    expect(await listPhotoIds()).toEqual(photoIds);
  });

  test('a photo uploads after an upgrade moves the storage directory', async () => {
    const photoIds = await addPhotosOffline(1);
    await rename(app.device.rootDirectory, `${app.device.rootDirectory}-moved`);
    app.device.rootDirectory += '-moved';
    await app.restart();
    await restoreConnection();
    expect(await listPhotoIds()).toEqual(photoIds);
  });

  test('five pending uploads wait for their own account', async () => {
    const photoIds = await addPhotosOffline(5);
    await app.restart(await server.createMember(site));
    expect(app.listQueuedChanges()).toEqual([]);
    await app.restart(owner);
    await restoreConnection();
    expect(await listPhotoIds()).toEqual(photoIds);
  });

  test('a change that cannot be stored is reported and not sent', async () => {
    app.device.keyValueStore.setItem = () =>
      Promise.reject(new Error('Disk full'));
    await expect(app.addTask({ title: 'Leak' })).rejects.toThrow('Disk full');
    expect(app.listQueuedChanges()).toEqual([]);
    expect(proxy.requestLines).toEqual([]);
  });

  test('10,000 fetched photo records reopen, with no stored value over 1 MB', async () => {
    const queryKey = [owner.id, site.id, { path: '/photos' }];
    const createPage = () =>
      Array.from({ length: 200 }, () => ({
        id: randomUUID(),
        caption: '漏'.repeat(500),
      }));
    const pages = Array.from({ length: 50 }, createPage);
    await app.account.queryClient.fetchQuery({
      queryKey,
      queryFn: () => ({ pages, pageParams: [...pages.keys()] }),
    });
    await app.restart();
    expect(app.account.queryClient.getQueryData(queryKey).pages[0]).toEqual(
      pages[0],
    );
    expect(
      Math.max(
        ...[...app.device.entries.values()].map(value =>
          Buffer.byteLength(value),
        ),
      ),
    ).toBeLessThan(1_000_000);
  });
});

describe('rejection', () => {
  test('a rejected change blocks its dependents and nothing else', async () => {
    const photoId = await app.addPhoto(Buffer.from('not an image'));
    await app.addTask({ title: 'Dependent', photoIds: [photoId] });
    await app.addTask({ title: 'Unrelated' });
    await waitForRejection();
    await waitUntil(() => app.listQueuedChanges().length === 2);
    expect(await listRecords(taskRoutes.list)).toMatchObject([
      { title: 'Unrelated' },
    ]);
  });

  test('discarding a rejected photo sends its task without it', async () => {
    const photoId = await app.addPhoto(Buffer.from('not an image'));
    await app.addTask({ title: 'Leak', photoIds: [photoId] });
    await app.account.outbox.discardChange(await waitForRejection());
    await app.waitUntilSent();
    expect(await listRecords(taskRoutes.list)).toMatchObject([
      { title: 'Leak', photoIds: [] },
    ]);
  });

  test('a task whose photo was deleted meanwhile is sent with its other photo', async () => {
    const photoIds = await addPhotosOffline(2);
    await restoreConnection();
    await owner.callRoute(photoRoutes.delete, {
      params: { siteId: site.id, photoId: photoIds[0] },
    });
    await app.addTask({ title: 'Leak', photoIds });
    await app.waitUntilSent();
    expect(await listRecords(taskRoutes.list)).toMatchObject([
      { title: 'Leak', photoIds: [photoIds[1]] },
    ]);
  });

  test('an issue whose photo no longer exists keeps its text', async () => {
    const id = randomUUID();
    const body = { id, title: 'Leak', description: 'Since Monday' };
    await app.submitChange(issueRoutes.create, {
      type: 'insert',
      id,
      body: { ...body, photoIds: [randomUUID()] },
    });
    await app.waitUntilSent();
    expect(await listRecords(issueRoutes.list)).toMatchObject([
      { ...body, photoIds: [] },
    ]);
  });

  test('a rejected edit of the site does not block its records', async () => {
    await app.submitChange(siteRoutes.update, {
      type: 'update',
      id: site.id,
      body: { name: '' },
    });
    await app.addTask({ title: 'Leak' });
    await waitUntil(() => app.listQueuedChanges().length === 1);
    expect(await listRecords(taskRoutes.list)).toHaveLength(1);
  });

  test('an upload whose file is missing is rejected', async () => {
    await addPhotosOffline(1);
    await app.device.files.removePath(
      app.listQueuedChanges()[0].request.upload.file,
    );
    app.device.setOnline(true);
    expect((await waitForRejection()).rejection.code).toBe('file_missing');
  });

  test('a change that a lapsed site rejects is sent after renewal', async () => {
    advanceServerClock(31);
    await app.addTask({ title: 'Leak' });
    expect((await waitForRejection()).rejection.code).toBe('site_lapsed');
    server.clock.resetTime();
    await reconcileSites(app.device, app.account, [
      { id: site.id, subStatus: 'active' },
    ]);
    await app.waitUntilSent();
    expect(await listRecords(taskRoutes.list)).toHaveLength(1);
  });

  test('losing a site removes its data from the phone, except unsent uploads', async () => {
    await addPhotosOffline(1);
    await app.addTask({ title: 'Leak' });
    await app.account.state
      .getState()
      .saveValue(`${site.id}/drafts`, ['draft']);
    await app.account.queryClient.fetchQuery({
      queryKey: [owner.id, site.id, {}],
      queryFn: () => 'response',
    });
    await reconcileSites(app.device, app.account, []);
    const [upload] = app.listQueuedChanges();
    expect(upload.request.upload).toBeDefined();
    expect([...app.device.entries.keys()]).toEqual([
      `outbox/${owner.id}/${upload.id}`,
    ]);
  });
});

describe('session', () => {
  test('three uploads that get 401 together share one refresh', async () => {
    const photoIds = await addPhotosOffline(3);
    advanceServerClock(1);
    await restoreConnection();
    expect(
      proxy.requestLines.filter(line => line === 'POST /auth/refresh'),
    ).toHaveLength(1);
    expect(await listPhotoIds()).toEqual(photoIds);
  });

  test('a lost refresh response signs nobody out', async () => {
    proxy.shouldDropResponse = ({ url }) =>
      url === '/auth/refresh' && proxy.requestLines.length === 2;
    advanceServerClock(1);
    await app.addTask({ title: 'Leak' });
    await app.waitUntilSent();
    expect(app.sessionStore.getState().session.user.id).toBe(owner.id);
  });

  test('a sign-out while refreshed tokens are being stored takes effect', async () => {
    const { saveSession, clearSession } = app.sessionStore.getState();
    await Promise.all([saveSession(owner.session), clearSession()]);
    expect(app.sessionStore.getState().session).toBeNull();
    expect(await app.device.keychain.readSecret()).toBeNull();
  });

  test('a start with no session removes the cache that an interrupted sign-out left', async () => {
    app.account.queryClient.setQueryData([owner.id, site.id, {}], 'response');
    await app.sessionStore.getState().clearSession();
    await loadAppServices(app.device, createI18n());
    expect([...app.device.entries.keys()]).toEqual([]);
  });

  test('a revoked session signs out and keeps the queue', async () => {
    await server.anonymous.callRoute(authRoutes.signOut, {
      body: owner.session,
    });
    await app.addTask({ title: 'Leak' });
    await waitUntil(() => app.sessionStore.getState().session === null);
    expect(app.listQueuedChanges().map(change => change.rejection)).toEqual([
      undefined,
    ]);
  });
});
