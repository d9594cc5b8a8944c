import type { InventoryFields } from '../contracts/inventory';

type Stock = Pick<InventoryFields, 'qty' | 'reorderAt' | 'needsReorder'>;

export type ReorderReason = 'outOfStock' | 'lowStock' | 'flagged';

export function getReorderReason({
  qty,
  reorderAt,
  needsReorder,
}: Stock): ReorderReason | null {
  if (reorderAt !== null && qty <= reorderAt) {
    return qty > 0 ? 'lowStock' : 'outOfStock';
  }
  return needsReorder ? 'flagged' : null;
}

export function isOnShoppingList(stock: Stock): boolean {
  return getReorderReason(stock) !== null;
}
