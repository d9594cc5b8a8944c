import type { Extraction, ExtractionContext } from './extraction/extractFields';
import { findPossibleDueDates } from './extraction/fields/dueDate';
import { formatSentenceCase } from './extraction/fields/letterCase';
import {
  formatPersonName,
  parseWholeName,
} from './extraction/fields/personName';
import { scoreRequest } from './extraction/fields/requestTerms';
import { SiteUnits } from './extraction/fields/siteUnits';
import { formatTitle } from './extraction/fields/titleText';
import { canBeUnit } from './extraction/fields/unit';
import { findMatches, type Extracted, type SpanMatch } from './extraction/span';
import type { Ticket } from './extraction/ticket/parseTicket';
import type { Proposal } from './requestProposal';

const ROOM_PREFIX = /\b(?:in|inside) (?:the|my|our) $/i;
const ADDRESSEE_PREFIX =
  /\b(?:to|for|with|as|is|hi|hello|hey|dear|ask|tell|told|send|call)\W{1,3}$/i;

/** Finds `value` as whole words in the ticket's own sentences, whatever its case and punctuation. */
function findSupport(
  ticket: Ticket,
  value: string | null,
  isSupport: (match: SpanMatch) => boolean,
): Extracted | null {
  const words = value?.match(/[\p{L}\d]+/gu);
  if (!words) {
    return null;
  }
  const pattern = new RegExp(
    String.raw`(?<![\p{L}\d])${words.join('\\W{0,2}')}(?![\p{L}\d])`,
    'iu',
  );
  const match = ticket.sentences
    .flatMap(sentence => findMatches(sentence, pattern))
    .find(isSupport);
  return match ? { value: match.span.text, span: match.span } : null;
}

function formatValue(
  field: Extracted | null,
  formatText: (text: string) => string | null,
): Extracted | null {
  const value = field && formatText(field.value);
  return value ? { ...field, value } : null;
}

/**
 * A proposal only fills blanks. Its unit, room, reporter and due date are kept only where the text
 * supports them; its title and category may describe a scene.
 */
export function applyProposal(
  extraction: Extraction,
  proposal: Proposal,
  context: ExtractionContext,
): Extraction {
  const { ticket, fields, category } = extraction;
  const isUsable =
    scoreRequest(proposal.title) > 0 &&
    !/[<>{}@]|:\/\/|www\./.test(proposal.title);
  if (!isUsable) {
    return extraction;
  }
  const described = {
    ...extraction,
    category: category === 'other' ? proposal.category : category,
  };
  if (!fields.title) {
    return { ...described, sceneTitle: formatTitle(proposal.title) };
  }

  const siteUnits = new SiteUnits(context.units);
  const unit = findSupport(ticket, proposal.unit, canBeUnit);
  const room = findSupport(
    ticket,
    proposal.room,
    ({ before, span }) =>
      ROOM_PREFIX.test(before) && scoreRequest(span.text) === 0,
  );
  const reporter = findSupport(
    ticket,
    proposal.reporter,
    ({ before, span }) =>
      !ADDRESSEE_PREFIX.test(before) && parseWholeName(span) !== null,
  );
  const dueDate = findPossibleDueDates(ticket, context).find(
    date => date.value === proposal.dueDate,
  );
  return {
    ...described,
    fields: {
      title: fields.title,
      unit:
        fields.unit ?? formatValue(unit, text => siteUnits.findSpelling(text)),
      room: fields.room ?? formatValue(room, formatSentenceCase),
      reporter: fields.reporter ?? formatValue(reporter, formatPersonName),
      dueDate: fields.dueDate ?? dueDate ?? null,
    },
  };
}
