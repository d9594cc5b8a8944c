import {
  inventoryRoutes,
  type InventoryItem,
} from '@siteroll/core/contracts/inventory';
import { limits } from '@siteroll/core/limits';
import { compareNames } from '@siteroll/core/lists/comparators';
import { defineCollection } from '../../services/outbox/collection';
import { useRecord } from '../data/useRecord';
import { useRecordList } from '../data/useRecordList';

export const inventoryCollection = defineCollection<InventoryItem>('inventory');

function compareItems(left: InventoryItem, right: InventoryItem): number {
  return compareNames(left.name, right.name);
}

/** Loads every page, so that filters and the shopping list are complete and work offline. */
export const inventoryListOptions = {
  query: { limit: limits.pageSize },
  compare: compareItems,
  loadsAllPages: true,
};

export function useInventoryList() {
  return useRecordList(
    inventoryCollection,
    inventoryRoutes.list,
    inventoryListOptions,
  );
}

export function useInventoryItem(itemId: string) {
  return useRecord(inventoryCollection, inventoryRoutes.get, { itemId });
}
