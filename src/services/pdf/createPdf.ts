import { sanitizeFileName } from '@siteroll/core/files/fileName';
import type { DeviceServices } from '../../device/deviceServices';
import type { NamedFile } from '../../device/files';

export interface PdfRequest {
  /** The file name that the recipient sees, with or without `.pdf`. It may contain user text. */
  name: string;
  /** The result of `buildPdfDocument`. */
  html: string;
}

export async function createPdf(
  { pdfRenderer }: Pick<DeviceServices, 'pdfRenderer'>,
  { name, html }: PdfRequest,
): Promise<NamedFile> {
  return {
    file: await pdfRenderer.renderPdf(html),
    name: sanitizeFileName(name.endsWith('.pdf') ? name : `${name}.pdf`),
    mimeType: 'application/pdf',
  };
}
