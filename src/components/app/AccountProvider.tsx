import type { User } from '@siteroll/core/contracts/auth';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AccountContext } from '../../hooks/app/useAccount';
import { useAppServices } from '../../hooks/app/useAppServices';
import { openAccount, type Account } from '../../services/account';
import { LaunchView } from './LaunchView';

interface AccountProviderProps {
  user: User;
  children: ReactNode;
}

/** Mount with `key={user.id}`. */
export function AccountProvider({ user, children }: AccountProviderProps) {
  const appServices = useAppServices();
  const { showBoundary } = useErrorBoundary();
  const [account, setAccount] = useState<Account | null>(null);

  useEffect(() => {
    const pendingAccount = openAccount(appServices, user.id);
    pendingAccount.then(setAccount, showBoundary);
    return () => {
      pendingAccount
        .then(openedAccount => openedAccount.closeAccount())
        .catch((error: unknown) =>
          console.warn('Failed to close the account', error),
        );
    };
  }, [appServices, user.id, showBoundary]);

  const signedInAccount = useMemo(
    () => account && { ...account, user },
    [account, user],
  );
  if (!signedInAccount) {
    return <LaunchView />;
  }
  return (
    <AccountContext value={signedInAccount}>
      <QueryClientProvider client={signedInAccount.queryClient}>
        {children}
      </QueryClientProvider>
    </AccountContext>
  );
}
