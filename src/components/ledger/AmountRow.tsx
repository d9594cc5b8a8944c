import type { Amount } from '@siteroll/core/money/amount';
import { Pressable, StyleSheet, View } from 'react-native';
import { useFormatAmount } from '../../hooks/money/useFormatAmount';
import { sizes, spacing, useTheme } from '../../theme';
import { getFeedbackStyle, Text } from '../ui';

interface AmountRowProps {
  label: string;
  amount: Amount;
  isTotal?: boolean;
  onPress?(): void;
}

/** One line of a sum, with a separator above it. */
export function AmountRow({ label, amount, isTotal, onPress }: AmountRowProps) {
  const { colors } = useTheme();
  const formatAmount = useFormatAmount();
  const rowStyle = [styles.row, { borderTopColor: colors.border }];
  const content = (
    <>
      <Text
        variant={isTotal ? 'bodyStrong' : 'caption'}
        tone={isTotal ? undefined : 'secondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'bodyStrong'} isTabular>
        {formatAmount(amount)}
      </Text>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, getFeedbackStyle(pressed)]}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible style={rowStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: sizes.separator,
  },
  label: { flex: 1 },
});
