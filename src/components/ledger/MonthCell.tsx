import type { Charge } from '@siteroll/core/contracts/ledgerRecords';
import type { CalendarMonth } from '@siteroll/core/dates/calendarMonth';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// This Pressable is cancelled when the grid's pan gesture activates. Its native view ignores `aria-*` props.
import { Pressable } from 'react-native-gesture-handler';
import { formatMonth, formatShortMonth } from '../../i18n/formatters';
import { maxFontScales, radii, spacing, useTheme } from '../../theme';
import { getFeedbackStyle, Icon, Text } from '../ui';
import { getMonthStatus, statusAppearances } from './monthStatus';

/** Half the gap between cells. It is part of each touch target. */
export const CELL_INSET = spacing.xs / 2;

interface MonthCellProps {
  month: CalendarMonth;
  charge: Charge;
  /** Whether releasing the current drag marks this month paid. */
  isSelected: boolean;
  onPress(): void;
}

export function MonthCell({
  month,
  charge,
  isSelected,
  onPress,
}: MonthCellProps) {
  const { t } = useTranslation('ledger');
  const { colors, tints } = useTheme();
  const status = getMonthStatus(charge);
  const { tone, icon } = statusAppearances[isSelected ? 'paid' : status];
  const color = isSelected ? colors.onBrand : colors[tone];
  const backgroundStyle =
    status === 'untracked'
      ? [styles.untracked, { borderColor: colors.border }]
      : { backgroundColor: isSelected ? colors.brand : tints[tone] };

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={`${formatMonth(month)}, ${t(`statuses.${status}`)}`}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        getFeedbackStyle(pressed && !isSelected),
      ]}
    >
      <View style={[styles.cell, backgroundStyle]}>
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
          style={{ color }}
        >
          {formatShortMonth(month)}
        </Text>
        <Icon icon={icon} size="sm" color={color} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, padding: CELL_INSET },
  cell: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.field,
  },
  untracked: { borderWidth: 1, borderStyle: 'dashed' },
});
