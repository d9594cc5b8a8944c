import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { tiles } from '../../modules/tiles';
import { useAppNavigation } from '../../navigation/routes';
import { appVersion } from '../../services/appVersion';
import { Row, RowGroup, Section } from '../ui';

export function HelpSection() {
  const { t } = useTranslation(['settings', 'guide']);
  const navigation = useAppNavigation();
  const rows = [
    {
      screen: 'Guide',
      icon: tiles.guide.icon,
      title: t('guide:title'),
      subtitle: t('guide:settingsHint'),
    },
    {
      screen: 'Privacy',
      icon: ShieldCheck,
      title: t('privacy.title'),
      subtitle: t('privacy.subtitle'),
    },
    {
      screen: 'About',
      icon: Info,
      title: t('about.title'),
      subtitle: t('about.version', { version: appVersion }),
    },
  ] as const;
  return (
    <Section title={t('sections.help')}>
      <RowGroup>
        {rows.map(({ screen, ...row }) => (
          <Row
            key={screen}
            {...row}
            tone="neutral"
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
