import type {
  DraftFields,
  DraftSources,
} from '@siteroll/core/contracts/drafts';
import type { OcrResult } from '@siteroll/core/ocr/types';
import { extractCategory } from './fields/category';
import type { DateContext } from './fields/dateExpression';
import { extractDueDate } from './fields/dueDate';
import { extractReporter } from './fields/reporter';
import { extractRoom } from './fields/room';
import { SiteUnits } from './fields/siteUnits';
import { extractTitle } from './fields/title';
import { extractUnit } from './fields/unit';
import { holdsRequest, keepSigns } from './scenes';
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
        category: extractCategory(
          ticket,
          title?.value ?? '',
          fields.reporter?.span.text ?? '',
        ),
      }
    : {
        transcript,
        ticket,
        fields: keepSigns(fields, ticket, siteUnits),
        category: 'other',
      };
}
