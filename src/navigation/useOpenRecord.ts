import type {
  RecordLink,
  RecordType,
} from '@siteroll/core/contracts/recordLink';
import { useCallback } from 'react';
import { useSiteList } from '../hooks/sites/useSite';
import { useAppNavigation, type ScreenName } from './routes';

export const recordScreens = {
  photo: 'PhotoViewer',
  task: 'TaskDetail',
  walkthrough: 'WalkthroughDetail',
  issue: 'IssueDetail',
  schedule: 'ScheduleDetail',
  service: 'ServiceDetail',
  inventoryItem: 'InventoryItemDetail',
  document: 'DocumentDetail',
  sop: 'SopDetail',
  contact: 'ContactDetail',
  bill: 'BillDetail',
  ledger: 'LedgerDetail',
} as const satisfies Record<RecordType, ScreenName>;

/** With `siteId`, switches to that site first. Pass it only from a screen that has no site screen under it. */
export function useOpenRecord(): (
  link: RecordLink & { siteId?: string },
) => void {
  const navigation = useAppNavigation();
  const { selectSite } = useSiteList();
  return useCallback(
    ({ type, id, siteId }) => {
      if (siteId) {
        selectSite(siteId);
      }
      navigation.push(recordScreens[type], { id });
    },
    [navigation, selectSite],
  );
}
