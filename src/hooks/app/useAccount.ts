import type { User } from '@siteroll/core/contracts/auth';
import { createContext, useContext } from 'react';
import type { Account } from '../../services/account';

export type SignedInAccount = Account & { user: User };

export const AccountContext = createContext<SignedInAccount | null>(null);

export function useAccount(): SignedInAccount {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount requires a signed-in user');
  }
  return account;
}
