import type { Schedule } from '@siteroll/core/contracts/schedules';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NextDueCard } from '../../components/maintenance/NextDueCard';
import { ScheduledServiceSheet } from '../../components/maintenance/ScheduledServiceSheet';
import { ServiceHistory } from '../../components/maintenance/ServiceHistory';
import { NoteSection } from '../../components/site/NoteSection';
import { RecordHeaderActions } from '../../components/site/RecordHeaderActions';
import { RecordHeading } from '../../components/site/RecordHeading';
import { RecordLoader } from '../../components/site/RecordLoader';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Button } from '../../components/ui';
import { useDescribeSchedule } from '../../hooks/maintenance/useDescribeSchedule';
import { useSchedule } from '../../hooks/maintenance/useMaintenance';
import { useScheduleActions } from '../../hooks/maintenance/useScheduleActions';
import { usePermission } from '../../hooks/sites/usePermission';
import type { ScreenProps } from '../../navigation/routes';

export function ScheduleDetailScreen({
  route,
  navigation,
}: ScreenProps<'ScheduleDetail'>) {
  const { t } = useTranslation('maintenance');
  const query = useSchedule(route.params.id);
  const describeSchedule = useDescribeSchedule();
  const { deleteSchedule } = useScheduleActions();
  const canLog = usePermission('maintenance', 'write');
  // A snapshot: if a refetch advanced the schedule under the open sheet, the service would fulfill a later date.
  const [servicedSchedule, setServicedSchedule] = useState<Schedule | null>(
    null,
  );

  return (
    <RecordLoader query={query} title={t('schedule.title')}>
      {schedule => (
        <SiteScreen
          title={t('schedule.title')}
          headerRight={
            <RecordHeaderActions
              module="maintenance"
              name={schedule.title}
              message={t('schedule.deleteMessage')}
              onEdit={() => navigation.navigate('ScheduleEdit', route.params)}
              onDelete={() => deleteSchedule(schedule)}
            />
          }
          footer={
            canLog && (
              <Button
                icon={Wrench}
                label={t('service.log')}
                onPress={() => setServicedSchedule(schedule)}
              />
            )
          }
        >
          <RecordHeading
            title={schedule.title}
            subtitle={describeSchedule(schedule)}
            syncState={schedule.syncState}
          />
          <NextDueCard schedule={schedule} />
          <NoteSection title={t('schedule.notes')} text={schedule.notes} />
          <ServiceHistory schedule={schedule} />
          {servicedSchedule && (
            <ScheduledServiceSheet
              schedule={servicedSchedule}
              onClose={() => setServicedSchedule(null)}
            />
          )}
        </SiteScreen>
      )}
    </RecordLoader>
  );
}
