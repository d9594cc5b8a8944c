import { z } from 'zod';

/** `message` and the values of `fields` are written for users; the app shows them unchanged. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
