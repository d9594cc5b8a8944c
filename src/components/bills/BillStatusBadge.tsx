import type { Bill } from '@siteroll/core/contracts/bills';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useSite, useToday } from '../../hooks/sites/useSite';
import { formatShortDay } from '../../i18n/formatters';
import { Badge, DueBadge } from '../ui';

export function BillStatusBadge({ bill }: { bill: Bill }) {
  const { t } = useTranslation('bills');
  const { timeZone } = useSite();
  const today = useToday();
  if (!bill.paidAt) {
    return <DueBadge dueDate={bill.dueDate} today={today} />;
  }
  const day = formatShortDay(getCalendarDate(bill.paidAt, timeZone), today);
  return <Badge tone="brand" icon={Check} label={t('paidOn', { day })} />;
}
