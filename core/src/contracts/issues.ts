import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import {
  calendarDateSchema,
  createPatchSchema,
  createTitleSchema,
  idSchema,
  inputTimestampSchema,
  noteSchema,
  timestampSchema,
  unitSchema,
} from './fields';
import { photoIdsSchema } from './photos';

const issueStatusSchema = z.enum(['open', 'resolved']);

export const issueFieldsSchema = z.object({
  title: createTitleSchema('Say what went wrong.'),
  description: noteSchema,
  unit: unitSchema.nullable(),
  occurredOn: calendarDateSchema,
  actionTaken: noteSchema,
});

export const resolutionFormSchema = z.object({
  actionTaken: noteSchema.min(1, 'Say what was done.'),
  resolvedOn: calendarDateSchema,
});

const pastResolutionSchema = z.object({
  actionTaken: z.string(),
  resolvedAt: timestampSchema,
  reopenedAt: timestampSchema
    .nullable()
    .describe('Null if another resolution replaced this one directly.'),
});

const issueSchema = issueFieldsSchema.extend({
  id: idSchema,
  siteId: idSchema,
  status: issueStatusSchema,
  resolvedAt: timestampSchema.nullable(),
  pastResolutions: z.array(pastResolutionSchema).describe('Oldest first.'),
  photoIds: z.array(idSchema),
  createdBy: idSchema,
  createdByName: z.string(),
  createdAt: timestampSchema,
});

export type Issue = z.infer<typeof issueSchema>;
export type IssueFields = z.infer<typeof issueFieldsSchema>;
export type ResolutionFormValues = z.infer<typeof resolutionFormSchema>;

export const issueRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/issues',
    summary: 'List issues, latest or latest resolved first',
    access: { module: 'issues', action: 'read' },
    query: pageQuerySchema.extend({ status: issueStatusSchema.optional() }),
    response: createPageSchema(issueSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/issues/:issueId',
    summary: 'Get an issue',
    access: { module: 'issues', action: 'read' },
    response: issueSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/issues',
    summary: 'Create an open issue',
    access: { module: 'issues', action: 'write' },
    body: issueFieldsSchema.extend({
      id: idSchema.optional(),
      description: noteSchema.default(''),
      unit: unitSchema.nullable().default(null),
      occurredOn: calendarDateSchema.optional(),
      actionTaken: noteSchema.default(''),
      photoIds: photoIdsSchema.default([]),
    }),
    response: issueSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/issues/:issueId',
    summary: 'Change, resolve or reopen an issue, and add or remove its photos',
    access: { module: 'issues', action: 'write' },
    body: createPatchSchema(
      issueFieldsSchema.extend({
        status: issueStatusSchema,
        resolvedAt: inputTimestampSchema,
        addPhotoIds: photoIdsSchema,
        removePhotoIds: photoIdsSchema,
      }),
    ),
    response: issueSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/issues/:issueId',
    summary: 'Delete an issue, leaving its photos in the log',
    access: { module: 'issues', action: 'delete' },
  }),
};
