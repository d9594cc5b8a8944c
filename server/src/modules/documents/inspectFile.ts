import {
  detectMimeType,
  getDocumentKind,
  hasCorruptPdfHeader,
} from '@siteroll/core/documents/documentFile';
import { fileTypeFromBuffer } from 'file-type';
import { HttpError } from '../../http/errors';
import type { UploadedFile } from '../../http/parseUpload';
import type { DocumentParser } from '../../services/documents/documentParser';
import { createPreviews } from '../photos/processImage';
import { rejectCorruptImage, validateImage } from '../photos/validateImage';
import { stripImageMetadata } from './metadata/stripImageMetadata';

interface FileDetails {
  mime: string;
  thumbnail?: Uint8Array | null;
  pageCount?: number;
  isPasswordProtected?: boolean;
}

export interface InspectedFile extends FileDetails {
  fileName: string;
  bytes: Buffer;
}

function rejectCorruptPdf(): never {
  throw new HttpError(
    400,
    'corrupt_document',
    'This PDF is damaged or incomplete. Try the original file.',
  );
}

async function getPdfDetails(documentParser: DocumentParser, bytes: Buffer) {
  const inspection = await documentParser.inspectPdf(bytes);
  if (inspection.status === 'corrupt') {
    rejectCorruptPdf();
  }
  return inspection.status === 'readable'
    ? { pageCount: inspection.pageCount, thumbnail: inspection.thumbnail }
    : { isPasswordProtected: inspection.status === 'passwordProtected' };
}

/** A password-protected PDF is accepted, because other apps can open it. */
async function getFileDetails(
  documentParser: DocumentParser,
  { bytes, name }: UploadedFile,
): Promise<FileDetails> {
  if (bytes.length === 0) {
    throw new HttpError(400, 'empty_file', 'This file is empty.');
  }
  const mime = detectMimeType(bytes);
  switch (getDocumentKind(mime)) {
    case 'text':
      return { mime };
    case 'pdf':
      return { mime, ...(await getPdfDetails(documentParser, bytes)) };
    case 'image':
      await validateImage(bytes);
      return {
        mime,
        thumbnail: (await createPreviews(bytes).catch(rejectCorruptImage))
          .thumbnail,
      };
    case null:
      if (hasCorruptPdfHeader(name, mime)) {
        rejectCorruptPdf();
      }
      return {
        mime: (await fileTypeFromBuffer(bytes).catch(() => null))?.mime ?? mime,
      };
  }
}

/** Validates an upload by its content, and returns what is stored of it. */
export async function inspectFile(
  documentParser: DocumentParser,
  file: UploadedFile,
): Promise<InspectedFile> {
  return {
    ...(await getFileDetails(documentParser, file)),
    fileName: file.name,
    bytes: await stripImageMetadata(file.bytes).catch(rejectCorruptImage),
  };
}
