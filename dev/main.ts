import { homedir } from 'node:os';
import path from 'node:path';
import { systemClock } from '../server/src/services/clock';
import { runTextExtraction } from '../server/src/modules/search/extraction/runTextExtraction';
import {
  createModelClient,
  modelConfigSchema,
} from '../server/src/services/model/modelConfig';
import { startServer } from '../server/src/startServer';
import { seedEmptyDatabase } from './demo/seedEmptyDatabase';
import logins from './logins.json';
import { createDevToolsPlugin } from './preview/devToolsPlugin';
import { startDevPreview } from './preview/previewServer';
import { createDevServices } from './server/createDevServices';
import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  getDatabaseName,
} from './server/databases';
import { startMailbox } from './server/mailbox';
import { StubModel } from './server/stubModel';

const API_PORT = Number(process.env.API_PORT ?? 4000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);

function exitWithDatabaseHelp(error: Error & { code?: string }): never {
  console.error(
    `Cannot use PostgreSQL at ${new URL(devDatabaseUrl).host}: ${error.message || error.code}`,
  );
  console.error(
    'Start PostgreSQL 15 or later, or set DATABASE_URL=postgres://user:password@host:5432/siteroll_dev',
  );
  process.exit(1);
}

async function runDevServer(): Promise<void> {
  await createDatabaseIfMissing(devDatabaseUrl).catch(exitWithDatabaseHelp);
  const mailbox = await startMailbox();
  // The database outlives a checkout, so its files are stored outside the checkout too.
  const storageDirectory = path.join(
    homedir(),
    '.siteroll',
    getDatabaseName(devDatabaseUrl),
  );
  const options = {
    databaseUrl: devDatabaseUrl,
    storageDirectory,
    smtpUrl: mailbox.smtpUrl,
  };
  await seedEmptyDatabase(options);

  const model =
    createModelClient(modelConfigSchema.parse(process.env)) ?? new StubModel();
  const services = await createDevServices(
    { ...options, clock: systemClock },
    { model, runTextExtraction },
  );
  const server = await startServer(services, {
    host: '127.0.0.1',
    port: API_PORT,
  });
  await startDevPreview(server.url, PREVIEW_PORT, [
    createDevToolsPlugin(mailbox),
  ]);

  console.log(
    `Preview  http://127.0.0.1:${PREVIEW_PORT}\nAPI      ${server.url}\nFiles    ${storageDirectory}`,
  );
  console.table(logins);
}

void runDevServer();
