import { z } from 'zod';
import { FilteredPrompt } from '../../../server/src/services/model/filteredPrompt';
import { ModelError } from '../../../server/src/services/model/modelClient';
import { OpenAiCompatibleClient } from '../../../server/src/services/model/openAiCompatibleClient';
import { createSecretFilter } from '../../../server/src/services/secrets/secretFilter';
import {
  formatCompletion,
  formatStreamChunk,
  startStubModelServer,
} from '../../helpers/stubModelServer';
import { Readable } from 'node:stream';

let server;
let request;

beforeEach(async () => {
  server = await startStubModelServer('{"title":"Fix tap"}');
  request = {
    prompt: await FilteredPrompt.create(
      [{ role: 'user', text: 'Is 4471 right?' }],
      createSecretFilter('Gate: 4471'),
    ),
    maxTokens: 50,
    schemaName: 'reply',
    schema: z.object({ title: z.string() }),
  };
});
afterEach(() => server.close());

test('returns the validated JSON reply', async () => {
  expect(await server.client.completeJson(request)).toEqual({
    title: 'Fix tap',
  });
});

test('sends only the filtered text', async () => {
  await server.client.completeJson(request);
  expect(JSON.parse(server.requests[0].rawBody).messages).toEqual([
    { role: 'user', content: 'Is [hidden] right?' },
  ]);
});

test.each(['', '/', '/v1', '/v1/'])(
  'accepts a url that ends in "%s"',
  async suffix => {
    const client = new OpenAiCompatibleClient({
      url: server.url + suffix,
      timeoutMs: 30_000,
    });
    await client.completeJson(request);
    expect(server.requests[0].path).toBe('/v1/chat/completions');
  },
);

test('sends the model name and API key', async () => {
  const client = new OpenAiCompatibleClient({
    url: server.url,
    name: 'vision',
    apiKey: 'key-1',
    timeoutMs: 30_000,
  });
  await client.completeJson(request);
  expect(server.requests[0].authorization).toBe('Bearer key-1');
  expect(JSON.parse(server.requests[0].rawBody).model).toBe('vision');
});

test.each([
  ['is not JSON', 'Sure! Here it is'],
  ['does not match the schema', '{"title":7}'],
  [
    'was cut off',
    response => response.end(formatCompletion('{"title":"Fix"}', 'length')),
  ],
  ['has an error status', response => response.writeHead(500).end()],
  [
    'is a redirect',
    response => response.writeHead(307, { location: '/other' }).end(),
  ],
  ['is a closed connection', response => response.destroy()],
])('rejects a reply that %s', async (_description, reply) => {
  server.setReply(reply);
  await expect(server.client.completeJson(request)).rejects.toThrow(ModelError);
  expect(server.requests).toHaveLength(1);
});

test('rejects a completion that exceeds timeoutMs', async () => {
  server.setReply(() => {});
  const client = new OpenAiCompatibleClient({
    url: server.url,
    timeoutMs: 200,
  });
  await expect(client.completeJson(request)).rejects.toThrow('timeoutMs=200');
});

test('closes the connection when the caller aborts', async () => {
  const controller = new AbortController();
  server.setReply(() => controller.abort());
  await expect(
    server.client.completeJson({ ...request, signal: controller.signal }),
  ).rejects.toMatchObject({ name: 'AbortError' });
  await server.requests[0].closed;
});

test('streams text and skips chunks without content', async () => {
  server.setReply('Café is open');
  expect(
    await Readable.from(server.client.streamText(request)).toArray(),
  ).toEqual([
    { type: 'text', text: 'Café ' },
    { type: 'text', text: 'is ' },
    { type: 'text', text: 'open' },
    { type: 'finish', reason: 'stop' },
  ]);
});

test('rejects a stream that ends without a finish reason', async () => {
  server.setReply(response => response.end(formatStreamChunk('Half')));
  await expect(
    Readable.from(server.client.streamText(request)).toArray(),
  ).rejects.toThrow(ModelError);
});

test('rejects a stream that pauses for timeoutMs', async () => {
  server.setReply(response => response.write(formatStreamChunk('Half')));
  const client = new OpenAiCompatibleClient({
    url: server.url,
    timeoutMs: 200,
  });
  await expect(
    Readable.from(client.streamText(request)).toArray(),
  ).rejects.toThrow('timeoutMs=200');
});
