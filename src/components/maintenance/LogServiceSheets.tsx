import type { Schedule } from '@siteroll/core/contracts/schedules';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { useDescribeSchedule } from '../../hooks/maintenance/useDescribeSchedule';
import { ActionSheet } from '../ui';
import { ScheduledServiceSheet } from './ScheduledServiceSheet';
import { ServiceEntrySheet } from './ServiceEntrySheet';

/** What a service is being logged for. With `unselected`, the user is asked first. */
export type ServiceTarget = Schedule | 'unscheduled' | 'unselected';

interface LogServiceSheetsProps {
  schedules: readonly Schedule[];
  target: ServiceTarget;
  onChangeTarget(target: ServiceTarget | null): void;
}

export function LogServiceSheets({
  schedules,
  target,
  onChangeTarget,
}: LogServiceSheetsProps) {
  const { t } = useTranslation('maintenance');
  const describeSchedule = useDescribeSchedule();
  const handleClose = () => onChangeTarget(null);

  if (target === 'unscheduled') {
    return <ServiceEntrySheet onClose={handleClose} />;
  }
  if (target !== 'unselected') {
    return <ScheduledServiceSheet schedule={target} onClose={handleClose} />;
  }
  return (
    <ActionSheet
      isOpen
      title={t('service.chooseSchedule')}
      onClose={handleClose}
      actions={[
        {
          icon: Wrench,
          label: t('service.unscheduled'),
          description: t('service.unscheduledHint'),
          onPress: () => onChangeTarget('unscheduled'),
        },
        ...schedules.map(schedule => ({
          id: schedule.id,
          icon: CalendarSync,
          label: schedule.title,
          description: describeSchedule(schedule),
          onPress: () => onChangeTarget(schedule),
        })),
      ]}
    />
  );
}
