import { buildDraft } from '../../server/src/modules/drafts/buildDraft';
import { extractFields } from '../../server/src/modules/drafts/extraction/extractFields';

export const blankFields = {
  unit: null,
  room: null,
  reporter: null,
  dueDate: null,
};

/** The draft of ticket text or of an OCR result, with no model. */
export function createDraft(source, context = {}) {
  const extraction = extractFields(source, {
    today: '2027-01-07',
    dateOrder: 'mdy',
    units: [],
    ...context,
  });
  return buildDraft(extraction, typeof source === 'string' ? 'text' : 'photo');
}
