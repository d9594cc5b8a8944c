import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { limits } from '../limits';
import {
  createPatchSchema,
  createTitleSchema,
  idSchema,
  inputTimestampSchema,
  noteSchema,
  timestampSchema,
  unitSchema,
} from './fields';

export const SEGMENT_LIMIT_MESSAGE = `A walkthrough holds at most ${limits.segmentsPerWalkthrough} photos and notes.`;

export const walkthroughFieldsSchema = z.object({
  title: createTitleSchema('Name this walkthrough.'),
  unit: unitSchema.nullable(),
  summary: noteSchema,
});

export const segmentFieldsSchema = z.object({ text: noteSchema });

const newSegmentSchema = z.object({
  id: idSchema.optional(),
  text: noteSchema.default(''),
  photoId: idSchema.nullable().default(null),
  at: inputTimestampSchema.optional(),
});

const segmentSchema = segmentFieldsSchema.extend({
  id: idSchema,
  walkthroughId: idSchema,
  photoId: idSchema.nullable(),
  at: timestampSchema,
});

const walkthroughSchema = walkthroughFieldsSchema.extend({
  id: idSchema,
  siteId: idSchema,
  startedAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
  segments: z.array(segmentSchema).describe('Ordered by `at`.'),
  // Optional because records that phones have cached or queued may lack it.
  markupIdsByPhotoId: z
    .record(z.string(), idSchema)
    .optional()
    .describe('The latest markup copy of each photo that has one.'),
  pdfUrl: z.string().nullable(),
  pdfStoredAt: timestampSchema.nullable(),
  createdBy: idSchema,
  createdByName: z.string(),
});

const pdfFieldsSchema = z.object({
  photoIds: z
    .string()
    .transform(text => text.split(',').filter(Boolean))
    .pipe(z.array(idSchema).max(limits.segmentsPerWalkthrough))
    .optional()
    .describe(
      'The embedded photos, separated by commas. If one has since been deleted or redacted, the PDF is discarded.',
    ),
});

export type Walkthrough = z.infer<typeof walkthroughSchema>;
export type WalkthroughFields = z.infer<typeof walkthroughFieldsSchema>;
export type Segment = z.infer<typeof segmentSchema>;
export type NewSegment = z.infer<typeof newSegmentSchema>;

const readAccess = { module: 'walkthroughs', action: 'read' } as const;
const writeAccess = { module: 'walkthroughs', action: 'write' } as const;

export const walkthroughRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/walkthroughs',
    summary: 'List walkthroughs with their segments, latest first',
    access: readAccess,
    query: pageQuerySchema,
    response: createPageSchema(walkthroughSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/walkthroughs/:walkthroughId',
    summary: 'Get a walkthrough with its segments',
    access: readAccess,
    response: walkthroughSchema,
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/walkthroughs',
    summary: 'Start a walkthrough, or store a finished one',
    access: writeAccess,
    body: z.object({
      id: idSchema.optional(),
      title: walkthroughFieldsSchema.shape.title.default('Walkthrough'),
      unit: unitSchema.nullable().default(null),
      summary: noteSchema.default(''),
      startedAt: inputTimestampSchema.optional(),
      finishedAt: inputTimestampSchema.optional(),
      segments: z
        .array(newSegmentSchema)
        .max(limits.segmentsPerWalkthrough, SEGMENT_LIMIT_MESSAGE)
        .default([]),
    }),
    response: walkthroughSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/walkthroughs/:walkthroughId',
    summary: 'Change fields of a walkthrough, or finish it',
    access: writeAccess,
    body: createPatchSchema(
      walkthroughFieldsSchema.extend({ finishedAt: inputTimestampSchema }),
    ),
    response: walkthroughSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/walkthroughs/:walkthroughId',
    summary: 'Delete a walkthrough and its PDF, leaving its photos in the log',
    access: { module: 'walkthroughs', action: 'delete' },
  }),
  createSegment: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/walkthroughs/:walkthroughId/segments',
    summary: 'Add a segment',
    access: writeAccess,
    body: newSegmentSchema,
    response: segmentSchema,
  }),
  updateSegment: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/walkthroughs/:walkthroughId/segments/:segmentId',
    summary: 'Replace the text of a segment',
    access: writeAccess,
    body: segmentFieldsSchema,
    response: segmentSchema,
  }),
  uploadPdf: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/walkthroughs/:walkthroughId/pdf',
    summary: 'Store an exported PDF in place of the previous one',
    access: writeAccess,
    upload: { field: 'file', maxBytes: limits.documentBytes },
    body: pdfFieldsSchema,
    response: walkthroughSchema,
  }),
  getPdf: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/walkthroughs/:walkthroughId/pdf',
    summary: 'Download the stored PDF',
    access: readAccess,
    response: 'stream',
  }),
};
