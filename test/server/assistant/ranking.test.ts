import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { limits } from '@siteroll/core/limits';
import { insertRecords } from '../../../dev/server/insertRecords';
import { MAX_PROMPT_BYTES } from '../../../server/src/modules/assistant/tokenBudget';
import { createSiteClient } from '../../helpers/siteClient';
import { startStubModelServer } from '../../helpers/stubModelServer';
import { startTestServer } from '../../helpers/testServer';

let model, server, site, client;

beforeAll(async () => {
  model = await startStubModelServer('See [1].');
  server = await startTestServer({ model: model.client });
  server.clock.setTime(new Date('2027-01-12T15:00:00Z'));
});

beforeEach(async () => {
  const owner = await server.createUser();
  site = await server.createSite(owner, { units: ['1A', '4B'] });
  client = createSiteClient(owner, site);
});

afterAll(async () => {
  await model.close();
  await server.stop();
});

function seedRecords(...records) {
  return insertRecords(server.services.db, site, records);
}

function askQuestion(question) {
  return client.callRoute(assistantRoutes.ask, { body: { question } });
}

function getLastPrompt() {
  const { messages } = JSON.parse(model.requests.at(-1).rawBody);
  return messages.map(message => message.content).join('\n');
}

function createList(length, createItem) {
  return Array.from({ length }, (_value, index) => createItem(index));
}

function createLease(unit, lastClause) {
  const clauses = createList(
    200,
    index =>
      `${index}. The parties agree to the standard terms of schedule ${index}.`,
  );
  return {
    type: 'document',
    title: 'Lease',
    unit,
    text: [...clauses, lastClause].join('\n'),
  };
}

describe('terms', () => {
  test.each([
    ['a listed phrase', 'Any carbon monoxide?', 'CO reading'],
    ['a separated phrasal verb', 'Did we kick anyone out?', 'Eviction'],
    ['a compound typed as two words', 'Any wheel barrow?', 'Wheelbarrow'],
    ['two words typed as a compound', 'Any doorframe?', 'Door frame'],
    ['a related term', 'What weight can it take?', 'Capacity 2100 lbs'],
    ['a broader term', 'Any pigeons?', 'Birds'],
  ])('matches %s', async (_name, question, title) => {
    await seedRecords(
      { type: 'photo', title, date: '2024-01-01' },
      { type: 'photo', title: 'Newer', date: '2026-01-01' },
    );
    expect((await askQuestion(question)).citations).toMatchObject([{ title }]);
  });

  test('includes contacts that share no word with the question', async () => {
    await seedRecords({ type: 'contact', title: 'Blue Reef Aquariums' });
    await askQuestion('Who feeds the fish?');
    expect(getLastPrompt()).toContain('Blue Reef Aquariums');
  });
});

describe('repeated records', () => {
  test('ranks the newest of a series first, though an older one has more terms', async () => {
    const [, newestId] = await seedRecords(
      {
        type: 'service',
        title: 'Boiler service',
        text: 'Burner, flue and radiators',
        date: '2025-10-01',
      },
      { type: 'service', title: 'Boiler service', date: '2026-10-01' },
    );
    const { citations } = await askQuestion(
      'When was the boiler last serviced?',
    );
    expect(citations).toMatchObject([{ id: newestId }]);
  });

  test('includes every similar record for a list question', async () => {
    await seedRecords(
      ...createList(30, () => ({
        type: 'service',
        title: 'Smoke detector test',
      })),
      ...createList(200, index => ({
        type: 'sop',
        title: `Procedure p${index}`,
      })),
    );
    await askQuestion('Which units had a smoke detector test?');
    expect(getLastPrompt().match(/Smoke detector test/g)).toHaveLength(30);
  });

  test('includes one old record among 300 newer routine matches', async () => {
    await seedRecords(
      {
        type: 'photo',
        title: 'Sign',
        text: 'Deliveries via gate 2',
        date: '2023-01-01',
      },
      ...createList(300, () => ({
        type: 'photo',
        title: 'Delivery at the gate',
      })),
    );
    await askQuestion('Which gate do deliveries go to?');
    expect(getLastPrompt()).toContain('via gate 2');
  });
});

