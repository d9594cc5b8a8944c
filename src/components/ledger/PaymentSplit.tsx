import type {
  ChargeMonth,
  Ledger,
} from '@siteroll/core/contracts/ledgerRecords';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { allocatePayment } from '@siteroll/core/ledger/allocatePayment';
import type { Amount } from '@siteroll/core/money/amount';
import { View } from 'react-native';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { useToday } from '../../hooks/sites/useSite';
import { Section } from '../ui';
import { AmountRow } from './AmountRow';

interface PaymentSplitProps {
  ledger: Ledger;
  month: ChargeMonth;
  amount: Amount;
  date: CalendarDate;
}

/** Renders nothing when the whole amount goes to `month`. */
export function PaymentSplit({ ledger, ...entry }: PaymentSplitProps) {
  const { t, formatChargeName } = useLedgerFormatter();
  const allocations = allocatePayment(ledger, entry, useToday());
  if (allocations.every(({ month }) => month === entry.month)) {
    return null;
  }
  return (
    <Section title={t('payment.split')}>
      <View>
        {allocations.map(({ month, amount }) => (
          <AmountRow
            key={String(month)}
            label={formatChargeName(month)}
            amount={amount}
          />
        ))}
      </View>
    </Section>
  );
}
