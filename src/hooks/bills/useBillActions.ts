import {
  billRoutes,
  type Bill,
  type BillFields,
} from '@siteroll/core/contracts/bills';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui';
import { createId } from '../../services/createId';
import { useErrorToast } from '../app/useErrorToast';
import { useRecordActions } from '../data/useRecordActions';
import { useSite } from '../sites/useSite';
import { billCollection } from './billCollection';

export function useBillActions() {
  const { t } = useTranslation('bills');
  const siteId = useSite().id;
  const showToast = useToast();
  const showError = useErrorToast();
  const { createRecord, updateRecord, deleteRecord } = useRecordActions({
    collection: billCollection,
    routes: billRoutes,
    idParameter: 'billId',
    getName: bill => bill.payee,
  });

  function createBill(fields: BillFields) {
    return createRecord(
      { ...fields, id: createId(), siteId, paidAt: null },
      fields,
    );
  }

  async function togglePaid(bill: Bill) {
    const paidAt = bill.paidAt ? null : new Date().toISOString();
    try {
      await updateRecord(bill, { paidAt });
      showToast({
        message: t(paidAt ? 'markedPaid' : 'markedUnpaid', {
          payee: bill.payee,
        }),
        onUndo: () =>
          updateRecord({ ...bill, paidAt }, { paidAt: bill.paidAt }).catch(
            showError,
          ),
      });
    } catch (error) {
      showError(error);
    }
  }

  return {
    createBill,
    updateBill: updateRecord,
    deleteBill: deleteRecord,
    togglePaid,
  };
}
