import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { limits } from '../limits';
import {
  createPatchSchema,
  createTextSchema,
  createTitleSchema,
  idSchema,
  timestampSchema,
} from './fields';

export const MAX_QUANTITY = 999_999;

const quantitySchema = z
  .int()
  .min(0, 'Enter 0 or more.')
  .max(MAX_QUANTITY, `Enter ${MAX_QUANTITY.toLocaleString('en-US')} or less.`);

export const inventoryFieldsSchema = z.object({
  name: createTitleSchema('Name the item.'),
  location: createTextSchema(limits.titleCharacters),
  qty: quantitySchema,
  reorderAt: quantitySchema.nullable(),
  needsReorder: z
    .boolean()
    .describe(
      'The manual flag. An item is also on the shopping list while `qty` is at most `reorderAt`.',
    ),
});

const { shape } = inventoryFieldsSchema;

const inventoryItemSchema = inventoryFieldsSchema.extend({
  id: idSchema,
  siteId: idSchema,
  countedAt: timestampSchema,
});

export type InventoryFields = z.infer<typeof inventoryFieldsSchema>;
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

export const inventoryRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/inventory',
    summary: 'List inventory items by name',
    access: { module: 'inventory', action: 'read' },
    query: pageQuerySchema,
    response: createPageSchema(inventoryItemSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/inventory/:itemId',
    summary: 'Get an inventory item',
    access: { module: 'inventory', action: 'read' },
    response: inventoryItemSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/inventory',
    summary: 'Create an inventory item',
    access: { module: 'inventory', action: 'write' },
    body: inventoryFieldsSchema.extend({
      id: idSchema.optional(),
      location: shape.location.default(''),
      qty: shape.qty.default(0),
      reorderAt: shape.reorderAt.default(null),
      needsReorder: shape.needsReorder.default(false),
    }),
    response: inventoryItemSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/inventory/:itemId',
    summary: 'Change fields of an inventory item',
    access: { module: 'inventory', action: 'write' },
    body: createPatchSchema(inventoryFieldsSchema),
    response: inventoryItemSchema,
  }),
  adjust: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/inventory/:itemId/adjustments',
    summary: 'Add a difference to the quantity, which stops at zero',
    access: { module: 'inventory', action: 'write' },
    body: z.object({ delta: z.int().min(-MAX_QUANTITY).max(MAX_QUANTITY) }),
    response: inventoryItemSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/inventory/:itemId',
    summary: 'Delete an inventory item',
    access: { module: 'inventory', action: 'delete' },
  }),
};
