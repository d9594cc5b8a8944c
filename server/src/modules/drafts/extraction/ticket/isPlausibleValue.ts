import { hasDateExpression } from '../fields/dateExpression';
import { parsePersonName } from '../fields/personName';
import { scoreRequest } from '../fields/requestTerms';
import type { LabelKind } from '../vocabulary/labels';
import { splitWords } from '../vocabulary/terms';
import { isPlaceholder } from './classifyLabel';

/** Whether `text`, which only its position ties to a label of `kind`, can be that label's value. */
export function isPlausibleValue(kind: LabelKind, text: string): boolean {
  if (isPlaceholder(text)) {
    return true;
  }
  const wordCount = splitWords(text).length;
  switch (kind) {
    case 'title':
    case 'subject':
    case 'description':
      return true;
    case 'dueDate':
      return hasDateExpression(text);
    case 'reporter':
    case 'occupant':
    case 'author':
    case 'sender':
      return parsePersonName({ text, start: 0 }, 'labelled') !== null;
    case 'unit':
    case 'room':
      return wordCount <= 5 && scoreRequest(text) < 3;
    default:
      return scoreRequest(text) < 3;
  }
}
