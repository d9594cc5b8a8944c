import { eq, inArray } from 'drizzle-orm';
import { users } from '../../db/schema/accounts';
import { memberships, sites } from '../../db/schema/sites';
import type { BaseContext } from '../../http/routeHandler';
import type { Job } from '../../services/jobs/jobQueue';
import { buildMail } from '../../services/mail/mailTemplate';
import { buildJoinUrl } from './joinPage';

/** The memberships of one address on the sites of one owner. */
interface InviteMailPayload {
  membershipIds: string[];
}

const listFormatter = new Intl.ListFormat('en');

async function sendInviteMail(
  { db, services }: BaseContext,
  { membershipIds }: InviteMailPayload,
): Promise<void> {
  const invites = await db
    .select({
      email: memberships.invitedEmail,
      userId: memberships.userId,
      siteName: sites.name,
      ownerName: users.displayName,
    })
    .from(memberships)
    .innerJoin(sites, eq(sites.id, memberships.siteId))
    .innerJoin(users, eq(users.id, sites.ownerId))
    .where(inArray(memberships.id, membershipIds))
    .orderBy(sites.name);
  const [firstInvite] = invites;
  // The invites were revoked while the job was queued.
  if (!firstInvite) {
    return;
  }

  const { email, userId, ownerName } = firstInvite;
  const siteNames = listFormatter.format(
    invites.map(invite => invite.siteName),
  );
  const heading = `${ownerName} invited you to ${siteNames}`;
  await services.mailer.sendMail(
    buildMail(services.publicUrl, {
      to: email,
      subject: `${heading} on Siteroll`,
      heading,
      paragraphs: [
        'Siteroll keeps a site’s photos, tasks and records in one place, on your phone.',
        userId
          ? `You already have access. Sign in as ${email}, and tap the site name at the top of Home to switch sites.`
          : `To join, install Siteroll and create an account with ${email}. It’s free for team members.`,
      ],
      action: {
        label: userId ? 'Open Siteroll' : 'Join the team',
        url: buildJoinUrl(services.publicUrl, email),
      },
      footnote: 'If you weren’t expecting this invite, you can ignore it.',
    }),
  );
}

export const inviteMailJob: Job<InviteMailPayload> = {
  name: 'send-invite-mail',
  // With exponential backoff, the retries span more than a day.
  options: { retryLimit: 16 },
  runJob: sendInviteMail,
};
