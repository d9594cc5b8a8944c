import type { TaskEvent } from '@siteroll/core/contracts/tasks';
import { eq, getTableColumns, inArray } from 'drizzle-orm';
import { users } from '../../../db/schema/accounts';
import { searchEntries } from '../../../db/schema/search';
import type { SiteContext } from '../../../http/routeHandler';
import { listEventsOfTasks } from '../../tasks/events';
import type { Excerpt } from './excerpt';
import { getEntryText } from './passages';

const BATCH_SIZE = 16;

export type ContextEntry = typeof searchEntries.$inferSelect & {
  /** The title and the body. */
  text: string;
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
  return rows.map(row => ({
    ...row,
    text: getEntryText(row),
    events: events.filter(
      event => row.recordType === 'task' && event.taskId === row.recordId,
    ),
  }));
}

/** Loads in batches, because a body can be 200 kB and the later entries seldom fit the budget. */
export async function* iterateExcerpts(
  context: SiteContext,
  excerpts: Excerpt[],
): AsyncGenerator<Excerpt & { entry: ContextEntry }> {
  const entriesById = new Map<number, ContextEntry>();
  for (let start = 0; start < excerpts.length; start += BATCH_SIZE) {
    const batch = excerpts.slice(start, start + BATCH_SIZE);
    const newIds = batch
      .map(excerpt => excerpt.entryId)
      .filter(id => !entriesById.has(id));
    for (const entry of await loadEntries(context, newIds)) {
      entriesById.set(entry.id, entry);
    }
    for (const excerpt of batch) {
      const entry = entriesById.get(excerpt.entryId);
      if (entry) {
        yield { ...excerpt, entry };
      }
    }
  }
}
