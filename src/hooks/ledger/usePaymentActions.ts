import { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import type {
  NewPayment,
  Settlement,
} from '@siteroll/core/contracts/ledgerFields';
import type { Ledger, Payment } from '@siteroll/core/contracts/ledgerRecords';
import { buildReceivedPayment } from '@siteroll/core/ledger/allocatePayment';
import { planSettlement } from '@siteroll/core/ledger/planSettlement';
import { createId } from '../../services/createId';
import {
  ledgerCollection,
  paymentCollection,
} from '../../services/ledger/collections';
import type { Effect } from '../../services/outbox/collection';
import { useSubmitChange } from '../data/useSubmitChange';
import { useToday } from '../sites/useSite';
import { useLedgerActions } from './useLedgerActions';
import { useLedgerFormatter } from './useLedgerFormatter';

/** A split depends on the earlier payments. The empty update makes the outbox send a ledger's changes in order. */
function buildEffects(ledger: Ledger, paymentEffect: Effect): Effect[] {
  return [ledgerCollection.update(ledger, {}), paymentEffect];
}

export function usePaymentActions() {
  const { t, formatMonthList, formatPaymentName } = useLedgerFormatter();
  const submitChange = useSubmitChange();
  const { changeFee } = useLedgerActions();
  const today = useToday();

  function getLabelValues(ledger: Ledger, payment: Payment) {
    return { name: formatPaymentName(payment), payer: ledger.payerName };
  }

  function createPayment(ledger: Ledger, fields: NewPayment) {
    const body = { ...fields, id: createId() };
    const payment = buildReceivedPayment(ledger, body, today);
    return submitChange(ledgerRoutes.createPayment, {
      params: { ledgerId: ledger.id },
      body,
      label: t('changes.addPayment', getLabelValues(ledger, payment)),
      effects: buildEffects(ledger, paymentCollection.insert(payment)),
    });
  }

  function attachPhoto(
    ledger: Ledger,
    payment: Payment,
    photoId: string | null,
  ) {
    return submitChange(ledgerRoutes.updatePayment, {
      params: { ledgerId: ledger.id, paymentId: payment.id },
      body: { photoId },
      label: t('changes.addPhoto', getLabelValues(ledger, payment)),
      effects: [paymentCollection.update(payment, { photoId })],
    });
  }

  function deletePayment(ledger: Ledger, payment: Payment) {
    return submitChange(ledgerRoutes.deletePayment, {
      params: { ledgerId: ledger.id, paymentId: payment.id },
      label: t('changes.deletePayment', getLabelValues(ledger, payment)),
      effects: buildEffects(ledger, paymentCollection.delete(payment)),
    });
  }

  function submitSettlement(ledger: Ledger, settlement: Settlement) {
    const { payments, feeOverrides } = planSettlement(ledger, settlement);
    const months = formatMonthList(
      settlement.charges.map(({ month }) => month),
    );
    return submitChange(ledgerRoutes.settle, {
      params: { ledgerId: ledger.id },
      body: settlement,
      label: t('changes.settle', { months, payer: ledger.payerName }),
      effects: [
        ledgerCollection.update(ledger, { feeOverrides }),
        ...payments.map(paymentCollection.insert),
      ],
    });
  }

  /** `ledger` is the ledger as it was before `settlement`. */
  async function undoSettlement(ledger: Ledger, settlement: Settlement) {
    const { payments, feeOverrides } = planSettlement(ledger, settlement);
    const removedOverrides = ledger.feeOverrides.filter(
      override => !feeOverrides.includes(override),
    );
    await Promise.all([
      ...payments.map(payment => deletePayment(ledger, payment)),
      ...removedOverrides.map(override => changeFee(ledger, override)),
    ]);
  }

  return {
    createPayment,
    attachPhoto,
    deletePayment,
    submitSettlement,
    undoSettlement,
  };
}
