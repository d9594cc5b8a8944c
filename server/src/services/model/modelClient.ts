import type { z } from 'zod';
import type { FilteredPrompt } from './filteredPrompt';

export interface ModelRequest {
  prompt: FilteredPrompt;
  maxTokens: number;
  /** Aborting closes the connection, which stops generation, and rejects with the signal's reason. */
  signal?: AbortSignal;
}

export interface JsonModelRequest<Output> extends ModelRequest {
  schemaName: string;
  /** Plain objects, enums and nullable strings only: the subset that all model servers enforce. */
  schema: z.ZodType<Output>;
}

/** `length` means that the reply was cut off at `maxTokens`. */
export type FinishReason = 'stop' | 'length';

export type ModelStreamEvent =
  { type: 'text'; text: string } | { type: 'finish'; reason: FinishReason };

/** Both methods fail with `ModelError`, unless the request was aborted. */
export interface ModelClient {
  completeJson<Output>(request: JsonModelRequest<Output>): Promise<Output>;
  /** Yields `text` events, then one `finish` event. */
  streamText(request: ModelRequest): AsyncIterable<ModelStreamEvent>;
}

/** `message` never holds prompt or reply text, so it is safe to log. */
export class ModelError extends Error {
  override name = 'ModelError';
}
