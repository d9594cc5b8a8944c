import type { TaskCount } from '@siteroll/core/contracts/tasks';
import { and, count, eq, gt, ne, sum, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/database';
import { taskCounts, tasks } from '../../db/schema/tasks';
import type { SiteContext } from '../../http/routeHandler';
import { matchFilterValue } from './queries';

export function listTaskCounts(
  { db, site }: SiteContext,
  unit: string | undefined,
): Promise<TaskCount[]> {
  if (unit === undefined) {
    return db
      .select()
      .from(taskCounts)
      .where(and(eq(taskCounts.siteId, site.id), gt(taskCounts.taskCount, 0)));
  }
  return db
    .select({
      state: tasks.state,
      assigneeId: tasks.assigneeId,
      taskCount: count(),
    })
    .from(tasks)
    .where(and(eq(tasks.siteId, site.id), matchFilterValue(tasks.unit, unit)))
    .groupBy(tasks.state, tasks.assigneeId);
}

/** `condition` selects rows of `taskCounts`. */
export async function countUnfinishedTasks(
  db: Database,
  condition: SQL | undefined,
): Promise<number> {
  const rows = await db
    .select({ taskCount: sum(taskCounts.taskCount) })
    .from(taskCounts)
    .where(and(ne(taskCounts.state, 'complete'), condition));
  return Number(getOnlyRow(rows).taskCount ?? 0);
}
