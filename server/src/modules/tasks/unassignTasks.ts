import { sql } from 'drizzle-orm';
import type { AccountContext } from '../../http/routeHandler';

/** Records each change in the task's history, with the requesting user as its actor. */
export async function unassignTasks(
  { db, userId, now }: AccountContext,
  siteId: string,
  assigneeId: string,
): Promise<void> {
  await db.execute(sql`
    with unassigned_tasks as (
      update tasks set assignee_id = null, updated_at = ${now}
      where site_id = ${siteId} and assignee_id = ${assigneeId}
      returning site_id, id
    )
    insert into task_events (site_id, task_id, type, previous_value, actor_id, created_at)
    select site_id, id, 'assigneeId', ${assigneeId}, ${userId}, ${now} from unassigned_tasks`);
}
