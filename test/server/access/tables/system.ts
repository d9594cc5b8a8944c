import { systemRoutes } from '@siteroll/core/contracts/system';
import type { AccessRow } from '../accessRow';

export const accessRows: AccessRow[] = [
  { route: systemRoutes.getHealth, audience: 'public' },
  { route: systemRoutes.getOpenApi, audience: 'public' },
  { route: systemRoutes.getBrandMark, audience: 'public' },
];
