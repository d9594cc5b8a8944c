import { photoModules } from '@siteroll/core/photos/photoModules';
import { defineScreen } from '../../navigation/defineScreen';
import { CameraScreen } from './CameraScreen';
import { LogCameraScreen } from './LogCameraScreen';
import { PhotoBatchesScreen } from './PhotoBatchesScreen';
import { PhotoBatchScreen } from './PhotoBatchScreen';
import { PhotoLogScreen } from './PhotoLogScreen';
import { PhotoUploadScreen } from './PhotoUploadScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

const readAccess = { module: 'photos', action: 'read' } as const;
const writeAccess = { module: 'photos', action: 'write' } as const;
const cameraOptions = { animation: 'slide_from_bottom' } as const;

export const photoScreens = [
  defineScreen('Photos', PhotoLogScreen, readAccess),
  defineScreen('PhotoBatches', PhotoBatchesScreen, readAccess),
  defineScreen('PhotoBatch', PhotoBatchScreen, readAccess),
  defineScreen(
    'PhotoViewer',
    PhotoViewerScreen,
    { module: photoModules, action: 'read' },
    // The full-screen back swipe of iOS would compete with swiping to the previous photo.
    { fullScreenGestureEnabled: false },
  ),
  defineScreen(
    'Camera',
    CameraScreen,
    { module: 'site', action: 'read' },
    cameraOptions,
  ),
  defineScreen('LogCamera', LogCameraScreen, writeAccess, cameraOptions),
  defineScreen('PhotoUpload', PhotoUploadScreen, writeAccess),
];
