import type { TaskEvent } from '@siteroll/core/contracts/tasks';
import type { TaskCategory } from '@siteroll/core/tasks/categories';
import type { TaskState } from '@siteroll/core/tasks/states';
import { UNDATED_SORT_KEY } from '@siteroll/core/tasks/taskOrder';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
  type UpdateDeleteAction,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../columns';
import { createPhotoLinkTable } from '../photoLinkTable';
import {
  createSiteForeignKey,
  createSiteIdColumn,
  createSitePrimaryKey,
  createSiteRecordColumns,
} from '../siteTable';
import { users } from './accounts';
import { issues } from './issues';
import { memberships } from './sites';

/** A query uses the due date indexes only if it repeats this expression. */
export function buildDueSortKey(dueDate: SQLWrapper): SQL {
  return sql`coalesce(${dueDate}, date '${sql.raw(UNDATED_SORT_KEY)}')`;
}

export const tasks = pgTable(
  'tasks',
  {
    ...createSiteRecordColumns(),
    title: text().notNull(),
    description: text().notNull(),
    category: text().$type<TaskCategory>().notNull(),
    unit: text(),
    room: text(),
    reporter: text(),
    dueDate: date(),
    assigneeId: uuid(),
    issueId: uuid(),
    state: text().$type<TaskState>().notNull(),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
    completedAt: isoTimestamp(),
  },
  table => {
    const dueOrder = [
      buildDueSortKey(table.dueDate),
      table.createdAt,
      table.id,
    ];
    const isUnfinished = sql`${table.state} <> 'complete'`;
    return [
      createSitePrimaryKey(table),
      // Deleting a membership unassigns that member's tasks.
      foreignKey({
        name: 'tasks_assignee_id_fk',
        columns: [table.assigneeId, table.siteId],
        foreignColumns: [memberships.userId, memberships.siteId],
      }).onDelete('set null (assignee_id)' as UpdateDeleteAction),
      createSiteForeignKey(table, table.issueId, issues, 'set null'),
      index('tasks_issue_index')
        .on(table.siteId, table.issueId)
        .where(sql`${table.issueId} is not null`),
      index('tasks_due_index').on(table.siteId, ...dueOrder),
      index('tasks_unfinished_due_index')
        .on(table.siteId, ...dueOrder)
        .where(isUnfinished),
      index('tasks_state_due_index')
        .on(table.siteId, table.state, ...dueOrder)
        .where(isUnfinished),
      index('tasks_assignee_due_index')
        .on(table.siteId, table.assigneeId, ...dueOrder)
        .where(isUnfinished),
      index('tasks_completion_index')
        .on(table.siteId, table.completedAt, table.id)
        .where(sql`${table.state} = 'complete'`),
      index('tasks_assignee_index').on(
        table.siteId,
        table.assigneeId,
        table.completedAt,
        table.id,
      ),
      index('tasks_unit_index').on(
        table.siteId,
        table.unit,
        table.state,
        table.assigneeId,
      ),
    ];
  },
);

/** Written only by the triggers on `tasks`, so that counting does not scan a site's tasks. */
export const taskCounts = pgTable(
  'task_counts',
  {
    siteId: createSiteIdColumn(),
    state: text().$type<TaskState>().notNull(),
    assigneeId: uuid(),
    taskCount: integer().notNull(),
  },
  table => [
    unique('task_counts_unique')
      .on(table.siteId, table.state, table.assigneeId)
      .nullsNotDistinct(),
  ],
);

/** The users whose membership of a site was deleted. Written only by a trigger on `memberships`. */
export const formerMembers = pgTable(
  'former_members',
  {
    siteId: createSiteIdColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  table => [primaryKey({ columns: [table.siteId, table.userId] })],
);

export const taskPhotos = createPhotoLinkTable('task_photos', tasks);

/** The subset of `taskPhotos` that shows the finished work. */
export const taskAfterPhotos = createPhotoLinkTable('task_after_photos', tasks);

export const taskEvents = pgTable(
  'task_events',
  {
    ...createSiteRecordColumns(),
    taskId: uuid().notNull(),
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    type: text().$type<TaskEvent['type']>().notNull(),
    value: text(),
    previousValue: text(),
    actorId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: isoTimestamp().notNull(),
  },
  table => [
    createSitePrimaryKey(table),
    createSiteForeignKey(table, table.taskId, tasks, 'cascade'),
    index('task_events_task_index').on(
      table.siteId,
      table.taskId,
      table.sequence,
    ),
  ],
);
