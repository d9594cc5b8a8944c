import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import {
  createPatchSchema,
  createTitleSchema,
  idSchema,
  inputTimestampSchema,
  timestampSchema,
} from './fields';

export const todoFieldsSchema = z.object({
  text: createTitleSchema('Say what you need to do.'),
});

const todoSchema = todoFieldsSchema.extend({
  id: idSchema,
  siteId: idSchema,
  ownerUserId: idSchema,
  done: z.boolean(),
  createdAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
});

export type Todo = z.infer<typeof todoSchema>;

export const todoRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/todos',
    summary: "List the user's own to-dos, newest or latest completed first",
    access: { module: 'todos', action: 'read' },
    query: pageQuerySchema.extend({ done: z.stringbool().optional() }),
    response: createPageSchema(todoSchema),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/todos',
    summary: 'Create a private to-do',
    access: { module: 'todos', action: 'write' },
    body: todoFieldsSchema.extend({
      id: idSchema.optional(),
      createdAt: inputTimestampSchema
        .optional()
        .describe('Preserves the order of to-dos that were created offline.'),
    }),
    response: todoSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/todos/:todoId',
    summary: "Change one of the user's own to-dos",
    access: { module: 'todos', action: 'write' },
    body: createPatchSchema(todoSchema.pick({ text: true, done: true })),
    response: todoSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/todos/:todoId',
    summary: "Delete one of the owner's own to-dos",
    access: { module: 'todos', action: 'delete' },
  }),
};
