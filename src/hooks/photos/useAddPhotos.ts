import { limits } from '@siteroll/core/limits';
import { useAppNavigation } from '../../navigation/routes';
import { useErrorToast } from '../app/useErrorToast';
import { usePickPhotos } from './usePickPhotos';
import { useStagedUpload } from './useStagedUpload';

/** Starts or extends an upload to the log, which ends on the review screen. A new upload gets `defaultUnit`. */
export function useAddPhotos(defaultUnit: string | null = null) {
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const picker = usePickPhotos();
  const stagedUpload = useStagedUpload();
  const remainingCount = limits.photosPerBatch - stagedUpload.photos.length;

  function applyDefaultUnit() {
    if (stagedUpload.photos.length === 0) {
      stagedUpload.setUnit(defaultUnit).catch(showError);
    }
  }

  function takePhotos() {
    applyDefaultUnit();
    navigation.navigate('LogCamera');
  }

  async function pickFromLibrary() {
    if (remainingCount <= 0) {
      return navigation.navigate('PhotoUpload');
    }
    applyDefaultUnit();
    const photos = await picker.pickFromLibrary({ maxCount: remainingCount });
    for (const photo of photos) {
      await stagedUpload.addPhoto(photo).catch(showError);
    }
    if (photos.length > 0 && navigation.isFocused()) {
      navigation.navigate('PhotoUpload');
    }
  }

  return { takePhotos, pickFromLibrary, progress: picker.progress };
}
