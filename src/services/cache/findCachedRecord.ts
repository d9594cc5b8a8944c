import type { Page } from '@siteroll/core/api/pagination';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Collection, SiteRecord } from '../outbox/collection';
import type { CachedResponse } from './queryKeys';

/** The record as the most recently fetched list of its collection holds it. */
export function findCachedRecord<Item extends SiteRecord>(
  queryClient: QueryClient,
  {
    userId,
    siteId,
    recordId,
  }: { userId: string; siteId: string; recordId: string },
  collection: Collection<Item>,
): CachedResponse<Item> | undefined {
  const listQueries = queryClient
    .getQueryCache()
    .findAll({
      queryKey: [
        userId,
        siteId,
        { collection: collection.name, isPaged: true },
      ],
    })
    .sort(
      (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    );
  for (const { state } of listQueries) {
    for (const page of (
      state.data as InfiniteData<CachedResponse<Page<Item>>> | undefined
    )?.pages ?? []) {
      const record = page.body.items.find(item => item.id === recordId);
      if (record) {
        return { body: record, ackSequence: page.ackSequence };
      }
    }
  }
  return undefined;
}
