import { documentRoutes } from '@siteroll/core/contracts/documents';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import type { Query, QueryClient } from '@tanstack/react-query';
import { hasStatus } from '../api/apiError';
import type { SiteRecord } from '../outbox/collection';
import { listRecordIds } from '../outbox/dependencies';
import type { Outbox } from '../outbox/outbox';
import type { FileCache } from './fileCache';
import type { CachedList } from './listQuery';
import { matchMissingRecords, type IdPredicate } from './matchMissingRecords';
import { findQueryRoute, getRecordId, type ApiQueryKey } from './queryKeys';
import { evictRecordFiles } from './recordFiles';

interface EvictionContext {
  queryClient: QueryClient;
  outbox: Outbox;
  fileCache: FileCache;
}

/** The state of the cache and the outbox when a fetch started. */
interface FetchStart {
  data: unknown;
  ackSequence: number;
}

/** The photo log omits the photos of SOPs and ledgers. */
const fileResources = [
  { module: 'documents', routes: documentRoutes, listsAll: true },
  { module: 'walkthroughs', routes: walkthroughRoutes, listsAll: true },
  { module: 'photos', routes: photoRoutes, listsAll: false },
] as const;

type FileResource = (typeof fileResources)[number];

function isFiltered([, , { query }]: ApiQueryKey): boolean {
  return Object.entries(query ?? {}).some(
    ([name, value]) => name !== 'limit' && value !== undefined,
  );
}

function evictRecords(
  { queryClient, outbox, fileCache }: EvictionContext,
  query: Query,
  { module, routes }: FileResource,
  { ackSequence }: FetchStart,
  isMissing: IdPredicate,
): void {
  const [userId, siteId] = query.queryKey as ApiQueryKey;
  // The response cannot include a record that was still unsent when it was requested.
  const unsentIds = new Set(
    outbox.store
      .getState()
      .changes.filter(change => (change.ackSequence ?? Infinity) > ackSequence)
      .flatMap(change => listRecordIds(change, 'insert')),
  );
  const shouldEvict = (id: string) => isMissing(id) && !unsentIds.has(id);
  queryClient.removeQueries({
    queryKey: [userId, siteId],
    // An open screen would fetch a removed query again.
    type: 'inactive',
    predicate: ({ queryKey }) =>
      findQueryRoute(queryKey) === routes.get &&
      shouldEvict(getRecordId(queryKey as ApiQueryKey)),
  });
  evictRecordFiles(fileCache, siteId, module, shouldEvict).catch(
    (error: unknown) => console.warn(`Failed to evict ${module} files`, error),
  );
}

/** Removes the files of each record that a response shows to be deleted or hidden. Returns the unsubscribe function. */
export function watchMissingRecords(context: EvictionContext): () => void {
  const fetchStarts = new WeakMap<Query, FetchStart>();

  function handleSuccess(query: Query, start: FetchStart): void {
    const route = findQueryRoute(query.queryKey);
    const resource = fileResources.find(({ routes }) => routes.list === route);
    if (!resource || isFiltered(query.queryKey as ApiQueryKey)) {
      return;
    }
    const isMissing = matchMissingRecords(
      query.state.data as CachedList<SiteRecord>,
      start.data as CachedList<SiteRecord> | undefined,
      resource.listsAll,
    );
    if (isMissing) {
      evictRecords(context, query, resource, start, isMissing);
    }
  }

  function handleNotFound(query: Query, start: FetchStart): void {
    const route = findQueryRoute(query.queryKey);
    const resource = fileResources.find(({ routes }) => routes.get === route);
    if (resource) {
      const recordId = getRecordId(query.queryKey as ApiQueryKey);
      evictRecords(context, query, resource, start, id => id === recordId);
    }
  }

  return context.queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated') {
      return;
    }
    const { action } = event;
    const query = event.query as Query;
    const start = fetchStarts.get(query);
    if (action.type === 'fetch') {
      fetchStarts.set(query, {
        data: query.state.data,
        ackSequence: context.outbox.getAckSequence(),
      });
    } else if (start && action.type === 'success') {
      handleSuccess(query, start);
    } else if (
      start &&
      action.type === 'error' &&
      hasStatus(action.error, 404)
    ) {
      handleNotFound(query, start);
    }
  });
}
