import { collectMentions, type SpanCandidate } from '../ranking/candidates';
import type { TicketFeatures } from '../ranking/ticketFeatures';
import {
  findMatches,
  splitSpan,
  type Extracted,
  type Span,
  type SpanMatch,
} from '../span';
import { getFieldValues, type Ticket } from '../ticket/parseTicket';
import { getShape } from '../ticket/tokenize';
import {
  CORRECTION_PREFIX,
  NEGATION_PREFIX,
  UNAFFECTED_SUFFIX,
} from '../vocabulary/corrections';
import { numberWords } from '../vocabulary/deadlines';
import * as cues from '../vocabulary/unitCues';
import { scoreRequest } from './requestTerms';
import type { SiteUnits } from './siteUnits';

const SITE_UNIT_BONUSES = { smallNumber: 0.5, other: 2.5 };

function isUnitMention({ groups, before, after }: SpanMatch): boolean {
  const word = groups.word?.toLowerCase() ?? '';
  if (cues.QUANTITY.test(after)) {
    return false;
  }
  if (word === 'unit') {
    return !cues.EQUIPMENT.test(before);
  }
  return !(
    (cues.NUMBERED_ROOM.test(word) || word === 'lot') &&
    cues.NAMED_ROOM.test(before)
  );
}

function isOtherUnit({ before, after }: SpanMatch): boolean {
  return (
    cues.OTHER_UNIT_PREFIX.test(before) ||
    NEGATION_PREFIX.test(before) ||
    UNAFFECTED_SUFFIX.test(after)
  );
}

/** False for a quantity, a house or reference number, and part of a date or phone number. */
export function canBeUnit(mention: SpanMatch): boolean {
  const { before, after } = mention;
  return (
    !cues.QUANTITY.test(after) &&
    !isOtherUnit(mention) &&
    !cues.OTHER_NUMBER_PREFIX.test(before) &&
    !cues.OTHER_NUMBER_SUFFIX.test(after)
  );
}

function findUnitMentions(spans: Span[], patterns: RegExp[]): Span[] {
  return spans
    .flatMap(span => patterns.flatMap(pattern => findMatches(span, pattern)))
    .filter(match => isUnitMention(match) && !isOtherUnit(match))
    .map(match => match.span);
}

/** A company's own address, in a letterhead or signature, is not where the work is. */
function isBusinessAddress({ text }: Span): boolean {
  return (
    cues.BUSINESS_ADDRESS.test(text) &&
    (cues.STREET_ADDRESS.test(text) || /park|estate/i.test(text)) &&
    scoreRequest(text) < 3
  );
}

function findIdentifierParts(value: Span): Span[] {
  return splitSpan(value, cues.LOCATION_SEPARATOR)
    .flatMap(part => findMatches(part, cues.WHOLE_IDENTIFIER))
    .map(match => match.span)
    .reverse();
}

function findLabelledUnits(value: Span): Span[] {
  const leading = cues.STREET_ADDRESS.test(value.text)
    ? []
    : findMatches(value, cues.LEADING_IDENTIFIER);
  return [
    ...findUnitMentions(
      [value],
      [cues.AFTER_UNIT_WORD, cues.AFTER_NUMBER_SIGN],
    ),
    ...findIdentifierParts(value),
    ...leading.filter(isUnitMention).map(match => match.span),
  ].slice(0, 1);
}

