import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { z } from 'zod';
import { taskCategories } from '@siteroll/core/tasks/categories';
import { requestProposal } from '../../server/src/modules/drafts/requestProposal';
import { FilteredPrompt } from '../../server/src/services/model/filteredPrompt';
import { OpenAiCompatibleClient } from '../../server/src/services/model/openAiCompatibleClient';
import { createSecretFilter } from '../../server/src/services/secrets/secretFilter';
import { findFreePorts } from '../helpers/findFreePorts';
import { buildRandomModel } from './randomModel';

const POLL_INTERVAL_MS = 100;

let directory;
let llamaServer;
let client;
let request;

async function waitUntilHealthy(url) {
  while (llamaServer.exitCode === null && llamaServer.signalCode === null) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`llama-server exited with exitCode=${llamaServer.exitCode}`);
}

function createPrompt(message) {
  return FilteredPrompt.create(
    [{ role: 'user', ...message }],
    createSecretFilter(''),
  );
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'siteroll-model-'));
  const modelPath = path.join(directory, 'random.gguf');
  await writeFile(modelPath, buildRandomModel());
  const [port] = await findFreePorts(1);
  const options = `--host 127.0.0.1 --port ${port} --threads 1 --ctx-size 2048 --parallel 1 --chat-template chatml`;
  llamaServer = spawn(
    'llama-server',
    ['--model', modelPath, ...options.split(' ')],
    { stdio: 'ignore' },
  );
  await once(llamaServer, 'spawn').catch(cause => {
    throw new Error('llama-server (llama.cpp) is not on PATH', { cause });
  });
  const url = `http://127.0.0.1:${port}`;
  await waitUntilHealthy(url);

  client = new OpenAiCompatibleClient({ url, timeoutMs: 50_000 });
  request = {
    prompt: await createPrompt({ text: 'The sink is leaking' }),
    maxTokens: 500,
    schemaName: 'reply',
    schema: z.object({
      category: z.enum(taskCategories),
      unit: z.string().max(8).nullable(),
    }),
  };
});

afterAll(async () => {
  if (llamaServer?.pid && llamaServer.kill('SIGKILL')) {
    await once(llamaServer, 'exit');
  }
  await rm(directory, { recursive: true });
});

test('llama.cpp enforces the schema of a draft proposal', async () => {
  const reply = await requestProposal(client, {
    input: { type: 'text', text: 'The sink is leaking' },
    today: '2027-01-07',
    filter: createSecretFilter(''),
  });
  expect(taskCategories).toContain(reply.category);
});

test('rejects a completion that llama.cpp cuts off at maxTokens', async () => {
  await expect(
    client.completeJson({ ...request, maxTokens: 3 }),
  ).rejects.toThrow('finish_reason=length');
});

test('streams text and the finish reason from llama.cpp', async () => {
  const events = await Readable.from(
    client.streamText({ ...request, maxTokens: 8 }),
  ).toArray();
  expect(events[0].type).toBe('text');
  expect(events.at(-1)).toEqual({ type: 'finish', reason: 'length' });
});

test('rejects a prompt that exceeds the context size', async () => {
  const prompt = await createPrompt({ text: 'leak '.repeat(2000) });
  await expect(client.completeJson({ ...request, prompt })).rejects.toThrow(
    /status [45]00/,
  );
});

test('rejects a photo when the model has no vision', async () => {
  const size = { width: 32, height: 32 };
  const bytes = await sharp({
    create: { ...size, channels: 3, background: 'white' },
  })
    .jpeg()
    .toBuffer();
  const prompt = await createPrompt({
    text: 'Describe',
    photo: { bytes, ocrResult: { ...size, lines: [] } },
  });
  await expect(client.completeJson({ ...request, prompt })).rejects.toThrow(
    /status [45]00/,
  );
});
