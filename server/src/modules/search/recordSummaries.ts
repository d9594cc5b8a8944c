import type { RecordLink } from '@siteroll/core/contracts/recordLink';
import type { RecordSummary } from '@siteroll/core/contracts/search';
import { and, inArray, sql, type SQL } from 'drizzle-orm';
import type { PhotoLinkTable } from '../../db/photoLinkTable';
import { issuePhotos } from '../../db/schema/issues';
import { searchEntries } from '../../db/schema/search';
import { taskPhotos } from '../../db/schema/tasks';
import type { SiteContext } from '../../http/routeHandler';
import { matchVisibleEntries } from './visibility';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';

function selectFirstPhotoId(linkTable: PhotoLinkTable): SQL {
  return sql`(
    select ${linkTable.photoId} from ${linkTable}
    where ${linkTable.siteId} = ${searchEntries.siteId} and ${linkTable.recordId} = ${searchEntries.recordId}
    order by ${linkTable.sequence} limit 1)`;
}

export const summaryColumns = {
  type: searchEntries.recordType,
  id: searchEntries.recordId,
  title: searchEntries.title,
  unit: searchEntries.unit,
  status: searchEntries.status,
  occurredAt: searchEntries.occurredAt,
  occurredOn: searchEntries.occurredOn,
  dueDate: searchEntries.dueDate,
  photoId: sql<string | null>`case ${searchEntries.recordType}
    when 'photo' then ${searchEntries.recordId}
    when 'task' then ${selectFirstPhotoId(taskPhotos)}
    when 'issue' then ${selectFirstPhotoId(issuePhotos)} end`,
};

export function getEntryDate(
  {
    occurredAt,
    occurredOn,
  }: Pick<typeof searchEntries.$inferSelect, 'occurredAt' | 'occurredOn'>,
  timeZone: string,
): RecordSummary['date'] {
  return occurredOn ?? (occurredAt && getCalendarDate(occurredAt, timeZone));
}

export function isSameRecord(first: RecordLink, second: RecordLink): boolean {
  return first.type === second.type && first.id === second.id;
}

/** Leaves out the records that were deleted or that the user may no longer open. */
export async function listRecordSummaries(
  context: SiteContext,
  links: RecordLink[],
): Promise<RecordSummary[]> {
  const rows = await context.db
    .select(summaryColumns)
    .from(searchEntries)
    .where(
      and(
        matchVisibleEntries(context),
        inArray(searchEntries.recordType, [
          ...new Set(links.map(link => link.type)),
        ]),
        inArray(
          searchEntries.recordId,
          links.map(link => link.id),
        ),
      ),
    );
  return links
    .flatMap(link => rows.find(row => isSameRecord(row, link)) ?? [])
    .map(row => ({ ...row, date: getEntryDate(row, context.site.timeZone) }));
}
