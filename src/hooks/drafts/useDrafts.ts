import { useStore } from 'zustand';
import {
  DRAFT_STATE_NAME,
  emptyDraftState,
} from '../../services/drafts/draftStore';
import { useSiteState } from '../app/useStoredState';
import { useDraftQueue } from './useDraftQueue';

export interface DraftProgress {
  phase: 'running' | 'waiting' | 'stopped';
  finishedCount: number;
  queuedCount: number;
}

/** The site's cards and batch progress. */
export function useDrafts() {
  const queue = useDraftQueue();
  const [{ items, finishedCount, isStopped }] = useSiteState(
    DRAFT_STATE_NAME,
    emptyDraftState,
  );
  const isWaiting = useStore(queue.status, state => state.isWaiting);

  const cards = items.filter(item => !item.isQueued);
  const queuedItems = items.filter(item => item.isQueued);
  const activePhase = isWaiting ? 'waiting' : 'running';
  const progress: DraftProgress = {
    phase: isStopped ? 'stopped' : activePhase,
    finishedCount,
    queuedCount: queuedItems.length,
  };
  return { cards, queuedItems, progress };
}
