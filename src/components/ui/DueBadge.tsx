import {
  countDaysBetween,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import { useTranslation } from 'react-i18next';
import { formatDue } from '../../i18n/formatters';
import type { Tone } from '../../theme';
import { Badge } from './Badge';

interface DueBadgeProps {
  dueDate: CalendarDate | null;
  /** Today in the site's time zone. */
  today: CalendarDate;
}

export function getDueTone(daysUntilDue: number): Tone {
  if (daysUntilDue < 0) {
    return 'danger';
  }
  return daysUntilDue <= 1 ? 'caution' : 'neutral';
}

export function DueBadge({ dueDate, today }: DueBadgeProps) {
  const { t } = useTranslation();
  const tone = dueDate
    ? getDueTone(countDaysBetween(today, dueDate))
    : 'neutral';
  return <Badge label={formatDue(t, dueDate, today)} tone={tone} />;
}
