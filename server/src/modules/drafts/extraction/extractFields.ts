import type {
  DraftFields,
  DraftSources,
} from '@siteroll/core/contracts/drafts';
import type { OcrResult } from '@siteroll/core/ocr/types';
import {
  findLabelledCategory,
  listCategoryCandidates,
} from './fields/category';
import type { DateContext } from './fields/dateExpression';
import { getTicketDateContext, listDueDateCandidates } from './fields/dueDate';
import { findSplitName, listReporterCandidates } from './fields/reporter';
import { listRoomCandidates } from './fields/room';
import { SiteUnits } from './fields/siteUnits';
import { findPlainTitle, listTitleCandidates } from './fields/title';
import {
  favorSiteUnits,
  findLabelledSiteUnit,
  findMentionedSiteUnit,
  listUnitCandidates,
} from './fields/unit';
import { normalizeTitleDate } from './normalizeTitleDate';
import { chooseField } from './ranking/chooseField';
import { TicketFeatures } from './ranking/ticketFeatures';
import { removeDoubtfulValues } from './removeDoubtfulValues';
import { holdsRequest, keepSigns } from './scenes';
import type { Extracted, Span } from './span';
import { parseTicket, type Ticket } from './ticket/parseTicket';
import { transcribePhoto } from './transcript/transcribePhoto';
import { transcribeText } from './transcript/transcribeText';

export interface ExtractionContext extends DateContext {
  units: readonly string[];
}

export type ExtractedFields = Record<keyof DraftSources, Extracted | null>;

export interface Extraction {
  ticket: Ticket;
  fields: ExtractedFields;
  category: DraftFields['category'];
  /** A model's title for a photo whose text holds no request. */
  sceneTitle?: string;
}

function extractUnit(
  ticketFeatures: TicketFeatures,
  title: Span | null,
  siteUnits: SiteUnits,
): Extracted | null {
  const { ticket } = ticketFeatures;
  const unit =
    findLabelledSiteUnit(ticket, siteUnits) ??
    chooseField(
      'unit',
      favorSiteUnits(listUnitCandidates(ticketFeatures, title), siteUnits),
    ) ??
    findMentionedSiteUnit(ticket, siteUnits);
  return unit
    ? { ...unit, value: siteUnits.findSpelling(unit.value) ?? unit.value }
    : null;
}

function extractValues(
  ticket: Ticket,
  siteUnits: SiteUnits,
  context: DateContext,
): ExtractedFields {
  const features = new TicketFeatures(ticket);
  const title =
    chooseField('title', listTitleCandidates(features)) ??
    findPlainTitle(ticket);
  const titleSpan = title?.span ?? null;
  return {
    title,
    unit: extractUnit(features, titleSpan, siteUnits),
    room: chooseField('room', listRoomCandidates(features, titleSpan)),
    reporter:
      findSplitName(ticket) ??
      chooseField('reporter', listReporterCandidates(features, titleSpan)),
    dueDate: chooseField(
      'dueDate',
      listDueDateCandidates(features, titleSpan, context),
    ),
  };
}

function extractCategory(
  ticket: Ticket,
  { title, reporter }: ExtractedFields,
): DraftFields['category'] {
  const candidates = listCategoryCandidates(
    ticket,
    title?.value ?? '',
    reporter?.value ?? '',
  );
  return (
    findLabelledCategory(ticket) ??
    chooseField('category', candidates)?.value ??
    'other'
  );
}

/** Extracts a task's fields from pasted text or from the OCR result of a photo. */
export function extractFields(
  source: string | OcrResult,
  context: ExtractionContext,
): Extraction {
  const isText = typeof source === 'string';
  const ticket = parseTicket(
    isText ? transcribeText(source) : transcribePhoto(source),
  );
  const siteUnits = new SiteUnits(context.units);
  const fields = extractValues(ticket, siteUnits, context);
  if (!isText && !holdsRequest(fields, ticket)) {
    return {
      ticket,
      fields: keepSigns(fields, ticket, siteUnits),
      category: 'other',
    };
  }
  return {
    ticket,
    fields: normalizeTitleDate(
      isText ? fields : removeDoubtfulValues(fields, ticket),
      getTicketDateContext(ticket, context),
    ),
    category: extractCategory(ticket, fields),
  };
}
