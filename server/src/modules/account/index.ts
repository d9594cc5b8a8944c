import { accountRoutes } from '@siteroll/core/contracts/account';
import { runInTransaction } from '../../db/database';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { changePassword } from './changePassword';
import { deleteAccount } from './deleteAccount';
import { getUser, revokeAllSessions, updateUser } from './queries';

export const accountModule: ServerModule = {
  routes: [
    handleRoute(accountRoutes.get, getUser),
    handleRoute(accountRoutes.update, context =>
      updateUser(context, context.body),
    ),
    handleRoute(accountRoutes.changePassword, changePassword, {
      rateLimit: { maxRequests: 10, windowMinutes: 15 },
    }),
    handleRoute(accountRoutes.revokeSessions, revokeAllSessions),
    handleRoute(accountRoutes.delete, context =>
      runInTransaction(context.services.db, db =>
        deleteAccount({ ...context, db }),
      ),
    ),
  ],
};
