import type { DeviceServices } from '../../device/deviceServices';
import type { NamedFile } from '../../device/files';
import type { ShareOutcome } from '../../device/shareSheet';
import { throwIfAborted } from '../photos/loadAttachments';
import { createPdf, type PdfRequest } from './createPdf';

/** Shares the PDF with no text, because some apps keep only one of the two. Rejects if `signal` aborts during rendering. */
export async function sharePdf(
  device: Pick<DeviceServices, 'files' | 'pdfRenderer' | 'shareSheet'>,
  request: PdfRequest,
  signal: AbortSignal,
  onRendered?: (pdf: NamedFile) => Promise<void>,
): Promise<ShareOutcome> {
  const pdf = await createPdf(device, request);
  try {
    throwIfAborted(signal);
    await onRendered?.(pdf);
    return await device.shareSheet.shareContent({
      subject: request.name,
      files: [pdf],
    });
  } finally {
    await device.files.removePath(pdf.file);
  }
}
