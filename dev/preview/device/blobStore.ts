import { createStore, delMany, get, set } from 'idb-keyval';
import { createTemporaryPath } from '../../../src/device/fileNames';
import type { LocalFile } from '../../../src/device/files';
import { getEntriesByPrefix } from './indexedDb';

const store = createStore('siteroll-files', 'files');
const objectUrlsByKey = new Map<string, string>();

function getKey({ area, path }: LocalFile): string {
  return [area, ...path.split('/').filter(Boolean)].join('/');
}

function revokeObjectUrl(key: string) {
  const objectUrl = objectUrlsByKey.get(key);
  if (objectUrl) {
    URL.revokeObjectURL(objectUrl);
    objectUrlsByKey.delete(key);
  }
}

export function findBlob(file: LocalFile): Promise<Blob | undefined> {
  return get<Blob>(getKey(file), store);
}

export async function readBlob(file: LocalFile): Promise<Blob> {
  const blob = await findBlob(file);
  if (!blob) {
    throw new Error(`File not found: ${getKey(file)}`);
  }
  return blob;
}

export async function writeBlob(file: LocalFile, blob: Blob) {
  await set(getKey(file), blob, store);
  revokeObjectUrl(getKey(file));
}

export async function writeTemporaryBlob(
  blob: Blob,
  suffix?: string,
): Promise<LocalFile> {
  const file = createTemporaryPath(suffix);
  await writeBlob(file, blob);
  return file;
}

/** All files under `directory`, at any depth. */
export async function listBlobs(directory: LocalFile) {
  const keyPrefix = `${getKey(directory)}/`;
  const entries = await getEntriesByPrefix<Blob>(store, keyPrefix);
  return entries.map(([key, blob]) => ({
    key,
    relativePath: key.slice(keyPrefix.length),
    blob,
  }));
}

export async function removeBlobs(target: LocalFile) {
  const descendants = await listBlobs(target);
  const keys = [getKey(target), ...descendants.map(({ key }) => key)];
  await delMany(keys, store);
  keys.forEach(revokeObjectUrl);
}

export async function getObjectUrl(file: LocalFile): Promise<string | null> {
  const key = getKey(file);
  const blob = objectUrlsByKey.has(key) ? undefined : await findBlob(file);
  // A concurrent call may have created the URL during the lookup.
  if (blob && !objectUrlsByKey.has(key)) {
    objectUrlsByKey.set(key, URL.createObjectURL(blob));
  }
  return objectUrlsByKey.get(key) ?? null;
}
