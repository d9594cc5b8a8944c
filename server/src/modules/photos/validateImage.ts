import {
  detectImageFormat,
  type ImageFormat,
} from '@siteroll/core/images/imageFormat';
import { limits } from '@siteroll/core/limits';
import sharp, { type Metadata } from 'sharp';
import { HttpError } from '../../http/errors';

/** The prebuilt libvips has no decoder for these. */
const unsupportedFormats: ImageFormat[] = ['HEIC', 'BMP'];

function requireSupportedFormat(bytes: Buffer): void {
  const format = detectImageFormat(bytes);
  if (!format) {
    throw new HttpError(415, 'not_an_image', 'This file isn’t a photo.');
  }
  if (unsupportedFormats.includes(format)) {
    throw new HttpError(
      415,
      'unsupported_image',
      `${format} photos can’t be opened here. Save it as a JPEG and try again.`,
    );
  }
}

export function rejectCorruptImage(): never {
  throw new HttpError(
    400,
    'corrupt_image',
    'This photo is damaged or incomplete. Try the original file.',
  );
}

/** Parses only the header. */
export function readImageMetadata(bytes: Buffer): Promise<Metadata> {
  return sharp(bytes, {
    failOn: 'error',
    limitInputPixels: false,
  })
    .metadata()
    .catch(rejectCorruptImage);
}

/** Checks the format and size from the header, before any pixel is decoded. */
export async function validateImage(bytes: Buffer): Promise<Metadata> {
  requireSupportedFormat(bytes);
  const metadata = await readImageMetadata(bytes);
  if (metadata.width * metadata.height > limits.photoPixels) {
    throw new HttpError(
      413,
      'too_large',
      `This photo is over the limit of ${limits.photoPixels / 1_000_000} megapixels.`,
    );
  }
  return metadata;
}
