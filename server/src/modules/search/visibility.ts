import { hasPermission } from '@siteroll/core/access/permissions';
import {
  recordModules,
  type RecordType,
} from '@siteroll/core/contracts/recordLink';
import { eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { documents } from '../../db/schema/documents';
import { searchEntries } from '../../db/schema/search';
import type { SiteContext } from '../../http/routeHandler';
import { matchVisibleDocuments } from '../documents/visibility';

export const recordTypes = Object.keys(recordModules) as RecordType[];

/**
 * A condition on `searchEntries` that holds only for records of this site that the user may open.
 * Photos require the photo log, because checking the links of each match is too slow on a large site.
 */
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
  )})`;
}
