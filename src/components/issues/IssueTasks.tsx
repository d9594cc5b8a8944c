import { useTranslation } from 'react-i18next';
import { useTaskList } from '../../hooks/tasks/useTaskList';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { categoryAppearances, stateAppearances } from '../tasks/appearance';
import { Badge, Row, RowGroup, Section } from '../ui';

/** The tasks that were created from an issue. */
export function IssueTasks({ issueId }: { issueId: string }) {
  const { t } = useTranslation('tasks');
  const openRecord = useOpenRecord();
  const { items: tasks } = useTaskList({ issueId }, { loadsAllPages: true });
  if (tasks.length === 0) {
    return null;
  }
  return (
    <Section title={t('title')}>
      <RowGroup>
        {tasks.map(task => (
          <Row
            key={task.id}
            {...categoryAppearances[task.category]}
            title={task.title}
            trailing={
              <Badge
                {...stateAppearances[task.state]}
                label={t(`states.${task.state}`)}
              />
            }
            onPress={() => openRecord({ type: 'task', id: task.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
