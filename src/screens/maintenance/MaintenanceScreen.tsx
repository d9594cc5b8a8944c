import type { Schedule } from '@siteroll/core/contracts/schedules';
import { countDaysBetween } from '@siteroll/core/dates/calendarDate';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LogServiceSheets,
  type ServiceTarget,
} from '../../components/maintenance/LogServiceSheets';
import { ScheduleRow } from '../../components/maintenance/ScheduleRow';
import { ServiceRow } from '../../components/maintenance/ServiceRow';
import { SectionListView } from '../../components/site/SectionListView';
import { groupIntoSections } from '../../components/site/sectionRows';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Button, ButtonRow, ChipGroup, EmptyState } from '../../components/ui';
import {
  useScheduleList,
  useServiceLog,
} from '../../hooks/maintenance/useMaintenance';
import { useAddAction } from '../../hooks/sites/useAddAction';
import { useToday } from '../../hooks/sites/useSite';
import { formatMonth } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';

const tabs = ['schedules', 'log'] as const;
const DUE_SOON_DAYS = 30;

export function MaintenanceScreen({ navigation }: ScreenProps<'Maintenance'>) {
  const { t } = useTranslation('maintenance');
  const today = useToday();
  const scheduleList = useScheduleList();
  const serviceLog = useServiceLog();
  const addAction = useAddAction('maintenance', t('schedule.add'), () =>
    navigation.navigate('ScheduleCreate'),
  );
  const [activeTab, setActiveTab] =
    useState<(typeof tabs)[number]>('schedules');
  const [serviceTarget, setServiceTarget] = useState<ServiceTarget | null>(
    null,
  );
  const hasSchedules = scheduleList.items.length > 0;

  function getDueSectionTitle({ nextDue }: Schedule): string {
    if (nextDue <= today) {
      return t('sections.due');
    }
    return countDaysBetween(today, nextDue) <= DUE_SOON_DAYS
      ? t('sections.soon', { count: DUE_SOON_DAYS })
      : t('sections.later');
  }

  return (
    <SiteScreen
      title={t('title')}
      layout="fixed"
      footer={
        addAction && (
          <ButtonRow>
            {hasSchedules && <Button {...addAction} variant="secondary" />}
            <Button
              icon={Wrench}
              variant={
                hasSchedules || activeTab === 'log' ? 'primary' : 'secondary'
              }
              label={t('service.log')}
              onPress={() =>
                setServiceTarget(hasSchedules ? 'unselected' : 'unscheduled')
              }
            />
          </ButtonRow>
        )
      }
    >
      <ChipGroup
        label={t('tabs.label')}
        options={tabs.map(tab => ({ value: tab, label: t(`tabs.${tab}`) }))}
        value={activeTab}
        onChange={setActiveTab}
      />
      {activeTab === 'schedules' && (
        <SectionListView
          isBelowFilters
          list={scheduleList}
          sections={groupIntoSections(scheduleList.items, getDueSectionTitle)}
          renderRow={schedule => (
            <ScheduleRow
              schedule={schedule}
              onLogService={() => setServiceTarget(schedule)}
            />
          )}
          emptyState={
            <EmptyState
              icon={Wrench}
              title={t('schedule.empty.title')}
              message={t('schedule.empty.message')}
              action={addAction}
            />
          }
        />
      )}
      {activeTab === 'log' && (
        <SectionListView
          isBelowFilters
          list={serviceLog}
          sections={groupIntoSections(serviceLog.items, entry =>
            formatMonth(entry.servicedAt),
          )}
          renderRow={entry => <ServiceRow entry={entry} />}
          emptyState={
            <EmptyState
              icon={ClipboardCheck}
              title={t('service.empty.title')}
              message={t('service.empty.message')}
            />
          }
        />
      )}
      {serviceTarget && (
        <LogServiceSheets
          schedules={scheduleList.items}
          target={serviceTarget}
          onChangeTarget={setServiceTarget}
        />
      )}
    </SiteScreen>
  );
}
