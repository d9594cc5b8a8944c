import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { assistantMessages } from '../../db/schema/assistant';
import { handleRoute } from '../../http/routeHandler';
import type { ServerModule } from '../serverModule';
import { answerQuestion } from './answerQuestion';
import { deleteMessages, listMessages } from './messages';
import { streamAnswer } from './streamAnswer';

const questionOptions = {
  rateLimit: { maxRequests: 100, windowMinutes: 10 },
  skipTransaction: true,
};

export const assistantModule: ServerModule = {
  key: 'assistant',
  privateUserColumns: [assistantMessages.userId],
  routes: [
    handleRoute(assistantRoutes.ask, answerQuestion, questionOptions),
    handleRoute(assistantRoutes.streamAnswer, streamAnswer, questionOptions),
    handleRoute(assistantRoutes.listMessages, listMessages),
    handleRoute(assistantRoutes.deleteMessages, deleteMessages),
  ],
};
