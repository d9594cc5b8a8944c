import { createTemporaryPath } from '../../device/fileNames';
import type { Files, LocalFile } from '../../device/files';
import type { Account } from '../account';
import type { Change } from '../outbox/change';
import { listRecordIds } from '../outbox/dependencies';
import type { DraftItem } from './draftItem';

export interface DraftState {
  /** The newest batch first. */
  items: DraftItem[];
  /** The items that have left the queue since it was last empty. */
  finishedCount: number;
  isStopped: boolean;
}

export const DRAFT_STATE_NAME = 'drafts';
export const emptyDraftState: DraftState = {
  items: [],
  finishedCount: 0,
  isStopped: false,
};

/** The unsaved drafts of one site and their photo files. Both survive a restart. */
export function createDraftStore(
  { state, stateDirectory }: Pick<Account, 'state' | 'stateDirectory'>,
  files: Files,
  siteId: string,
) {
  const key = `${siteId}/${DRAFT_STATE_NAME}`;

  function getState(): DraftState {
    return (
      (state.getState().values[key] as DraftState | undefined) ??
      emptyDraftState
    );
  }

  function saveState(changes: Partial<DraftState>): Promise<void> {
    return state.getState().saveValue(key, { ...getState(), ...changes });
  }

  function listQueuedItems(): DraftItem[] {
    return getState().items.filter(item => item.isQueued);
  }

  async function copyPhoto(
    item: DraftItem,
    file: LocalFile,
  ): Promise<DraftItem> {
    if (typeof item.photo !== 'object') {
      return item;
    }
    await files.copyFile(item.photo.file, file);
    return { ...item, photo: { ...item.photo, file } };
  }

  function getPhotoFile(item: DraftItem): LocalFile {
    return {
      area: 'persistent',
      path: `${stateDirectory}/${key}/${item.id}.jpg`,
    };
  }

  async function addItems(newItems: DraftItem[], index = 0): Promise<void> {
    const storedItems = await Promise.all(
      newItems.map(item => copyPhoto(item, getPhotoFile(item))),
    );
    await state.getState().commitValue(key, (): DraftState => {
      const { items, finishedCount, isStopped } = getState();
      return {
        items: [
          ...items.slice(0, index),
          ...storedItems,
          ...items.slice(index),
        ],
        finishedCount: listQueuedItems().length > 0 ? finishedCount : 0,
        isStopped,
      };
    });
  }

  /** Does nothing when the item has been removed. */
  async function updateItem(
    id: string,
    changes: Partial<DraftItem>,
  ): Promise<void> {
    const { items, finishedCount } = getState();
    const current = items.find(item => item.id === id);
    if (current) {
      const updated = {
        ...current,
        ...changes,
        edits: { ...current.edits, ...changes.edits },
      };
      await saveState({
        items: items.map(item => (item === current ? updated : item)),
        finishedCount:
          finishedCount + (current.isQueued && !updated.isQueued ? 1 : 0),
      });
    }
  }

  async function removeItems(removedItems: DraftItem[]): Promise<void> {
    const ids = new Set(removedItems.map(item => item.id));
    await saveState({
      items: getState().items.filter(item => !ids.has(item.id)),
    });
    await Promise.all(
      removedItems.map(item => files.removePath(getPhotoFile(item))),
    );
  }

  /** Finishes a save that was interrupted after its task was queued. A second save would be rejected. */
  async function removeSavedItems(changes: readonly Change[]): Promise<void> {
    const insertedIds = new Set(
      changes.flatMap(change => listRecordIds(change, 'insert')),
    );
    const savedItems = getState().items.filter(({ id }) => insertedIds.has(id));
    if (savedItems.length > 0) {
      await removeItems(savedItems);
    }
  }

  /** Removes the item, and returns the function that restores it. */
  async function discardItem(item: DraftItem): Promise<() => Promise<void>> {
    const index = getState().items.findIndex(({ id }) => id === item.id);
    const backup = await copyPhoto(item, createTemporaryPath('.jpg'));
    await removeItems([item]);
    return () => addItems([backup], index);
  }

  return {
    getState,
    saveState,
    listQueuedItems,
    addItems,
    updateItem,
    removeItems,
    removeSavedItems,
    discardItem,
  };
}

export type DraftStore = ReturnType<typeof createDraftStore>;
