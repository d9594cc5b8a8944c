import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import { limits } from '@siteroll/core/limits';
import { listPhotoIds } from '@siteroll/core/photos/listPhotoIds';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import { useErrorToast } from '../app/useErrorToast';
import { useIsAppActive } from '../app/useIsAppActive';
import { useIsScreenFocused } from '../data/useIsScreenFocused';
import { usePickPhotos } from '../photos/usePickPhotos';
import { useCaptureActions } from './useCaptureActions';
import { useTranscription } from './useTranscription';

/** Transcription pauses during an action, under another screen, in the background and while `isEditing`. */
export function useRecorder(walkthrough: Walkthrough, isEditing: boolean) {
  const navigation = useAppNavigation();
  const showError = useErrorToast();
  const picker = usePickPhotos();
  const { addPhotos, finishWalkthrough } = useCaptureActions(walkthrough);
  const [isBusy, setIsBusy] = useState(false);
  const isScreenFocused = useIsScreenFocused();
  const isAppActive = useIsAppActive();
  const { flushTranscript, ...transcription } = useTranscription(
    walkthrough,
    isBusy || isEditing || !isScreenFocused || !isAppActive,
  );
  const photoCount = listPhotoIds(walkthrough.segments).length;
  const remainingPhotoCount = limits.photosPerReport - photoCount;

  async function runAction(action: () => Promise<void>) {
    Keyboard.dismiss();
    setIsBusy(true);
    await action().catch(showError);
    setIsBusy(false);
  }

  function addPhotosFrom(getPhotos: () => Promise<PreparedPhoto[]>) {
    return runAction(async () => {
      const [photos] = await Promise.all([getPhotos(), flushTranscript()]);
      await addPhotos(photos);
    });
  }

  function pickFromLibrary() {
    const maxCount = Math.min(remainingPhotoCount, limits.photosPerBatch);
    return addPhotosFrom(() => picker.pickFromLibrary({ maxCount }));
  }

  function finishRecording() {
    return runAction(async () => {
      await flushTranscript();
      await finishWalkthrough();
      if (navigation.isFocused()) {
        // Replaces the recorder if the write-up is not on the stack.
        navigation.popTo('WalkthroughDetail', { id: walkthrough.id });
      }
    });
  }

  return {
    ...transcription,
    isStopped: ['stopped', 'photosOnly'].includes(transcription.status),
    isBusy,
    photoCount,
    isFull: remainingPhotoCount <= 0,
    progress: picker.progress,
    takePhoto: () => addPhotosFrom(() => picker.takePhotos({ maxCount: 1 })),
    pickFromLibrary,
    finishRecording,
  };
}

export type Recorder = ReturnType<typeof useRecorder>;
