import { inventoryRoutes } from '@siteroll/core/contracts/inventory';
import type { AccessRow } from '../accessRow';

const body = { name: 'Filters' };

async function seedItem({ owner, params }) {
  const item = await owner.callRoute(inventoryRoutes.create, { params, body });
  return { params: { itemId: item.id } };
}

export const accessRows: AccessRow[] = [
  { route: inventoryRoutes.list, audience: ['inventory'] },
  {
    route: inventoryRoutes.get,
    audience: ['inventory'],
    buildRequest: seedItem,
  },
  {
    route: inventoryRoutes.create,
    audience: ['inventory'],
    buildRequest: () => ({ body }),
  },
  {
    route: inventoryRoutes.update,
    audience: ['inventory'],
    buildRequest: async context => ({
      ...(await seedItem(context)),
      body: { qty: 4 },
    }),
  },
  {
    route: inventoryRoutes.adjust,
    audience: ['inventory'],
    buildRequest: async context => ({
      ...(await seedItem(context)),
      body: { delta: 1 },
    }),
  },
  { route: inventoryRoutes.delete, audience: 'owner', buildRequest: seedItem },
];
