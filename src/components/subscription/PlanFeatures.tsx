import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card, Icon, Section, Text } from '../ui';

const featureKeys = ['photos', 'team', 'modules'] as const;

export function PlanFeatures() {
  const { t } = useTranslation('subscription');
  return (
    <Section title={t('included.title')}>
      <Card>
        {featureKeys.map(featureKey => (
          <View key={featureKey} style={styles.feature}>
            <Icon icon={Check} size="sm" tone="brand" />
            <Text style={styles.label}>{t(`included.${featureKey}`)}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
