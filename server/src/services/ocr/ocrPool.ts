import { availableParallelism } from 'node:os';
import type { OcrResult } from '@siteroll/core/ocr/types';
import { createWorkerPool } from '../workerPool';
import { disableOnnxTelemetry } from './ocrModels';
import type { OcrTask, OcrTaskOutcome } from './ocrWorker';
import { PriorityScheduler } from './priorityScheduler';
import { ImageDecodeError, type TextRecognizer } from './textRecognizer';

const MAX_WORKER_COUNT = 3;

interface OcrPoolOptions {
  workerCount?: number;
  /** An idle worker exits after this time, which frees its models. */
  idleTimeoutMs?: number;
}

/** Runs OCR in worker threads, which start on demand. */
export function createOcrPool({
  workerCount = Math.min(MAX_WORKER_COUNT, availableParallelism()),
  idleTimeoutMs = 60_000,
}: OcrPoolOptions = {}): TextRecognizer {
  disableOnnxTelemetry();
  const workers = createWorkerPool<OcrTask, OcrTaskOutcome>(
    __dirname,
    'ocrWorker',
    {
      name: 'runOcrTask',
      maxThreads: workerCount,
      idleTimeout: idleTimeoutMs,
    },
  );
  const scheduler = new PriorityScheduler(workerCount);

  async function runInWorker(
    bytes: Uint8Array,
    signal: AbortSignal,
  ): Promise<OcrResult> {
    // Piscina's own abort terminates the thread, which is unsafe during native inference.
    const abortFlag = new Int32Array(
      new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT),
    );
    signal.addEventListener('abort', () => Atomics.store(abortFlag, 0, 1));
    const outcome = await workers.run({ bytes, abortFlag });
    if ('decodeFailure' in outcome) {
      throw new ImageDecodeError(outcome.decodeFailure);
    }
    return outcome.result;
  }

  return {
    recognizeImage: (bytes, options) =>
      scheduler.scheduleTask(signal => runInWorker(bytes, signal), options),
    async close() {
      await scheduler.close();
      await workers.destroy();
    },
  };
}
