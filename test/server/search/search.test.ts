import { issueRoutes } from '@siteroll/core/contracts/issues';
import { recordModules } from '@siteroll/core/contracts/recordLink';
import { searchRoutes } from '@siteroll/core/contracts/search';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { todoRoutes } from '@siteroll/core/contracts/todos';
import fc from 'fast-check';
import { insertRecords } from '../../../dev/server/insertRecords';
import { walkthroughSegments } from '../../../server/src/db/schema/walkthroughs';
import { deleteUnusedWords } from '../../../server/src/modules/search';
import { writeSecretNotes } from '../../../server/src/modules/sites/secretNotes';
import { setUpSiteFixture } from '../../helpers/setUpSiteFixture';
import { createSiteClient } from '../../helpers/siteClient';

const NOW = '2027-01-12T15:00:00Z';
const fixture = setUpSiteFixture(NOW);
const recordOfEachType = Object.keys(recordModules).map(type => ({
  type,
  title: 'Boiler',
}));

function seedRecords(...records) {
  return insertRecords(fixture.server.services.db, fixture.site, records);
}

function searchSite(text, client = fixture.ownerClient, query = {}) {
  return client.callRoute(searchRoutes.search, { query: { text, ...query } });
}

async function findTitles(text, client?) {
  const { groups } = await searchSite(text, client);
  return groups.flatMap(group => group.items.map(item => item.title));
}

async function createMemberClient(modules) {
  return createSiteClient(
    await fixture.server.createMember(fixture.site, { modules }),
    fixture.site,
  );
}

function runSiteQuery(text) {
  return fixture.server.services.db.$client.query(text, [fixture.site.id]);
}

async function dumpIndex() {
  const { rows } = await runSiteQuery(`
    select concat(title, body, lexemes) as text from search_entries where site_id = $1
    union all select word from search_words where site_id = $1
    union all select text from file_texts where site_id = $1`);
  return rows.map(row => row.text).join('\n');
}

describe('matching', () => {
  const task = {
    type: 'task',
    title: 'Leaking dishwasher',
    text: 'Will at José’s café does maintenance on the Wi-Fi. Serial 7K42-19836.',
    unit: '4B',
  };

  test.each([
    'leaks',
    'DISHW',
    'leaki',
    'the leak in 4b',
    'Unit 4-B',
    'apt 4 b',
    '#4B',
    'jose cafe',
    'wifi',
    'Will',
    '7k42-198',
    'dishwahser',
    'fishwasher',
    'maintainance',
  ])('finds a record by "%s"', async text => {
    await seedRecords(task);
    expect(await findTitles(text)).toEqual([task.title]);
  });

  test.each(['4C', '4', '19837', 'leaking roof', '', "') | !:* \\"])(
    'finds nothing for "%s"',
    async text => {
      await seedRecords(task);
      expect(await findTitles(text)).toEqual([]);
    },
  );

  test('corrects spelling only when the exact word has no match', async () => {
    await seedRecords(
      { type: 'task', title: 'Sink' },
      { type: 'task', title: 'Pink' },
    );
    expect(await findTitles('sink')).toEqual(['Sink']);
    expect((await searchSite('sinc')).isApproximate).toBe(true);
  });

  test('ranks a title match above a newer body match', async () => {
    await seedRecords(
      { type: 'document', title: 'Lease', date: '2024-01-01' },
      { type: 'document', title: 'Letter', text: 'About the lease' },
    );
    expect(await findTitles('lease')).toEqual(['Lease', 'Letter']);
  });

  test('finds old photos behind many newer ones, newest first', async () => {
    await seedRecords(
      { type: 'photo', title: 'Roof 2020', date: '2020-01-01' },
      { type: 'photo', title: 'Roof 2021', date: '2021-01-01' },
      ...Array(450).fill({ type: 'photo', title: 'Lobby' }),
    );
    const { groups } = await searchSite('roof', undefined, { limit: 1 });
    expect(groups).toMatchObject([
      { items: [{ title: 'Roof 2021' }], hasMore: true },
    ]);
  });

  test('highlights the match deep in a document', async () => {
    await seedRecords({
      type: 'document',
      title: 'Manual',
      text: `${'Other words. '.repeat(5000)}Change the battery yearly.`,
    });
    const { groups } = await searchSite('batteries');
    expect(groups[0].items[0].excerpt).toContainEqual({
      text: 'battery',
      isMatch: true,
    });
  });

  test('accepts arbitrary text as a record and as a query', async () => {
    const textArbitrary = fc.oneof(
      fc.string(),
      fc.string({ unit: 'grapheme' }),
    );
    await fc.assert(
      fc.asyncProperty(textArbitrary, async text => {
        await seedRecords({ type: 'task', title: text, text });
        expect(await searchSite(text)).toHaveProperty('groups');
      }),
      { seed: 7, numRuns: 60 },
    );
  });
});

