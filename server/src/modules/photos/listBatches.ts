import {
  BATCH_PREVIEW_COUNT,
  type PhotoBatch,
  type photoRoutes,
} from '@siteroll/core/contracts/photos';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { createKeyset } from '../../db/keyset';
import { users } from '../../db/schema/accounts';
import { photoBatches, photos } from '../../db/schema/photos';
import type { RouteContext } from '../../http/routeHandler';
import { matchLogPhotos } from './queries';

const batchKeyset = createKeyset<PhotoBatch>('desc', [
  [photoBatches.uploadedAt, batch => batch.uploadedAt],
  [photoBatches.id, batch => batch.id],
]);

export async function listBatches({
  db,
  site,
  query,
}: RouteContext<typeof photoRoutes.listBatches>) {
  const contents = db
    .select({
      units: sql<(string | null)[]>`array_agg(distinct ${photos.unit})`.as(
        'units',
      ),
      previewPhotoIds: sql<
        string[]
      >`(array_agg(${photos.id} order by ${photos.takenAt} desc))[1:${BATCH_PREVIEW_COUNT}]`.as(
        'preview_photo_ids',
      ),
    })
    .from(photos)
    .where(and(matchLogPhotos(site.id), eq(photos.batchId, photoBatches.id)))
    .as('contents');
  return batchKeyset.fetchPage(
    db
      .select({
        ...getTableColumns(photoBatches),
        uploaderName: users.displayName,
        units: contents.units,
        previewPhotoIds: contents.previewPhotoIds,
      })
      .from(photoBatches)
      .innerJoin(users, eq(users.id, photoBatches.uploadedBy))
      .crossJoinLateral(contents)
      .$dynamic(),
    and(eq(photoBatches.siteId, site.id)),
    query,
  );
}
