import fontkit from '@pdf-lib/fontkit';
import pMemoize from 'p-memoize';
import { PDFDocument } from 'pdf-lib';
import { loadFontFiles, type FontFile } from '../fonts';
import { drawBox } from './drawBox';
import { drawImage, drawSvgPath, drawSvgRect } from './drawGraphics';
import { drawText, type FontLoader } from './drawText';
import { layoutDocument } from './layoutDocument';

/** Embeds a font on its first use. */
function createFontLoader(pdf: PDFDocument, fontFiles: FontFile[]): FontLoader {
  pdf.registerFontkit(fontkit);
  return pMemoize(async (weight: number) => {
    const { content } =
      fontFiles.find(file => file.weight >= weight) ?? fontFiles.at(-1)!;
    const font = await pdf.embedFont(content, {
      features: { calt: false, liga: false },
    });
    return { font, codePoints: new Set(font.getCharacterSet()) };
  });
}

// Nodes of another frame fail `instanceof`, so they are told apart by name and type.
async function drawElement(
  pdf: PDFDocument,
  element: Element,
  loadFont: FontLoader,
): Promise<void> {
  drawBox(pdf, element);
  switch (element.localName) {
    case 'img':
      return drawImage(pdf, element as HTMLImageElement);
    case 'rect':
      return drawSvgRect(pdf, element as SVGRectElement);
    case 'path':
      return drawSvgPath(pdf, element as SVGPathElement);
  }
  for (const child of element.childNodes) {
    if (child.nodeType === Node.TEXT_NODE) {
      await drawText(pdf, child as Text, loadFont);
    } else if (child.nodeType === Node.ELEMENT_NODE) {
      await drawElement(pdf, child as Element, loadFont);
    }
  }
}

/**
 * A page cannot print to a file, so this redraws the browser's layout with pdf-lib: text, backgrounds,
 * borders, images and simple SVG. List markers and other generated content are not drawn.
 */
export async function printHtml(html: string): Promise<Blob> {
  const fontFiles = await loadFontFiles();
  const frame = document.createElement('iframe');
  try {
    const body = await layoutDocument(frame, html, fontFiles);
    const pdf = await PDFDocument.create();
    pdf.setTitle(body.ownerDocument.title);
    await drawElement(pdf, body, createFontLoader(pdf, fontFiles));
    return new Blob([new Uint8Array(await pdf.save())]);
  } finally {
    frame.remove();
  }
}
