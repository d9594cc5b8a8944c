import type { DraftSource } from '@siteroll/core/contracts/drafts';
import type { Span } from '../span';

/**
 * Pasted text and photos are both converted to this form, so that one parser serves both: plain
 * lines with single spaces, in which each table cell or paired box reads "label: value".
 */
export interface Transcript {
  text: string;
  /** A sentence may continue on the next line. A photo's lines are already joined by position. */
  hasWrappedLines: boolean;
  locateSpan(span: Span): DraftSource;
  /** Only a photo has this. */
  measureSpan?(span: Span): PrintMetrics;
}

export interface PrintMetrics {
  /** The size of the text, relative to the page's median line. */
  scale: number;
  /** The OCR confidence of its least certain letter or digit. */
  confidence: number;
}

/** A span of the source, or a string that the conversion inserts. */
export type TranscriptPart = Span | string;

const IGNORED_CHARACTER = /[*`\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/;
/** Each normalizes to one ASCII character, so source offsets stay valid. */
const FULL_WIDTH_FORM = /[\uff01-\uff5e]/g;

export function joinParts(lines: TranscriptPart[][]): {
  text: string;
  getSourceOffsets(span: Span): number[];
} {
  const characters: string[] = [];
  const sourceOffsets: (number | null)[] = [];

  function appendPart(part: TranscriptPart): void {
    const { text, start } =
      typeof part === 'string' ? { text: part, start: null } : part;
    const plainText = text
      .replace(/[^\S\ufeff]|\p{Cc}/gu, ' ')
      .replace(/[‐‑]/g, '-')
      .replace(FULL_WIDTH_FORM, character => character.normalize('NFKC'));
    plainText.split('').forEach((character, index) => {
      const isRepeatedSpace = character === ' ' && characters.at(-1) === ' ';
      if (!isRepeatedSpace && !IGNORED_CHARACTER.test(character)) {
        characters.push(character);
        sourceOffsets.push(start === null ? null : start + index);
      }
    });
  }

  for (const parts of lines) {
    parts.forEach(appendPart);
    characters.push('\n');
    sourceOffsets.push(null);
  }

  return {
    text: characters.join(''),
    getSourceOffsets: ({ start, text }) =>
      sourceOffsets
        .slice(start, start + text.length)
        .filter(offset => offset !== null),
  };
}
