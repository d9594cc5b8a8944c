import { siteRoutes } from '@siteroll/core/contracts/sites';
import type { AccessRow } from '../accessRow';

export const accessRows: AccessRow[] = [
  { route: siteRoutes.list, audience: 'signedIn' },
  { route: siteRoutes.listPeople, audience: 'everyMember' },
];
