import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import type { Notifier } from '../../device/notifier';
import { useErrorToast } from '../../hooks/app/useErrorToast';
import {
  useReminderPreferences,
  type ReminderPreferences,
} from '../../hooks/reminders/useReminderPreferences';
import { formatHour } from '../../i18n/formatters';
import {
  Banner,
  Card,
  ChipField,
  RowGroup,
  SelectField,
  SwitchRow,
} from '../ui';

const FIRST_HOUR = 5;
const LAST_HOUR = 21;

const hourOptions = Array.from(
  { length: LAST_HOUR - FIRST_HOUR + 1 },
  (_value, index) => ({
    value: FIRST_HOUR + index,
    label: formatHour(FIRST_HOUR + index),
  }),
);

export function NotificationSettings({ notifier }: { notifier: Notifier }) {
  const { t } = useTranslation('reminders');
  const { links } = useDevice();
  const showError = useErrorToast();
  const [preferences, savePreferences] = useReminderPreferences();
  const [isDenied, setIsDenied] = useState(false);

  function updatePreferences(fields: Partial<ReminderPreferences>) {
    savePreferences({ ...preferences, ...fields }).catch(showError);
  }

  async function handleToggle(isEnabled: boolean) {
    const isPermissionDenied =
      isEnabled && (await notifier.requestPermission()) === 'denied';
    setIsDenied(isPermissionDenied);
    updatePreferences({ isEnabled: isEnabled && !isPermissionDenied });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title={t('device.title')}
          subtitle={t('device.subtitle')}
          value={preferences.isEnabled}
          onChange={isEnabled => handleToggle(isEnabled).catch(showError)}
        />
        {preferences.isEnabled && (
          <Card>
            <ChipField
              label={t('device.day')}
              options={[
                { value: 0, label: t('device.onTheDay') },
                { value: 1, label: t('device.dayBefore') },
              ]}
              value={preferences.leadDays}
              onChange={leadDays => updatePreferences({ leadDays })}
            />
            <SelectField
              label={t('device.time')}
              options={hourOptions}
              value={preferences.hour}
              onChange={hour => updatePreferences({ hour })}
            />
          </Card>
        )}
      </RowGroup>
      {isDenied && (
        <Banner
          isInline
          message={t('device.denied')}
          action={{
            label: t('device.openSettings'),
            onPress: () => links.openAppSettings(),
          }}
        />
      )}
    </>
  );
}
