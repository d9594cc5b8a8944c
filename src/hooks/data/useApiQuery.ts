import type { RouteContract, RouteResponse } from '@siteroll/core/api/route';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getQueryStatus, type QueryStatus } from './queryStatus';
import { useRouteQuery, type RouteQueryOptions } from './useRouteQuery';

export interface ApiQuery<Body> extends QueryStatus {
  data: Body | undefined;
  /** For `useLocalEffects`, to adjust `data` for the changes that it lacks. */
  ackSequence: number;
}

interface ApiQueryOptions<
  Route extends RouteContract,
> extends RouteQueryOptions<Route> {
  /** Returns the previous response while the one for changed parameters loads. */
  keepsPreviousData?: boolean;
}

/** A cached response as the server sent it. For records, use `useRecord` or `useRecordList`. */
export function useApiQuery<Route extends RouteContract>(
  route: Route,
  { keepsPreviousData, ...options }: ApiQueryOptions<Route> = {},
): ApiQuery<RouteResponse<Route>> {
  const { queryOptions, fetchResponse } = useRouteQuery(route, options);
  const result = useQuery({
    ...queryOptions,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    queryFn: ({ signal }) => fetchResponse<RouteResponse<Route>>(signal),
  });
  return {
    ...getQueryStatus(result),
    data: result.data?.body,
    ackSequence: result.data?.ackSequence ?? 0,
  };
}
