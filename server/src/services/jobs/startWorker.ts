import type { FastifyBaseLogger } from 'fastify';
import { setTimeout } from 'node:timers/promises';
import pTimeout from 'p-timeout';
import type PgBoss from 'pg-boss';

const POLLING_INTERVAL_MS = 1_000;

interface WorkerOptions {
  boss: PgBoss;
  logger: FastifyBaseLogger;
  jobName: string;
  runJob(payload: object): Promise<void>;
}

/** Resolves with false if the queue is empty. */
async function runNextJob({
  boss,
  logger,
  jobName,
  runJob,
}: WorkerOptions): Promise<boolean> {
  const [queuedJob] = await boss.fetch<object | null>(jobName);
  if (!queuedJob) {
    return false;
  }
  try {
    await pTimeout(runJob(queuedJob.data ?? {}), {
      milliseconds: queuedJob.expireInSeconds * 1000,
    });
    await boss.complete(jobName, queuedJob.id);
  } catch (error) {
    logger.error({ err: error, job: jobName }, 'Job failed');
    // The error is not stored with the job, because it can quote user data.
    await boss.fail(jobName, queuedJob.id);
  }
  return true;
}

async function runWorker(
  options: WorkerOptions,
  signal: AbortSignal,
): Promise<void> {
  const { logger, jobName } = options;
  while (!signal.aborted) {
    const hasRunJob = await runNextJob(options).catch((error: unknown) => {
      logger.error({ err: error, job: jobName }, 'Job queue failed');
      return false;
    });
    if (!hasRunJob) {
      // An abort rejects the timer.
      await setTimeout(POLLING_INTERVAL_MS, null, { signal }).catch(() => null);
    }
  }
}

/**
 * Returns the function that stops the worker after its current job. `boss.work` is not used: it does not
 * await the query that records a job's result, so a database outage or a shutdown ends the process.
 */
export function startWorker(options: WorkerOptions): () => Promise<void> {
  const controller = new AbortController();
  const worker = runWorker(options, controller.signal);
  return () => {
    controller.abort();
    return worker;
  };
}
