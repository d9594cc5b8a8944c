import type { OcrResult } from '@siteroll/core/ocr/types';
import { redactSecretLines } from '../secrets/redactSecretLines';
import { createSecretFilter } from '../secrets/secretFilter';

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  text: string;
  /** `ocrResult` locates the secrets in `bytes`, so a photo cannot be sent without it. */
  photo?: { bytes: Buffer; ocrResult: OcrResult };
}

export interface FilteredMessage {
  readonly role: PromptMessage['role'];
  readonly text: string;
  readonly jpeg?: Buffer;
}

/**
 * The only input that a `ModelClient` accepts. Its private members make the type nominal, so
 * `create`, which applies the secret filter, is the only way to obtain one.
 */
export class FilteredPrompt {
  private constructor(private readonly filteredMessages: FilteredMessage[]) {}

  static async create(
    messages: PromptMessage[],
    protectedNotes: string,
  ): Promise<FilteredPrompt> {
    const filter = createSecretFilter(protectedNotes);
    const filteredMessages = await Promise.all(
      messages.map(async ({ role, text, photo }) => ({
        role,
        text: filter.maskText(text),
        jpeg:
          photo &&
          (await redactSecretLines(photo.bytes, photo.ocrResult, filter)),
      })),
    );
    return new FilteredPrompt(filteredMessages);
  }

  get messages(): readonly FilteredMessage[] {
    return this.filteredMessages;
  }
}
