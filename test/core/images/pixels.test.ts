import { fitWithinEdge } from '@siteroll/core/images/imageSize';
import { parseImageMetadata } from '@siteroll/core/images/imageMetadata';
import { getOrientationTransform } from '@siteroll/core/images/orientation';
import { convertToRgba } from '@siteroll/core/images/pixelFormat';
import sharp from 'sharp';
import { createTestImage } from '../../helpers/createTestImage';

describe('getOrientationTransform', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'makes EXIF orientation %i upright, as libvips does',
    async orientation => {
      const jpeg = await createTestImage()
        .withMetadata({ orientation })
        .jpeg()
        .toBuffer();

      const { rotationDegrees, isMirrored } = getOrientationTransform(
        parseImageMetadata(jpeg).orientation,
      );

      const rotated = await sharp(jpeg)
        .rotate(rotationDegrees)
        .png()
        .toBuffer();
      const actual = await sharp(rotated).flop(isMirrored).raw().toBuffer();
      const expected = await sharp(jpeg).autoOrient().raw().toBuffer();
      expect(actual.equals(expected)).toBe(true);
    },
  );

  it('ignores an invalid orientation', () => {
    expect(getOrientationTransform(0)).toEqual({
      rotationDegrees: 0,
      isMirrored: false,
    });
  });
});

describe('fitWithinEdge', () => {
  it.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [640, 480, 640, 480],
    [30_000, 2, 2048, 1],
  ])('fits %ix%i as %ix%i', (width, height, expectedWidth, expectedHeight) => {
    expect(fitWithinEdge({ width, height }, 2048)).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  });
});

describe('convertToRgba', () => {
  it.each([
    ['RGBA', [1, 2, 3, 255]],
    ['BGRA', [3, 2, 1, 255]],
    ['ARGB', [255, 1, 2, 3]],
    ['XBGR', [0, 3, 2, 1]],
  ])('converts %s', (pixelFormat, pixel) => {
    const pixels = Uint8Array.from([...pixel, ...pixel]);
    convertToRgba(pixels, pixelFormat);
    expect([...pixels]).toEqual([1, 2, 3, 255, 1, 2, 3, 255]);
  });

  it('rejects a format that is not four bytes a pixel', () => {
    expect(() => convertToRgba(new Uint8Array(3), 'RGB')).toThrow('RGB');
  });
});
