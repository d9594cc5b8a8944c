import { limits } from '@siteroll/core/limits';
import { CameraView } from '../../components/photos/CameraView';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useStagedUpload } from '../../hooks/photos/useStagedUpload';
import type { ScreenProps } from '../../navigation/routes';

/** Stages each shot for the log as it is taken, so that none is lost if the app is killed. */
export function LogCameraScreen({ navigation }: ScreenProps<'LogCamera'>) {
  const { photos, addPhoto, removePhoto } = useStagedUpload();
  const showError = useErrorToast();
  return (
    <CameraView
      shots={photos}
      maxCount={limits.photosPerBatch}
      onCapture={addPhoto}
      onRemove={shot => removePhoto(shot).catch(showError)}
      // When the review screen is not in the stack, it replaces this one.
      onDone={() => navigation.popTo('PhotoUpload')}
    />
  );
}
