import type {
  SitePlan,
  subscriptionRoutes,
} from '@siteroll/core/contracts/subscriptions';
import { isEntitledState } from '@siteroll/core/subscriptions/states';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { sites } from '../../db/schema/sites';
import { subscriptions } from '../../db/schema/subscriptions';
import type { RouteContext } from '../../http/routeHandler';
import type { StoreSubscription } from '../../services/stores/storeClient';
import { updateEntitlement } from './entitlement';
import {
  findSubscription,
  getSitePlan,
  matchSubscription,
  runWithSubscriptionLock,
  type SubscriptionRow,
} from './queries';
import { createReceiptError } from './receiptErrors';
import { verifySubscriptionJob } from './verificationJobs';
import { buildVerifiedFields } from './verifiedFields';

type Context = RouteContext<typeof subscriptionRoutes.submitReceipt>;

async function verifyReceipt({ services, body, request, now }: Context) {
  const subscription = await services.stores
    .get(body.store)
    ?.fetchSubscription(body)
    .catch(error => {
      request.log.error({ err: error }, 'Store request failed');
      throw createReceiptError('store_unavailable');
    });
  const fields = subscription && buildVerifiedFields(subscription, now);
  if (!fields) {
    throw createReceiptError('receipt_invalid');
  }
  if (!isEntitledState(fields.state)) {
    throw createReceiptError(
      fields.state === 'pending' ? 'purchase_pending' : 'subscription_inactive',
    );
  }
  return { subscription, fields };
}

/** The row of this subscription or, for a new token, of the one that it replaces. */
async function findPreviousRow(
  db: Database,
  store: string,
  { token, replacedToken }: StoreSubscription,
): Promise<SubscriptionRow | undefined> {
  const row = await findSubscription(db, { store, token });
  if (row?.state === 'replaced') {
    throw createReceiptError('subscription_inactive');
  }
  return !row && replacedToken
    ? findSubscription(db, { store, token: replacedToken })
    : row;
}

/** Knowing a token is not enough, because App Store transaction ids can be guessed. */
function canBindToSite(
  { site, userId }: Context,
  subscription: StoreSubscription,
  previousRow: SubscriptionRow | undefined,
): boolean {
  const isFromOwnDeletedSite =
    previousRow?.siteId === null && previousRow.ownerId === userId;
  return (
    subscription.siteId === site.id ||
    previousRow?.siteId === site.id ||
    isFromOwnDeletedSite
  );
}

async function unbindSubscription(
  db: Database,
  row: SubscriptionRow,
): Promise<void> {
  await db
    .update(subscriptions)
    .set({ state: 'replaced' })
    .where(matchSubscription(row));
  if (row.siteId) {
    await updateEntitlement(db, row.siteId);
  }
}

async function bindSubscription(
  db: Database,
  row: SubscriptionRow & { siteId: string },
): Promise<void> {
  await db
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({
      target: [subscriptions.store, subscriptions.token],
      set: row,
    });
  await db
    .update(sites)
    .set({ productSlot: row.slot })
    .where(eq(sites.id, row.siteId));
  await updateEntitlement(db, row.siteId);
}

/** Idempotent. The receipt only identifies the purchase; every stored value comes from the store. */
export async function submitReceipt(context: Context): Promise<SitePlan> {
  const { services, site, userId, body } = context;
  const { subscription, fields } = await verifyReceipt(context);
  const key = { store: body.store, token: subscription.token };

  return runWithSubscriptionLock(services.db, async db => {
    const previousRow = await findPreviousRow(db, body.store, subscription);
    if (!canBindToSite(context, subscription, previousRow)) {
      throw createReceiptError('receipt_in_use');
    }
    if (previousRow) {
      await unbindSubscription(db, previousRow);
    }
    await bindSubscription(db, {
      ...key,
      ...fields,
      siteId: site.id,
      ownerId: userId,
    });
    if (subscription.acknowledgePurchase) {
      await services.jobs.enqueueJob(db, verifySubscriptionJob, key);
    }
    return getSitePlan(db, site.id);
  });
}
