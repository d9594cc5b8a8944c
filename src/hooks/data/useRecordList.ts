import type { Page } from '@siteroll/core/api/pagination';
import type { RouteContract } from '@siteroll/core/api/route';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import type { z } from 'zod';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import {
  buildLocalList,
  type ListRules,
} from '../../services/outbox/buildLocalList';
import type { Collection, SiteRecord } from '../../services/outbox/collection';
import { getQueryStatus, type QueryStatus } from './queryStatus';
import { useLocalEffects } from './useLocalEffects';
import { useRouteQuery, type RouteQueryOptions } from './useRouteQuery';

export interface RecordList<Item> extends QueryStatus {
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
  {
    filter,
    compare,
    loadsAllPages,
    ...options
  }: RouteQueryOptions<Route> & ListRules<Item> & { loadsAllPages?: boolean },
): RecordList<Item> {
  const { queryOptions, fetchResponse } = useRouteQuery(route, options, {
    collection: collection.name,
    isPaged: true,
  });
  const result = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ signal, pageParam }) =>
      fetchResponse<Page<Item>>(signal, pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.body.nextCursor,
  });
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = result;
  const ackSequence = data?.pages[0]?.ackSequence ?? 0;
  const effects = useLocalEffects(collection, ackSequence);

  const items = useMemo(() => {
    const records = data?.pages.flatMap(page => page.body.items) ?? [];
    return buildLocalList(
      records,
      effects,
      { filter, compare },
      hasNextPage && !loadsAllPages,
    );
  }, [data, effects, filter, compare, hasNextPage, loadsAllPages]);

  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetchingNextPage) {
      void fetchNextPage();
    }
  }, [hasNextPage, isFetchingNextPage, fetchNextPage]);

  const needsNextPage =
    loadsAllPages && hasNextPage && !result.isFetching && !result.isError;
  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [needsNextPage, fetchNextPage, data]);

  // A list that must be whole is still loading, or has failed, while a page is missing.
  const isIncomplete = loadsAllPages && hasNextPage;
  const status = getQueryStatus(
    isIncomplete ? { ...result, data: undefined } : result,
  );
  return { ...status, items, hasMore: hasNextPage, loadMore, ackSequence };
}
