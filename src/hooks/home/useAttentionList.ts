import {
  homeRoutes,
  MAX_ATTENTION_ITEMS,
  type AttentionItem,
} from '@siteroll/core/contracts/home';
import type { Site } from '@siteroll/core/contracts/sites';
import {
  getCalendarDate,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import { useStore } from 'zustand';
import { applyLedgerChanges } from '../../services/home/applyLedgerChanges';
import { omitFinishedItems } from '../../services/home/attentionItems';
import { canOpenItem } from '../../services/readAccess';
import { useAccount } from '../app/useAccount';
import type { QueryStatus } from '../data/queryStatus';
import { useApiQuery } from '../data/useApiQuery';
import { useSiteList } from '../sites/useSite';

export interface AttentionEntry {
  /** Unique in the list. `item.id` is not, because a ledger has an item for each unpaid month. */
  id: string;
  item: AttentionItem;
  site: Site;
  /** Today in the time zone of `site`. */
  today: CalendarDate;
}

export interface AttentionList extends QueryStatus {
  entries: AttentionEntry[];
  totalCount: number;
}

/** With `loadsAllItems`, Home's shorter cached list is shown until the full list arrives. */
export function useAttentionList({
  loadsAllItems = false,
} = {}): AttentionList {
  const { sites } = useSiteList();
  const changes = useStore(useAccount().outbox.store, state => state.changes);
  const shortList = useApiQuery(homeRoutes.listAttentionItems);
  const needsFullList =
    loadsAllItems &&
    shortList.data !== undefined &&
    shortList.data.totalCount > shortList.data.items.length;
  const fullList = useApiQuery(homeRoutes.listAttentionItems, {
    query: { limit: MAX_ATTENTION_ITEMS },
    isEnabled: needsFullList,
    isPersisted: false,
  });
  const { data, ackSequence, ...status } =
    needsFullList && fullList.data ? fullList : shortList;
  const { items = [], totalCount = 0 } = data ?? {};

  const sitesById = new Map(
    sites.map(site => [
      site.id,
      { site, today: getCalendarDate(new Date(), site.timeZone) },
    ]),
  );
  const entries = omitFinishedItems(items, changes, ackSequence).flatMap(
    cachedItem => {
      const datedSite = sitesById.get(cachedItem.siteId);
      // A cached response can predate the loss of a site or a module.
      if (!datedSite || !canOpenItem(datedSite.site, cachedItem)) {
        return [];
      }
      const item = applyLedgerChanges(
        cachedItem,
        changes,
        ackSequence,
        datedSite.today,
      );
      return item
        ? { id: `${item.id} ${item.dueDate}`, item, ...datedSite }
        : [];
    },
  );
  return {
    ...status,
    entries,
    totalCount: totalCount - (items.length - entries.length),
  };
}
