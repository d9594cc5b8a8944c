import {
  findBest,
  removePrefix,
  sliceSpan,
  splitSpan,
  type Extracted,
  type Span,
} from '../span';
import type { Ticket } from '../ticket/parseTicket';
import { NUMBERED_ROOM_WORD, UNIT_WORD } from '../vocabulary/locations';
import { GREETING, REPORTING_VERB } from '../vocabulary/people';
import { compilePattern, splitWords } from '../vocabulary/terms';
import {
  INSTRUCTION,
  NO_FAULT,
  PLEASANTRY,
  PRAISE,
  PRONOUN_ONLY,
} from '../vocabulary/titleCues';
import { DATE_EXPRESSION } from './dateExpression';
import { DEADLINE_PHRASE } from './dueDate';
import { isGenericHeading, isPhrase } from './headings';
import { formatSentenceCase } from './letterCase';
import { rankSentence } from './rankSentence';
import { scoreRequest } from './requestTerms';

const MAX_TITLE_LENGTH = 90;
/** Only this much of a sentence is examined, which bounds the cost of the patterns below. */
const MAX_SENTENCE_LENGTH = 1000;

const UNIT = String.raw`(?:(?:${UNIT_WORD}|${NUMBERED_ROOM_WORD})\.? ?#?[a-z]?-?\d[\w-]{0,6}|#\d{1,4}[a-z]?|\d{1,3}[a-h])\b`;
/** What stands before the problem: "Re:", a ticket key, "Hi, could you", "Ann reports that". */
const LEAD_IN = compilePattern`^(?:(?:
  (?:re|fwd?|urgent|fyi|issue|problem|subject|title|summary) ?[:!-]|\[[^\]]{1,30}\]|[a-z]{2,6}-\d{2,8}\b|${UNIT}(?! (?:is|has|needs))|
  (?:${PRAISE.source}|${GREETING}|um|uh|yeah|so|also|and|but|because|just|please|pls|plz|kindly|the|my|our|a|an|there (?:is|are)|there['’]?s|
  (?:can|could|would) (?:you|u|we|someone|somebody)|(?:i|we)(?: have|['’]ve)(?: got| noticed)?(?= an? | no )|i think|(?:i|we) noticed(?: that)?|
  .{0,60}?\b(?:to (?:let you know|report|mention|say|flag)|letting you know|calling (?:about|because)|heads up)(?: that)?|
  (?!.{0,30}\b(?:sign|display|screen|label|panel|thermostat) .{0,30}says)(?:\S{1,20} ){0,6}?(?=${REPORTING_VERB})(?:reports|is (?:reporting|complaining)|reported(?! by)|says|said|states|mentioned|(?:called|rang|complained) about)(?: that)?(?= .{12}))(?![\w/'’-])
  )[\s,:!.–—-]*){1,8}`;
const CLAUSE_SEPARATOR =
  /[,;:!?](?= )| [-–—] | (?=(?:but|because|so|can you|could you|can someone|please|pls|and (?:i|we))\b)/i;
const OMITTED_PHRASES = [
  compilePattern`(?<!\b(?:is|are|was) )${DEADLINE_PHRASE.source}`,
  compilePattern`\b(?:since|on) ${DATE_EXPRESSION}`,
  compilePattern`\b(?:in|at|for) ${UNIT}(?!['’])`,
  /https?:\S+|\p{Extended_Pictographic}\ufe0f?/u,
].map(pattern => new RegExp(pattern, `${pattern.flags}g`));
function scoreClause({ text }: Span): number {
  if (isGenericHeading(text) || PLEASANTRY.test(text) || NO_FAULT.test(text)) {
    return 0;
  }
  const score = scoreRequest(text);
  return score === 2 && INSTRUCTION.test(text) ? 3 : score;
}

/** True for the second clause of "swap mattress, stained" and "the sign is old, take it down". */
function needsPreviousClause({ text }: Span, previousScore: number): boolean {
  return (
    PRONOUN_ONLY.test(text) ||
    (previousScore === 1 && splitWords(text).length <= 2)
  );
}

/** The clause that states the problem best, with the clauses after it that add to it. */
function selectClauses(sentence: Span): Span {
  const clauses = splitSpan(sentence, CLAUSE_SEPARATOR);
  const scores = clauses.map(scoreClause);
  const firstIndex = scores.findIndex(
    score => score >= Math.min(2, Math.max(...scores)),
  );
  if (Math.max(0, ...scores) === 0) {
    return sentence;
  }
  let lastIndex = Math.max(firstIndex, scores.indexOf(3));
  while ((scores[lastIndex + 1] ?? 0) >= (scores[lastIndex] === 3 ? 2 : 1)) {
    lastIndex++;
  }
  const end = clauses[lastIndex]!.start + clauses[lastIndex]!.text.length;
  const isTooLong = end - clauses[firstIndex]!.start > MAX_TITLE_LENGTH;
  const isFragment =
    firstIndex > 0 &&
    !scores.includes(3) &&
    needsPreviousClause(clauses[firstIndex]!, scores[firstIndex - 1]!);
  const first =
    clauses[
      isTooLong
        ? Math.max(firstIndex, scores.indexOf(3))
        : firstIndex - Number(isFragment)
    ]!;
  return sliceSpan(
    sentence,
    first.start - sentence.start,
    end - sentence.start,
  );
}

export function formatTitle(text: string): string {
  const words = text.split(/\s+/).filter(Boolean);
  let title = words.join(' ').replace(/ (?=[,.;!?])/g, '');
  if (title.length > MAX_TITLE_LENGTH) {
    title = `${title.slice(0, MAX_TITLE_LENGTH).replace(/ \S*$/, '')}…`;
  }
  return formatSentenceCase(
    title.replace(/^["“\s,:–—-]+|["”\s,.;:!?–—-]+$/g, ''),
  );
}

function createTitle(span: Span): Extracted {
  const trimmed = removePrefix(span, LEAD_IN);
  const content =
    scoreRequest(trimmed.text) >= Math.min(2, scoreRequest(span.text))
      ? trimmed
      : span;
  const text = OMITTED_PHRASES.reduce(
    (rest, phrase) => rest.replace(phrase, ''),
    content.text,
  );
  return { value: formatTitle(text), span: content };
}

export function extractTitle(ticket: Ticket): Extracted | null {
  const kindsByStart = new Map(
    ticket.fields.map(field => [field.value.start, field.kind]),
  );
  const getKind = (sentence: Span) => kindsByStart.get(sentence.start);
  const best = findBest(
    ticket.sentences.filter(
      sentence =>
        !isGenericHeading(sentence.text) &&
        (getKind(sentence) === 'title' || isPhrase(sentence.text)),
    ),
    sentence => rankSentence(sentence, getKind(sentence)),
  );
  if (!best) {
    return null;
  }
  const sentence = sliceSpan(best, 0, MAX_SENTENCE_LENGTH);
  const isHeading =
    (getKind(best) === 'title' || getKind(best) === 'subject') &&
    best.text.length <= MAX_TITLE_LENGTH;
  const title = createTitle(isHeading ? sentence : selectClauses(sentence));
  return title.value === '' ? null : title;
}
