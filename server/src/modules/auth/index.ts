import { authRoutes } from '@siteroll/core/contracts/auth';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { signInWithCode } from './codeSignIn';
import { sendCode } from './oneTimeCodes';
import { signInWithPassword } from './passwordSignIn';
import { refreshSession, revokeSession } from './sessions';

/** Per IP address, so it must allow a whole team behind one NAT. Each e-mail address has stricter limits. */
const rateLimit = { maxRequests: 300, windowMinutes: 15 };

export const authModule: ServerModule = {
  routes: [
    handleRoute(
      authRoutes.signUp,
      async context => {
        const { email, password, code, ...profile } = context.body;
        if (code) {
          return signInWithCode(context, {
            email,
            code,
            newPassword: password,
            profile,
          });
        }
        await sendCode(context, email, 'signUp', profile);
        return { isCodeSent: true as const };
      },
      { rateLimit },
    ),
    handleRoute(
      authRoutes.signIn,
      context => {
        const { email, password = '', code } = context.body;
        return code
          ? signInWithCode(context, { email, code })
          : signInWithPassword(context, {
              email,
              password,
              ipAddress: context.request.ip,
            });
      },
      { rateLimit },
    ),
    handleRoute(
      authRoutes.requestCode,
      context => sendCode(context, context.body.email, context.body.purpose),
      { rateLimit },
    ),
    handleRoute(
      authRoutes.resetPassword,
      context => {
        const { email, code, password } = context.body;
        return signInWithCode(context, { email, code, newPassword: password });
      },
      { rateLimit },
    ),
    handleRoute(authRoutes.refresh, context =>
      refreshSession(context, context.body.refreshToken),
    ),
    handleRoute(authRoutes.signOut, context =>
      revokeSession(context, context.body.refreshToken),
    ),
  ],
};
