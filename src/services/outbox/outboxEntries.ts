import { photoCollection } from '../photos/photoCollection';
import type { Change } from './change';
import { listUnblockedChanges } from './dependencies';
import { isQueued } from './outbox';
import { listTypedFields, type TypedField } from './typedFields';

/** `blocked` waits for an earlier change. `inaccessible` belongs to a site that the user can no longer open. */
export type ChangeState =
  'sending' | 'waiting' | 'blocked' | 'rejected' | 'inaccessible';

export interface OutboxEntry {
  id: string;
  change: Change;
  state: ChangeState;
  /** The photo that the change uploads or edits. */
  photoId: string | undefined;
  typedFields: TypedField[];
}

/** The queued ones among `changes`, in order, each with its state. */
export function listOutboxEntries(
  changes: readonly Change[],
  sendingChanges: readonly Change[],
  sites: readonly { id: string }[],
): OutboxEntry[] {
  const queuedChanges = changes.filter(isQueued);
  const unblockedChanges = new Set(listUnblockedChanges(queuedChanges));

  function getState(change: Change): ChangeState {
    // Checked first, because a change cannot be discarded while it is being sent.
    if (
      !change.rejection &&
      sendingChanges.some(({ id }) => id === change.id)
    ) {
      return 'sending';
    }
    if (!sites.some(site => site.id === change.siteId)) {
      return 'inaccessible';
    }
    if (change.rejection) {
      return 'rejected';
    }
    return unblockedChanges.has(change) ? 'waiting' : 'blocked';
  }

  return queuedChanges.map(change => ({
    id: change.id,
    change,
    state: getState(change),
    photoId: change.effects.find(
      ({ collection, type }) =>
        collection === photoCollection.name && type !== 'delete',
    )?.record.id,
    typedFields: listTypedFields(change),
  }));
}

/** True when the change is not sent unless the user acts. */
export function hasFailed({ state }: OutboxEntry): boolean {
  return state === 'rejected' || state === 'inaccessible';
}

export function hasUpload({ change }: OutboxEntry): boolean {
  return change.request.upload !== undefined;
}

export function hasTypedFields({ typedFields }: OutboxEntry): boolean {
  return typedFields.length > 0;
}
