import {
  hasPermission,
  type SiteAccess,
} from '@siteroll/core/access/permissions';
import type { RouteContract } from '@siteroll/core/api/route';
import { hasStatus, NO_RESPONSE_STATUS } from '../api/apiError';
import type { Collection, SiteRecord } from '../outbox/collection';
import type { CacheContext } from './cachedRecords';
import { createListQuery, type ListOptions } from './listQuery';
import type { ApiQueryKey } from './queryKeys';
import { createRouteQuery, type RouteRequest } from './routeQuery';

/** A response younger than this is not prefetched again, whatever has changed since. */
export const PREFETCH_MAX_AGE_MS = 15 * 60_000;

export interface PrefetchEntry {
  route: RouteContract;
  createQuery(context: CacheContext): {
    queryKey: ApiQueryKey;
    fetchQuery(): Promise<unknown>;
  };
}

/** Takes the arguments of the screen's `useRecordList`. */
export function defineListPrefetch<Item extends SiteRecord>(
  collection: Collection<Item>,
  route: RouteContract,
  options: ListOptions<Item>,
): PrefetchEntry {
  return {
    route,
    createQuery(context) {
      const listQuery = createListQuery(context, collection, route, options);
      return {
        queryKey: listQuery.queryKey,
        fetchQuery: () =>
          context.queryClient.infiniteQuery(
            options.loadsAllPages
              ? { ...listQuery, pages: Infinity }
              : listQuery,
          ),
      };
    },
  };
}

/** Takes the arguments of the screen's `useApiQuery`. */
export function defineQueryPrefetch(
  route: RouteContract,
  request: RouteRequest = {},
): PrefetchEntry {
  return {
    route,
    createQuery(context) {
      const { queryKey, fetchResponse } = createRouteQuery(
        context,
        route,
        request,
      );
      return {
        queryKey,
        fetchQuery: () =>
          context.queryClient.query({
            queryKey,
            queryFn: ({ signal }) => fetchResponse(signal),
          }),
      };
    },
  };
}

function canRead(access: SiteAccess, { route }: PrefetchEntry): boolean {
  return (
    typeof route.access === 'object' && hasPermission(access, route.access)
  );
}

/** Fetches the missing and old responses one at a time, and stops when the server is unreachable. */
export async function prefetchQueries(
  context: CacheContext,
  access: SiteAccess,
  entries: readonly PrefetchEntry[],
  signal: AbortSignal,
): Promise<void> {
  const { queryClient } = context;
  for (const entry of entries.filter(candidate => canRead(access, candidate))) {
    const { queryKey, fetchQuery } = entry.createQuery(context);
    const ageMs =
      Date.now() - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0);
    if (signal.aborted || ageMs < PREFETCH_MAX_AGE_MS) {
      continue;
    }
    try {
      await fetchQuery();
      // The screen still fetches when it opens.
      void queryClient.invalidateQueries({ queryKey, exact: true });
    } catch (error) {
      if (hasStatus(error, NO_RESPONSE_STATUS)) {
        return;
      }
    }
  }
}
