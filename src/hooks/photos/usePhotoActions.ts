import {
  photoRoutes,
  type Photo,
  type PhotoDetails,
} from '@siteroll/core/contracts/photos';
import { limits } from '@siteroll/core/limits';
import { useTranslation } from 'react-i18next';
import type { JpegFile } from '../../device/imageCodec';
import { createId } from '../../services/createId';
import type { PhotoAttachment } from '../../services/photos/photoAttachment';
import { photoCollection } from '../../services/photos/photoCollection';
import { useSubmitChange } from '../data/useSubmitChange';
import { usePhotoLoader } from './usePhotoLoader';
import {
  createJpegUpload,
  useUploadPhoto,
  type UploadDetails,
} from './useUploadPhoto';

export function usePhotoActions() {
  const { t } = useTranslation('photos');
  const submitChange = useSubmitChange();
  const loader = usePhotoLoader();
  const uploadPhoto = useUploadPhoto();

  /** Uploads the new photos among `attachments` in batches, and returns the ids of all of them in order. */
  async function uploadPhotos(
    attachments: readonly PhotoAttachment[],
    details: Omit<UploadDetails, 'id' | 'batchId'> = {},
  ): Promise<string[]> {
    const photoIds: string[] = [];
    let batchId = createId();
    for (const attachment of attachments) {
      photoIds.push(
        typeof attachment === 'string'
          ? attachment
          : await uploadPhoto(attachment, { ...details, batchId }),
      );
      if (photoIds.length % limits.photosPerBatch === 0) {
        batchId = createId();
      }
    }
    return photoIds;
  }

  function updatePhoto(photo: Photo, fields: Partial<PhotoDetails>) {
    return submitChange(photoRoutes.update, {
      params: { photoId: photo.id },
      body: fields,
      label: t('changes.update'),
      effects: [photoCollection.update(photo, fields)],
    });
  }

  function setPhotosUnit(photos: readonly Photo[], unit: string | null) {
    return submitChange(photoRoutes.setUnit, {
      body: { photoIds: photos.map(photo => photo.id), unit },
      label: t('changes.setUnit', { count: photos.length }),
      effects: photos.map(photo => photoCollection.update(photo, { unit })),
    });
  }

  /** Resolves with the id of the redacted copy. */
  async function replacePhoto(
    photo: Photo,
    { file, width, height }: JpegFile,
  ): Promise<string> {
    const id = createId();
    await submitChange(photoRoutes.replace, {
      params: { photoId: photo.id },
      body: { id },
      file: createJpegUpload(file),
      label: t('changes.replace'),
      effects: [
        photoCollection.delete(photo),
        photoCollection.insert({
          ...photo,
          id,
          width,
          height,
          redacted: true,
          sha256: '',
        }),
      ],
    });
    await loader.evictPhoto(photo.siteId, photo.id);
    return id;
  }

  async function deletePhoto(photo: Photo): Promise<void> {
    await submitChange(photoRoutes.delete, {
      params: { photoId: photo.id },
      label: t('changes.delete'),
      effects: [photoCollection.delete(photo)],
    });
    await loader.evictPhoto(photo.siteId, photo.id);
  }

  return {
    uploadPhoto,
    uploadPhotos,
    updatePhoto,
    setPhotosUnit,
    replacePhoto,
    deletePhoto,
  };
}
