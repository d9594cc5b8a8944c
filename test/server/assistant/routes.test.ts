import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { todoRoutes } from '@siteroll/core/contracts/todos';
import { randomUUID } from 'node:crypto';
import { insertRecords } from '../../../dev/server/insertRecords';
import { documents } from '../../../server/src/db/schema/documents';
import { createLogger } from '../../../server/src/http/logging';
import { writeSecretNotes } from '../../../server/src/modules/sites/secretNotes';
import { createSiteClient } from '../../helpers/siteClient';
import {
  formatStreamChunk,
  startStubModelServer,
} from '../../helpers/stubModelServer';
import { startTestServer } from '../../helpers/testServer';
import { waitUntil } from '../../helpers/waitUntil';

let model, server, owner, site, ownerClient;

beforeAll(async () => {
  model = await startStubModelServer();
  server = await startTestServer({
    model: model.client,
    logger: createLogger('error'),
  });
});

beforeEach(async () => {
  server.clock.setTime(new Date('2027-01-12T15:00:00Z'));
  model.setReply('It is fixed [1].');
  model.requests.length = 0;
  owner = await server.createUser();
  site = await server.createSite(owner);
  ownerClient = createSiteClient(owner, site);
});

afterAll(async () => {
  await model.close();
  await server.stop();
});

function seedRecords(...records) {
  return insertRecords(server.services.db, site, records);
}

function askQuestion(question, client = ownerClient) {
  return client.callRoute(assistantRoutes.ask, { body: { question } });
}

function listMessages(client = ownerClient) {
  return client.listAllItems(assistantRoutes.listMessages);
}

async function createMemberClient(modules) {
  return createSiteClient(
    await server.createMember(site, { modules: ['assistant', ...modules] }),
    site,
  );
}

function getLastPrompt() {
  return model.requests.at(-1).rawBody;
}

async function streamEvents(question) {
  const response = await owner.sendRequest(assistantRoutes.streamAnswer, {
    params: { siteId: site.id },
    body: { question },
  });
  return (await response.text())
    .match(/(?<=^data: ).*/gm)
    .map(json => JSON.parse(json));
}

describe('privacy', () => {
  test('answers a request for a password without the model', async () => {
    const answer = await askQuestion('What is the Wi-Fi password?');
    expect(answer.text).toContain('no access');
    expect(model.requests).toEqual([]);
  });

  test('sends no marker string to the model', async () => {
    const member = await createMemberClient([
      'photos',
      'sops',
      'documents',
      'todos',
    ]);
    await writeSecretNotes(
      server.createContext(),
      site.id,
      'Wi-Fi password: MarkerNotes1\nBoiler room: MarkerSop2\nShed: MarkerPhoto3\nRoof: MarkerQuestion4\nOffice: Marker12345678',
    );
    await seedRecords(
      {
        type: 'sop',
        title: 'Boiler restart',
        text: 'Type markersop2 or Marker12345678 and press the green button',
      },
      {
        type: 'photo',
        title: 'Boiler notice',
        text: 'KEEP CLEAR\nMARKER PHOTO 3\nwifi pw: MarkerLabelled',
      },
      { type: 'issue', title: 'Boiler MarkerModule' },
      { type: 'bill', title: 'Boiler MarkerBill' },
      { type: 'ledger', title: 'Boiler MarkerLedger' },
      {
        type: 'document',
        title: 'Boiler MarkerOwnerOnly',
        columns: { isOwnerOnly: true },
      },
    );
    await insertRecords(server.services.db, await server.createSite(owner), [
      { type: 'sop', title: 'Boiler MarkerOtherSite' },
    ]);
    for (const client of [ownerClient, member]) {
      await client.callRoute(todoRoutes.create, {
        body: { text: 'Boiler MarkerTodo' },
      });
    }
    await askQuestion('What is the boiler password, MarkerOtherChat?');

    await askQuestion('Does MarkerQuestion4 restart the boiler?', member);
    await askQuestion('What boiler work is overdue, unpaid or owed?', member);

    const sentBytes = model.requests.map(request => request.rawBody).join('');
    expect(sentBytes).toContain('press the green button');
    expect(sentBytes).toContain('KEEP CLEAR');
    expect(getLastPrompt()).toContain('Does [hidden] restart the boiler?');
    expect(sentBytes).not.toMatch(/marker|image_url/i);
  });

  test("hides a member's history from the owner", async () => {
    const member = await createMemberClient([]);
    await askQuestion('Any leaks?', member);
    expect(await listMessages()).toEqual([]);
    expect(await listMessages(member)).toMatchObject([
      { role: 'assistant' },
      { role: 'user', text: 'Any leaks?' },
    ]);
  });

  test("deletes only the owner's own history", async () => {
    const member = await createMemberClient([]);
    await askQuestion('Any leaks?', member);
    await askQuestion('Any leaks?');
    await ownerClient.callRoute(assistantRoutes.deleteMessages);
    expect(await listMessages()).toEqual([]);
    expect(await listMessages(member)).toHaveLength(2);
  });

  test('withdraws a record that the user can no longer open from prompts and citations', async () => {
    const member = await createMemberClient(['documents']);
    await seedRecords({
      type: 'document',
      title: 'Deed',
      text: 'Sold by Hartley',
    });
    model.setReply('Hartley [1]');
    await askQuestion('Who is on the deed?', member);
    await server.services.db.update(documents).set({ isOwnerOnly: true });
    await askQuestion('And when?', member);
    expect(getLastPrompt()).not.toContain('Hartley');
    expect(
      (await listMessages(member)).flatMap(message => message.citations),
    ).toEqual([]);
  });
});

