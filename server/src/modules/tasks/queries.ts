import type { Page } from '@siteroll/core/api/pagination';
import type { RouteQuery } from '@siteroll/core/api/route';
import type { Task, taskRoutes } from '@siteroll/core/contracts/tasks';
import { UNDATED_SORT_KEY } from '@siteroll/core/tasks/taskOrder';
import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNull,
  ne,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { createKeyset } from '../../db/keyset';
import { buildDueSortKey, taskPhotos, tasks } from '../../db/schema/tasks';
import { matchSiteRecord } from '../../db/siteRecords';
import { requireRow } from '../../http/errors';
import type { SiteContext } from '../../http/routeHandler';
import { afterPhotoLinks, photoLinks } from './photoLinks';

type TaskRow = typeof tasks.$inferSelect;

const taskColumns = {
  ...getTableColumns(tasks),
  photoIds: photoLinks.photoIdsColumn,
  afterPhotoIds: afterPhotoLinks.photoIdsColumn,
  markupIdsByPhotoId: photoLinks.markupIdsColumn,
};

export const dueDateKeyset = createKeyset<TaskRow>('asc', [
  [buildDueSortKey(tasks.dueDate), task => task.dueDate ?? UNDATED_SORT_KEY],
  [tasks.createdAt, task => task.createdAt],
  [tasks.id, task => task.id],
]);

const completionKeyset = createKeyset<TaskRow>('desc', [
  [tasks.completedAt, task => String(task.completedAt)],
  [tasks.id, task => task.id],
]);

/** An absent `value` matches every row, and an empty one matches null. */
export function matchFilterValue(
  column: Column,
  value: string | undefined,
): SQL | undefined {
  if (value === undefined) {
    return undefined;
  }
  return value === '' ? isNull(column) : eq(column, value);
}

export async function listTasks(
  { db, site }: SiteContext,
  {
    state,
    assigneeId,
    unit,
    photoId,
    issueId,
    cursor,
    limit,
  }: RouteQuery<typeof taskRoutes.list>,
): Promise<Page<Task>> {
  const keyset = state === 'complete' ? completionKeyset : dueDateKeyset;
  const linkedTaskIds =
    photoId &&
    db
      .select({ id: taskPhotos.recordId })
      .from(taskPhotos)
      .where(
        and(eq(taskPhotos.siteId, site.id), eq(taskPhotos.photoId, photoId)),
      );
  return keyset.fetchPage(
    db.select(taskColumns).from(tasks).$dynamic(),
    and(
      eq(tasks.siteId, site.id),
      state === 'unfinished'
        ? ne(tasks.state, 'complete')
        : matchFilterValue(tasks.state, state),
      matchFilterValue(tasks.assigneeId, assigneeId),
      matchFilterValue(tasks.unit, unit),
      matchFilterValue(tasks.issueId, issueId),
      linkedTaskIds ? inArray(tasks.id, linkedTaskIds) : undefined,
    ),
    { cursor, limit },
  );
}

export async function getTask(
  { db, site }: SiteContext,
  taskId: string,
): Promise<Task> {
  return requireRow(
    await db
      .select(taskColumns)
      .from(tasks)
      .where(matchSiteRecord(tasks, site.id, taskId)),
  );
}
