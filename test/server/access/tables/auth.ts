import { authRoutes } from '@siteroll/core/contracts/auth';
import type { AccessRow } from '../accessRow';

export const accessRows: AccessRow[] = [
  { route: authRoutes.signUp, audience: 'public' },
  { route: authRoutes.signIn, audience: 'public' },
  { route: authRoutes.requestCode, audience: 'public' },
  { route: authRoutes.resetPassword, audience: 'public' },
  { route: authRoutes.refresh, audience: 'public' },
  { route: authRoutes.signOut, audience: 'public' },
];
