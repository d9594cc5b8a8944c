import {
  findBest,
  findMatches,
  splitSpan,
  type Extracted,
  type Span,
  type SpanMatch,
} from '../span';
import { getFieldValues, type Ticket } from '../ticket/parseTicket';
import {
  EQUIPMENT_WORD,
  MEASURE_WORD,
  NUMBERED_ROOM_WORD,
  REFERENCE_WORD,
  ROOM_NOUN,
  ROOM_PURPOSE,
  STREET_WORD,
  UNIT_WORD,
} from '../vocabulary/locations';
import { MONTH, numberWords } from '../vocabulary/deadlines';
import { compilePattern } from '../vocabulary/terms';
import { scoreRequest } from './requestTerms';
import type { SiteUnits } from './siteUnits';

export const LOCATION_SEPARATOR = /[,;>›»()/:]| [-–—] |[–—]/;

const END = String.raw`(?![\w'’%°]|[/:.-]\d)`;
/** 4, 4B, 4-B, B-14, PH2, 12-304 and 2.14, but not an ordinal or a time. */
const IDENTIFIER = String.raw`(?:[a-z]{1,2}-?)?\d{1,5}(?:[-.]\d{1,4}|[a-z]\d{1,3})?(?!(?:st|nd|rd|th|am|pm)\b)(?:-?[a-z]{1,2}| [b-h](?= ?[,.]|$))?${END}`;
const LETTER_IDENTIFIER = String.raw`(?:ph-?[a-z]?|[b-hj-t]|a(?= ?[,.)]|$| (?:is|has)\b))(?![\w'’/-])`;
/** "four b", as a voicemail transcript spells it. */
const SPOKEN_IDENTIFIER = String.raw`(?<=(?:apartment|apt|unit|flat|number) )(?:${numberWords.join('|')})(?: [b-h]| a(?=[,.]))?(?![\w-]| (?:of|hundred|oh|${numberWords.join('|')})\b)`;
/** Has a digit and a letter, so it can be a unit without "unit" before it. */
const MIXED_IDENTIFIER = String.raw`(?:\d{1,4}-?[a-hjnrsw]|[a-h]-?\d{2,4})${END}`;

const WHOLE_IDENTIFIER = compilePattern`^(?:no\.? ?|# ?)?(?<value>${IDENTIFIER}|[a-z]|ph-?[a-z])\.?$`;
const LEADING_IDENTIFIER = compilePattern`^#? ?(?<value>${IDENTIFIER})`;
const AFTER_UNIT_WORD = compilePattern`\b(?<word>${UNIT_WORD}|${NUMBERED_ROOM_WORD})(?:\.? ?(?:number|no\b\.?|#)[ :]{0,2}|\.? (?:is |\()?(?=\d)|\.? |[.-]?(?=\d))(?<value>${IDENTIFIER}|${SPOKEN_IDENTIFIER}|${LETTER_IDENTIFIER})`;
const AFTER_NUMBER_SIGN = compilePattern`(?<!\b(?:building|bldg|floor|${ROOM_NOUN}) ?)# ?(?<value>${IDENTIFIER})`;
const WITHOUT_UNIT_WORD = [
  // "#302", but not "PO #302"
  compilePattern`(?<!\b(?:${REFERENCE_WORD}|${ROOM_NOUN}|room)\W{0,3})(?<!\w)# ?(?=\d{1,3}(?!\d)|[a-z])(?<value>${IDENTIFIER})`,
  // "from number 9"
  compilePattern`(?:\b(?:in|at|from|of) |\((?=n))(?:# ?|number |no\.? ?)(?<value>${IDENTIFIER})`,
  // "in 7C"
  compilePattern`(?:^|\b(?:in|at|from|for|of|to) |[(,@] ?|[-–—] )(?<value>${MIXED_IDENTIFIER})(?! \d+%)`,
  // "guest in 1512"
  compilePattern`\b(?:in|from|guest|tenant|resident) (?!(?:19|20)\d\d)(?<value>\d{2,4})${END}(?! (?:to \d|(?:\w+ ){1,2}${STREET_WORD}\b))`,
  // "204 has no heat"
  compilePattern`^(?<value>\d{2,4})(?= (?:${ROOM_NOUN}|has|needs|says|reports|called|is)\b)`,
];

const ROOM_SUFFIX = compilePattern`^ (?:\w+ )?(?:${ROOM_NOUN}|room|bath)$`;
const ZIP_CODE_OR_LEVEL = /^(?:\d{5}|l\d+$)/i;
const QUANTITY = compilePattern`^ ?${MEASURE_WORD}\b`;
const EQUIPMENT = compilePattern`(?<!\bno )\b${EQUIPMENT_WORD} $`;
const NAMED_ROOM = compilePattern`\b(?:${ROOM_PURPOSE}|parking|a) $`;
const NUMBERED_ROOM = compilePattern`^${NUMBERED_ROOM_WORD}$`;
const STREET_ADDRESS = compilePattern`\d (?:[\w.]{1,20} ){0,3}${STREET_WORD}\b`;
const OTHER_NUMBER_PREFIX = compilePattern`(?:\b(?:${REFERENCE_WORD}|${MONTH}|${UNIT_WORD}(?: to| as)?)\W{1,3}|[/:.$-])$`;
const OTHER_NUMBER_SUFFIX = compilePattern`^(?:[/:.-]\d|(?: \w+){1,2} ${STREET_WORD}\b)`;
const BUSINESS_ADDRESS =
  /\b(?:suite|ste|(?:business|industrial|trading|retail) (?:park|estate|centre))\b/i;
