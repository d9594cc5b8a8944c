import { useState } from 'react';
import { useDiscardConfirmation } from '../../components/form';
import { CameraView } from '../../components/photos/CameraView';
import { useDevice } from '../../device/DeviceContext';
import { cameraChannel } from '../../hooks/photos/usePickPhotos';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseWithResult } from '../../navigation/screenResult';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';

/** Returns its shots to `usePickPhotos`. They stay in the temporary area, because they may be payment photos. */
export function CameraScreen({ route }: ScreenProps<'Camera'>) {
  const { requestId, maxCount, overlayPhotoId } = route.params;
  const { files } = useDevice();
  const [shots, setShots] = useState<PreparedPhoto[]>([]);
  const closeWithResult = useCloseWithResult(cameraChannel, requestId);
  const { allowLeave } = useDiscardConfirmation(shots.length > 0);

  function handleCapture(photo: PreparedPhoto) {
    if (maxCount === 1) {
      closeWithResult([photo]);
    } else {
      setShots(currentShots => [...currentShots, photo]);
    }
  }

  function handleRemove(removedShot: PreparedPhoto) {
    setShots(currentShots => currentShots.filter(shot => shot !== removedShot));
    void files.removePath(removedShot.file);
  }

  function handleDone() {
    allowLeave();
    closeWithResult(shots);
  }

  return (
    <CameraView
      shots={shots}
      maxCount={maxCount}
      overlayPhotoId={overlayPhotoId}
      onCapture={handleCapture}
      onRemove={handleRemove}
      onDone={handleDone}
    />
  );
}
