import { isOnShoppingList } from '@siteroll/core/inventory/reorder';
import { inventoryItems } from '../../../db/schema/inventory';
import { createCsvEntry } from '../csvEntry';
import type { ExportSource } from '../exportContext';
import { iterateTable } from '../iteratePages';

export const inventorySource: ExportSource = {
  module: 'inventory',
  tables: [inventoryItems],
  async *generateEntries(context) {
    const pages = iterateTable(context, inventoryItems, {
      sortKeys: [inventoryItems.name, inventoryItems.id],
    });
    yield createCsvEntry(context, 'inventory.csv', pages, {
      Name: item => item.name,
      Location: item => item.location,
      Quantity: item => item.qty,
      'Reorder at': item => item.reorderAt,
      'Needs reordering': isOnShoppingList,
      Counted: item => context.formatTime(item.countedAt),
    });
  },
};
