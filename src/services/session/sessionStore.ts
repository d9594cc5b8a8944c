import type { Session } from '@siteroll/core/contracts/auth';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Keychain } from '../../device/keychain';

interface SessionState {
  session: Session | null;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}

export async function loadSessionStore(keychain: Keychain) {
  const secret = await keychain.readSecret();
  // A sign-out during a token refresh must not be undone by the refresh's write.
  const runInOrder = pLimit(1);
  return createStore<SessionState>(setState => ({
    session: secret === null ? null : (JSON.parse(secret) as Session),
    saveSession: session =>
      runInOrder(async () => {
        await keychain.writeSecret(JSON.stringify(session));
        setState({ session });
      }),
    clearSession: () =>
      runInOrder(async () => {
        setState({ session: null });
        await keychain.removeSecret();
      }),
  }));
}

export type SessionStore = Awaited<ReturnType<typeof loadSessionStore>>;
