import {
  inventoryRoutes,
  MAX_QUANTITY,
  type InventoryItem,
} from '@siteroll/core/contracts/inventory';
import { and, eq, lte, or, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database';
import { createKeyset } from '../../db/keyset';
import { inventoryItems } from '../../db/schema/inventory';
import {
  deleteSiteRecord,
  getSiteRecord,
  updateSiteRecord,
} from '../../db/siteRecords';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';

const keyset = createKeyset<InventoryItem>('asc', [
  [inventoryItems.name, item => item.name],
  [inventoryItems.id, item => item.id],
]);

/** The SQL form of `isOnShoppingList`. */
const shoppingListCondition = or(
  inventoryItems.needsReorder,
  lte(inventoryItems.qty, inventoryItems.reorderAt),
);

const listItems = handleRoute(inventoryRoutes.list, ({ db, site, query }) =>
  keyset.fetchPage(
    db.select().from(inventoryItems).$dynamic(),
    eq(inventoryItems.siteId, site.id),
    query,
  ),
);

const getItem = handleRoute(inventoryRoutes.get, context =>
  getSiteRecord(context, inventoryItems, context.params.itemId),
);

const createItem = handleRoute(
  inventoryRoutes.create,
  async ({ db, site, now, body }) =>
    getOnlyRow(
      await db
        .insert(inventoryItems)
        .values({ ...body, siteId: site.id, countedAt: now })
        .returning(),
    ),
);

const updateItem = handleRoute(inventoryRoutes.update, context => {
  const { params, body, now } = context;
  return updateSiteRecord(context, inventoryItems, params.itemId, {
    ...body,
    countedAt: body.qty === undefined ? undefined : now,
  });
});

const adjustQuantity = handleRoute(inventoryRoutes.adjust, context => {
  const { params, body, now } = context;
  return updateSiteRecord(context, inventoryItems, params.itemId, {
    qty: sql`least(greatest(${inventoryItems.qty} + ${body.delta}, 0), ${MAX_QUANTITY})`,
    countedAt: now,
  });
});

const deleteItem = handleRoute(inventoryRoutes.delete, context =>
  deleteSiteRecord(context, inventoryItems, context.params.itemId),
);

export const inventoryModule: ServerModule = {
  key: 'inventory',
  routes: [
    listItems,
    getItem,
    createItem,
    updateItem,
    adjustQuantity,
    deleteItem,
  ],
  getTileSummary: async ({ db, site }) => ({
    count: await db.$count(
      inventoryItems,
      and(eq(inventoryItems.siteId, site.id), shoppingListCondition),
    ),
  }),
};
