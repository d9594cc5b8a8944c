export const inventory = {
  title: 'Inventory',
  itemTitle: 'Item',
  add: 'Add item',
  createTitle: 'New item',
  editTitle: 'Edit item',
  search: 'Search items',
  filters: {
    label: 'Show',
    all: 'All {{count, number}}',
    reorder: 'To reorder {{count, number}}',
  },
  fields: {
    name: 'Name',
    namePlaceholder: 'Furnace filters, 16 × 25',
    location: 'Where it’s kept',
    locationPlaceholder: 'Basement shelf',
    qty: 'On hand',
    reorderAt: 'Reorder at',
    reorderAtHint:
      'It joins the shopping list at this count or lower. Leave blank if you don’t restock it.',
    needsReorder: 'Flag to reorder',
    needsReorderHint: 'Keeps it on the shopping list, whatever the count',
  },
  reorderLevel: 'Reorder at {{count, number}}',
  quantity: '{{count, number}}',
  notSet: 'Not set',
  lastCounted: 'Last counted',
  status: {
    outOfStock: 'Out of stock',
    lowStock: 'Running low',
    flagged: 'Flagged',
    inStock: 'In stock',
  },
  shoppingList: {
    share: 'Share list',
    subject: 'Shopping list for {{siteName}}',
    line: '- {{name}} ({{count, number}} left)',
    line_zero: '- {{name}} (none left)',
  },
  changes: {
    increase: 'Add {{count, number}} to “{{name}}”',
    decrease: 'Take {{count, number}} from “{{name}}”',
  },
  empty: {
    title: 'No items yet',
    message: 'Count what you keep on hand and see what to reorder.',
  },
  emptyReorder: {
    title: 'Nothing to reorder',
    message: 'Items show up here when they run low or someone flags them.',
  },
  noMatches: 'No items found',
} as const;
