import type { Task, TaskEvent } from '@siteroll/core/contracts/tasks';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDescribeError } from '../../hooks/app/useErrorToast';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { useTaskEvents } from '../../hooks/tasks/useTaskEvents';
import { formatDayAndTime } from '../../i18n/formatters';
import { hasStatus } from '../../services/api/apiError';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { describeTaskEvent } from '../../services/tasks/describeTaskEvent';
import { spacing } from '../../theme';
import { SyncBadge } from '../site/SyncBadge';
import {
  Avatar,
  Banner,
  Card,
  LoadingState,
  Section,
  Text,
  TextButton,
} from '../ui';
import { CommentForm } from './CommentForm';

function EventRow({ event }: { event: LocalRecord<TaskEvent> }) {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const time = formatDayAndTime(event.createdAt, useSite().timeZone, today);
  const text = describeTaskEvent(t, event, today);

  return (
    <View style={styles.row}>
      <Avatar name={event.actorName} size="sm" />
      {event.type === 'comment' ? (
        <Card style={styles.comment}>
          <Text variant="label">{event.actorName}</Text>
          <Text selectable>{text}</Text>
          <Text variant="small" tone="secondary">
            {time}
          </Text>
          <SyncBadge syncState={event.syncState} />
        </Card>
      ) : (
        <View style={styles.change}>
          <Text variant="caption">{text}</Text>
          <Text variant="small" tone="secondary">
            {time}
          </Text>
        </View>
      )}
    </View>
  );
}

export function TaskHistory({ task }: { task: Task }) {
  const { t } = useTranslation(['tasks', 'common']);
  const describeError = useDescribeError();
  const canComment = usePermission('tasks', 'write');
  const events = useTaskEvents(task.id);
  // The server answers 404 for a task that is still in the outbox.
  const hasFailed = events.error !== null && !hasStatus(events.error, 404);

  return (
    <Section title={t('history.title')} style={styles.section}>
      {canComment && <CommentForm task={task} />}
      {events.items.map(event => (
        <EventRow key={event.id} event={event} />
      ))}
      {events.isLoading && <LoadingState />}
      {hasFailed && (
        <Banner
          isInline
          tone="neutral"
          message={describeError(events.error).message}
          action={{ label: t('common:actions.retry'), onPress: events.refetch }}
        />
      )}
      {events.hasMore && (
        <TextButton
          label={t('history.showEarlier')}
          onPress={events.loadMore}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  comment: { flex: 1, gap: spacing.xs },
  change: { flex: 1 },
});
