import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import type { Database, PooledDatabase } from '../../db/database';
import type { BaseContext } from '../../http/routeHandler';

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

  async function startWorker(
    job: Job,
    createContext: () => BaseContext,
  ): Promise<void> {
    const workerId: string = await boss.work<object>(
      job.name,
      { pollingIntervalSeconds: 1 },
      async ([queuedJob]) => {
        try {
          await job.runJob(createContext(), queuedJob?.data ?? {});
        } catch (error) {
          logger.error({ err: error, job: job.name }, 'Job failed');
          // pg-boss stores the thrown error, and the original can quote user data.
          throw new Error(
            `Job ${job.name} failed; the server log has the cause`,
          );
        } finally {
          // Fetch the next job without waiting for the polling interval.
          boss.notifyWorker(workerId);
        }
      },
    );
  }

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
        await startWorker(job, createContext);
        const options = { ...defaultOptions, ...job.options };
        if (job.cron) {
          await boss.schedule(job.name, job.cron, {}, options);
        }
        if (job.runsAtStart) {
          await boss.send(job.name, {}, options);
        }
      }
    },
    stopWorkers: () => boss.stop(),
  };
}
