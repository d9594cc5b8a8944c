/** Increment when a response shape changes incompatibly; entries of other versions are dropped and fetched again. */
const CACHE_VERSION = 2;

/** A code unit of JSON takes at most three bytes when it is quoted again, so an entry stays under 1 MB. */
const CHUNK_LENGTH = 330_000;

export const MAX_CHUNK_COUNT = 12;

interface Chunk {
  version: number;
  /** Identifies the write that the chunk belongs to. */
  updatedAt: number;
  chunkCount: number;
  text: string;
}

export interface StoredQuery {
  /** The keys of its chunks. */
  keys: string[];
  updatedAt: number;
  json: string;
}

export function listChunkKeys(directory: string, chunkCount: number): string[] {
  return Array.from(
    { length: chunkCount },
    (_item, index) => `${directory}/${index}`,
  );
}

/** The values to store for `json`, or none when it needs more than `MAX_CHUNK_COUNT`. */
export function splitIntoChunks(json: string, updatedAt: number): string[] {
  const chunkCount = Math.ceil(json.length / CHUNK_LENGTH);
  if (chunkCount > MAX_CHUNK_COUNT) {
    return [];
  }
  return Array.from({ length: chunkCount }, (_item, index) =>
    JSON.stringify({
      version: CACHE_VERSION,
      updatedAt,
      chunkCount,
      text: json.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
    } satisfies Chunk),
  );
}

/** Omits a query of another version, and one whose write was interrupted. */
export function joinChunks(entries: [string, string][]): StoredQuery[] {
  const chunksByKey = new Map(
    entries.map(([key, value]) => [key, JSON.parse(value) as Chunk]),
  );
  return [...chunksByKey].flatMap(
    ([firstKey, { version, updatedAt, chunkCount }]) => {
      if (version !== CACHE_VERSION || !firstKey.endsWith('/0')) {
        return [];
      }
      const keys = listChunkKeys(firstKey.slice(0, -'/0'.length), chunkCount);
      const chunks = keys.map(key => chunksByKey.get(key));
      return chunks.every(chunk => chunk?.updatedAt === updatedAt)
        ? { keys, updatedAt, json: chunks.map(chunk => chunk?.text).join('') }
        : [];
    },
  );
}
