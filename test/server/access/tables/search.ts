import { searchRoutes } from '@siteroll/core/contracts/search';
import type { AccessRow } from '../accessRow';

export const accessRows: AccessRow[] = [
  {
    route: searchRoutes.search,
    audience: 'everyMember',
    buildRequest: () => ({ query: { text: 'boiler' } }),
  },
];
