import { compareByDueDate } from '@siteroll/core/tasks/taskOrder';
import { listDisplayPhotoIds } from '@siteroll/core/tasks/taskPhotos';
import { and, eq, inArray, isNull, ne, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { sites } from '../../db/schema/sites';
import {
  buildDueSortKey,
  taskCounts,
  taskPhotos,
  tasks,
} from '../../db/schema/tasks';
import type { AccountContext } from '../../http/routeHandler';
import { createPhotoLinks } from '../photos/photoLinks';
import type { AttentionResult } from '../serverModule';
import type { AuthorizedSite } from '../sites/authorizedSite';
import { countUnfinishedTasks } from './counts';
import { dueDateKeyset } from './queries';

/** The lateral join reads at most `limit` index entries from each site. */
async function listEarliestDueTasks(
  db: Database,
  siteIds: string[],
  limit: number,
  assigneeCondition?: SQL,
) {
  if (siteIds.length === 0) {
    return [];
  }
  const { id, siteId, title, unit, dueDate, createdAt } = tasks;
  // The planner does not treat IS NULL as a constant, so the order must name the whole index.
  const indexOrder = assigneeCondition
    ? [tasks.assigneeId, ...dueDateKeyset.orderBy]
    : dueDateKeyset.orderBy;
  const siteTasks = db
    .select({ id, siteId, title, unit, dueDate, createdAt })
    .from(tasks)
    .where(
      and(
        eq(tasks.siteId, sites.id),
        ne(tasks.state, 'complete'),
        assigneeCondition,
      ),
    )
    .orderBy(...indexOrder)
    .limit(limit)
    .as('task');
  const photoLinks = createPhotoLinks('tasks', taskPhotos, siteTasks);
  return db
    .select({
      id: siteTasks.id,
      siteId: siteTasks.siteId,
      title: siteTasks.title,
      unit: siteTasks.unit,
      dueDate: siteTasks.dueDate,
      createdAt: siteTasks.createdAt,
      photoIds: photoLinks.photoIdsColumn,
      markupIdsByPhotoId: photoLinks.markupIdsColumn,
    })
    .from(sites)
    .crossJoinLateral(siteTasks)
    .where(inArray(sites.id, siteIds))
    .orderBy(
      buildDueSortKey(siteTasks.dueDate),
      siteTasks.createdAt,
      siteTasks.id,
    )
    .limit(limit);
}

/** An owner gets every unfinished task. A member gets their own and the unassigned ones. */
export async function listTaskAttentionItems(
  { db, userId }: AccountContext,
  authorizedSites: AuthorizedSite[],
  limit: number,
): Promise<AttentionResult> {
  const listSiteIds = (role: AuthorizedSite['role']) =>
    authorizedSites.filter(site => site.role === role).map(site => site.id);
  const ownerSiteIds = listSiteIds('owner');
  const memberSiteIds = listSiteIds('member');

  const [totalCount, ...rowLists] = await Promise.all([
    countUnfinishedTasks(
      db,
      or(
        inArray(taskCounts.siteId, ownerSiteIds),
        and(
          inArray(taskCounts.siteId, memberSiteIds),
          or(eq(taskCounts.assigneeId, userId), isNull(taskCounts.assigneeId)),
        ),
      ),
    ),
    listEarliestDueTasks(db, ownerSiteIds, limit),
    listEarliestDueTasks(
      db,
      memberSiteIds,
      limit,
      eq(tasks.assigneeId, userId),
    ),
    listEarliestDueTasks(db, memberSiteIds, limit, isNull(tasks.assigneeId)),
  ]);
  const rows = rowLists.flat().sort(compareByDueDate).slice(0, limit);
  return {
    items: rows.map(row => ({
      ...row,
      type: 'task',
      photoId: listDisplayPhotoIds(row)[0],
    })),
    totalCount,
  };
}
