import { z } from 'zod';
import { defineRoute } from '../api/route';
import { plans } from '../subscriptions/products';
import { subscriptionStates } from '../subscriptions/states';
import { timestampSchema } from './fields';

const receiptSchema = z.object({
  store: z.string().max(40),
  productId: z.string().max(200),
  // The token becomes a path segment of a store URL, so it cannot be `.` or `..`.
  token: z
    .string()
    .max(1000)
    .regex(/^[\w-][\w.:-]*$/, 'This is not a store receipt.'),
});

const subscriptionSchema = z.object({
  store: z.string(),
  plan: z.enum(plans),
  /** Differs from `plan` while a plan change waits for the next renewal. */
  renewalPlan: z.enum(plans),
  state: z.enum(subscriptionStates),
  expiresAt: timestampSchema,
  isSandbox: z.boolean(),
});

const sitePlanSchema = z.object({
  slot: z.number().nullable(),
  subscription: subscriptionSchema.nullable(),
});

export type Receipt = z.infer<typeof receiptSchema>;
export type Subscription = z.infer<typeof subscriptionSchema>;
export type SitePlan = z.infer<typeof sitePlanSchema>;

const ownerAccess = {
  module: 'site',
  action: 'manage',
  allowWhenLapsed: true,
} as const;

export const subscriptionRoutes = {
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/subscription',
    summary: 'Get the product slot and store subscription of a site',
    access: ownerAccess,
    response: sitePlanSchema,
  }),
  reserveSlot: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/subscription/slot',
    summary: 'Reserve the product slot in which the site is purchased',
    access: ownerAccess,
    response: z.object({ slot: z.number() }),
  }),
  submitReceipt: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/subscription',
    summary: 'Verify a receipt with its store, and bind it to the site',
    access: ownerAccess,
    body: receiptSchema,
    response: sitePlanSchema,
  }),
};
