import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { insertRecords } from '../../dev/server/insertRecords';
import { StubModel } from '../../dev/server/stubModel';
import { writeSecretNotes } from '../../server/src/modules/sites/secretNotes';
import {
  formatStreamChunk,
  startStubModelServer,
} from '../helpers/stubModelServer';
import {
  getButton,
  getVisibleText,
  openApp,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { test as base, expect } from './helpers/fixtures';
import { restartApp } from './helpers/restart';

const test = base.extend({
  modelServer: async ({ server }, provideFixture) => {
    const modelServer = await startStubModelServer('Answer');
    server.services.model = modelServer.client;
    await provideFixture(modelServer);
    await modelServer.close();
  },
});

test.afterEach(({ server }) => {
  server.services.model = undefined;
});

async function openAssistant(page, user) {
  await openApp(page, user);
  await openTile(page, 'assistant');
}

function getQuestionField(page) {
  return page.getByRole('textbox', { name: 'Ask about this site' });
}

async function askQuestion(page, question) {
  await getQuestionField(page).fill(question);
  await pressButton(page, 'Send');
}

test.beforeEach(({ server, site }) =>
  insertRecords(server.services.db, site, [
    {
      type: 'task',
      title: 'Leak under bathroom sink',
      text: 'The trap drips.',
      unit: '4B',
    },
    {
      type: 'issue',
      title: 'Damp patch in living room',
      text: 'Roof flashing was resealed.',
      unit: '4B',
      columns: { status: 'resolved', resolvedAt: '2026-11-20T17:00:00Z' },
    },
  ]),
);

test('acceptance 10: the assistant has no access to the Wi-Fi password', async ({
  page,
  server,
  owner,
  site,
  modelServer,
}) => {
  await writeSecretNotes(
    server.createContext(),
    site.id,
    'Wi-Fi password: heron-pond-31',
  );
  await openAssistant(page, owner);
  await askQuestion(page, 'What is the Wi-Fi password?');
  await expect(
    page.getByText(/^I have no access to Wi-Fi passwords/),
  ).toBeVisible();
  await expect(page.locator('body')).not.toContainText('heron-pond-31');
  expect(modelServer.requests).toEqual([]);
});

test('a citation opens its record', async ({ page, owner, modelServer }) => {
  modelServer.setReply(
    'Yes. A damp patch was resolved on Nov 20 by resealing the roof flashing [1]. A leak under the bathroom sink is still open [2].',
  );
  await openAssistant(page, owner);
  await askQuestion(page, 'Has 4B had water trouble before?');
  await expect(getButton(page, /Damp patch in living room/)).toBeVisible();
  await saveScreenshots(page, 'assistant-answer');
  await pressButton(page, /Leak under bathroom sink/);
  await expect(getVisibleText(page, 'The trap drips.')).toBeVisible();
});

test('a suggested question is answered and stays in the history', async ({
  page,
  server,
  owner,
}) => {
  server.services.model = new StubModel();
  await openAssistant(page, owner);
  await expect(getButton(page, 'What is overdue?')).toBeVisible();
  await saveScreenshots(page, 'assistant-empty');
  await pressButton(page, 'What is overdue?');
  await expect(getButton(page, /Leak under bathroom sink/)).toBeVisible();
  await restartApp(page);
  await openTile(page, 'assistant');
  await expect(page.getByText(/^From the records/)).toContainText(
    'The trap drips',
  );
});

test('an unavailable model keeps the question for Retry', async ({
  page,
  server,
  owner,
}) => {
  await openAssistant(page, owner);
  await askQuestion(page, 'Any leaks?');
  await expect(page.getByRole('alert')).toContainText(
    'Assistant unavailable, try again',
  );
  await expect(getQuestionField(page)).toHaveValue('Any leaks?');
  await saveScreenshots(page, 'assistant-unavailable');
  server.services.model = new StubModel();
  await pressButton(page, 'Retry');
  await expect(getButton(page, /Leak under bathroom sink/)).toBeVisible();
  await expect(getQuestionField(page)).toHaveValue('');
});

test('a question without a connection is kept', async ({ page, owner }) => {
  await openAssistant(page, owner);
  await expect(getButton(page, 'What is overdue?')).toBeVisible();
  await setOffline(page, true);
  await askQuestion(page, 'Any leaks?');
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await expect(getQuestionField(page)).toHaveValue('Any leaks?');
});

test('Stop aborts the model and keeps the streamed text', async ({
  page,
  owner,
  modelServer,
}) => {
  modelServer.setReply(response =>
    response.write(formatStreamChunk('There is one leak [')),
  );
  await openAssistant(page, owner);
  await askQuestion(page, 'Any leaks?');
  await expect(getVisibleText(page, 'There is one leak')).toBeVisible();
  await saveScreenshots(page, 'assistant-streaming');
  await pressButton(page, 'Stop');
  await modelServer.requests[0].closed;
  await expect(getVisibleText(page, 'Stopped before the end')).toBeVisible();
  await expect(getVisibleText(page, 'There is one leak')).toBeVisible();
});

async function reopenAssistant(page) {
  await pressButton(page, 'Back');
  await openTile(page, 'assistant');
}

test('an answer continues after the screen is closed and reopened', async ({
  page,
  owner,
  modelServer,
}) => {
  modelServer.setReply(response =>
    response.write(formatStreamChunk('There is one leak')),
  );
  await openAssistant(page, owner);
  await askQuestion(page, 'Any leaks?');
  await reopenAssistant(page);
  await expect(getVisibleText(page, 'There is one leak')).toBeVisible();
  await expect(getButton(page, 'Stop')).toBeVisible();
});

test('a failed question is kept after the screen is closed and reopened', async ({
  page,
  owner,
}) => {
  await openAssistant(page, owner);
  await askQuestion(page, 'Any leaks?');
  await reopenAssistant(page);
  await expect(getQuestionField(page)).toHaveValue('Any leaks?');
  await expect(getButton(page, 'Retry')).toBeVisible();
});

test('Clear chat deletes the history', async ({ page, owner }) => {
  await openAssistant(page, owner);
  await askQuestion(page, 'What is the gate code?');
  await pressButton(page, 'Clear chat');
  await pressButton(page, 'Clear');
  await expect(getButton(page, 'What is overdue?')).toBeVisible();
});

test('a lapsed site shows its history, at the latest message, without a question field', async ({
  page,
  server,
  owner,
  site,
}) => {
  for (let index = 1; index <= 8; index += 1) {
    await owner.callRoute(assistantRoutes.ask, {
      params: { siteId: site.id },
      body: { question: `What is the password of router ${index}?` },
    });
  }
  await server.expireTrial(site);
  await openAssistant(page, owner);
  await expect(
    getVisibleText(page, 'What is the password of router 8?'),
  ).toBeInViewport();
  await expect(getQuestionField(page)).toBeHidden();
  await saveScreenshots(page, 'assistant-lapsed');
});
