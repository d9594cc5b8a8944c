import type { Settlement } from '@siteroll/core/contracts/ledgerFields';
import type { Charge, Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { hasLateFee, isOutstanding } from '@siteroll/core/ledger/charges';
import { useState } from 'react';
import { useToast } from '../../components/ui';
import { createId } from '../../services/createId';
import { useErrorToast } from '../app/useErrorToast';
import { useToday } from '../sites/useSite';
import { useLedgerFormatter } from './useLedgerFormatter';
import { usePaymentActions } from './usePaymentActions';

export interface FeePrompt {
  charges: Charge[];
  onAnswer(isOnTime: boolean): void;
  onClose(): void;
}

/** Settles charges with Undo. If any has a late fee, it sets `feePrompt` and waits for the answer. */
export function useMarkPaid() {
  const { t, formatMonthList } = useLedgerFormatter();
  const { submitSettlement, undoSettlement } = usePaymentActions();
  const showToast = useToast();
  const showError = useErrorToast();
  const today = useToday();
  const [feePrompt, setFeePrompt] = useState<FeePrompt | null>(null);

  async function settleCharges(
    ledger: Ledger,
    charges: Charge[],
    isOnTime: boolean,
  ) {
    const months = charges.map(charge => charge.month);
    const settlement: Settlement = {
      charges: months.map(month => ({ month, paymentId: createId() })),
      markedOn: today,
      isOnTime,
    };
    await submitSettlement(ledger, settlement);
    showToast({
      message: t('settle.done', { months: formatMonthList(months) }),
      onUndo: () => undoSettlement(ledger, settlement).catch(showError),
    });
  }

  function markPaid(ledger: Ledger, selectedCharges: Charge[]): void {
    const charges = selectedCharges.filter(isOutstanding);
    const handleAnswer = (isOnTime: boolean) => {
      settleCharges(ledger, charges, isOnTime).catch(showError);
    };
    if (charges.some(hasLateFee)) {
      setFeePrompt({
        charges,
        onAnswer: handleAnswer,
        onClose: () => setFeePrompt(null),
      });
    } else if (charges.length > 0) {
      // False, so that a fee which only the server knows of is not removed unasked.
      handleAnswer(false);
    }
  }

  return { markPaid, feePrompt };
}
