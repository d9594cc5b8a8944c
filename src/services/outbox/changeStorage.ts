import type { LocalFile } from '../../device/files';
import type { StorageDevice } from '../storage/storageDevice';
import { compareChanges, type Change } from './change';

/** One key-value entry per change, and one persistent file per upload, under the account's own prefix. */
export function createChangeStorage(
  { files, keyValueStore }: StorageDevice,
  userId: string,
) {
  const directory = `outbox/${userId}`;
  const getKey = (changeId: string) => `${directory}/${changeId}`;
  const getUploadFile = (changeId: string): LocalFile => ({
    area: 'persistent',
    path: getKey(changeId),
  });

  return {
    directory,

    async loadChanges(): Promise<Change[]> {
      const entries = await keyValueStore.getEntries(`${directory}/`);
      const changes = entries.map(([, json]) => JSON.parse(json) as Change);
      const queuedIds = new Set(
        changes
          .filter(change => change.ackSequence === undefined)
          .map(change => change.id),
      );
      // The app can be killed between writing a file and writing its entry.
      for (const name of await files.listDirectory({
        area: 'persistent',
        path: directory,
      })) {
        if (!queuedIds.has(name)) {
          await files.removePath(getUploadFile(name));
        }
      }
      return changes.sort(compareChanges);
    },
    async saveUpload(changeId: string, source: LocalFile): Promise<LocalFile> {
      await files.copyFile(source, getUploadFile(changeId));
      return getUploadFile(changeId);
    },
    saveChange: (change: Change) =>
      keyValueStore.setItem(getKey(change.id), JSON.stringify(change)),
    removeUpload: (changeId: string) =>
      files.removePath(getUploadFile(changeId)),
    async removeChanges(changes: Change[]): Promise<void> {
      await keyValueStore.removeItems(changes.map(change => getKey(change.id)));
      for (const { request } of changes) {
        if (request.upload) {
          await files.removePath(request.upload.file);
        }
      }
    },
  };
}

export type ChangeStorage = ReturnType<typeof createChangeStorage>;
