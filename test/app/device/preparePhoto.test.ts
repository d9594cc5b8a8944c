import { limits } from '@siteroll/core/limits';
import { createI18n } from '../../../src/i18n/createI18n';
import { describeImageError } from '../../../src/services/photos/describeImageError';
import { preparePhoto } from '../../../src/services/photos/preparePhoto';
import { createTestImage } from '../../helpers/createTestImage';

const source = { area: 'temporary', path: 'picked.jpg' };
const resizedJpeg = {
  file: { area: 'temporary', path: 'resized.jpg' },
  width: 96,
  height: 64,
};

function prepareBytes(
  bytes,
  { canDecode = true, byteCount = bytes.length } = {},
) {
  const files = {
    getByteCount: async () => byteCount,
    readBytes: async () => bytes,
  };
  const imageCodec = {
    resizeToJpeg: () =>
      canDecode
        ? Promise.resolve(resizedJpeg)
        : Promise.reject(new Error('Decoding failed')),
  };
  return preparePhoto({ files, imageCodec }, source, 'Asia/Singapore');
}

it.each(['jpeg', 'png', 'webp'])(
  'takes the capture time from the EXIF data of a %s file',
  async format => {
    const bytes = await createTestImage()
      .withExif({ IFD2: { DateTimeOriginal: '2026:03:05 09:00:00' } })
      .toFormat(format)
      .toBuffer();
    expect(await prepareBytes(bytes)).toEqual({
      ...resizedJpeg,
      takenAt: '2026-03-05T01:00:00.000Z',
    });
  },
);

it('has no capture time for a file with no EXIF data', async () => {
  const { takenAt } = await prepareBytes(
    await createTestImage().jpeg().toBuffer(),
  );
  expect(takenAt).toBeNull();
});

it('rejects a file with no content', async () => {
  await expect(prepareBytes(Buffer.alloc(0))).rejects.toMatchObject({
    code: 'empty',
  });
});

it('rejects a text file named .jpg', async () => {
  await expect(prepareBytes(Buffer.from('notes'))).rejects.toMatchObject({
    code: 'notAnImage',
  });
});

it('rejects a truncated JPEG that the decoder would accept', async () => {
  const bytes = await createTestImage().jpeg().toBuffer();
  await expect(prepareBytes(bytes.subarray(0, -100))).rejects.toMatchObject({
    code: 'truncated',
  });
});

it('rejects a file over the byte limit', async () => {
  const result = prepareBytes(Buffer.alloc(0), {
    byteCount: limits.sourcePhotoBytes + 1,
  });
  await expect(result).rejects.toMatchObject({ code: 'tooLarge' });
});

it('rejects a small file whose header is over the pixel limit', async () => {
  const png = await createTestImage().png().toBuffer();
  const [widthOffset, heightOffset] = [16, 20];
  png.writeUInt32BE(30_000, widthOffset);
  png.writeUInt32BE(30_000, heightOffset);
  await expect(prepareBytes(png)).rejects.toMatchObject({ code: 'tooLarge' });
});

it('names the format of a HEIC file that the platform cannot decode', async () => {
  const heic = Buffer.from('\0\0\0\x10ftypheic\0\0\0\0\0\0\0\x08mdat');
  const error = await prepareBytes(heic, { canDecode: false }).catch(
    reason => reason,
  );
  expect(describeImageError(error, createI18n())).toBe(
    'This device can’t open HEIC photos. Save it as a JPEG and try again.',
  );
});
