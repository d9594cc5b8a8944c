import { teamRoutes } from '@siteroll/core/contracts/team';
import { eq } from 'drizzle-orm';
import { memberships } from '../../db/schema/sites';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { createInvites } from './createInvites';
import { inviteMailJob } from './inviteMail';
import { renderJoinPage } from './joinPage';
import { deleteMembership, listMemberships, setModules } from './memberships';
import { findInviteSiteId, resendInvite, revokeInvite } from './pendingInvites';

export const teamModule: ServerModule = {
  routes: [
    handleRoute(teamRoutes.list, async context => ({
      items: await listMemberships(
        context,
        eq(memberships.siteId, context.site.id),
      ),
      nextCursor: null,
    })),
    handleRoute(teamRoutes.update, context =>
      setModules(context, context.params.membershipId, context.body.modules),
    ),
    handleRoute(teamRoutes.remove, context =>
      deleteMembership(context, context.params.membershipId),
    ),
    // The handler starts its own transaction, after its rate limit check.
    handleRoute(teamRoutes.invite, createInvites, { skipTransaction: true }),
    handleRoute(
      teamRoutes.resendInvite,
      context => resendInvite(context, context.params.inviteId),
      {
        findSiteId: findInviteSiteId,
        rateLimit: { maxRequests: 60, windowMinutes: 60 },
      },
    ),
    handleRoute(
      teamRoutes.revokeInvite,
      context => revokeInvite(context, context.params.inviteId),
      { findSiteId: findInviteSiteId },
    ),
    handleRoute(teamRoutes.getJoinPage, renderJoinPage),
  ],
  jobs: [inviteMailJob],
};
