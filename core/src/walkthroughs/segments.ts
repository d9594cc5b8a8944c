import type { Segment } from '../contracts/walkthroughs';
import { limits } from '../limits';
import { joinTexts, splitIntoChunks } from './transcriptText';

/** Which photo receives the words that are said between two photos. */
export type TextTarget = 'nextPhoto' | 'previousPhoto';

type SegmentContent = Pick<Segment, 'text' | 'photoId'>;

export interface Capture {
  /** The words since the previous photo. */
  text: string;
  textTarget: TextTarget;
  /** Empty when the walkthrough is being finished. */
  photoIds: readonly string[];
}

export interface SegmentPlan {
  /** The last existing segment with its new text, if the words belong to it. */
  updatedSegment?: Segment;
  newSegments: SegmentContent[];
}

/** A segment is empty after its words are moved away and its photo is deleted. */
export function hasContent({ text, photoId }: SegmentContent): boolean {
  return text !== '' || photoId !== null;
}

export function planSegments(
  lastSegment: Segment | undefined,
  { text, textTarget, photoIds }: Capture,
): SegmentPlan {
  const photoSegments = photoIds.map(photoId => ({ text: '', photoId }));
  const [firstPhotoSegment, ...otherPhotoSegments] = photoSegments;

  if (lastSegment) {
    const joinedText = joinTexts(lastSegment.text, text);
    const belongsToLastSegment =
      textTarget === 'previousPhoto' ||
      (!firstPhotoSegment && lastSegment.text === '');
    if (belongsToLastSegment && joinedText.length <= limits.noteCharacters) {
      return {
        updatedSegment: { ...lastSegment, text: joinedText },
        newSegments: photoSegments,
      };
    }
  }

  const textSegments = splitIntoChunks(text, limits.noteCharacters).map(
    chunk => ({ text: chunk, photoId: null }),
  );
  if (!firstPhotoSegment) {
    return { newSegments: textSegments };
  }
  return {
    newSegments: [
      ...textSegments.slice(0, -1),
      { ...firstPhotoSegment, text: textSegments.at(-1)?.text ?? '' },
      ...otherPhotoSegments,
    ],
  };
}

/** Segments are ordered by time, so the result is later than `lastSegment` even if the clock was set back. */
export function getNextSegmentTime(
  lastSegment: Segment | undefined,
  nowMs: number,
): string {
  const earliestMs = lastSegment ? Date.parse(lastSegment.at) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
