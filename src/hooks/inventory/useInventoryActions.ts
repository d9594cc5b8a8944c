import {
  inventoryRoutes,
  type InventoryFields,
  type InventoryItem,
} from '@siteroll/core/contracts/inventory';
import { useTranslation } from 'react-i18next';
import { createId } from '../../services/createId';
import { useRecordActions } from '../data/useRecordActions';
import { useSubmitChange } from '../data/useSubmitChange';
import { useSite } from '../sites/useSite';
import { inventoryCollection } from './useInventory';

/** Sets an absolute value, which stays correct over a response that already includes the change. */
function buildQuantityEffect(item: InventoryItem, qty: number) {
  return inventoryCollection.update(item, {
    qty,
    countedAt: new Date().toISOString(),
  });
}

export function useInventoryActions() {
  const { t } = useTranslation('inventory');
  const site = useSite();
  const submitChange = useSubmitChange();
  const { createRecord, updateRecord, deleteRecord } = useRecordActions({
    collection: inventoryCollection,
    routes: inventoryRoutes,
    idParameter: 'itemId',
    getName: item => item.name,
  });

  function createItem(fields: InventoryFields) {
    const countedAt = new Date().toISOString();
    return createRecord(
      { ...fields, id: createId(), siteId: site.id, countedAt },
      fields,
    );
  }

  /** Also sends an unchanged `qty`, because the cached value can be out of date. */
  function setQuantity(item: InventoryItem, qty: number) {
    return submitChange(inventoryRoutes.update, {
      params: { itemId: item.id },
      body: { qty },
      label: t('changes.count', { count: qty, name: item.name }),
      effects: [buildQuantityEffect(item, qty)],
    });
  }

  /** Sends the difference, so that concurrent steps by other users also count. */
  function adjustQuantity(item: InventoryItem, delta: number) {
    return submitChange(inventoryRoutes.adjust, {
      params: { itemId: item.id },
      body: { delta },
      label: t(delta > 0 ? 'changes.increase' : 'changes.decrease', {
        count: Math.abs(delta),
        name: item.name,
      }),
      effects: [buildQuantityEffect(item, item.qty + delta)],
    });
  }

  return {
    createItem,
    setQuantity,
    adjustQuantity,
    updateItem: updateRecord,
    deleteItem: deleteRecord,
  };
}
