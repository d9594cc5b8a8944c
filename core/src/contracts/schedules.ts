import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { listIntervals } from '../maintenance/interval';
import {
  calendarDateSchema,
  createPatchSchema,
  createTitleSchema,
  idSchema,
  noteSchema,
  unitSchema,
} from './fields';

function createCountSchema(maxCount: number) {
  return z
    .int()
    .min(1, 'Enter 1 or more.')
    .max(maxCount, `Enter ${maxCount} or less.`);
}

/** An interval is at most ten years. */
const countSchemas = {
  days: createCountSchema(3650),
  weeks: createCountSchema(520),
  months: createCountSchema(120),
};

const intervalIssue = {
  path: ['intervalDays'],
  error: 'Give one interval: in days, in weeks or in months.',
};

const commonFieldsSchema = z.object({
  title: createTitleSchema('Say what needs doing.'),
  notes: noteSchema,
  unit: unitSchema.nullable(),
  nextDue: calendarDateSchema,
});

export const scheduleFormSchema = commonFieldsSchema.extend({
  interval: z.discriminatedUnion('unit', [
    z.object({ unit: z.literal('days'), count: countSchemas.days }),
    z.object({ unit: z.literal('weeks'), count: countSchemas.weeks }),
    z.object({ unit: z.literal('months'), count: countSchemas.months }),
  ]),
});

const scheduleFieldsSchema = commonFieldsSchema.extend({
  intervalDays: countSchemas.days
    .nullable()
    .describe('Counts from the last service.'),
  intervalWeeks: countSchemas.weeks
    .nullable()
    .describe('Keeps the weekday of `nextDue`.'),
  intervalMonths: countSchemas.months
    .nullable()
    .describe('Keeps the day of the month of `nextDue`.'),
});

const { shape } = scheduleFieldsSchema;

const scheduleSchema = scheduleFieldsSchema.extend({
  id: idSchema,
  siteId: idSchema,
  // A service can advance it past the range that is accepted as input.
  nextDue: z.iso.date(),
  anchorDate: z.iso.date(),
  lastServicedAt: calendarDateSchema.nullable(),
});

export type Schedule = z.infer<typeof scheduleSchema>;
export type ScheduleFormValues = z.infer<typeof scheduleFormSchema>;

export const scheduleRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/maintenance/schedules',
    summary: 'List maintenance schedules by next due date',
    access: { module: 'maintenance', action: 'read' },
    query: pageQuerySchema,
    response: createPageSchema(scheduleSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/maintenance/schedules/:scheduleId',
    summary: 'Get a schedule',
    access: { module: 'maintenance', action: 'read' },
    response: scheduleSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/maintenance/schedules',
    summary: 'Create a schedule with one of the three intervals',
    access: { module: 'maintenance', action: 'write' },
    body: scheduleFieldsSchema
      .extend({
        id: idSchema.optional(),
        notes: shape.notes.default(''),
        unit: shape.unit.default(null),
        intervalDays: shape.intervalDays.default(null),
        intervalWeeks: shape.intervalWeeks.default(null),
        intervalMonths: shape.intervalMonths.default(null),
      })
      .refine(fields => listIntervals(fields).length === 1, intervalIssue),
    response: scheduleSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/maintenance/schedules/:scheduleId',
    summary: 'Change a schedule; a new interval replaces the current one',
    access: { module: 'maintenance', action: 'write' },
    body: createPatchSchema(scheduleFieldsSchema).refine(
      fields => listIntervals(fields).length <= 1,
      intervalIssue,
    ),
    response: scheduleSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/maintenance/schedules/:scheduleId',
    summary: 'Delete a schedule, leaving its services in the log',
    access: { module: 'maintenance', action: 'delete' },
  }),
};
