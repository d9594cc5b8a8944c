import { and, eq } from 'drizzle-orm';
import { taskPhotos } from '../../db/schema/tasks';
import type { SiteContext } from '../../http/routeHandler';
import { insertEvents } from './events';

/** Adds the removal to the history of each task that links to the photo. */
export async function recordPhotoDeletion(
  context: SiteContext,
  photoId: string,
): Promise<void> {
  const { db, site } = context;
  const links = await db
    .select({ taskId: taskPhotos.recordId })
    .from(taskPhotos)
    .where(
      and(eq(taskPhotos.siteId, site.id), eq(taskPhotos.photoId, photoId)),
    );
  for (const { taskId } of links) {
    await insertEvents(context, taskId, [
      { type: 'photosRemoved', value: '1' },
    ]);
  }
}
