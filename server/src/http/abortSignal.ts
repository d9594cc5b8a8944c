import type { FastifyReply } from 'fastify';

/** Aborts when the client disconnects before the response is complete. */
export function createDisconnectSignal({
  raw: response,
}: FastifyReply): AbortSignal {
  if (response.destroyed) {
    return AbortSignal.abort();
  }
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableFinished) {
      controller.abort();
    }
  });
  return controller.signal;
}
