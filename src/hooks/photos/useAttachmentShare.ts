import { useCallback, useEffect, useRef, useState } from 'react';
import type { ShareOutcome } from '../../device/shareSheet';
import {
  AttachmentError,
  type LoadOptions,
  type LoadProgress,
} from '../../services/photos/loadAttachments';
import { useErrorToast } from '../app/useErrorToast';
import { useSite } from '../sites/useSite';
import { usePhotoLoader } from './usePhotoLoader';

/**
 * The progress, cancellation and failures of a share that calls `loadAttachments`.
 * What is shared must be what the screen shows, so a changed `contentKey` or an unmount aborts it.
 */
export function useAttachmentShare(contentKey: string) {
  const siteId = useSite().id;
  const photoLoader = usePhotoLoader();
  const showError = useErrorToast();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<LoadProgress | null>(null);
  const [failedIds, setFailedIds] = useState<string[]>([]);

  const abortShare = useCallback(() => {
    controllerRef.current?.abort();
    setProgress(null);
  }, []);

  useEffect(() => abortShare, [abortShare, contentKey]);

  async function loadPhotoFile(photoId: string) {
    const { file } = await photoLoader.loadPhoto({
      siteId,
      photoId,
      variant: 'image',
    });
    return file;
  }

  /** Resolves to whether the user chose a target app. It shows its own errors. */
  async function runShare(
    shareContent: (options: LoadOptions) => Promise<ShareOutcome>,
  ): Promise<boolean> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setFailedIds([]);
    try {
      const outcome = await shareContent({ signal, onProgress: setProgress });
      return outcome === 'shared';
    } catch (error) {
      if (error instanceof AttachmentError) {
        setFailedIds(error.photoIds);
      } else if (!signal.aborted) {
        showError(error);
      }
      return false;
    } finally {
      if (!signal.aborted) {
        setProgress(null);
      }
    }
  }

  return { progress, failedIds, loadPhotoFile, runShare, abortShare };
}
