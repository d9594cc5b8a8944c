import type { SitePlan } from '@siteroll/core/contracts/subscriptions';
import { isEntitledState } from '@siteroll/core/subscriptions/states';
import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import {
  runInTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database';
import { sites } from '../../db/schema/sites';
import { subscriptions } from '../../db/schema/subscriptions';
import { requireRow } from '../../http/errors';

export type SubscriptionRow = typeof subscriptions.$inferSelect;
export type SubscriptionKey = Pick<SubscriptionRow, 'store' | 'token'>;

/** One change can span several subscriptions and sites. Changes are rare and make no network call, so one lock serializes all. */
export function runWithSubscriptionLock<Result>(
  pool: PooledDatabase,
  runQueries: (db: Database) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async db => {
    await db.execute(
      sql`select pg_advisory_xact_lock(hashtext('siteroll_subscriptions'))`,
    );
    return runQueries(db);
  });
}

export function matchSubscription({ store, token }: SubscriptionKey): SQL {
  return sql`(${subscriptions.store} = ${store} and ${subscriptions.token} = ${token})`;
}

export async function findSubscription(
  db: Database,
  key: SubscriptionKey,
): Promise<SubscriptionRow | undefined> {
  const [row] = await db
    .select()
    .from(subscriptions)
    .where(matchSubscription(key));
  return row;
}

/** The entitled subscription that lasts longest or, with none, the one that expired last. */
export async function findSiteSubscription(
  db: Database,
  siteId: string,
): Promise<SubscriptionRow | undefined> {
  const rows = await db
    .select()
    .from(subscriptions)
    .where(
      and(
        eq(subscriptions.siteId, siteId),
        ne(subscriptions.state, 'replaced'),
      ),
    )
    .orderBy(desc(subscriptions.expiresAt));
  return rows.find(row => isEntitledState(row.state)) ?? rows[0];
}

export async function getSitePlan(
  db: Database,
  siteId: string,
): Promise<SitePlan> {
  const { slot } = requireRow(
    await db
      .select({ slot: sites.productSlot })
      .from(sites)
      .where(eq(sites.id, siteId)),
  );
  const subscription = await findSiteSubscription(db, siteId);
  return { slot, subscription: subscription ?? null };
}