/** "Location: 4B - Kitchen", "Room: 412" and "Property: Oak Court / 12", but no house number or ZIP code. */
function findBareIdentifiers(ticket: Ticket): Span[] {
  const locations = getFieldValues(ticket, 'room', 'location');
  const addressParts = getFieldValues(ticket, 'address').flatMap(address =>
    findIdentifierParts(address).filter(part => part.start > address.start),
  );
  const leadingParts = locations
    .flatMap(value => findMatches(value, cues.LEADING_IDENTIFIER))
    .filter(({ after }) => cues.ROOM_SUFFIX.test(after));
  return [
    ...locations.flatMap(findIdentifierParts),
    ...addressParts,
    ...leadingParts.map(match => match.span),
  ].filter(({ text }) => /\d/.test(text) && !cues.ZIP_CODE_OR_LEVEL.test(text));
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

export function listUnitCandidates(
  ticketFeatures: TicketFeatures,
  title: Span | null,
): SpanCandidate[] {
  const { ticket } = ticketFeatures;
  const locations = getFieldValues(ticket, 'location', 'address', 'room');
  const sentences = ticket.sentences.filter(
    sentence => !isBusinessAddress(sentence),
  );
  const contactLines = [
    ...getFieldValues(ticket, 'occupant', 'reporter', 'sender'),
    ...ticket.signature.filter(line => !cues.BUSINESS_ADDRESS.test(line.text)),
  ];
  const identifiers = findMatches(
    { text: ticket.text, start: 0 },
    cues.ANY_IDENTIFIER,
  ).filter(({ span }) =>
    ticketFeatures
      .getTokens(span)
      .some(token => token.tokenClass === '<number>'),
  );
  const findIdentifiers = (isMatch: (match: SpanMatch) => boolean) =>
    identifiers.filter(isMatch).map(match => match.span);

  const spansByCue = {
    label: getFieldValues(ticket, 'unit').flatMap(findLabelledUnits),
    location: findUnitMentions(locations, [
      cues.AFTER_UNIT_WORD,
      cues.AFTER_NUMBER_SIGN,
    ]),
    locationPart: findBareIdentifiers(ticket),
    correction: findIdentifiers(({ before }) => CORRECTION_PREFIX.test(before)),
    unitWord: findUnitMentions(sentences, [cues.AFTER_UNIT_WORD]),
    contactLine: findUnitMentions(contactLines, [
      cues.AFTER_UNIT_WORD,
      ...cues.WITHOUT_UNIT_WORD,
    ]),
    phrase: findUnitMentions(sentences, cues.WITHOUT_UNIT_WORD),
    standalone: findUnitMentions(sentences, [cues.STANDALONE_IDENTIFIER]),
    own: findIdentifiers(({ before }) => cues.OWN_UNIT_PREFIX.test(before)),
    plausible: findIdentifiers(canBeUnit),
    other: findIdentifiers(
      match => isOtherUnit(match) || cues.STORED_ITEM_PREFIX.test(match.before),
    ),
    any: identifiers.map(match => match.span),
  };
  return collectMentions(spansByCue, ticketFeatures, title).map(
    ({ span, features }) => ({
      value: formatIdentifier(span.text),
      span,
      features: [
        ...features,
        `shape=${getShape(span.text)}`,
        `letters=${span.text.toLowerCase().replace(/\d+/g, '0')}`,
        `isRound=${/[05]$/.test(span.text)}`,
        `isFloorAndDoor=${/^\d{1,2}[01]\d$/.test(span.text)}`,
      ],
    }),
  );
}

/** "12" is a unit of many sites and often a quantity, so it gains less than "204" or "1A". */
export function favorSiteUnits(
  candidates: SpanCandidate[],
  siteUnits: SiteUnits,
): SpanCandidate[] {
  return candidates.map(candidate => {
    const kind = /^\d\d?$/.test(candidate.value) ? 'smallNumber' : 'other';
    return siteUnits.findSpelling(candidate.value)
      ? { ...candidate, bonus: SITE_UNIT_BONUSES[kind] }
      : candidate;
  });
}

/** A field whose whole value is one of the site's units needs no ranking: "Unit: Garden Cottage". */
export function findLabelledSiteUnit(
  ticket: Ticket,
  siteUnits: SiteUnits,
): Extracted | undefined {
  return getFieldValues(ticket, 'unit', 'location').flatMap(span => {
    const value = siteUnits.findSpelling(span.text);
    return value ? [{ value, span }] : [];
  })[0];
}

export function findMentionedSiteUnit(
  ticket: Ticket,
  siteUnits: SiteUnits,
): Extracted | undefined {
  return [
    ...getFieldValues(ticket, 'location', 'address', 'room'),
    ...ticket.sentences,
  ].flatMap(span => siteUnits.findNamedUnits(span))[0];
}
