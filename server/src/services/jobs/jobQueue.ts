import type { FastifyBaseLogger } from 'fastify';
import pTimeout from 'p-timeout';
import PgBoss from 'pg-boss';
import type { Database, PooledDatabase } from '../../db/database';
import type { BaseContext } from '../../http/routeHandler';
import { startWorker } from './startWorker';

/** A job can run more than once, so `runJob` must be idempotent. */
export interface Job<Payload extends object = object> {
  name: string;
  /** A cron expression in UTC, for a recurring job. */
  cron?: string;
  /** Enqueues the job each time that an instance starts. */
  runsAtStart?: boolean;
  options?: PgBoss.RetryOptions & PgBoss.ExpirationOptions;
  runJob(context: BaseContext, payload: Payload): Promise<void>;
}

export interface JobQueue {
  /** With a transaction as `db`, the job exists only if the transaction commits. */
  enqueueJob<Payload extends object>(
    db: Database,
    job: Job<Payload>,
    payload: Payload,
    options?: PgBoss.JobOptions,
  ): Promise<void>;
  startWorkers(jobs: Job[], createContext: () => BaseContext): Promise<void>;
  stopWorkers(): Promise<void>;
}

/** A job that is still running then is retried when it expires. */
const SHUTDOWN_TIMEOUT_MS = 30_000;

const defaultOptions = {
  retryLimit: 12,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 300,
};

function createExecutor(db: Database): PgBoss.Db {
  return { executeSql: (text, values) => db.$client.query(text, values) };
}

export function createJobQueue(
  pooledDb: PooledDatabase,
  logger: FastifyBaseLogger,
): JobQueue {
  const boss = new PgBoss({ db: createExecutor(pooledDb) });
  boss.on('error', error => logger.error({ err: error }, 'Job queue failed'));
  const stopFunctions: (() => Promise<void>)[] = [];

  return {
    async enqueueJob(db, job, payload, options) {
      await boss.send(job.name, payload, {
        ...defaultOptions,
        ...job.options,
        ...options,
        db: createExecutor(db),
      });
    },
    async startWorkers(jobs, createContext) {
      await boss.start();
      for (const job of jobs) {
        await boss.createQueue(job.name);
      }
      for (const job of jobs) {
        stopFunctions.push(
          startWorker({
            boss,
            logger,
            jobName: job.name,
            runJob: payload => job.runJob(createContext(), payload),
          }),
        );
        const options = { ...defaultOptions, ...job.options };
        if (job.cron) {
          await boss.schedule(job.name, job.cron, {}, options);
        }
        if (job.runsAtStart) {
          await boss.send(job.name, {}, options);
        }
      }
    },
    async stopWorkers() {
      await pTimeout(Promise.all(stopFunctions.map(stop => stop())), {
        milliseconds: SHUTDOWN_TIMEOUT_MS,
        fallback: () => logger.warn('Stopping with a job in progress'),
      });
      await boss.stop();
    },
  };
}
