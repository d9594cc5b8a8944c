import { authRoutes } from '@siteroll/core/contracts/auth';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { refreshSession, revokeSession } from './sessions';

export const authModule: ServerModule = {
  routes: [
    handleRoute(authRoutes.refresh, context =>
      refreshSession(context, context.body.refreshToken),
    ),
    handleRoute(authRoutes.signOut, context =>
      revokeSession(context, context.body.refreshToken),
    ),
  ],
};
