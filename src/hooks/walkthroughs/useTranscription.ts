import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { SpeechErrorCode } from '../../device/speechRecognizer';
import {
  finalizeUtterance,
  recoverRecording,
  type Recording,
} from '../../services/walkthroughs/recording';
import { createTranscriber } from '../../services/walkthroughs/transcriber';
import { useErrorToast } from '../app/useErrorToast';
import { useRecording } from './useRecording';

export type TranscriptionStatus =
  'starting' | 'recording' | 'paused' | 'stopped' | 'photosOnly';

interface TranscriptionState {
  status: Exclude<TranscriptionStatus, 'paused'>;
  /** Why transcription stopped, if the user did not stop it. */
  errorCode?: SpeechErrorCode;
}

const statesByPermission = {
  granted: { status: 'recording' },
  denied: { status: 'stopped', errorCode: 'permission' },
  unavailable: { status: 'stopped', errorCode: 'unavailable' },
} as const;

/** Transcribes into the stored recording of `walkthrough`, from mount until it is stopped. */
export function useTranscription(walkthrough: Walkthrough, isPaused: boolean) {
  const { speechRecognizer, wakeLock } = useDevice();
  const showError = useErrorToast();
  const { getRecording, updateRecording } = useRecording(walkthrough.id);
  const [state, setState] = useState<TranscriptionState>({
    status: 'starting',
  });
  const isEnabled = state.status === 'recording';
  const status: TranscriptionStatus =
    isEnabled && isPaused ? 'paused' : state.status;

  function saveFields(fields: Partial<Recording>) {
    updateRecording(fields).catch(showError);
  }

  const [transcriber] = useState(() =>
    createTranscriber(speechRecognizer, {
      onUtteranceChange: utterance => saveFields({ utterance }),
      onUtteranceEnd: () => saveFields(finalizeUtterance(getRecording())),
      onFailure: errorCode => setState({ status: 'stopped', errorCode }),
    }),
  );

  const handleStart = useEffectEvent(async () => {
    // The session of a recorder that has just closed may still deliver its final words.
    await transcriber.stopListening();
    saveFields(recoverRecording(getRecording(), walkthrough.segments));
    setState(statesByPermission[await speechRecognizer.requestPermission()]);
  });

  const handleTick = useEffectEvent(() =>
    saveFields({ elapsedSeconds: getRecording().elapsedSeconds + 1 }),
  );

  useEffect(() => {
    if (status === 'starting') {
      handleStart().catch(() =>
        setState({ status: 'stopped', errorCode: 'failed' }),
      );
    }
  }, [status]);

  useEffect(() => {
    if (status !== 'recording') {
      return undefined;
    }
    transcriber.startListening();
    const intervalId = setInterval(() => handleTick(), 1000);
    return () => {
      clearInterval(intervalId);
      void transcriber.stopListening();
    };
  }, [status, transcriber]);

  useEffect(
    () => (isEnabled ? wakeLock.acquireLock() : undefined),
    [isEnabled, wakeLock],
  );

  return {
    status,
    errorCode: state.errorCode,
    startRecording: () => setState({ status: 'starting' }),
    stopRecording: () => setState({ status: 'stopped' }),
    enablePhotosOnly: () => setState({ status: 'photosOnly' }),
    /** Call only with `isPaused` set. Resolves when the recording holds the final words. */
    flushTranscript: transcriber.stopListening,
  };
}
