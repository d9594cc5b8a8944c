import type { Segment } from '@siteroll/core/contracts/walkthroughs';
import type { TextTarget } from '@siteroll/core/walkthroughs/segments';
import {
  formatUtterance,
  joinTexts,
} from '@siteroll/core/walkthroughs/transcriptText';

/** The part of an unfinished walkthrough that is in no segment yet. It is stored on the phone at every change. */
export interface Recording {
  /** The finished utterances and typed notes since the previous photo. */
  text: string;
  /** The words that the recognizer may still revise. */
  utterance: string;
  textTarget: TextTarget;
  elapsedSeconds: number;
  /** The upload batch of the latest photo. */
  batch?: { id: string; photoCount: number };
  /** True between queuing `text` as a segment and clearing it here. */
  isCommitting: boolean;
  /** True after Finish. The timer and `textTarget` remain, in case the user records more. */
  isClosed?: boolean;
}

export const emptyRecording: Recording = {
  text: '',
  utterance: '',
  textTarget: 'nextPhoto',
  elapsedSeconds: 0,
  isCommitting: false,
};

export function finalizeUtterance(recording: Recording): Recording {
  const text = joinTexts(recording.text, formatUtterance(recording.utterance));
  return { ...recording, text, utterance: '' };
}

/** Recovers from a crash: keeps an interrupted utterance, and drops text that already reached `segments`. */
export function recoverRecording(
  recording: Recording,
  segments: readonly Pick<Segment, 'text'>[],
): Recording {
  const savedText = segments.map(segment => segment.text).reduce(joinTexts, '');
  const isTextSaved =
    recording.isCommitting && savedText.endsWith(recording.text.trim());
  return finalizeUtterance({
    ...recording,
    text: isTextSaved ? '' : recording.text,
    isCommitting: false,
  });
}

/** "02:41". Minutes continue past 59. */
export function formatElapsedTime(elapsedSeconds: number): string {
  return [Math.floor(elapsedSeconds / 60), elapsedSeconds % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}
