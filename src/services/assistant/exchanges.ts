import type { AssistantMessage } from '@siteroll/core/contracts/assistant';

export type Answer = Pick<AssistantMessage, 'text' | 'citations' | 'isPartial'>;

/** A question with its answer, which is null until the first text arrives. */
export interface Exchange {
  id: string;
  question: string;
  at: string;
  answer: Answer | null;
}

/** Both inputs and the result are newest first. A local exchange replaces its stored version. */
export function mergeExchanges(
  localExchanges: readonly Exchange[],
  messages: readonly AssistantMessage[],
): Exchange[] {
  const localIds = new Set(localExchanges.map(exchange => exchange.id));
  const answersByQuestionId = new Map(
    messages
      .filter(message => message.role === 'assistant')
      .map(message => [message.questionId, message]),
  );
  const storedExchanges = messages
    .filter(
      message => message.role === 'user' && !localIds.has(message.questionId),
    )
    .map(({ questionId, text, at }) => ({
      id: questionId,
      question: text,
      at,
      answer: answersByQuestionId.get(questionId) ?? null,
    }));
  return [...localExchanges, ...storedExchanges];
}
