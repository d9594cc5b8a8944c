import type { OcrResult } from '@siteroll/core/ocr/types';
import { ImageDecodeError } from '../../services/ocr/textRecognizer';
import type { ServerServices } from '../../services/serverServices';
import { rejectCorruptImage, validateImage } from './validateImage';

/** Runs OCR on an upload whose sender waits for the result. A bad image is a client error. */
export async function recognizeUpload(
  { textRecognizer }: ServerServices,
  bytes: Buffer,
  signal: AbortSignal,
): Promise<OcrResult> {
  await validateImage(bytes);
  try {
    return await textRecognizer.recognizeImage(bytes, {
      priority: 'interactive',
      signal,
    });
  } catch (error) {
    if (error instanceof ImageDecodeError) {
      rejectCorruptImage();
    }
    throw error;
  }
}
