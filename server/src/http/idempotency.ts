import { IDEMPOTENCY_KEY_HEADER } from '@siteroll/core/api/headers';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { getOnlyRow, runInTransaction } from '../db/database';
import { idempotencyKeys } from '../db/schema/requests';
import { HttpError } from './errors';
import type { SiteContext } from './routeHandler';

const MAX_KEY_LENGTH = 100;

/**
 * Records the request's idempotency key in the transaction of the write. A repeated key waits for that
 * transaction and receives its response.
 */
async function applyOnce<Result>(
  { db, site, userId, now }: SiteContext,
  request: FastifyRequest,
  applyWrite: () => Promise<Result>,
): Promise<Result> {
  const key = request.headers[IDEMPOTENCY_KEY_HEADER];
  if (typeof key !== 'string') {
    return applyWrite();
  }
  if (key.length === 0 || key.length > MAX_KEY_LENGTH) {
    throw new HttpError(
      400,
      'invalid_request',
      `Idempotency-Key must have 1 to ${MAX_KEY_LENGTH} characters.`,
    );
  }
  const requestLine = `${request.method} ${request.url}`;
  const matchesKey = and(
    eq(idempotencyKeys.siteId, site.id),
    eq(idempotencyKeys.userId, userId),
    eq(idempotencyKeys.key, key),
  );
  const { rowCount } = await db
    .insert(idempotencyKeys)
    .values({ siteId: site.id, userId, key, requestLine, createdAt: now })
    .onConflictDoNothing();

  if (rowCount === 0) {
    const firstRequest = getOnlyRow(
      await db.select().from(idempotencyKeys).where(matchesKey),
    );
    if (firstRequest.requestLine !== requestLine) {
      throw new HttpError(
        422,
        'idempotency_key_reused',
        'This Idempotency-Key was already used for another request.',
      );
    }
    // An expired response is sent as 204.
    return (firstRequest.response ?? undefined) as Result;
  }

  const response = await applyWrite();
  if (response !== undefined) {
    await db.update(idempotencyKeys).set({ response }).where(matchesKey);
  }
  return response;
}

/** Runs `applyWrite` as one idempotent transaction. A handler must return the result unchanged. */
export function runSiteWrite<
  Context extends SiteContext & { request: FastifyRequest },
  Result,
>(
  context: Context,
  applyWrite: (transactionContext: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context.services.db, db => {
    const transactionContext = { ...context, db };
    return applyOnce(transactionContext, context.request, () =>
      applyWrite(transactionContext),
    );
  });
}
