// pdf.js uses these, and Node 20 lacks them.
import 'core-js/es/array-buffer/transfer-to-fixed-length';
import 'core-js/es/promise/with-resolvers';
import { PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';

/** In points, from the top left corner of page `pageNumber`, which starts at 1. */
export interface PdfBox {
  pageNumber: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function createBox(
  page,
  left: number,
  baseline: number,
  width: number,
  height: number,
): PdfBox {
  const bottom = page.view[3] - baseline;
  return {
    pageNumber: page.pageNumber,
    left,
    top: bottom - height,
    right: left + width,
    bottom,
  };
}

async function extractTextRuns(page) {
  const { items } = await page.getTextContent();
  return items
    .filter(item => item.str.trim())
    .map(({ str, transform, width, height }) => ({
      text: str,
      ...createBox(page, transform[4], transform[5], width, height),
    }));
}

async function extractImages(page, { OPS, Util }) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const images: PdfBox[] = [];
  const savedMatrices = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.save) {
      savedMatrices.push(matrix);
    } else if (operator === OPS.restore) {
      matrix = savedMatrices.pop();
    } else if (operator === OPS.transform) {
      matrix = Util.transform(matrix, argsArray[index]);
    } else if (operator === OPS.paintImageXObject) {
      const [width, , , height, x, y] = matrix;
      images.push(createBox(page, x, y, width, height));
    }
  }
  return images;
}

/** Extracts the text and images of a PDF in drawing order. The header's mark is not an image. */
export async function parsePdf(bytes: Uint8Array) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = pdfjs.getDocument({
    data: new Uint8Array(bytes),
    verbosity: 0,
  });
  const pdf = await loadingTask.promise;
  const pageCount = pdf.numPages;
  const textRuns: (PdfBox & { text: string })[] = [];
  const images: PdfBox[] = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    textRuns.push(...(await extractTextRuns(page)));
    images.push(...(await extractImages(page, pdfjs)));
  }
  await loadingTask.destroy();

  return {
    pageCount,
    textRuns,
    images,
    text: textRuns.map(run => run.text).join(' '),

    /** The first run that contains `text`. A run is at most one line. */
    findText(text: string) {
      const textRun = textRuns.find(run => run.text.includes(text));
      if (!textRun) {
        throw new Error(`No line of the PDF contains "${text}"`);
      }
      return textRun;
    },
  };
}

/** True when the boxes are on one page and overlap vertically but not horizontally. */
export function isBeside(first: PdfBox, second: PdfBox): boolean {
  const hasVerticalOverlap =
    first.top < second.bottom && second.top < first.bottom;
  const hasHorizontalOverlap =
    first.left < second.right && second.left < first.right;
  return (
    first.pageNumber === second.pageNumber &&
    hasVerticalOverlap &&
    !hasHorizontalOverlap
  );
}

/** The embedded JPEG files, in the order in which they were added. */
export async function extractJpegs(bytes: Uint8Array) {
  const { context } = await PDFDocument.load(bytes);
  return context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter(object => object instanceof PDFRawStream)
    .filter(
      ({ dict }) => dict.get(PDFName.of('Filter')) === PDFName.of('DCTDecode'),
    )
    .map(stream => stream.contents);
}
