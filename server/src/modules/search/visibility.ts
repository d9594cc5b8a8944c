import { hasPermission } from '@siteroll/core/access/permissions';
import {
  recordModules,
  type RecordType,
} from '@siteroll/core/contracts/recordLink';
import { eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { documents } from '../../db/schema/documents';
import { photos } from '../../db/schema/photos';
import { searchEntries } from '../../db/schema/search';
import type { SiteContext } from '../../http/routeHandler';
import { matchVisibleDocuments } from '../documents/visibility';
import { buildPhotoVisibility } from '../photos/visibility';

export const recordTypes = Object.keys(recordModules) as RecordType[];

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
  const isVisiblePhoto = sql`(${recordType} = 'photo' and exists (
    select from ${photos}
    where ${photos.siteId} = ${site.id} and ${photos.id} = ${recordId} and ${buildPhotoVisibility(context)}))`;
  return sql`(${matchesSite} and ${or(
    inArray(
      recordType,
      recordTypes.filter(type => type !== 'document' && canRead(type)),
    ),
    canRead('document') ? isVisibleDocument : undefined,
    canRead('photo') ? undefined : isVisiblePhoto,
  )})`;
}
