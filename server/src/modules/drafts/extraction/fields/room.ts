import {
  collectMentions,
  listFlags,
  type SpanCandidate,
} from '../ranking/candidates';
import type { TicketFeatures } from '../ranking/ticketFeatures';
import {
  findMatches,
  removePrefix,
  splitSpan,
  type Span,
  type SpanMatch,
} from '../span';
import { isPlaceholder } from '../ticket/classifyLabel';
import { getFieldValues } from '../ticket/parseTicket';
import {
  CORRECTION_PREFIX,
  NEGATION_PREFIX,
  UNAFFECTED_SUFFIX,
} from '../vocabulary/corrections';
import { MONTH } from '../vocabulary/deadlines';
import { functionWords } from '../vocabulary/english';
import {
  AMBIGUOUS_ROOM_NOUN,
  NUMBERED_ROOM_WORD,
  MEASURE_WORD,
  ROOM_MODIFIER,
  ROOM_NON_NAME,
  ROOM_NOUN,
  ROOM_PURPOSE,
  SPACE_NOUN,
  UNIT_WORD,
} from '../vocabulary/locations';
import { compilePattern, splitWords } from '../vocabulary/terms';
import { LOCATION_SEPARATOR } from '../vocabulary/unitCues';
import { formatSentenceCase } from './letterCase';
import { findCategoryTerms, scoreRequest, termWeights } from './requestTerms';

const MAX_ROOM_WORD_COUNT = 4;
const FIXTURE_CATEGORIES = ['plumbing', 'electrical', 'hvac'];

/** After a number, makes it a day: "hallway 20 Jan", but not "bedroom 2 Jan 20" or "bedroom 2 may leak". */
const MONTH_AFTER_DAY = String.raw`(?!may [a-z])${MONTH}\b(?!\.? \d{1,2}(?!\d|[:.]\d| ?[ap]m\b))`;
/** The "2" of "bedroom 2" or the "B" of "Hall B". */
const DESIGNATOR = String.raw`(?: (?:\d{1,2}[a-z]?(?! (?:${MEASURE_WORD}\b|${MONTH_AFTER_DAY}))|[b-h]|a(?= ?[,.;:)]|$| (?:is|has|by|for|before|needs|on|at|and|with)\b))(?![\w'’/-]|[:.]\d))`;
const ROOM = String.raw`(?:${ROOM_MODIFIER} ){0,2}(?:${ROOM_PURPOSE}[ -]room|${ROOM_NOUN}|(?<ambiguous>${AMBIGUOUS_ROOM_NOUN}))\b(?<designator>${DESIGNATOR})?`;

const ROOM_MENTION = compilePattern`\b${ROOM}`;
const NAMED_ROOM = compilePattern`(?:\b(?:in|into|for|to) the |^(?=\w+ \w+$))(?!${ROOM_NON_NAME} )(?<value>(?<name>[a-z]{3,15}) (?:room|hall|suite))\b(?! #?\d)`;
const ENDS_WITH_ROOM = compilePattern`\b(?:${ROOM}|[a-z]{3} (?:room|suite)|[a-z]room|bath|toilets)$|[a-z]{3} (?:room|suite)$`;
/** Each run of up to three words that ends as the name of a room does. */
const ROOM_PHRASES = [0, 1, 2].map(
  wordCount =>
    compilePattern`(?<![\w'’-])(?=(?<value>(?:[\w'’-]{1,20} ){${String(wordCount)}}(?:${ROOM_NOUN}|${AMBIGUOUS_ROOM_NOUN}|${SPACE_NOUN})\b${DESIGNATOR}?))`,
);
const UNIT_PREFIX = compilePattern`^(?:(?:${UNIT_WORD}|${NUMBERED_ROOM_WORD})\.? ?#?[a-z]?-?\d\S*|#?[a-z]?-?\d+[a-z]?(?= |$)|(?:in )?the\b)`;
const INSIDE_PREFIX =
  /\b(?:in|into|inside|on|clean|wash|sweep|mop|vacuum|(?:re)?paint) (?:the |my |our |their |his |her )?$/i;
