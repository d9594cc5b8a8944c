import Globe from 'lucide-react-native/icons/globe';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconWell, Screen, Text } from '../../components/ui';
import { tiles } from '../../modules/tiles';
import { spacing } from '../../theme';

const topics = [
  { key: 'server', icon: Server, tone: 'brand' },
  { key: 'device', icon: Smartphone, tone: 'brand' },
  { key: 'team', icon: tiles.team.icon, tone: 'info' },
  { key: 'secrets', icon: tiles.secretNotes.icon, tone: 'info' },
  { key: 'model', icon: tiles.assistant.icon, tone: 'violet' },
  { key: 'thirdParties', icon: Globe, tone: 'violet' },
  { key: 'deletion', icon: tiles.export.icon, tone: 'neutral' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('privacy.title')}>
      {topics.map(({ key, icon, tone }) => (
        <Card key={key}>
          <View style={styles.header}>
            <IconWell icon={icon} tone={tone} />
            <Text
              role="heading"
              aria-level={2}
              variant="heading"
              style={styles.title}
            >
              {t(`privacy.topics.${key}.title`)}
            </Text>
          </View>
          <Text tone="secondary">{t(`privacy.topics.${key}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
