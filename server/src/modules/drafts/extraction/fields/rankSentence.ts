import type { Span } from '../span';
import type { LabelKind } from '../vocabulary/labels';
import { splitWords } from '../vocabulary/terms';
import * as cues from '../vocabulary/titleCues';
import { DEADLINE_PHRASE } from './dueDate';
import {
  findCategoryTerms,
  hasOpenRequest,
  scoreRequest,
  termWeights,
} from './requestTerms';

const ranks = {
  title: 10,
  specificSubject: 5,
  politeRequest: 3,
  instruction: 2.5,
  aside: 1.8,
  vagueSubject: 1.7,
};
const bonuses = { description: 1.2, fullSentence: 0.1, deadline: 0.05 };

function lacksOwnObject(text: string): boolean {
  return (
    cues.PRONOUN_ONLY.test(text) &&
    findCategoryTerms(text).every(term => term.weight === termWeights.weak)
  );
}

function rankProse(text: string): number {
  const score = Math.min(scoreRequest(text), hasOpenRequest(text) ? 3 : 2);
  if (cues.ASIDE.test(text) || lacksOwnObject(text)) {
    return Math.min(score, ranks.aside);
  }
  if (score < 3 && cues.INSTRUCTION.test(text)) {
    return score === 2 && cues.POLITE_REQUEST.test(text)
      ? ranks.politeRequest
      : ranks.instruction;
  }
  return (
    score + (score === 2 && DEADLINE_PHRASE.test(text) ? bonuses.deadline : 0)
  );
}

/** `kind` is that of the label which the sentence follows. Plain sentences rank by `scoreRequest`, 0 to 3. */
export function rankSentence({ text }: Span, kind?: LabelKind): number {
  const score = scoreRequest(text);
  if (kind === 'title') {
    return ranks.title + Math.min(score, 2);
  }
  if (kind === 'subject') {
    return score >= 2 ? ranks.specificSubject : ranks.vagueSubject;
  }
  if (cues.PLEASANTRY.test(text)) {
    return score / 3;
  }
  return (
    rankProse(text) +
    (kind === 'description' ? bonuses.description : 0) +
    (splitWords(text).length > 2 ? bonuses.fullSentence : 0)
  );
}
