import { convertBoundsToQuad } from '@siteroll/core/ocr/geometry';
import type { OcrLine } from '@siteroll/core/ocr/types';

const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 20;
const ROW_PITCH = 30;

/** The OCR lines of a page typed as text. Two or more spaces separate the lines of a row. */
export function createOcrLines(...rows: string[]): OcrLine[] {
  return rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+( \S+)*/g)].map(({ 0: text, index }) => ({
      text,
      confidence: 0.99,
      characterConfidences: [...text].map(() => 0.99),
      characterCenters: [...text].map(
        (_, characterIndex) => (characterIndex + 0.5) / text.length,
      ),
      quad: convertBoundsToQuad({
        left: index * CHARACTER_WIDTH,
        right: (index + text.length) * CHARACTER_WIDTH,
        top: rowIndex * ROW_PITCH,
        bottom: rowIndex * ROW_PITCH + LINE_HEIGHT,
      }),
    })),
  );
}
