import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { getCalendarYear } from '@siteroll/core/dates/calendarMonth';
import { sortPayments } from '@siteroll/core/ledger/paymentParts';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { Card, RowGroup, Section, Text } from '../ui';
import { PaymentRow } from './PaymentRow';

interface PaymentHistoryProps {
  ledger: Ledger;
  year: number;
}

export function PaymentHistory({ ledger, year }: PaymentHistoryProps) {
  const { t, formatAllocations } = useLedgerFormatter();
  const payments = sortPayments(
    ledger.payments.filter(payment => getCalendarYear(payment.date) === year),
  );
  return (
    <Section title={t('payment.yearTitle', { year })}>
      {payments.length > 0 ? (
        <RowGroup>
          {payments.map(payment => (
            <PaymentRow
              key={payment.id}
              ledger={ledger}
              payment={payment}
              amount={payment.amount}
              note={formatAllocations(payment)}
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <Text tone="secondary">{t('payment.noneInYear', { year })}</Text>
        </Card>
      )}
    </Section>
  );
}
