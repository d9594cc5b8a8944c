import type { LocalFile } from './files';

export interface PdfRenderer {
  /** Prints a self-contained HTML document, with images as data URIs, to a PDF in the temporary area. */
  renderPdf(html: string): Promise<LocalFile>;
}
