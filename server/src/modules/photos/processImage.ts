import { parseImageMetadata } from '@siteroll/core/images/imageMetadata';
import {
  JPEG_QUALITY_PERCENT,
  MAX_PHOTO_EDGE,
  THUMBNAIL_EDGE,
  type ImageSize,
} from '@siteroll/core/images/imageSize';
import { getTakenAt } from '@siteroll/core/images/takenAt';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { encodeThumbhash } from './encodeThumbhash';
import { stripJpegMetadata } from './stripJpegMetadata';
import { rejectCorruptImage, validateImage } from './validateImage';

export interface ProcessedImage extends ImageSize {
  /** Upright and without metadata. */
  jpeg: Buffer;
  thumbnail: Buffer;
  thumbhash: string;
  exifTakenAt: string | null;
}

function resizeWithin(image: Sharp, maxEdge: number): Sharp {
  return image.resize(maxEdge, maxEdge, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

function openImage(bytes: Buffer): Sharp {
  // The default also fails on decoder warnings, which intact photos from some cameras produce.
  return sharp(bytes, { failOn: 'error' });
}

async function normalizeImage(
  bytes: Buffer,
  { format, orientation = 1, space, width, height }: Metadata,
) {
  const canKeepPixels =
    format === 'jpeg' && orientation === 1 && space !== 'cmyk';
  const strippedJpeg = canKeepPixels ? stripJpegMetadata(bytes) : null;
  if (strippedJpeg) {
    return { jpeg: strippedJpeg, width, height };
  }
  const { data, info } = await resizeWithin(
    openImage(bytes).autoOrient(),
    MAX_PHOTO_EDGE,
  )
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY_PERCENT })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}

/** Both previews come from one decode of `bytes`. */
export async function createPreviews(bytes: Buffer) {
  const { data, info } = await resizeWithin(
    openImage(bytes).autoOrient(),
    THUMBNAIL_EDGE,
  )
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const thumbnail = await sharp(data, { raw: { width, height, channels } })
    .jpeg({ quality: JPEG_QUALITY_PERCENT })
    .toBuffer();
  return { thumbnail, thumbhash: encodeThumbhash(data, info) };
}

/** Validates an upload by its content. An EXIF time with no offset is wall time in `timeZone`. */
export async function processImage(
  bytes: Buffer,
  timeZone: string,
): Promise<ProcessedImage> {
  const metadata = await validateImage(bytes);
  const image = await normalizeImage(bytes, metadata).catch(rejectCorruptImage);
  const previews = await createPreviews(image.jpeg).catch(rejectCorruptImage);
  const exifTakenAt = metadata.exif
    ? getTakenAt(parseImageMetadata(bytes), timeZone)
    : null;
  return { ...image, ...previews, exifTakenAt };
}
