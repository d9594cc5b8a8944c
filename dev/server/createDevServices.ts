import { connectDatabase } from '../../server/src/db/database';
import { createLogger } from '../../server/src/http/logging';
import type { Clock } from '../../server/src/services/clock';
import { deriveServerKeys } from '../../server/src/services/crypto/serverKeys';
import { createJobQueue } from '../../server/src/services/jobs/jobQueue';
import { createSmtpMailer } from '../../server/src/services/mail/mailer';
import { createOcrPool } from '../../server/src/services/ocr/ocrPool';
import { createDocumentPool } from '../../server/src/services/documents/documentPool';
import type { ServerServices } from '../../server/src/services/serverServices';
import { createDirectoryStorage } from '../../server/src/services/storage/directoryStorage';
import { createLocalStoreClient } from './localStoreClient';

export interface DevServiceOptions {
  databaseUrl: string;
  storageDirectory: string;
  smtpUrl: string;
  clock: Clock;
}

/** The services of the dev server and of tests. */
export async function createDevServices(
  options: DevServiceOptions,
  overrides: Partial<ServerServices> = {},
): Promise<ServerServices> {
  const db = connectDatabase(options.databaseUrl);
  const logger =
    overrides.logger ?? createLogger(process.env.LOG_LEVEL ?? 'warn');
  return {
    publicUrl: 'http://127.0.0.1:4000',
    clock: options.clock,
    db,
    jobs: createJobQueue(db, logger),
    keys: await deriveServerKeys('development-only'),
    logger,
    mailer: createSmtpMailer(
      options.smtpUrl,
      'Siteroll <no-reply@siteroll.example>',
    ),
    storage: await createDirectoryStorage(options.storageDirectory),
    documentParser: createDocumentPool(logger),
    stores: new Map([['local', createLocalStoreClient(options.clock)]]),
    textRecognizer: createOcrPool(),
    ...overrides,
  };
}
