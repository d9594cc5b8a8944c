import type { AnswerEvent } from '@siteroll/core/contracts/assistant';
import { PassThrough, type Readable } from 'node:stream';
import { HttpError } from '../../http/errors';
import {
  answerQuestion,
  createUnavailableError,
  type QuestionContext,
} from './answerQuestion';

async function writeEvents(
  context: QuestionContext,
  stream: PassThrough,
): Promise<void> {
  function writeEvent(event: AnswerEvent): void {
    stream.write(`data: ${JSON.stringify(event)}\n\n`);
  }

  try {
    const message = await answerQuestion(context, text =>
      writeEvent({ type: 'text', text }),
    );
    writeEvent({ type: 'answer', message });
  } catch (error) {
    if (!(error instanceof HttpError) && !context.reply.raw.destroyed) {
      context.request.log.error({ err: error }, 'Answer stream failed');
    }
    const { statusCode, code, message } = createUnavailableError();
    writeEvent({ type: 'error', status: statusCode, error: { code, message } });
  } finally {
    stream.end();
  }
}

/** The response status is sent with the first event, so a failure is an event too. */
export async function streamAnswer(
  context: QuestionContext,
): Promise<Readable> {
  const stream = new PassThrough();
  // Without this header, nginx holds the events back until the response ends.
  context.reply
    .type('text/event-stream; charset=utf-8')
    .header('x-accel-buffering', 'no');
  void writeEvents(context, stream);
  return stream;
}
