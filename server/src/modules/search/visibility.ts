import { hasPermission } from '@siteroll/core/access/permissions';
import {
  recordModules,
  type RecordType,
} from '@siteroll/core/contracts/recordLink';
import { logPhotoModules } from '@siteroll/core/photos/photoModules';
import {
  and,
  arrayOverlaps,
  eq,
  inArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { documents } from '../../db/schema/documents';
import { searchEntries } from '../../db/schema/search';
import type { SiteContext } from '../../http/routeHandler';
import { matchVisibleDocuments } from '../documents/visibility';

export const recordTypes = Object.keys(recordModules) as RecordType[];

/**
 * The photos that `buildPhotoVisibility` grants without the photo log. It reads only the entry,
 * because looking up the links of each match is too slow on a large site.
 */
function matchOwnOrLinkedPhotos({
  site,
  userId,
}: SiteContext): SQL | undefined {
  const readableModules = logPhotoModules.filter(module =>
    hasPermission(site, { module, action: 'read' }),
  );
  if (readableModules.length === 0) {
    return undefined;
  }
  return and(
    eq(searchEntries.recordType, 'photo'),
    or(
      eq(searchEntries.personId, userId),
      arrayOverlaps(searchEntries.linkModules, readableModules),
    ),
  );
}

/** A condition on `searchEntries` that holds for the records of this site that the user may open. */
export function matchVisibleEntries(context: SiteContext): SQL {
  const { site } = context;
  const { siteId, recordType, recordId } = searchEntries;
  const matchesSite = eq(siteId, site.id);
  if (site.role === 'owner') {
    return matchesSite;
  }
  const canRead = (type: RecordType) =>
    hasPermission(site, { module: recordModules[type], action: 'read' });
  const isVisibleDocument = sql`(${recordType} = 'document' and ${recordId} in (
    select ${documents.id} from ${documents} where ${matchVisibleDocuments(site)}))`;
  return sql`(${matchesSite} and ${or(
    inArray(
      recordType,
      recordTypes.filter(type => type !== 'document' && canRead(type)),
    ),
    canRead('document') ? isVisibleDocument : undefined,
    canRead('photo') ? undefined : matchOwnOrLinkedPhotos(context),
  )})`;
}
