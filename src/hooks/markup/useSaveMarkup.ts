import type { Photo } from '@siteroll/core/contracts/photos';
import type { Svg } from 'react-native-svg';
import { useDevice } from '../../device/DeviceContext';
import { usePhotoLoader } from '../photos/usePhotoLoader';
import { useUploadPhoto } from '../photos/useUploadPhoto';

/** The returned function queues a full-size copy of `original` with `overlay` drawn on it, and resolves with its id. */
export function useSaveMarkup(
  original: Photo,
): (overlay: Svg) => Promise<string> {
  const { files, imageCodec } = useDevice();
  const loader = usePhotoLoader();
  const uploadPhoto = useUploadPhoto();

  return async overlay => {
    const { file } = await loader.loadPhoto({
      siteId: original.siteId,
      photoId: original.id,
      variant: 'image',
    });
    const copy = await imageCodec.flattenOverlay(file, overlay);
    try {
      return await uploadPhoto(copy, { original });
    } finally {
      await files.removePath(copy.file);
    }
  };
}
