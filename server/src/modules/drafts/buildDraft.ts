import type { DraftContent } from '@siteroll/core/contracts/drafts';
import type { Extraction } from './extraction/extractFields';

const fallbackTitles = {
  photo: 'Follow up on this photo',
  text: 'Follow up on this ticket',
};

export function buildDraft(
  { fields, category, ticket, sceneTitle }: Extraction,
  sourceType: keyof typeof fallbackTitles,
): DraftContent {
  return {
    title: fields.title?.value ?? sceneTitle ?? fallbackTitles[sourceType],
    category,
    unit: fields.unit?.value ?? null,
    room: fields.room?.value ?? null,
    reporter: fields.reporter?.value ?? null,
    dueDate: fields.dueDate?.value ?? null,
    isFallbackTitle: !fields.title && !sceneTitle,
    sources: Object.fromEntries(
      Object.entries(fields).flatMap(([name, field]) =>
        field ? [[name, ticket.locateSpan(field.span)]] : [],
      ),
    ),
  };
}
