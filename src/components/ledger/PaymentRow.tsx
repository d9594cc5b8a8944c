import type { Ledger, Payment } from '@siteroll/core/contracts/ledgerRecords';
import type { Amount } from '@siteroll/core/money/amount';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useConfirmDelete } from '../../hooks/app/useConfirmDelete';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { usePaymentActions } from '../../hooks/ledger/usePaymentActions';
import { usePermission } from '../../hooks/sites/usePermission';
import { IconButton, Row, Text } from '../ui';
import { PaymentPhotoButton } from './PaymentPhotoButton';

interface PaymentRowProps {
  ledger: Ledger;
  payment: Payment;
  /** The whole payment, or its part for one charge. */
  amount: Amount;
  note?: string;
}

export function PaymentRow({ ledger, payment, amount, note }: PaymentRowProps) {
  const {
    t,
    formatMoney,
    formatPaymentName,
    formatPaymentDate,
    formatAllocations,
  } = useLedgerFormatter();
  const canDelete = usePermission('ledger', 'delete');
  const confirmDelete = useConfirmDelete();
  const { deletePayment } = usePaymentActions();
  const name = formatPaymentName(payment);

  function handleDelete() {
    return confirmDelete({
      name,
      message: t('payment.deleteMessage', {
        charges: formatAllocations(payment),
      }),
      onDelete: () => deletePayment(ledger, payment),
    });
  }

  return (
    <Row
      icon={payment.kind === 'received' ? Banknote : Check}
      title={formatMoney(amount)}
      subtitle={note}
      trailingControl={
        <>
          <PaymentPhotoButton ledger={ledger} payment={payment} />
          {canDelete && (
            <IconButton
              icon={Trash}
              tone="neutral"
              label={t('payment.delete', { name })}
              onPress={handleDelete}
            />
          )}
        </>
      }
    >
      <Text variant="caption" tone="secondary">
        {formatPaymentDate(payment)}
      </Text>
    </Row>
  );
}
