import { photoRoutes } from '@siteroll/core/contracts/photos';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createI18n } from '../../src/i18n/createI18n';
import { openAccount } from '../../src/services/account';
import { buildRequest } from '../../src/services/api/apiClient';
import { loadAppServices } from '../../src/services/appServices';
import { createNodeDevice } from './nodeDevice';
import { waitUntil } from './waitUntil';

/** The app's real session, API client, outbox and cache, signed in as `user`, with no screens. */
export async function startHeadlessApp(serverUrl, user, site) {
  const device = createNodeDevice(
    serverUrl,
    await mkdtemp(path.join(tmpdir(), 'siteroll-device-')),
  );
  const services = await loadAppServices(device, createI18n());
  await services.sessionStore.getState().saveSession(user.session);

  const app = {
    device,
    sessionStore: services.sessionStore,
    account: await openAccount(services, user.id),

    submitChange(route, { type, id, params, ...input }) {
      return app.account.outbox.addChange({
        siteId: site.id,
        label: route.summary,
        effects: [{ collection: 'records', type, record: { id }, fields: {} }],
        request: buildRequest(route, {
          ...input,
          params: { ...params, siteId: site.id },
        }),
      });
    },
    async addPhoto(bytes) {
      const id = randomUUID();
      const file = { area: 'temporary', path: id };
      await device.files.writeBytes(file, bytes);
      await app.submitChange(photoRoutes.upload, {
        type: 'insert',
        id,
        body: { id },
        file: { file, name: 'photo.jpg', mimeType: 'image/jpeg' },
      });
      return id;
    },
    async addTask(fields) {
      const id = randomUUID();
      await app.submitChange(taskRoutes.create, {
        type: 'insert',
        id,
        body: { id, ...fields },
      });
      return id;
    },
    updateTask: (id, body) =>
      app.submitChange(taskRoutes.update, {
        type: 'update',
        id,
        params: { taskId: id },
        body,
      }),
    listQueuedChanges: () => app.account.outbox.listQueuedChanges(),
    waitUntilSent: timeoutMs =>
      waitUntil(() => app.listQueuedChanges().length === 0, timeoutMs),

    /** Reloads the account from storage, as a restart or a sign-in does. */
    async restart(nextUser = user) {
      await services.sessionStore.getState().saveSession(nextUser.session);
      await app.account.closeAccount();
      app.account = await openAccount(services, nextUser.id);
    },
    async stop() {
      await app.account.closeAccount();
      await rm(device.rootDirectory, { recursive: true, force: true });
    },
  };
  return app;
}
