import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createAdjustableClock } from '../../dev/server/adjustableClock';
import { createDevServices } from '../../dev/server/createDevServices';
import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/server/databases';
import { createFactories } from '../../dev/server/factories';
import { createHttpClient } from '../../dev/server/httpClient';
import { startMailbox } from '../../dev/server/mailbox';
import type { ServerServices } from '../../server/src/services/serverServices';
import { createBaseContext, startServer } from '../../server/src/startServer';

export async function createTestDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    devDatabaseUrl,
    `siteroll_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/**
 * The real server on a free port, with its own database, storage directory and SMTP mailbox.
 * `prepareData` runs on the empty database, before the server migrates it.
 */
export async function startTestServer(
  overrides: Partial<ServerServices> = {},
  prepareData?: (services: ServerServices) => Promise<void>,
) {
  const databaseUrl = await createTestDatabase();
  const mailbox = await startMailbox();
  const options = {
    databaseUrl,
    storageDirectory: await mkdtemp(path.join(tmpdir(), 'siteroll-test-')),
    smtpUrl: mailbox.smtpUrl,
    clock: createAdjustableClock(),
  };
  let services = await createDevServices(options, overrides);
  await prepareData?.(services);
  let runningServer = await startServer(services, {
    host: '127.0.0.1',
    port: 0,
  });
  const { url } = runningServer;
  const createContext = () => createBaseContext(services);

  return {
    ...options,
    ...createFactories(url, createContext),
    url,
    mailbox,
    createContext,
    anonymous: createHttpClient(url),
    get services() {
      return services;
    },
    /** Keeps the address, database and files. */
    async restart(nextOverrides = overrides) {
      await runningServer.stop();
      services = await createDevServices(options, nextOverrides);
      runningServer = await startServer(services, {
        host: '127.0.0.1',
        port: Number(new URL(url).port),
      });
    },
    async stop() {
      await runningServer.stop();
      await mailbox.close();
      await dropDatabase(options.databaseUrl);
      await rm(options.storageDirectory, { recursive: true });
    },
  };
}
