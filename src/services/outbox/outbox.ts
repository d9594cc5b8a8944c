import { createStore } from 'zustand/vanilla';
import type { NamedFile } from '../../device/files';
import { createId } from '../createId';
import { compareChanges, type Change, type ChangeInput } from './change';
import type { ChangeStorage } from './changeStorage';
import {
  listRecordIds,
  listReferencedIds,
  removeReferences,
  replaceReferences,
} from './dependencies';

/** Acknowledged changes are kept for the cached responses that predate them. */
const MAX_ACKNOWLEDGED_CHANGES = 300;

export function isQueued(change: Change): boolean {
  return change.ackSequence === undefined;
}

/** The durable, ordered list of one account's changes. `startOutboxSender` sends them. */
export async function loadOutbox(storage: ChangeStorage) {
  const storedChanges = await storage.loadChanges();
  const store = createStore(() => ({ changes: storedChanges }));
  const unsavedIds = new Set<string>();
  let lastSequence = storedChanges.reduce(
    (maximum, change) =>
      Math.max(maximum, change.ackSequence ?? change.sequence),
    0,
  );

  // Based on the clock, so it also increases across a restart with no stored change.
  function createSequence(): number {
    lastSequence = Math.max(lastSequence + 1, Date.now());
    return lastSequence;
  }

  function listQueuedChanges(): Change[] {
    return store.getState().changes.filter(isQueued);
  }

  async function updateChange(updatedChange: Change): Promise<void> {
    store.setState(({ changes }) => ({
      changes: changes.map(change =>
        change.id === updatedChange.id ? updatedChange : change,
      ),
    }));
    if (store.getState().changes.includes(updatedChange)) {
      await storage.saveChange(updatedChange);
    }
  }

  async function removeChanges(removedChanges: Change[]): Promise<void> {
    const removedIds = new Set(removedChanges.map(change => change.id));
    if (removedIds.size > 0) {
      store.setState(({ changes }) => ({
        changes: changes.filter(change => !removedIds.has(change.id)),
      }));
      await storage.removeChanges(removedChanges);
    }
  }

  function createChange(id: string, input: ChangeInput): Change {
    // The JSON round trip drops undefined fields, as a restart would.
    const effects = JSON.parse(
      JSON.stringify(input.effects),
    ) as Change['effects'];
    return {
      ...input,
      version: 1,
      id,
      sequence: createSequence(),
      createdAt: new Date().toISOString(),
      referencedIds: listReferencedIds(input.request),
      effects,
    };
  }

  /** Resolves when the change, with its own copy of the file, will survive a restart. */
  async function addChange(input: ChangeInput): Promise<void> {
    const id = createId();
    const { upload } = input.request;
    const request = {
      ...input.request,
      upload: upload && {
        ...upload,
        file: await storage.saveUpload(id, upload.file),
      },
    };
    const change = createChange(id, { ...input, request });
    unsavedIds.add(id);
    store.setState(({ changes }) => ({ changes: [...changes, change] }));
    try {
      await storage.saveChange(change);
    } catch (error) {
      await removeChanges([change]);
      throw error;
    }
    unsavedIds.delete(id);
    // Notifies the sender.
    store.setState({});
  }

  async function acknowledgeChange(change: Change): Promise<void> {
    const { method, path, upload } = change.request;
    await updateChange({
      ...change,
      request: { method, path },
      ackSequence: createSequence(),
    });
    if (upload) {
      await storage.removeUpload(change.id);
    }
    const acknowledgedChanges = store
      .getState()
      .changes.filter(candidate => !isQueued(candidate));
    await removeChanges(
      acknowledgedChanges.slice(0, -MAX_ACKNOWLEDGED_CHANGES),
    );
  }

  function unlinkRecords(change: Change, ids: readonly string[]) {
    return updateChange(removeReferences(change, ids));
  }

  /** Edits of a record that the change creates are discarded with it; other changes lose their link to that record. */
  async function discardChange(discardedChange: Change): Promise<void> {
    const insertedIds = listRecordIds(discardedChange, 'insert');
    // Looked up again after each step, because a nested discard also rewrites changes.
    const findDependentChange = () =>
      listQueuedChanges().find(
        change =>
          change.sequence > discardedChange.sequence &&
          insertedIds.some(id => change.referencedIds.includes(id)),
      );
    for (
      let change = findDependentChange();
      change;
      change = findDependentChange()
    ) {
      const { path } = change.request;
      await (insertedIds.some(id => path.includes(id))
        ? discardChange(change)
        : unlinkRecords(change, insertedIds));
    }
    await removeChanges([discardedChange]);
  }

  /** Points the queued changes that refer to `previousId` at `nextId`, and queues `creation` ahead of them. */
  async function redirectChanges(
    previousId: string,
    nextId: string,
    creation: ChangeInput,
  ): Promise<void> {
    const redirectedChanges = listQueuedChanges()
      .filter(change => change.referencedIds.includes(previousId))
      .map(change => ({
        ...replaceReferences(change, previousId, nextId),
        rejection: undefined,
      }));
    const [firstChange] = redirectedChanges;
    if (!firstChange) {
      return;
    }
    // Sequences are otherwise integers, so this one sorts directly before `firstChange`.
    const sequence = firstChange.sequence - 0.5;
    // The creation is stored last, so that a second attempt cannot leave two of them.
    const newChanges = [
      ...redirectedChanges,
      { ...createChange(createId(), creation), sequence },
    ];
    for (const change of newChanges) {
      await storage.saveChange(change);
    }
    // One update, because the sender would send a partly redirected queue out of order.
    store.setState(({ changes }) => ({
      changes: changes
        .filter(({ id }) => !newChanges.some(change => change.id === id))
        .concat(newChanges)
        .sort(compareChanges),
    }));
  }

  return {
    store,
    listQueuedChanges,
    addChange,
    acknowledgeChange,
    discardChange,
    redirectChanges,
    unlinkRecords,
    removeChanges,
    isSaved: (change: Change) => !unsavedIds.has(change.id),
    /** A response requested now reflects every change whose `ackSequence` is at most this. */
    getAckSequence: () => lastSequence,
    rejectChange: (change: Change, rejection: Change['rejection']) =>
      updateChange({ ...change, rejection }),
    retryChange: (change: Change) =>
      updateChange({ ...change, rejection: undefined }),
    /** The file of the latest queued upload that writes the record. */
    findUpload(recordId: string): NamedFile | undefined {
      return listQueuedChanges()
        .filter(
          change =>
            change.request.upload && listRecordIds(change).includes(recordId),
        )
        .at(-1)?.request.upload;
    },
  };
}

export type Outbox = Awaited<ReturnType<typeof loadOutbox>>;
