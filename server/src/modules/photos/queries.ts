import { buildPath, type RouteQuery } from '@siteroll/core/api/route';
import {
  photoRoutes,
  type Photo,
  type PhotoUnitFilter,
} from '@siteroll/core/contracts/photos';
import { addCalendarDays } from '@siteroll/core/dates/calendarDate';
import { getDayStart } from '@siteroll/core/dates/wallTime';
import { and, eq, gte, isNull, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { users } from '../../db/schema/accounts';
import { photoCounts, photos } from '../../db/schema/photos';
import { requireRow } from '../../http/errors';
import type { SiteContext } from '../../http/routeHandler';
import { matchVisiblePhoto } from './visibility';

const logKeyset = createKeyset<Pick<Photo, 'takenAt' | 'id'>>('desc', [
  [photos.takenAt, photo => photo.takenAt],
  [photos.id, photo => photo.id],
]);

export function selectPhotos(db: Database) {
  return db
    .select({
      id: photos.id,
      siteId: photos.siteId,
      unit: photos.unit,
      caption: photos.caption,
      uploadedBy: photos.uploadedBy,
      uploaderName: users.displayName,
      uploadedAt: photos.uploadedAt,
      takenAt: photos.takenAt,
      hasCaptureTime: photos.hasCaptureTime,
      isMarkup: sql<boolean>`${photos.ancestorIds} is not null`,
      originalId: photos.originalId,
      retakeOfId: photos.retakeOfId,
      batchId: photos.batchId,
      redacted: photos.redacted,
      module: photos.module,
      width: photos.width,
      height: photos.height,
      sha256: photos.sha256,
      thumbhash: photos.thumbhash,
    })
    .from(photos)
    .innerJoin(users, eq(users.id, photos.uploadedBy));
}

export function addImageUrl(row: Omit<Photo, 'url'>): Photo {
  return {
    ...row,
    url: buildPath(photoRoutes.getImage.path, {
      siteId: row.siteId,
      photoId: row.id,
    }),
  };
}

export async function getPhoto(
  context: SiteContext,
  photoId: string,
): Promise<Photo> {
  return addImageUrl(
    requireRow(
      await selectPhotos(context.db).where(matchVisiblePhoto(context, photoId)),
    ),
  );
}

export function matchLogPhotos(
  siteId: string,
  { unit, hasNoUnit }: PhotoUnitFilter = {},
) {
  return and(
    eq(photos.siteId, siteId),
    sql`${photos.isInLog}`,
    unit === undefined ? undefined : eq(photos.unit, unit),
    hasNoUnit ? isNull(photos.unit) : undefined,
  );
}

export async function listPhotos(
  { db, site }: SiteContext,
  query: RouteQuery<typeof photoRoutes.list>,
) {
  const { batchId, startDate, endDate } = query;
  const page = await logKeyset.fetchPage(
    selectPhotos(db).$dynamic(),
    and(
      matchLogPhotos(site.id, query),
      batchId ? eq(photos.batchId, batchId) : undefined,
      startDate
        ? gte(photos.takenAt, getDayStart(startDate, site.timeZone))
        : undefined,
      endDate
        ? lt(
            photos.takenAt,
            getDayStart(addCalendarDays(endDate, 1), site.timeZone),
          )
        : undefined,
    ),
    query,
  );
  return { ...page, items: page.items.map(addImageUrl) };
}

export async function countLogPhotos({
  db,
  site,
}: SiteContext): Promise<number> {
  const [row] = await db
    .select()
    .from(photoCounts)
    .where(eq(photoCounts.siteId, site.id));
  return row?.photoCount ?? 0;
}
