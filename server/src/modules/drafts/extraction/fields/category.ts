import type { TaskCategory } from '@siteroll/core/tasks/categories';
import { findBest } from '../span';
import { getFieldValues, type Ticket } from '../ticket/parseTicket';
import { findCategoryTerms, termWeights, type TermMatch } from './requestTerms';

const sourceWeights = { label: 8, firstClause: 3, title: 3, body: 1 };
/** In "outlet by the stove", the stove only says where. */
const LANDMARK_PREFIX =
  /\b(?:by|near|behind|beside|above|below|over|under|underneath|around|outside|opposite|in|on|next to|for)(?: the| my| our| a)(?: \w+)?$|\b(?:by|near|behind|beside|above|over|under|around|next to)$/;

const UNCHECKED_OPTION = /(?:\[ ?\]|☐)[^[☐☑☒]*/g;
const SUPPLY_REQUEST = /^(?:order|reorder|restock|out of(?! order| service)) /i;
/** These name the work and not its object, so they win a tie: "the oven needs a clean". */
const ACTIVITY_CATEGORIES: TaskCategory[] = [
  'cleaning',
  'painting',
  'pest',
  'supplies',
];
const ACTIVITY_BONUS = 0.1;

function getTermWeight({ weight, precedingWords }: TermMatch): number {
  return LANDMARK_PREFIX.test(precedingWords.join(' '))
    ? Math.min(weight, termWeights.typical) / 2
    : weight;
}

export function extractCategory(ticket: Ticket, title: string): TaskCategory {
  if (SUPPLY_REQUEST.test(title)) {
    return 'supplies';
  }
  const texts = {
    label: getFieldValues(ticket, 'category')
      .map(span => span.text.replace(UNCHECKED_OPTION, ''))
      .join('\n'),
    firstClause: title.split(
      /[,;]| (?:and|after|when|because|since|from|so) /i,
      1,
    )[0]!,
    title,
    body: ticket.sentences.map(span => span.text).join('\n'),
  };
  const scores = new Map<TaskCategory, number>();
  for (const source of ['label', 'firstClause', 'title', 'body'] as const) {
    const distinctTerms = new Map(
      findCategoryTerms(texts[source]).map(term => [term.key, term]),
    );
    for (const term of distinctTerms.values()) {
      const score = sourceWeights[source] * getTermWeight(term);
      scores.set(term.category, (scores.get(term.category) ?? 0) + score);
    }
  }
  const [category, score] = findBest(
    [...scores],
    ([candidate, total]) =>
      total + (ACTIVITY_CATEGORIES.includes(candidate) ? ACTIVITY_BONUS : 0),
  ) ?? ['other', 0];
  return score > termWeights.weak ? category : 'other';
}
