import { inventoryRoutes } from '@siteroll/core/contracts/inventory';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { startFaultProxy } from '../../helpers/faultProxy';
import { startHeadlessApp } from '../../helpers/headlessApp';
import { createPlainJpeg } from '../../helpers/testImages';
import { waitUntil } from '../../helpers/waitUntil';

export const CHANGES_PER_ROUND = 4;

const CHANGES_BETWEEN_FAULTS = 20;
const DROPPED_RESPONSE_PERCENT = 15;
const APPLICATION_NAME = 'faulty_server';

async function forkServer({ databaseUrl, storageDirectory, smtpUrl }, proxy) {
  const namedUrl = new URL(databaseUrl);
  namedUrl.searchParams.set('application_name', APPLICATION_NAME);
  const options = JSON.stringify({
    databaseUrl: namedUrl,
    storageDirectory,
    smtpUrl,
  });
  const serverProcess = fork(
    path.join(__dirname, 'serverProcess.ts'),
    [options],
    { execArgv: ['--import', 'tsx'] },
  );
  [proxy.targetUrl] = await once(serverProcess, 'message');
  return serverProcess;
}

async function queueRound(app, itemId, roundIndex) {
  const photoId = await app.addPhoto(await createPlainJpeg());
  const taskId = await app.addTask({ title: 'Created', photoIds: [photoId] });
  await app.updateTask(taskId, { title: `Edited ${roundIndex}` });
  await app.submitChange(inventoryRoutes.adjust, {
    type: 'update',
    id: itemId,
    params: { itemId },
    body: { delta: 1 },
  });
  return { id: taskId, title: `Edited ${roundIndex}`, photoId };
}

/**
 * Sends `roundCount` rounds of changes through the outbox to a second server process on the database of `server`,
 * while responses are dropped, storage fails, database connections are terminated and the process is killed.
 */
export async function runFaultScenario(server, roundCount) {
  const owner = await server.createUser();
  const site = await server.createSite(owner);
  const item = await owner.callRoute(inventoryRoutes.create, {
    params: { siteId: site.id },
    body: { name: 'Soap' },
  });
  const proxy = await startFaultProxy(server.url);
  const percentiles = fc.sample(fc.noBias(fc.nat(99)), {
    seed: 7,
    numRuns: 1000,
  });
  let responseCount = 0;
  proxy.shouldDropResponse = () =>
    percentiles[responseCount++ % percentiles.length] <
    DROPPED_RESPONSE_PERCENT;

  const app = await startHeadlessApp(proxy.url, owner, site);
  app.device.setOnline(false);
  const expectedTasks = [];
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    expectedTasks.push(await queueRound(app, item.id, roundIndex));
  }

  async function waitForProgress() {
    const targetCount = Math.max(
      0,
      app.listQueuedChanges().length - CHANGES_BETWEEN_FAULTS,
    );
    await waitUntil(
      () => app.listQueuedChanges().length <= targetCount,
      90_000,
    );
  }

  let serverProcess = await forkServer(server, proxy);
  try {
    app.device.setOnline(true);
    await waitForProgress();
    while (app.listQueuedChanges().length > 0) {
      await server.services.db.execute(
        sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = ${APPLICATION_NAME}`,
      );
      await waitForProgress();
      serverProcess.kill('SIGKILL');
      serverProcess = await forkServer(server, proxy);
      // The retry delays grew while the process was starting.
      app.account.sender.sendWithoutDelay();
      await waitForProgress();
    }
  } finally {
    serverProcess.kill('SIGKILL');
    await app.stop();
    await proxy.close();
  }
  return { site, expectedTasks };
}
