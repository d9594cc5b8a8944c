import {
  newLedgerSchema,
  termsChangeInputSchema,
} from '@siteroll/core/contracts/ledgerFields';
import { buildReceivedPayment } from '@siteroll/core/ledger/allocatePayment';
import { applyFeeChange } from '@siteroll/core/ledger/lateFee';
import { planSettlement } from '@siteroll/core/ledger/planSettlement';
import { applyTermsChange } from '@siteroll/core/ledger/terms';
import { randomUUID } from 'node:crypto';

/** By default 1,000 a month from January 2027, with no late rule. */
export function createLedger(fields = {}) {
  return {
    ...newLedgerSchema.parse({
      payerName: 'K. Osei',
      monthlyAmount: '1000',
      startMonth: '2027-01',
      ...fields,
    }),
    id: randomUUID(),
    termsChanges: [],
    feeOverrides: [],
    payments: [],
  };
}

export function addPayment(ledger, entry, today = entry.date) {
  const payment = buildReceivedPayment(
    ledger,
    { id: randomUUID(), photoId: null, ...entry },
    today,
  );
  return { ...ledger, payments: [...ledger.payments, payment] };
}

export function settleMonths(ledger, months, markedOn, isOnTime = false) {
  const charges = months.map(month => ({ month, paymentId: randomUUID() }));
  const plan = planSettlement(ledger, { charges, markedOn, isOnTime });
  return {
    ...ledger,
    feeOverrides: plan.feeOverrides,
    payments: [...ledger.payments, ...plan.payments],
  };
}

export function changeTerms(ledger, change) {
  return {
    ...ledger,
    ...applyTermsChange(ledger, termsChangeInputSchema.parse(change)),
  };
}

export function changeFee(ledger, month, lateFee) {
  return {
    ...ledger,
    feeOverrides: applyFeeChange(ledger.feeOverrides, { month, lateFee }),
  };
}
