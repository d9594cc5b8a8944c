import { setTimeout } from 'node:timers/promises';
import type { ServerServices } from '../../../services/serverServices';
import {
  releaseTask,
  saveExtractedText,
  type ExtractionTask,
} from './extractionQueue';
import {
  createExtractionScheduler,
  type ExtractionScheduler,
} from './extractionScheduler';
import { extractText } from './extractText';

const POLL_INTERVAL_MS = 1_000;

async function processTask(
  services: ServerServices,
  task: ExtractionTask,
  signal: AbortSignal,
): Promise<void> {
  const { db, logger } = services;
  try {
    await saveExtractedText(
      db,
      task,
      await extractText(services, task, signal),
    );
  } catch (error) {
    if (signal.aborted) {
      await releaseTask(db, task);
    } else {
      logger.warn({ err: error, ...task }, 'Text extraction failed');
    }
  }
}

async function drainQueue(
  services: ServerServices,
  scheduler: ExtractionScheduler,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const task = await scheduler.claimNextTask();
    if (!task) {
      return;
    }
    await processTask(services, task, signal);
  }
}

function ignoreAbort(): void {}

/** Extracts the text of queued photos and documents, one at a time, until `signal` aborts. */
export async function runTextExtraction(
  services: ServerServices,
  signal: AbortSignal,
): Promise<void> {
  const scheduler = createExtractionScheduler(services.db);
  while (!signal.aborted) {
    await drainQueue(services, scheduler, signal).catch((error: unknown) =>
      services.logger.error({ err: error }, 'Text extraction queue failed'),
    );
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal }).catch(
      ignoreAbort,
    );
  }
}
