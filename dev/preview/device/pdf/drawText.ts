import { setCharacterSpacing, type PDFDocument, type PDFFont } from 'pdf-lib';
import { createCanvasContext } from '../canvas';
import { locateOnPage, parseColor, parsePoints } from './pageGeometry';
import { splitIntoRuns, type TextRun } from './textRuns';

const INTER_ASCENT_RATIO = 0.969;
const RASTER_SCALE = 4;
/** The glyphs of a fallback font can be taller than Inter's line. */
const RASTER_MARGIN_PIXELS = 4;

export type FontLoader = (
  weight: number,
) => Promise<{ font: PDFFont; codePoints: ReadonlySet<number> }>;

/** A page cannot read the system's fonts to embed them, so emoji and other scripts are drawn as an image. */
async function drawFallbackRun(
  pdf: PDFDocument,
  { text, rect }: TextRun,
  style: CSSStyleDeclaration,
) {
  const imageRect = new DOMRect(
    rect.left,
    rect.top - RASTER_MARGIN_PIXELS,
    Math.ceil(rect.width),
    Math.ceil(rect.height) + 2 * RASTER_MARGIN_PIXELS,
  );
  const context = createCanvasContext({
    width: imageRect.width * RASTER_SCALE,
    height: imageRect.height * RASTER_SCALE,
  });
  context.scale(RASTER_SCALE, RASTER_SCALE);
  context.font = `${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;
  context.fillStyle = style.color;
  const ascent = parseFloat(style.fontSize) * INTER_ASCENT_RATIO;
  context.fillText(text, 0, RASTER_MARGIN_PIXELS + ascent, rect.width);

  const png = await context.canvas.convertToBlob();
  const image = await pdf.embedPng(await png.arrayBuffer());
  const { page, left, top, width, height } = locateOnPage(pdf, imageRect);
  page.drawImage(image, { x: left, y: top - height, width, height });
}

export async function drawText(
  pdf: PDFDocument,
  node: Text,
  loadFont: FontLoader,
) {
  if (node.data.trim() === '') {
    return;
  }
  const style = getComputedStyle(node.parentElement!);
  const size = parsePoints(style.fontSize);
  const { font, codePoints } = await loadFont(Number(style.fontWeight));
  for (const run of splitIntoRuns(node, codePoints)) {
    if (run.needsFallback) {
      await drawFallbackRun(pdf, run, style);
      continue;
    }
    const { page, left, top } = locateOnPage(pdf, run.rect);
    page.pushOperators(setCharacterSpacing(parsePoints(style.letterSpacing)));
    page.drawText(
      style.textTransform === 'uppercase' ? run.text.toUpperCase() : run.text,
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
