import { subscriptionRoutes } from '@siteroll/core/contracts/subscriptions';
import type { AccessRow } from '../accessRow';

export const accessRows: AccessRow[] = [
  { route: subscriptionRoutes.get, audience: 'owner' },
  {
    route: subscriptionRoutes.reserveSlot,
    audience: 'owner',
    isAllowedWhenLapsed: true,
  },
  {
    route: subscriptionRoutes.submitReceipt,
    audience: 'owner',
    isAllowedWhenLapsed: true,
    buildRequest: ({ site }) => ({
      body: {
        store: 'local',
        productId: 'app.siteroll.site1.monthly',
        token: `${site.id}:1`,
      },
    }),
  },
];
