import { fitWithinEdge, type ImageSize } from '@siteroll/core/images/imageSize';
import { rgbaToThumbHash } from 'thumbhash';

const SAMPLE_GRID_EDGE = 32;
const RGB_CHANNEL_COUNT = 3;
const OPAQUE_ALPHA = 255;

/** Samples a grid of pixels, because a resize costs far more than a hash this coarse needs. */
export function encodeThumbhash(rgbPixels: Buffer, size: ImageSize): string {
  const grid = fitWithinEdge(size, SAMPLE_GRID_EDGE);
  const rgbaSamples: number[] = [];
  for (let rowIndex = 0; rowIndex < grid.height; rowIndex++) {
    const y = Math.floor(((rowIndex + 0.5) * size.height) / grid.height);
    for (let columnIndex = 0; columnIndex < grid.width; columnIndex++) {
      const x = Math.floor(((columnIndex + 0.5) * size.width) / grid.width);
      const offset = (y * size.width + x) * RGB_CHANNEL_COUNT;
      rgbaSamples.push(
        rgbPixels.readUInt8(offset),
        rgbPixels.readUInt8(offset + 1),
        rgbPixels.readUInt8(offset + 2),
        OPAQUE_ALPHA,
      );
    }
  }
  const hash = rgbaToThumbHash(grid.width, grid.height, rgbaSamples);
  return Buffer.from(hash).toString('base64');
}
