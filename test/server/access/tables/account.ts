import { hash } from '@node-rs/argon2';
import { accountRoutes } from '@siteroll/core/contracts/account';
import { users } from '../../../../server/src/db/schema/accounts';
import type { AccessRow } from '../accessRow';

export const accessRows: AccessRow[] = [
  { route: accountRoutes.get, audience: 'signedIn' },
  {
    route: accountRoutes.update,
    audience: 'signedIn',
    buildRequest: () => ({ body: { displayName: 'Ana Ruiz' } }),
  },
  {
    route: accountRoutes.changePassword,
    audience: 'signedIn',
    buildRequest: async ({ server }) => {
      await server.services.db
        .update(users)
        .set({ passwordHash: await hash('first-password') });
      return {
        body: {
          currentPassword: 'first-password',
          newPassword: 'second-password',
        },
      };
    },
  },
  { route: accountRoutes.revokeSessions, audience: 'signedIn' },
  { route: accountRoutes.delete, audience: 'signedIn' },
];
