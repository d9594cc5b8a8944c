import type { Todo } from '@siteroll/core/contracts/todos';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { SectionListView } from '../../components/site/SectionListView';
import { SiteScreen } from '../../components/site/SiteScreen';
import { TodoComposer } from '../../components/todos/TodoComposer';
import { TodoEditSheet } from '../../components/todos/TodoEditSheet';
import { TodoListHeader } from '../../components/todos/TodoListHeader';
import { TodoRow } from '../../components/todos/TodoRow';
import { EmptyState, useToast } from '../../components/ui';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import { useAddAction } from '../../hooks/sites/useAddAction';
import { useTodoActions } from '../../hooks/todos/useTodoActions';
import { useTodoList } from '../../hooks/todos/useTodoList';

export function TodosScreen() {
  const { t } = useTranslation('todos');
  const showToast = useToast();
  const showError = useErrorToast();
  const inputRef = useRef<TextInput>(null);
  const addAction = useAddAction('todos', t('placeholder'), () =>
    inputRef.current?.focus(),
  );
  const openList = useTodoList('open');
  const doneList = useTodoList('done');
  const { setTodoDone } = useTodoActions();
  const [isDoneCollapsed, setIsDoneCollapsed] = useState(true);
  const [editedTodo, setEditedTodo] = useState<Todo | null>(null);
  const isOpenListLoaded = !openList.isLoading && !openList.error;

  async function toggleTodo(todo: Todo, done: boolean) {
    await setTodoDone(todo, done);
    if (done) {
      showToast({
        message: t('completed', { text: todo.text }),
        onUndo: () => setTodoDone({ ...todo, done }, false).catch(showError),
      });
    }
  }

  return (
    <SiteScreen
      title={t('title')}
      layout="fixed"
      footer={addAction && <TodoComposer inputRef={inputRef} />}
    >
      <SectionListView
        list={{
          ...openList,
          refetch: () => Promise.all([openList.refetch(), doneList.refetch()]),
          loadMore: isDoneCollapsed ? undefined : doneList.loadMore,
        }}
        sections={[
          { items: openList.items },
          {
            title: t('done'),
            items: doneList.items,
            isCollapsed: isDoneCollapsed,
            action: {
              label: isDoneCollapsed ? t('showDone') : t('hideDone'),
              onPress: () => setIsDoneCollapsed(!isDoneCollapsed),
            },
          },
        ]}
        ListHeaderComponent={
          isOpenListLoaded ? (
            <TodoListHeader openCount={openList.items.length} />
          ) : null
        }
        renderRow={todo => (
          <TodoRow
            todo={todo}
            onToggle={done => toggleTodo(todo, done).catch(showError)}
            onEdit={() => setEditedTodo(todo)}
          />
        )}
        emptyState={
          <EmptyState
            icon={ListChecks}
            title={t('empty.title')}
            message={t('empty.message')}
            action={addAction}
          />
        }
      />
      {editedTodo && (
        <TodoEditSheet todo={editedTodo} onClose={() => setEditedTodo(null)} />
      )}
    </SiteScreen>
  );
}
