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

function buildCountedEffect(item: InventoryItem) {
  return inventoryCollection.update(item, {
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

  function setQuantity(item: InventoryItem, qty: number) {
    return updateRecord(item, { qty }, [buildCountedEffect(item)]);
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
      effects: [
        inventoryCollection.increment(item, 'qty', delta),
        buildCountedEffect(item),
      ],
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
