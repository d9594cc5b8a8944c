import { z } from 'zod';
import { defineRoute } from '../api/route';
import { calendarDateSchema, idSchema, moduleKeySchema } from './fields';
import { recordLinkSchema } from './recordLink';

export const MAX_ATTENTION_ITEMS = 500;

/** What a module's tile says: a count such as unfinished tasks, or the date of its latest record. */
const tileSummarySchema = z.object({
  count: z.number(),
  date: z.iso.date().optional(),
});

const tileSummariesSchema = z.partialRecord(moduleKeySchema, tileSummarySchema);

export const attentionItemSchema = recordLinkSchema.extend({
  siteId: idSchema,
  siteName: z.string(),
  title: z.string(),
  dueDate: calendarDateSchema.nullable(),
  daysLate: z.number(),
  unit: z.string().nullish(),
  photoId: idSchema.nullish(),
  /** A decimal string in the site's currency. */
  amount: z.string().optional(),
});

export type TileSummary = z.infer<typeof tileSummarySchema>;
export type TileSummaries = z.infer<typeof tileSummariesSchema>;
export type AttentionItem = z.infer<typeof attentionItemSchema>;

export const homeRoutes = {
  getTileSummaries: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/summary',
    summary: 'Summarize each module that the user may read',
    access: { module: 'site', action: 'read' },
    response: tileSummariesSchema,
  }),
  listAttentionItems: defineRoute({
    method: 'GET',
    path: '/attention',
    summary: 'List unfinished items across all sites, most overdue first',
    access: 'account',
    query: z.object({
      limit: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(MAX_ATTENTION_ITEMS)
        .default(50),
    }),
    response: z.object({
      items: z.array(attentionItemSchema),
      totalCount: z.number(),
    }),
  }),
};
