import type {
  ChargeMonth,
  Ledger,
} from '@siteroll/core/contracts/ledgerRecords';
import { calculatePayoff } from '@siteroll/core/ledger/allocatePayment';
import { calculateCharge, isOutstanding } from '@siteroll/core/ledger/charges';
import { parseAmount } from '@siteroll/core/money/parseAmount';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useLedgerFormatter } from '../../hooks/ledger/useLedgerFormatter';
import { usePaymentActions } from '../../hooks/ledger/usePaymentActions';
import { useUploadLedgerPhoto } from '../../hooks/ledger/useUploadLedgerPhoto';
import { useToday } from '../../hooks/sites/useSite';
import { paymentFormSchema } from '../../services/ledger/ledgerForms';
import { ControlledDateField, FormSheet, useZodForm } from '../form';
import { ControlledAmountField } from '../money/ControlledAmountField';
import { PaymentSplit } from './PaymentSplit';
import { RedactedPhotoField } from './RedactedPhotoField';

interface PaymentFormSheetProps {
  ledger: Ledger;
  month: ChargeMonth;
  onClose(): void;
}

export function PaymentFormSheet({
  ledger,
  month,
  onClose,
}: PaymentFormSheetProps) {
  const { t, formatChargeName } = useLedgerFormatter();
  const { createPayment } = usePaymentActions();
  const uploadPhoto = useUploadLedgerPhoto();
  const today = useToday();
  const charge = calculateCharge(ledger, month, today);
  const form = useZodForm(paymentFormSchema, {
    amount: isOutstanding(charge) ? charge.balance : '',
    date: today,
    photo: null,
  });
  const { control } = form;
  const [amountText, date] = useWatch({ control, name: ['amount', 'date'] });
  const { amount } = parseAmount(amountText);
  const suggestedAmount = isOutstanding(charge)
    ? calculatePayoff(ledger, charge, date)
    : '';

  // An earlier date can remove the late fee, so an unedited amount follows the date.
  useEffect(() => {
    if (!form.getFieldState('amount').isDirty) {
      form.resetField('amount', { defaultValue: suggestedAmount });
    }
  }, [form, suggestedAmount]);

  return (
    <FormSheet
      form={form}
      title={t('payment.title', {
        name:
          month === null
            ? t('payment.openingBalance')
            : formatChargeName(month),
      })}
      onSubmit={async ({ photo, ...fields }) => {
        const photoId = await uploadPhoto(photo, 'payment', ledger);
        await createPayment(ledger, { ...fields, month, photoId });
      }}
      onClose={onClose}
    >
      <ControlledAmountField
        control={control}
        name="amount"
        label={t('payment.amount')}
        selectTextOnFocus
      />
      {amount !== undefined && (
        <PaymentSplit
          ledger={ledger}
          month={month}
          amount={amount}
          date={date}
        />
      )}
      <ControlledDateField
        control={control}
        name="date"
        label={t('payment.date')}
        today={today}
        maximumDate={today}
      />
      <RedactedPhotoField
        control={control}
        name="photo"
        label={t('payment.photo')}
      />
    </FormSheet>
  );
}
