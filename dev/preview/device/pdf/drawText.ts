import { setCharacterSpacing, type PDFDocument, type PDFFont } from 'pdf-lib';
import { locateOnPage, parseColor, parsePoints } from './pageGeometry';

const INTER_ASCENT_RATIO = 0.969;

export type FontLoader = (weight: number) => Promise<PDFFont>;

interface TextLine {
  text: string;
  firstCharacterRect: DOMRect;
}

/** Splits `node` where the browser wrapped it, and drops collapsed white space. */
function splitIntoLines(node: Text): TextLine[] {
  const lines: TextLine[] = [];
  const range = node.ownerDocument.createRange();
  for (const { 0: character, index } of node.data.matchAll(/./gsu)) {
    range.setStart(node, index);
    range.setEnd(node, index + character.length);
    const rect = Array.from(range.getClientRects()).find(
      ({ width }) => width > 0,
    );
    if (!rect) {
      continue;
    }
    const text = character.replace(/\s/, ' ');
    const currentLine = lines.at(-1);
    if (currentLine?.firstCharacterRect.top === rect.top) {
      currentLine.text += text;
    } else {
      lines.push({ text, firstCharacterRect: rect });
    }
  }
  return lines;
}

export async function drawText(
  pdf: PDFDocument,
  node: Text,
  loadFont: FontLoader,
) {
  const style = getComputedStyle(node.parentElement!);
  const size = parsePoints(style.fontSize);
  for (const { text, firstCharacterRect } of splitIntoLines(node)) {
    const font = await loadFont(Number(style.fontWeight));
    const { page, left, top } = locateOnPage(pdf, firstCharacterRect);
    page.pushOperators(setCharacterSpacing(parsePoints(style.letterSpacing)));
    page.drawText(
      style.textTransform === 'uppercase' ? text.toUpperCase() : text,
      {
        x: left,
        y: top - size * INTER_ASCENT_RATIO,
        font,
        size,
        color: parseColor(style.color),
      },
    );
  }
}
