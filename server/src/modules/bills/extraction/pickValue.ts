import type { LabelledValue } from '@siteroll/core/ocr/labelledValues';

const MIN_VALUE_CONFIDENCE = 0.75;
/** Each repetition of a value adds this, which only breaks ties between equal labels. */
const REPETITION_WEIGHT = 0.1;

/** Null on a tie: a blank field is better than a guess. */
export function pickHighestScore<Value>(
  scores: Iterable<readonly [Value, number]>,
): Value | null {
  const [best, runnerUp] = [...scores].sort(
    (first, second) => second[1] - first[1],
  );
  return best && best[1] !== runnerUp?.[1] ? best[0] : null;
}

/** `candidates` come heaviest first. */
export function pickValue(
  candidates: LabelledValue[],
  parseValue: (text: string) => string | null,
) {
  const scores = new Map<string, number>();
  for (const { text, weight, box } of candidates) {
    const value =
      box.line.confidence >= MIN_VALUE_CONFIDENCE ? parseValue(text) : null;
    if (value !== null) {
      scores.set(value, (scores.get(value) ?? weight) + REPETITION_WEIGHT);
    }
  }
  return pickHighestScore(scores);
}
