import { todoRoutes, type Todo } from '@siteroll/core/contracts/todos';
import { and, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { todos } from '../../db/schema/todos';
import { requireRow } from '../../http/errors';
import { handleRoute, type SiteContext } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';

const creationKeyset = createKeyset<Todo>('desc', [
  [todos.createdAt, todo => todo.createdAt],
  [todos.id, todo => todo.id],
]);

const completionKeyset = createKeyset<Todo>('desc', [
  [todos.completedAt, todo => todo.completedAt ?? todo.createdAt],
  [todos.id, todo => todo.id],
]);

function matchOwnTodos({ site, userId }: SiteContext) {
  return and(eq(todos.siteId, site.id), eq(todos.ownerUserId, userId));
}

const listTodos = handleRoute(todoRoutes.list, context => {
  const { db, query } = context;
  const keyset = query.done ? completionKeyset : creationKeyset;
  return keyset.fetchPage(
    db.select().from(todos).$dynamic(),
    and(
      matchOwnTodos(context),
      query.done === undefined ? undefined : eq(todos.done, query.done),
    ),
    query,
  );
});

const createTodo = handleRoute(
  todoRoutes.create,
  async ({ db, site, userId, now, body }) =>
    getOnlyRow(
      await db
        .insert(todos)
        .values({
          ...body,
          siteId: site.id,
          ownerUserId: userId,
          createdAt: body.createdAt ?? now,
        })
        .returning(),
    ),
);

const updateTodo = handleRoute(todoRoutes.update, async context => {
  const { db, now, params, body } = context;
  const completedAt = body.done ? now : null;
  return requireRow(
    await db
      .update(todos)
      .set(body.done === undefined ? body : { ...body, completedAt })
      .where(and(matchOwnTodos(context), eq(todos.id, params.todoId)))
      .returning(),
  );
});

const deleteTodo = handleRoute(todoRoutes.delete, async context => {
  requireRow(
    await context.db
      .delete(todos)
      .where(and(matchOwnTodos(context), eq(todos.id, context.params.todoId)))
      .returning(),
  );
});

export const todosModule: ServerModule = {
  key: 'todos',
  privateUserColumns: [todos.ownerUserId],
  routes: [listTodos, createTodo, updateTodo, deleteTodo],
  getTileSummary: async context => ({
    count: await context.db.$count(
      todos,
      and(matchOwnTodos(context), eq(todos.done, false)),
    ),
  }),
};
