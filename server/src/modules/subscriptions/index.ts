import { subscriptionRoutes } from '@siteroll/core/contracts/subscriptions';
import { subscriptions } from '../../db/schema/subscriptions';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { getSitePlan } from './queries';
import { reserveSlot } from './reserveSlot';
import { submitReceipt } from './submitReceipt';
import {
  dailyVerificationJob,
  verifySubscriptionJob,
} from './verificationJobs';

export const subscriptionsModule: ServerModule = {
  routes: [
    handleRoute(subscriptionRoutes.get, ({ db, site }) =>
      getSitePlan(db, site.id),
    ),
    handleRoute(subscriptionRoutes.reserveSlot, reserveSlot, {
      skipTransaction: true,
    }),
    handleRoute(subscriptionRoutes.submitReceipt, submitReceipt, {
      skipTransaction: true,
      rateLimit: { maxRequests: 200, windowMinutes: 10 },
    }),
  ],
  privateUserColumns: [subscriptions.ownerId],
  jobs: [dailyVerificationJob, verifySubscriptionJob],
};
