import { collectMentions, type SpanCandidate } from '../ranking/candidates';
import type { TicketFeatures } from '../ranking/ticketFeatures';
import {
  findMatches,
  type Extracted,
  type Span,
  type SpanMatch,
} from '../span';
import { getFieldValues, type Ticket } from '../ticket/parseTicket';
import { ACTION_TERMS } from '../vocabulary/requestWords';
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
import { isDateLookalike } from './isDateLookalike';

const TIME_OF_DAY = String.raw`(?:\d{1,2}(?:[:.]\d\d)? ?[ap]\.?m\.?|\d{1,2}:\d\d|[012]\d[03]0(?: ?hrs)?|noon|midday|midnight|lunchtime|first thing|eod|cob|(?:the )?end of (?:the )?day|close of (?:business|play)|(?:the )?(?:morning|evening) of)`;
const DATE = `(?<value>${DATE_EXPRESSION})`;

const ANY_DATE = compilePattern`(?:${TIME_OF_DAY},? (?:on )?)?\b${DATE}`;
/** "by 5pm on Friday". A title omits this phrase. */
export const DEADLINE_PHRASE = compilePattern`\b(?:(?:on or )?(?<cue>${DEADLINE_CUE})(?: (?:is|of|now|for this)){0,3}[ :–—-]{0,3}(?:${TIME_OF_DAY},? )?(?:on )?|(?=within |in the next ))${DATE}(?:,? (?:at )?${TIME_OF_DAY})?`;
const BEFORE_EVENT = compilePattern`\b(?:before|ahead of|prior to|in time for) (?:[\w'’-]{1,15} ){1,5}?\(?${DATE}`;
export const TRAILING_CUE = compilePattern`\b${DATE},? (?:at the (?:very )?latest|latest|(?:is the )?deadline|(?:is|would be) (?:fine|great|ideal))\b`;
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

function findDatesByCue(ticket: Ticket): Record<string, Span[]> {
  const findInSentences = (pattern: RegExp) =>
    ticket.messages
      .toReversed()
      .flatMap(message => message.sentences)
      .flatMap(sentence => findMatches(sentence, pattern))
      .filter(isAboutWork);
  const deadlines = findInSentences(DEADLINE_PHRASE);
  const cuedMatches = {
    rescheduling: deadlines
      .filter(({ groups }) => RESCHEDULING.test(groups.cue ?? ''))
      .reverse(),
    label: getFieldValues(ticket, 'dueDate').flatMap(value =>
      findMatches(value, ANY_DATE).slice(0, 1),
    ),
    correction: deadlines
      .filter(({ before, after }) => CORRECTION.test(before + after))
      .reverse(),
    deadline: deadlines,
    trailingCue: findInSentences(TRAILING_CUE),
    beforeEvent: findInSentences(BEFORE_EVENT),
  };
  const cuedStarts = new Set(
    Object.values(cuedMatches).flatMap(matches =>
      matches.map(({ span }) => span.start),
    ),
  );
  const isDate = ({ span }: SpanMatch) =>
    cuedStarts.has(span.start) || !isDateLookalike(span, ticket.text);
  const days = findInSentences(REQUESTED_DAY).filter(isDate);
  const matchesByCue = {
    ...cuedMatches,
    requested: days.filter(isRequestedDay),
    aboutWork: days,
    any: findMatches({ text: ticket.text, start: 0 }, ANY_DATE).filter(isDate),
  };
  return Object.fromEntries(
    Object.entries(matchesByCue).map(([cue, matches]) => [
      cue,
      matches.map(match => match.span),
    ]),
  );
}

export function getTicketDateContext(
  ticket: Ticket,
  { today, dateOrder }: DateContext,
): DateContext {
  return { today, dateOrder: inferDateOrder(ticket.text) ?? dateOrder };
}

export function listDueDateCandidates(
  ticketFeatures: TicketFeatures,
  title: Span | null,
  siteContext: DateContext,
): SpanCandidate[] {
  const { ticket } = ticketFeatures;
  const { today } = siteContext;
  const context = getTicketDateContext(ticket, siteContext);
  const dates = collectMentions(
    findDatesByCue(ticket),
    ticketFeatures,
    title,
  ).flatMap(mention => {
    const value = parseDateExpression(mention.span.text, context);
    return value ? [{ ...mention, value }] : [];
  });
  return dates.map(date => ({
    ...date,
    features: [
      ...date.features,
      `againstToday=${date.value.localeCompare(today)}`,
      `hasLaterDate=${dates.some(({ value }) => value > date.value)}`,
      `hasSoonerDate=${dates.some(({ value }) => value > today && value < date.value)}`,
    ],
  }));
}

/** Coming days that a sentence names without tying them to something other than the work. */
export function findPossibleDueDates(
  ticket: Ticket,
  context: DateContext,
): Extracted[] {
  return ticket.sentences
    .flatMap(sentence => findMatches(sentence, REQUESTED_DAY))
    .filter(match => isAboutWork(match) && /\b(?:for|on) $/i.test(match.before))
    .filter(({ span }) => !isDateLookalike(span, ticket.text))
    .flatMap(({ span }) => {
      const value = parseDateExpression(span.text, context);
      return value && value > context.today ? [{ value, span }] : [];
    });
}
