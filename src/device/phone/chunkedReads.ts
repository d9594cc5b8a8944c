import { read, stat } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

// One read of a 50 MB photo can exhaust Android's Java heap, and decoding it blocks the JavaScript thread.
export const CHUNK_BYTE_COUNT = 512 * 1024;

export async function readBase64Chunks(
  path: string,
  byteCount: number,
  onChunk: (base64: string, offset: number) => void,
): Promise<void> {
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const length = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
    onChunk(await read(path, length, offset, 'base64'), offset);
  }
}

export async function readFileBytes(
  path: string,
  maxByteCount = Infinity,
): Promise<Uint8Array> {
  const { size } = await stat(path);
  const bytes = new Uint8Array(Math.min(size, maxByteCount));
  await readBase64Chunks(path, bytes.length, (base64, offset) =>
    bytes.set(toByteArray(base64), offset),
  );
  return bytes;
}
