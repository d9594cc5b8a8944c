import { teamRoutes } from '@siteroll/core/contracts/team';
import type { AccessRow } from '../accessRow';

const email = 'sam@example.com';

async function seedInvite({ owner, params }) {
  const { items } = await owner.callRoute(teamRoutes.invite, {
    params,
    body: { email },
  });
  return { params: { inviteId: items[0].id, membershipId: items[0].id } };
}

export const accessRows: AccessRow[] = [
  { route: teamRoutes.getJoinPage, audience: 'public' },
  { route: teamRoutes.list, audience: 'owner' },
  {
    route: teamRoutes.invite,
    audience: 'owner',
    buildRequest: async ({ server, owner }) => ({
      body: { email, otherSiteIds: [(await server.createSite(owner)).id] },
    }),
  },
  {
    route: teamRoutes.update,
    audience: 'owner',
    buildRequest: async context => ({
      ...(await seedInvite(context)),
      body: { modules: ['photos'] },
    }),
  },
  {
    route: teamRoutes.remove,
    audience: 'owner',
    isAllowedWhenLapsed: true,
    buildRequest: seedInvite,
  },
  {
    route: teamRoutes.resendInvite,
    audience: 'owner',
    buildRequest: seedInvite,
  },
  {
    route: teamRoutes.revokeInvite,
    audience: 'owner',
    isAllowedWhenLapsed: true,
    buildRequest: seedInvite,
  },
];