const OWN_UNIT_PREFIX =
  /\b(?:i['’]?m|i am|we['’]?re|we are|live|staying|my|our|into)(?: \w+)?,? (?:in |at )?$/i;
const OTHER_UNIT_PREFIX =
  /\b(?:neighbou?rs?(?: \w+)?|upstairs|(?:coming|comes|be|it['’]?s) from|near|next to|opposite|across from|not|keys? (?:is |are )?(?:with|at)(?: \w+)?|used to \w+|moved (?:out of|from))[ ,(]{1,2}(?:in |at )?$/i;

function isUnitMention({ groups, before, after }: SpanMatch): boolean {
  const word = groups.word?.toLowerCase() ?? '';
  if (QUANTITY.test(after)) {
    return false;
  }
  if (word === 'unit') {
    return !EQUIPMENT.test(before);
  }
  return !(
    (NUMBERED_ROOM.test(word) || word === 'lot') &&
    NAMED_ROOM.test(before)
  );
}

/** False for a quantity, a house or reference number, and part of a date or phone number. */
export function canBeUnit({ before, after }: SpanMatch): boolean {
  return (
    !QUANTITY.test(after) &&
    !OTHER_UNIT_PREFIX.test(before) &&
    !OTHER_NUMBER_PREFIX.test(before) &&
    !OTHER_NUMBER_SUFFIX.test(after)
  );
}

function findUnitMentions(spans: Span[], patterns: RegExp[]): Span[] {
  const mentions = patterns
    .flatMap(pattern => spans.flatMap(span => findMatches(span, pattern)))
    .filter(
      mention =>
        isUnitMention(mention) && !OTHER_UNIT_PREFIX.test(mention.before),
    );
  const best = findBest(
    mentions,
    ({ before, after, groups }) =>
      2 * Number(OWN_UNIT_PREFIX.test(before)) -
      2 * Number(/^ (?:above|upstairs|next door)\b/i.test(after)) -
      Number(NUMBERED_ROOM.test(groups.word ?? '')) / 2 +
      Number(groups.word !== undefined),
  );
  return best ? [best.span] : [];
}

/** A company's own address, in a letterhead or signature, is not where the work is. */
function isBusinessAddress({ text }: Span): boolean {
  return (
    BUSINESS_ADDRESS.test(text) &&
    (STREET_ADDRESS.test(text) || /park|estate/i.test(text)) &&
    scoreRequest(text) < 3
  );
}

function findIdentifierParts(value: Span): Span[] {
  return splitSpan(value, LOCATION_SEPARATOR)
    .flatMap(part => findMatches(part, WHOLE_IDENTIFIER))
    .map(match => match.span)
    .reverse();
}

function findLabelledUnits(value: Span, siteUnits: SiteUnits): Span[] {
  const leading = STREET_ADDRESS.test(value.text)
    ? []
    : findMatches(value, LEADING_IDENTIFIER);
  return [
    ...(siteUnits.findSpelling(value.text) ? [value] : []),
    ...findUnitMentions([value], [AFTER_UNIT_WORD, AFTER_NUMBER_SIGN]),
    ...findIdentifierParts(value),
    ...leading.filter(isUnitMention).map(match => match.span),
  ];
}

/** "Location: 4B - Kitchen", "Room: 412" and "Property: Oak Court / 12", but no house number or ZIP code. */
function findBareIdentifiers(ticket: Ticket): Span[] {
  const locations = getFieldValues(ticket, 'room', 'location');
  const addressParts = getFieldValues(ticket, 'address').flatMap(address =>
    findIdentifierParts(address).filter(part => part.start > address.start),
  );
  const leadingParts = locations
    .flatMap(value => findMatches(value, LEADING_IDENTIFIER))
    .filter(({ after }) => ROOM_SUFFIX.test(after));
  return [
    ...locations.flatMap(findIdentifierParts),
    ...addressParts,
    ...leadingParts.map(match => match.span),
  ].filter(({ text }) => /\d/.test(text) && !ZIP_CODE_OR_LEVEL.test(text));
}

function formatIdentifier(text: string): string {
  const words = text.toLowerCase().split(' ');
  return words
    .map(word =>
      numberWords.includes(word) ? numberWords.indexOf(word) : word,
    )
    .join('')
    .toUpperCase();
}

export function extractUnit(
  ticket: Ticket,
  siteUnits: SiteUnits,
): Extracted | null {
  const locations = getFieldValues(ticket, 'location', 'address', 'room');
  const sentences = ticket.sentences.filter(
    sentence => !isBusinessAddress(sentence),
  );
  const contactLines = [
    ...getFieldValues(ticket, 'occupant', 'reporter', 'sender'),
    ...ticket.signature.filter(line => !BUSINESS_ADDRESS.test(line.text)),
  ];
  const allPatterns = [AFTER_UNIT_WORD, ...WITHOUT_UNIT_WORD];

  const [span] = [
    ...getFieldValues(ticket, 'unit').flatMap(value =>
      findLabelledUnits(value, siteUnits),
    ),
    ...findUnitMentions(locations, [AFTER_UNIT_WORD, AFTER_NUMBER_SIGN]),
    ...findBareIdentifiers(ticket),
    ...findUnitMentions(sentences, allPatterns),
    ...findUnitMentions(contactLines, allPatterns),
    ...[...locations, ...sentences]
      .flatMap(text => siteUnits.findNamedUnits(text))
      .map(unit => unit.span),
  ];
  if (!span) {
    return null;
  }
  const identifier = formatIdentifier(span.text);
  return {
    value:
      siteUnits.findSpelling(span.text) ??
      siteUnits.findSpelling(identifier) ??
      identifier,
    span,
  };
}
