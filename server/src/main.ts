import { parseConfig, type Config } from './config';
import { exitWithError, openDatabase } from './entryPoint';
import { createLogger } from './http/logging';
import { runTextExtraction } from './modules/search/extraction/runTextExtraction';
import { systemClock } from './services/clock';
import { deriveServerKeys } from './services/crypto/serverKeys';
import { createJobQueue } from './services/jobs/jobQueue';
import { createSmtpMailer } from './services/mail/mailer';
import { createModelClient } from './services/model/modelConfig';
import { createOcrPool } from './services/ocr/ocrPool';
import { createDocumentPool } from './services/documents/documentPool';
import type { ServerServices } from './services/serverServices';
import { createStorage } from './services/storage/storageConfig';
import { createStoreClients } from './services/stores/storeConfig';
import { startServer } from './startServer';

async function createServices(config: Config): Promise<ServerServices> {
  const db = await openDatabase(config);
  const logger = createLogger(config.LOG_LEVEL);
  return {
    publicUrl: config.PUBLIC_URL,
    trustedProxies: config.TRUSTED_PROXIES,
    clock: systemClock,
    db,
    jobs: createJobQueue(db, logger),
    keys: await deriveServerKeys(config.SECRET_KEY),
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    model: createModelClient(config),
    documentParser: createDocumentPool(logger),
    storage: await createStorage(config),
    stores: createStoreClients(config),
    textRecognizer: createOcrPool(),
    runTextExtraction,
  };
}

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const services = await createServices(config);
  const server = await startServer(services, {
    host: config.HOST,
    port: config.PORT,
  });
  // The listeners stay, because npm forwards a signal that the process group has already received.
  const signal = await new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
  services.logger.info({ signal }, 'Shutting down');
  await server.stop();
}

runServer().catch(exitWithError);
