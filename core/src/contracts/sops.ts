import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import {
  createPatchSchema,
  createTextSchema,
  createTitleSchema,
  idSchema,
  timestampSchema,
} from './fields';

export const MAX_STEP_COUNT = 100;
const MAX_STEP_LENGTH = 2000;

export const sopStepSchema = z.object({
  id: idSchema.describe(
    'Unique in its SOP, and stable when steps are reordered.',
  ),
  text: createTextSchema(MAX_STEP_LENGTH).min(
    1,
    'Say what to do in this step.',
  ),
  photoId: idSchema
    .nullable()
    .describe('A photo uploaded with `module` set to `sops`.'),
});

/** The form and the API differ in how a step holds its photo. */
export function createSopFieldsSchema<Step extends z.ZodType>(
  stepSchema: Step,
) {
  return z.object({
    title: createTitleSchema('Name the procedure.'),
    steps: z
      .array(stepSchema)
      .min(1, 'Add at least one step.')
      .max(MAX_STEP_COUNT, `Use at most ${MAX_STEP_COUNT} steps.`),
  });
}

const sopInputSchema = createSopFieldsSchema(
  sopStepSchema.partial({ id: true, photoId: true }),
);

const sopSchema = createSopFieldsSchema(sopStepSchema).extend({
  id: idSchema,
  siteId: idSchema,
  markupIdsByPhotoId: z
    .record(z.string(), idSchema)
    .describe('The latest markup copy of each step photo that has one.'),
  updatedAt: timestampSchema,
});

export type Sop = z.infer<typeof sopSchema>;
export type SopStep = z.infer<typeof sopStepSchema>;
export type SopInput = z.infer<typeof sopInputSchema>;

export const sopRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/sops',
    summary: 'List SOPs by title',
    access: { module: 'sops', action: 'read' },
    query: pageQuerySchema,
    response: createPageSchema(sopSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/sops/:sopId',
    summary: 'Get an SOP',
    access: { module: 'sops', action: 'read' },
    response: sopSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/sops',
    summary: 'Create an SOP',
    access: { module: 'sops', action: 'write' },
    body: sopInputSchema.extend({ id: idSchema.optional() }),
    response: sopSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/sops/:sopId',
    summary:
      'Rename an SOP or replace its steps, deleting the photos that no step uses any more',
    access: { module: 'sops', action: 'write' },
    body: createPatchSchema(sopInputSchema),
    response: sopSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/sops/:sopId',
    summary: 'Delete an SOP and its photos',
    access: { module: 'sops', action: 'delete' },
  }),
};
