import { getDocumentKind } from '@siteroll/core/documents/documentFile';
import { buildLayout, getLayoutText } from '@siteroll/core/ocr/layout';
import { documents } from '../../../db/schema/documents';
import { photos } from '../../../db/schema/photos';
import { matchSiteRecord } from '../../../db/siteRecords';
import type { OfficeFormat } from '../../../services/documents/documentParser';
import { ImageDecodeError } from '../../../services/ocr/textRecognizer';
import type { ServerServices } from '../../../services/serverServices';
import {
  MAX_TEXT_LENGTH,
  type ExtractedText,
  type ExtractionTask,
} from './extractionQueue';
import { isTexture } from './isTexture';

const MAX_UTF8_BYTES_PER_CHARACTER = 4;
const MAX_PAGE_NUMBER = 500;

const officeFormatsByMime: Record<string, OfficeFormat> = {
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document':
    'docx',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': 'xlsx',
};

async function findFile(
  { db }: ServerServices,
  { siteId, recordType, recordId }: ExtractionTask,
) {
  if (recordType === 'photo') {
    const [photo] = await db
      .select()
      .from(photos)
      .where(matchSiteRecord(photos, siteId, recordId));
    return photo && { key: photo.fileKey, kind: 'image' as const };
  }
  const [document] = await db
    .select()
    .from(documents)
    .where(matchSiteRecord(documents, siteId, recordId));
  return (
    document && {
      key: document.fileKey,
      kind:
        getDocumentKind(document.mime) ?? officeFormatsByMime[document.mime],
    }
  );
}

async function recognizeImageText(
  { textRecognizer }: ServerServices,
  bytes: Uint8Array,
  signal: AbortSignal,
): Promise<string> {
  try {
    const { lines } = await textRecognizer.recognizeImage(bytes, {
      priority: 'background',
      signal,
    });
    return getLayoutText(buildLayout(lines.filter(line => !isTexture(line))));
  } catch (error) {
    if (error instanceof ImageDecodeError) {
      return '';
    }
    throw error;
  }
}

/** A malformed file has no text. A rejection means that a later attempt may succeed. */
export async function extractText(
  services: ServerServices,
  task: ExtractionTask,
  signal: AbortSignal,
): Promise<ExtractedText> {
  const file = await findFile(services, task);
  if (!file?.kind) {
    return { text: '' };
  }
  const bytes = await services.storage.readFile(file.key);
  switch (file.kind) {
    case 'text':
      return {
        text: bytes.toString(
          'utf8',
          0,
          MAX_TEXT_LENGTH * MAX_UTF8_BYTES_PER_CHARACTER,
        ),
      };
    case 'image':
      return { text: await recognizeImageText(services, bytes, signal) };
    case 'docx':
    case 'xlsx':
      return {
        text: await services.documentParser.extractOfficeText(
          { bytes, format: file.kind },
          signal,
        ),
      };
    case 'pdf': {
      const { text, scannedPage, nextPageNumber } =
        await services.documentParser.extractPdfText(
          {
            bytes,
            firstPageNumber: task.nextPageNumber,
            maxPageNumber: MAX_PAGE_NUMBER,
            maxLength: MAX_TEXT_LENGTH,
          },
          signal,
        );
      const scannedText = scannedPage
        ? await recognizeImageText(services, scannedPage, signal)
        : '';
      return { text: text + scannedText, nextPageNumber };
    }
  }
}
