import { MAX_PHOTO_EDGE } from '@siteroll/core/images/imageSize';
import type { Quad } from '@siteroll/core/ocr/types';
import { paintQuads } from '@siteroll/core/redaction/paintQuads';
import type { LocalFile } from '../../device/files';
import type { ImageCodec, JpegFile } from '../../device/imageCodec';

/** Writes a new JPEG in which the pixels of `quads` are black. */
export async function createRedactedCopy(
  imageCodec: ImageCodec,
  photo: LocalFile,
  quads: Quad[],
): Promise<JpegFile> {
  const image = await imageCodec.decodeImage(photo, MAX_PHOTO_EDGE);
  paintQuads(image, quads);
  return imageCodec.encodeJpeg(image);
}
