import { homeRoutes, type AttentionItem } from '@siteroll/core/contracts/home';
import { reminderRoutes } from '@siteroll/core/contracts/reminders';
import type { Site } from '@siteroll/core/contracts/sites';
import type { Account } from '../account';
import { canOpenItem } from '../readAccess';
import { ACCOUNT_SCOPE, type CachedResponse } from './queryKeys';

interface CrossSiteList {
  items: Pick<AttentionItem, 'siteId' | 'type'>[];
  totalCount?: number;
}

const crossSiteRoutes = [
  homeRoutes.listAttentionItems,
  reminderRoutes.listUpcomingItems,
];

function omitForbiddenItems(
  list: CrossSiteList,
  sites: readonly Site[],
): CrossSiteList {
  const items = list.items.filter(item =>
    sites.some(site => site.id === item.siteId && canOpenItem(site, item)),
  );
  const omittedCount = list.items.length - items.length;
  return {
    items,
    totalCount: list.totalCount && list.totalCount - omittedCount,
  };
}

/** Removes the items of lost sites and modules from the lists that span sites. The other items stay available offline. */
export function evictForbiddenItems(
  { queryClient, userId }: Account,
  sites: readonly Site[],
): void {
  const queries = crossSiteRoutes.flatMap(({ path }) =>
    queryClient.getQueryCache().findAll({
      queryKey: [userId, ACCOUNT_SCOPE, { path }],
      predicate: ({ state }) => state.data !== undefined,
    }),
  );
  for (const { queryKey, state } of queries) {
    const response = state.data as CachedResponse<CrossSiteList>;
    const body = omitForbiddenItems(response.body, sites);
    if (body.items.length < response.body.items.length) {
      // The original time keeps a stale response stale.
      queryClient.setQueryData(
        queryKey,
        { ...response, body },
        { updatedAt: state.dataUpdatedAt },
      );
    }
  }
}
