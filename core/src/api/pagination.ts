import { z } from 'zod';
import { limits } from '../limits';

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(limits.pageSize)
    .default(60),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
