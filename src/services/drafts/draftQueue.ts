import type { Draft } from '@siteroll/core/contracts/drafts';
import { createStore } from 'zustand/vanilla';
import { ApiError, hasStatus } from '../api/apiError';
import type { DraftItem } from './draftItem';
import type { DraftStore } from './draftStore';

const CHUNK_SIZE = 3;

interface DraftQueueOptions {
  store: DraftStore;
  requestDraft(item: DraftItem, signal?: AbortSignal): Promise<Draft>;
  describeError(error: unknown): { message: string };
}

/** True for a failure that every other item would meet too. */
function isServerUnavailable(error: unknown): boolean {
  return (
    (error instanceof ApiError && error.code === 'unreachable') ||
    hasStatus(error, 401, 429, 502, 503)
  );
}

/** Requests the drafts of the store's queued items, one chunk at a time. */
export function createDraftQueue({
  store,
  requestDraft,
  describeError,
}: DraftQueueOptions) {
  const status = createStore(() => ({ isWaiting: false }));
  let activeRun: AbortController | null = null;

  /** Resolves with false when the item stays queued because the server is unavailable. */
  async function processItem(
    item: DraftItem,
    signal?: AbortSignal,
  ): Promise<boolean> {
    let result: Pick<DraftItem, 'draft' | 'errorMessage'>;
    try {
      result = {
        draft: await requestDraft(item, signal),
        errorMessage: undefined,
      };
    } catch (error) {
      if (signal?.aborted || (item.isQueued && isServerUnavailable(error))) {
        return false;
      }
      result = { errorMessage: describeError(error).message };
    }
    if (!signal?.aborted) {
      await store.updateItem(item.id, { ...result, isQueued: false });
    }
    return true;
  }

  /** Runs until the queue is empty, stopped or waiting for the server. Safe to call at any time. */
  async function runQueue(): Promise<void> {
    if (activeRun || store.getState().isStopped) {
      return;
    }
    const run = new AbortController();
    activeRun = run;
    try {
      let isWaiting = false;
      while (
        !isWaiting &&
        !run.signal.aborted &&
        store.listQueuedItems().length > 0
      ) {
        const chunk = store.listQueuedItems().slice(0, CHUNK_SIZE);
        const outcomes = await Promise.all(
          chunk.map(item => processItem(item, run.signal)),
        );
        isWaiting = outcomes.includes(false) && !run.signal.aborted;
        status.setState({ isWaiting });
      }
    } finally {
      if (activeRun === run) {
        activeRun = null;
      }
    }
  }

  function stopQueue(): Promise<void> {
    activeRun?.abort();
    activeRun = null;
    return store.saveState({ isStopped: true });
  }

  async function resumeQueue(): Promise<void> {
    await store.saveState({ isStopped: false });
    await runQueue();
  }

  async function retryItem(item: DraftItem): Promise<void> {
    await processItem(item);
  }

  return { store, status, runQueue, stopQueue, resumeQueue, retryItem };
}

export type DraftQueue = ReturnType<typeof createDraftQueue>;
