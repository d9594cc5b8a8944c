import type { FastifyReply, FastifyRequest } from 'fastify';
import { runSiteWrite } from './idempotency';
import type { BaseContext, RouteHandler } from './routeHandler';

/** Runs the handler of an authorized, validated request. A write to a site is one idempotent transaction. */
export async function runHandler(
  { services, modules }: Pick<BaseContext, 'services' | 'modules'>,
  handler: RouteHandler,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const obsoleteFileKeys: string[] = [];
  const context = {
    services,
    modules,
    db: services.db,
    now: services.clock.getTime().toISOString(),
    ...request.authorization,
    params: request.params,
    query: request.query,
    body: request.body,
    file: request.uploadedFile,
    request,
    reply,
    deleteFilesAfterCommit: (fileKeys: string[]) =>
      obsoleteFileKeys.push(...fileKeys),
  };
  const { site, userId } = context;

  const isSiteWrite =
    site &&
    userId &&
    handler.route.method !== 'GET' &&
    !handler.skipTransaction;
  const response = isSiteWrite
    ? await runSiteWrite({ ...context, site, userId }, transactionContext => {
        // The keys of an attempt that was rolled back may still be in use.
        obsoleteFileKeys.length = 0;
        return handler.handleRequest(transactionContext);
      })
    : await handler.handleRequest(context);

  for (const fileKey of obsoleteFileKeys) {
    // The write has succeeded either way, and the orphan job removes what is left.
    await services.storage
      .deleteFile(fileKey)
      .catch(error =>
        request.log.warn({ err: error, fileKey }, 'Failed to delete file'),
      );
  }
  return response;
}
