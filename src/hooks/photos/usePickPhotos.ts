import { ImageError } from '@siteroll/core/images/imageError';
import { limits } from '@siteroll/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useAppNavigation } from '../../navigation/routes';
import { createResultChannel } from '../../navigation/screenResult';
import { describeImageError } from '../../services/photos/describeImageError';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import {
  preparePhotos,
  type PreparationResult,
  type PreparationState,
} from '../../services/photos/preparePhotos';
import { useDescribeError, useErrorToast } from '../app/useErrorToast';
import { useSite } from '../sites/useSite';

interface PickOptions {
  maxCount?: number;
}

export const cameraChannel = createResultChannel<PreparedPhoto[]>();

/** Each function resolves with photos in the temporary area, and with none on cancel. Failures are shown, not thrown. */
export function usePickPhotos() {
  const { t, i18n } = useTranslation(['photos', 'common']);
  const device = useDevice();
  const navigation = useAppNavigation();
  const { timeZone } = useSite();
  const confirm = useConfirm();
  const describeError = useDescribeError();
  const showError = useErrorToast();
  const [progress, setProgress] = useState<PreparationState | null>(null);

  function showFailures(
    { photos, failures, skippedCount }: PreparationResult,
    maxCount: number,
  ) {
    const paragraphs: string[] = failures.map(({ name, error }) =>
      t('picking.failure', {
        name,
        reason:
          error instanceof ImageError
            ? describeImageError(error, i18n)
            : describeError(error).message,
      }),
    );
    if (skippedCount > 0) {
      paragraphs.push(t('picking.overLimit', { count: maxCount }));
    } else if (photos.length > 0) {
      paragraphs.push(t('picking.kept', { count: photos.length }));
    }
    return confirm({
      title: t('picking.failedTitle', {
        count: failures.length + skippedCount,
      }),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('common:actions.continue'),
      cancelLabel: null,
    });
  }

  async function pickFromLibrary({
    maxCount = limits.photosPerBatch,
  }: PickOptions = {}): Promise<PreparedPhoto[]> {
    try {
      const sources = await device.photoPicker.pickPhotos(maxCount);
      const result = await preparePhotos(device, sources, {
        timeZone,
        maxCount,
        onProgress: setProgress,
      }).finally(() => setProgress(null));
      if (result.photos.length < sources.length) {
        await showFailures(result, maxCount);
      }
      return result.photos;
    } catch (error) {
      showError(error);
      return [];
    }
  }

  /** With `overlayPhotoId`, that photo shows faintly over the viewfinder. */
  async function takePhotos({
    maxCount = limits.photosPerBatch,
    overlayPhotoId,
  }: PickOptions & { overlayPhotoId?: string } = {}): Promise<PreparedPhoto[]> {
    const photos = await cameraChannel.requestResult(requestId =>
      navigation.push('Camera', { requestId, maxCount, overlayPhotoId }),
    );
    return photos ?? [];
  }

  return { pickFromLibrary, takePhotos, progress };
}

export type PhotoPicking = ReturnType<typeof usePickPhotos>;
