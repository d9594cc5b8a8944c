import type { FastifyBaseLogger } from 'fastify';
import { createWorkerPool } from '../workerPool';
import type { PdfInspection, DocumentParser, PdfText } from './documentParser';

const WORKER_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;
const MEMORY_POLL_INTERVAL_MS = 50;
const MEGABYTE = 1024 * 1024;

interface ParsingLimits {
  /** The default is shorter than the app's request timeout. */
  inspectionTimeoutMs?: number;
  extractionTimeoutMs?: number;
  /** How much the process may grow during one task. */
  maxMemoryMegabytes?: number;
}

interface ParsingTask {
  name: 'inspectPdf' | 'extractPdfText' | 'extractOfficeText';
  input: unknown;
  timeoutMs: number;
  signal?: AbortSignal;
}

class ParsingLimitError extends Error {
  constructor(limit: string) {
    super(`Document parsing exceeded ${limit}`);
  }
}

/** Parses in worker threads, so that a slow or malformed file cannot block other requests. */
export function createDocumentPool(
  logger: FastifyBaseLogger,
  {
    inspectionTimeoutMs = 15_000,
    extractionTimeoutMs = 90_000,
    maxMemoryMegabytes = 768,
  }: ParsingLimits = {},
): DocumentParser {
  const workers = createWorkerPool(__dirname, 'documentWorker', {
    name: 'inspectPdf',
    maxThreads: WORKER_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // pdf.js can reject after its task has ended. Piscina replaces that worker, but an unhandled event would end the process.
  workers.on('error', error =>
    logger.error({ err: error }, 'Document worker failed'),
  );

  /** Aborting a task terminates its thread, which frees its memory. */
  async function runTask<Result>({
    name,
    input,
    timeoutMs,
    signal,
  }: ParsingTask): Promise<Result> {
    const limiter = new AbortController();
    const timer = setTimeout(
      () => limiter.abort(new ParsingLimitError(`timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    // A worker's heap limit does not count the typed arrays that streams are decompressed into.
    const maxRss = process.memoryUsage.rss() + maxMemoryMegabytes * MEGABYTE;
    const memoryPoll = setInterval(() => {
      if (process.memoryUsage.rss() > maxRss) {
        limiter.abort(
          new ParsingLimitError(`maxMemoryMegabytes=${maxMemoryMegabytes}`),
        );
      }
    }, MEMORY_POLL_INTERVAL_MS);
    try {
      return (await workers.run(input, {
        name,
        signal: signal
          ? AbortSignal.any([signal, limiter.signal])
          : limiter.signal,
      })) as Result;
    } catch (error) {
      limiter.signal.throwIfAborted();
      throw error;
    } finally {
      clearTimeout(timer);
      clearInterval(memoryPoll);
    }
  }

  return {
    async inspectPdf(bytes) {
      try {
        return await runTask<PdfInspection>({
          name: 'inspectPdf',
          input: bytes,
          timeoutMs: inspectionTimeoutMs,
        });
      } catch (error) {
        if (error instanceof ParsingLimitError) {
          return { status: 'overLimit' };
        }
        throw error;
      }
    },
    extractPdfText: (request, signal) =>
      runTask<PdfText>({
        name: 'extractPdfText',
        input: request,
        timeoutMs: extractionTimeoutMs,
        signal,
      }),
    extractOfficeText: (request, signal) =>
      runTask<string>({
        name: 'extractOfficeText',
        input: request,
        timeoutMs: extractionTimeoutMs,
        signal,
      }),
    close: () => workers.destroy(),
  };
}
