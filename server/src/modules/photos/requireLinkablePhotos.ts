import {
  isLogModule,
  type PhotoModule,
} from '@siteroll/core/photos/photoModules';
import { and, eq, inArray } from 'drizzle-orm';
import { photos } from '../../db/schema/photos';
import { createFieldError, createNotFoundError } from '../../http/errors';
import type { SiteContext } from '../../http/routeHandler';
import { buildPhotoVisibility } from './visibility';

/**
 * Rejects a link that would widen access: the user must see each photo, a log photo links only to the
 * records of log modules, and a record-owned photo only to those of its own module. Null ids are ignored.
 */
export async function requireLinkablePhotos(
  context: SiteContext,
  module: PhotoModule,
  photoIds: readonly (string | null | undefined)[],
): Promise<void> {
  const uniqueIds = [...new Set(photoIds)].filter(id => typeof id === 'string');
  if (uniqueIds.length === 0) {
    return;
  }
  const rows = await context.db
    .select({ id: photos.id, module: photos.module, isInLog: photos.isInLog })
    .from(photos)
    .where(
      and(
        eq(photos.siteId, context.site.id),
        inArray(photos.id, uniqueIds),
        buildPhotoVisibility(context),
      ),
    );
  const missingIds = uniqueIds.filter(
    id => !rows.some(row => row.id === id.toLowerCase()),
  );
  if (missingIds.length > 0) {
    throw createNotFoundError(missingIds);
  }
  const canLink = rows.every(row =>
    row.isInLog ? isLogModule(module) : row.module === module,
  );
  if (!canLink) {
    throw createFieldError(
      'photoIds',
      'This photo belongs to another part of the site and can’t be attached here.',
    );
  }
}
