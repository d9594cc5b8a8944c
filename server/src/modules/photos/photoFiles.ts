import type { photoRoutes } from '@siteroll/core/contracts/photos';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { photos } from '../../db/schema/photos';
import { requireRow } from '../../http/errors';
import type { RouteContext, SiteContext } from '../../http/routeHandler';
import { photoModules } from '@siteroll/core/photos/photoModules';
import { buildPhotoVisibility } from './visibility';

type FileContext = RouteContext<typeof photoRoutes.getImage>;
type FileKeysQuery = ReturnType<typeof prepareFileKeysQuery>;

const queriesByDatabase = new WeakMap<Database, Map<string, FileKeysQuery>>();

function prepareFileKeysQuery(
  { db, site, modules }: SiteContext,
  statementName: string,
) {
  return db
    .select({ fileKey: photos.fileKey, thumbnailKey: photos.thumbnailKey })
    .from(photos)
    .where(
      and(
        eq(photos.siteId, sql.placeholder('siteId')),
        eq(photos.id, sql.placeholder('photoId')),
        buildPhotoVisibility({
          site,
          modules,
          userId: sql.placeholder('userId'),
        }),
      ),
    )
    .prepare(statementName);
}

/** Thumbnails are the most frequent request, so there is one prepared statement per combination of role and modules. */
function getFileKeysQuery(context: SiteContext): FileKeysQuery {
  const { db, site } = context;
  const moduleFlags = photoModules
    .map(module => Number(site.modules.includes(module)))
    .join('');
  const statementName = `find_photo_files_${site.role}_${moduleFlags}`;
  const queries = queriesByDatabase.get(db) ?? new Map<string, FileKeysQuery>();
  const query =
    queries.get(statementName) ?? prepareFileKeysQuery(context, statementName);
  queriesByDatabase.set(db, queries.set(statementName, query));
  return query;
}

async function authorizeDownload(context: FileContext) {
  const { params, userId, reply } = context;
  const fileKeys = requireRow(
    await getFileKeysQuery(context).execute({ ...params, userId }),
  );
  reply.type('image/jpeg');
  return fileKeys;
}

export async function readThumbnail(context: FileContext) {
  const { thumbnailKey } = await authorizeDownload(context);
  return context.services.storage.readFile(thumbnailKey);
}

export async function openImageStream(context: FileContext) {
  const { fileKey } = await authorizeDownload(context);
  return context.services.storage.openStream(fileKey);
}
