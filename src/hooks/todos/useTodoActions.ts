import { todoRoutes, type Todo } from '@siteroll/core/contracts/todos';
import { createId } from '../../services/createId';
import { useAccount } from '../app/useAccount';
import { useRecordActions } from '../data/useRecordActions';
import { useSite } from '../sites/useSite';
import { todoCollection } from './useTodoList';

export function useTodoActions() {
  const { userId } = useAccount();
  const site = useSite();
  const { createRecord, updateRecord, deleteRecord } = useRecordActions({
    collection: todoCollection,
    routes: todoRoutes,
    idParameter: 'todoId',
    getName: todo => todo.text,
  });

  function createTodo(text: string) {
    const body = { text, createdAt: new Date().toISOString() };
    return createRecord(
      {
        ...body,
        id: createId(),
        siteId: site.id,
        ownerUserId: userId,
        done: false,
        completedAt: null,
      },
      body,
    );
  }

  function setTodoDone(todo: Todo, done: boolean) {
    const completedAt = done ? new Date().toISOString() : null;
    return updateRecord(todo, { done }, [
      todoCollection.update(todo, { completedAt }),
    ]);
  }

  return {
    createTodo,
    setTodoDone,
    updateTodo: updateRecord,
    deleteTodo: deleteRecord,
  };
}
