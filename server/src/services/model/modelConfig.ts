import { z } from 'zod';
import type { ModelClient } from './modelClient';
import { OpenAiCompatibleClient } from './openAiCompatibleClient';

export const modelConfigSchema = z.object({
  MODEL_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_MS: z.coerce.number().int().positive().default(60_000),
});

/** Returns undefined without `MODEL_URL`: there is no default address. */
export function createModelClient(
  config: z.infer<typeof modelConfigSchema>,
): ModelClient | undefined {
  if (!config.MODEL_URL) {
    return undefined;
  }
  return new OpenAiCompatibleClient({
    url: config.MODEL_URL,
    name: config.MODEL_NAME,
    apiKey: config.MODEL_API_KEY,
    timeoutMs: config.MODEL_TIMEOUT_MS,
  });
}
