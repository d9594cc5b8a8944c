import type { FastifyBaseLogger } from 'fastify';
import { createWorkerPool } from '../workerPool';
import type { PdfInspection, PdfParser, PdfText } from './pdfParser';

const WORKER_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;
/** Shorter than the app's request timeout. */
const INSPECTION_TIMEOUT_MS = 15_000;
const EXTRACTION_TIMEOUT_MS = 90_000;
const MAX_HEAP_MEGABYTES = 512;

/** Parses in worker threads, so that a slow or malformed PDF cannot block other requests. */
export function createPdfPool(logger: FastifyBaseLogger): PdfParser {
  const workers = createWorkerPool(__dirname, 'pdfWorker', {
    name: 'inspectPdf',
    maxThreads: WORKER_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  // pdf.js can reject after its task has ended. Piscina replaces that worker, but an unhandled event would end the process.
  workers.on('error', error =>
    logger.error({ err: error }, 'PDF worker failed'),
  );

  return {
    async inspectPdf(bytes) {
      const signal = AbortSignal.timeout(INSPECTION_TIMEOUT_MS);
      try {
        return (await workers.run(bytes, { signal })) as PdfInspection;
      } catch (error) {
        const { code } = error as NodeJS.ErrnoException;
        if (signal.aborted || code === 'ERR_WORKER_OUT_OF_MEMORY') {
          return { status: 'overLimit' };
        }
        throw error;
      }
    },
    async extractPdfText(request, callerSignal) {
      const timeoutSignal = AbortSignal.timeout(EXTRACTION_TIMEOUT_MS);
      const signal = AbortSignal.any([callerSignal, timeoutSignal]);
      try {
        return (await workers.run(request, {
          name: 'extractPdfText',
          signal,
        })) as PdfText;
      } catch (error) {
        throw timeoutSignal.aborted
          ? new Error(
              `PDF text extraction exceeded timeoutMs=${EXTRACTION_TIMEOUT_MS}`,
            )
          : error;
      }
    },
    close: () => workers.destroy(),
  };
}
