import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import type { AccessRow } from '../accessRow';

// The server answers this question without a model.
const body = { question: 'What is the gate code?' };

async function seedExchange({ actor, params }) {
  await actor.callRoute(assistantRoutes.ask, { params, body });
  return {};
}

export const accessRows: AccessRow[] = [
  {
    route: assistantRoutes.ask,
    audience: ['assistant'],
    buildRequest: () => ({ body }),
  },
  {
    route: assistantRoutes.streamAnswer,
    audience: ['assistant'],
    buildRequest: () => ({ body }),
  },
  {
    route: assistantRoutes.listMessages,
    audience: ['assistant'],
    buildRequest: seedExchange,
  },
  {
    route: assistantRoutes.deleteMessages,
    audience: 'owner',
    buildRequest: seedExchange,
  },
];
