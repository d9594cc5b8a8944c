import {
  and,
  arrayOverlaps,
  eq,
  inArray,
  not,
  or,
  type SQL,
} from 'drizzle-orm';
import { photos } from '../../db/schema/photos';
import type { SiteContext } from '../../http/routeHandler';

export interface DeletionContext extends SiteContext {
  deleteFilesAfterCommit(fileKeys: string[]): void;
}

/** Deletes the site's photos that match all `conditions`, with their files, and returns the deleted rows. */
export async function deletePhotos(
  { db, site, deleteFilesAfterCommit }: DeletionContext,
  ...conditions: [SQL, ...(SQL | undefined)[]]
) {
  const rows = await db
    .delete(photos)
    .where(and(eq(photos.siteId, site.id), ...conditions))
    .returning({ fileKey: photos.fileKey, thumbnailKey: photos.thumbnailKey });
  deleteFilesAfterCommit(rows.flatMap(row => [row.fileKey, row.thumbnailKey]));
  return rows;
}

/** Deletes SOP or ledger photos and their markup copies. Log photos and null ids are ignored. */
export async function deleteRecordPhotos(
  context: DeletionContext,
  photoIds: readonly (string | null | undefined)[],
): Promise<void> {
  const ids = photoIds.filter(id => typeof id === 'string');
  if (ids.length > 0) {
    await deletePhotos(
      context,
      not(photos.isInLog),
      or(inArray(photos.id, ids), arrayOverlaps(photos.ancestorIds, ids)),
    );
  }
}

/** Call it while records still link to the photo. */
export async function deleteDerivedFiles(
  context: DeletionContext,
  photoId: string,
): Promise<void> {
  for (const module of context.modules) {
    await module.deleteDerivedFiles?.(context, photoId);
  }
}
