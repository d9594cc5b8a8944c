import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { BillingProduct } from '../../device/billing';
import { radii, spacing, useTheme } from '../../theme';
import { Badge, CheckMark, getFeedbackStyle, Text } from '../ui';

interface PlanOptionProps {
  product: BillingProduct;
  savingPercent: number;
  isCurrent: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function PlanOption({
  product,
  savingPercent,
  isCurrent,
  isSelected,
  onPress,
}: PlanOptionProps) {
  const { t } = useTranslation('subscription');
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: colors.card,
    borderColor: isSelected ? colors.brand : colors.card,
  };
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.option,
        colorStyle,
        getFeedbackStyle(pressed),
      ]}
    >
      <CheckMark isChecked={isSelected} />
      <View style={styles.name}>
        <Text variant="heading">{t(`plans.${product.plan}`)}</Text>
        {isCurrent && <Badge label={t('currentPlan')} />}
        {!isCurrent && savingPercent > 0 && (
          <Badge tone="brand" label={t('saving', { percent: savingPercent })} />
        )}
      </View>
      <View style={styles.price}>
        <Text variant="heading" isTabular>
          {product.displayPrice}
        </Text>
        <Text variant="caption" tone="secondary">
          {t(`periods.${product.plan}`)}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  price: { alignItems: 'flex-end' },
});
