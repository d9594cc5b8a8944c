import {
  getCalendarYear,
  listMonthsOfYear,
  type CalendarMonth,
} from '@siteroll/core/dates/calendarMonth';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/sites/useSite';
import { formatMonth, formatShortMonth } from '../../i18n/formatters';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { getFeedbackStyle, Text } from '../ui';
import { YearSwitch } from './YearSwitch';

export interface MonthPickerProps {
  value: CalendarMonth | null;
  onSelect(month: CalendarMonth): void;
  isSelectable?(month: CalendarMonth): boolean;
}

export function MonthPicker({
  value,
  onSelect,
  isSelectable = () => true,
}: MonthPickerProps) {
  const { colors } = useTheme();
  const today = useToday();
  const [year, setYear] = useState(getCalendarYear(value ?? today));
  return (
    <>
      <YearSwitch year={year} onYearChange={setYear} />
      <View role="radiogroup" aria-label={String(year)} style={styles.grid}>
        {listMonthsOfYear(year).map(month => {
          const isSelected = month === value;
          const isDisabled = !isSelectable(month);
          return (
            <Pressable
              key={month}
              role="radio"
              aria-label={formatMonth(month)}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onSelect(month)}
              style={({ pressed }) => [
                styles.month,
                { backgroundColor: isSelected ? colors.text : colors.field },
                getFeedbackStyle(pressed, isDisabled),
              ]}
            >
              <Text
                variant="bodyStrong"
                style={isSelected && { color: colors.textInverse }}
              >
                {formatShortMonth(month)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  month: {
    flexBasis: '21%',
    flexGrow: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
