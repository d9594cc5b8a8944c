import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { limits } from '../limits';
import { taskCategories } from '../tasks/categories';
import { taskStates } from '../tasks/states';
import {
  calendarDateSchema,
  createPatchSchema,
  createTextSchema,
  createTitleSchema,
  idSchema,
  inputTimestampSchema,
  noteSchema,
  timestampSchema,
  unitSchema,
} from './fields';
import { photoIdsSchema } from './photos';

const optionalTextSchema = createTextSchema(limits.titleCharacters)
  .nullable()
  .overwrite(text => text || null);

/** The fields that a user edits. */
export const taskFieldsSchema = z.object({
  title: createTitleSchema('Say what needs doing.'),
  description: noteSchema,
  category: z.enum(taskCategories),
  unit: unitSchema.nullable(),
  room: optionalTextSchema,
  reporter: optionalTextSchema,
  dueDate: calendarDateSchema.nullable(),
  assigneeId: idSchema.nullable(),
  state: z.enum(taskStates),
});

export type TaskFields = z.infer<typeof taskFieldsSchema>;

export const taskFieldNames = taskFieldsSchema.keyof().options;

const { shape } = taskFieldsSchema;

export const newTaskSchema = z.object({
  id: idSchema.optional(),
  title: shape.title,
  description: shape.description.default(''),
  category: shape.category.default('other'),
  unit: shape.unit.default(null),
  room: shape.room.default(null),
  reporter: shape.reporter.default(null),
  dueDate: shape.dueDate.default(null),
  assigneeId: shape.assigneeId.default(null),
  state: shape.state.default('open'),
  photoIds: photoIdsSchema.default([]),
  issueId: idSchema.nullable().default(null),
});

const taskPatchSchema = createPatchSchema(
  taskFieldsSchema.extend({
    completedAt: inputTimestampSchema.describe(
      'With a move to `complete`: when the work was completed, if earlier than the request.',
    ),
    addPhotoIds: photoIdsSchema,
    addAfterPhotoIds: photoIdsSchema,
    removePhotoIds: photoIdsSchema,
  }),
);

const taskSchema = taskFieldsSchema.extend({
  id: idSchema,
  siteId: idSchema,
  /** The issue that the task was created from. */
  issueId: idSchema.nullable(),
  photoIds: z.array(idSchema),
  /** The entries of `photoIds` that show the finished work. */
  afterPhotoIds: z.array(idSchema),
  /** The latest markup copy of each entry of `photoIds` that has one. */
  markupIdsByPhotoId: z.record(z.string(), idSchema),
  createdBy: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});

const taskCountSchema = z.object({
  state: shape.state,
  assigneeId: shape.assigneeId,
  taskCount: z.number(),
});

/**
 * One entry of a task's history. `value` is the text of a comment, a number of photos,
 * or the new value of the field that `type` names (a display name for `assigneeId`).
 */
const taskEventSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  type: z.enum([
    'created',
    'comment',
    'photosAdded',
    'afterPhotosAdded',
    'photosRemoved',
    ...taskFieldNames,
  ]),
  value: z.string().nullable(),
  previousValue: z.string().nullable(),
  actorName: z.string(),
  createdAt: timestampSchema,
});

export const newCommentSchema = z.object({
  id: idSchema.optional(),
  text: noteSchema.min(1, 'Write a comment.'),
});

const unitFilterSchema = z
  .union([z.literal(''), unitSchema])
  .optional()
  .describe('An empty value selects the tasks with no unit.');

export type Task = z.infer<typeof taskSchema>;
export type NewTask = z.input<typeof newTaskSchema>;
export type TaskPatch = z.infer<typeof taskPatchSchema>;
export type TaskCount = z.infer<typeof taskCountSchema>;
export type TaskEvent = z.infer<typeof taskEventSchema>;

export const taskRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/tasks',
    summary: 'List tasks by due date, or complete tasks by latest completion',
    access: { module: 'tasks', action: 'read' },
    query: pageQuerySchema.extend({
      state: z.enum([...taskStates, 'unfinished']).optional(),
      assigneeId: z
        .union([z.literal(''), idSchema])
        .optional()
        .describe('An empty value selects the unassigned tasks.'),
      unit: unitFilterSchema,
      photoId: idSchema.optional(),
      issueId: idSchema.optional(),
    }),
    response: createPageSchema(taskSchema),
  }),
  listCounts: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/task-counts',
    summary: 'Count tasks by state and assignee',
    access: { module: 'tasks', action: 'read' },
    query: z.object({ unit: unitFilterSchema }),
    response: z.object({ items: z.array(taskCountSchema) }),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/tasks/:taskId',
    summary: 'Get a task',
    access: { module: 'tasks', action: 'read' },
    response: taskSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/tasks',
    summary: 'Create a task',
    access: { module: 'tasks', action: 'write' },
    body: newTaskSchema,
    response: taskSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/tasks/:taskId',
    summary: 'Change fields of a task, and add or remove its photos',
    access: { module: 'tasks', action: 'write' },
    body: taskPatchSchema,
    response: taskSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/tasks/:taskId',
    summary: 'Delete a task, leaving its photos in the log',
    access: { module: 'tasks', action: 'delete' },
  }),
  listEvents: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/tasks/:taskId/events',
    summary: 'List the comments and changes of a task, newest first',
    access: { module: 'tasks', action: 'read' },
    query: pageQuerySchema,
    response: createPageSchema(taskEventSchema),
  }),
  createComment: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/tasks/:taskId/comments',
    summary: 'Comment on a task',
    access: { module: 'tasks', action: 'write' },
    body: newCommentSchema,
    response: taskEventSchema,
  }),
};
