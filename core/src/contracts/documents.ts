import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { documentTypes } from '../documents/documentTypes';
import { limits } from '../limits';
import {
  createPatchSchema,
  createTextSchema,
  createTitleSchema,
  idSchema,
  timestampSchema,
  unitSchema,
} from './fields';

const MAX_FILE_NAME_LENGTH = 255;

export const documentFieldsSchema = z.object({
  title: createTitleSchema('Name the document.'),
  type: z.enum(documentTypes),
  unit: unitSchema.nullable(),
  isOwnerOnly: z.boolean(),
});

const documentSchema = documentFieldsSchema.extend({
  id: idSchema,
  siteId: idSchema,
  fileUrl: z
    .string()
    .describe(
      'Relative to the server’s address. The file of one id never changes.',
    ),
  fileName: z.string(),
  mime: z.string().describe('Detected from the content.'),
  byteCount: z.number(),
  pageCount: z.number().nullable().describe('Set for a readable PDF.'),
  hasThumbnail: z.boolean(),
  isPasswordProtected: z.boolean(),
  addedAt: timestampSchema,
});

export type DocumentFields = z.infer<typeof documentFieldsSchema>;
export type SiteDocument = z.infer<typeof documentSchema>;

const readAccess = { module: 'documents', action: 'read' } as const;

export const documentRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/documents',
    summary: 'List the documents that the user may open, latest first',
    access: readAccess,
    query: pageQuerySchema,
    response: createPageSchema(documentSchema),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/documents/:documentId',
    summary: 'Get a document record',
    access: readAccess,
    response: documentSchema,
  }),
  getFile: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/documents/:documentId/file',
    summary:
      'Download the file as it was uploaded; an image lacks its metadata',
    access: readAccess,
    response: 'stream',
  }),
  getThumbnail: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/documents/:documentId/thumbnail',
    summary: 'Download a JPEG thumbnail of the image or of the first page',
    access: readAccess,
    response: 'stream',
  }),
  create: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/documents',
    summary: 'Upload a document; deeds and leases are owner-only by default',
    access: { module: 'documents', action: 'write' },
    upload: { field: 'file', maxBytes: limits.documentBytes },
    body: documentFieldsSchema.extend({
      id: idSchema.optional(),
      type: documentFieldsSchema.shape.type.default('other'),
      unit: unitSchema.optional(),
      isOwnerOnly: z.stringbool().optional(),
      fileName: createTextSchema(MAX_FILE_NAME_LENGTH)
        .optional()
        .describe(
          'Replaces the multipart file name, which React Native percent-encodes.',
        ),
    }),
    response: documentSchema,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/documents/:documentId',
    summary: 'Change fields of a document',
    access: { module: 'documents', action: 'write' },
    body: createPatchSchema(documentFieldsSchema),
    response: documentSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/documents/:documentId',
    summary: 'Delete a document and its file',
    access: { module: 'documents', action: 'delete' },
  }),
};
