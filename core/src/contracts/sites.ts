import { z } from 'zod';
import { createPageSchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { isTimeZone, resolveTimeZone } from '../dates/zonedFormatter';
import { limits } from '../limits';
import { deduplicateUnits } from '../sites/unitList';
import { plans } from '../subscriptions/products';
import {
  createPatchSchema,
  createTextSchema,
  idSchema,
  moduleKeySchema,
  noteSchema,
  timestampSchema,
  unitSchema,
} from './fields';

export const siteKindSchema = z.enum(['property', 'event', 'project']);

/** How the site's people write a numeric date such as 03/04. */
export const dateOrderSchema = z.enum(['mdy', 'dmy']);

/** A site as one user sees it: `role` and `modules` come from that user's membership. */
const siteSchema = z.object({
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
  subPlan: z.enum(plans).nullable(),
  paidUntil: timestampSchema.nullable(),
  isRenewing: z.boolean(),
  createdAt: timestampSchema,
  role: z.enum(['owner', 'member']),
  modules: z.array(moduleKeySchema),
});

/** What any member may know about another, for assignee pickers. */
const personSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: z.enum(['owner', 'member']),
  canOpenTasks: z.boolean(),
});

export const unitListSchema = z
  .array(unitSchema)
  .overwrite(deduplicateUnits)
  .max(
    limits.unitsPerSite,
    `A site can have at most ${limits.unitsPerSite.toLocaleString('en-US')} units.`,
  );

export const siteFieldsSchema = z.object({
  name: createTextSchema(80).min(1, 'Enter a name for the site.'),
  kind: siteKindSchema,
  units: unitListSchema,
  // Node accepts an offset such as +01:00 as a time zone; Hermes does not.
  timeZone: z
    .string()
    .refine(
      timeZone =>
        /^[A-Z]/.test(timeZone) && isTimeZone(resolveTimeZone(timeZone)),
      'Choose another time zone.',
    ),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Choose a currency.'),
  dateOrder: dateOrderSchema,
});

const unitRenameSchema = z.object({
  formerName: unitSchema,
  currentName: unitSchema,
});

const newSiteSchema = siteFieldsSchema.extend({
  id: idSchema.optional(),
  kind: siteKindSchema.default('property'),
  units: unitListSchema.default([]),
  timeZone: siteFieldsSchema.shape.timeZone.default('UTC'),
  currency: siteFieldsSchema.shape.currency.default('USD'),
  dateOrder: dateOrderSchema.default('mdy'),
  secretNotes: noteSchema.default(''),
});

export const secretNotesSchema = z.object({ secretNotes: noteSchema });

export type UnitRename = z.infer<typeof unitRenameSchema>;
export type SiteKind = z.infer<typeof siteKindSchema>;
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
  create: defineRoute({
    method: 'POST',
    path: '/sites',
    summary: 'Create a site and start its trial',
    access: 'account',
    body: newSiteSchema,
    response: siteSchema,
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId',
    summary: 'Get a site',
    access: { module: 'site', action: 'read' },
    response: siteSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId',
    summary: 'Edit a site; records follow the entries of `unitRenames`',
    access: { module: 'site', action: 'manage' },
    body: createPatchSchema(
      siteFieldsSchema.extend({
        unitRenames: z.array(unitRenameSchema).max(limits.unitsPerSite),
      }),
    ),
    response: siteSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId',
    summary: 'Delete a site with its records and files',
    access: { module: 'site', action: 'delete', allowWhenLapsed: true },
  }),
  getSecretNotes: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/secret-notes',
    summary: 'Get the decrypted protected notes',
    access: { module: 'secretNotes', action: 'read' },
    response: secretNotesSchema,
  }),
  setSecretNotes: defineRoute({
    method: 'PUT',
    path: '/sites/:siteId/secret-notes',
    summary: 'Replace the protected notes',
    access: { module: 'secretNotes', action: 'write' },
    body: secretNotesSchema,
  }),
  listPeople: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/people',
    summary: 'List the owner and active members, in one page',
    access: { module: 'site', action: 'read' },
    response: createPageSchema(personSchema),
  }),
};
