import type {
  InfiniteData,
  Query,
  QueryCacheNotifyEvent,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import type { KeyValueStore } from '../../device/keyValueStore';
import { hasStatus } from '../api/apiError';
import { LEADING_PAGE_COUNT } from './listQuery';
import {
  joinChunks,
  listChunkKeys,
  MAX_CHUNK_COUNT,
  splitIntoChunks,
} from './queryChunks';
import { ACCOUNT_SCOPE, type ApiQueryKey } from './queryKeys';

/** Limits the JSON that the app parses when it starts. */
const MAX_TOTAL_LENGTH = 6_000_000;

interface PersistedQuery {
  queryKey: QueryKey;
  data: unknown;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** True when the last fetch appended a page that `serializeQuery` omits. */
function hasFetchedTrailingPage({ state, meta }: Query): boolean {
  return (
    state.fetchMeta?.fetchMore !== undefined &&
    !meta?.loadsAllPages &&
    isInfiniteData(state.data) &&
    state.data.pages.length > LEADING_PAGE_COUNT
  );
}

/** True when the query's record was deleted or the user lost access to it. */
function isDenial(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === 'updated' &&
    event.action.type === 'error' &&
    hasStatus(event.action.error, 403, 404)
  );
}

function serializeQuery({ queryKey, state, meta }: Query): string[] {
  const data =
    isInfiniteData(state.data) && !meta?.loadsAllPages
      ? {
          pages: state.data.pages.slice(0, LEADING_PAGE_COUNT),
          pageParams: state.data.pageParams.slice(0, LEADING_PAGE_COUNT),
        }
      : state.data;
  return splitIntoChunks(
    JSON.stringify({ queryKey, data } satisfies PersistedQuery),
    state.dataUpdatedAt,
  );
}

/** Restores the most recently fetched queries as stale data, and evicts the rest. */
export async function restoreQueries(
  queryClient: QueryClient,
  keyValueStore: KeyValueStore,
  directory: string,
): Promise<void> {
  const entries = await keyValueStore.getEntries(`${directory}/`);
  const storedQueries = joinChunks(entries).sort(
    (left, right) => right.updatedAt - left.updatedAt,
  );
  const evictedKeys = new Set(entries.map(([key]) => key));
  let totalLength = 0;
  for (const { keys, updatedAt, json } of storedQueries) {
    // No site opens without the site list.
    const isRequired = keys[0]?.startsWith(`${directory}/${ACCOUNT_SCOPE}/`);
    if (isRequired || totalLength + json.length <= MAX_TOTAL_LENGTH) {
      const { queryKey, data } = JSON.parse(json) as PersistedQuery;
      queryClient.setQueryData(queryKey, data, { updatedAt });
      totalLength += json.length;
      keys.forEach(key => evictedKeys.delete(key));
    }
  }
  await queryClient.invalidateQueries();
  await keyValueStore.removeItems([...evictedKeys]);
}

/** Stores each query as it is fetched, until it is denied or removed from the cache. Returns the unsubscribe function. */
export function persistQueries(
  queryClient: QueryClient,
  keyValueStore: KeyValueStore,
  directory: string,
): () => void {
  function writeChunks({ queryKey, queryHash }: Query, chunks: string[]) {
    const [, scope] = queryKey as ApiQueryKey;
    const keys = listChunkKeys(
      `${directory}/${scope}/${queryHash}`,
      MAX_CHUNK_COUNT,
    );
    // Started together, so that the writes of two responses do not interleave.
    Promise.all([
      ...keys.map(
        (key, index) =>
          chunks[index] && keyValueStore.setItem(key, chunks[index]),
      ),
      keyValueStore.removeItems(keys.slice(chunks.length)),
    ]).catch((error: unknown) =>
      console.warn('Failed to persist a query', error),
    );
  }

  return queryClient.getQueryCache().subscribe(event => {
    if (event.query.meta?.isPersisted === false) {
      return;
    }
    if (event.type === 'updated' && event.action.type === 'success') {
      if (event.action.manual || !hasFetchedTrailingPage(event.query)) {
        writeChunks(event.query, serializeQuery(event.query));
      }
    } else if (event.type === 'removed' || isDenial(event)) {
      writeChunks(event.query, []);
    }
  });
}
