import { createId } from '../../services/createId';
import type { DraftInput } from '../../services/drafts/draftItem';
import { useErrorToast } from '../app/useErrorToast';
import { useDraftQueue } from './useDraftQueue';

/** The returned function resolves once the inputs are stored on the phone. */
export function useAddDrafts(): (inputs: DraftInput[]) => Promise<void> {
  const { store, resumeQueue } = useDraftQueue();
  const showError = useErrorToast();

  return async inputs => {
    if (inputs.length > 0) {
      await store.addItems(
        inputs.map(input => ({
          ...input,
          id: createId(),
          isQueued: true,
          edits: {},
        })),
      );
      resumeQueue().catch(showError);
    }
  };
}
