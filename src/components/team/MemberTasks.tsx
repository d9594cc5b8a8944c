import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTaskList } from '../../hooks/tasks/useTaskList';
import { useTheme } from '../../theme';
import { Row, RowGroup, Text } from '../ui';

interface MemberTasksProps {
  userId: string;
  /** Undefined while loading. */
  taskCount: number | undefined;
  onPress(): void;
}

/** The count and first titles of a member's unfinished tasks. */
export function MemberTasks({ userId, taskCount, onPress }: MemberTasksProps) {
  const { t } = useTranslation('team');
  const { colors } = useTheme();
  const { items: tasks } = useTaskList({
    state: 'unfinished',
    assigneeId: userId,
  });
  const title =
    taskCount === undefined
      ? t('members.tasks')
      : t('members.taskCount', { count: taskCount });
  return (
    <RowGroup style={[styles.group, { backgroundColor: colors.field }]}>
      <Row title={title} onPress={onPress}>
        {tasks.length > 0 && (
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {tasks.map(task => task.title).join(' · ')}
          </Text>
        )}
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: 0 },
});
