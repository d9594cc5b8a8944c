import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import { recoverRecording } from '../../services/walkthroughs/recording';
import { useRecording } from './useRecording';

export function useRecordingStatus({ id, segments, finishedAt }: Walkthrough) {
  const pendingText = recoverRecording(
    useRecording(id).recording,
    segments,
  ).text;
  // This phone can hold words of a walkthrough that was continued, or finished on another phone.
  return {
    pendingText,
    isUnfinished: finishedAt === null || pendingText !== '',
  };
}
