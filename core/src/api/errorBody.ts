import { z } from 'zod';

/** `message` and the values of `fields` are written for users; the app shows them unchanged. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** The ids in the request's body that no longer exist. The request can be repeated without them. */
  missingIds: z.array(z.string()).optional(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
