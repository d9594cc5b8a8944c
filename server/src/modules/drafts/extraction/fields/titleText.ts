import {
  removePrefix,
  sliceSpan,
  splitSpan,
  type Extracted,
  type Span,
} from '../span';
import { functionWords } from '../vocabulary/english';
import { NUMBERED_ROOM_WORD, UNIT_WORD } from '../vocabulary/locations';
import {
  GREETING,
  RAISED_VERB,
  REPORTING_VERB,
  SIGN_OFF,
} from '../vocabulary/people';
import { compilePattern, splitWords } from '../vocabulary/terms';
import { PRAISE } from '../vocabulary/titleCues';
import { DATE_COMMA, DATE_EXPRESSION } from './dateExpression';
import { DEADLINE_PHRASE, TRAILING_CUE } from './dueDate';
import { isDateLookalike } from './isDateLookalike';
import { formatSentenceCase } from './letterCase';
import { parseWholeName } from './personName';
import { scoreRequest, stemWord } from './requestTerms';

const MAX_TITLE_LENGTH = 90;
/** Only this much of a sentence is examined, which bounds the cost of the patterns below. */
const MAX_SENTENCE_LENGTH = 1000;
const MAX_CLAUSE_COUNT = 4;

const UNIT = String.raw`(?:(?:${UNIT_WORD}|${NUMBERED_ROOM_WORD})\.? ?#?[a-z]?-?\d[\w-]{0,6}|#\d{1,4}[a-z]?|\d{1,3}[a-h])\b`;
/** What stands before the problem: "Re:", a ticket key, "Hi, could you", "Ann reports that". */
const LEAD_IN = compilePattern`^(?:(?:
  (?:re|fwd?|urgent|fyi|issue|problem|subject|title|summary) ?[:!-]|\[[^\]]{1,30}\]|[a-z]{2,6}-\d{2,8}\b|${UNIT}(?! (?:is|has|needs))|${DATE_EXPRESSION}(?=,)|
  (?:${PRAISE.source}|${GREETING}|um|uh|yeah|so|also|and|but|because|just|please|pls|plz|kindly|the|my|our|a|an|there (?:is|are)|there['’]?s|
  (?:can|could|would) (?:you|u|we|someone|somebody)|(?:i|we)(?: have|['’]ve)(?: got| noticed)?(?= an? | no )|i think|(?:i|we) noticed(?: that)?|
  .{0,60}?\b(?:to (?:let you know|report|mention|say|flag)|letting you know|calling (?:about|because)|heads up)(?: that)?|
  (?!.{0,30}\b(?:sign|display|screen|label|panel|thermostat) .{0,30}says)(?:\S{1,20} ){0,6}?(?=${REPORTING_VERB})(?:reports|is (?:reporting|complaining)|reported(?! by)|says|said|states|mentioned|(?:called|rang|complained) about)(?: that)?(?= .{12}))(?![\w/'’-])
  )[\s,:!.–—-]*){1,8}`;
const CLAUSE_SEPARATOR = compilePattern`(?!${DATE_COMMA})[,;:!?](?= )| [-–—/] | (?=(?:but|because|so|can you|could you|can someone|please|pls|and|which|when|since|if|that)\b)`;
const METADATA_CLAUSE = compilePattern`^(?:${SIGN_OFF}|${UNIT}|\d{1,4}|please|pls|asap|(?:due )?${DATE_EXPRESSION})\W{0,3}$`;
const ATTRIBUTION = compilePattern`^(?:per|from|${RAISED_VERB} by|${SIGN_OFF}) | ${REPORTING_VERB}$`;
const OMITTED_PHRASES = [
  compilePattern`(?<!\b(?:is|are|was) )${DEADLINE_PHRASE.source}`,
  TRAILING_CUE,
  compilePattern`\b(?:in|at|for) ${UNIT}(?!['’])`,
  /https?:\S+|\p{Extended_Pictographic}\ufe0f?/u,
].map(pattern => new RegExp(pattern, `${pattern.flags}g`));
const DAY_PHRASE = new RegExp(`\\b(since |on )(${DATE_EXPRESSION})`, 'gi');

/** Removes "since Monday" and "on 1/20", but keeps "on 3/4 pipe". */
function removeDayPhrases(text: string): string {
  return text.replace(
    DAY_PHRASE,
    (phrase, prefix: string, date: string, offset: number) =>
      isDateLookalike({ text: date, start: offset + prefix.length }, text)
        ? phrase
        : '',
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

export function createTitle(source: Span): Extracted {
  const span = sliceSpan(source, 0, MAX_SENTENCE_LENGTH);
  const trimmed = removePrefix(span, LEAD_IN);
  const content =
    scoreRequest(trimmed.text) >= Math.min(2, scoreRequest(span.text))
      ? trimmed
      : span;
  const text = OMITTED_PHRASES.reduce(
    (rest, phrase) => rest.replace(phrase, ''),
    content.text,
  );
  return { value: formatTitle(removeDayPhrases(text)), span: content };
}

/** True for "Maria Lopez", "Tom called", "thanks" and "unit 4B". */
function isMetadataClause(clause: Span): boolean {
  const text = clause.text.replace(ATTRIBUTION, '');
  return (
    METADATA_CLAUSE.test(text) ||
    (scoreRequest(text) === 0 && parseWholeName({ ...clause, text }) !== null)
  );
}

/** The runs of consecutive clauses of `sentence` that could be a title. */
export function listClauseRuns(sentence: Span): Span[] {
  const clauses = splitSpan(
    sliceSpan(sentence, 0, MAX_SENTENCE_LENGTH),
    CLAUSE_SEPARATOR,
  );
  const contentClauses =
    clauses.length > 1
      ? clauses.filter(clause => !isMetadataClause(clause))
      : clauses;
  return contentClauses.flatMap((first, index) =>
    contentClauses
      .slice(index, index + MAX_CLAUSE_COUNT)
      .filter(last => last.start - first.start < MAX_TITLE_LENGTH)
      .map(last =>
        sliceSpan(
          sentence,
          first.start - sentence.start,
          last.start + last.text.length - sentence.start,
        ),
      ),
  );
}

export function listTopicWords(text: string): string[] {
  return splitWords(text)
    .filter(word => !functionWords.has(word) && !/\d/.test(word))
    .map(stemWord);
}

/** The share of the topic words of `other` that `title` has. */
export function measureTitleCoverage(title: string, other: string): number {
  const words = listTopicWords(title);
  const otherWords = listTopicWords(other);
  const missingCount = otherWords.filter(word => !words.includes(word)).length;
  return 1 - missingCount / Math.max(1, otherWords.length);
}
