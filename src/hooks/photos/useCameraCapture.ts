import pLimit from 'p-limit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import type { ViewfinderHandle } from '../../device/camera';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import { MAX_PHOTO_EDGE } from '@siteroll/core/images/imageSize';

/** Shots are resized in a queue, so the shutter is ready again as soon as the sensor is. */
export function useCameraCapture(
  onCapture: (photo: PreparedPhoto) => void | Promise<void>,
) {
  const { t } = useTranslation('photos');
  const { files, imageCodec } = useDevice();
  const showToast = useToast();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [enqueue] = useState(() => pLimit(1));
  const [isCapturing, setIsCapturing] = useState(false);
  const [pendingCount, setPendingCount] = useState(0);

  async function prepareShot(source: LocalFile, takenAt: string) {
    const jpeg = await imageCodec
      .resizeToJpeg(source, MAX_PHOTO_EDGE)
      .finally(() => files.removePath(source));
    await onCapture({ ...jpeg, takenAt });
  }

  async function capturePhoto() {
    const viewfinder = viewfinderRef.current;
    if (!viewfinder) {
      return;
    }
    const takenAt = new Date().toISOString();
    setIsCapturing(true);
    setPendingCount(count => count + 1);
    try {
      const source = await viewfinder
        .capturePhoto()
        .finally(() => setIsCapturing(false));
      await enqueue(prepareShot, source, takenAt);
    } catch (error) {
      console.warn('Failed to capture a photo', error);
      showToast({ message: t('camera.captureFailed'), isError: true });
    }
    setPendingCount(count => count - 1);
  }

  return { viewfinderRef, capturePhoto, isCapturing, pendingCount };
}
