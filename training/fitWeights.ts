import { Random } from '../bench/reading/generator/random';
import {
  calculateProbabilities,
  type Weights,
} from '../server/src/modules/drafts/extraction/ranking/chooseCandidate';

/** The candidates for one field of one ticket. The blank is correct when none of them is. */
export type Example = { features: string[]; isCorrect: boolean }[];

type EncodedExample = { featureIds: Int32Array; isCorrect: boolean }[];

const EPOCH_COUNT = 15;
const LEARNING_RATE = 0.3;
/** AdaGrad's starting sum. A high one keeps the first steps of a rare feature small. */
const INITIAL_SQUARED_SUM = 5;
/** The L2 penalty of a weight over one epoch. */
const PENALTY = 0.3;
/** The share of features that each step hides, so that no choice rests on one of them. */
const DROPOUT_RATE = 0.3;
const DROPOUT_MASK_LENGTH = 10_007;
/** A rarer feature would only memorize its examples. */
const MIN_EXAMPLE_COUNT = 3;
const MIN_WEIGHT = 0.1;
const MIN_ERROR = 1e-4;

function encodeExamples(examples: Iterable<Example>) {
  const idsByFeature = new Map<string, number>();
  const exampleCounts: number[] = [];
  const encodedExamples: EncodedExample[] = [];
  function getFeatureId(feature: string): number {
    if (!idsByFeature.has(feature)) {
      idsByFeature.set(feature, idsByFeature.size);
    }
    return idsByFeature.get(feature)!;
  }

  for (const example of examples) {
    const encoded = example.map(({ features, isCorrect }) => ({
      featureIds: Int32Array.from(new Set(features), getFeatureId),
      isCorrect,
    }));
    for (const id of new Set(encoded.flatMap(item => [...item.featureIds]))) {
      exampleCounts[id] = (exampleCounts[id] ?? 0) + 1;
    }
    encodedExamples.push(encoded);
  }
  for (const candidate of encodedExamples.flat()) {
    candidate.featureIds = candidate.featureIds.filter(
      id => exampleCounts[id]! >= MIN_EXAMPLE_COUNT,
    );
  }
  return { idsByFeature, exampleCounts, encodedExamples };
}

/** The gradient of the negative log probability of a correct answer, by feature id. */
function calculateGradient(
  example: EncodedExample,
  weights: Float64Array,
  getScale: (id: number) => number,
): Map<number, number> {
  const probabilities = calculateProbabilities(
    example.map(({ featureIds }) =>
      featureIds.reduce((sum, id) => sum + weights[id]! * getScale(id), 0),
    ),
  );
  const correctProbability = probabilities
    .filter((_probability, index) => example[index]!.isCorrect)
    .reduce((sum, probability) => sum + probability, Number.MIN_VALUE);
  const gradient = new Map<number, number>();
  example.forEach(({ featureIds, isCorrect }, index) => {
    const probability = probabilities[index]!;
    const error =
      probability - (isCorrect ? probability / correctProbability : 0);
    if (Math.abs(error) < MIN_ERROR) {
      return;
    }
    for (const id of featureIds) {
      gradient.set(id, (gradient.get(id) ?? 0) + error * getScale(id));
    }
  });
  return gradient;
}

function shuffleItems<Item>(items: Item[], random: Random): Item[] {
  return items
    .map(item => ({ item, key: random.pickNumber(0, 1) }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

/** Fits a log-linear model by AdaGrad. The same examples give the same weights. */
export function fitWeights(examples: Iterable<Example>): Weights {
  const { idsByFeature, exampleCounts, encodedExamples } =
    encodeExamples(examples);
  const weights = new Float64Array(idsByFeature.size);
  const squaredSums = new Float64Array(idsByFeature.size).fill(
    INITIAL_SQUARED_SUM,
  );
  const random = new Random('training');
  const dropoutMask = Array.from({ length: DROPOUT_MASK_LENGTH }, () =>
    random.pickNumber(0, 1) < DROPOUT_RATE ? 0 : 1 / (1 - DROPOUT_RATE),
  );
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const example of shuffleItems(encodedExamples, random)) {
      const maskOffset = random.pickInteger(0, DROPOUT_MASK_LENGTH);
      const getScale = (id: number) =>
        dropoutMask[(id + maskOffset) % DROPOUT_MASK_LENGTH]!;
      for (const [id, error] of calculateGradient(example, weights, getScale)) {
        const slope = error + (PENALTY * weights[id]!) / exampleCounts[id]!;
        squaredSums[id]! += slope ** 2;
        weights[id]! -= (LEARNING_RATE * slope) / Math.sqrt(squaredSums[id]!);
      }
    }
  }
  return Object.fromEntries(
    [...idsByFeature]
      .filter(([, id]) => Math.abs(weights[id]!) >= MIN_WEIGHT)
      .map(([feature, id]) => [feature, Number(weights[id]!.toFixed(2))]),
  );
}
