// Fits the weights with which a draft's fields are chosen.
import { writeFileSync } from 'node:fs';
import { listTitleCandidates } from '../server/src/modules/drafts/extraction/fields/title';
import {
  chooseCandidate,
  type Weights,
} from '../server/src/modules/drafts/extraction/ranking/chooseCandidate';
import {
  choiceRules,
  type FieldName,
} from '../server/src/modules/drafts/extraction/ranking/chooseField';
import {
  listCategoryExamples,
  listTitleExamples,
  listValueExamples,
} from './examples';
import { fitWeights, type Example } from './fitWeights';
import { loadTrainingCases } from './trainingCases';

const OUTPUT_DIRECTORY = 'server/src/modules/drafts/extraction/ranking/weights';

function trainField(field: FieldName, examples: Iterable<Example>): Weights {
  const weights = fitWeights(examples);
  writeFileSync(`${OUTPUT_DIRECTORY}/${field}.json`, JSON.stringify(weights));
  console.log(`${field}: ${Object.keys(weights).length} weights`);
  return weights;
}

const cases = loadTrainingCases();
const titleWeights = trainField('title', listTitleExamples(cases));
const titledCases = cases.map(trainingCase => ({
  ...trainingCase,
  title: chooseCandidate(
    listTitleCandidates(trainingCase.features),
    titleWeights,
    choiceRules.title,
  ),
}));
trainField('category', listCategoryExamples(titledCases));
for (const field of ['unit', 'room', 'reporter', 'dueDate'] as const) {
  trainField(field, listValueExamples(titledCases, field));
}
