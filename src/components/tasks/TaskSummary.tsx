import type { Task } from '@siteroll/core/contracts/tasks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { formatDayAndTime } from '../../i18n/formatters';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { spacing } from '../../theme';
import { SyncBadge } from '../site/SyncBadge';
import { Badge, DueBadge, Text } from '../ui';
import { categoryAppearances, stateAppearances } from './appearance';

export function TaskSummary({ task }: { task: LocalRecord<Task> }) {
  const { t } = useTranslation('tasks');
  const { timeZone } = useSite();
  const today = useToday();
  const stateLabel = task.completedAt
    ? t('detail.completedAt', {
        time: formatDayAndTime(task.completedAt, timeZone, today),
      })
    : t(`states.${task.state}`);
  const isDue = task.dueDate !== null && task.state !== 'complete';

  return (
    <View style={styles.container}>
      <Text role="heading" aria-level={2} variant="title" selectable>
        {task.title}
      </Text>
      <View style={styles.badges}>
        <Badge {...stateAppearances[task.state]} label={stateLabel} />
        <Badge
          {...categoryAppearances[task.category]}
          label={t(`categories.${task.category}`)}
        />
        {isDue && <DueBadge dueDate={task.dueDate} today={today} />}
        <SyncBadge syncState={task.syncState} />
      </View>
      {task.description ? <Text selectable>{task.description}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
