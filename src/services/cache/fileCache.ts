import type { Files, LocalFile } from '../../device/files';

/** The content under one key never changes, so `name` holds the file's version or hash. */
export interface FileCacheKey {
  siteId: string;
  name: string;
  /** With `persistent`, the operating system cannot evict the file. */
  area?: 'cache' | 'persistent';
}

export interface CachedFile {
  file: LocalFile;
  uri: string;
}

/** Copies of a site's files. They are removed at sign-out and when access to the site ends. */
export function createFileCache(files: Files, directory: string) {
  const pendingLoads = new Map<string, Promise<CachedFile>>();

  function getLocation({
    siteId,
    name,
    area = 'cache',
  }: FileCacheKey): LocalFile {
    return { area, path: `${directory}/${siteId}/${name}` };
  }

  async function findOrCreateFile(
    file: LocalFile,
    createFile: (destination: LocalFile) => Promise<void>,
  ): Promise<CachedFile> {
    let uri = await files.getUri(file);
    if (uri === null) {
      await createFile(file);
      uri = await files.getUri(file);
    }
    if (uri === null) {
      throw new Error(`createFile did not create ${file.path}`);
    }
    return { file, uri };
  }

  return {
    /** Calls `createFile` only on a cache miss, and once for concurrent loads of one key. */
    loadFile(
      key: FileCacheKey,
      createFile: (destination: LocalFile) => Promise<void>,
    ): Promise<CachedFile> {
      const { area, path } = getLocation(key);
      const load =
        pendingLoads.get(path) ??
        findOrCreateFile({ area, path }, createFile).finally(() =>
          pendingLoads.delete(path),
        );
      pendingLoads.set(path, load);
      return load;
    },
    async findFile(key: FileCacheKey): Promise<CachedFile | null> {
      const file = getLocation(key);
      const uri = await files.getUri(file);
      return uri === null ? null : { file, uri };
    },
    /** A file that is still loading is removed when it arrives. */
    evictFile(key: FileCacheKey): Promise<void> {
      const file = getLocation(key);
      const removeFile = () => files.removePath(file);
      void pendingLoads.get(file.path)?.then(removeFile, () => undefined);
      return removeFile();
    },
  };
}

export type FileCache = ReturnType<typeof createFileCache>;
