import { authRoutes } from '@siteroll/core/contracts/auth';
import type { AccessRow } from '../accessRow';

export const accessRows: AccessRow[] = [
  { route: authRoutes.refresh, audience: 'public' },
  { route: authRoutes.signOut, audience: 'public' },
];
