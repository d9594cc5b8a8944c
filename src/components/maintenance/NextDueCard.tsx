import type { Schedule } from '@siteroll/core/contracts/schedules';
import { countDaysBetween } from '@siteroll/core/dates/calendarDate';
import {
  isCalendarBased,
  listLaterDueDates,
} from '@siteroll/core/maintenance/recurrence';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/sites/useSite';
import { formatDay } from '../../i18n/formatters';
import { spacing } from '../../theme';
import { Badge, Card, DateTile, DueBadge, Separator, Text } from '../ui';

const LATER_DATE_COUNT = 3;

export function NextDueCard({ schedule }: { schedule: Schedule }) {
  const { t } = useTranslation('maintenance', { keyPrefix: 'schedule' });
  const today = useToday();
  const daysUntilDue = countDaysBetween(today, schedule.nextDue);
  return (
    <Card>
      <View style={styles.line}>
        <View style={styles.label}>
          <Text variant="caption" tone="secondary">
            {t('nextDue')}
          </Text>
          <Text variant="display">{formatDay(schedule.nextDue, today)}</Text>
        </View>
        {daysUntilDue > 1 ? (
          <Badge label={t('dueInDays', { count: daysUntilDue })} />
        ) : (
          <DueBadge dueDate={schedule.nextDue} today={today} />
        )}
      </View>
      <Separator />
      <View style={styles.line}>
        <Text variant="caption" tone="secondary" style={styles.label}>
          {isCalendarBased(schedule)
            ? t('laterDates')
            : t('laterDatesIfOnTime')}
        </Text>
        <View style={styles.dates}>
          {listLaterDueDates(schedule, LATER_DATE_COUNT).map(date => (
            <DateTile key={date} date={date} today={today} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  dates: { flexDirection: 'row', gap: spacing.sm },
});
