import { authRoutes } from '@siteroll/core/contracts/auth';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ui';
import { useAccount } from '../app/useAccount';
import { useAppServices } from '../app/useAppServices';

/** The returned function asks first. Queued changes stay on the device for this account. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const { publicApi, sessionStore } = useAppServices();
  const { user, outbox } = useAccount();
  const confirm = useConfirm();

  return async function signOut() {
    const queuedCount = outbox.listQueuedChanges().length;
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        queuedCount > 0
          ? t('signOut.pending', { count: queuedCount, email: user.email })
          : undefined,
      confirmLabel: t('signOut.confirm'),
      isDestructive: true,
    });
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
  };
}
