import {
  assistantRoutes,
  type AssistantMessage,
} from '@siteroll/core/contracts/assistant';
import { createKeyComparator } from '@siteroll/core/lists/comparators';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createChat, type Chat } from '../../services/assistant/chat';
import { mergeExchanges } from '../../services/assistant/exchanges';
import { defineCollection } from '../../services/outbox/collection';
import { createSiteRegistry } from '../../services/siteRegistry';
import { useAccount } from '../app/useAccount';
import { useRecordList } from '../data/useRecordList';
import { useSite } from '../sites/useSite';

const messageCollection =
  defineCollection<AssistantMessage>('assistantMessages');

const compareMessages = createKeyComparator<AssistantMessage>(
  'desc',
  message => message.at,
);

const getChat = createSiteRegistry<Chat>();

export function useChat() {
  const account = useAccount();
  const siteId = useSite().id;
  const history = useRecordList(
    messageCollection,
    assistantRoutes.listMessages,
    { compare: compareMessages },
  );
  const chat = getChat(account, siteId, () => createChat(account.api, siteId));
  const { inputText, activeExchange, localExchanges, failure } = useStore(
    chat.store,
  );

  // The history is fetched again when the screen next opens.
  useEffect(() => chat.clearLocalExchanges, [chat]);

  async function askQuestion(question: string): Promise<void> {
    if (await chat.askQuestion(question)) {
      await history.refetch();
    }
  }

  async function clearChat(): Promise<void> {
    await account.api.callRoute(assistantRoutes.deleteMessages, {
      params: { siteId },
    });
    await history.refetch();
    chat.clearLocalExchanges();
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
    inputText,
    setInputText: chat.setInputText,
    isAnswering: activeExchange !== null,
    askQuestion,
    stopAnswer: chat.stopAnswer,
    clearChat,
  };
}
