import type { ServiceEntry } from '@siteroll/core/contracts/serviceEntries';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ServiceEntrySheet } from '../../components/maintenance/ServiceEntrySheet';
import { NoteSection } from '../../components/site/NoteSection';
import { RecordHeaderActions } from '../../components/site/RecordHeaderActions';
import { RecordHeading } from '../../components/site/RecordHeading';
import { RecordLoader } from '../../components/site/RecordLoader';
import { SiteScreen } from '../../components/site/SiteScreen';
import { Row, RowGroup, ValueRow } from '../../components/ui';
import { useServiceEntry } from '../../hooks/maintenance/useMaintenance';
import { useServiceActions } from '../../hooks/maintenance/useServiceActions';
import { useFormatUnit } from '../../hooks/sites/useFormatUnit';
import { useToday } from '../../hooks/sites/useSite';
import { formatDay } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';

export function ServiceDetailScreen({
  route,
  navigation,
}: ScreenProps<'ServiceDetail'>) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'service' });
  const today = useToday();
  const formatUnit = useFormatUnit();
  const query = useServiceEntry(route.params.id);
  const { deleteService } = useServiceActions();
  const [editedEntry, setEditedEntry] = useState<ServiceEntry | null>(null);
  const scheduleId = query.record?.scheduleId;

  return (
    <RecordLoader query={query} title={t('title')}>
      {entry => (
        <SiteScreen
          title={t('title')}
          headerRight={
            <RecordHeaderActions
              module="maintenance"
              name={entry.title}
              message={scheduleId ? t('deleteMessage') : undefined}
              onEdit={() => setEditedEntry(entry)}
              onDelete={() => deleteService(entry)}
            />
          }
        >
          <RecordHeading
            title={entry.title}
            subtitle={entry.unit ? formatUnit(entry.unit) : undefined}
            syncState={entry.syncState}
          />
          <RowGroup>
            <ValueRow
              label={t('servicedAt')}
              value={formatDay(entry.servicedAt, today)}
            />
            {entry.fulfilledDueDate !== null && (
              <ValueRow
                label={t('dueDate')}
                value={formatDay(entry.fulfilledDueDate, today)}
              />
            )}
            <ValueRow label={t('servicedBy')} value={entry.servicedByName} />
          </RowGroup>
          <NoteSection title={t('notes')} text={entry.notes} />
          {scheduleId ? (
            <RowGroup>
              <Row
                icon={CalendarSync}
                title={t('openSchedule')}
                onPress={() =>
                  navigation.navigate(
                    'ScheduleDetail',
                    { id: scheduleId },
                    { pop: true },
                  )
                }
              />
            </RowGroup>
          ) : null}
          {editedEntry && (
            <ServiceEntrySheet
              entry={editedEntry}
              onClose={() => setEditedEntry(null)}
            />
          )}
        </SiteScreen>
      )}
    </RecordLoader>
  );
}
