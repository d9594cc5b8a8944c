import { ImageError } from '@siteroll/core/images/imageError';
import {
  detectImageFormat,
  type ImageFormat,
} from '@siteroll/core/images/imageFormat';
import { parseImageMetadata } from '@siteroll/core/images/imageMetadata';
import { MAX_PHOTO_EDGE } from '@siteroll/core/images/imageSize';
import { getTakenAt } from '@siteroll/core/images/takenAt';
import { isImageTruncated } from '@siteroll/core/images/truncation';
import { limits } from '@siteroll/core/limits';
import type { DeviceServices } from '../../device/deviceServices';
import type { Files, LocalFile } from '../../device/files';
import type { JpegFile } from '../../device/imageCodec';

export interface PreparedPhoto extends JpegFile {
  /** An ISO timestamp, or null when the source has no capture time. */
  takenAt: string | null;
}

/** Every platform decodes these, so a decoding failure means that the file is corrupt. */
const universalFormats: ImageFormat[] = ['JPEG', 'PNG', 'WebP', 'GIF', 'BMP'];

async function inspectSource(files: Files, source: LocalFile) {
  const byteCount = await files.getByteCount(source);
  if (byteCount === 0) {
    throw new ImageError('empty', null);
  }
  if (byteCount > limits.sourcePhotoBytes) {
    throw new ImageError('tooLarge', null);
  }
  const bytes = await files.readBytes(source);
  const format = detectImageFormat(bytes);
  if (!format) {
    throw new ImageError('notAnImage', null);
  }
  if (isImageTruncated(bytes, format)) {
    throw new ImageError('truncated', format);
  }
  const metadata = parseImageMetadata(bytes);
  if (metadata.pixelCount > limits.sourcePhotoPixels) {
    throw new ImageError('tooLarge', format);
  }
  return { format, metadata };
}

/**
 * Converts a picked or captured file to the JPEG that is uploaded, and leaves `source` in place.
 * Re-encoding drops all metadata, including the GPS position. Rejects with `ImageError`.
 */
export async function preparePhoto(
  { files, imageCodec }: Pick<DeviceServices, 'files' | 'imageCodec'>,
  source: LocalFile,
  timeZone: string,
): Promise<PreparedPhoto> {
  const { format, metadata } = await inspectSource(files, source);
  const takenAt = getTakenAt(metadata, timeZone);
  try {
    const jpeg = await imageCodec.resizeToJpeg(source, MAX_PHOTO_EDGE);
    return { ...jpeg, takenAt };
  } catch (cause) {
    const code = universalFormats.includes(format)
      ? 'truncated'
      : 'unsupportedFormat';
    throw new ImageError(code, format, { cause });
  }
}
