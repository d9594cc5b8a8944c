import { readFileSync } from 'node:fs';
import path from 'node:path';
import { measureTitleCoverage } from '../fields/titleText';
import {
  chooseCandidate,
  type Candidate,
  type ChoiceRule,
  type Weights,
} from './chooseCandidate';

export const choiceRules = {
  // Two likely titles usually describe the same work, so either will do.
  title: { minProbability: 0.4, measureCoverage: measureTitleCoverage },
  category: { minProbability: 0.6 },
  unit: { minProbability: 0.65 },
  room: { minProbability: 0.75 },
  reporter: { minProbability: 0.8 },
  dueDate: { minProbability: 0.65 },
} satisfies Record<string, ChoiceRule>;

export type FieldName = keyof typeof choiceRules;

const weightsByField: Partial<Record<FieldName, Weights>> = {};

/** `npm run train` writes these files. They are read on first use, which keeps an idle server small. */
function loadWeights(field: FieldName): Weights {
  const filePath = path.join(__dirname, 'weights', `${field}.json`);
  return (weightsByField[field] ??= JSON.parse(readFileSync(filePath, 'utf8')));
}

export function chooseField<Choice extends Candidate>(
  field: FieldName,
  candidates: Choice[],
) {
  return chooseCandidate(candidates, loadWeights(field), choiceRules[field]);
}
