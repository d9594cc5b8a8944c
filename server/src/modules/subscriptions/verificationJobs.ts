import { isEntitledState } from '@siteroll/core/subscriptions/states';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, ne, or } from 'drizzle-orm';
import { subscriptions } from '../../db/schema/subscriptions';
import type { BaseContext } from '../../http/routeHandler';
import type { Job } from '../../services/jobs/jobQueue';
import { updateEntitlement } from './entitlement';
import {
  findSubscription,
  matchSubscription,
  runWithSubscriptionLock,
  type SubscriptionKey,
} from './queries';
import { buildVerifiedFields } from './verifiedFields';

/** An ended subscription can be resumed in the store. Google Play keeps its token for this long. */
const ENDED_VERIFICATION_DAYS = 60;

async function verifySubscription(
  { services, now }: BaseContext,
  key: SubscriptionKey,
): Promise<void> {
  const row = await findSubscription(services.db, key);
  if (!row) {
    return;
  }
  const client = services.stores.get(row.store);
  if (!client) {
    throw new Error(`No client is configured for store=${row.store}`);
  }
  const subscription = await client.fetchSubscription(row);
  const fields =
    subscription?.token === row.token
      ? buildVerifiedFields(subscription, now)
      : null;

  await runWithSubscriptionLock(services.db, async db => {
    // A receipt that was submitted during the store request is newer, and is kept.
    const isUnchanged = and(
      eq(subscriptions.verifiedAt, row.verifiedAt),
      ne(subscriptions.state, 'replaced'),
    );
    await db
      .update(subscriptions)
      .set(fields ?? { state: 'ended', verifiedAt: now })
      .where(and(matchSubscription(key), isUnchanged));
    if (row.siteId) {
      await updateEntitlement(db, row.siteId);
    }
  });
  if (fields && isEntitledState(fields.state)) {
    await subscription?.acknowledgePurchase?.();
  }
}

/** Updates one subscription from its store, and acknowledges it if the store requires that. */
export const verifySubscriptionJob: Job<SubscriptionKey> = {
  name: 'verify-subscription',
  runJob: verifySubscription,
};

/** One job per subscription, so that a failure is retried alone. */
async function enqueueVerifications({
  db,
  services,
  now,
}: BaseContext): Promise<void> {
  const cutoff = subDays(now, ENDED_VERIFICATION_DAYS).toISOString();
  const keys = await db
    .select({ store: subscriptions.store, token: subscriptions.token })
    .from(subscriptions)
    .where(
      and(
        ne(subscriptions.state, 'replaced'),
        or(
          ne(subscriptions.state, 'ended'),
          gt(subscriptions.expiresAt, cutoff),
        ),
      ),
    );
  for (const key of keys) {
    // The acknowledgement of a new purchase runs first.
    await services.jobs.enqueueJob(db, verifySubscriptionJob, key, {
      priority: -1,
    });
  }
}

export const dailyVerificationJob: Job = {
  name: 'enqueue-subscription-verifications',
  cron: '20 4 * * *',
  runJob: enqueueVerifications,
};