describe('index maintenance', () => {
  test('indexes every record type', async () => {
    await seedRecords(...recordOfEachType);
    const { groups } = await searchSite('boiler');
    expect(groups.map(group => group.type).sort()).toEqual(
      Object.keys(recordModules).sort(),
    );
  });

  test('applies an edit', async () => {
    const [id] = await seedRecords({ type: 'issue', title: 'Gutter' });
    await fixture.ownerClient.callRoute(issueRoutes.update, {
      record: { id },
      body: { title: 'Chimney' },
    });
    expect(await findTitles('gutter')).toEqual([]);
    expect(await findTitles('chimney')).toEqual(['Chimney']);
  });

  test('keeps nothing of a deleted record', async () => {
    const [id] = await seedRecords(
      { type: 'task', title: 'Gutter' },
      { type: 'task', title: 'Chimney' },
    );
    await fixture.ownerClient.callRoute(taskRoutes.delete, { record: { id } });
    await deleteUnusedWords(fixture.server.createContext());
    expect(await dumpIndex()).not.toMatch(/gutter/i);
    expect(await findTitles('chim')).toEqual(['Chimney']);
  });

  test('keeps nothing of a deleted site', async () => {
    await seedRecords(
      ...recordOfEachType.map(record => ({ ...record, text: 'Notes' })),
    );
    await runSiteQuery('delete from sites where id = $1');
    expect(await dumpIndex()).toBe('');
  });

  test('indexes concurrent comments', async () => {
    const [id] = await seedRecords({ type: 'task', title: 'Gutter' });
    const words = ['ladder', 'bracket', 'sealant', 'screws'];
    await Promise.all(
      words.map(text =>
        fixture.ownerClient.callRoute(taskRoutes.createComment, {
          record: { id },
          body: { text },
        }),
      ),
    );
    expect(await findTitles(words.join(' '))).toEqual(['Gutter']);
  });

  test('applies an edit of a walkthrough segment', async () => {
    const [recordId] = await seedRecords({
      type: 'walkthrough',
      title: 'Move-out',
    });
    await fixture.server.services.db
      .insert(walkthroughSegments)
      .values({ siteId: fixture.site.id, recordId, text: 'hinge', at: NOW });
    await runSiteQuery(
      "update walkthrough_segments set text = 'disposal' where site_id = $1",
    );
    expect(await findTitles('hinge')).toEqual([]);
    expect(await findTitles('disposal')).toEqual(['Move-out']);
  });
});

describe('task history', () => {
  async function createEditedTask(fields, ...patches) {
    const { callRoute } = fixture.ownerClient;
    const record = await callRoute(taskRoutes.create, {
      body: { title: 'Task', ...fields },
    });
    for (const body of patches) {
      await callRoute(taskRoutes.update, { record, body });
    }
  }

  test.each([
    ['title', 'Gutter', 'Chimney'],
    ['description', 'Bring a ladder', ''],
    ['category', 'plumbing', 'repair'],
    ['unit', '4B', '2A'],
    ['room', 'Pantry', null],
    ['reporter', 'Rosa', 'Imani'],
  ])('finds a task by its earlier %s', async (field, earlierValue, value) => {
    await createEditedTask({ [field]: earlierValue }, { [field]: value });
    const { groups } = await searchSite(earlierValue);
    const { excerpt } = groups[0].items[0];
    expect(excerpt.map(part => part.text).join('')).toContain(
      `Earlier ${field}: ${earlierValue}`,
    );
  });

  test('does not list a restored value as an earlier one', async () => {
    await createEditedTask(
      { title: 'Gutter' },
      { title: 'Chimney' },
      { title: 'Gutter' },
    );
    expect(await dumpIndex()).not.toContain('Earlier title: Gutter');
  });

  test('keeps an account number of an earlier value out of the index', async () => {
    await createEditedTask(
      { description: 'Card 4111 1111 1111 9876' },
      { description: '' },
    );
    expect(await dumpIndex()).not.toContain('9876');
  });
});

describe('privacy', () => {
  test('returns only the modules that a member has', async () => {
    await seedRecords(...recordOfEachType);
    const { groups } = await searchSite(
      'boiler',
      await createMemberClient(['issues']),
    );
    expect(groups.map(group => group.type)).toEqual(['issue']);
  });

  test('hides an owner-only document from a member', async () => {
    await seedRecords(
      { type: 'document', title: 'Roof deed', columns: { isOwnerOnly: true } },
      { type: 'document', title: 'Roof warranty' },
    );
    expect(await findTitles('roof', fixture.memberClient)).toEqual([
      'Roof warranty',
    ]);
  });

  test("omits the owner's other sites", async () => {
    const { server, owner } = fixture;
    await insertRecords(
      server.services.db,
      await server.createSite(owner),
      recordOfEachType,
    );
    expect(await findTitles('boiler')).toEqual([]);
  });

  test('indexes neither to-dos nor protected notes', async () => {
    await fixture.ownerClient.callRoute(todoRoutes.create, {
      body: { text: 'Buy gloves' },
    });
    await writeSecretNotes(
      fixture.server.createContext(),
      fixture.site.id,
      'Gate 4471',
    );
    expect(await dumpIndex()).toBe('');
  });

  test.each([
    'Card 4111 1111 1111 9876',
    '4111-1111-1111-9876',
    '4111.1111.1111.9876',
    '4111\u00a01111\u00a01111\u00a09876',
    'Routing 021009876',
    'Sent to 55559876 today',
    'acct #129876',
    'Account 212-555-9876',
    'GB29 NWBK 6016 1331 9876 19',
    '56-733/9876',
    'Serial 7K42 account 55559876',
    'Serial\nAcct55559876',
    'Model X-4111111111119876',
  ])('keeps the number of "%s" out of the index', async text => {
    await seedRecords(
      { type: 'task', title: text, text },
      { type: 'photo', title: '', text },
    );
    expect(await dumpIndex()).not.toContain('9876');
  });

  test.each([
    'Serial 440012349876',
    'Serial 7K42-1983655',
    'S/N: RHLNQ451209876',
    'Model no. 58TP0A-12349876',
    'Serial no.\n440012349876',
    '212-555-9876',
    'Phone 2125559876',
    '2027-01-12',
  ])('finds "%s", which is no account number', async title => {
    await seedRecords({ type: 'task', title });
    expect(await findTitles(title)).toEqual([title]);
  });
});
