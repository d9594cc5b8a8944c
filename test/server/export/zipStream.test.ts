import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { once } from 'node:events';
import fc from 'fast-check';
import {
  encodeArchiveEnd,
  encodeDirectoryHeader,
} from '../../../server/src/services/zip/zipRecords';
import { createZipStream } from '../../../server/src/services/zip/zipStream';
import { extractArchive } from '../../helpers/archive';

const { signal } = new AbortController();
const modifiedAt = '2027-03-10 09:30:00';

function createEntry(path, chunks, isCompressible = false) {
  return {
    path,
    modifiedAt,
    isCompressible,
    content: Readable.from(chunks, { objectMode: false }),
  };
}

function* generateEndlessChunks() {
  while (true) {
    yield Buffer.alloc(65_536);
  }
}

test('any content round-trips through another ZIP implementation', async () => {
  const fileArbitrary = fc.record({
    bytes: fc.uint8Array({ maxLength: 70_000, size: 'max' }),
    isCompressible: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(fileArbitrary, { maxLength: 4 }), async files => {
      const getPath = index => `añil/写真 ${index}`;
      const entries = files.map(({ bytes, isCompressible }, index) =>
        createEntry(getPath(index), [Buffer.from(bytes)], isCompressible),
      );
      const archive = extractArchive(
        await buffer(createZipStream(Readable.from(entries), signal)),
      );
      expect(
        files.every(({ bytes }, index) =>
          archive[getPath(index)].equals(bytes),
        ),
      ).toBe(true);
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('a central directory of several writes lists every entry', async () => {
  const entries = Array.from({ length: 250 }, (_value, index) =>
    createEntry(`file ${index}`, []),
  );
  const archive = extractArchive(
    await buffer(createZipStream(Readable.from(entries), signal)),
  );
  expect(Object.keys(archive)).toHaveLength(250);
});

test('destroying the archive closes the open entry and opens no other', async () => {
  const openedEntries = [];
  async function* generateEntries() {
    for (const path of ['first', 'second']) {
      openedEntries.push(createEntry(path, generateEndlessChunks()));
      yield openedEntries.at(-1);
    }
  }
  const archive = createZipStream(generateEntries(), signal);
  await once(archive, 'readable');
  await once(archive.destroy(), 'close');
  expect(openedEntries.map(entry => entry.content.destroyed)).toEqual([true]);
});

test('an error in the content of an entry fails the archive', async () => {
  function* generateChunks() {
    yield Buffer.from('start');
    throw new Error('Read failed');
  }
  const entries = Readable.from([createEntry('first', generateChunks())]);
  await expect(buffer(createZipStream(entries, signal))).rejects.toThrow(
    'Read failed',
  );
});

test('an offset above 4 GiB moves to the ZIP64 extra field', () => {
  const header = encodeDirectoryHeader({
    path: 'a',
    modifiedAt,
    offset: 2 ** 32 + 5,
    checksum: 0,
    compressedSize: 0,
    size: 0,
  });
  expect(header.subarray(42).toString('hex')).toBe(
    ['ffffffff', '61', '0100', '0800', '0500000001000000'].join(''),
  );
});

test('more than 65,535 entries are counted in the ZIP64 end record', () => {
  const end = encodeArchiveEnd({ entryCount: 70_000, offset: 10, size: 20 });
  expect([
    end.readUInt32LE(0),
    end.readUInt32LE(32),
    end.readUInt16LE(end.length - 12),
  ]).toEqual([0x06064b50, 70_000, 0xffff]);
});
