import { z } from 'zod';
import { defineRoute } from '../api/route';
import { limits } from '../limits';
import { taskCategories } from '../tasks/categories';
import { calendarDateSchema, createTextSchema } from './fields';
import { taskFieldsSchema } from './tasks';

const pointSchema = z.tuple([z.number(), z.number()]);

/** Where a field's value was found. */
const draftSourceSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('photo'),
    /** The size of the upright photo, in whose pixels `quads` are given. */
    width: z.int(),
    height: z.int(),
    quads: z.array(
      z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]),
    ),
  }),
  z.object({
    type: z.literal('text'),
    /** UTF-16 offsets in the trimmed ticket text. */
    start: z.int(),
    end: z.int(),
  }),
]);

const draftFieldsSchema = z.object({
  title: z.string(),
  category: z.enum(taskCategories),
  unit: z.string().nullable(),
  room: z.string().nullable(),
  reporter: z.string().nullable(),
  dueDate: calendarDateSchema.nullable(),
});

const draftContentSchema = draftFieldsSchema.extend({
  /** No request was found, so the user should write a better title. */
  isFallbackTitle: z.boolean(),
  sources: z.partialRecord(
    z.enum(['title', 'unit', 'room', 'reporter', 'dueDate']),
    draftSourceSchema,
  ),
});

export const draftSchema = draftContentSchema.extend({
  /** With `failed`, the draft holds only what the text gave. */
  modelStatus: z.enum(['notConfigured', 'succeeded', 'failed']),
});

/** The fields of a card as the user edits them. */
export const draftFormSchema = taskFieldsSchema
  .pick({
    title: true,
    category: true,
    room: true,
    reporter: true,
    dueDate: true,
  })
  .extend({
    unit: createTextSchema(limits.unitCharacters)
      .nullable()
      .overwrite(unit => unit || null),
  });

const ticketTextSchema = createTextSchema(limits.ticketCharacters).min(
  1,
  'Paste the text of a ticket first.',
);

export const ticketSchema = z.object({ text: ticketTextSchema });

export type DraftFields = z.infer<typeof draftFieldsSchema>;
export type DraftContent = z.infer<typeof draftContentSchema>;
export type DraftSource = z.infer<typeof draftSourceSchema>;
export type DraftSources = DraftContent['sources'];
export type Draft = z.infer<typeof draftSchema>;

export const draftRoutes = {
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/drafts',
    summary: 'Draft a task from a photo or ticket text. Stores nothing.',
    access: { module: 'tasks', action: 'write' },
    body: ticketSchema.partial(),
    upload: { field: 'photo', maxBytes: limits.photoBytes, isOptional: true },
    response: draftSchema,
  }),
};
