import { siteRoutes } from '@siteroll/core/contracts/sites';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { listPeople, listSites } from './queries';

export const sitesModule: ServerModule = {
  routes: [
    handleRoute(siteRoutes.list, async context => ({
      items: await listSites(context),
      nextCursor: null,
    })),
    handleRoute(siteRoutes.listPeople, async context => ({
      items: await listPeople(context),
      nextCursor: null,
    })),
  ],
};
