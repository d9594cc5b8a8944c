import { stripCitationMarkers } from '@siteroll/core/assistant/citationMarkers';
import {
  assistantRoutes,
  type AnswerEvent,
  type AssistantMessage,
  type NewQuestion,
} from '@siteroll/core/contracts/assistant';
import { buildRequest, type ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';

/** Covers the whole answer. The server reports a stalled model well before this. */
const ANSWER_TIMEOUT_MS = 300_000;

interface AnswerRequest {
  siteId: string;
  body: NewQuestion;
  signal: AbortSignal;
  /** Receives the whole text so far. */
  onText(text: string): void;
}

/** Ignores the text after the last blank line, which is an incomplete event. */
function parseEvents(responseText: string): AnswerEvent[] {
  return responseText
    .split('\n\n')
    .slice(0, -1)
    .filter(block => block.startsWith('data: '))
    .map(block => JSON.parse(block.slice('data: '.length)) as AnswerEvent);
}

/** React Native's fetch cannot stream, so this reads the growing `responseText` of an XMLHttpRequest. */
export async function streamAnswer(
  api: ApiClient,
  { siteId, body, signal, onText }: AnswerRequest,
): Promise<AssistantMessage> {
  let request: XMLHttpRequest;

  function emitText(): void {
    const text = parseEvents(request.responseText)
      .map(event => (event.type === 'text' ? event.text : ''))
      .join('');
    // An aborted request has lost its text by the time of its last progress event.
    if (text !== '') {
      onText(stripCitationMarkers(text));
    }
  }

  const responseText = await api.sendRequest({
    ...buildRequest(assistantRoutes.streamAnswer, { params: { siteId }, body }),
    signal,
    timeoutMs: ANSWER_TIMEOUT_MS,
    onDownloadProgress(progress) {
      // axios throttles this callback to three calls a second, so later chunks are read from the request itself.
      request = (progress.event as { target: XMLHttpRequest }).target;
      request.onprogress = emitText;
      emitText();
    },
  });

  const lastEvent = parseEvents(String(responseText)).pop();
  if (lastEvent?.type === 'error') {
    throw new ApiError(lastEvent.status, lastEvent.error);
  }
  if (lastEvent?.type !== 'answer') {
    throw new Error('Answer stream ended without an answer or error event');
  }
  return lastEvent.message;
}
