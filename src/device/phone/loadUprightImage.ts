import { detectImageFormat } from '@siteroll/core/images/imageFormat';
import { parseImageMetadata } from '@siteroll/core/images/imageMetadata';
import { fitWithinEdge } from '@siteroll/core/images/imageSize';
import { getOrientationTransform } from '@siteroll/core/images/orientation';
import { Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';
import type { LocalFile } from '../files';
import { files } from './files';
import type { TrackImage } from './imageScope';
import { getAbsolutePath } from './paths';

/** A JPEG's EXIF segment is at its start and holds at most 64 KB. */
const JPEG_HEADER_BYTE_COUNT = 128 * 1024;
const WHITE = { r: 1, g: 1, b: 1, a: 1 };

async function readOrientation(source: LocalFile): Promise<number> {
  const header = await files.readBytes(source, JPEG_HEADER_BYTE_COUNT);
  const bytes =
    detectImageFormat(header) === 'JPEG'
      ? header
      : await files.readBytes(source);
  return parseImageMetadata(bytes).orientation;
}

async function applyOrientation(
  image: Image,
  orientation: number,
  trackImage: TrackImage,
): Promise<Image> {
  const { rotationDegrees, isMirrored } = getOrientationTransform(orientation);
  const rotated =
    rotationDegrees === 0
      ? image
      : await trackImage(image.rotateAsync(rotationDegrees));
  return isMirrored ? trackImage(rotated.mirrorHorizontallyAsync()) : rotated;
}

/** Decodes `source` upright and opaque, with its longer edge at most `maxEdge`. */
export async function loadUprightImage(
  source: LocalFile,
  maxEdge: number,
  trackImage: TrackImage,
): Promise<Image> {
  const original = await trackImage(
    Images.loadFromFileAsync(getAbsolutePath(source)),
  );
  const size = fitWithinEdge(original, maxEdge);
  const resized = await trackImage(
    original.resizeAsync(size.width, size.height),
  );

  // iOS applies the EXIF orientation in `resize`. Android's decoder ignores it.
  const upright =
    Platform.OS === 'android'
      ? await applyOrientation(
          resized,
          await readOrientation(source),
          trackImage,
        )
      : resized;

  // JPEG turns transparency black. The background has an alpha channel because Android's opaque one is 16-bit.
  const { width, height } = upright;
  const background = await trackImage(
    Images.createBlankImageAsync(width, height, true, WHITE),
  );
  return trackImage(background.renderIntoAsync(upright, 0, 0, width, height));
}
