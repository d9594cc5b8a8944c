import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

export interface StoredFile {
  key: string;
  modifiedAt: Date;
  byteCount: number;
}

/** A key is written once. Write the file before the row that refers to it, so that no row lacks its file. */
export interface FileStorage {
  /** Resolves when the bytes are durable. */
  writeFile(key: string, bytes: Buffer): Promise<void>;
  readFile(key: string): Promise<Buffer>;
  openStream(key: string): Promise<Readable>;
  /** A missing key is not an error. */
  deleteFile(key: string): Promise<void>;
  listFiles(siteId: string): AsyncIterable<StoredFile>;
}

export function createFileKey(siteId: string): string {
  return `${siteId}/${randomUUID()}`;
}

/** Writes `bytes` under a new key, and returns that key. */
export async function storeFile(
  storage: FileStorage,
  siteId: string,
  bytes: Buffer,
): Promise<string> {
  const fileKey = createFileKey(siteId);
  await storage.writeFile(fileKey, bytes);
  return fileKey;
}
