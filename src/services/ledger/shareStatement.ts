import { sanitizeFileName } from '@siteroll/core/files/fileName';
import type { DeviceServices } from '../../device/deviceServices';
import type { LocalFile, NamedFile } from '../../device/files';
import { createPdf } from '../pdf/createPdf';
import { embedPhoto } from '../pdf/embedPhoto';
import type { LedgerFormatter } from './ledgerFormatter';
import type { StatementDocument, StatementPhoto } from './statementDocument';
import { buildStatementHtml } from './statementHtml';
import { buildStatementText } from './statementText';

interface ShareRequest {
  device: DeviceServices;
  formatter: LedgerFormatter;
  statement: StatementDocument;
  hasPdf: boolean;
  photos: StatementPhoto[];
  loadPhotoFile(photoId: string): Promise<LocalFile>;
}

async function createStatementPdf({
  device,
  formatter,
  statement,
  photos,
  loadPhotoFile,
}: ShareRequest): Promise<NamedFile> {
  const embeddedPhotos = [];
  // One at a time, because each photo is decoded in memory.
  for (const photo of photos) {
    const image = await embedPhoto(device, await loadPhotoFile(photo.photoId));
    embeddedPhotos.push({ ...photo, image });
  }
  return createPdf(device, {
    name: statement.title,
    html: buildStatementHtml(formatter, statement, embeddedPhotos),
  });
}

export async function shareStatement(request: ShareRequest): Promise<void> {
  const { device, formatter, statement, photos, loadPhotoFile } = request;
  const photoFiles = await Promise.all(
    photos.map(async ({ photoId, title }, index) => ({
      file: await loadPhotoFile(photoId),
      name: sanitizeFileName(`${title} (${index + 1}).jpg`),
      mimeType: 'image/jpeg',
    })),
  );
  const pdf = request.hasPdf ? await createStatementPdf(request) : undefined;
  try {
    await device.shareSheet.shareContent({
      subject: statement.title,
      text: buildStatementText(formatter, statement),
      files: pdf ? [pdf, ...photoFiles] : photoFiles,
    });
  } finally {
    if (pdf) {
      await device.files.removePath(pdf.file);
    }
  }
}