/** The room says where a person, pet or key is, or describes the home. */
const UNRELATED_PREFIX =
  /\b(?:(?:dog|cat|pets?|keys?|i|we)(?: (?:is|are|am|will be)|['’]ll be|['’]?m|['’]re)(?: \w+)? (?:in|at)|(?:meet(?: \w+){1,3}|(?:left|leave)(?: \w+){0,2} (?:it|them|keys?|note)) (?:in|at)|call|called|contact|\d|one|two|three)[ -](?:the |my |our )?$/i;
/** In "unit 2 bedroom", the number is not a count of bedrooms. */
const UNIT_NUMBER_PREFIX = compilePattern`\d\d $|(?:${UNIT_WORD}|room|level|floor|#) ?\d $`;
/** Other things that people enter under "Room". */
const NOT_A_ROOM =
  /\d|\b(?:floor|king|queen|double|twin|occupied|lawn|yard|garden|exterior|outside)\b/i;
const DEPARTMENT_NAME = /^(?:front|main) office$/i;
const ROOM_COUNT = /^\d(?:\.5)? ?(?:bed|bath)(?:room)?s?$/i;
const OBJECT_NAME =
  /^(?:garage (?:door|remote|opener)|closet (?:door|rod|bolt|flange|auger)|pantry moth|lounge chair|kitchen (?:roll|towel|bag|aid\b)|(?:balcony|patio) door)/i;

/** "The porch light" */
function isBeforeFixture(before: string, after: string): boolean {
  const nextWord = /^ ([a-z]+)/i.exec(after)?.[1] ?? '';
  return (
    /(?:^|\b(?:the|my|our) )$/i.test(before) &&
    findCategoryTerms(nextWord).some(
      ({ category, weight }) =>
        weight > termWeights.weak && FIXTURE_CATEGORIES.includes(category),
    )
  );
}

function isRoomMention({ span, groups, before, after }: SpanMatch): boolean {
  if (
    (UNRELATED_PREFIX.test(before) && !UNIT_NUMBER_PREFIX.test(before)) ||
    NEGATION_PREFIX.test(before) ||
    UNAFFECTED_SUFFIX.test(after) ||
    OBJECT_NAME.test(span.text + after)
  ) {
    return false;
  }
  const isAlone =
    before === '' &&
    !DEPARTMENT_NAME.test(span.text) &&
    /^(?:$| ?[:–—-])/.test(after);
  // "Front office" is more often a department than a room.
  const isQualified =
    span.text.length > (groups.ambiguous?.length ?? 0) &&
    !/office$/i.test(span.text);
  return (
    isQualified ||
    isAlone ||
    isBeforeFixture(before, after) ||
    (INSIDE_PREFIX.test(before) && !/^ room/i.test(after))
  );
}

function splitLocation(value: Span): Span[] {
  return splitSpan(value, LOCATION_SEPARATOR)
    .filter(({ text }) => !ROOM_COUNT.test(text))
    .map(part => removePrefix(part, UNIT_PREFIX))
    .filter(
      ({ text }) =>
        /\p{L}{2}/u.test(text) &&
        !isPlaceholder(text) &&
        splitWords(text).length <= MAX_ROOM_WORD_COUNT,
    );
}

function isRoomName({ text }: Span): boolean {
  return (
    ENDS_WITH_ROOM.test(text) &&
    !/\b(?:in|by|near|outside|behind|of|at|to|guest room)\b/i.test(text)
  );
}

function findRoomMentions(spans: Span[]): Span[] {
  return spans
    .flatMap(span => findMatches(span, ROOM_MENTION))
    .filter(isRoomMention)
    .map(match => match.span);
}

/** A venue's own name for a room: "the Harbor Room", "Cedar Hall". */
function findNamedRooms(sentences: Span[]): Span[] {
  return sentences
    .flatMap(sentence => findMatches(sentence, NAMED_ROOM))
    .filter(
      ({ groups: { name = '' } }) =>
        !functionWords.has(name.toLowerCase()) && scoreRequest(name) === 0,
    )
    .map(match => match.span);
}

function formatRoom(text: string): string {
  return formatSentenceCase(text).replace(/\b(?:\d*[a-z]|wc)$/i, designator =>
    designator.toUpperCase(),
  );
}

/** "Bathroom" in the title may be "master bathroom" in the description. */
function isPartOf(part: Span, whole: Span): boolean {
  return (
    part.text.length < whole.text.length &&
    whole.text.toLowerCase().includes(part.text.toLowerCase())
  );
}

export function listRoomCandidates(
  ticketFeatures: TicketFeatures,
  title: Span | null,
): SpanCandidate[] {
  const { ticket } = ticketFeatures;
  const wholeText = { text: ticket.text, start: 0 };
  const locations = getFieldValues(ticket, 'room', 'location', 'unit');
  const locationParts = locations.flatMap(splitLocation);
  const knownRooms = findMatches(wholeText, ROOM_MENTION);
  const mentions = findRoomMentions(ticket.sentences);
  const spansByCue = {
    labelledName: locationParts.filter(isRoomName),
    labelledMention: findRoomMentions(locations),
    label: getFieldValues(ticket, 'room')
      .flatMap(splitLocation)
      .filter(({ text }) => scoreRequest(text) < 3 && !NOT_A_ROOM.test(text)),
    correction: knownRooms
      .filter(({ before }) => CORRECTION_PREFIX.test(before))
      .map(match => match.span),
    title: findRoomMentions(title ? [title] : []),
    mention: mentions,
    named: findNamedRooms(ticket.sentences),
    known: knownRooms.map(match => match.span),
    locationPart: locationParts,
    any: ROOM_PHRASES.flatMap(pattern => findMatches(wholeText, pattern))
      .map(match => match.span)
      .filter(
        ({ text }) =>
          !splitWords(text)
            .slice(0, -1)
            .some(word => functionWords.has(word) || word === 'floor'),
      ),
  };
  return collectMentions(spansByCue, ticketFeatures, title).map(
    ({ span, features }) => {
      const tokens = ticketFeatures.getTokens(span);
      return {
        value: formatRoom(span.text),
        span,
        features: [
          ...features,
          `classes=${tokens.map(token => token.tokenClass).join(' ')}`,
          `lastWord=${tokens.at(-1)?.text}`,
          `text=${tokens.map(token => token.text).join(' ')}`,
          ...tokens
            .slice(0, -1)
            .flatMap(token => [
              `modifier=${token.text}`,
              `modifier=${token.tokenClass}`,
            ]),
          ...listFlags({
            isPartOfMention: mentions.some(other => isPartOf(span, other)),
            extendsMention: mentions.some(other => isPartOf(other, span)),
            isNotARoom: NOT_A_ROOM.test(span.text),
          }),
        ],
      };
    },
  );
}
