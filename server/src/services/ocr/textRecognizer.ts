import type { OcrResult } from '@siteroll/core/ocr/types';

export interface RecognitionOptions {
  /** `interactive` when a user waits for the result. It preempts `background` work. */
  priority: 'interactive' | 'background';
  signal?: AbortSignal;
}

export interface TextRecognizer {
  /**
   * Recognizes the text of an encoded image. Coordinates are pixels of the
   * image after its EXIF orientation is applied. Rejects with `ImageDecodeError`
   * for undecodable `bytes`, and with the signal's reason on abort.
   */
  recognizeImage(
    bytes: Uint8Array,
    options: RecognitionOptions,
  ): Promise<OcrResult>;
  /** Aborts all work and releases the workers. */
  close(): Promise<void>;
}

export class ImageDecodeError extends Error {
  override name = 'ImageDecodeError';
}
