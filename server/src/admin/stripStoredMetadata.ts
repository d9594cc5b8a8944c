import { eq, like } from 'drizzle-orm';
import type { Database } from '../db/database';
import { documents } from '../db/schema/documents';
import { stripImageMetadata } from '../modules/documents/metadata/stripImageMetadata';
import { storeFile, type FileStorage } from '../services/storage/fileStorage';

/** Applies the metadata removal of uploads to the image documents that are already stored. */
export async function stripStoredMetadata(
  db: Database,
  storage: FileStorage,
): Promise<string> {
  const rows = await db
    .select()
    .from(documents)
    .where(like(documents.mime, 'image/%'));
  const failures: string[] = [];
  let changedCount = 0;
  for (const { siteId, id, fileKey } of rows) {
    const bytes = await storage.readFile(fileKey);
    const strippedBytes = await stripImageMetadata(bytes).catch(() => null);
    if (!strippedBytes) {
      failures.push(`Malformed image: siteId=${siteId} documentId=${id}`);
    } else if (!strippedBytes.equals(bytes)) {
      await db
        .update(documents)
        .set({
          fileKey: await storeFile(storage, siteId, strippedBytes),
          byteCount: strippedBytes.length,
        })
        .where(eq(documents.fileKey, fileKey));
      await storage.deleteFile(fileKey);
      changedCount += 1;
    }
  }
  return [`Documents changed: ${changedCount}`, ...failures].join('\n');
}
