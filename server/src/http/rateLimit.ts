import { eq, sql } from 'drizzle-orm';
import { createHash } from 'node:crypto';
import { getOnlyRow } from '../db/database';
import { rateLimits } from '../db/schema/requests';
import type { ServerServices } from '../services/serverServices';
import { HttpError } from './errors';

export interface RateLimitRule {
  maxRequests: number;
  windowMinutes: number;
}

const MINUTE_MS = 60_000;

function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64');
}

export async function resetRateLimit(
  { db }: ServerServices,
  key: string,
): Promise<void> {
  await db.delete(rateLimits).where(eq(rateLimits.key, hashKey(key)));
}

/** Counts in PostgreSQL, so all instances share the limit. It takes its own connection: call it outside a transaction. */
export async function enforceRateLimit(
  { db, clock }: ServerServices,
  key: string,
  rule: RateLimitRule,
  requestCount = 1,
): Promise<void> {
  const now = clock.getTime();
  const resetsAt = new Date(
    now.getTime() + rule.windowMinutes * MINUTE_MS,
  ).toISOString();
  const isExpired = sql`${rateLimits.resetsAt} <= ${now.toISOString()}`;
  const counter = getOnlyRow(
    await db
      .insert(rateLimits)
      .values({
        key: hashKey(key),
        requestCount,
        resetsAt,
      })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          requestCount: sql`${requestCount} + case when ${isExpired} then 0 else ${rateLimits.requestCount} end`,
          resetsAt: sql`case when ${isExpired} then ${resetsAt} else ${rateLimits.resetsAt} end`,
        },
      })
      .returning(),
  );
  if (counter.requestCount > rule.maxRequests) {
    const minuteCount = Math.ceil(
      (Date.parse(counter.resetsAt) - now.getTime()) / MINUTE_MS,
    );
    const delay = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
    throw new HttpError(
      429,
      'rate_limited',
      `Too many tries. Try again in ${delay}.`,
    );
  }
}
