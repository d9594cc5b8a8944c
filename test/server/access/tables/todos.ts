import { todoRoutes } from '@siteroll/core/contracts/todos';
import type { AccessRow } from '../accessRow';

const body = { text: 'Buy gloves' };

async function seedTodo({ actor, params }) {
  const todo = await actor.callRoute(todoRoutes.create, { params, body });
  return { params: { todoId: todo.id } };
}

export const accessRows: AccessRow[] = [
  { route: todoRoutes.list, audience: ['todos'] },
  {
    route: todoRoutes.create,
    audience: ['todos'],
    buildRequest: () => ({ body }),
  },
  {
    route: todoRoutes.update,
    audience: ['todos'],
    buildRequest: async context => ({
      ...(await seedTodo(context)),
      body: { done: true },
    }),
  },
  { route: todoRoutes.delete, audience: 'owner', buildRequest: seedTodo },
];
