import type {
  InviteResult,
  Membership,
  teamRoutes,
} from '@siteroll/core/contracts/team';
import { eq, inArray } from 'drizzle-orm';
import { runInTransaction } from '../../db/database';
import { users } from '../../db/schema/accounts';
import { memberships } from '../../db/schema/sites';
import { HttpError, requireRow } from '../../http/errors';
import { enforceRateLimit } from '../../http/rateLimit';
import type { RouteContext } from '../../http/routeHandler';
import {
  listAuthorizedSites,
  requirePermission,
} from '../sites/authorizedSite';
import { lockEmails } from './activation';
import { inviteMailJob } from './inviteMail';
import { listMemberships } from './memberships';

type InviteContext = RouteContext<typeof teamRoutes.invite>;

/** Counts addresses, not requests. */
const inviteRateLimit = { maxRequests: 200, windowMinutes: 60 };

async function authorizeOtherSites(context: InviteContext): Promise<void> {
  const sites = await listAuthorizedSites(context);
  for (const siteId of context.body.otherSiteIds) {
    const site = requireRow(sites.filter(({ id }) => id === siteId));
    requirePermission(site, { module: 'site', action: 'manage' });
  }
}

function describeExistingMembership({
  role,
  status,
  displayName,
  invitedEmail,
}: Membership): string {
  if (role === 'owner') {
    return `${invitedEmail} is your own address.`;
  }
  return status === 'active'
    ? `${displayName} is already on this team.`
    : `${invitedEmail} is already invited.`;
}

/** Returns the ids of the new memberships, and queues one mail for all of them. */
async function inviteAddress(
  { db, services, site, body, now }: InviteContext,
  email: string,
): Promise<string[]> {
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  const rows = await db
    .insert(memberships)
    .values(
      [site.id, ...body.otherSiteIds].map(siteId => ({
        siteId,
        userId: user?.id,
        role: 'member' as const,
        modules: body.modules,
        invitedEmail: email,
        invitedAt: now,
      })),
    )
    .onConflictDoNothing()
    .returning({ id: memberships.id });
  const membershipIds = rows.map(row => row.id);
  if (membershipIds.length > 0) {
    await services.jobs.enqueueJob(db, inviteMailJob, { membershipIds });
  }
  return membershipIds;
}

async function inviteAddresses(context: InviteContext): Promise<InviteResult> {
  const emails = context.body.email;
  await lockEmails(context.db, emails);
  const createdIds: string[] = [];
  for (const email of emails) {
    createdIds.push(...(await inviteAddress(context, email)));
  }

  const items = await listMemberships(
    context,
    inArray(memberships.id, createdIds),
  );
  const invitedEmails = new Set(items.map(item => item.invitedEmail));
  const team = await listMemberships(
    context,
    eq(memberships.siteId, context.site.id),
  );
  const skipped = team
    .filter(
      ({ invitedEmail }) =>
        emails.includes(invitedEmail) && !invitedEmails.has(invitedEmail),
    )
    .map(membership => ({
      email: membership.invitedEmail,
      message: describeExistingMembership(membership),
    }));
  return { items, skipped };
}

export async function createInvites(
  context: InviteContext,
): Promise<InviteResult> {
  const { services, userId, body } = context;
  await authorizeOtherSites(context);
  await enforceRateLimit(
    services,
    `invite ${userId}`,
    inviteRateLimit,
    body.email.length,
  );
  const result = await runInTransaction(services.db, db =>
    inviteAddresses({ ...context, db }),
  );
  if (result.items.length === 0) {
    const message = result.skipped.map(entry => entry.message).join(' ');
    throw new HttpError(409, 'already_invited', message, { email: message });
  }
  return result;
}
