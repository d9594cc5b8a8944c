import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { defineRoute } from '../api/route';
import { limits } from '../limits';
import { photoModules } from '../photos/photoModules';
import {
  calendarDateSchema,
  createPatchSchema,
  createTextSchema,
  idSchema,
  inputTimestampSchema,
  timestampSchema,
  unitSchema,
} from './fields';
import { recordLinkSchema } from './recordLink';

export const MAX_CAPTION_LENGTH = 1000;
export const BATCH_PREVIEW_COUNT = 4;

const photoSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  unit: z.string().nullable(),
  /** The path of the full image, relative to the server's address. The image of one id never changes. */
  url: z.string(),
  caption: z.string(),
  uploadedBy: idSchema,
  uploaderName: z.string(),
  uploadedAt: timestampSchema,
  takenAt: timestampSchema,
  /** When false, `takenAt` is the upload time. */
  hasCaptureTime: z.boolean(),
  isMarkup: z.boolean(),
  /** The photo that this markup copy was drawn on. Null once that photo is deleted. */
  originalId: idSchema.nullable(),
  /** The earlier photo whose angle this one repeats. */
  retakeOfId: idSchema.nullable(),
  batchId: idSchema,
  redacted: z.boolean(),
  module: z.enum(photoModules),
  width: z.number(),
  height: z.number(),
  /** Of the stored image, in hexadecimal. The app leaves it empty on an unsent photo. */
  sha256: z.string(),
  /** A blurred placeholder, in base64. The app leaves it empty on an unsent photo. */
  thumbhash: z.string(),
});

export const photoIdsSchema = z
  .array(idSchema)
  .max(
    limits.photosPerBatch,
    `Choose at most ${limits.photosPerBatch} photos.`,
  );

export const photoDetailsSchema = z.object({
  caption: createTextSchema(MAX_CAPTION_LENGTH),
  unit: unitSchema.nullable(),
});

const photoUploadSchema = z
  .object({
    id: idSchema,
    unit: unitSchema,
    caption: photoDetailsSchema.shape.caption,
    batchId: idSchema,
    takenAt: inputTimestampSchema,
    originalId: idSchema,
    retakeOfId: idSchema,
    redacted: z.stringbool(),
    module: z.enum(photoModules),
  })
  .partial();

const unitFilterSchema = z
  .object({ unit: unitSchema, hasNoUnit: z.stringbool() })
  .partial();

const photoListQuerySchema = pageQuerySchema.extend({
  ...unitFilterSchema.shape,
  batchId: idSchema.optional(),
  /** `startDate` and `endDate` are inclusive days in the site's time zone. */
  startDate: calendarDateSchema.optional(),
  endDate: calendarDateSchema.optional(),
});

const photoBatchSchema = z.object({
  id: idSchema,
  uploadedBy: idSchema,
  uploaderName: z.string(),
  uploadedAt: timestampSchema,
  photoCount: z.number(),
  units: z.array(z.string().nullable()),
  previewPhotoIds: z.array(idSchema),
});

const photoRelationsSchema = z.object({
  /** Markup copies and retakes of the photo, oldest first. */
  photos: z.array(photoSchema),
  /** The records that the user may open and that link to the photo or to its original. */
  records: z.array(recordLinkSchema.extend({ title: z.string() })),
});

export type Photo = z.infer<typeof photoSchema>;
export type PhotoDetails = z.infer<typeof photoDetailsSchema>;
export type PhotoBatch = z.infer<typeof photoBatchSchema>;
export type PhotoRelations = z.infer<typeof photoRelationsSchema>;
export type PhotoUnitFilter = z.infer<typeof unitFilterSchema>;

const photoUpload = { field: 'photo', maxBytes: limits.photoBytes } as const;
const logReadAccess = { module: 'photos', action: 'read' } as const;
const photoReadAccess = { module: photoModules, action: 'read' } as const;

export const photoRoutes = {
  upload: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/photos',
    summary:
      'Upload a photo; needs write access to `module`, which defaults to the photo log',
    access: { module: photoModules, action: 'write' },
    upload: photoUpload,
    body: photoUploadSchema,
    response: photoSchema,
  }),
  list: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/photos',
    summary: 'List the photo log, most recently taken first',
    access: logReadAccess,
    query: photoListQuerySchema,
    response: createPageSchema(photoSchema),
  }),
  listMonths: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/photo-months',
    summary: 'List the months (YYYY-MM) that have photos, latest first',
    access: logReadAccess,
    query: unitFilterSchema,
    response: createPageSchema(z.string()),
  }),
  listBatches: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/photo-batches',
    summary: 'List past uploads, latest first',
    access: logReadAccess,
    query: pageQuerySchema,
    response: createPageSchema(photoBatchSchema),
  }),
  setUnit: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/photos',
    summary: 'Set the unit of several photos in the log',
    access: { module: 'photos', action: 'write' },
    body: z.object({ photoIds: photoIdsSchema, unit: unitSchema.nullable() }),
  }),
  get: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/photos/:photoId',
    summary: 'Get a photo record',
    access: photoReadAccess,
    response: photoSchema,
  }),
  getRelations: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/photos/:photoId/relations',
    summary:
      'List the copies and retakes of a photo, and the records that link to it',
    access: photoReadAccess,
    response: photoRelationsSchema,
  }),
  getThumbnail: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/photos/:photoId/thumbnail',
    summary: 'Download the thumbnail as a JPEG',
    access: photoReadAccess,
    response: 'stream',
  }),
  getImage: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/photos/:photoId/image',
    summary: 'Download the full image as a JPEG',
    access: photoReadAccess,
    response: 'stream',
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/sites/:siteId/photos/:photoId',
    summary:
      'Change the caption or unit; needs the photo log, unless the user uploaded the photo',
    access: { module: photoModules, action: 'write' },
    body: createPatchSchema(photoDetailsSchema),
    response: photoSchema,
  }),
  replace: defineRoute({
    method: 'POST',
    path: '/sites/:siteId/photos/:photoId/replacement',
    summary:
      'Replace a photo with a redacted copy, which has a new id and takes over its details and links',
    access: { module: photoModules, action: 'manage' },
    upload: photoUpload,
    body: z.object({ id: idSchema.optional() }),
    response: photoSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/sites/:siteId/photos/:photoId',
    summary: 'Delete a photo; its markup copies stay',
    access: { module: photoModules, action: 'delete' },
  }),
};
