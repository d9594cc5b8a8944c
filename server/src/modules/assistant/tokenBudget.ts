import type { PromptMessage } from '../../services/model/filteredPrompt';

/** Ollama's default, to which it cuts a longer prompt without reporting it. */
const CONTEXT_WINDOW_TOKENS = 4_096;
export const MAX_ANSWER_TOKENS = 500;
/** Lower than for prose, because dates and numbers tokenize poorly. */
const BYTES_PER_TOKEN = 3;
/** For the headings, the totals, line breaks and the model's chat template. */
const RESERVED_BYTES = 700;

export const MAX_PROMPT_BYTES =
  (CONTEXT_WINDOW_TOKENS - MAX_ANSWER_TOKENS) * BYTES_PER_TOKEN;

/** The bytes that `messages` and `question` leave for records. */
export function calculateRecordBudget(
  messages: PromptMessage[],
  question: string,
): number {
  const texts = messages.map(({ text, maxLength }) => text.slice(0, maxLength));
  const usedBytes = Buffer.byteLength(texts.join('') + question);
  return MAX_PROMPT_BYTES - RESERVED_BYTES - usedBytes;
}
