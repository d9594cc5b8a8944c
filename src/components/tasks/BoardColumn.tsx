import type { Task } from '@siteroll/core/contracts/tasks';
import type { TaskState } from '@siteroll/core/tasks/states';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/app/useAccount';
import { useLocalMarkups } from '../../hooks/photos/useLocalMarkups';
import { usePeople } from '../../hooks/sites/usePeople';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSite } from '../../hooks/sites/useSite';
import { useTaskList } from '../../hooks/tasks/useTaskList';
import { useAppNavigation } from '../../navigation/routes';
import { invalidateSite } from '../../services/cache/queryClient';
import { spacing } from '../../theme';
import { RecordListView } from '../site/RecordListView';
import { EmptyState, Text } from '../ui';
import { stateAppearances } from './appearance';
import type { BoardFilter } from './BoardFilters';
import { TaskCard } from './TaskCard';

interface BoardColumnProps {
  state: TaskState;
  filter: BoardFilter;
  /** True when all columns share the screen. */
  isNarrow: boolean;
  onClearFilter(): void;
  onMove(task: Task): void;
}

function EmptyColumn({
  state,
  filter,
  isNarrow,
  onClearFilter,
}: BoardColumnProps) {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const canAdd = usePermission('tasks', 'write') && state !== 'complete';
  const isFiltered =
    filter.assigneeId !== undefined || filter.unit !== undefined;
  const message = isFiltered
    ? t('board.noMatchesMessage', { state: t(`states.${state}`) })
    : t(`emptyMessages.${state}`);

  if (isNarrow) {
    return (
      <Text variant="caption" tone="secondary" style={styles.hint}>
        {message}
      </Text>
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('board.noMatchesTitle')}
        message={message}
        action={{ label: t('board.clearFilters'), onPress: onClearFilter }}
      />
    );
  }
  const addAction = {
    label: t('board.add'),
    icon: Plus,
    onPress: () => navigation.navigate('TaskCreate', { state }),
  };
  return (
    <EmptyState
      {...stateAppearances[state]}
      title={t(`emptyTitles.${state}`)}
      message={message}
      action={canAdd ? addAction : undefined}
    />
  );
}

export function BoardColumn(props: BoardColumnProps) {
  const { state, filter, isNarrow, onMove } = props;
  const { t } = useTranslation('tasks');
  const { queryClient } = useAccount();
  const site = useSite();
  const people = usePeople();
  const list = useTaskList({ ...filter, state });
  const addLocalMarkups = useLocalMarkups(list.ackSequence);

  return (
    <View role="group" aria-label={t(`states.${state}`)} style={styles.column}>
      <RecordListView
        // A refresh also covers the counts and the other columns.
        list={{
          ...list,
          refetch: () =>
            Promise.all([list.refetch(), invalidateSite(queryClient, site.id)]),
        }}
        data={list.items}
        emptyState={<EmptyColumn {...props} />}
        contentContainerStyle={styles.content}
        showsVerticalScrollIndicator={false}
        renderItem={({ item: task }) => (
          <TaskCard
            task={addLocalMarkups(task, task.photoIds)}
            assigneeName={
              people.find(person => person.id === task.assigneeId)?.displayName
            }
            isStacked={isNarrow}
            onMove={onMove}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  content: { paddingBottom: spacing.sm },
  hint: { paddingHorizontal: spacing.xs },
});
