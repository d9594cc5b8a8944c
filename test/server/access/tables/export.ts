import { exportRoutes } from '@siteroll/core/contracts/export';
import type { AccessRow } from '../accessRow';

export const accessRows: AccessRow[] = [
  { route: exportRoutes.getSummary, audience: 'everyMember' },
  { route: exportRoutes.download, audience: 'everyMember' },
];
