import { EventSourceParserStream } from 'eventsource-parser/stream';
import { z } from 'zod';
import type { FilteredMessage } from './filteredPrompt';
import {
  ModelError,
  type JsonModelRequest,
  type ModelClient,
  type ModelRequest,
  type ModelStreamEvent,
} from './modelClient';

export interface ModelSettings {
  /** The server's address, with or without the trailing `/v1`. */
  url: string;
  /** Required by Ollama and vLLM; ignored by llama.cpp. */
  name?: string;
  apiKey?: string;
  /** Applies to a whole JSON completion, and to each pause in a stream. */
  timeoutMs: number;
}

const completionSchema = z.object({
  choices: z.array(
    z.object({
      message: z.object({ content: z.string() }),
      finish_reason: z.string().nullable(),
    }),
  ),
});

const chunkSchema = z.object({
  choices: z.array(
    z.object({
      delta: z.object({ content: z.string().nullish() }).optional(),
      finish_reason: z.string().nullish(),
    }),
  ),
});

function serializeMessage({ role, text, jpeg }: FilteredMessage) {
  if (!jpeg) {
    return { role, content: text };
  }
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return {
    role,
    content: [
      { type: 'image_url', image_url: { url } },
      { type: 'text', text },
    ],
  };
}

/** Uses the part of the chat completions protocol that llama.cpp, Ollama and vLLM share. */
export class OpenAiCompatibleClient implements ModelClient {
  constructor(private readonly settings: ModelSettings) {}

  async completeJson<Output>(
    request: JsonModelRequest<Output>,
  ): Promise<Output> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), this.settings.timeoutMs);
    try {
      const response = await this.postCompletion(request, timeout.signal, {
        stream: false,
        response_format: {
          type: 'json_schema',
          json_schema: {
            name: request.schemaName,
            schema: z.toJSONSchema(request.schema),
          },
        },
      });
      const [choice] = completionSchema.parse(await response.json()).choices;
      if (choice?.finish_reason !== 'stop') {
        throw new ModelError(
          `Completion ended with finish_reason=${choice?.finish_reason}`,
        );
      }
      return request.schema.parse(JSON.parse(choice.message.content));
    } catch (error) {
      throw this.translateError(error, request, timeout.signal);
    } finally {
      clearTimeout(timer);
    }
  }

  async *streamText(request: ModelRequest): AsyncIterable<ModelStreamEvent> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), this.settings.timeoutMs);
    try {
      const response = await this.postCompletion(request, timeout.signal, {
        stream: true,
      });
      const events = response.body
        ?.pipeThrough(new TextDecoderStream())
        .pipeThrough(new EventSourceParserStream());
      for await (const { data } of events ?? []) {
        timer.refresh();
        if (data === '[DONE]') {
          break;
        }
        const [choice] = chunkSchema.parse(JSON.parse(data)).choices;
        if (choice?.delta?.content) {
          yield { type: 'text', text: choice.delta.content };
        }
        const reason = choice?.finish_reason;
        if (reason === 'stop' || reason === 'length') {
          yield { type: 'finish', reason };
          return;
        }
      }
      throw new ModelError('Stream ended without finish_reason stop or length');
    } catch (error) {
      throw this.translateError(error, request, timeout.signal);
    } finally {
      clearTimeout(timer);
    }
  }

  private async postCompletion(
    { prompt, maxTokens, signal }: ModelRequest,
    timeoutSignal: AbortSignal,
    options: Record<string, unknown>,
  ): Promise<Response> {
    const { url, name, apiKey } = this.settings;
    const baseUrl = url.replace(/(?:\/v1)?\/?$/, '');
    const response = await fetch(`${baseUrl}/v1/chat/completions`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model: name,
        messages: prompt.messages.map(serializeMessage),
        max_tokens: maxTokens,
        temperature: 0,
        ...options,
      }),
      // A redirect would send the site's records to an address that nobody configured.
      redirect: 'error',
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new ModelError(`Model server returned status ${response.status}`);
    }
    return response;
  }

  private translateError(
    error: unknown,
    { signal }: ModelRequest,
    timeoutSignal: AbortSignal,
  ): unknown {
    if (signal?.aborted) {
      return signal.reason;
    }
    if (timeoutSignal.aborted) {
      return new ModelError(
        `Model request exceeded timeoutMs=${this.settings.timeoutMs}`,
      );
    }
    if (error instanceof ModelError) {
      return error;
    }
    // Parse errors quote the reply, so only the error's name and system code are kept.
    const { name, cause } = error as Error & { cause?: { code?: string } };
    return new ModelError(`Model request failed with ${cause?.code ?? name}`);
  }
}
