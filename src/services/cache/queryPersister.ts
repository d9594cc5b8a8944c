import type {
  InfiniteData,
  Query,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import type { KeyValueStore } from '../../device/keyValueStore';
import type { ApiQueryKey } from './queryKeys';

/** Increment when a response shape changes incompatibly; entries of other versions are dropped and fetched again. */
const CACHE_VERSION = 1;

/** A UTF-16 code unit takes at most three UTF-8 bytes, so an entry stays under 1 MB. */
const MAX_ENTRY_LENGTH = 330_000;
const MAX_TOTAL_LENGTH = 4_000_000;
const MAX_PERSISTED_PAGES = 5;

interface PersistedQuery {
  version: number;
  queryKey: QueryKey;
  updatedAt: number;
  data: unknown;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Keeps as many leading pages as fit. Returns null when not even one does. */
function serializeQuery({ queryKey, state }: Query): string | null {
  for (let pageCount = MAX_PERSISTED_PAGES; pageCount > 0; pageCount -= 1) {
    const data = isInfiniteData(state.data)
      ? {
          pages: state.data.pages.slice(0, pageCount),
          pageParams: state.data.pageParams.slice(0, pageCount),
        }
      : state.data;
    const json = JSON.stringify({
      version: CACHE_VERSION,
      queryKey,
      updatedAt: state.dataUpdatedAt,
      data,
    } satisfies PersistedQuery);
    if (json.length <= MAX_ENTRY_LENGTH) {
      return json;
    }
  }
  return null;
}

/** Restores the most recently fetched queries as stale data, and evicts the rest. */
export async function restoreQueries(
  queryClient: QueryClient,
  keyValueStore: KeyValueStore,
  directory: string,
): Promise<void> {
  const entries = (await keyValueStore.getEntries(`${directory}/`))
    .map(([key, json]) => ({
      key,
      length: json.length,
      ...(JSON.parse(json) as PersistedQuery),
    }))
    .sort((left, right) => right.updatedAt - left.updatedAt);
  const evictedKeys: string[] = [];
  let totalLength = 0;
  for (const entry of entries) {
    totalLength += entry.length;
    if (entry.version === CACHE_VERSION && totalLength <= MAX_TOTAL_LENGTH) {
      queryClient.setQueryData(entry.queryKey, entry.data, {
        updatedAt: entry.updatedAt,
      });
    } else {
      evictedKeys.push(entry.key);
    }
  }
  await queryClient.invalidateQueries();
  await keyValueStore.removeItems(evictedKeys);
}

/** Stores each query in its own entry as it is fetched. Returns the unsubscribe function. */
export function persistQueries(
  queryClient: QueryClient,
  keyValueStore: KeyValueStore,
  directory: string,
): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    if (
      event.type !== 'updated' ||
      event.action.type !== 'success' ||
      event.query.meta?.isPersisted === false
    ) {
      return;
    }
    const [, scope] = event.query.queryKey as ApiQueryKey;
    const key = `${directory}/${scope}/${event.query.queryHash}`;
    const json = serializeQuery(event.query);
    const write =
      json === null
        ? keyValueStore.removeItems([key])
        : keyValueStore.setItem(key, json);
    write.catch((error: unknown) =>
      console.warn('Failed to persist a query', error),
    );
  });
}
