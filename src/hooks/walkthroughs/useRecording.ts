import {
  emptyRecording,
  type Recording,
} from '../../services/walkthroughs/recording';
import { useSiteState } from '../app/useStoredState';

/** The functions read the latest stored value, so they may outlive the render that created them. */
export function useRecording(walkthroughId: string) {
  const [recordingsById, saveRecordings, getRecordings] = useSiteState<
    Partial<Record<string, Recording>>
  >('walkthroughRecordings', {});

  function getRecording(): Recording {
    return getRecordings()[walkthroughId] ?? emptyRecording;
  }

  function saveRecording(recording: Recording | undefined): Promise<void> {
    return saveRecordings({ ...getRecordings(), [walkthroughId]: recording });
  }

  /** Only the latest closed recording is kept, so that the stored value does not grow. */
  function closeRecording(): Promise<void> {
    const { textTarget, elapsedSeconds } = getRecording();
    const openEntries = Object.entries(getRecordings()).filter(
      ([, recording]) => !recording?.isClosed,
    );
    return saveRecordings({
      ...Object.fromEntries(openEntries),
      [walkthroughId]: {
        ...emptyRecording,
        textTarget,
        elapsedSeconds,
        isClosed: true,
      },
    });
  }

  return {
    recording: recordingsById[walkthroughId] ?? emptyRecording,
    getRecording,
    updateRecording: (fields: Partial<Recording>) =>
      saveRecording({ ...getRecording(), ...fields, isClosed: false }),
    closeRecording,
    deleteRecording: () => saveRecording(undefined),
  };
}
