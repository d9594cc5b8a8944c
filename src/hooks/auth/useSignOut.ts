import { accountRoutes } from '@siteroll/core/contracts/account';
import { authRoutes } from '@siteroll/core/contracts/auth';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ui';
import { useAccount } from '../app/useAccount';
import { useAppServices } from '../app/useAppServices';

/** Both functions ask first. Queued changes stay on the device for this account. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  const { publicApi, sessionStore } = useAppServices();
  const { user, api, outbox } = useAccount();
  const confirm = useConfirm();

  function confirmSignOut(title: string): Promise<boolean> {
    const queuedCount = outbox.listQueuedChanges().length;
    return confirm({
      title,
      message:
        queuedCount > 0
          ? t('signOut.pending', { count: queuedCount, email: user.email })
          : undefined,
      confirmLabel: t('signOut.confirm'),
      isDestructive: true,
    });
  }

  async function signOut(): Promise<void> {
    const isConfirmed = await confirmSignOut(t('signOut.title'));
    const { session, clearSession } = sessionStore.getState();
    if (!isConfirmed || !session) {
      return;
    }
    await clearSession();
    // Offline, the server's session is left to expire; the only copy of its tokens is already deleted.
    await publicApi
      .callRoute(authRoutes.signOut, {
        body: { refreshToken: session.refreshToken },
      })
      .catch((error: unknown) =>
        console.warn('Failed to revoke the session', error),
      );
  }

  /** Rejects, and stays signed in, if the server cannot be reached. */
  async function signOutEverywhere(): Promise<void> {
    if (await confirmSignOut(t('signOut.everywhereTitle'))) {
      await api.callRoute(accountRoutes.revokeSessions);
      await sessionStore.getState().clearSession();
    }
  }

  return { signOut, signOutEverywhere };
}
