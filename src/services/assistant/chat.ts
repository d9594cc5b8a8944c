import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient';
import { createId } from '../createId';
import type { Answer, Exchange } from './exchanges';
import { streamAnswer } from './streamAnswer';

interface ChatState {
  inputText: string;
  /** The exchange whose answer is arriving. */
  activeExchange: Exchange | null;
  /** Finished exchanges that the fetched history may lack, newest first. */
  localExchanges: Exchange[];
  failure: { id: string; question: string; error: unknown } | null;
}

/** The part of one site's chat that the server does not hold. It is kept in memory only. */
export function createChat(api: ApiClient, siteId: string) {
  const store = createStore<ChatState>(() => ({
    inputText: '',
    activeExchange: null,
    localExchanges: [],
    failure: null,
  }));
  let activeController: AbortController | null = null;

  /** Resolves with null if the request failed, or was stopped before any text arrived. */
  async function requestAnswer(exchange: Exchange): Promise<Answer | null> {
    const { id, question } = exchange;
    const controller = new AbortController();
    let receivedText = '';
    activeController = controller;
    try {
      return await streamAnswer(api, {
        siteId,
        body: { id, question },
        signal: controller.signal,
        onText(text) {
          if (activeController === controller) {
            receivedText = text;
            const answer = { text, citations: [], isPartial: false };
            store.setState({ activeExchange: { ...exchange, answer } });
          }
        },
      });
    } catch (error) {
      if (!controller.signal.aborted) {
        store.setState({ failure: { id, question, error } });
        return null;
      }
      return receivedText
        ? { text: receivedText, citations: [], isPartial: true }
        : null;
    } finally {
      activeController = null;
    }
  }

  /** Resolves with whether the question received an answer. An unanswered one returns to `inputText`. */
  async function askQuestion(question: string): Promise<boolean> {
    const { inputText, activeExchange, failure } = store.getState();
    if (activeExchange) {
      return false;
    }
    const exchange = {
      // The server may have stored an answer that was lost in transit. The same id replaces it.
      id: failure?.question === question ? failure.id : createId(),
      question,
      at: new Date().toISOString(),
      answer: null,
    };
    store.setState({
      inputText: inputText.trim() === question ? '' : inputText,
      activeExchange: exchange,
      failure: null,
    });
    const answer = await requestAnswer(exchange);
    store.setState(state => ({
      activeExchange: null,
      ...(answer
        ? { localExchanges: [{ ...exchange, answer }, ...state.localExchanges] }
        : { inputText: `${question}\n${state.inputText}`.trim() }),
    }));
    return answer !== null;
  }

  return {
    store,
    askQuestion,
    stopAnswer: () => activeController?.abort(),
    setInputText: (inputText: string) => store.setState({ inputText }),
    clearLocalExchanges: () => store.setState({ localExchanges: [] }),
  };
}

export type Chat = ReturnType<typeof createChat>;
