import type { RouteBodyInput } from '@siteroll/core/api/route';
import { authRoutes } from '@siteroll/core/contracts/auth';
import { useAppServices } from '../app/useAppServices';

type AuthBody<Name extends keyof typeof authRoutes> = RouteBodyInput<
  (typeof authRoutes)[Name]
>;

/** Saving a session replaces the signed-out screens with Home. */
export function useAuthActions() {
  const { publicApi, sessionStore } = useAppServices();
  const { saveSession } = sessionStore.getState();
  return {
    async signUp(body: AuthBody<'signUp'>) {
      const response = await publicApi.callRoute(authRoutes.signUp, { body });
      if ('accessToken' in response) {
        await saveSession(response);
      }
    },
    async signIn(body: AuthBody<'signIn'>) {
      await saveSession(await publicApi.callRoute(authRoutes.signIn, { body }));
    },
    async requestCode(body: AuthBody<'requestCode'>) {
      await publicApi.callRoute(authRoutes.requestCode, { body });
    },
    async resetPassword(body: AuthBody<'resetPassword'>) {
      await saveSession(
        await publicApi.callRoute(authRoutes.resetPassword, { body }),
      );
    },
  };
}
