import type { Page } from '@siteroll/core/api/pagination';
import type { RouteBody, RouteQuery } from '@siteroll/core/api/route';
import {
  taskFieldNames,
  type Task,
  type TaskEvent,
  type taskRoutes,
} from '@siteroll/core/contracts/tasks';
import { and, eq, inArray } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { users } from '../../db/schema/accounts';
import { taskEvents, tasks } from '../../db/schema/tasks';
import { getSiteRecord } from '../../db/siteRecords';
import type { SiteContext } from '../../http/routeHandler';

type EventRow = typeof taskEvents.$inferSelect;

type NewEvent = Pick<
  typeof taskEvents.$inferInsert,
  'id' | 'type' | 'value' | 'previousValue'
>;

const keyset = createKeyset<EventRow>('desc', [
  [taskEvents.sequence, event => event.sequence],
]);

function countMissingIds(ids: string[], otherIds: string[]): number {
  return ids.filter(id => !otherIds.includes(id)).length;
}

export function listChangeEvents(previous: Task, current: Task): NewEvent[] {
  const fieldEvents = taskFieldNames
    .filter(name => previous[name] !== current[name])
    .map(name => ({
      type: name,
      value: current[name],
      previousValue: previous[name],
    }));
  const photoCounts = [
    [
      'photosAdded',
      countMissingIds(current.photoIds, [
        ...previous.photoIds,
        ...current.afterPhotoIds,
      ]),
    ],
    [
      'afterPhotosAdded',
      countMissingIds(current.afterPhotoIds, previous.afterPhotoIds),
    ],
    ['photosRemoved', countMissingIds(previous.photoIds, current.photoIds)],
  ] as const;
  const photoEvents = photoCounts
    .filter(([, photoCount]) => photoCount > 0)
    .map(([type, photoCount]) => ({ type, value: String(photoCount) }));
  return [...fieldEvents, ...photoEvents];
}

export async function insertEvents(
  { db, site, userId, now }: SiteContext,
  taskId: string,
  events: NewEvent[],
): Promise<EventRow[]> {
  if (events.length === 0) {
    return [];
  }
  return db
    .insert(taskEvents)
    .values(
      events.map(event => ({
        ...event,
        siteId: site.id,
        taskId,
        actorId: userId,
        createdAt: now,
      })),
    )
    .returning();
}

/** Events store user ids, so that history follows a renamed or anonymized account. */
async function resolveUserNames(
  db: Database,
  rows: EventRow[],
): Promise<TaskEvent[]> {
  const userIds = rows
    .flatMap(row =>
      row.type === 'assigneeId'
        ? [row.actorId, row.value, row.previousValue]
        : [row.actorId],
    )
    .filter(id => id !== null);
  const namedUsers = await db
    .select({ id: users.id, displayName: users.displayName })
    .from(users)
    .where(inArray(users.id, [...new Set(userIds)]));
  const findName = (id: string | null) =>
    namedUsers.find(user => user.id === id)?.displayName ?? null;
  return rows.map(row => ({
    ...row,
    actorName: findName(row.actorId) ?? '',
    ...(row.type === 'assigneeId' && {
      value: findName(row.value),
      previousValue: findName(row.previousValue),
    }),
  }));
}

export async function listEvents(
  { db, site }: SiteContext,
  taskId: string,
  query: RouteQuery<typeof taskRoutes.listEvents>,
): Promise<Page<TaskEvent>> {
  await getSiteRecord({ db, site }, tasks, taskId);
  const { items, nextCursor } = await keyset.fetchPage(
    db.select().from(taskEvents).$dynamic(),
    and(eq(taskEvents.siteId, site.id), eq(taskEvents.taskId, taskId)),
    query,
  );
  return { items: await resolveUserNames(db, items), nextCursor };
}

/** Newest first. */
export async function listEventsOfTasks(
  { db, site }: SiteContext,
  taskIds: string[],
): Promise<TaskEvent[]> {
  const rows = await db
    .select()
    .from(taskEvents)
    .where(
      and(eq(taskEvents.siteId, site.id), inArray(taskEvents.taskId, taskIds)),
    )
    .orderBy(...keyset.orderBy);
  return resolveUserNames(db, rows);
}

export async function createComment(
  context: SiteContext,
  taskId: string,
  { id, text }: RouteBody<typeof taskRoutes.createComment>,
): Promise<TaskEvent> {
  const rows = await insertEvents(context, taskId, [
    { id, type: 'comment', value: text },
  ]);
  return getOnlyRow(await resolveUserNames(context.db, rows));
}
