import { findBest } from '../span';

/** A possible value of a field, and the named facts that count for or against it. */
export interface Candidate {
  value: string;
  features: string[];
  /** Added to the score, for evidence that the training data lacks. */
  bonus?: number;
}

/** The weight of each feature. A feature that is absent has the weight 0. */
export type Weights = Readonly<Record<string, number>>;

export interface ChoiceRule {
  /** Below this probability the field stays blank, because a blank is better than a wrong value. */
  minProbability: number;
  /** The share of `other` that `value` conveys, from 0 to 1. By default, only an equal value counts. */
  measureCoverage?: (value: string, other: string) => number;
}

/** Only candidates of at least this probability are compared in pairs, so there are at most 50. */
const MIN_COMPARED_PROBABILITY = 0.02;
/** Prefers the likelier of two candidates that cover nearly the same. */
const OWN_PROBABILITY_WEIGHT = 0.1;

/** A softmax over `scores` and the blank, whose score is 0. */
export function calculateProbabilities(scores: number[]): number[] {
  const maxScore = Math.max(0, ...scores);
  const odds = scores.map(score => Math.exp(score - maxScore));
  const total = odds.reduce((sum, value) => sum + value, Math.exp(-maxScore));
  return odds.map(value => value / total);
}

function scoreCandidate(
  { features, bonus = 0 }: Candidate,
  weights: Weights,
): number {
  return [...new Set(features)].reduce(
    (sum, feature) => sum + (weights[feature] ?? 0),
    bonus,
  );
}

function measureEquality(value: string, other: string): number {
  return Number(value.toLowerCase() === other.toLowerCase());
}

/** The candidate that most likely conveys the right value, or null when none is likely enough. */
export function chooseCandidate<Choice extends Candidate>(
  candidates: Choice[],
  weights: Weights,
  { minProbability, measureCoverage = measureEquality }: ChoiceRule,
): (Choice & { probability: number }) | null {
  const likelyCandidates = calculateProbabilities(
    candidates.map(candidate => scoreCandidate(candidate, weights)),
  )
    .map((probability, index) => ({ choice: candidates[index]!, probability }))
    .filter(({ probability }) => probability >= MIN_COMPARED_PROBABILITY);
  const totals = likelyCandidates.map(({ choice, probability }) => ({
    choice,
    probability,
    coveredProbability: likelyCandidates.reduce(
      (sum, other) =>
        sum +
        other.probability * measureCoverage(choice.value, other.choice.value),
      0,
    ),
  }));
  const best = findBest(
    totals,
    ({ coveredProbability, probability }) =>
      coveredProbability + OWN_PROBABILITY_WEIGHT * probability,
  );
  return best && best.coveredProbability >= minProbability
    ? { ...best.choice, probability: best.coveredProbability }
    : null;
}
