import {
  authRoutes,
  sessionSchema,
  type Session,
} from '@siteroll/core/contracts/auth';
import { ApiError, hasStatus } from '../api/apiError';
import type { Transport } from '../api/transport';
import type { SessionStore } from './sessionStore';

/** Bound to `userId`, so a late request of one account never carries the token of the next. */
export function createAuthenticator(
  transport: Transport,
  sessionStore: SessionStore,
  userId: string | null,
) {
  let pendingRefresh: Promise<void> | null = null;

  function findSession(): Session | null {
    const { session } = sessionStore.getState();
    return session?.user.id === userId ? session : null;
  }

  function getSession(): Session {
    const session = findSession();
    if (!session) {
      throw new ApiError(401, {
        code: 'unauthorized',
        message: 'Sign in to continue.',
      });
    }
    return session;
  }

  async function refreshTokens(): Promise<void> {
    const { refreshToken } = getSession();
    const isCurrentSession = () => findSession()?.refreshToken === refreshToken;
    const { method, path } = authRoutes.refresh;
    try {
      const response = await transport.sendRequest({
        method,
        path,
        body: { refreshToken },
      });
      if (isCurrentSession()) {
        await sessionStore
          .getState()
          .saveSession(sessionSchema.parse(response));
      }
    } catch (error) {
      if (hasStatus(error, 401) && isCurrentSession()) {
        await sessionStore.getState().clearSession();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  /** On a 401, repeats `sendRequest` once after a refresh that concurrent requests share. */
  return async function runWithAccessToken<Result>(
    sendRequest: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const { accessToken, refreshToken } = getSession();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
    }
    if (getSession().refreshToken === refreshToken) {
      pendingRefresh ??= refreshTokens();
      await pendingRefresh;
    }
    return sendRequest(getSession().accessToken);
  };
}
