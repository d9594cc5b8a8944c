import { mkdtemp, open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addAbortSignal, Readable } from 'node:stream';
import { constants, crc32, deflateRawSync } from 'node:zlib';
import {
  encodeArchiveEnd,
  encodeDataDescriptor,
  encodeDirectoryHeader,
  encodeLocalHeader,
  type EntryMetadata,
} from './zipRecords';

export interface ZipEntry extends Pick<EntryMetadata, 'path' | 'modifiedAt'> {
  /** A byte stream of less than 4 GiB. */
  content: Readable;
  isCompressible: boolean;
}

const HEADERS_PER_WRITE = 100;
const FINAL_DEFLATE_BLOCK = deflateRawSync('');

/**
 * Flushed blocks concatenate into one deflate stream, which costs far less than a zlib stream per photo.
 * Incompressible content is deflated too, because streaming readers reject a stored entry with a data descriptor.
 */
function deflateChunk(chunk: Buffer, isCompressible: boolean): Buffer {
  return deflateRawSync(chunk, {
    level: isCompressible ? constants.Z_BEST_SPEED : constants.Z_NO_COMPRESSION,
    finishFlush: constants.Z_SYNC_FLUSH,
  });
}

/** Yields the header, content and descriptor of an entry, and accumulates its checksum and sizes in `metadata`. */
async function* encodeEntry(
  { content, isCompressible }: ZipEntry,
  metadata: EntryMetadata,
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  // An error before the first read would be uncaught. That read throws it again.
  addAbortSignal(signal, content).on('error', () => {});
  try {
    yield encodeLocalHeader(metadata);
    for await (const chunk of content) {
      const blocks = deflateChunk(chunk, isCompressible);
      metadata.checksum = crc32(chunk, metadata.checksum);
      metadata.size += chunk.length;
      metadata.compressedSize += blocks.length;
      yield blocks;
    }
    metadata.compressedSize += FINAL_DEFLATE_BLOCK.length;
    yield Buffer.concat([FINAL_DEFLATE_BLOCK, encodeDataDescriptor(metadata)]);
  } finally {
    content.destroy();
  }
}

async function* encodeArchive(
  entries: AsyncIterable<ZipEntry>,
  directoryFile: FileHandle,
  signal: AbortSignal,
): AsyncGenerator<Buffer> {
  let offset = 0;
  let entryCount = 0;
  const pendingHeaders: Buffer[] = [];
  for await (const entry of entries) {
    const metadata = {
      ...entry,
      offset,
      checksum: 0,
      compressedSize: 0,
      size: 0,
    };
    for await (const chunk of encodeEntry(entry, metadata, signal)) {
      offset += chunk.length;
      yield chunk;
    }
    entryCount += 1;
    pendingHeaders.push(encodeDirectoryHeader(metadata));
    if (pendingHeaders.length === HEADERS_PER_WRITE) {
      await directoryFile.appendFile(Buffer.concat(pendingHeaders.splice(0)));
    }
  }
  await directoryFile.appendFile(Buffer.concat(pendingHeaders));
  const { size } = await directoryFile.stat();
  yield* directoryFile.createReadStream({ start: 0 });
  yield encodeArchiveEnd({ entryCount, offset, size });
}

/** The file is unlinked at once, so a killed process leaves nothing behind. */
async function openTemporaryFile(): Promise<FileHandle> {
  const directory = await mkdtemp(join(tmpdir(), 'siteroll-zip-'));
  try {
    return await open(join(directory, 'central-directory'), 'a+');
  } finally {
    await rm(directory, { recursive: true });
  }
}

/**
 * Reads an entry only when the consumer is ready for it. The central directory is spooled to disk, because in
 * memory, where ZIP libraries keep it, it grows with the entry count. After an error it is never written, so a
 * partial archive is invalid. `signal` also interrupts an entry whose content has stalled.
 */
export function createZipStream(
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Readable {
  async function* generateChunks() {
    const directoryFile = await openTemporaryFile();
    try {
      yield* encodeArchive(entries, directoryFile, signal);
    } finally {
      await directoryFile.close();
    }
  }
  return Readable.from(generateChunks(), { objectMode: false });
}
