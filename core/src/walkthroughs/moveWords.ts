import { joinTexts, splitSentences, splitWords } from './transcriptText';

export type MoveDirection = 'previous' | 'next';

/** Words leave from the end of the source that faces the target, so the transcript keeps its order. */
export interface WordMove {
  direction: MoveDirection;
  wordCount: number;
}

export function moveWords(
  sourceText: string,
  targetText: string,
  { direction, wordCount }: WordMove,
): { sourceText: string; targetText: string } {
  const words = splitWords(sourceText);
  const splitIndex =
    direction === 'previous'
      ? wordCount
      : Math.max(words.length - wordCount, 0);
  const leadingText = words.slice(0, splitIndex).join('').trim();
  const trailingText = words.slice(splitIndex).join('').trim();
  return direction === 'previous'
    ? {
        sourceText: trailingText,
        targetText: joinTexts(targetText, leadingText),
      }
    : {
        sourceText: leadingText,
        targetText: joinTexts(trailingText, targetText),
      };
}

/** The length of the sentence that is nearest to the target. */
export function getDefaultWordCount(
  sourceText: string,
  direction: MoveDirection,
): number {
  const sentenceIndex = direction === 'previous' ? 0 : -1;
  return splitWords(splitSentences(sourceText).at(sentenceIndex) ?? '').length;
}
