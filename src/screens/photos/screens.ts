import { defineScreen } from '../../navigation/defineScreen';
import { CameraScreen } from './CameraScreen';
import { LogCameraScreen } from './LogCameraScreen';
import { PhotoUploadScreen } from './PhotoUploadScreen';

const writeAccess = { module: 'photos', action: 'write' } as const;
const cameraOptions = { animation: 'slide_from_bottom' } as const;

export const photoScreens = [
  defineScreen(
    'Camera',
    CameraScreen,
    { module: 'site', action: 'read' },
    cameraOptions,
  ),
  defineScreen('LogCamera', LogCameraScreen, writeAccess, cameraOptions),
  defineScreen('PhotoUpload', PhotoUploadScreen, writeAccess),
];
