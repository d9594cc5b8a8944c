import type {
  DraftFields,
  DraftSources,
} from '@siteroll/core/contracts/drafts';
import type { OcrResult } from '@siteroll/core/ocr/types';
import { extractCategory } from './fields/category';
import type { DateContext } from './fields/dateExpression';
import { extractDueDate } from './fields/dueDate';
import { extractReporter } from './fields/reporter';
import { scoreRequest } from './fields/requestTerms';
import { extractRoom } from './fields/room';
import { SiteUnits } from './fields/siteUnits';
import { extractTitle } from './fields/title';
import { extractUnit } from './fields/unit';
import type { Extracted } from './span';
import { parseTicket, type Ticket } from './ticket/parseTicket';
import { transcribePhoto } from './transcript/transcribePhoto';
import { transcribeText } from './transcript/transcribeText';
import type { Transcript } from './transcript/transcript';

export interface ExtractionContext extends DateContext {
  units: readonly string[];
}

export type ExtractedFields = Record<keyof DraftSources, Extracted | null>;

export interface Extraction {
  transcript: Transcript;
  ticket: Ticket;
  fields: ExtractedFields;
  category: DraftFields['category'];
  /** A model's title for a photo whose text holds no request. */
  sceneTitle?: string;
}

/** Packaging and signs have words too. A photo holds a request only if it states one or is a form. */
function holdsRequest(
  { title, reporter, dueDate }: ExtractedFields,
  ticket: Ticket,
): boolean {
  const fieldCount = ticket.fields.filter(
    field => field.kind !== 'other',
  ).length;
  return (
    fieldCount >= 2 ||
    Boolean(title && (dueDate || reporter)) ||
    ticket.sentences.some(({ text }) => scoreRequest(text) === 3)
  );
}

/** In a scene, only a sign that shows nothing else names a unit or room: "Apt 4B", "Boiler room". */
function keepSigns(
  { unit, room }: ExtractedFields,
  ticket: Ticket,
  siteUnits: SiteUnits,
): ExtractedFields {
  const lines = ticket.text.toLowerCase().split('\n');
  const unitText = unit?.span.text.toLowerCase() ?? '';
  const isUnitSign =
    siteUnits.findSpelling(unitText) !== null ||
    lines.some(
      line =>
        line.replace(/^(?:unit|apt|apartment|flat|suite|room)\W+/, '#') ===
          `#${unitText}` && !line.startsWith('#'),
    );
  return {
    title: null,
    unit: isUnitSign ? unit : null,
    room: room && lines.includes(room.span.text.toLowerCase()) ? room : null,
    reporter: null,
    dueDate: null,
  };
}

/** Extracts a task's fields from pasted text or from the OCR result of a photo. */
export function extractFields(
  source: string | OcrResult,
  context: ExtractionContext,
): Extraction {
  const isText = typeof source === 'string';
  const transcript = isText ? transcribeText(source) : transcribePhoto(source);
  const ticket = parseTicket(transcript);
  const siteUnits = new SiteUnits(context.units);
  const title = extractTitle(ticket);
  const fields = {
    title,
    unit: extractUnit(ticket, siteUnits),
    room: extractRoom(ticket, title?.span ?? null),
    reporter: extractReporter(ticket),
    dueDate: extractDueDate(ticket, context),
  };
  return isText || holdsRequest(fields, ticket)
    ? {
        transcript,
        ticket,
        fields,
        category: extractCategory(ticket, title?.value ?? ''),
      }
    : {
        transcript,
        ticket,
        fields: keepSigns(fields, ticket, siteUnits),
        category: 'other',
      };
}
