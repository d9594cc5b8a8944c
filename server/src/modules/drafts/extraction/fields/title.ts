import {
  findBest,
  removePrefix,
  sliceSpan,
  splitSpan,
  type Extracted,
  type Span,
} from '../span';
import { getFieldValues, type Ticket } from '../ticket/parseTicket';
import { genericHeadingWords } from '../vocabulary/boilerplate';
import { functionWords, isEnglishWord } from '../vocabulary/english';
import { NUMBERED_ROOM_WORD, UNIT_WORD } from '../vocabulary/locations';
import { GREETING, ORGANIZATION, REPORTING_VERB } from '../vocabulary/people';
import { compilePattern, splitWords } from '../vocabulary/terms';
import { DATE_EXPRESSION } from './dateExpression';
import { DEADLINE_PHRASE } from './dueDate';
import { formatSentenceCase } from './letterCase';
import { scoreRequest } from './requestTerms';

const MAX_TITLE_LENGTH = 90;
/** Only this much of a sentence is examined, which bounds the cost of the patterns below. */
const MAX_SENTENCE_LENGTH = 1000;

const UNIT = String.raw`(?:(?:${UNIT_WORD}|${NUMBERED_ROOM_WORD})\.? ?#?[a-z]?-?\d[\w-]{0,6}|#\d{1,4}[a-z]?|\d{1,3}[a-h])\b`;
const LEAD_IN = compilePattern`^(?:(?:
  (?:re|fwd?|urgent|fyi|issue|problem|subject|title|summary) ?[:!-]|\[[^\]]{1,30}\]|[a-z]{2,6}-\d{2,8}\b|${UNIT}(?! (?:is|has|needs))|
  (?:${GREETING}|um|uh|yeah|so|also|and|but|because|just|please|pls|plz|kindly|the|my|our|a|an|there (?:is|are)|there['’]?s|
  (?:can|could|would) (?:you|u|we|someone|somebody)|(?:i|we)(?: have|['’]ve)(?: got| noticed)?(?= an? | no )|i think|(?:i|we) noticed(?: that)?|
  .{0,60}?\b(?:to (?:let you know|report|mention|say|flag)|letting you know|calling (?:about|because)|heads up)(?: that)?|
  (?:\S{1,20} ){0,6}?(?=${REPORTING_VERB})(?:reports|is (?:reporting|complaining)|reported(?! by)|says|said|states|mentioned|(?:called|rang|complained) about)(?: that)?(?= .{12}))(?![\w/'’-])
  )[\s,:!.–—-]*){1,8}`;
const CLAUSE_SEPARATOR =
  /[,;:!?](?= )| [-–—] | (?=(?:but|because|so|can you|could you|can someone|please|pls|and (?:i|we))\b)/i;
const OMITTED_PHRASES = [
  DEADLINE_PHRASE,
  compilePattern`\b(?:since|on) ${DATE_EXPRESSION}`,
  compilePattern`\b(?:in|at|for) ${UNIT}(?!['’])`,
  /https?:\S+|\p{Extended_Pictographic}\ufe0f?/u,
].map(pattern => new RegExp(pattern, `${pattern.flags}g`));
const PLEASANTRY = compilePattern`^(?:${GREETING}[^,]{0,20}, )?(?:thanks|thank you|sorry|apologies|(?:i )?hope)\b(?!.*(?:\bbut\b|[,;]))`;
const COMPANY_NAME = compilePattern`\b${ORGANIZATION}\b|&|@|\.com\b`;
const TRADE_NAME =
  /^(?:plumbing|electrical|hvac|heating|appliances?|cleaning|pest control|general)(?: (?:issue|problem|request|repair))?$/i;

/** True for "New maintenance request #12" and for a company's or a trade's name. */
export function isGenericHeading(text: string): boolean {
  const score = scoreRequest(text);
  const hasContent = splitWords(text).some(
    word =>
      !genericHeadingWords.has(word) &&
      !functionWords.has(word) &&
      /^\p{L}{2,}$/u.test(word),
  );
  return (
    !hasContent ||
    TRADE_NAME.test(text) ||
    (score !== 3 && score !== 1 && COMPANY_NAME.test(text))
  );
}

/** Tells a phrase from a name, a brand or a stray word. Four words count as one in any language. */
function isPhrase(text: string): boolean {
  const words = splitWords(text).filter(
    word => word.length > 1 && !/\d/.test(word),
  );
  return (
    scoreRequest(text) > 0 ||
    words.length >= 4 ||
    (words.length >= 2 &&
      words.some(word => isEnglishWord(word) && !genericHeadingWords.has(word)))
  );
}

/** The clause that states the problem best, with the clauses after it that add to it. */
function selectClauses(sentence: Span): Span {
  const clauses = splitSpan(sentence, CLAUSE_SEPARATOR);
  const scores = clauses.map(clause =>
    isGenericHeading(clause.text) || PLEASANTRY.test(clause.text)
      ? 0
      : scoreRequest(clause.text),
  );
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
  const first =
    clauses[isTooLong ? Math.max(firstIndex, scores.indexOf(3)) : firstIndex]!;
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
  const findSentencesOf = (values: Span[]) => {
    const starts = new Set(values.map(value => value.start));
    return new Set(
      ticket.sentences.filter(sentence => starts.has(sentence.start)),
    );
  };
  const titles = findSentencesOf(getFieldValues(ticket, 'title'));
  const subjects = findSentencesOf(getFieldValues(ticket, 'subject'));
  const descriptions = findSentencesOf(getFieldValues(ticket, 'description'));

  const best = findBest(
    ticket.sentences.filter(
      sentence =>
        !isGenericHeading(sentence.text) &&
        (titles.has(sentence) || isPhrase(sentence.text)),
    ),
    sentence => {
      const score = scoreRequest(sentence.text);
      if (titles.has(sentence)) {
        return 10 + Math.min(score, 2);
      }
      if (subjects.has(sentence)) {
        return score >= 2 ? 5 : 1.7;
      }
      if (PLEASANTRY.test(sentence.text)) {
        return score / 3;
      }
      const isFullSentence = splitWords(sentence.text).length > 2;
      return (
        score +
        (descriptions.has(sentence) ? 1.2 : 0) +
        (isFullSentence ? 0.1 : 0) +
        (score === 2 && DEADLINE_PHRASE.test(sentence.text) ? 0.05 : 0)
      );
    },
  );
  if (!best) {
    return null;
  }
  const sentence = sliceSpan(best, 0, MAX_SENTENCE_LENGTH);
  const isHeading =
    (titles.has(best) || subjects.has(best)) &&
    best.text.length <= MAX_TITLE_LENGTH;
  const title = createTitle(isHeading ? sentence : selectClauses(sentence));
  return title.value === '' ? null : title;
}
