import type { RecordSummary } from '@siteroll/core/contracts/search';
import { useTranslation } from 'react-i18next';
import { formatDue, formatShortDay } from '../../i18n/formatters';
import { useToday } from '../sites/useSite';

/** The one fact that says where a record stands: its lateness, else its status, else its date. */
export function useDescribeStatus(): (record: RecordSummary) => string | null {
  const { t } = useTranslation(['search', 'tasks']);
  const { t: translateCommon } = useTranslation();
  const today = useToday();

  return ({ status, date, dueDate }) => {
    if (dueDate && dueDate <= today) {
      return formatDue(translateCommon, dueDate, today);
    }
    const dateLabel = date && formatShortDay(date, today);
    switch (status) {
      case null:
      case 'unpaid':
        return dueDate
          ? t('statuses.due', { date: formatShortDay(dueDate, today) })
          : dateLabel;
      case 'low':
        return t('statuses.low');
      case 'resolved':
      case 'paid':
        return t(`statuses.${status}`, { date: dateLabel ?? '' });
      default:
        return t(`tasks:states.${status}`);
    }
  };
}
