import type { TaskCategory } from '@siteroll/core/tasks/categories';
import { NEUTRAL_TERMS, termsByCategory } from '../vocabulary/categories';
import { ACTION_TERMS, FAULT_TERMS } from '../vocabulary/requestWords';
import {
  buildAlternation,
  compilePattern,
  listBaseForms,
  parseTerms,
  splitWords,
} from '../vocabulary/terms';

export const termWeights = { decisive: 7, typical: 3, weak: 1 } as const;
const MAX_TERM_WORD_COUNT = 3;

interface CategoryTerm {
  category: TaskCategory;
  weight: number;
}

export interface TermMatch extends CategoryTerm {
  key: string;
  /** The words of the text before the term, nearest last. */
  precedingWords: string[];
  followingWord: string;
}

const termWords = new Set(
  [
    FAULT_TERMS,
    ACTION_TERMS,
    ...Object.values(termsByCategory).flatMap(terms => Object.values(terms)),
  ].flatMap(splitWords),
);

export function stemWord(word: string): string {
  return (
    listBaseForms(word).find(form => form !== word && termWords.has(form)) ??
    word
  );
}

function createKeys(list: string): string[] {
  return parseTerms(list).map(term => splitWords(term).map(stemWord).join(' '));
}

const categoryTerms = new Map<string, CategoryTerm>(
  createKeys(NEUTRAL_TERMS).map(key => [key, { category: 'other', weight: 0 }]),
);
for (const [category, terms] of Object.entries(termsByCategory)) {
  for (const strength of ['weak', 'typical', 'decisive'] as const) {
    for (const key of createKeys(terms[strength])) {
      categoryTerms.set(key, {
        category: category as TaskCategory,
        weight: termWeights[strength],
      });
    }
  }
}

const firstStems = new Set(
  [...categoryTerms.keys()].map(key => key.split(' ')[0]),
);

const requestKeys = new Set(createKeys(`${FAULT_TERMS}, ${ACTION_TERMS}`));
const faultKeys = new Set(createKeys(FAULT_TERMS));
/** An action in its base form is still to be done, unlike "fixed" or "picks up". */
const OPEN_ACTION = compilePattern`\b(?:${buildAlternation(ACTION_TERMS)}|needs|needed|wants?|please|pls|can|could|should|would|be)\b`;

function listKeys(stems: string[]): string[] {
  return stems.flatMap((stem, index) => [stem, `${stem} ${stems[index + 1]}`]);
}

/** False for a sentence that only narrates: "The plumber replaced the tap". */
export function hasOpenRequest(text: string): boolean {
  return (
    OPEN_ACTION.test(text) ||
    listKeys(splitWords(text).map(stemWord)).some(key => faultKeys.has(key)) ||
    findCategoryTerms(text).some(term => term.category === 'pest')
  );
}

export function findCategoryTerms(text: string): TermMatch[] {
  const words = splitWords(text);
  const stems = words.map(stemWord);
  const matches: TermMatch[] = [];
  for (let index = 0; index < stems.length; index++) {
    if (!firstStems.has(stems[index])) {
      continue;
    }
    for (let wordCount = MAX_TERM_WORD_COUNT; wordCount > 0; wordCount--) {
      const key = stems.slice(index, index + wordCount).join(' ');
      const term = categoryTerms.get(key);
      if (term) {
        matches.push({
          ...term,
          key,
          precedingWords: words.slice(Math.max(0, index - 3), index),
          followingWord: words[index + wordCount] ?? '',
        });
        index += wordCount - 1;
        break;
      }
    }
  }
  return matches.filter(match => match.weight > 0);
}

export function classifyRequestWord(word: string): string | undefined {
  const stem = stemWord(word);
  const { category, weight = 0 } = categoryTerms.get(stem) ?? {};
  if (requestKeys.has(stem)) {
    const tense = word.endsWith('ed') ? 'pastAction' : 'action';
    return faultKeys.has(stem) ? 'fault' : tense;
  }
  if (weight === 0) {
    return undefined;
  }
  if (category === 'other') {
    return 'paperwork';
  }
  return weight > termWeights.weak ? 'object' : 'weakObject';
}

/**
 * How clearly `text` asks for work: 3 for an object with a fault or action ("sink leaks"), 2 for an
 * object alone, 1 for a fault or action alone, 0 for neither.
 */
export function scoreRequest(text: string): 0 | 1 | 2 | 3 {
  const stems = splitWords(
    text.replace(/\b(?:work|service) order|\bno\W{0,2}\d/gi, ''),
  ).map(stemWord);
  const requests = listKeys(stems).filter(key => requestKeys.has(key));
  // Rent and paperwork are more often a side remark than the request.
  const terms = findCategoryTerms(text).filter(
    term => term.category !== 'other',
  );
  if (terms.length === 0) {
    return requests.length > 0 ? 1 : 0;
  }
  const keyCount = new Set([...requests, ...terms.map(term => term.key)]).size;
  const isPest =
    stems.length > 1 &&
    terms.some(
      term => term.category === 'pest' && term.weight > termWeights.weak,
    );
  return isPest || (requests.length > 0 && keyCount > 1) ? 3 : 2;
}
