import { detectImageFormat } from '@siteroll/core/images/imageFormat';
import { parseImageMetadata } from '@siteroll/core/images/imageMetadata';
import { isImageTruncated } from '@siteroll/core/images/truncation';
import fc from 'fast-check';
import { createTestImage } from '../../helpers/createTestImage';

function encodeImage(format) {
  return createTestImage().toFormat(format.toLowerCase()).toBuffer();
}

describe('detectImageFormat', () => {
  it.each(['JPEG', 'PNG', 'WebP', 'GIF', 'TIFF', 'AVIF'])(
    'detects %s',
    async format => {
      expect(detectImageFormat(await encodeImage(format))).toBe(format);
    },
  );

  it('detects HEIC by its brand', () => {
    expect(
      detectImageFormat(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')),
    ).toBe('HEIC');
  });

  it.each([
    '',
    '%PDF-1.7',
    '<svg/>',
    'BMW service record',
    '\0\0\0\x18ftypmp42',
  ])('returns null for %j', content => {
    expect(detectImageFormat(Buffer.from(content))).toBeNull();
  });
});

describe.each(['JPEG', 'PNG', 'WebP', 'AVIF'])('a %s file', format => {
  it('is not truncated when complete', async () => {
    expect(isImageTruncated(await encodeImage(format), format)).toBe(false);
  });

  it('is not truncated when other data follows it', async () => {
    const bytes = Buffer.concat([
      await encodeImage(format),
      Buffer.alloc(100, 'video'),
    ]);
    expect(isImageTruncated(bytes, format)).toBe(false);
  });

  it('is truncated when cut at any offset', async () => {
    const bytes = await encodeImage(format);
    fc.assert(
      fc.property(fc.integer({ min: 12, max: bytes.length - 1 }), length =>
        isImageTruncated(bytes.subarray(0, length), format),
      ),
      { seed: 1 },
    );
  });

  it('is inspected without an exception when random bytes follow its signature', async () => {
    const signature = (await encodeImage(format)).subarray(0, 12);
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), tail => {
        const bytes = Buffer.concat([signature, tail]);
        expect(() => [
          isImageTruncated(bytes, format),
          parseImageMetadata(bytes),
        ]).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});

it('does not take the end of an embedded thumbnail for the end of a JPEG', async () => {
  const jpeg = await encodeImage('JPEG');
  const thumbnailSegment = Buffer.from('ffe10008ffd8ffdaffd9', 'hex');
  const bytes = Buffer.concat([
    jpeg.subarray(0, 2),
    thumbnailSegment,
    jpeg.subarray(2, -100),
  ]);
  expect(isImageTruncated(bytes, 'JPEG')).toBe(true);
});
