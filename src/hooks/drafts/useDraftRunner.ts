import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../app/useAccount';
import { useErrorToast } from '../app/useErrorToast';
import { usePermission } from '../sites/usePermission';
import { useDraftQueue } from './useDraftQueue';

const RETRY_INTERVAL_MS = 5000;

/** Continues the open site's interrupted batch when the site opens and whenever the server is reachable again. */
export function useDraftRunner(): void {
  const queue = useDraftQueue();
  const showError = useErrorToast();
  const canWrite = usePermission('tasks', 'write');
  const { outbox, sender } = useAccount();
  const isOnline = useStore(sender.store, state => state.isOnline);
  const isWaiting = useStore(queue.status, state => state.isWaiting);

  useEffect(() => {
    queue.store
      .removeSavedItems(outbox.store.getState().changes)
      .catch(showError);
  }, [queue, outbox, showError]);

  useEffect(() => {
    if (canWrite) {
      queue.runQueue().catch(showError);
    }
  }, [queue, canWrite, isOnline, showError]);

  const shouldRetry = canWrite && isOnline && isWaiting;
  useEffect(() => {
    if (!shouldRetry) {
      return;
    }
    const timer = setInterval(
      () => queue.runQueue().catch(showError),
      RETRY_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [queue, shouldRetry, showError]);
}
