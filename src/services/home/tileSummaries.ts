import type { TileSummary } from '@siteroll/core/contracts/home';
import type { Ledger, Payment } from '@siteroll/core/contracts/ledgerRecords';
import type { Walkthrough } from '@siteroll/core/contracts/walkthroughs';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { listOwedCharges } from '@siteroll/core/ledger/statement';
import { applyPaymentEffects } from '../ledger/collections';
import {
  applyEffects,
  listRecordDeltas,
  type RecordDelta,
} from '../outbox/applyEffects';
import type { Effect } from '../outbox/collection';
import { getCachedDate } from '../photos/getCachedDate';

export function adjustSummary<Item>(
  summary: TileSummary,
  deltas: readonly RecordDelta<Item>[],
  isCounted: (record: Item) => boolean = () => true,
): TileSummary {
  const count = deltas
    .filter(({ record }) => isCounted(record))
    .reduce((total, { delta }) => total + delta, summary.count);
  return { count: Math.max(0, count) };
}

/** Counts the payers who owe. */
export function adjustLedgerSummary(
  summary: TileSummary,
  ledgerEffects: readonly Effect<Ledger>[],
  paymentEffects: readonly Effect<Payment>[],
  today: CalendarDate,
): TileSummary {
  const deltas = listRecordDeltas(ledgerEffects).map(({ record, delta }) => ({
    record: delta > 0 ? applyPaymentEffects(record, paymentEffects) : record,
    delta,
  }));
  return adjustSummary(
    summary,
    deltas,
    ledger => listOwedCharges(ledger, today).length > 0,
  );
}

/** After the latest walkthrough is deleted, the date comes from `cachedWalkthroughs`. */
export function adjustWalkthroughSummary(
  summary: TileSummary,
  effects: readonly Effect<Walkthrough>[],
  cachedWalkthroughs: readonly Walkthrough[],
  timeZone: string,
): TileSummary {
  const getDate = ({ startedAt }: Walkthrough) =>
    getCachedDate(startedAt, timeZone);
  const isLatestDeleted = effects.some(
    ({ type, record }) => type === 'delete' && getDate(record) === summary.date,
  );
  const dates = isLatestDeleted
    ? applyEffects(cachedWalkthroughs, effects).map(getDate)
    : applyEffects([], effects)
        .map(getDate)
        .concat(summary.date ?? []);
  const date = dates.sort().at(-1);
  return date
    ? { ...adjustSummary(summary, listRecordDeltas(effects)), date }
    : { count: 0 };
}
