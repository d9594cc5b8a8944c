import {
  hasPermission,
  type SiteAccess,
} from '@siteroll/core/access/permissions';
import { logPhotoModules } from '@siteroll/core/photos/photoModules';
import { and, eq, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { photos } from '../../db/schema/photos';
import { matchSiteRecord } from '../../db/siteRecords';
import type { SiteTable } from '../../db/siteTable';
import { requireRow } from '../../http/errors';
import type { SiteContext } from '../../http/routeHandler';

export type PhotoRow = typeof photos.$inferSelect;

interface VisibilityContext extends Pick<SiteContext, 'modules'> {
  site: SiteAccess;
  userId: string | Placeholder;
}

/** Matches the rows of `linkTable` that link to the row of `photos`, or to a photo that it is a markup copy of. */
export function matchLinksToPhoto(linkTable: SiteTable<'photoId'>): SQL {
  return sql`${linkTable.siteId} = ${photos.siteId}
    and ${linkTable.photoId} = any(${photos.id} || ${photos.ancestorIds})`;
}

/**
 * A condition on `photos` that holds for the rows that the user may see. It does not restrict the site.
 * A link from a readable record also grants the markup copies of the linked photo.
 */
export function buildPhotoVisibility({
  site,
  userId,
  modules,
}: VisibilityContext): SQL {
  if (site.role === 'owner') {
    return sql`true`;
  }
  const canReadLog = hasPermission(site, { module: 'photos', action: 'read' });
  const canReadOwnUploads = hasPermission(site, {
    module: logPhotoModules,
    action: 'read',
  });
  const linkConditions = modules
    .filter(
      ({ key }) => key && hasPermission(site, { module: key, action: 'read' }),
    )
    .flatMap(module => module.photoLinkTables ?? [])
    .map(
      linkTable =>
        sql`exists (select from ${linkTable} where ${matchLinksToPhoto(linkTable)})`,
    );
  return sql`${or(
    canReadLog ? sql`${photos.isInLog}` : undefined,
    canReadOwnUploads ? eq(photos.uploadedBy, userId) : sql`false`,
    ...linkConditions,
  )}`;
}

export function matchVisiblePhoto(context: SiteContext, photoId: string) {
  return and(
    matchSiteRecord(photos, context.site.id, photoId),
    buildPhotoVisibility(context),
  );
}

export async function requireVisiblePhoto(
  context: SiteContext,
  photoId: string,
): Promise<PhotoRow> {
  return requireRow(
    await context.db
      .select()
      .from(photos)
      .where(matchVisiblePhoto(context, photoId)),
  );
}
