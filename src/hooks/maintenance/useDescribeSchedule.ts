import type { Schedule } from '@siteroll/core/contracts/schedules';
import { getInterval } from '@siteroll/core/maintenance/interval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/formatters';
import { useFormatUnit } from '../sites/useFormatUnit';

const MONTHS_PER_YEAR = 12;

function formatRecurrence(
  t: TFunction<'maintenance'>,
  schedule: Schedule,
): string {
  const anchor = parseISO(schedule.anchorDate);
  if (schedule.intervalMonths === MONTHS_PER_YEAR) {
    return t('recurrence.yearly', { date: format(anchor, 'MMM d') });
  }
  const { unit, count } = getInterval(schedule);
  return t(`recurrence.${unit}`, {
    count,
    weekday: format(anchor, 'EEEE'),
    dayOfMonth: format(anchor, 'do'),
  });
}

/** "Unit 4B · Every Monday". */
export function useDescribeSchedule(): (schedule: Schedule) => string {
  const { t } = useTranslation('maintenance');
  const formatUnit = useFormatUnit();
  return schedule =>
    joinDetails([
      schedule.unit && formatUnit(schedule.unit),
      formatRecurrence(t, schedule),
    ]);
}
