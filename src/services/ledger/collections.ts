import type { Ledger, Payment } from '@siteroll/core/contracts/ledgerRecords';
import {
  applyEffects,
  type LocalEffect,
  type LocalRecord,
} from '../outbox/applyEffects';
import { defineCollection } from '../outbox/collection';

export const ledgerCollection = defineCollection<Ledger>('ledgers');

/** Payments arrive inside their ledger, but change one by one, so that each queued change can be discarded alone. */
export const paymentCollection = defineCollection<Payment>('ledgerPayments');

export function applyPaymentEffects(
  ledger: LocalRecord<Ledger>,
  effects: readonly LocalEffect<Payment>[],
): LocalRecord<Ledger> {
  const ledgerEffects = effects.filter(
    effect => effect.record.ledgerId === ledger.id,
  );
  return ledgerEffects.length === 0
    ? ledger
    : { ...ledger, payments: applyEffects(ledger.payments, ledgerEffects) };
}
