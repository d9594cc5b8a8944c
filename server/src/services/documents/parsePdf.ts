import {
  JPEG_QUALITY_PERCENT,
  MAX_PHOTO_EDGE,
  THUMBNAIL_EDGE,
} from '@siteroll/core/images/imageSize';
import { getDocumentProxy, getResolvedPDFJS, renderPageAsImage } from 'unpdf';
import type { PdfInspection, PdfText, PdfTextRequest } from './documentParser';

type PdfProxy = Awaited<ReturnType<typeof getDocumentProxy>>;

/** A scanned page often has a short text layer, such as a page number or the scanner's stamp. */
const MIN_TEXT_LAYER_LENGTH = 100;

async function renderPage(
  pdf: PdfProxy,
  pageNumber: number,
  maxEdge: number,
): Promise<Uint8Array | null> {
  const { width, height } = (await pdf.getPage(pageNumber)).getViewport({
    scale: 1,
  });
  // The phone may render a page that the server's canvas cannot.
  return renderPageAsImage(pdf, pageNumber, {
    canvasImport: () => import('@napi-rs/canvas'),
    scale: maxEdge / Math.max(width, height),
    format: 'jpeg',
    quality: JPEG_QUALITY_PERCENT / 100,
  }).catch(() => null);
}

function openPdf(bytes: Uint8Array): Promise<PdfProxy> {
  // Warnings of pdf.js quote the file's content, which must not reach the log.
  return getDocumentProxy(bytes, { verbosity: 0 });
}

export async function inspectPdf(bytes: Uint8Array): Promise<PdfInspection> {
  // Outside the try block, so that a failure to load pdf.js is not reported as a corrupt file.
  await getResolvedPDFJS();
  let pdf: PdfProxy | undefined;
  try {
    pdf = await openPdf(bytes);
    const thumbnail = await renderPage(pdf, 1, THUMBNAIL_EDGE);
    return { status: 'readable', pageCount: pdf.numPages, thumbnail };
  } catch (error) {
    const isEncrypted =
      error instanceof Error && error.name === 'PasswordException';
    return { status: isEncrypted ? 'passwordProtected' : 'corrupt' };
  } finally {
    await pdf?.loadingTask.destroy();
  }
}

async function getTextLayer(
  pdf: PdfProxy,
  pageNumber: number,
): Promise<string> {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
  return items
    .filter(item => 'str' in item)
    .map(item => (item.hasEOL ? `${item.str}\n` : item.str))
    .join('');
}

async function extractPages(
  pdf: PdfProxy,
  { firstPageNumber, maxPageNumber, maxLength }: PdfTextRequest,
): Promise<PdfText> {
  const lastPageNumber = Math.min(pdf.numPages, maxPageNumber);
  let text = '';
  for (
    let pageNumber = firstPageNumber;
    pageNumber <= lastPageNumber && text.length < maxLength;
    pageNumber += 1
  ) {
    const pageText = await getTextLayer(pdf, pageNumber).catch(() => null);
    const isScanned =
      pageText !== null && pageText.length < MIN_TEXT_LAYER_LENGTH;
    const scannedPage =
      isScanned && (await renderPage(pdf, pageNumber, MAX_PHOTO_EDGE));
    if (scannedPage) {
      const nextPageNumber =
        pageNumber < lastPageNumber ? pageNumber + 1 : undefined;
      return { text, scannedPage, nextPageNumber };
    }
    text += `${pageText ?? ''}\n`;
  }
  return { text };
}

export async function extractPdfText(
  request: PdfTextRequest,
): Promise<PdfText> {
  await getResolvedPDFJS();
  const pdf = await openPdf(request.bytes).catch(() => null);
  try {
    return pdf ? await extractPages(pdf, request) : { text: '' };
  } finally {
    await pdf?.loadingTask.destroy();
  }
}
