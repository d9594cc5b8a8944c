import { z } from 'zod';
import { createPageSchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { idSchema, moduleKeySchema, timestampSchema } from './fields';

export const siteKindSchema = z.enum(['property', 'event', 'project']);

/** How the site's people write a numeric date such as 03/04. */
export const dateOrderSchema = z.enum(['mdy', 'dmy']);

/** A site as one user sees it: `role` and `modules` come from that user's membership. */
export const siteSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  kind: siteKindSchema,
  units: z.array(z.string()),
  timeZone: z.string(),
  currency: z.string(),
  dateOrder: dateOrderSchema,
  trialEndsAt: timestampSchema,
  subStatus: z.enum(['trial', 'active', 'lapsed']),
  subPlan: z.enum(['monthly', 'yearly']).nullable(),
  paidUntil: timestampSchema.nullable(),
  createdAt: timestampSchema,
  role: z.enum(['owner', 'member']),
  modules: z.array(moduleKeySchema),
});

/** What any member may know about another, for assignee pickers. */
export const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: z.enum(['owner', 'member']),
  canOpenTasks: z.boolean(),
});

export type Site = z.infer<typeof siteSchema>;
export type DateOrder = z.infer<typeof dateOrderSchema>;
export type Person = z.infer<typeof personSchema>;

export const siteRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites',
    summary: 'List all sites of the user, in one page',
    access: 'account',
    response: createPageSchema(siteSchema),
  }),
  listPeople: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/people',
    summary: 'List the owner and active members, in one page',
    access: { module: 'site', action: 'read' },
    response: createPageSchema(personSchema),
  }),
};
