import { todoRoutes, type Todo } from '@siteroll/core/contracts/todos';
import { createKeyComparator } from '@siteroll/core/lists/comparators';
import { defineCollection } from '../../services/outbox/collection';
import { useRecordList } from '../data/useRecordList';

export const todoCollection = defineCollection<Todo>('todos');

export const todoListOptions = {
  open: {
    query: { done: 'false' },
    filter: (todo: Todo) => !todo.done,
    compare: createKeyComparator<Todo>(
      'desc',
      todo => `${todo.createdAt} ${todo.id}`,
    ),
    loadsAllPages: true,
  },
  done: {
    query: { done: 'true' },
    filter: (todo: Todo) => todo.done,
    compare: createKeyComparator<Todo>(
      'desc',
      todo => `${todo.completedAt} ${todo.id}`,
    ),
  },
};

export function useTodoList(status: keyof typeof todoListOptions) {
  return useRecordList(
    todoCollection,
    todoRoutes.list,
    todoListOptions[status],
  );
}
