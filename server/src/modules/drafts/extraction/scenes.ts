import type { ExtractedFields } from './extractFields';
import { scoreRequest } from './fields/requestTerms';
import type { SiteUnits } from './fields/siteUnits';
import type { Extracted } from './span';
import { getFieldValues, type Ticket } from './ticket/parseTicket';
import {
  EXPLICIT_REQUEST_WORD,
  NOTICE_WORD,
  TICKET_WORD,
} from './vocabulary/boilerplate';
import { compilePattern } from './vocabulary/terms';

const NOTICE = compilePattern`\b${NOTICE_WORD}\b`;
const EXPLICIT_REQUEST = compilePattern`\b${EXPLICIT_REQUEST_WORD}\b`;
const DOOR_SIGN_PREFIX = /\b(?:unit|apt|apartment|flat|suite|room|rm)\W{0,3}$/i;
const TICKET_CONTEXT = compilePattern`\b${TICKET_WORD}\b`;

function isDoorSign(unit: Extracted | null, ticket: Ticket): boolean {
  return (
    unit !== null &&
    DOOR_SIGN_PREFIX.test(ticket.text.slice(0, unit.span.start))
  );
}

/** Packaging and signs have words too. A photo holds a request only if it is a ticket or states one. */
export function holdsRequest(
  { title, unit, reporter, dueDate }: ExtractedFields,
  ticket: Ticket,
): boolean {
  const fieldCount = getFieldValues(
    ticket,
    'title',
    'description',
    'unit',
    'room',
    'location',
    'address',
    'reporter',
    'occupant',
    'sender',
    'dueDate',
  ).length;
  if (fieldCount >= 2 || (reporter && dueDate)) {
    return true;
  }
  const text = title?.value ?? '';
  const hasTicketDetail =
    fieldCount > 0 ||
    (scoreRequest(text) === 3 && TICKET_CONTEXT.test(ticket.text)) ||
    reporter !== null ||
    dueDate !== null ||
    isDoorSign(unit, ticket);
  return (
    scoreRequest(text) > 0 &&
    (hasTicketDetail || (EXPLICIT_REQUEST.test(text) && !NOTICE.test(text)))
  );
}

/** In a scene, only a sign names a unit or room: "Apt 4B", "Boiler room". */
export function keepSigns(
  { unit, room }: ExtractedFields,
  ticket: Ticket,
  siteUnits: SiteUnits,
): ExtractedFields {
  const isSiteUnit =
    unit !== null && siteUnits.findSpelling(unit.value) !== null;
  const isRoomSign =
    room !== null && ticket.text.split('\n').includes(room.span.text);
  return {
    title: null,
    unit: isSiteUnit || isDoorSign(unit, ticket) ? unit : null,
    room: isRoomSign ? room : null,
    reporter: null,
    dueDate: null,
  };
}
