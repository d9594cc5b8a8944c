import { moduleKeys } from '@siteroll/core/access/modules';
import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { draftRoutes } from '@siteroll/core/contracts/drafts';
import { inventoryRoutes } from '@siteroll/core/contracts/inventory';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import sharp from 'sharp';
import { insertRecords } from '../../../dev/server/insertRecords';
import { formatProposal } from '../../helpers/draftProposal';
import { createSiteClient } from '../../helpers/siteClient';
import { startStubModelServer } from '../../helpers/stubModelServer';
import { startTestServer } from '../../helpers/testServer';

const GUESSES = 'Try 4470 or 4471 or 4472';

let model, server;

beforeAll(async () => {
  model = await startStubModelServer(formatProposal());
  server = await startTestServer({ model: model.client });
  server.clock.setTime(new Date('2027-01-12T15:00:00Z'));
});

afterAll(async () => {
  await model.close();
  await server.stop();
});

/** The member has every module but the protected notes. */
async function createSiteWithCode(code) {
  const owner = await server.createUser();
  const site = await server.createSite(owner);
  const ownerClient = createSiteClient(owner, site);
  await ownerClient.callRoute(siteRoutes.setSecretNotes, {
    body: { secretNotes: `Gate: ${code}` },
  });
  const member = await server.createMember(site, {
    modules: moduleKeys.filter(key => key !== 'secretNotes'),
  });
  return { site, ownerClient, memberClient: createSiteClient(member, site) };
}

function getLastPrompt() {
  return model.requests.at(-1).rawBody;
}

function askQuestion(client, question) {
  return client.callRoute(assistantRoutes.ask, { body: { question } });
}

const guessSenders = {
  'a question': client => askQuestion(client, GUESSES),
  'an earlier question': async client => {
    await askQuestion(client, GUESSES);
    await askQuestion(client, 'What did I ask?');
  },
  'their own task': async client => {
    await client.callRoute(taskRoutes.create, { body: { title: GUESSES } });
    await askQuestion(client, 'What is open?');
  },
  'a stock count': async client => {
    await client.callRoute(inventoryRoutes.create, {
      body: { name: 'Try squares', qty: 4471 },
    });
    await askQuestion(client, 'How many squares are there?');
  },
  'a ticket': client =>
    client.callRoute(draftRoutes.create, { body: { text: GUESSES } }),
  'a photo': async client => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="320" font-size="28" font-family="sans-serif">
      <rect width="480" height="320" fill="white"/>
      <text x="30" y="60">Try these</text><text x="30" y="160">First 4470</text><text x="30" y="260">Second 4471</text></svg>`;
    await client.callRoute(draftRoutes.create, {
      file: await sharp(Buffer.from(svg)).jpeg().toBuffer(),
    });
  },
};

test.each(Object.entries(guessSenders))(
  "a member's guesses in %s give the same model request whether one is right or none",
  async (_name, sendGuesses) => {
    await sendGuesses((await createSiteWithCode('4471')).memberClient);
    const promptWithRightGuess = getLastPrompt();
    model.requests.length = 0;
    await sendGuesses((await createSiteWithCode('9083')).memberClient);
    expect(promptWithRightGuess).toContain('Try');
    expect(promptWithRightGuess).toBe(getLastPrompt());
  },
);

test("a member's prompt omits a code that a record writes like a unit", async () => {
  const { site, memberClient } = await createSiteWithCode('4471');
  await insertRecords(server.services.db, site, [
    { type: 'sop', title: 'Opening up', text: 'Storage unit 4471' },
  ]);
  await askQuestion(memberClient, 'How do I open up?');
  expect(getLastPrompt()).toContain('Storage unit [hidden]');
});

test('a reader of the notes has only their code masked', async () => {
  await askQuestion((await createSiteWithCode('4471')).ownerClient, GUESSES);
  expect(getLastPrompt()).toContain('Try 4470 or [hidden] or 4472');
});

test("a member's prompt keeps the dates, counts and amounts of records", async () => {
  const { site, memberClient } = await createSiteWithCode('4471');
  const lateTask = {
    type: 'task',
    title: 'Leak 12',
    unit: '1204',
    columns: { dueDate: '2026-01-05' },
  };
  await insertRecords(server.services.db, site, [
    ...Array(120).fill(lateTask),
    {
      type: 'inventoryItem',
      title: 'Bulbs',
      columns: { qty: 150, reorderAt: 200 },
    },
    {
      type: 'schedule',
      title: 'Filters',
      columns: { intervalMonths: null, intervalDays: 180 },
    },
    { type: 'contact', title: 'Plumber', columns: { phone: '5552019987' } },
    { type: 'bill', title: 'Water' },
    { type: 'ledger', title: 'Rosa' },
  ]);
  await askQuestion(memberClient, 'What is overdue, low or owed?');
  const recordsText = JSON.parse(getLastPrompt()).messages.at(-1).content;
  expect(recordsText).toMatch(
    /^(?=.*Bulbs)(?=.*Filters)(?=.*Water)(?=.*Rosa)/s,
  );
  expect(recordsText).not.toContain('[hidden]');
});
