import {
  assistantRoutes,
  type AssistantMessage,
} from '@siteroll/core/contracts/assistant';
import { createKeyComparator } from '@siteroll/core/lists/comparators';
import { useMemo, useRef, useState } from 'react';
import {
  mergeExchanges,
  type Answer,
  type Exchange,
} from '../../services/assistant/exchanges';
import { streamAnswer } from '../../services/assistant/streamAnswer';
import { createId } from '../../services/createId';
import { defineCollection } from '../../services/outbox/collection';
import { useAccount } from '../app/useAccount';
import { useRecordList } from '../data/useRecordList';
import { useSite } from '../sites/useSite';

const messageCollection =
  defineCollection<AssistantMessage>('assistantMessages');

const compareMessages = createKeyComparator<AssistantMessage>(
  'desc',
  message => message.at,
);

interface Failure {
  id: string;
  question: string;
  error: unknown;
}

export function useChat() {
  const { api } = useAccount();
  const siteId = useSite().id;
  const history = useRecordList(
    messageCollection,
    assistantRoutes.listMessages,
    { compare: compareMessages },
  );
  const [localExchanges, setLocalExchanges] = useState<Exchange[]>([]);
  const [activeExchange, setActiveExchange] = useState<Exchange | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  /** Resolves with null if the request failed, or was stopped before any text arrived. */
  async function requestAnswer(
    exchange: Exchange,
    controller: AbortController,
  ): Promise<Answer | null> {
    const { id, question } = exchange;
    const { signal } = controller;
    let receivedText = '';
    try {
      return await streamAnswer(api, {
        siteId,
        body: { id, question },
        signal,
        onText(text) {
          if (controllerRef.current === controller) {
            receivedText = text;
            setActiveExchange({
              ...exchange,
              answer: { text, citations: [], isPartial: false },
            });
          }
        },
      });
    } catch (error) {
      if (!signal.aborted) {
        setFailure({ id, question, error });
        return null;
      }
      return receivedText
        ? { text: receivedText, citations: [], isPartial: true }
        : null;
    }
  }

  /** Resolves with whether the question received an answer. */
  async function askQuestion(question: string): Promise<boolean> {
    if (controllerRef.current) {
      return false;
    }
    // The server may have stored an answer that was lost in transit. The same id replaces it.
    const id = failure?.question === question ? failure.id : createId();
    const exchange = {
      id,
      question,
      at: new Date().toISOString(),
      answer: null,
    };
    controllerRef.current = new AbortController();
    setFailure(null);
    setActiveExchange(exchange);
    const answer = await requestAnswer(exchange, controllerRef.current);
    controllerRef.current = null;
    setActiveExchange(null);
    if (answer) {
      setLocalExchanges(previous => [{ ...exchange, answer }, ...previous]);
      void history.refetch();
    }
    return answer !== null;
  }

  async function clearChat(): Promise<void> {
    await api.callRoute(assistantRoutes.deleteMessages, { params: { siteId } });
    await history.refetch();
    setLocalExchanges([]);
  }

  const exchanges = useMemo(
    () =>
      mergeExchanges(
        activeExchange ? [activeExchange, ...localExchanges] : localExchanges,
        history.items,
      ),
    [activeExchange, localExchanges, history.items],
  );

  return {
    history,
    exchanges,
    failure,
    isAnswering: activeExchange !== null,
    askQuestion,
    stopAnswer: () => controllerRef.current?.abort(),
    clearChat,
  };
}
