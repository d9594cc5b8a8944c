import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  DRAFT_STATE_NAME,
  emptyDraftState,
} from '../../services/drafts/draftStore';
import { useAccount } from '../app/useAccount';
import { useErrorToast } from '../app/useErrorToast';
import { useSiteState } from '../app/useStoredState';
import { useDraftQueue } from './useDraftQueue';

const RETRY_INTERVAL_MS = 5000;

export interface DraftProgress {
  phase: 'running' | 'waiting' | 'stopped';
  finishedCount: number;
  queuedCount: number;
}

/** The site's cards and batch progress. Continues an interrupted batch on mount and on reconnection. */
export function useDrafts() {
  const queue = useDraftQueue();
  const showError = useErrorToast();
  const [{ items, finishedCount, isStopped }] = useSiteState(
    DRAFT_STATE_NAME,
    emptyDraftState,
  );
  const isOnline = useStore(useAccount().sender.store, state => state.isOnline);
  const isWaiting = useStore(queue.status, state => state.isWaiting);

  useEffect(() => {
    queue.runQueue().catch(showError);
  }, [queue, isOnline, showError]);

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    const timer = setInterval(
      () => queue.runQueue().catch(showError),
      RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [queue, isWaiting, showError]);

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
