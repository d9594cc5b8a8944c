import type { ModuleKey } from '@siteroll/core/access/modules';
import type { Membership } from '@siteroll/core/contracts/team';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/sites';
import { HttpError, requireRow } from '../../http/errors';
import type {
  AccountContext,
  BaseContext,
  SiteContext,
} from '../../http/routeHandler';
import { unassignTasks } from '../tasks/unassignTasks';
import { buildJoinUrl } from './joinPage';

/** The owner first, then members by name, then invites by address. */
export async function listMemberships(
  { db, services }: BaseContext,
  condition: SQL | undefined,
): Promise<Membership[]> {
  const rows = await db
    .select({ ...getTableColumns(memberships), displayName: users.displayName })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(condition)
    .orderBy(
      desc(memberships.role),
      users.displayName,
      memberships.invitedEmail,
    );
  return rows.map(row => ({
    ...row,
    status: row.userId ? 'active' : 'pending',
    joinUrl: buildJoinUrl(services.publicUrl, row.invitedEmail),
  }));
}

/** Locks the membership of a member or invitee of the site. The owner's own membership cannot be changed. */
export async function lockMembership(
  { db, site }: SiteContext,
  membershipId: string,
) {
  const membership = requireRow(
    await db
      .select()
      .from(memberships)
      .where(
        and(eq(memberships.siteId, site.id), eq(memberships.id, membershipId)),
      )
      .for('no key update'),
  );
  if (membership.role === 'owner') {
    throw new HttpError(
      409,
      'owner_membership',
      'The owner always has access to everything.',
    );
  }
  return membership;
}

export async function setModules(
  context: SiteContext,
  membershipId: string,
  modules: ModuleKey[],
): Promise<Membership> {
  await lockMembership(context, membershipId);
  const matchesId = eq(memberships.id, membershipId);
  await context.db.update(memberships).set({ modules }).where(matchesId);
  return requireRow(await listMemberships(context, matchesId));
}

/** Unassigns the members' tasks first, because the foreign key would do so with no entry in their history. */
export async function deleteMemberships(
  context: AccountContext,
  condition: SQL,
): Promise<void> {
  // FOR UPDATE waits for an assignment in progress, and blocks a new one.
  const rows = await context.db
    .select()
    .from(memberships)
    .where(condition)
    .for('update');
  for (const { siteId, userId } of rows) {
    if (userId) {
      await unassignTasks(context, siteId, userId);
    }
  }
  await context.db.delete(memberships).where(condition);
}

export async function deleteMembership(
  context: SiteContext,
  membershipId: string,
): Promise<void> {
  await lockMembership(context, membershipId);
  await deleteMemberships(context, eq(memberships.id, membershipId));
}
