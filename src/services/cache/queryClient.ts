import { siteRoutes } from '@siteroll/core/contracts/sites';
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { hasStatus } from '../api/apiError';
import { ACCOUNT_SCOPE } from './queryKeys';

const STALE_TIME_MS = 2_000;
const INVALIDATION_DELAY_MS = 250;

export function createQueryClient(userId: string): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // A failed query shows Retry at once and is refetched on reconnect, in place of pausing behind a spinner.
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: 'always',
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, { queryKey }) {
        // The owner may have changed or removed this user's access.
        if (hasStatus(error, 403, 404) && queryKey[1] !== ACCOUNT_SCOPE) {
          void queryClient.invalidateQueries({
            queryKey: [userId, ACCOUNT_SCOPE, { path: siteRoutes.list.path }],
          });
        }
      },
    }),
  });
  return queryClient;
}

/** Refetches the site's queries and those that span sites. */
export async function invalidateSite(
  queryClient: QueryClient,
  siteId: string,
): Promise<void> {
  const predicate = ({ queryKey }: Query) =>
    queryKey[1] === siteId || queryKey[1] === ACCOUNT_SCOPE;
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ predicate, fetchStatus: 'fetching' })
    .filter(query => query.state.data === undefined);
  await queryClient.invalidateQueries({ predicate });
  // The library joins a query's first fetch in place of restarting it, so that response may predate the change.
  await queryClient.invalidateQueries({
    predicate: query => loadingQueries.includes(query),
  });
}

/** Debounces `invalidateSite`, so that a burst of changes causes one refetch. */
export function createSiteInvalidator(
  queryClient: QueryClient,
): (siteId: string) => void {
  const timersBySite = new Map<string, ReturnType<typeof setTimeout>>();
  return siteId => {
    const pendingTimer = timersBySite.get(siteId);
    if (pendingTimer !== undefined) {
      clearTimeout(pendingTimer);
    }
    timersBySite.set(
      siteId,
      setTimeout(
        () => invalidateSite(queryClient, siteId),
        INVALIDATION_DELAY_MS,
      ),
    );
  };
}
