import type { TaskCategory } from '@siteroll/core/tasks/categories';
import { findBest } from '../span';
import { getFieldValues, type Ticket } from '../ticket/parseTicket';
import { findCategoryTerms, termWeights, type TermMatch } from './requestTerms';

const sourceWeights = { label: 8, firstClause: 3, title: 3, body: 1 };
/** In "outlet by the stove", the stove only says where. */
const LANDMARK_PREFIX =
  /\b(?:by|near|behind|beside|above|below|over|under|underneath|around|outside|opposite|in|on|next to|for)(?: the| my| our| a)(?: \w+)?$|\b(?:by|near|behind|beside|above|over|under|around|next to)$/;

function getTermWeight({ weight, precedingWords }: TermMatch): number {
  return LANDMARK_PREFIX.test(precedingWords.join(' '))
    ? Math.min(weight, termWeights.typical) / 2
    : weight;
}

export function extractCategory(ticket: Ticket, title: string): TaskCategory {
  const texts = {
    label: getFieldValues(ticket, 'category')
      .map(span => span.text)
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
  const [category, score] = findBest([...scores], entry => entry[1]) ?? [
    'other',
    0,
  ];
  return score > termWeights.weak ? category : 'other';
}