test('a second follow-up keeps the first subject', async () => {
  const [serviceId] = await seedRecords(
    { type: 'service', title: 'Boiler service', date: '2024-01-01' },
    { type: 'sop', title: 'Bins' },
  );
  await askQuestion('When was the boiler serviced?');
  await askQuestion('Who did it?');
  expect((await askQuestion('Why was that?')).citations).toMatchObject([
    { id: serviceId },
  ]);
});

describe('long texts', () => {
  test('a manual leaves room for the short records on its subject', async () => {
    const pages = createList(
      300,
      index =>
        `Section ${index} explains how the boiler is wired to its pump and its flue.`,
    );
    await seedRecords(
      { type: 'document', title: 'Boiler manual', text: pages.join('\n') },
      ...createList(10, () => ({ type: 'service', title: 'Boiler service' })),
    );
    await askQuestion('What problems have we had with the boiler?');
    expect(getLastPrompt().match(/Boiler service/g)).toHaveLength(10);
  });

  test('an unrelated document gives only its opening', async () => {
    await seedRecords(createLease('1A', ''), {
      type: 'photo',
      title: 'Boiler',
    });
    await askQuestion('Where is the boiler?');
    expect(getLastPrompt()).not.toContain('schedule 5.');
  });

  test('quotes a heading with its clause', async () => {
    const text = `${'The parties agree to all of the standard terms that are listed in the schedule.\n'.repeat(30)}Section 14. Pets and other animals on the premises.\nUp to two, for $35 monthly.`;
    await seedRecords({ type: 'document', title: 'Agreement', text });
    await askQuestion('Any pets?');
    expect(getLastPrompt()).toContain('Up to two');
  });

  test('quotes a late clause that the question paraphrases', async () => {
    await seedRecords(
      createLease('1A', 'One dog under 40 pounds may live in the home.'),
    );
    await askQuestion('What does the lease say about pets?');
    expect(getLastPrompt()).toContain('One dog under 40 pounds');
  });

  test('quotes the whole of a clause that is wrapped over lines', async () => {
    await seedRecords(
      createLease(
        '1A',
        'A dog may live in the home for as long as the tenant\nsends $25 a month.',
      ),
    );
    await askQuestion('Are dogs allowed?');
    expect(getLastPrompt()).toContain('sends $25 a month');
  });

  test("quotes a shared clause from the named unit's lease", async () => {
    const clause =
      'No pets may be kept without the written consent of the owner.';
    const [leaseId] = await seedRecords(
      createLease('4B', clause),
      createLease('1A', clause),
    );
    const { citations } = await askQuestion('Can 4B have pets?');
    expect(citations).toMatchObject([{ id: leaseId }]);
  });

  test('quotes every step of a matching procedure', async () => {
    const steps = createList(
      40,
      index => `Turn the dial marked ${index} fully to the left and wait.`,
    );
    await seedRecords({
      type: 'sop',
      title: 'Boiler restart',
      text: steps.join('\n'),
    });
    await askQuestion('How do I restart the boiler?');
    expect(getLastPrompt()).toContain(steps.join(' | '));
  });
});

test.each(['The boiler is cold. ', 'ボイラー boiler が冷たい。'])(
  'a long chat about %j stays within the token budget',
  async sentence => {
    await seedRecords(
      ...createList(200, index => ({
        type: 'task',
        title: `Boiler ${index}`,
        text: sentence.repeat(8),
      })),
    );
    const question = ''.padEnd(limits.questionCharacters, sentence);
    for (let index = 0; index < 3; index++) {
      await askQuestion(question);
      expect(Buffer.byteLength(getLastPrompt())).toBeLessThanOrEqual(
        MAX_PROMPT_BYTES,
      );
    }
  },
);
