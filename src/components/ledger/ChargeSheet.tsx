import type {
  Charge,
  ChargeMonth,
  Ledger,
} from '@siteroll/core/contracts/ledgerRecords';
import {
  calculateCharge,
  hasLateFee,
  isOutstanding,
} from '@siteroll/core/ledger/charges';
import {
  listPaymentParts,
  sortPayments,
} from '@siteroll/core/ledger/paymentParts';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { usePermission } from '../../hooks/sites/usePermission';
import { useToday } from '../../hooks/sites/useSite';
import { formatMonth } from '../../i18n/formatters';
import { Button, ButtonRow, RowGroup, Section, Sheet } from '../ui';
import { ChargeBreakdown } from './ChargeBreakdown';
import { FeeFormSheet } from './FeeFormSheet';
import { PaymentFormSheet } from './PaymentFormSheet';
import { PaymentRow } from './PaymentRow';

interface ChargeSheetProps {
  ledger: Ledger;
  month: ChargeMonth;
  onMarkPaid(charge: Charge): void;
  onClose(): void;
}

/** One month, or the opening balance, with its payments. */
export function ChargeSheet({
  ledger,
  month,
  onMarkPaid,
  onClose,
}: ChargeSheetProps) {
  const { t, formatMoney } = useLedgerFormatter();
  const canWrite = usePermission('ledger', 'write');
  const charge = calculateCharge(ledger, month, useToday());
  const parts = listPaymentParts(sortPayments(ledger.payments), month);
  const [openForm, setOpenForm] = useState<'payment' | 'fee' | null>(null);
  const closeForm = () => setOpenForm(null);

  if (openForm === 'payment') {
    return (
      <PaymentFormSheet ledger={ledger} month={month} onClose={closeForm} />
    );
  }
  if (openForm === 'fee' && month !== null) {
    return <FeeFormSheet ledger={ledger} month={month} onClose={closeForm} />;
  }

  const feeAction = {
    label: t(hasLateFee(charge) ? 'fee.change' : 'fee.add'),
    onPress: () => setOpenForm('fee'),
  };
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={month === null ? t('openingBalance') : formatMonth(month)}
      action={canWrite && month !== null ? feeAction : undefined}
      footer={
        canWrite && (
          <ButtonRow>
            <Button
              variant="secondary"
              icon={Plus}
              label={t('payment.add')}
              onPress={() => setOpenForm('payment')}
            />
            {isOutstanding(charge) && (
              <Button
                icon={Check}
                label={t('settle.markPaid')}
                onPress={() => onMarkPaid(charge)}
              />
            )}
          </ButtonRow>
        )
      }
    >
      <ChargeBreakdown ledger={ledger} charge={charge} />
      {parts.length > 0 && (
        <Section title={t('charge.payments')}>
          <RowGroup>
            {parts.map(({ payment, amount }) => (
              <PaymentRow
                key={payment.id}
                ledger={ledger}
                payment={payment}
                amount={amount}
                note={
                  amount === payment.amount
                    ? undefined
                    : t('payment.partOf', {
                        amount: formatMoney(payment.amount),
                      })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
