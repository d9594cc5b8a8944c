import { reminderRoutes } from '@siteroll/core/contracts/reminders';
import type { AccessRow } from '../accessRow';

export const accessRows: AccessRow[] = [
  { route: reminderRoutes.listUpcomingItems, audience: 'signedIn' },
];
