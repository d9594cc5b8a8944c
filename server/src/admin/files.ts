import { access } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { isNotNull } from 'drizzle-orm';
import type { Database } from '../db/database';
import { sites } from '../db/schema/sites';
import { serverModules } from '../modules';
import { createDirectoryStorage } from '../services/storage/directoryStorage';
import type { FileStorage } from '../services/storage/fileStorage';

const COPY_CONCURRENCY = 4;

async function listFileSizes(
  db: Database,
  storage: FileStorage,
): Promise<Map<string, number>> {
  const sizesByKey = new Map<string, number>();
  for (const site of await db.select({ id: sites.id }).from(sites)) {
    for await (const file of storage.listFiles(site.id)) {
      sizesByKey.set(file.key, file.byteCount);
    }
  }
  return sizesByKey;
}

function ignoreDeletedFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT' && error.name !== 'NoSuchKey') {
    throw error;
  }
  return null;
}

/** A stored file never changes, so a copy of the same size is complete and is skipped. Returns the number copied. */
async function copyFiles(
  db: Database,
  source: FileStorage,
  destination: FileStorage,
): Promise<number> {
  const destinationSizes = await listFileSizes(db, destination);
  const keys = [...(await listFileSizes(db, source))]
    .filter(([key, byteCount]) => destinationSizes.get(key) !== byteCount)
    .map(([key]) => key);
  let copiedCount = 0;

  async function copyFile(key: string): Promise<void> {
    const bytes = await source.readFile(key).catch(ignoreDeletedFile);
    if (bytes) {
      await destination.writeFile(key, bytes);
      copiedCount += 1;
    }
  }

  await Readable.from(keys).forEach(copyFile, {
    concurrency: COPY_CONCURRENCY,
  });
  return copiedCount;
}

async function listMissingKeys(
  db: Database,
  storage: FileStorage,
): Promise<string[]> {
  const storedSizes = await listFileSizes(db, storage);
  const columns = serverModules.flatMap(module => module.fileKeyColumns ?? []);
  const rowsByColumn = await Promise.all(
    columns.map(column =>
      db.select({ key: column }).from(column.table).where(isNotNull(column)),
    ),
  );
  return rowsByColumn
    .flat()
    .map(row => String(row.key))
    .filter(key => !storedSizes.has(key));
}

export async function backUpFiles(
  db: Database,
  storage: FileStorage,
  directory: string,
): Promise<string> {
  const backup = await createDirectoryStorage(directory);
  return `Files copied: ${await copyFiles(db, storage, backup)}`;
}

export async function restoreFiles(
  db: Database,
  storage: FileStorage,
  directory: string,
): Promise<string> {
  await access(directory);
  const backup = await createDirectoryStorage(directory);
  const copiedCount = await copyFiles(db, backup, storage);
  const missingKeys = await listMissingKeys(db, storage);
  if (missingKeys.length > 0) {
    throw new Error(
      `Files copied: ${copiedCount}. Missing from the backup:\n${missingKeys.join('\n')}`,
    );
  }
  return `Files copied: ${copiedCount}. Every record has its file.`;
}
