import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import type {
  Attachment,
  SendList,
} from '../../services/sendList/buildSendList';
import {
  AttachmentError,
  type LoadProgress,
} from '../../services/sendList/loadAttachments';
import type { Message } from '../../services/sendList/messageEdit';
import { shareAsMessage, shareAsPdf } from '../../services/sendList/shareList';
import { useErrorToast } from '../app/useErrorToast';
import { usePhotoLoader } from '../photos/usePhotoLoader';
import { useSite } from '../sites/useSite';

export interface ListSharing {
  /** Null unless a share is being prepared. */
  progress: LoadProgress | null;
  failedAttachments: Attachment[];
  /** Resolves to whether the user chose a target app. It shows its own errors. */
  shareList(options: { isPdf: boolean }): Promise<boolean>;
  abortShare(): void;
}

export function useShareList(list: SendList, message: Message): ListSharing {
  const { i18n } = useTranslation();
  const device = useDevice();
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

  // What is shared must be what the screen shows, so a changed message or an unmount aborts.
  useEffect(() => abortShare, [abortShare, message.text]);

  async function loadPhotoFile(photoId: string) {
    const { file } = await photoLoader.loadPhoto({
      siteId,
      photoId,
      variant: 'image',
    });
    return file;
  }

  async function shareList({ isPdf }: { isPdf: boolean }) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const request = {
      device,
      i18n,
      list,
      message,
      signal,
      loadPhotoFile,
      onProgress: setProgress,
    };
    setFailedIds([]);
    try {
      const outcome = await (isPdf
        ? shareAsPdf(request)
        : shareAsMessage(request));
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

  const failedAttachments = list.attachments.filter(({ id }) =>
    failedIds.includes(id),
  );
  return { progress, failedAttachments, shareList, abortShare };
}
