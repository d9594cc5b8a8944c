import type { QueryClient } from '@tanstack/react-query';
import type { Collection, SiteRecord } from '../outbox/collection';
import { listUpdatedRecords, type CachedList } from './listQuery';
import type { CachedResponse } from './queryKeys';
import type { QueryContext } from './routeQuery';

export type CacheContext = QueryContext & { queryClient: QueryClient };

/** The open site's cached lists of `collection`, the most recently fetched first. */
function findCachedLists<Item extends SiteRecord>(
  { queryClient, userId, siteId }: CacheContext,
  collection: Collection<Item>,
  fetchedSinceMs: number,
): CachedList<Item>[] {
  return queryClient
    .getQueryCache()
    .findAll({
      queryKey: [
        userId,
        siteId,
        { collection: collection.name, isPaged: true },
      ],
      predicate: ({ state }) =>
        state.data !== undefined && state.dataUpdatedAt >= fetchedSinceMs,
    })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .map(({ state }) => state.data as CachedList<Item>);
}

/** The record as the most recent list fetched since the timestamp `fetchedSinceMs` holds it. */
export function findCachedRecord<Item extends SiteRecord>(
  context: CacheContext,
  collection: Collection<Item>,
  recordId: string,
  fetchedSinceMs = 0,
): CachedResponse<Item> | undefined {
  for (const { pages } of findCachedLists(
    context,
    collection,
    fetchedSinceMs,
  )) {
    for (const { body, ackSequence } of pages) {
      const record = body.items.find(item => item.id === recordId);
      if (record) {
        return { body: record, ackSequence };
      }
    }
  }
  return undefined;
}

/** The latest copy of each record that the lists fetched since `fetchedSinceMs` hold, in no defined order. */
export function listCachedRecords<Item extends SiteRecord>(
  context: CacheContext,
  collection: Collection<Item>,
  fetchedSinceMs = 0,
): CachedResponse<Item[]> {
  const records = findCachedLists(context, collection, fetchedSinceMs)
    .reverse()
    .flatMap(list => listUpdatedRecords(context, collection, list));
  const recordsById = new Map(records.map(record => [record.id, record]));
  return {
    body: [...recordsById.values()],
    ackSequence: context.outbox.getAckSequence(),
  };
}
