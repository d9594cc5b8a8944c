import type { Session } from '@siteroll/core/contracts/auth';
import { createStore } from 'zustand/vanilla';
import type { Keychain } from '../../device/keychain';

interface SessionState {
  session: Session | null;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}

export async function loadSessionStore(keychain: Keychain) {
  const secret = await keychain.readSecret();
  return createStore<SessionState>(setState => ({
    session: secret === null ? null : (JSON.parse(secret) as Session),
    async saveSession(session) {
      await keychain.writeSecret(JSON.stringify(session));
      setState({ session });
    },
    async clearSession() {
      setState({ session: null });
      await keychain.removeSecret();
    },
  }));
}

export type SessionStore = Awaited<ReturnType<typeof loadSessionStore>>;
