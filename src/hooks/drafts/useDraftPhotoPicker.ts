import { useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { createId } from '../../services/createId';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import { useErrorToast } from '../app/useErrorToast';
import { usePickPhotos } from '../photos/usePickPhotos';
import { useRedactPhoto } from '../redaction/useRedactPhoto';
import { useAddDrafts } from './useAddDrafts';

export function useDraftPhotoPicker() {
  const { files } = useDevice();
  const picker = usePickPhotos();
  const redactPhoto = useRedactPhoto();
  const addDrafts = useAddDrafts();
  const showError = useErrorToast();
  const [isPaymentBatch, setIsPaymentBatch] = useState(false);

  /** A photo whose redaction is cancelled is left out. */
  async function redactPhotos(
    photos: PreparedPhoto[],
  ): Promise<PreparedPhoto[]> {
    const redactedPhotos: PreparedPhoto[] = [];
    for (const [index, photo] of photos.entries()) {
      const result = await redactPhoto(photo, { index, count: photos.length });
      if (result) {
        redactedPhotos.push(result.photo);
      }
    }
    return redactedPhotos;
  }

  async function addPhotos(pickedPhotos: PreparedPhoto[]): Promise<void> {
    const photos = isPaymentBatch
      ? await redactPhotos(pickedPhotos)
      : pickedPhotos;
    const batch = { batchId: createId(), isRedacted: isPaymentBatch };
    await addDrafts(photos.map(photo => ({ photo: { ...photo, ...batch } })));
    await Promise.all(photos.map(photo => files.removePath(photo.file)));
  }

  return {
    isPaymentBatch,
    setIsPaymentBatch,
    progress: picker.progress,
    pickFromLibrary: () =>
      picker.pickFromLibrary().then(addPhotos).catch(showError),
    takePhotos: () => picker.takePhotos().then(addPhotos).catch(showError),
  };
}
