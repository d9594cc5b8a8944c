import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { getCalendarMonth } from '@siteroll/core/dates/calendarMonth';
import {
  isNegativeAmount,
  isPositiveAmount,
  negateAmount,
} from '@siteroll/core/money/amount';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { useToday } from '../../hooks/sites/useSite';
import { getStatement } from '../../services/ledger/getStatement';
import { Badge } from '../ui';

export function BalanceBadge({ ledger }: { ledger: Ledger }) {
  const { t, formatMoney, formatChargeName } = useLedgerFormatter();
  const today = useToday();
  const { total, paidAhead } = getStatement(ledger, today);
  if (isPositiveAmount(total)) {
    return (
      <Badge
        tone="danger"
        label={t('badges.owes', { amount: formatMoney(total) })}
      />
    );
  }
  if (isNegativeAmount(total)) {
    const amount = formatMoney(negateAmount(total));
    return <Badge tone="info" label={t('badges.credit', { amount })} />;
  }
  if (paidAhead.length > 0) {
    return <Badge tone="info" label={t('badges.paidAhead')} />;
  }
  if (ledger.startMonth > getCalendarMonth(today)) {
    const month = formatChargeName(ledger.startMonth);
    return <Badge label={t('badges.notStarted', { month })} />;
  }
  return <Badge tone="brand" label={t('badges.paidUp')} />;
}
