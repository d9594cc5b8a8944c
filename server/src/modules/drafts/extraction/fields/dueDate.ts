import {
  findMatches,
  type Extracted,
  type Span,
  type SpanMatch,
} from '../span';
import {
  getFieldValues,
  type Message,
  type Ticket,
} from '../ticket/parseTicket';
import { ACTION_TERMS } from '../vocabulary/categories';
import {
  DEADLINE_CUE,
  REQUEST_CUE,
  UNRELATED_DATE_CUE,
} from '../vocabulary/deadlines';
import { buildAlternation, compilePattern } from '../vocabulary/terms';
import {
  DATE_EXPRESSION,
  inferDateOrder,
  parseDateExpression,
  type DateContext,
} from './dateExpression';

const TIME_OF_DAY = String.raw`(?:\d{1,2}(?:[:.]\d\d)? ?[ap]\.?m\.?|\d{1,2}:\d\d|[012]\d[03]0(?: ?hrs)?|noon|midday|midnight|lunchtime|first thing|eod|cob|(?:the )?end of (?:the )?day|close of (?:business|play)|(?:the )?(?:morning|evening) of)`;
const DATE = `(?<value>${DATE_EXPRESSION})`;

const ANY_DATE = compilePattern`(?:${TIME_OF_DAY},? (?:on )?)?\b${DATE}`;
/** "by 5pm on Friday". A title omits this phrase. */
export const DEADLINE_PHRASE = compilePattern`\b(?:(?:on or )?(?<cue>${DEADLINE_CUE})(?: (?:is|of|now|for this)){0,3}[ :–—-]{0,3}(?:${TIME_OF_DAY},? )?(?:on )?|(?=within |in the next ))${DATE}(?:,? (?:at )?${TIME_OF_DAY})?`;
const BEFORE_EVENT = compilePattern`\b(?:before|ahead of|prior to|in time for) (?:[\w'’-]{1,15} ){1,5}?\(?${DATE}`;
const TRAILING_CUE = compilePattern`\b${DATE},? (?:at the (?:very )?latest|latest|(?:is the )?deadline|(?:is|would be) (?:fine|great|ideal))\b`;
const REQUESTED_DAY = compilePattern`\b${DATE}(?!['’]s)`;

const REQUEST = compilePattern`\b${REQUEST_CUE}\b`;
const IMPERATIVE = compilePattern`^ ?(?:${buildAlternation(ACTION_TERMS)}|call|get|sort) (?:$|(?:the|a|an|it|all|before)\b)`;
const UNRELATED = compilePattern`\b${UNRELATED_DATE_CUE}\b`;
const CLAUSE_BOUNDARY =
  /[,;]| [-–—] |\b(?:but|so|and|because|as)\b|(?=\b(?:please|pls)\b)/i;
/** Overrides even a labelled due date. */
const RESCHEDULING = /^(?:moved|push|extended|postponed|brought)/i;
const CORRECTION =
  /\b(?:actually|instead|now|make (?:it|that)|moved|pushed|extended|correction)\b/i;

function getClauseBefore({ before }: SpanMatch): string {
  return before.split(CLAUSE_BOUNDARY).at(-1)!;
}

function isAboutWork(match: SpanMatch): boolean {
  const clause = getClauseBefore(match);
  // "Please pay the invoice by Friday" is itself the work.
  return (
    /^\W*(?:please|pls) (?:pay|send)/i.test(clause) ||
    !(
      UNRELATED.test(clause) ||
      /\b(?:not|was|stopped|came|dropped) $/i.test(clause)
    )
  );
}

function isRequestedDay(match: SpanMatch): boolean {
  const clause = getClauseBefore(match);
  const isRequested =
    REQUEST.test(clause) ||
    IMPERATIVE.test(clause) ||
    /^ (?:please|pls|if possible)\b/i.test(match.after);
  return (
    isRequested &&
    !/\b(?:from|after|until|till|last|of|every|the|dated|except|this) $/i.test(
      clause,
    ) &&
    !/^(?:sat|sun|wed|mon)$/i.test(match.span.text)
  );
}

function findDeadlines(message: Message): Span[] {
  const findAll = (pattern: RegExp) =>
    message.sentences
      .flatMap(sentence => findMatches(sentence, pattern))
      .filter(isAboutWork);
  const explicit = findAll(DEADLINE_PHRASE);
  return [
    ...explicit
      .filter(({ groups }) => RESCHEDULING.test(groups.cue ?? ''))
      .reverse(),
    ...getFieldValues(message, 'dueDate').flatMap(value =>
      findMatches(value, ANY_DATE),
    ),
    ...explicit
      .filter(({ before, after }) => CORRECTION.test(before + after))
      .reverse(),
    ...explicit,
    ...findAll(TRAILING_CUE),
    ...findAll(BEFORE_EVENT),
    ...findAll(REQUESTED_DAY).filter(isRequestedDay),
  ].map(match => match.span);
}

/** The newest message that names a deadline decides. */
export function extractDueDate(
  ticket: Ticket,
  context: DateContext,
): Extracted | null {
  const [span] = ticket.messages.toReversed().flatMap(findDeadlines);
  const dateOrder = inferDateOrder(ticket.text) ?? context.dateOrder;
  const value =
    span && parseDateExpression(span.text, { ...context, dateOrder });
  return value ? { value, span } : null;
}

/** Coming days that a sentence names without tying them to something other than the work. */
export function findPossibleDueDates(
  ticket: Ticket,
  context: DateContext,
): Extracted[] {
  return ticket.sentences
    .flatMap(sentence => findMatches(sentence, REQUESTED_DAY))
    .filter(match => isAboutWork(match) && /\b(?:for|on) $/i.test(match.before))
    .flatMap(({ span }) => {
      const value = parseDateExpression(span.text, context);
      return value && value > context.today ? [{ value, span }] : [];
    });
}
