import { isEntitledState } from '@siteroll/core/subscriptions/states';
import { addHours } from 'date-fns/addHours';
import { eq, sql } from 'drizzle-orm';
import type { Database, PooledDatabase } from '../../db/database';
import { sites } from '../../db/schema/sites';
import {
  findSiteSubscription,
  runWithSubscriptionLock,
  type SubscriptionRow,
} from './queries';

/** A renewal is seen only at the next daily verification, and the site must not lapse before it. */
const RENEWAL_MARGIN_HOURS = 48;

function getEntitlementEnd({
  state,
  expiresAt,
}: SubscriptionRow): string | null {
  if (state === 'renewing') {
    return addHours(expiresAt, RENEWAL_MARGIN_HOURS).toISOString();
  }
  return isEntitledState(state) ? expiresAt : null;
}

/** Derives the columns of `sites` that authorization reads on each request. */
export async function updateEntitlement(
  db: Database,
  siteId: string,
): Promise<void> {
  const subscription = await findSiteSubscription(db, siteId);
  const entitlementEnd = subscription ? getEntitlementEnd(subscription) : null;
  await db
    .update(sites)
    .set({
      paidUntil: sql`greatest(${sites.grantedUntil}, ${entitlementEnd})`,
      subPlan: subscription && entitlementEnd ? subscription.plan : null,
      isRenewing: subscription?.state === 'renewing',
    })
    .where(eq(sites.id, siteId));
}

/** Replaces the site's previous grant. A store subscription that lasts longer still applies. */
export function grantPlan(
  pool: PooledDatabase,
  siteId: string,
  grantedUntil: string,
): Promise<void> {
  return runWithSubscriptionLock(pool, async db => {
    await db.update(sites).set({ grantedUntil }).where(eq(sites.id, siteId));
    await updateEntitlement(db, siteId);
  });
}
