import type { Photo } from '@siteroll/core/contracts/photos';
import { useDevice } from '../../device/DeviceContext';
import { usePickPhotos } from '../photos/usePickPhotos';
import { useUploadPhoto } from '../photos/useUploadPhoto';

/** The returned function opens the camera under `photo`, queues the shot as its retake and resolves with its id, or with null on cancel. */
export function useRetakePhoto(): (photo: Photo) => Promise<string | null> {
  const { files } = useDevice();
  const { takePhotos } = usePickPhotos();
  const uploadPhoto = useUploadPhoto();

  return async ({ id, originalId, unit }) => {
    const [shot] = await takePhotos({ maxCount: 1, overlayPhotoId: id });
    if (!shot) {
      return null;
    }
    const retakeId = await uploadPhoto(shot, {
      unit,
      retakeOfId: originalId ?? id,
    });
    await files.removePath(shot.file);
    return retakeId;
  };
}
