import {
  accountRoutes,
  type AccountFields,
  type PasswordChange,
} from '@siteroll/core/contracts/account';
import { userSchema } from '@siteroll/core/contracts/auth';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { hasStatus } from '../../services/api/apiError';
import { ACCOUNT_SCOPE } from '../../services/cache/queryKeys';
import { useAccount } from '../app/useAccount';
import { useAppServices } from '../app/useAppServices';

/** The server deletes all rows of a site before it responds. */
const DELETION_TIMEOUT_MS = 180_000;

/** These need the server's answer, so none of them is queued. */
export function useAccountActions() {
  const { sessionStore } = useAppServices();
  const { userId, api, queryClient, eraseDeviceData } = useAccount();

  return {
    async updateAccount(fields: Partial<AccountFields>) {
      const account = await api.callRoute(accountRoutes.update, {
        body: fields,
      });
      const { session, saveSession } = sessionStore.getState();
      if (session?.user.id === userId) {
        await saveSession({ ...session, user: userSchema.parse(account) });
      }
      await queryClient.invalidateQueries({
        queryKey: [userId, ACCOUNT_SCOPE, { path: accountRoutes.get.path }],
      });
    },

    async changePassword(passwords: PasswordChange) {
      await api.callRoute(accountRoutes.changePassword, { body: passwords });
    },

    async deleteAccount() {
      await api.callRoute(accountRoutes.delete, {
        timeoutMs: DELETION_TIMEOUT_MS,
      });
      await eraseDeviceData().finally(sessionStore.getState().clearSession);
    },

    async deleteSite(siteId: string) {
      try {
        await api.callRoute(siteRoutes.delete, {
          params: { siteId },
          timeoutMs: DELETION_TIMEOUT_MS,
        });
      } catch (error) {
        // A 404 means that an earlier attempt succeeded and its response was lost.
        if (!hasStatus(error, 404)) {
          throw error;
        }
      }
      // The refetch of the site list also removes the site's data from the device.
      await queryClient.invalidateQueries({
        queryKey: [userId, ACCOUNT_SCOPE],
      });
    },
  };
}
