import { draftRoutes } from '@siteroll/core/contracts/drafts';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { createDraft } from './createDraft';

export const draftsModule: ServerModule = {
  routes: [
    handleRoute(draftRoutes.create, createDraft, {
      rateLimit: { maxRequests: 600, windowMinutes: 10 },
      skipTransaction: true,
    }),
  ],
};
