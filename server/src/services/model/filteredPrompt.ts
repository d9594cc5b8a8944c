import { redactPhoto, type RecognizedPhoto } from '../secrets/redactPhoto';
import type { SecretFilter } from '../secrets/secretFilter';

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  text: string;
  /** Its recognized text locates the secrets in it, and is appended to `text`. */
  photo?: RecognizedPhoto;
  /** Applied after masking, because the filter would not match half of a secret. */
  maxLength?: number;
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
    filter: SecretFilter,
  ): Promise<FilteredPrompt> {
    const filteredMessages = await Promise.all(
      messages.map(async ({ role, text, photo, maxLength }) => {
        const redacted = photo && (await redactPhoto(photo, filter));
        const fullText = redacted ? `${text}\n${redacted.text}` : text;
        return {
          role,
          text: filter.maskText(fullText).slice(0, maxLength),
          jpeg: redacted?.jpeg,
        };
      }),
    );
    return new FilteredPrompt(filteredMessages);
  }

  get messages(): readonly FilteredMessage[] {
    return this.filteredMessages;
  }
}
