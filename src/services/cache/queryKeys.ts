import type { RouteContract } from '@siteroll/core/api/route';
import type { QueryKey } from '@tanstack/react-query';
import { findModuleRoute } from '../api/findModuleRoute';

/** The scope of data that belongs to no single site. */
export const ACCOUNT_SCOPE = 'account';

export type ApiQueryKey = readonly [
  userId: string,
  /** A site id or `ACCOUNT_SCOPE`. */
  scope: string,
  request: {
    path: string;
    query?: unknown;
    collection?: string;
    isPaged?: true;
  },
];

export interface CachedResponse<Body> {
  body: Body;
  /** The outbox's `ackSequence` when the request started. */
  ackSequence: number;
}

export function findQueryRoute(queryKey: QueryKey): RouteContract | undefined {
  const [, , request] = queryKey as Partial<ApiQueryKey>;
  return findModuleRoute('GET', request?.path ?? '');
}

/** For the query of one record, whose path ends with its id. */
export function getRecordId([, , { path }]: ApiQueryKey): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
