import {
  countDaysBetween,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../hooks/sites/useSite';
import { formatDay, formatRelativeDay } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
import { Section } from '../../ui';

export function DayHeader({ date }: { date: CalendarDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const day = formatDay(date, today);
  const hasRelativeName = Math.abs(countDaysBetween(today, date)) <= 1;
  return (
    <Section
      title={
        hasRelativeName ? `${formatRelativeDay(t, date, today)} · ${day}` : day
      }
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.sm } });
