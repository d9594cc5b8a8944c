import { teamRoutes } from '@siteroll/core/contracts/team';

/** Calls `route` on the membership of Theo Marsh, the default member of `createMember`. */
export async function callMembershipRoute(owner, site, route, body?) {
  const { items } = await owner.callRoute(teamRoutes.list, {
    params: { siteId: site.id },
  });
  const membership = items.find(item => item.displayName === 'Theo Marsh');
  await owner.callRoute(route, {
    params: { siteId: site.id, membershipId: membership.id },
    body,
  });
}
