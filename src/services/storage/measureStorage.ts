import type { Account } from '../account';
import type { StorageDevice } from './storageDevice';

/** The bytes that one account uses on the device. A key-value entry is estimated at one byte per character. */
export async function measureStorage(
  { files, keyValueStore }: StorageDevice,
  { cacheDirectory, stateDirectory, outboxDirectory }: Account,
) {
  async function measureFiles(path: string): Promise<number> {
    const persistentByteCount = await files.getByteCount({
      area: 'persistent',
      path,
    });
    return (
      persistentByteCount + (await files.getByteCount({ area: 'cache', path }))
    );
  }

  async function measureEntries(directory: string): Promise<number> {
    const entries = await keyValueStore.getEntries(`${directory}/`);
    return entries.reduce((total, [, value]) => total + value.length, 0);
  }

  async function measureDirectory(directory: string): Promise<number> {
    return (await measureFiles(directory)) + (await measureEntries(directory));
  }

  return {
    cachedFiles: await measureFiles(cacheDirectory),
    cachedRecords: await measureEntries(cacheDirectory),
    drafts: await measureDirectory(stateDirectory),
    outbox: await measureDirectory(outboxDirectory),
  };
}

export type StorageUsage = Awaited<ReturnType<typeof measureStorage>>;
