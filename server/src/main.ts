import { parseConfig, type Config } from './config';
import { connectDatabase } from './db/database';
import { createLogger } from './http/logging';
import { systemClock } from './services/clock';
import { deriveServerKeys } from './services/crypto/serverKeys';
import { createJobQueue } from './services/jobs/jobQueue';
import { createSmtpMailer } from './services/mail/mailer';
import { createModelClient } from './services/model/modelConfig';
import { createOcrPool } from './services/ocr/ocrPool';
import { createPdfPool } from './services/pdf/pdfPool';
import type { ServerServices } from './services/serverServices';
import { createDirectoryStorage } from './services/storage/directoryStorage';
import { startServer } from './startServer';

async function createServices(config: Config): Promise<ServerServices> {
  const db = connectDatabase(config.DATABASE_URL);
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
    storage: await createDirectoryStorage(config.STORAGE_DIRECTORY),
    pdfParser: createPdfPool(logger),
    textRecognizer: createOcrPool(),
  };
}

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await startServer(await createServices(config), {
    host: config.HOST,
    port: config.PORT,
  });
  await new Promise(resolve => {
    process.once('SIGTERM', resolve);
    process.once('SIGINT', resolve);
  });
  await server.stop();
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
