import { subDays } from 'date-fns/subDays';
import { and, isNotNull, lt } from 'drizzle-orm';
import { oneTimeCodes, sessions } from '../../db/schema/accounts';
import { idempotencyKeys, rateLimits } from '../../db/schema/requests';
import type { BaseContext } from '../../http/routeHandler';

export async function deleteExpiredRows({
  db,
  now,
}: BaseContext): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.resetsAt, now));
  // The key is kept, because a client can retry months later. The response is cleared, because it copies a record.
  await db
    .update(idempotencyKeys)
    .set({ response: null })
    .where(
      and(
        isNotNull(idempotencyKeys.response),
        lt(idempotencyKeys.createdAt, subDays(now, 1).toISOString()),
      ),
    );
}
