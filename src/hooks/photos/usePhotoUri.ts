import { useEffect, useMemo, useRef, useState } from 'react';
import { hasStatus } from '../../services/api/apiError';
import type { PhotoRequest } from '../../services/photos/photoLoader';
import { useAccount } from '../app/useAccount';
import { usePhotoLoader } from './usePhotoLoader';

const RETRY_DELAY_MS = 10_000;

/** The result is derived from the current request, so a recycled list cell never shows its previous photo. */
export function usePhotoUri({ siteId, photoId, variant }: PhotoRequest) {
  const loader = usePhotoLoader();
  const { sender } = useAccount();
  const request = useMemo(
    () => ({ siteId, photoId, variant }),
    [siteId, photoId, variant],
  );
  const [result, setResult] = useState<{
    request: PhotoRequest;
    error?: unknown;
  }>();
  const reloadedRequest = useRef<PhotoRequest>(null);
  const uri = loader.findUri(request);
  const error = !uri && result?.request === request ? result.error : undefined;

  useEffect(() => {
    if (uri || error) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    loader.loadPhoto(request, signal).then(
      // Photos that load within one frame share one commit.
      () =>
        requestAnimationFrame(() => signal.aborted || setResult({ request })),
      (loadError: unknown) =>
        signal.aborted || setResult({ request, error: loadError }),
    );
    return () => controller.abort();
  }, [loader, request, uri, error]);

  useEffect(() => {
    if (!error || hasStatus(error, 403, 404)) {
      return;
    }
    const clearError = () => setResult({ request });
    const timer = setTimeout(clearError, RETRY_DELAY_MS);
    const unsubscribe = sender.store.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) {
        clearError();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [sender, request, error]);

  /** Loads the file again, once, after the operating system has evicted it. */
  function reloadUri() {
    if (reloadedRequest.current !== request) {
      reloadedRequest.current = request;
      loader.invalidateUri(request);
      setResult({ request });
    }
  }

  return { uri, hasFailed: error !== undefined, reloadUri };
}
