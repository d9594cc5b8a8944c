import {
  findBest,
  findMatches,
  removePrefix,
  splitSpan,
  type Extracted,
  type Span,
  type SpanMatch,
} from '../span';
import { isPlaceholder } from '../ticket/classifyLabel';
import { getFieldValues, type Ticket } from '../ticket/parseTicket';
import {
  AMBIGUOUS_ROOM_NOUN,
  NUMBERED_ROOM_WORD,
  MEASURE_WORD,
  ROOM_MODIFIER,
  ROOM_NOUN,
  ROOM_PURPOSE,
  UNIT_WORD,
} from '../vocabulary/locations';
import { compilePattern, splitWords } from '../vocabulary/terms';
import { formatSentenceCase } from './letterCase';
import { scoreRequest } from './requestTerms';
import { LOCATION_SEPARATOR } from './unit';

const MAX_ROOM_WORD_COUNT = 4;

/** The "2" of "bedroom 2" or the "B" of "Hall B". */
const DESIGNATOR = String.raw`(?: (?:\d{1,2}[a-z]?(?! ${MEASURE_WORD}\b)|[b-h]|a(?= ?[,.;:)]|$| (?:is|has|by|for|before|needs|on|at|and|with)\b))(?![\w'’/-]|[:.]\d))`;
const ROOM = String.raw`(?:${ROOM_MODIFIER} ){0,2}(?:${ROOM_PURPOSE}[ -]room|${ROOM_NOUN}|(?<ambiguous>${AMBIGUOUS_ROOM_NOUN}))\b(?<designator>${DESIGNATOR})?`;

const ROOM_MENTION = compilePattern`\b${ROOM}`;
const ENDS_WITH_ROOM = compilePattern`\b(?:${ROOM}|[a-z]{3} (?:room|suite)|[a-z]room|bath|toilets)$|[a-z]{3} (?:room|suite)$`;
const UNIT_PREFIX = compilePattern`^(?:(?:${UNIT_WORD}|${NUMBERED_ROOM_WORD})\.? ?#?[a-z]?-?\d\S*|#?[a-z]?-?\d+[a-z]?(?= |$)|(?:in )?the\b)`;
const INSIDE_PREFIX = /\b(?:in|into|inside|on) (?:the |my |our |their )?$/i;
/** The room says where a person, pet or key is, or describes the home. */
const UNRELATED_PREFIX =
  /\b(?:(?:dog|cat|pets?|keys?|i|we)(?: (?:is|are|am|will be)|['’]ll be|['’]?m|['’]re)(?: \w+)? (?:in|at)|(?:left|leave|meet)(?: \w+){1,3} (?:in|at)|call|called|contact|\d|one|two|three)[ -](?:the |my |our )?$/i;
/** In "unit 2 bedroom", the number is not a count of bedrooms. */
const UNIT_NUMBER_PREFIX = /\d\d $|(?:unit|apt|flat|room|plot|#) ?\d $/i;
/** Other things that people enter under "Room". */
const NOT_A_ROOM =
  /\d|\b(?:floor|king|queen|double|twin|occupied|lawn|yard|garden|exterior|outside)\b/i;
const ROOM_COUNT = /^\d(?:\.5)? ?(?:bed|bath)(?:room)?s?$/i;
const OBJECT_NAME =
  /^(?:garage (?:door|remote|opener)|closet (?:door|rod)|lounge chair|kitchen (?:roll|towel)|(?:balcony|patio) door)/i;

function isRoomMention({ span, groups, before, after }: SpanMatch): boolean {
  if (
    (UNRELATED_PREFIX.test(before) && !UNIT_NUMBER_PREFIX.test(before)) ||
    OBJECT_NAME.test(span.text + after)
  ) {
    return false;
  }
  const isAlone = before === '' && /^(?:$| ?[:–—-])/.test(after);
  // "Front office" is more often a department than a room.
  const isQualified =
    span.text.length > (groups.ambiguous?.length ?? 0) &&
    !/office$/i.test(span.text);
  return (
    isQualified ||
    isAlone ||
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

export function extractRoom(
  ticket: Ticket,
  title: Span | null,
): Extracted | null {
  const locations = getFieldValues(ticket, 'room', 'location', 'unit');
  const roomParts = getFieldValues(ticket, 'room').flatMap(splitLocation);
  const sentence = findBest(
    ticket.sentences.filter(
      candidate => findRoomMentions([candidate]).length > 0,
    ),
    candidate =>
      isRoomName(candidate) && splitWords(candidate.text).length <= 3
        ? 2
        : Number(scoreRequest(candidate.text) >= 2),
  );
  const mentions = findRoomMentions(
    [title ?? [], sentence ?? [], ticket.sentences].flat(),
  );
  // "Bathroom leak" in the title may be "the master bathroom" in the description.
  const fullestMention = findBest(
    mentions.filter(mention =>
      mention.text.toLowerCase().includes(mentions[0]!.text.toLowerCase()),
    ),
    mention => mention.text.length,
  );

  const span = [
    ...locations.flatMap(splitLocation).filter(isRoomName),
    ...findRoomMentions(locations),
    ...roomParts.filter(
      ({ text }) => scoreRequest(text) < 3 && !NOT_A_ROOM.test(text),
    ),
    fullestMention,
  ][0];
  return span
    ? {
        value: formatSentenceCase(span.text).replace(
          /\b(?:\d*[a-z]|wc)$/i,
          designator => designator.toUpperCase(),
        ),
        span,
      }
    : null;
}
