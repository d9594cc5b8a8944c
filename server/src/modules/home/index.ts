import { homeRoutes } from '@siteroll/core/contracts/home';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { listAttentionItems } from './attention';
import { getTileSummaries } from './tileSummaries';

export const homeModule: ServerModule = {
  routes: [
    handleRoute(homeRoutes.getTileSummaries, getTileSummaries),
    handleRoute(homeRoutes.listAttentionItems, context =>
      listAttentionItems(context, context.query.limit),
    ),
  ],
};
