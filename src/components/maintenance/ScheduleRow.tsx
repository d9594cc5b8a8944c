import type { Schedule } from '@siteroll/core/contracts/schedules';
import { countDaysBetween } from '@siteroll/core/dates/calendarDate';
import { useTranslation } from 'react-i18next';
import { useDescribeSchedule } from '../../hooks/maintenance/useDescribeSchedule';
import { usePermission } from '../../hooks/sites/usePermission';
import { useToday } from '../../hooks/sites/useSite';
import { useAppNavigation } from '../../navigation/routes';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import { SyncBadge } from '../site/SyncBadge';
import { BadgeRow, Button, DateTile, DueBadge, getDueTone, Row } from '../ui';

interface ScheduleRowProps {
  schedule: LocalRecord<Schedule>;
  onLogService(): void;
}

export function ScheduleRow({ schedule, onLogService }: ScheduleRowProps) {
  const { t } = useTranslation('maintenance');
  const navigation = useAppNavigation();
  const today = useToday();
  const describeSchedule = useDescribeSchedule();
  const canLog = usePermission('maintenance', 'write');
  const { title, nextDue } = schedule;
  const tone = getDueTone(countDaysBetween(today, nextDue));
  return (
    <Row
      title={title}
      subtitle={describeSchedule(schedule)}
      leading={<DateTile date={nextDue} today={today} tone={tone} />}
      onPress={() => navigation.navigate('ScheduleDetail', { id: schedule.id })}
      trailingControl={
        canLog &&
        nextDue <= today && (
          <Button
            isCompact
            variant="secondary"
            label={t('service.logShort')}
            aria-label={t('service.logFor', { title })}
            onPress={onLogService}
          />
        )
      }
    >
      <BadgeRow>
        {tone !== 'neutral' && <DueBadge dueDate={nextDue} today={today} />}
        <SyncBadge syncState={schedule.syncState} />
      </BadgeRow>
    </Row>
  );
}
