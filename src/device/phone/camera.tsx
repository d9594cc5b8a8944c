import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Platform } from 'react-native';
import {
  Camera as CameraView,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { Camera, ViewfinderProps } from '../camera';
import { moveToTemporaryArea } from './paths';

/** VisionCamera names a counter-clockwise turn `left` on iOS and `right` on Android. */
const ROTATION_SIGN = Platform.OS === 'android' ? -1 : 1;

function Viewfinder({
  ref,
  facing,
  flashMode,
  isActive,
  style,
  onReady,
  onRotationChange,
  onError,
}: ViewfinderProps) {
  const devicesByFacing = {
    back: useCameraDevice('back'),
    front: useCameraDevice('front'),
  };
  const hasFlash = devicesByFacing[facing]?.hasFlash ?? false;
  const canSwitchFacing = Boolean(
    devicesByFacing.back && devicesByFacing.front,
  );
  const [isStarted, setIsStarted] = useState(false);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    // The smallest common resolution above the 2048 pixels that are stored.
    targetResolution: CommonResolutions.QHD_4_3,
  });

  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    if (isStarted) {
      reportReady({ hasFlash, canSwitchFacing });
    }
  }, [isStarted, facing, hasFlash, canSwitchFacing]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: hasFlash ? flashMode : 'off' },
        {},
      );
      return moveToTemporaryArea(filePath, '.jpg');
    },
  }));

  return (
    <CameraView
      style={style}
      device={facing}
      outputs={[photoOutput]}
      isActive={isActive}
      mirrorMode="off"
      resizeMode="cover"
      // Android's default SurfaceView ignores clipping and screen transitions.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onUIRotationChanged={degrees => onRotationChange(ROTATION_SIGN * degrees)}
      onError={onError}
    />
  );
}

export const camera: Camera = {
  async requestPermission() {
    const isGranted =
      VisionCamera.cameraPermissionStatus === 'authorized' ||
      (await VisionCamera.requestCameraPermission());
    return isGranted ? 'granted' : 'denied';
  },
  Viewfinder,
};
