import { eq } from 'drizzle-orm';
import { todos } from '../../../db/schema/todos';
import { createCsvEntry } from '../csvEntry';
import type { ExportSource } from '../exportContext';
import { iterateTable } from '../iteratePages';

export const todoSource: ExportSource = {
  module: 'todos',
  tables: [todos],
  async *generateEntries(context) {
    const pages = iterateTable(context, todos, {
      sortKeys: [todos.createdAt, todos.id],
      condition: eq(todos.ownerUserId, context.userId),
    });
    yield createCsvEntry(context, 'my-to-dos.csv', pages, {
      'To-do': todo => todo.text,
      Done: todo => todo.done,
      Created: todo => context.formatTime(todo.createdAt),
      Completed: todo => context.formatTime(todo.completedAt),
    });
  },
};
