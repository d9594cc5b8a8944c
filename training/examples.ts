import { containsAnyWord } from '../bench/reading/drafts';
import { listCategoryCandidates } from '../server/src/modules/drafts/extraction/fields/category';
import { listDueDateCandidates } from '../server/src/modules/drafts/extraction/fields/dueDate';
import { listReporterCandidates } from '../server/src/modules/drafts/extraction/fields/reporter';
import { listRoomCandidates } from '../server/src/modules/drafts/extraction/fields/room';
import {
  describeTitleWording,
  listTitleCandidates,
} from '../server/src/modules/drafts/extraction/fields/title';
import { createTitle } from '../server/src/modules/drafts/extraction/fields/titleText';
import { listUnitCandidates } from '../server/src/modules/drafts/extraction/fields/unit';
import type { Extracted } from '../server/src/modules/drafts/extraction/span';
import {
  getFieldValues,
  parseTicket,
} from '../server/src/modules/drafts/extraction/ticket/parseTicket';
import { transcribeText } from '../server/src/modules/drafts/extraction/transcript/transcribeText';
import { splitWords } from '../server/src/modules/drafts/extraction/vocabulary/terms';
import type { Example } from './fitWeights';
import {
  loadNonRequests,
  loadRequests,
  type Expectation,
  type TrainingCase,
} from './trainingCases';

/** The other fields depend on the title that the trained weights choose. */
export type TitledCase = TrainingCase & { title: Extracted | null };

const DATE_CONTEXT = { today: '2027-01-07', dateOrder: 'mdy' } as const;
/** A title is correct when its quality is at least this share of the best candidate's. */
const MIN_TITLE_QUALITY_SHARE = 0.75;

const listCandidatesByField = {
  unit: listUnitCandidates,
  room: listRoomCandidates,
  reporter: listReporterCandidates,
  dueDate: listDueDateCandidates,
};

/** The Dice coefficient of the words of `title` and of the expected title. */
function measureTitleQuality(title: string, expect: Expectation): number {
  if (!containsAnyWord(title, expect.title_words ?? [])) {
    return 0;
  }
  const words = new Set(splitWords(title));
  const expectedWords = new Set(splitWords(expect.title ?? title));
  const sharedWords = [...words].filter(word => expectedWords.has(word));
  return (2 * sharedWords.length) / (words.size + expectedWords.size);
}

function createTitleExample({ features, expect }: TrainingCase): Example {
  const candidates = listTitleCandidates(features).map(candidate => ({
    ...candidate,
    quality: measureTitleQuality(candidate.value, expect),
  }));
  const minQuality =
    MIN_TITLE_QUALITY_SHARE *
    Math.max(...candidates.map(({ quality }) => quality));
  const headings = getFieldValues(features.ticket, 'title', 'subject');
  return candidates.map(candidate => ({
    features: candidate.features,
    isCorrect:
      candidate.quality > 0 &&
      (candidate.quality >= minQuality ||
        headings.some(({ text }) => text.endsWith(candidate.span.text))),
  }));
}

function createSentenceExample(text: string, isCorrect: boolean): Example {
  const { value } = createTitle({ text, start: 0 });
  return [
    { features: ['hasNoTicket', ...describeTitleWording(value)], isCorrect },
  ];
}

export function* listTitleExamples(cases: TrainingCase[]): Iterable<Example> {
  for (const trainingCase of cases.filter(({ expect }) => expect.title_words)) {
    yield createTitleExample(trainingCase);
  }
  yield* loadRequests().map(({ text }) => createSentenceExample(text, true));
  yield* loadNonRequests().map(text => createSentenceExample(text, false));
}

export function* listCategoryExamples(cases: TitledCase[]): Iterable<Example> {
  for (const { features, title, expect } of cases.filter(
    item => item.expect.category,
  )) {
    yield listCategoryCandidates(
      features.ticket,
      title?.value ?? '',
      expect.reporter ?? '',
    ).map(candidate => ({
      ...candidate,
      isCorrect: expect.category!.includes(candidate.value),
    }));
  }
  const emptyTicket = parseTicket(transcribeText(''));
  for (const { text, category } of loadRequests()) {
    yield listCategoryCandidates(emptyTicket, text, '').map(candidate => ({
      ...candidate,
      isCorrect: candidate.value === category,
    }));
  }
}

export function* listValueExamples(
  cases: TitledCase[],
  field: keyof typeof listCandidatesByField,
): Iterable<Example> {
  for (const { features, title, expect } of cases.filter(
    item => field in item.expect,
  )) {
    const expected = expect[field]?.toLowerCase();
    const example = listCandidatesByField[field](
      features,
      title?.span ?? null,
      DATE_CONTEXT,
    ).map(candidate => ({
      ...candidate,
      isCorrect: candidate.value.toLowerCase() === expected,
    }));
    // A value that OCR misread says nothing about where values stand.
    const isMisread =
      features.ticket.measureSpan &&
      expected &&
      !example.some(({ isCorrect }) => isCorrect);
    if (!isMisread) {
      yield example;
    }
  }
}
