import type { TaskCategory } from '@siteroll/core/tasks/categories';
import { findBest } from '../span';
import { getFieldValues, type Ticket } from '../ticket/parseTicket';
import {
  ROOM_MODIFIER,
  ROOM_NOUN,
  ROOM_PURPOSE,
} from '../vocabulary/locations';
import { compilePattern } from '../vocabulary/terms';
import { ASIDE } from '../vocabulary/titleCues';
import { findCategoryTerms, termWeights, type TermMatch } from './requestTerms';

const sourceWeights = {
  label: 8,
  activity: 1,
  firstClause: 3,
  title: 3,
  body: 1,
};
/** In "outlet by the stove", the stove only says where. */
const LANDMARK_PREFIX =
  /\b(?:by|near|behind|beside|above|below|over|under|underneath|around|outside|opposite|in|on|next to|front of|for|at|after|since)(?: the| my| our| his| her| their| a)(?: \w+)?$|\b(?:by|near|behind|beside|above|over|under|around|next to)$/;
/** In "the lawn crew broke a window", the lawn only says who. */
const WORKER_SUFFIX =
  /^(?:guys?|crew|man|men|people|team|company|contractor|vendor|tech|sub)$/;

const UNCHECKED_OPTION = /(?:\[ ?\]|☐)[^[☐☑☒]*/g;
const ACTIVITY_INSTRUCTION =
  /(?:^|\b(?:please|and) )((?:re)?paint|clean|haul away|restock)\b(?! (?:is|has)\b)/i;
const SUPPLY_REQUEST = /^(?:order|reorder|restock|out of(?! order| service)) /i;
/**
 * Decides close scores. The work outweighs its object ("the oven needs a clean"), and a specific
 * trade outweighs general repair ("elevator fob").
 */
const categoryFactors: Partial<Record<TaskCategory, number>> = {
  cleaning: 1.01,
  painting: 1.01,
  pest: 1.01,
  supplies: 1.01,
  repair: 0.8,
  setup: 0.79,
};
/** In "boiler room", the boiler only says where. */
const ROOM_NAME = compilePattern`^(?:${ROOM_MODIFIER} ${ROOM_NOUN}|${ROOM_PURPOSE} room)$`;

function getTermWeight({
  key,
  weight,
  precedingWords,
  followingWord,
}: TermMatch): number {
  if (
    WORKER_SUFFIX.test(followingWord) ||
    ROOM_NAME.test(`${key} ${followingWord}`)
  ) {
    return termWeights.weak / 2;
  }
  return LANDMARK_PREFIX.test(precedingWords.join(' '))
    ? Math.min(weight, termWeights.typical) / 2
    : weight;
}

/** A surname such as "Moss" or "Waters" names no trade. */
function removeName(text: string, name: string): string {
  return name.includes(' ')
    ? text.toLowerCase().replaceAll(name.toLowerCase(), '')
    : text;
}

export function extractCategory(
  ticket: Ticket,
  title: string,
  reporter: string,
): TaskCategory {
  if (SUPPLY_REQUEST.test(title)) {
    return 'supplies';
  }
  const texts = {
    label: getFieldValues(ticket, 'category')
      .map(span => span.text.replace(UNCHECKED_OPTION, ''))
      .join('\n'),
    activity: ticket.sentences
      .flatMap(({ text }) => ACTIVITY_INSTRUCTION.exec(text)?.[1] ?? [])
      .join('\n'),
    firstClause: title.split(
      /[,;]| (?:and|after|when|whenever|while|but|if|until|before|because|since|from|so) /i,
      1,
    )[0]!,
    title,
    body: ticket.sentences
      .map(span => span.text)
      .filter(text => !ASIDE.test(text))
      .join('\n'),
  };
  const scores = new Map<TaskCategory, number>();
  for (const source of Object.keys(texts) as (keyof typeof texts)[]) {
    const distinctTerms = new Map(
      findCategoryTerms(removeName(texts[source], reporter)).map(term => [
        term.key,
        term,
      ]),
    );
    for (const term of distinctTerms.values()) {
      const score = sourceWeights[source] * getTermWeight(term);
      scores.set(term.category, (scores.get(term.category) ?? 0) + score);
    }
  }
  const [category, score] = findBest(
    [...scores],
    ([candidate, total]) => total * (categoryFactors[candidate] ?? 1),
  ) ?? ['other', 0];
  return score > termWeights.weak ? category : 'other';
}
