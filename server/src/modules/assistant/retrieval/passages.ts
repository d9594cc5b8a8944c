import { SECRET_MASK } from '../../../services/secrets/secretFilter';
import type { TextRange } from '../../../services/secrets/textRange';

/** A longer text is ranked and quoted by its passages. */
export const MAX_SHORT_TEXT_LENGTH = 500;
export const MAX_PASSAGE_LENGTH = 400;
/** A shorter paragraph may be the heading of the next. */
const MIN_PARAGRAPH_LENGTH = 60;
const MIN_PART_LENGTH = 120;

/**
 * The title, then parts of up to `MAX_PASSAGE_LENGTH`. A part ends at a paragraph if possible, then at a
 * sentence, a line or a word. A line that ends no sentence may be wrapped, as in a PDF.
 */
const PASSAGE = new RegExp(
  [
    String.raw`^[^\n]{0,${MAX_PASSAGE_LENGTH - 1}}\n`,
    String.raw`.{${MIN_PARAGRAPH_LENGTH},${MAX_PASSAGE_LENGTH - 3}}?[.!?] ?\n`,
    `.{1,${MAX_PASSAGE_LENGTH}}$`,
    String.raw`.{${MIN_PART_LENGTH},${MAX_PASSAGE_LENGTH - 2}}?[.!?]\s`,
    String.raw`.{${MIN_PART_LENGTH},${MAX_PASSAGE_LENGTH - 1}}\n`,
    String.raw`.{${MIN_PART_LENGTH},${MAX_PASSAGE_LENGTH - 1}}\s`,
    `.{${MAX_PASSAGE_LENGTH}}`,
  ].join('|'),
  'gs',
);
/** The index masks long numbers, after which the filter would not recognize the rest of a password that has one. */
const PARTLY_MASKED_WORD = /(?<!\S)\S{0,80}\[hidden\]\S*/g;

export function getEntryText(entry: { title: string; body: string }): string {
  return `${entry.title}\n${entry.body}`.replace(
    PARTLY_MASKED_WORD,
    SECRET_MASK,
  );
}

export function splitPassages(text: string): TextRange[] {
  return [...text.matchAll(PASSAGE)].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
}
