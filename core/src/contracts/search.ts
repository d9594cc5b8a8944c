import { z } from 'zod';
import { defineRoute } from '../api/route';
import { limits } from '../limits';
import { taskStates } from '../tasks/states';
import { idSchema } from './fields';
import { recordLinkSchema } from './recordLink';

export const MAX_RESULTS_PER_TYPE = 100;

/** What a search result or a citation shows of a record. */
export const recordSummarySchema = recordLinkSchema.extend({
  title: z.string(),
  unit: z.string().nullable(),
  status: z
    .enum([...taskStates, 'resolved', 'low', 'paid', 'unpaid'])
    .nullable(),
  date: z.iso.date().nullable(),
  dueDate: z.iso.date().nullable(),
  photoId: idSchema.nullable(),
});

const searchResultSchema = recordSummarySchema.extend({
  excerpt: z.array(z.object({ text: z.string(), isMatch: z.boolean() })),
});

const searchGroupSchema = z.object({
  type: recordLinkSchema.shape.type,
  items: z.array(searchResultSchema),
  hasMore: z.boolean(),
});

export type RecordSummary = z.infer<typeof recordSummarySchema>;
export type SearchResult = z.infer<typeof searchResultSchema>;
export type SearchGroup = z.infer<typeof searchGroupSchema>;

export const searchRoutes = {
  search: defineRoute({
    method: 'GET',
    path: '/sites/:siteId/search',
    summary: 'Search the records that the user may open, grouped by type',
    access: { module: 'site', action: 'read' },
    query: z.object({
      text: z
        .string()
        .trim()
        .max(
          limits.searchCharacters,
          `Search for ${limits.searchCharacters} characters at most.`,
        ),
      type: recordLinkSchema.shape.type.optional(),
      limit: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(MAX_RESULTS_PER_TYPE)
        .default(4)
        .describe('The number of results of each type.'),
    }),
    response: z.object({
      groups: z.array(searchGroupSchema),
      isApproximate: z
        .boolean()
        .describe('True when the results match a corrected spelling.'),
    }),
  }),
};
