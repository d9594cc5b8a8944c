import type { Task } from '@siteroll/core/contracts/tasks';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { listDisplayPhotoIds } from '@siteroll/core/tasks/taskPhotos';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { usePermission } from '../../hooks/sites/usePermission';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { formatShortDay, joinDetails } from '../../i18n/formatters';
import { useAppNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { spacing } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { SyncBadge } from '../site/SyncBadge';
import {
  Avatar,
  Badge,
  Card,
  DueBadge,
  IconButton,
  IconWell,
  Text,
} from '../ui';
import { categoryAppearances, stateAppearances } from './appearance';

const THUMBNAIL_SIZE = 64;

interface TaskCardProps {
  task: LocalRecord<Task>;
  assigneeName: string | undefined;
  /** Places the photo above the text, for a narrow column. */
  isStacked: boolean;
  onMove(task: Task): void;
}

function TaskDateBadge({ task }: { task: Task }) {
  const { t } = useTranslation('tasks');
  const { timeZone } = useSite();
  const today = useToday();
  if (!task.completedAt) {
    return <DueBadge dueDate={task.dueDate} today={today} />;
  }
  const date = formatShortDay(
    getCalendarDate(task.completedAt, timeZone),
    today,
  );
  return <Badge tone="brand" label={t('board.completedOn', { date })} />;
}

function TaskCardView({
  task,
  assigneeName,
  isStacked,
  onMove,
}: TaskCardProps) {
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  const formatUnit = useFormatUnit();
  const canMove = usePermission('tasks', 'write');
  const photoId = task.afterPhotoIds[0] ?? listDisplayPhotoIds(task)[0];
  const subtitle = joinDetails([
    task.unit && formatUnit(task.unit),
    task.room,
    task.category === 'other' ? null : t(`categories.${task.category}`),
  ]);

  return (
    <View style={styles.container}>
      <Card
        style={!isStacked && styles.row}
        onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
      >
        {photoId && (
          <PhotoThumbnail
            photoId={photoId}
            size={THUMBNAIL_SIZE}
            style={isStacked && styles.stackedThumbnail}
          />
        )}
        {!photoId && !isStacked && (
          <IconWell
            {...categoryAppearances[task.category]}
            size={THUMBNAIL_SIZE}
          />
        )}
        <View style={!isStacked && styles.fill}>
          <Text
            variant="bodyStrong"
            numberOfLines={3}
            style={!isStacked && styles.besideMoveButton}
          >
            {task.title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
          <View style={[styles.footer, isStacked && styles.besideMoveButton]}>
            <View style={styles.badges}>
              <TaskDateBadge task={task} />
              <SyncBadge syncState={task.syncState} />
            </View>
            {assigneeName ? (
              <Avatar
                name={assigneeName}
                size="sm"
                aria-label={t('board.assignedTo', { name: assigneeName })}
              />
            ) : null}
          </View>
        </View>
      </Card>
      {canMove && (
        <IconButton
          {...stateAppearances[task.state]}
          label={t('move.title', { title: task.title })}
          style={isStacked ? styles.stackedMoveButton : styles.moveButton}
          onPress={() => onMove(task)}
        />
      )}
    </View>
  );
}

export const TaskCard = memo(TaskCardView);

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  stackedThumbnail: { width: '100%', height: 'auto', aspectRatio: 3 / 2 },
  footer: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  badges: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  besideMoveButton: { marginRight: spacing.xxl + spacing.xs },
  moveButton: { position: 'absolute', top: 0, right: 3 },
  stackedMoveButton: { position: 'absolute', bottom: 3, right: 0 },
});
