import { hasPermission } from '@siteroll/core/access/permissions';
import type { Person, Site } from '@siteroll/core/contracts/sites';
import { getSubscriptionStatus } from '@siteroll/core/sites/subscriptionStatus';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { users } from '../../db/schema/accounts';
import { memberships, sites } from '../../db/schema/sites';
import { requireRow } from '../../http/errors';
import type { AccountContext, SiteContext } from '../../http/routeHandler';

/** All sites of the user, or only the one with `siteId`. */
export async function listSites(
  { db, userId, now }: AccountContext,
  siteId?: string,
): Promise<Site[]> {
  const rows = await db
    .select({
      ...getTableColumns(sites),
      role: memberships.role,
      modules: memberships.modules,
    })
    .from(memberships)
    .innerJoin(sites, eq(sites.id, memberships.siteId))
    .where(
      and(
        eq(memberships.userId, userId),
        siteId ? eq(sites.id, siteId) : undefined,
      ),
    )
    .orderBy(sites.createdAt, sites.id);
  return rows.map(row => ({
    ...row,
    subStatus: getSubscriptionStatus(row, new Date(now)),
  }));
}

export async function listPeople({ db, site }: SiteContext): Promise<Person[]> {
  const rows = await db
    .select({
      id: users.id,
      displayName: users.displayName,
      role: memberships.role,
      modules: memberships.modules,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.siteId, site.id))
    .orderBy(users.displayName, users.id);
  return rows.map(({ modules, ...person }) => ({
    ...person,
    canOpenTasks: hasPermission(
      { role: person.role, modules, isLapsed: site.isLapsed },
      { module: 'tasks', action: 'read' },
    ),
  }));
}

export async function getSite(
  context: AccountContext,
  siteId: string,
): Promise<Site> {
  return requireRow(await listSites(context, siteId));
}
