import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { OpenAiCompatibleClient } from '../../server/src/services/model/openAiCompatibleClient';

export interface RecordedModelRequest {
  path: string;
  authorization?: string;
  /** The request body exactly as it was received. */
  rawBody: string;
  images: Buffer[];
  /** Resolves when the response has ended or the client has disconnected. */
  closed: Promise<unknown>;
}

/** The model's reply text, or a handler that writes the HTTP response itself. */
export type StubReply = string | ((response: ServerResponse) => void);

export function formatStreamChunk(
  content: string | null,
  finishReason: string | null = null,
) {
  const choices = [{ delta: { content }, finish_reason: finishReason }];
  return `data: ${JSON.stringify({ choices })}\n\n`;
}

export function formatCompletion(content: string, finishReason = 'stop') {
  return JSON.stringify({
    choices: [{ message: { content }, finish_reason: finishReason }],
  });
}

function writeStream(response: ServerResponse, content: string) {
  response.setHeader('content-type', 'text/event-stream');
  response.write(formatStreamChunk(null));
  response.write('data: {"choices":[]}\n\n');
  for (const word of content.split(/(?<= )/)) {
    response.write(formatStreamChunk(word));
  }
  response.end(`${formatStreamChunk(null, 'stop')}data: [DONE]\n\n`);
}

/** Starts a chat completions server on a free loopback port that records each request. */
export async function startStubModelServer(initialReply: StubReply = '') {
  const requests: RecordedModelRequest[] = [];
  let reply = initialReply;

  const server = createServer(async (request, response) => {
    const rawBody = await readText(request);
    requests.push({
      path: request.url!,
      authorization: request.headers.authorization,
      rawBody,
      images: [...rawBody.matchAll(/data:image\/jpeg;base64,([^"]+)/g)].map(
        match => Buffer.from(match[1]!, 'base64'),
      ),
      closed: once(response, 'close'),
    });
    if (typeof reply === 'function') {
      reply(response);
    } else if (JSON.parse(rawBody).stream) {
      writeStream(response, reply);
    } else {
      response.end(formatCompletion(reply));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    requests,
    /** The production client, connected to this server. */
    client: new OpenAiCompatibleClient({ url, timeoutMs: 600_000 }),
    setReply(nextReply: StubReply) {
      reply = nextReply;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
