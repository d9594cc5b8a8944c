import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TypedField } from '../../services/outbox/typedFields';
import { useTheme } from '../../theme';
import { Card, Section, Text } from '../ui';

export function TypedFields({ fields }: { fields: readonly TypedField[] }) {
  const { t } = useTranslation('outbox');
  const { colors } = useTheme();
  return (
    <Section title={t('typedFields')}>
      <Card style={{ backgroundColor: colors.field }}>
        {fields.map(({ name, text }) => (
          <View key={name}>
            <Text variant="label" tone="secondary">
              {t(`fields.${name}`)}
            </Text>
            <Text selectable>{text}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
