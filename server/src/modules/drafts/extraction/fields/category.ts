import {
  taskCategories,
  type TaskCategory,
} from '@siteroll/core/tasks/categories';
import type { Candidate } from '../ranking/chooseCandidate';
import { getFieldValues, type Ticket } from '../ticket/parseTicket';
import {
  ROOM_MODIFIER,
  ROOM_NOUN,
  ROOM_PURPOSE,
} from '../vocabulary/locations';
import { namesByCategory } from '../vocabulary/categories';
import { functionWords } from '../vocabulary/english';
import { compilePattern, parseTerms, splitWords } from '../vocabulary/terms';
import { ASIDE } from '../vocabulary/titleCues';
import { DATE_EXPRESSION } from './dateExpression';
import { findCategoryTerms, type TermMatch } from './requestTerms';

/** In "outlet by the stove", the stove only says where. */
const LANDMARK_PREFIX =
  /\b(?:by|near|behind|beside|above|below|over|under|underneath|around|outside|opposite|in|on|next to|front of|for|at|after|since)(?: the| my| our| his| her| their| a)(?: \w+)?$|\b(?:by|near|behind|beside|above|over|under|around|next to)$/;
/** In "the lawn crew broke a window", the lawn only says who. */
const WORKER_SUFFIX =
  /^(?:guys?|crew|man|men|people|team|company|contractor|vendor|tech|sub)$/;

const ANY_DATE = new RegExp(`\\b${DATE_EXPRESSION}`, 'gi');
/** What follows says where, when or why. */
const SUBJECT_END =
  /[,;]| (?:and|after|when|whenever|while|but|if|until|before|because|since|from|so|in|on|at|by|near|behind|under|over|above|around|next|where|for) /i;
/** The words of a longer text would outweigh the title. */
const MAX_TEXT_LENGTH = 600;

type CategoryTexts = Record<'label' | 'title' | 'body', string>;

const UNCHECKED_OPTION = /(?:\[ ?\]|☐)[^[☐☑☒]*/g;
/** In "boiler room", the boiler only says where. */
const ROOM_NAME = compilePattern`^(?:${ROOM_MODIFIER} ${ROOM_NOUN}|${ROOM_PURPOSE} room)$`;

function getTermRole({
  key,
  precedingWords,
  followingWord,
}: TermMatch): string {
  if (
    WORKER_SUFFIX.test(followingWord) ||
    ROOM_NAME.test(`${key} ${followingWord}`)
  ) {
    return 'modifier';
  }
  return LANDMARK_PREFIX.test(precedingWords.join(' '))
    ? 'landmark'
    : 'subject';
}

/** A surname such as "Moss" or "Waters" names no trade. */
function removeName(text: string, name: string): string {
  return name.includes(' ')
    ? text.toLowerCase().replaceAll(name.toLowerCase(), '')
    : text;
}

/** Unlike `stemWord`, this also joins the inflections of a word that the vocabulary lacks. */
function truncateWord(word: string): string {
  return word
    .replace(/(?<=...)(?:ing|ed|es|e|s|y)$/, '')
    .replace(/(.)\1$/, '$1')
    .slice(0, 7);
}

function listStems(text: string): string[] {
  return splitWords(text.replace(ANY_DATE, ''))
    .filter(word => !/\d/.test(word) && !/^(?:the|an?|my|our)$/.test(word))
    .map(word => (functionWords.has(word) ? word : truncateWord(word)));
}

function describeWords({ label, title, body }: CategoryTexts): string[] {
  const listContentStems = (text: string) =>
    listStems(text).filter(stem => !functionWords.has(stem));
  const titleStems = listStems(title);
  return [
    'bias',
    ...listContentStems(`${title} ${label}`).map(stem => `title=${stem}`),
    ...listContentStems(title.split(SUBJECT_END, 1)[0]!).map(
      stem => `subject=${stem}`,
    ),
    ...titleStems
      .slice(1)
      .map((stem, index) => `title=${titleStems[index]} ${stem}`),
    ...listContentStems(`${title} ${label} ${body}`).map(
      stem => `text=${stem}`,
    ),
  ];
}

/** These features are shared by all categories, so a listed term counts even if no training case has it. */
function describeTerms(source: string, text: string) {
  const termCounts = new Map<TaskCategory, number>();
  return findCategoryTerms(text).map((term, index) => {
    const { category, weight, key } = term;
    const earlierCount = termCounts.get(category) ?? 0;
    termCounts.set(category, earlierCount + 1);
    const features = [
      `${source}Term=${weight} ${getTermRole(term)}`,
      `${source}TermIndex=${Math.min(index, 2)} ${weight}`,
      `${source}TermLength=${key.split(' ').length}`,
      `${source}TermRepeat=${Math.min(earlierCount, 3)}`,
    ];
    return { category, features };
  });
}

export function findLabelledCategory(ticket: Ticket): TaskCategory | undefined {
  const values = getFieldValues(ticket, 'category').map(({ text }) =>
    splitWords(text).join(' '),
  );
  return taskCategories.find(category =>
    parseTerms(namesByCategory[category] ?? '').some(name =>
      values.includes(name),
    ),
  );
}

export function listCategoryCandidates(
  ticket: Ticket,
  title: string,
  reporter: string,
): (Candidate & { value: TaskCategory })[] {
  const texts: CategoryTexts = {
    label: getFieldValues(ticket, 'category')
      .map(span => span.text.replace(UNCHECKED_OPTION, ''))
      .join('\n')
      .slice(0, MAX_TEXT_LENGTH),
    title: removeName(title, reporter),
    body: removeName(
      ticket.sentences
        .map(span => span.text)
        .filter(text => !ASIDE.test(text))
        .join('\n')
        .slice(0, MAX_TEXT_LENGTH),
      reporter,
    ),
  };
  const wordFeatures = describeWords(texts);
  const terms = Object.entries(texts).flatMap(([source, text]) =>
    describeTerms(source, text),
  );
  return taskCategories.map(value => ({
    value,
    features: [
      ...wordFeatures.map(feature => `${value} ${feature}`),
      ...terms
        .filter(term => term.category === value)
        .flatMap(term => term.features),
    ],
  }));
}
