import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import { usePlannedReminders } from '../../hooks/reminders/usePlannedReminders';
import { DateTile, Row, RowGroup, Section } from '../ui';

const PREVIEW_COUNT = 3;

export function NextReminders() {
  const { t } = useTranslation('reminders');
  const { timeZone } = useDevice().locale.getRegionalSettings();
  const reminders = usePlannedReminders();
  if (!reminders) {
    return null;
  }

  const today = getCalendarDate(new Date(), timeZone);
  return (
    <Section title={t('next.section')}>
      <RowGroup>
        {reminders.length === 0 && (
          <Row
            icon={CalendarCheck}
            tone="neutral"
            title={t('next.emptyTitle')}
            subtitle={t('next.emptyMessage')}
          />
        )}
        {reminders
          .slice(0, PREVIEW_COUNT)
          .map(({ id, title, body, triggerAt }) => (
            <Row
              key={id}
              leading={
                <DateTile
                  date={getCalendarDate(triggerAt, timeZone)}
                  today={today}
                  tone="brand"
                />
              }
              title={title}
              subtitle={t('next.quote', { body })}
            />
          ))}
      </RowGroup>
    </Section>
  );
}
