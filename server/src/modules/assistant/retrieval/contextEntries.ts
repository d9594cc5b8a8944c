import type { TaskEvent } from '@siteroll/core/contracts/tasks';
import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { users } from '../../../db/schema/accounts';
import { searchEntries } from '../../../db/schema/search';
import type { SiteContext } from '../../../http/routeHandler';
import { listEventsOfTasks } from '../../tasks/events';

const BATCH_SIZE = 16;

export type ContextEntry = typeof searchEntries.$inferSelect & {
  personName: string | null;
  /** The history of a task, newest first. */
  events: TaskEvent[];
};

async function loadEntries(
  context: SiteContext,
  entryIds: number[],
): Promise<ContextEntry[]> {
  const rows = await context.db
    .select({
      ...getTableColumns(searchEntries),
      personName: users.displayName,
    })
    .from(searchEntries)
    .leftJoin(users, eq(users.id, searchEntries.personId))
    .where(inArray(searchEntries.id, entryIds));
  const events = await listEventsOfTasks(
    context,
    rows.filter(row => row.recordType === 'task').map(row => row.recordId),
  );
  return entryIds
    .flatMap(id => rows.find(row => row.id === id) ?? [])
    .map(row => ({
      ...row,
      events: events.filter(
        event => row.recordType === 'task' && event.taskId === row.recordId,
      ),
    }));
}

/** Loads in batches, because a body can be 200 kB and the later entries seldom fit the budget. */
export async function* iterateEntries(
  context: SiteContext,
  entryIds: number[],
): AsyncGenerator<ContextEntry> {
  for (let start = 0; start < entryIds.length; start += BATCH_SIZE) {
    yield* await loadEntries(
      context,
      entryIds.slice(start, start + BATCH_SIZE),
    );
  }
}
