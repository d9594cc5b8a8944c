import {
  buildPath,
  type RouteContract,
  type RouteParams,
  type RouteQueryInput,
} from '@siteroll/core/api/route';
import { useContext } from 'react';
import {
  ACCOUNT_SCOPE,
  type ApiQueryKey,
  type CachedResponse,
} from '../../services/cache/queryKeys';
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
  keyFields: Pick<ApiQueryKey[2], 'collection' | 'isPaged'> = {},
) {
  const { userId, api, outbox } = useAccount();
  const siteId = useContext(CurrentSiteContext)?.site.id;
  const path = buildPath(route.path, { ...(siteId && { siteId }), ...params });
  const scope =
    siteId && typeof route.access === 'object' ? siteId : ACCOUNT_SCOPE;
  const queryKey: ApiQueryKey = [userId, scope, { path, query, ...keyFields }];

  async function fetchResponse<Body>(
    signal: AbortSignal,
    cursor?: string,
  ): Promise<CachedResponse<Body>> {
    const ackSequence = outbox.getAckSequence();
    const body = await api.sendRequest({
      method: route.method,
      path,
      query: { ...(query as object), cursor },
      signal,
    });
    return { body: body as Body, ackSequence };
  }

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