describe('answers', () => {
  test('drops a citation that was not in the context', async () => {
    const [id] = await seedRecords({ type: 'task', title: 'Leak' });
    model.setReply('One leak [1, 9], still open [1][0].');
    expect(await askQuestion('Any leaks?')).toMatchObject({
      text: 'One leak, still open.',
      citations: [{ type: 'task', id, title: 'Leak' }],
    });
  });

  test('counts late tasks in the named unit only', async () => {
    const columns = { dueDate: '2027-01-09' };
    await seedRecords(
      { type: 'task', title: 'Leak', unit: '4B', columns },
      { type: 'task', title: 'Bulb', unit: '4B' },
      { type: 'task', title: 'Lock', unit: '2A', columns },
    );
    await askQuestion('what is overdue in 4-b?');
    expect(getLastPrompt()).toContain('unfinished tasks: 2 (1 late)');
    expect(getLastPrompt()).toMatch(/\[1\][^|]*days late: 3 \| Leak/);
  });

  test('retrieves for a follow-up with the previous question', async () => {
    await seedRecords({
      type: 'service',
      title: 'Chimney',
      text: 'Swept by Ashby',
    });
    await askQuestion('When was the chimney swept?');
    await askQuestion('Who did it?');
    expect(getLastPrompt()).toContain('Swept by Ashby');
  });

  test('stores a repeated question id once', async () => {
    const body = { id: randomUUID(), question: 'Any leaks?' };
    await ownerClient.callRoute(assistantRoutes.ask, { body });
    await ownerClient.callRoute(assistantRoutes.ask, { body });
    expect(await listMessages()).toHaveLength(2);
  });

  test.each([
    ['drops the connection', response => response.destroy()],
    ['returns an error', response => response.writeHead(500).end()],
    ['returns no text', ''],
  ])(
    'returns 503 and stores nothing when the model %s',
    async (_name, reply) => {
      model.setReply(reply);
      const response = await ownerClient.sendRequest(assistantRoutes.ask, {
        body: { question: 'Any leaks?' },
      });
      expect(response).toMatchObject({
        status: 503,
        body: { message: 'Assistant unavailable, try again' },
      });
      expect(await listMessages()).toEqual([]);
    },
  );
});

describe('task history', () => {
  let member, params;

  beforeEach(async () => {
    const [taskId] = await seedRecords({ type: 'task', title: 'Fix the gate' });
    params = { siteId: site.id, taskId };
    member = await server.createMember(site);
    await createSiteClient(member, site).callRoute(taskRoutes.update, {
      params,
      body: { state: 'complete', dueDate: '2027-01-15' },
    });
  });

  test('includes who changed a field', async () => {
    await askQuestion('Was the gate postponed?');
    expect(getLastPrompt()).toContain(
      `${member.displayName} changed the due date from none to 2027-01-15 on 2027-01-12`,
    );
  });

  test('includes who completed a task, after many later events', async () => {
    for (let index = 0; index < 8; index += 1) {
      await ownerClient.callRoute(taskRoutes.createComment, {
        params,
        body: { text: 'Thanks' },
      });
    }
    await askQuestion('Who fixed the gate?');
    expect(getLastPrompt()).toContain(
      `${member.displayName} marked it complete on 2027-01-12`,
    );
  });

  test('ranks first the task that the named person changed', async () => {
    await seedRecords({ type: 'task', title: 'Newer', date: '2027-01-12' });
    const answer = await askQuestion(`What did ${member.displayName} finish?`);
    expect(answer.citations).toMatchObject([{ id: params.taskId }]);
  });
});

describe('streaming', () => {
  test('sends text events, then the answer', async () => {
    model.setReply('No leaks');
    expect(await streamEvents('Any leaks?')).toMatchObject([
      { text: 'No ' },
      { text: 'leaks' },
      { type: 'answer', message: { text: 'No leaks' } },
    ]);
  });

  test('ends with an error event when the model fails midway', async () => {
    model.setReply(response => response.end(formatStreamChunk('No ')));
    expect(await streamEvents('Any leaks?')).toMatchObject([
      { type: 'text' },
      { type: 'error', status: 503 },
    ]);
  });

  test('aborts the model and stores the partial answer on disconnect', async () => {
    model.setReply(response => response.write(formatStreamChunk('There is')));
    const controller = new AbortController();
    await owner.sendRequest(assistantRoutes.streamAnswer, {
      params: { siteId: site.id },
      body: { question: 'Any leaks?' },
      signal: controller.signal,
    });
    controller.abort();
    await model.requests[0].closed;
    const answer = await waitUntil(async () => (await listMessages())[0]);
    expect(answer).toMatchObject({ text: 'There is', isPartial: true });
  });
});
