import { emailSchema, idSchema } from '@siteroll/core/contracts/fields';
import { convertWallTimeToInstant } from '@siteroll/core/dates/wallTime';
import { getSubscriptionStatus } from '@siteroll/core/sites/subscriptionStatus';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { PooledDatabase } from '../db/database';
import { users } from '../db/schema/accounts';
import { sites } from '../db/schema/sites';
import { grantPlan } from '../modules/subscriptions/entitlement';

export async function listOwnerSites(
  db: PooledDatabase,
  email: string,
): Promise<string> {
  const rows = await db
    .select({ site: sites })
    .from(sites)
    .innerJoin(users, eq(users.id, sites.ownerId))
    .where(eq(users.email, emailSchema.catch(email).parse(email)))
    .orderBy(sites.createdAt);
  if (rows.length === 0) {
    throw new Error(`No site is owned by ${email}`);
  }
  // JSON escapes any terminal control characters in a name.
  return rows
    .map(({ site }) =>
      [
        site.id,
        getSubscriptionStatus(site, new Date()),
        site.paidUntil ?? site.trialEndsAt,
        JSON.stringify(site.name),
      ].join('\t'),
    )
    .join('\n');
}

export async function extendPlan(
  db: PooledDatabase,
  siteId: string,
  lastDate: string,
): Promise<string> {
  if (!z.iso.date().safeParse(lastDate).success) {
    throw new Error(
      `LAST_DATE must be a YYYY-MM-DD date, received ${lastDate}`,
    );
  }
  if (!idSchema.safeParse(siteId).success) {
    throw new Error(`SITE_ID must be a UUID, received ${siteId}`);
  }
  const [site] = await db.select().from(sites).where(eq(sites.id, siteId));
  if (!site) {
    throw new Error(`No site has the id ${siteId}`);
  }
  const grantedUntil = new Date(
    convertWallTimeToInstant(`${lastDate}T23:59:59`, site.timeZone),
  );
  await grantPlan(db, siteId, grantedUntil.toISOString());
  return `Granted ${JSON.stringify(site.name)} a plan through ${lastDate} (${site.timeZone})`;
}
