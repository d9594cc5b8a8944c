import type { AttentionItem } from '@siteroll/core/contracts/home';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { isOutstanding } from '@siteroll/core/ledger/charges';
import { buildStatement } from '@siteroll/core/ledger/statement';
import {
  applyPaymentEffects,
  ledgerCollection,
  paymentCollection,
} from '../ledger/collections';
import { applyEffects, listLocalEffects } from '../outbox/applyEffects';
import type { Change } from '../outbox/change';

/** Recalculates the amount of an unpaid ledger month from queued changes. Returns null when they settle it. */
export function applyLedgerChanges(
  item: AttentionItem,
  changes: readonly Change[],
  ackSequence: number,
  today: CalendarDate,
): AttentionItem | null {
  if (item.type !== 'ledger') {
    return item;
  }
  const changedLedger = applyEffects(
    [],
    listLocalEffects(changes, ledgerCollection, ackSequence),
  ).find(ledger => ledger.id === item.id);
  if (!changedLedger) {
    return item;
  }
  const ledger = applyPaymentEffects(
    changedLedger,
    listLocalEffects(changes, paymentCollection, ackSequence),
  );
  const charge = buildStatement(ledger, today).lines.find(
    line => line.dueDate === item.dueDate && isOutstanding(line),
  );
  return charge ? { ...item, amount: charge.balance } : null;
}
