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

function joinPath(...segments: string[]): string {
  return segments.filter(segment => segment !== '').join('/');
}

/** Copies of a site's files. They are removed at sign-out and when access to them ends. */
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

  /** A file that is still loading is removed when it arrives. */
  function evictFile(key: FileCacheKey): Promise<void> {
    const file = getLocation(key);
    const removeFile = () => files.removePath(file);
    void pendingLoads.get(file.path)?.then(removeFile, () => undefined);
    return removeFile();
  }

  /** Evicts the matching files, stored or loading, directly under `subdirectory`. An empty one is the site's own directory. */
  async function evictFiles(
    siteId: string,
    subdirectory: string,
    shouldEvict: (fileName: string) => boolean,
  ): Promise<void> {
    const path = joinPath(directory, siteId, subdirectory);
    const loadingNames = [...pendingLoads.keys()]
      .filter(loadPath => loadPath.slice(0, loadPath.lastIndexOf('/')) === path)
      .map(loadPath => loadPath.slice(path.length + 1));
    for (const area of ['cache', 'persistent'] as const) {
      const storedNames = await files.listDirectory({ area, path });
      for (const fileName of [...storedNames, ...loadingNames]) {
        if (shouldEvict(fileName)) {
          const name = joinPath(subdirectory, fileName);
          await evictFile({ siteId, name, area });
        }
      }
    }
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
    evictFile,
    evictFiles,
    /** Removes each file that is still loading, when it arrives. */
    evictLoadingFiles(): void {
      for (const load of pendingLoads.values()) {
        void load.then(
          ({ file }) => files.removePath(file),
          () => undefined,
        );
      }
    },
  };
}

export type FileCache = ReturnType<typeof createFileCache>;
