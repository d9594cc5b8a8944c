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
  CORRECTION_PREFIX,
  NEGATION_PREFIX,
  UNAFFECTED_SUFFIX,
} from '../vocabulary/corrections';
import { numberWords } from '../vocabulary/deadlines';
import { INSTRUCTION } from '../vocabulary/titleCues';
import * as cues from '../vocabulary/unitCues';
import { scoreRequest } from './requestTerms';
import type { SiteUnits } from './siteUnits';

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

function scoreMention({ before, after, groups }: SpanMatch): number {
  return (
    4 * Number(CORRECTION_PREFIX.test(before)) +
    2 * Number(cues.OWN_UNIT_PREFIX.test(before)) -
    2 * Number(/^ (?:above|upstairs|next door)\b/i.test(after)) -
    Number(cues.STORED_ITEM_PREFIX.test(before)) -
    Number(cues.NUMBERED_ROOM.test(groups.word ?? '')) / 2 +
    Number(groups.word !== undefined)
  );
}

function findUnitMentions(spans: Span[], patterns: RegExp[]): Span[] {
  // Between equal mentions, the one in the sentence that states the problem wins.
  const sentenceBonuses = spans.map(
    ({ text }) => (scoreRequest(text) + Number(INSTRUCTION.test(text))) / 10,
  );
  const mentions = patterns.flatMap(pattern =>
    spans.flatMap((span, index) =>
      findMatches(span, pattern)
        .filter(match => isUnitMention(match) && !isOtherUnit(match))
        .map(match => ({
          span: match.span,
          score: scoreMention(match) + sentenceBonuses[index]!,
        })),
    ),
  );
  const best = findBest(mentions, mention => mention.score);
  return best ? [best.span] : [];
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

function findLabelledUnits(value: Span, siteUnits: SiteUnits): Span[] {
  const leading = cues.STREET_ADDRESS.test(value.text)
    ? []
    : findMatches(value, cues.LEADING_IDENTIFIER);
  return [
    ...(siteUnits.findSpelling(value.text) ? [value] : []),
    ...findUnitMentions(
      [value],
      [cues.AFTER_UNIT_WORD, cues.AFTER_NUMBER_SIGN],
    ),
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
    .flatMap(value => findMatches(value, cues.LEADING_IDENTIFIER))
    .filter(({ after }) => cues.ROOM_SUFFIX.test(after));
  return [
    ...locations.flatMap(findIdentifierParts),
    ...addressParts,
    ...leadingParts.map(match => match.span),
  ].filter(({ text }) => /\d/.test(text) && !cues.ZIP_CODE_OR_LEVEL.test(text));
}

/** With no cue, two identifiers are ambiguous. */
function findOnlyIdentifier(sentences: Span[]): Span[] {
  const mentions = sentences.flatMap(sentence =>
    findMatches(sentence, cues.STANDALONE_IDENTIFIER),
  );
  const isAmbiguous =
    sentences.flatMap(sentence => findMatches(sentence, /\b\d{1,2}[a-h]\b/i))
      .length > 1;
  return isAmbiguous ? [] : mentions.filter(canBeUnit).map(match => match.span);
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
    ...ticket.signature.filter(line => !cues.BUSINESS_ADDRESS.test(line.text)),
  ];
  const allPatterns = [cues.AFTER_UNIT_WORD, ...cues.WITHOUT_UNIT_WORD];

  const [span] = [
    ...getFieldValues(ticket, 'unit').flatMap(value =>
      findLabelledUnits(value, siteUnits),
    ),
    ...findUnitMentions(locations, [
      cues.AFTER_UNIT_WORD,
      cues.AFTER_NUMBER_SIGN,
    ]),
    ...findBareIdentifiers(ticket),
    ...findUnitMentions(sentences, allPatterns),
    ...findUnitMentions(contactLines, allPatterns),
    ...[...locations, ...sentences]
      .flatMap(text => siteUnits.findNamedUnits(text))
      .map(unit => unit.span),
    ...findOnlyIdentifier(sentences),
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
