import type { Page } from '@siteroll/core/api/pagination';
import type { RouteContract } from '@siteroll/core/api/route';
import type {
  InfiniteData,
  Query,
  QueryPersister,
} from '@tanstack/react-query';
import { applyEffects, listLocalEffects } from '../outbox/applyEffects';
import type { ListRules } from '../outbox/buildLocalList';
import type { Collection, SiteRecord } from '../outbox/collection';
import { isQueued } from '../outbox/outbox';
import type { ApiQueryKey, CachedResponse } from './queryKeys';
import {
  createRouteQuery,
  type QueryContext,
  type RouteRequest,
} from './routeQuery';

/** Only this many pages of a list are refetched and persisted, unless it has `loadsAllPages`. */
export const LEADING_PAGE_COUNT = 3;

/** For each mounted component that has loaded further pages, the hash of its list's query. */
export const scrolledQueryHashes = new Map<string, string>();

type Cursor = string | null;

export type CachedList<Item> = InfiniteData<CachedResponse<Page<Item>>>;

export type ListOptions<Item> = RouteRequest &
  ListRules<Item> & { loadsAllPages?: boolean };

export function listRecords<Item>({ pages }: CachedList<Item>): Item[] {
  return pages.flatMap(page => page.body.items);
}

export function hasAllPages({ pages }: CachedList<unknown>): boolean {
  return pages.at(-1)?.body.nextCursor === null;
}

export function getOldestAckSequence({ pages }: CachedList<unknown>): number {
  return Math.min(...pages.map(page => page.ackSequence));
}

/** The records of `list`, with the changes that the server has accepted since it was fetched. */
export function listUpdatedRecords<Item extends SiteRecord>(
  { outbox, siteId }: QueryContext,
  collection: Collection<Item>,
  list: CachedList<Item>,
): Item[] {
  const changes = outbox.store
    .getState()
    .changes.filter(change => change.siteId === siteId && !isQueued(change));
  return applyEffects(
    listRecords(list),
    listLocalEffects(changes, collection, list.pages[0]?.ackSequence ?? 0),
  );
}

/** The options of a list's infinite query. */
export function createListQuery<Item extends SiteRecord>(
  context: QueryContext,
  collection: Collection<Item>,
  route: RouteContract,
  { compare, loadsAllPages, ...request }: ListOptions<Item>,
) {
  const { queryKey, fetchResponse } = createRouteQuery(
    context,
    route,
    request,
    {
      collection: collection.name,
      isPaged: true,
    },
  );

  function fetchPage({
    signal,
    pageParam,
  }: {
    signal: AbortSignal;
    pageParam: Cursor;
  }) {
    return fetchResponse<Page<Item>>(signal, pageParam ?? undefined);
  }

  async function fetchLeadingPages(signal: AbortSignal) {
    const list: CachedList<Item> = { pages: [], pageParams: [] };
    let pageParam: Cursor = null;
    do {
      const page: CachedResponse<Page<Item>> = await fetchPage({
        signal,
        pageParam,
      });
      list.pages.push(page);
      list.pageParams.push(pageParam);
      pageParam = page.body.nextCursor;
    } while (pageParam !== null && list.pages.length < LEADING_PAGE_COUNT);
    return list;
  }

  /** Appends, as one page, the records of `cachedList` that follow `freshList`. */
  function appendCachedRecords(
    freshList: CachedList<Item>,
    cachedList: CachedList<Item>,
  ): CachedList<Item> {
    const freshRecords = listRecords(freshList);
    const lastRecord = freshRecords.at(-1);
    const cursor = freshList.pages.at(-1)?.body.nextCursor;
    const cachedRecords = listRecords(cachedList);
    const isContiguous =
      lastRecord &&
      cachedRecords.some(record => compare(record, lastRecord) <= 0);
    if (!cursor || !isContiguous) {
      return freshList;
    }
    const freshIds = new Set(freshRecords.map(record => record.id));
    const items = listUpdatedRecords(context, collection, cachedList).filter(
      record => !freshIds.has(record.id) && compare(record, lastRecord) >= 0,
    );
    const nextCursor = cachedList.pages.at(-1)?.body.nextCursor ?? null;
    const ackSequence = getOldestAckSequence(cachedList);
    return {
      pages: [...freshList.pages, { body: { items, nextCursor }, ackSequence }],
      pageParams: [...freshList.pageParams, cursor],
    };
  }

  /** Wraps each fetch of the query, because `fetchPages` refetches every loaded page in turn. */
  async function limitRefetch(
    fetchPages: () => Promise<CachedList<Item>>,
    { signal }: { signal: AbortSignal },
    { state, queryHash }: Query,
  ): Promise<CachedList<Item>> {
    const cachedList = state.data as CachedList<Item> | undefined;
    const isLong = cachedList && cachedList.pages.length > LEADING_PAGE_COUNT;
    if (!isLong || loadsAllPages || state.fetchMeta?.fetchMore) {
      return fetchPages();
    }
    const freshList = await fetchLeadingPages(signal);
    return [...scrolledQueryHashes.values()].includes(queryHash)
      ? appendCachedRecords(freshList, cachedList)
      : freshList;
  }

  return {
    queryKey,
    queryFn: fetchPage,
    initialPageParam: null as Cursor,
    getNextPageParam: (page: CachedResponse<Page<Item>>) =>
      page.body.nextCursor,
    // The library types a persister by one page, but an infinite query calls it for the whole list.
    persister: limitRefetch as unknown as QueryPersister<
      CachedResponse<Page<Item>>,
      ApiQueryKey,
      Cursor
    >,
    meta: { loadsAllPages },
  };
}
