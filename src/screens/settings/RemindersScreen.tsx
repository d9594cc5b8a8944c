import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { DigestSettings } from '../../components/reminders/DigestSettings';
import { NextReminders } from '../../components/reminders/NextReminders';
import { NotificationSettings } from '../../components/reminders/NotificationSettings';
import { Row, RowGroup, Screen, Section } from '../../components/ui';
import { useDevice } from '../../device/DeviceContext';
import { useReminderPreferences } from '../../hooks/reminders/useReminderPreferences';

export function RemindersScreen() {
  const { t } = useTranslation('reminders');
  const { notifier } = useDevice();
  const [{ isEnabled }] = useReminderPreferences();
  return (
    <Screen title={t('title')}>
      <Section title={t('device.section')}>
        {notifier ? (
          <NotificationSettings notifier={notifier} />
        ) : (
          <RowGroup>
            <Row
              icon={BellOff}
              tone="neutral"
              title={t('device.unavailableTitle')}
              subtitle={t('device.unavailableMessage')}
            />
          </RowGroup>
        )}
      </Section>
      {notifier && isEnabled && <NextReminders />}
      <DigestSettings />
    </Screen>
  );
}
