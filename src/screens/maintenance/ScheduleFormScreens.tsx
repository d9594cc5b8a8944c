import { useTranslation } from 'react-i18next';
import { ScheduleForm } from '../../components/maintenance/ScheduleForm';
import { RecordFormLoader } from '../../components/site/RecordFormLoader';
import { useSchedule } from '../../hooks/maintenance/useMaintenance';
import type { ScreenProps } from '../../navigation/routes';

export function ScheduleCreateScreen() {
  return <ScheduleForm />;
}

export function ScheduleEditScreen({ route }: ScreenProps<'ScheduleEdit'>) {
  const { t } = useTranslation('maintenance');
  const query = useSchedule(route.params.id);
  return (
    <RecordFormLoader query={query} title={t('schedule.editTitle')}>
      {schedule => <ScheduleForm schedule={schedule} />}
    </RecordFormLoader>
  );
}
