import type { Photo, photoRoutes } from '@siteroll/core/contracts/photos';
import { getEditPermission } from '@siteroll/core/photos/photoModules';
import { and, inArray } from 'drizzle-orm';
import { photos } from '../../db/schema/photos';
import { matchSiteRecord } from '../../db/siteRecords';
import { requireRow } from '../../http/errors';
import type { RouteContext } from '../../http/routeHandler';
import { requirePermission } from '../sites/authorizedSite';
import { resolveUnit } from '../sites/resolveUnit';
import { getPhoto, matchLogPhotos } from './queries';
import { requireVisiblePhoto } from './visibility';

export async function updatePhoto(
  context: RouteContext<typeof photoRoutes.update>,
): Promise<Photo> {
  const { db, site, userId, params, body } = context;
  const photo = await requireVisiblePhoto(context, params.photoId);
  requirePermission(site, getEditPermission(photo, userId));
  await db
    .update(photos)
    .set({ caption: body.caption, unit: await resolveUnit(context, body.unit) })
    .where(matchSiteRecord(photos, site.id, photo.id));
  return getPhoto(context, photo.id);
}

export async function setPhotosUnit(
  context: RouteContext<typeof photoRoutes.setUnit>,
): Promise<void> {
  const { db, site, body } = context;
  const updatedRows = await db
    .update(photos)
    .set({ unit: await resolveUnit(context, body.unit) })
    .where(and(matchLogPhotos(site.id), inArray(photos.id, body.photoIds)))
    .returning({ id: photos.id });
  // A photo that was deleted while the change was queued does not fail the others.
  requireRow(updatedRows);
}
