import { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import type { Ledger } from '@siteroll/core/contracts/ledgerRecords';
import { compareNames } from '@siteroll/core/lists/comparators';
import { useMemo } from 'react';
import {
  applyPaymentEffects,
  ledgerCollection,
  paymentCollection,
} from '../../services/ledger/collections';
import type { LocalRecord } from '../../services/outbox/applyEffects';
import type { QueryStatus } from '../data/queryStatus';
import { useLocalEffects } from '../data/useLocalEffects';
import type { RecordQuery } from '../data/useRecord';
import { useRecordList } from '../data/useRecordList';

function compareLedgers(left: Ledger, right: Ledger): number {
  return (
    compareNames(left.unit ?? '', right.unit ?? '') ||
    compareNames(left.payerName, right.payerName)
  );
}

export const ledgerListOptions = {
  compare: compareLedgers,
  loadsAllPages: true,
};

/** Every ledger of the open site, with queued changes applied. Empty until the last page arrives, so a total is never partial. */
export function useLedgers(): QueryStatus & { ledgers: LocalRecord<Ledger>[] } {
  const { items, hasMore, ackSequence, isLoading, error, refetch } =
    useRecordList(ledgerCollection, ledgerRoutes.list, ledgerListOptions);
  const paymentEffects = useLocalEffects(paymentCollection, ackSequence);
  const ledgers = useMemo(
    () =>
      hasMore
        ? []
        : items.map(ledger => applyPaymentEffects(ledger, paymentEffects)),
    [hasMore, items, paymentEffects],
  );
  return { ledgers, isLoading, error, refetch };
}

export function useLedger(ledgerId: string): RecordQuery<Ledger> {
  const { ledgers, ...status } = useLedgers();
  return { ...status, record: ledgers.find(ledger => ledger.id === ledgerId) };
}
