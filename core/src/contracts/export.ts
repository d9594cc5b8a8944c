import { z } from 'zod';
import { defineRoute } from '../api/route';

const exportSummarySchema = z.object({
  photoCount: z.number(),
  documentCount: z.number(),
  /** The size of the photos and documents, which make up most of an archive. */
  estimatedByteCount: z.number(),
});

export type ExportSummary = z.infer<typeof exportSummarySchema>;

export const exportRoutes = {
  getSummary: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/export/summary',
    summary: 'Count the files that an export would hold',
    access: { module: 'site', action: 'read' },
    response: exportSummarySchema,
  }),
  download: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/export',
    summary: 'Stream a ZIP archive of everything that the user may read',
    access: { module: 'site', action: 'read' },
    response: 'stream',
  }),
};
