import { and, eq, notInArray } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { sites } from '../../db/schema/sites';
import { subscriptions } from '../../db/schema/subscriptions';
import { HttpError } from '../../http/errors';
import type { SiteContext } from '../../http/routeHandler';
import { getSitePlan, runWithSubscriptionLock } from './queries';

async function findFreeSlot(db: Database, ownerId: string): Promise<number> {
  const siteRows = await db
    .select({ slot: sites.productSlot })
    .from(sites)
    .where(eq(sites.ownerId, ownerId));
  // The subscription of a deleted site occupies its slot until it ends.
  const subscriptionRows = await db
    .select({ slot: subscriptions.slot })
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.ownerId, ownerId),
        notInArray(subscriptions.state, ['ended', 'replaced']),
      ),
    );
  const usedSlots = new Set(
    [...siteRows, ...subscriptionRows].map(row => row.slot),
  );
  let slot = 1;
  while (usedSlots.has(slot)) {
    slot += 1;
  }
  return slot;
}

/** Precedes each purchase, so that nobody is charged for a receipt that this server cannot verify. */
export async function reserveSlot({
  services,
  site,
  userId,
}: SiteContext): Promise<{ slot: number }> {
  if (services.stores.size === 0) {
    throw new HttpError(
      409,
      'purchases_unavailable',
      'This server doesn’t take store purchases. Ask whoever runs it to extend your plan.',
    );
  }
  return runWithSubscriptionLock(services.db, async db => {
    const sitePlan = await getSitePlan(db, site.id);
    const slot = sitePlan.slot ?? (await findFreeSlot(db, userId));
    await db
      .update(sites)
      .set({ productSlot: slot })
      .where(eq(sites.id, site.id));
    return { slot };
  });
}
