import type { Schedule } from '@siteroll/core/contracts/schedules';
import { useTranslation } from 'react-i18next';
import { useServiceLog } from '../../hooks/maintenance/useMaintenance';
import { QueryFallback } from '../site/QueryFallback';
import { Card, RowGroup, Section, Text, TextButton } from '../ui';
import { ServiceRow } from './ServiceRow';

export function ServiceHistory({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'schedule' });
  const log = useServiceLog(schedule.id);
  // Offline, the site's log can be cached when this schedule's log is not.
  const siteLog = useServiceLog();
  const entries = log.error
    ? siteLog.items.filter(entry => entry.scheduleId === schedule.id)
    : log.items;

  function renderEntries() {
    if (entries.length > 0) {
      return (
        <RowGroup>
          {entries.map(entry => (
            <ServiceRow key={entry.id} entry={entry} isTitledByDate />
          ))}
        </RowGroup>
      );
    }
    const emptyState = (
      <Card>
        <Text tone="secondary">{t('noHistory')}</Text>
      </Card>
    );
    // A schedule that was never serviced is known to have no entries, also offline.
    return schedule.lastServicedAt ? (
      <QueryFallback query={log}>{emptyState}</QueryFallback>
    ) : (
      emptyState
    );
  }

  return (
    <Section title={t('history')}>
      {renderEntries()}
      {log.hasMore && (
        <TextButton label={t('showEarlier')} onPress={log.loadMore} />
      )}
    </Section>
  );
}
