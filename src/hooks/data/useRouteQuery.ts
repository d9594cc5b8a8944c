import type {
  RouteContract,
  RouteParams,
  RouteQueryInput,
} from '@siteroll/core/api/route';
import { useContext, useMemo } from 'react';
import type { CacheContext } from '../../services/cache/cachedRecords';
import { createRouteQuery } from '../../services/cache/routeQuery';
import { useAccount } from '../app/useAccount';
import { CurrentSiteContext } from '../sites/useSite';
import { useIsScreenFocused } from './useIsScreenFocused';

/** `siteId` is always that of the open site. */
export type SiteRouteParams<Route extends RouteContract> = Omit<
  RouteParams<Route>,
  'siteId'
>;

export interface RouteQueryOptions<Route extends RouteContract> {
  params?: SiteRouteParams<Route>;
  query?: RouteQueryInput<Route>;
  isEnabled?: boolean;
  /** Set to false for short-lived results, such as those of a search. */
  isPersisted?: boolean;
  refetchIntervalMs?: number;
}

const UNPERSISTED_GC_TIME_MS = 60_000;

export function useCacheContext(): CacheContext {
  const { userId, api, outbox, queryClient } = useAccount();
  const siteId = useContext(CurrentSiteContext)?.site.id;
  return useMemo(
    () => ({ userId, siteId, api, outbox, queryClient }),
    [userId, siteId, api, outbox, queryClient],
  );
}

/** The query options and the request that plain and paged queries share. */
export function useRouteQuery<Route extends RouteContract>(
  route: Route,
  {
    params,
    query,
    isEnabled = true,
    isPersisted = true,
    refetchIntervalMs,
  }: RouteQueryOptions<Route>,
) {
  const { queryKey, fetchResponse } = createRouteQuery(
    useCacheContext(),
    route,
    { params, query },
  );
  const queryOptions = {
    queryKey,
    enabled: isEnabled,
    // A screen under the top one stops fetching, and refetches when the user returns to it.
    subscribed: useIsScreenFocused(),
    refetchInterval: refetchIntervalMs,
    gcTime: isPersisted ? Infinity : UNPERSISTED_GC_TIME_MS,
    meta: { isPersisted },
  };
  return { queryOptions, fetchResponse };
}
