import { and, eq } from 'drizzle-orm';
import { memberships } from '../../db/schema/sites';
import { formerMembers } from '../../db/schema/tasks';
import { createFieldError } from '../../http/errors';
import type { SiteContext } from '../../http/routeHandler';

/** Null for a former member, so that a change queued before they left is stored and not rejected. */
export async function resolveAssigneeId(
  { db, site }: SiteContext,
  assigneeId: string | null | undefined,
): Promise<string | null | undefined> {
  if (!assigneeId) {
    return assigneeId;
  }
  const [membership] = await db
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(eq(memberships.siteId, site.id), eq(memberships.userId, assigneeId)),
    )
    .for('key share');
  if (membership) {
    return assigneeId;
  }
  const formerMemberCount = await db.$count(
    formerMembers,
    and(
      eq(formerMembers.siteId, site.id),
      eq(formerMembers.userId, assigneeId),
    ),
  );
  if (formerMemberCount === 0) {
    throw createFieldError('assigneeId', 'Choose someone on this site’s team.');
  }
  return null;
}
