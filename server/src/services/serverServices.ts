import type { FastifyBaseLogger } from 'fastify';
import type { PooledDatabase } from '../db/database';
import type { Clock } from './clock';
import type { ServerKeys } from './crypto/serverKeys';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './mail/mailer';
import type { ModelClient } from './model/modelClient';
import type { TextRecognizer } from './ocr/textRecognizer';
import type { DocumentParser } from './documents/documentParser';
import type { FileStorage } from './storage/fileStorage';
import type { StoreClients } from './stores/storeClient';

/** What an entry point passes to the server. */
export interface ServerServices {
  /** The address at which phones reach this server, with no trailing slash. */
  publicUrl: string;
  /** The addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted, separated by commas. */
  trustedProxies?: string;
  clock: Clock;
  db: PooledDatabase;
  jobs: JobQueue;
  keys: ServerKeys;
  logger: FastifyBaseLogger;
  mailer: Mailer;
  /** Absent when no model server is configured. */
  model?: ModelClient;
  documentParser: DocumentParser;
  storage: FileStorage;
  stores: StoreClients;
  textRecognizer: TextRecognizer;
  /** Runs in the background until `signal` aborts. Without it, the text of photos and documents stays queued. */
  runTextExtraction?(
    services: ServerServices,
    signal: AbortSignal,
  ): Promise<void>;
}
