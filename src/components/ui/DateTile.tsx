import {
  getDayOfMonth,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import { getCalendarYear } from '@siteroll/core/dates/calendarMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import {
  maxFontScales,
  radii,
  spacing,
  useTheme,
  type Tone,
} from '../../theme';
import { Text } from './Text';

interface DateTileProps {
  date: CalendarDate;
  /** The year is shown when it differs from that of `today`. */
  today: CalendarDate;
  tone?: Tone;
}

/** A month and day, to lead a row. */
export function DateTile({ date, today, tone = 'neutral' }: DateTileProps) {
  const { tints } = useTheme();
  const year = getCalendarYear(date);
  const textProps = { tone, maxFontSizeMultiplier: maxFontScales.compact };
  return (
    <View style={[styles.tile, { backgroundColor: tints[tone] }]}>
      <Text {...textProps} variant="overline">
        {format(parseISO(date), 'MMM')}
      </Text>
      <Text
        {...textProps}
        variant="heading"
        tone={tone === 'neutral' ? undefined : tone}
        isTabular
      >
        {getDayOfMonth(date)}
      </Text>
      {year !== getCalendarYear(today) && (
        <Text {...textProps} variant="small">
          {year}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.field,
  },
});
