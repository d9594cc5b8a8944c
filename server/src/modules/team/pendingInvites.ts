import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { memberships } from '../../db/schema/sites';
import { HttpError } from '../../http/errors';
import type { SiteContext } from '../../http/routeHandler';
import { inviteMailJob } from './inviteMail';
import { deleteMembership, lockMembership } from './memberships';

export async function findInviteSiteId(
  db: Database,
  { inviteId }: { inviteId: string },
): Promise<string | undefined> {
  const [invite] = await db
    .select({ siteId: memberships.siteId })
    .from(memberships)
    .where(eq(memberships.id, inviteId));
  return invite?.siteId;
}

async function requirePendingInvite(
  context: SiteContext,
  inviteId: string,
): Promise<void> {
  const { userId, invitedEmail } = await lockMembership(context, inviteId);
  if (userId) {
    throw new HttpError(
      409,
      'invite_accepted',
      `${invitedEmail} has already joined the team.`,
    );
  }
}

export async function resendInvite(
  context: SiteContext,
  inviteId: string,
): Promise<void> {
  const { db, services, now } = context;
  await requirePendingInvite(context, inviteId);
  await db
    .update(memberships)
    .set({ invitedAt: now })
    .where(eq(memberships.id, inviteId));
  await services.jobs.enqueueJob(db, inviteMailJob, {
    membershipIds: [inviteId],
  });
}

export async function revokeInvite(
  context: SiteContext,
  inviteId: string,
): Promise<void> {
  await requirePendingInvite(context, inviteId);
  await deleteMembership(context, inviteId);
}
