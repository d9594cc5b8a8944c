import { measureTitleCoverage } from '../fields/titleText';
import {
  chooseCandidate,
  type Candidate,
  type ChoiceRule,
  type Weights,
} from './chooseCandidate';
import category from './weights/category.json';
import dueDate from './weights/dueDate.json';
import reporter from './weights/reporter.json';
import room from './weights/room.json';
import title from './weights/title.json';
import unit from './weights/unit.json';

export const choiceRules = {
  // Two likely titles usually describe the same work, so either will do.
  title: { minProbability: 0.4, measureCoverage: measureTitleCoverage },
  category: { minProbability: 0.75 },
  unit: { minProbability: 0.7 },
  room: { minProbability: 0.75 },
  reporter: { minProbability: 0.8 },
  dueDate: { minProbability: 0.65 },
} satisfies Record<string, ChoiceRule>;

export type FieldName = keyof typeof choiceRules;

/** `npm run train` writes these. Run it after changing a feature or the vocabulary. */
const weightsByField: Record<FieldName, Weights> = {
  title,
  category,
  unit,
  room,
  reporter,
  dueDate,
};

export function chooseField<Choice extends Candidate>(
  field: FieldName,
  candidates: Choice[],
): Choice | null {
  return chooseCandidate(candidates, weightsByField[field], choiceRules[field]);
}
