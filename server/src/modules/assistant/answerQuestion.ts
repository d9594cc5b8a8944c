import {
  listCitedNumbers,
  stripCitationMarkers,
} from '@siteroll/core/assistant/citationMarkers';
import type {
  AssistantMessage,
  assistantRoutes,
} from '@siteroll/core/contracts/assistant';
import { createDisconnectSignal } from '../../http/abortSignal';
import { HttpError } from '../../http/errors';
import type { RouteContext, SiteContext } from '../../http/routeHandler';
import {
  ModelError,
  type ModelClient,
  type ModelRequest,
} from '../../services/model/modelClient';
import { buildPrompt } from './buildPrompt';
import { isSecretRequest } from './isSecretRequest';
import { saveExchange, type Answer } from './messages';
import { MAX_ANSWER_TOKENS } from './tokenBudget';

const NO_ACCESS_ANSWER =
  'I have no access to Wi-Fi passwords, access codes or account numbers. They stay in the site’s protected notes.';

export type QuestionContext = SiteContext &
  Pick<RouteContext<typeof assistantRoutes.ask>, 'body' | 'request' | 'reply'>;
type TextListener = (text: string) => void;

export function createUnavailableError(): HttpError {
  return new HttpError(
    503,
    'assistant_unavailable',
    'Assistant unavailable, try again',
  );
}

/** An abort resolves with the text received until then. */
async function collectReply(
  model: ModelClient,
  request: ModelRequest,
  onText?: TextListener,
) {
  const reply = { text: '', isPartial: true };
  try {
    for await (const event of model.streamText(request)) {
      if (event.type === 'text') {
        reply.text += event.text;
        onText?.(event.text);
      } else {
        reply.isPartial = event.reason === 'length';
      }
    }
  } catch (error) {
    if (!request.signal?.aborted) {
      throw error;
    }
  }
  return reply;
}

async function generateAnswer(
  context: QuestionContext,
  onText?: TextListener,
): Promise<Answer> {
  const { model } = context.services;
  if (isSecretRequest(context.body.question)) {
    return { text: NO_ACCESS_ANSWER };
  }
  if (!model) {
    throw createUnavailableError();
  }
  const signal = createDisconnectSignal(context.reply);
  const { prompt, sources } = await buildPrompt(context, context.body.question);
  const reply = await collectReply(
    model,
    { prompt, signal, maxTokens: MAX_ANSWER_TOKENS },
    onText,
  );
  const text = stripCitationMarkers(reply.text);
  if (text === '') {
    signal.throwIfAborted();
    throw new ModelError('Model reply has no text');
  }
  const citations = listCitedNumbers(reply.text).flatMap(
    number => sources[number - 1] ?? [],
  );
  return { text, citations, sources, isPartial: reply.isPartial };
}

/** A failed question stores nothing. A stopped one stores the part of its answer that was generated. */
export async function answerQuestion(
  context: QuestionContext,
  onText?: TextListener,
): Promise<AssistantMessage> {
  try {
    return await saveExchange(
      context,
      context.body,
      await generateAnswer(context, onText),
    );
  } catch (error) {
    if (error instanceof ModelError) {
      context.request.log.warn(
        { err: error },
        'Assistant model request failed',
      );
      throw createUnavailableError();
    }
    throw error;
  }
}
