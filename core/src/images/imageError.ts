import type { ImageFormat } from './imageFormat';

export type ImageErrorCode =
  /** The file has no content or does not exist. */
  | 'empty'
  | 'notAnImage'
  /** The file is incomplete or corrupt. */
  | 'truncated'
  | 'tooLarge'
  /** The platform has no decoder for `formatName`. */
  | 'unsupportedFormat';

export class ImageError extends Error {
  readonly code: ImageErrorCode;
  readonly formatName: ImageFormat | null;

  constructor(
    code: ImageErrorCode,
    formatName: ImageFormat | null,
    options?: ErrorOptions,
  ) {
    super(`Image rejected: code=${code}, format=${formatName}`, options);
    this.name = 'ImageError';
    this.code = code;
    this.formatName = formatName;
  }
}
