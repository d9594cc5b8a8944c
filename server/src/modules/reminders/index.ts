import { reminderRoutes } from '@siteroll/core/contracts/reminders';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { enqueueDigestsJob, sendDigestJob } from './digestJobs';
import { listUpcomingItems } from './upcomingItems';

export const remindersModule: ServerModule = {
  routes: [
    handleRoute(reminderRoutes.listUpcomingItems, async context => ({
      items: await listUpcomingItems(context),
    })),
  ],
  jobs: [enqueueDigestsJob, sendDigestJob],
};
