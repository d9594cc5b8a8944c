import { siteRoutes } from '@siteroll/core/contracts/sites';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { createSite } from './createSite';
import { deleteSite, deleteSiteFilesJob } from './deleteSite';
import { getSite, listPeople, listSites } from './queries';
import { readSecretNotes, writeSecretNotes } from './secretNotes';
import { updateSite } from './updateSite';

export const sitesModule: ServerModule = {
  routes: [
    handleRoute(siteRoutes.list, async context => ({
      items: await listSites(context),
      nextCursor: null,
    })),
    handleRoute(siteRoutes.create, createSite, {
      rateLimit: { maxRequests: 200, windowMinutes: 60 },
    }),
    handleRoute(siteRoutes.get, context => getSite(context, context.site.id)),
    handleRoute(siteRoutes.update, updateSite),
    handleRoute(siteRoutes.delete, context =>
      deleteSite(context, context.site.id),
    ),
    handleRoute(siteRoutes.getSecretNotes, async context => ({
      secretNotes: await readSecretNotes(context, context.site.id),
    })),
    handleRoute(siteRoutes.setSecretNotes, context =>
      writeSecretNotes(context, context.site.id, context.body.secretNotes),
    ),
    handleRoute(siteRoutes.listPeople, async context => ({
      items: await listPeople(context),
      nextCursor: null,
    })),
  ],
  jobs: [deleteSiteFilesJob],
};
