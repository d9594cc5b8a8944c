import { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import type {
  FeeChange,
  NewLedger,
} from '@siteroll/core/contracts/ledgerFields';
import type { Ledger, Terms } from '@siteroll/core/contracts/ledgerRecords';
import type { CalendarMonth } from '@siteroll/core/dates/calendarMonth';
import { applyFeeChange } from '@siteroll/core/ledger/lateFee';
import {
  applyTermsChange,
  diffTerms,
  getTerms,
} from '@siteroll/core/ledger/terms';
import { createId } from '../../services/createId';
import { ledgerCollection } from '../../services/ledger/collections';
import { useRecordActions } from '../data/useRecordActions';
import { useSubmitChange } from '../data/useSubmitChange';
import { useLedgerFormatter } from './useLedgerFormatter';

export function useLedgerActions() {
  const { t, formatChargeName } = useLedgerFormatter();
  const submitChange = useSubmitChange();
  const { createRecord, updateRecord, deleteRecord } = useRecordActions({
    collection: ledgerCollection,
    routes: ledgerRoutes,
    idParameter: 'ledgerId',
    getName: ledger => ledger.payerName,
  });

  function createLedger(fields: NewLedger) {
    return createRecord(
      {
        ...fields,
        id: createId(),
        termsChanges: [],
        feeOverrides: [],
        payments: [],
      },
      fields,
    );
  }

  function changeTerms(ledger: Ledger, fromMonth: CalendarMonth, terms: Terms) {
    const change = {
      fromMonth,
      ...diffTerms(getTerms(ledger, fromMonth), terms),
    };
    return submitChange(ledgerRoutes.changeTerms, {
      params: { ledgerId: ledger.id },
      body: change,
      label: t('changes.terms', { payer: ledger.payerName }),
      effects: [
        ledgerCollection.update(ledger, applyTermsChange(ledger, change)),
      ],
    });
  }

  function changeFee(ledger: Ledger, change: FeeChange) {
    const feeOverrides = applyFeeChange(ledger.feeOverrides, change);
    return submitChange(ledgerRoutes.changeFee, {
      params: { ledgerId: ledger.id },
      body: change,
      label: t('changes.fee', {
        month: formatChargeName(change.month),
        payer: ledger.payerName,
      }),
      effects: [ledgerCollection.update(ledger, { feeOverrides })],
    });
  }

  return {
    createLedger,
    updateLedger: updateRecord,
    deleteLedger: deleteRecord,
    changeTerms,
    changeFee,
  };
}
