import type { RgbaImage } from '@siteroll/core/images/rgbaImage';
import { limits } from '@siteroll/core/limits';
import sharp from 'sharp';

const MAX_DECODED_EDGE = 2048;

export interface DecodedImage {
  image: RgbaImage;
  /** The upright size before downscaling. */
  originalSize: { width: number; height: number };
}

/** Decodes to upright, opaque RGBA, no larger than the photos that the app uploads. */
export async function decodeImage(bytes: Uint8Array): Promise<DecodedImage> {
  const source = sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: limits.photoPixels,
  });
  const { autoOrient: originalSize } = await source.metadata();
  const { data, info } = await source
    .resize(MAX_DECODED_EDGE, MAX_DECODED_EDGE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    image: { data, width: info.width, height: info.height },
    originalSize,
  };
}
