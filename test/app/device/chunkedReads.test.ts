import { read, stat } from '@dr.pogodin/react-native-fs';
import {
  CHUNK_BYTE_COUNT,
  readFileBytes,
} from '../../../src/device/phone/chunkedReads';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  read: jest.fn(),
  stat: jest.fn(),
}));

function stubFile(byteCount) {
  // The pattern's length does not divide the chunk size, so a wrong offset changes the content.
  const content = Buffer.alloc(byteCount, 'abcdefg');
  stat.mockResolvedValue({ size: byteCount });
  read.mockImplementation(async (_path, length, offset) =>
    content.toString('base64', offset, offset + length),
  );
  return content;
}

it.each([0, 1, CHUNK_BYTE_COUNT, 2 * CHUNK_BYTE_COUNT + 1])(
  'reads a whole file of %i bytes',
  async byteCount => {
    const content = stubFile(byteCount);
    expect(content.equals(await readFileBytes('/photo'))).toBe(true);
  },
);

it.each([10, 1000])('reads at most %i bytes', async maxByteCount => {
  const expected = stubFile(100).subarray(0, maxByteCount);
  const actual = await readFileBytes('/photo', maxByteCount);
  expect(Buffer.from(actual)).toEqual(expected);
});
