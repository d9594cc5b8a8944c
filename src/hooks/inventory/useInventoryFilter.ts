import type { InventoryItem } from '@siteroll/core/contracts/inventory';
import { isOnShoppingList } from '@siteroll/core/inventory/reorder';
import { useState } from 'react';

export type StockFilter = 'all' | 'reorder';

export function useInventoryFilter() {
  const [stockFilter, setStockFilter] = useState<StockFilter>('all');
  const [searchText, setSearchText] = useState('');
  const [pinnedIds, setPinnedIds] = useState<ReadonlySet<string>>(new Set());
  const searchQuery = searchText.trim().toLowerCase();

  function selectStockFilter(filter: StockFilter) {
    setStockFilter(filter);
    setPinnedIds(new Set());
  }

  /** Keeps an item listed until the filter changes, so that repeated steps do not land on the next row. */
  function pinItem(item: InventoryItem) {
    setPinnedIds(ids => new Set(ids).add(item.id));
  }

  function isItemVisible(item: InventoryItem): boolean {
    const matchesStock =
      stockFilter === 'all' || isOnShoppingList(item) || pinnedIds.has(item.id);
    return (
      matchesStock &&
      `${item.name} ${item.location}`.toLowerCase().includes(searchQuery)
    );
  }

  return {
    stockFilter,
    selectStockFilter,
    searchText,
    setSearchText,
    pinItem,
    isItemVisible,
  };
}
