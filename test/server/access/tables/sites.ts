import { siteRoutes } from '@siteroll/core/contracts/sites';
import type { AccessRow } from '../accessRow';

export const accessRows: AccessRow[] = [
  { route: siteRoutes.list, audience: 'signedIn' },
  { route: siteRoutes.listPeople, audience: 'everyMember' },
  {
    route: siteRoutes.create,
    audience: 'signedIn',
    buildRequest: () => ({ body: { name: 'Harbor Lofts' } }),
  },
  { route: siteRoutes.get, audience: 'everyMember' },
  { route: siteRoutes.delete, audience: 'owner', isAllowedWhenLapsed: true },
  {
    route: siteRoutes.update,
    audience: 'owner',
    buildRequest: () => ({ body: { name: 'Harbor Lofts' } }),
  },
  { route: siteRoutes.getSecretNotes, audience: ['secretNotes'] },
  {
    route: siteRoutes.setSecretNotes,
    audience: 'owner',
    buildRequest: () => ({ body: { secretNotes: 'Gate 4471' } }),
  },
];
