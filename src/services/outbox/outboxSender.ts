import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../../device/connectivity';
import type { ApiClient } from '../api/apiClient';
import {
  hasStatus,
  isRejection,
  NO_RESPONSE_STATUS,
  type ApiError,
} from '../api/apiError';
import { createBackoff, type Backoff } from './backoff';
import type { Change } from './change';
import { listUnblockedChanges } from './dependencies';
import type { Outbox } from './outbox';

interface SenderOptions {
  outbox: Outbox;
  api: Pick<ApiClient, 'sendRequest'>;
  connectivity: Connectivity;
  /** Called when the server has accepted or rejected a change. */
  onSettled(change: Change): void;
}

/** Applies to uploads and to other changes separately, so that a large file blocks no edit. */
const MAX_CONCURRENT_REQUESTS = 3;

export function startOutboxSender({
  outbox,
  api,
  connectivity,
  onSettled,
}: SenderOptions) {
  const store = createStore(() => ({
    isOnline: true,
    isRetrying: false,
    sendingChanges: [] as Change[],
  }));
  // An unreachable server delays the whole queue; any other failure delays only its own change.
  const connectionBackoff = createBackoff(sendReadyChanges);
  const changeBackoffs = new Map<string, Backoff>();
  const activeRequests = new Set<AbortController>();
  let isStopped = false;

  function handleRejection(change: Change, error: ApiError): Promise<void> {
    const { status, code, message, missingIds } = error;
    if (change.request.method === 'DELETE' && status === 404) {
      return outbox.acknowledgeChange(change);
    }
    // The result is the same as if the change had arrived before the linked record was deleted.
    if (missingIds.some(id => change.referencedIds.includes(id))) {
      return outbox.unlinkRecords(change, missingIds);
    }
    return outbox.rejectChange(change, { code, message });
  }

  async function deliverChange(change: Change): Promise<void> {
    const controller = new AbortController();
    activeRequests.add(controller);
    try {
      await api.sendRequest({
        ...change.request,
        idempotencyKey: change.id,
        signal: controller.signal,
      });
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      return handleRejection(change, error);
    } finally {
      activeRequests.delete(controller);
    }
    return outbox.acknowledgeChange(change);
  }

  function abortRequests(): void {
    activeRequests.forEach(controller => controller.abort());
  }

  function scheduleRetry(change: Change, error: unknown): void {
    if (isStopped) {
      return;
    }
    const backoff =
      changeBackoffs.get(change.id) ?? createBackoff(sendReadyChanges);
    changeBackoffs.set(change.id, backoff);
    backoff.recordFailure();
    if (hasStatus(error, NO_RESPONSE_STATUS)) {
      connectionBackoff.recordFailure();
    }
    store.setState({ isRetrying: true });
  }

  async function sendChange(change: Change): Promise<void> {
    store.setState(({ sendingChanges }) => ({
      sendingChanges: [...sendingChanges, change],
    }));
    try {
      await deliverChange(change);
      changeBackoffs.delete(change.id);
      connectionBackoff.resetDelay();
      store.setState({ isRetrying: false });
      onSettled(change);
    } catch (error) {
      scheduleRetry(change, error);
    }
    store.setState(({ sendingChanges }) => ({
      sendingChanges: sendingChanges.filter(({ id }) => id !== change.id),
    }));
    sendReadyChanges();
  }

  function isReady(change: Change): boolean {
    const concurrentChanges = store
      .getState()
      .sendingChanges.filter(
        ({ request }) =>
          Boolean(request.upload) === Boolean(change.request.upload),
      );
    return (
      concurrentChanges.length < MAX_CONCURRENT_REQUESTS &&
      !concurrentChanges.some(({ id }) => id === change.id) &&
      !change.rejection &&
      outbox.isSaved(change) &&
      !changeBackoffs.get(change.id)?.isWaiting()
    );
  }

  function sendReadyChanges(): void {
    if (
      isStopped ||
      !store.getState().isOnline ||
      connectionBackoff.isWaiting()
    ) {
      return;
    }
    for (const change of listUnblockedChanges(outbox.listQueuedChanges())) {
      if (isReady(change)) {
        void sendChange(change);
      }
    }
  }

  function resetBackoffs(): void {
    [connectionBackoff, ...changeBackoffs.values()].forEach(backoff =>
      backoff.resetDelay(),
    );
  }

  function sendWithoutDelay(): void {
    resetBackoffs();
    sendReadyChanges();
  }

  const unsubscribeFromOutbox = outbox.store.subscribe(sendReadyChanges);
  const unsubscribeFromConnectivity = connectivity.subscribe(isOnline => {
    store.setState({ isOnline });
    // A request on a lost connection would hold its slot until its timeout, which is hours for a large file.
    if (!isOnline) {
      abortRequests();
    }
    sendWithoutDelay();
  });

  function stopSending(): void {
    isStopped = true;
    unsubscribeFromOutbox();
    unsubscribeFromConnectivity();
    abortRequests();
    resetBackoffs();
  }

  return { store, sendWithoutDelay, stopSending };
}
