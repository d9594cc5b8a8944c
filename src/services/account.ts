import { createApiClient } from './api/apiClient';
import type { AppServices } from './appServices';
import { createFileCache } from './cache/fileCache';
import { createQueryClient, createSiteInvalidator } from './cache/queryClient';
import { persistQueries, restoreQueries } from './cache/queryPersister';
import { watchMissingRecords } from './cache/watchMissingRecords';
import { createChangeStorage } from './outbox/changeStorage';
import { isQueued, loadOutbox } from './outbox/outbox';
import { startOutboxSender } from './outbox/outboxSender';
import { loadStateStore } from './storage/stateStore';
import { removeDirectory } from './storage/storageDevice';

/** Loads what the phone holds for one user, and starts sending that user's outbox. */
export async function openAccount(
  { device, transport, sessionStore }: AppServices,
  userId: string,
) {
  const { keyValueStore, connectivity } = device;
  const cacheDirectory = `cache/${userId}`;
  const stateDirectory = `state/${userId}`;
  const api = createApiClient(transport, sessionStore, userId);
  const queryClient = createQueryClient(userId);
  const changeStorage = createChangeStorage(device, userId);
  const [outbox, state] = await Promise.all([
    loadOutbox(changeStorage),
    loadStateStore(keyValueStore, stateDirectory),
    restoreQueries(queryClient, keyValueStore, cacheDirectory),
  ]);
  const stopPersisting = persistQueries(
    queryClient,
    keyValueStore,
    cacheDirectory,
  );
  const fileCache = createFileCache(device.files, cacheDirectory);
  const stopWatching = watchMissingRecords({ queryClient, outbox, fileCache });
  const scheduleInvalidation = createSiteInvalidator(queryClient);
  const sender = startOutboxSender({
    outbox,
    api,
    connectivity,
    onSettled: change => scheduleInvalidation(change.siteId),
  });

  /** Removes the stored copies of server data. Queued changes and unsaved work stay. */
  function clearCache(): Promise<void> {
    fileCache.evictLoadingFiles();
    return removeDirectory(device, cacheDirectory);
  }

  /** For a deleted account: also removes its queued changes and unsaved work. */
  async function eraseDeviceData(): Promise<void> {
    sender.stopSending();
    stopPersisting();
    await removeDirectory(device, changeStorage.directory);
    await removeDirectory(device, stateDirectory);
    await clearCache();
  }

  async function closeAccount(): Promise<void> {
    sender.stopSending();
    stopPersisting();
    stopWatching();
    const isSignedOut = sessionStore.getState().session?.user.id !== userId;
    if (isSignedOut) {
      await clearCache();
      await outbox.removeChanges(
        outbox.store.getState().changes.filter(change => !isQueued(change)),
      );
    }
  }

  return {
    userId,
    api,
    queryClient,
    outbox,
    sender,
    state,
    cacheDirectory,
    stateDirectory,
    outboxDirectory: changeStorage.directory,
    fileCache,
    clearCache,
    eraseDeviceData,
    closeAccount,
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
