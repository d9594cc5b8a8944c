// pdf.js uses language features that Node 20 lacks. The polyfills apply only to this thread.
import 'core-js/stable';
import {
  JPEG_QUALITY_PERCENT,
  THUMBNAIL_EDGE,
} from '@siteroll/core/images/imageSize';
import { getDocumentProxy, getResolvedPDFJS, renderPageAsImage } from 'unpdf';
import type { PdfInspection } from './pdfParser';

type PdfProxy = Awaited<ReturnType<typeof getDocumentProxy>>;

async function renderThumbnail(pdf: PdfProxy): Promise<Uint8Array | null> {
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  // The phone may render a page that the server's canvas cannot.
  return renderPageAsImage(pdf, 1, {
    canvasImport: () => import('@napi-rs/canvas'),
    scale: THUMBNAIL_EDGE / Math.max(width, height),
    format: 'jpeg',
    quality: JPEG_QUALITY_PERCENT / 100,
  }).catch(() => null);
}

export async function inspectPdf(bytes: Uint8Array): Promise<PdfInspection> {
  // Outside the try block, so that a failure to load pdf.js is not reported as a corrupt file.
  await getResolvedPDFJS();
  let pdf: PdfProxy | undefined;
  try {
    // Warnings of pdf.js quote the file's content, which must not reach the log.
    pdf = await getDocumentProxy(bytes, { verbosity: 0 });
    const thumbnail = await renderThumbnail(pdf);
    return { status: 'readable', pageCount: pdf.numPages, thumbnail };
  } catch (error) {
    const isEncrypted =
      error instanceof Error && error.name === 'PasswordException';
    return { status: isEncrypted ? 'passwordProtected' : 'corrupt' };
  } finally {
    await pdf?.loadingTask.destroy();
  }
}
