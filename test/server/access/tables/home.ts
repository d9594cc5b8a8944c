import { homeRoutes } from '@siteroll/core/contracts/home';
import type { AccessRow } from '../accessRow';

export const accessRows: AccessRow[] = [
  { route: homeRoutes.getTileSummaries, audience: 'everyMember' },
  { route: homeRoutes.listAttentionItems, audience: 'signedIn' },
];
