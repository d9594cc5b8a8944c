import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useThemePreference } from '../../hooks/app/useThemePreference';
import { useOutboxEntries } from '../../hooks/outbox/useOutboxEntries';
import { useAppNavigation } from '../../navigation/routes';
import { OptionSheet, Row, RowGroup, Section } from '../ui';

const themePreferences = ['system', 'light', 'dark'] as const;
const themeIcons = { system: SunMoon, light: Sun, dark: Moon };

export function DeviceSection() {
  const { t } = useTranslation(['settings', 'reminders', 'outbox']);
  const navigation = useAppNavigation();
  const [themePreference, saveThemePreference] = useThemePreference();
  const [isThemeSheetOpen, setIsThemeSheetOpen] = useState(false);
  const queuedCount = useOutboxEntries().length;

  return (
    <Section title={t('sections.device')}>
      <RowGroup>
        <Row
          icon={themeIcons[themePreference]}
          tone="info"
          title={t('theme.title')}
          subtitle={t(`theme.options.${themePreference}`)}
          onPress={() => setIsThemeSheetOpen(true)}
        />
        <Row
          icon={Bell}
          tone="info"
          title={t('reminders:title')}
          subtitle={t('reminders:subtitle')}
          onPress={() => navigation.navigate('Reminders')}
        />
        <Row
          icon={HardDrive}
          tone="info"
          title={t('storage.title')}
          subtitle={t('storage.subtitle')}
          onPress={() => navigation.navigate('Storage')}
        />
        <Row
          icon={CloudUpload}
          tone={queuedCount > 0 ? 'caution' : 'info'}
          title={t('outbox:title')}
          subtitle={
            queuedCount > 0
              ? t('outbox:changeCount', { count: queuedCount })
              : t('outbox.empty')
          }
          onPress={() => navigation.navigate('Outbox')}
        />
      </RowGroup>
      <OptionSheet
        isOpen={isThemeSheetOpen}
        title={t('theme.title')}
        options={themePreferences.map(value => ({
          value,
          label: t(`theme.options.${value}`),
          icon: themeIcons[value],
        }))}
        value={themePreference}
        onSelect={saveThemePreference}
        onClose={() => setIsThemeSheetOpen(false)}
      />
    </Section>
  );
}
