import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import { limits } from '@siteroll/core/limits';
import { buildSummary } from '@siteroll/core/walkthroughs/summary';
import { useDevice } from '../../device/DeviceContext';
import { createId } from '../../services/createId';
import type { PreparedPhoto } from '../../services/photos/preparePhoto';
import { recoverRecording } from '../../services/walkthroughs/recording';
import { useUploadPhoto } from '../photos/useUploadPhoto';
import { useRecording } from './useRecording';
import { useWalkthroughActions } from './useWalkthroughActions';

/** Converts the stored recording to segments. Transcription must be stopped first. */
export function useCaptureActions(walkthrough: Walkthrough) {
  const { files } = useDevice();
  const uploadPhoto = useUploadPhoto();
  const { appendCapture, updateWalkthrough } = useWalkthroughActions();
  const { getRecording, updateRecording, closeRecording } = useRecording(
    walkthrough.id,
  );

  async function commitRecording(photoIds: readonly string[]) {
    const recording = recoverRecording(getRecording(), walkthrough.segments);
    const { text, textTarget } = recording;
    await updateRecording({ ...recording, isCommitting: true });
    const segments = await appendCapture(walkthrough, {
      text,
      textTarget,
      photoIds,
    });
    // A user whose first photo precedes any words describes each photo after taking it.
    const startsWithPhoto = walkthrough.segments.length === 0 && text === '';
    await updateRecording({
      text: '',
      textTarget: startsWithPhoto ? 'previousPhoto' : textTarget,
      isCommitting: false,
    });
    return segments;
  }

  /** Counts one more photo in the current upload batch, or in a new one if that is full. */
  async function allocateBatchId(): Promise<string> {
    const { batch } = getRecording();
    const { id, photoCount } =
      batch && batch.photoCount < limits.photosPerBatch
        ? batch
        : { id: createId(), photoCount: 0 };
    await updateRecording({ batch: { id, photoCount: photoCount + 1 } });
    return id;
  }

  async function queuePhoto(photo: PreparedPhoto) {
    const photoId = await uploadPhoto(photo, {
      module: 'walkthroughs',
      unit: walkthrough.unit,
      caption: walkthrough.title,
      batchId: await allocateBatchId(),
    });
    await files.removePath(photo.file);
    return photoId;
  }

  async function addPhotos(photos: readonly PreparedPhoto[]): Promise<void> {
    const photoIds: string[] = [];
    for (const photo of photos) {
      photoIds.push(await queuePhoto(photo));
    }
    if (photoIds.length > 0) {
      await commitRecording(photoIds);
    }
  }

  async function finishWalkthrough(): Promise<void> {
    const segments = await commitRecording([]);
    const needsSummary = !walkthrough.finishedAt && !walkthrough.summary;
    await updateWalkthrough(walkthrough, {
      ...(needsSummary && { summary: buildSummary(segments) }),
      finishedAt: new Date().toISOString(),
    });
    await closeRecording();
  }

  return { addPhotos, finishWalkthrough };
}
