import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import {
  calendarDateSchema,
  createPatchSchema,
  createTitleSchema,
  idSchema,
  noteSchema,
  timestampSchema,
  unitSchema,
} from './fields';

export const MISSING_TITLE_MESSAGE = 'Say what was done.';

export const serviceFieldsSchema = z.object({
  title: createTitleSchema(MISSING_TITLE_MESSAGE),
  notes: noteSchema,
  unit: unitSchema.nullable(),
  servicedAt: calendarDateSchema,
  fulfilledDueDate: z.iso
    .date()
    .nullable()
    .describe(
      'The due date of a weekly or monthly schedule that this service was for.',
    ),
});

const serviceEntrySchema = serviceFieldsSchema.extend({
  id: idSchema,
  siteId: idSchema,
  scheduleId: idSchema.nullable(),
  servicedBy: idSchema,
  servicedByName: z.string(),
  createdAt: timestampSchema,
});

export type ServiceFields = z.infer<typeof serviceFieldsSchema>;
export type ServiceEntry = z.infer<typeof serviceEntrySchema>;

export const serviceEntryRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/maintenance/services',
    summary: 'List the service log, latest first',
    access: { module: 'maintenance', action: 'read' },
    query: pageQuerySchema.extend({ scheduleId: idSchema.optional() }),
    response: createPageSchema(serviceEntrySchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/maintenance/services/:serviceId',
    summary: 'Get a service entry',
    access: { module: 'maintenance', action: 'read' },
    response: serviceEntrySchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/maintenance/services',
    summary:
      'Log a service; its schedule, if any, supplies omitted fields and advances',
    access: { module: 'maintenance', action: 'write' },
    body: serviceFieldsSchema.partial().extend({
      id: idSchema.optional(),
      scheduleId: idSchema.nullable().default(null),
      notes: noteSchema.default(''),
    }),
    response: serviceEntrySchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/maintenance/services/:serviceId',
    summary: 'Correct a service entry and recalculate its schedule',
    access: { module: 'maintenance', action: 'write' },
    body: createPatchSchema(serviceFieldsSchema),
    response: serviceEntrySchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/maintenance/services/:serviceId',
    summary: 'Delete a service entry and recalculate its schedule',
    access: { module: 'maintenance', action: 'delete' },
  }),
};
