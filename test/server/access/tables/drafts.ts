import { draftRoutes } from '@siteroll/core/contracts/drafts';
import type { AccessRow } from '../accessRow';

export const accessRows: AccessRow[] = [
  {
    route: draftRoutes.create,
    audience: ['tasks'],
    buildRequest: async () => ({ body: { text: 'Sink is leaking' } }),
  },
];
