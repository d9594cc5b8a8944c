import type { Page } from '@siteroll/core/api/pagination';
import type { RouteContract } from '@siteroll/core/api/route';
import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useId, useMemo } from 'react';
import type { z } from 'zod';
import { isRejection } from '../../services/api/apiError';
import { listCachedRecords } from '../../services/cache/cachedRecords';
import {
  createListQuery,
  getOldestAckSequence,
  listRecords,
  scrolledQueryHashes,
} from '../../services/cache/listQuery';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import {
  buildLocalList,
  type ListRules,
} from '../../services/outbox/buildLocalList';
import type { Collection, SiteRecord } from '../../services/outbox/collection';
import { getQueryStatus, type QueryStatus } from './queryStatus';
import { useLocalEffects } from './useLocalEffects';
import {
  useCacheContext,
  useRouteQuery,
  type RouteQueryOptions,
} from './useRouteQuery';

export interface RecordList<Item> extends QueryStatus {
  /** Incomplete while `error` is set: the matching records that other cached lists hold. */
  items: LocalRecord<Item>[];
  hasMore: boolean;
  loadMore(): void;
  /** For `useLocalEffects` on a collection that is nested in the items. */
  ackSequence: number;
}

/** A paged list with the outbox applied. `filter` and `compare` should keep their identity between renders. */
export function useRecordList<
  Item extends SiteRecord,
  Route extends RouteContract & { response: z.ZodType<Page<Item>> },
>(
  collection: Collection<Item>,
  route: Route,
  options: RouteQueryOptions<Route> &
    ListRules<Item> & { loadsAllPages?: boolean },
): RecordList<Item> {
  const { filter, compare, loadsAllPages } = options;
  const context = useCacheContext();
  const { queryOptions } = useRouteQuery(route, options);
  const listQuery = createListQuery(context, collection, route, options);
  const result = useInfiniteQuery({
    ...queryOptions,
    ...listQuery,
    meta: { ...queryOptions.meta, ...listQuery.meta },
  });
  const { data, hasNextPage, isRefetching, fetchNextPage, refetch } = result;

  const usesFallback =
    !data &&
    result.errorUpdateCount > 0 &&
    !isRejection(result.error) &&
    filter !== undefined &&
    !loadsAllPages;
  const { body: records, ackSequence } = useMemo(
    () =>
      usesFallback
        ? listCachedRecords(context, collection)
        : {
            body: data ? listRecords(data) : [],
            ackSequence: data?.pages[0]?.ackSequence ?? 0,
          },
    [usesFallback, context, collection, data],
  );
  const effects = useLocalEffects(collection, ackSequence);
  const items = useMemo(
    () =>
      buildLocalList(
        records,
        effects,
        { filter, compare },
        hasNextPage && !loadsAllPages,
      ),
    [records, effects, filter, compare, hasNextPage, loadsAllPages],
  );

  const componentId = useId();
  const queryHash = hashKey(listQuery.queryKey);
  useEffect(
    () => () => {
      scrolledQueryHashes.delete(componentId);
    },
    [componentId, queryHash],
  );

  const loadMore = useCallback(async () => {
    if (hasNextPage) {
      scrolledQueryHashes.set(componentId, queryHash);
      // Loading a page would cancel the refetch and leave the earlier pages stale.
      if (isRefetching) {
        await refetch({ cancelRefetch: false });
      }
      await fetchNextPage({ cancelRefetch: false });
    }
  }, [
    hasNextPage,
    isRefetching,
    componentId,
    queryHash,
    refetch,
    fetchNextPage,
  ]);

  const refetchFromStart = useCallback(() => {
    scrolledQueryHashes.delete(componentId);
    return refetch();
  }, [componentId, refetch]);

  const needsNextPage =
    loadsAllPages && hasNextPage && !result.isFetching && !result.isError;
  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [needsNextPage, fetchNextPage, data]);

  // A list that must be whole is still loading, or has failed, while a page is missing.
  const isIncomplete = loadsAllPages && hasNextPage;
  return {
    ...getQueryStatus(isIncomplete ? { ...result, data: undefined } : result),
    refetch: refetchFromStart,
    items,
    hasMore: hasNextPage,
    loadMore,
    ackSequence: data ? getOldestAckSequence(data) : ackSequence,
  };
}
