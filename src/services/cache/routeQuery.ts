import { buildPath, type RouteContract } from '@siteroll/core/api/route';
import type { ApiClient } from '../api/apiClient';
import type { Outbox } from '../outbox/outbox';
import {
  ACCOUNT_SCOPE,
  type ApiQueryKey,
  type CachedResponse,
} from './queryKeys';

export interface QueryContext {
  userId: string;
  /** The open site. */
  siteId: string | undefined;
  api: Pick<ApiClient, 'sendRequest'>;
  outbox: Outbox;
}

export interface RouteRequest {
  params?: object;
  query?: unknown;
}

/** The cache key and the request of one read. */
export function createRouteQuery(
  { userId, siteId, api, outbox }: QueryContext,
  route: RouteContract,
  { params, query }: RouteRequest,
  keyFields: Pick<ApiQueryKey[2], 'collection' | 'isPaged'> = {},
) {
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

  return { queryKey, fetchResponse };
}
