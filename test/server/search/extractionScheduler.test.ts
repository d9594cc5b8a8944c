import { insertRecords } from '../../../dev/server/insertRecords';
import {
  claimTask,
  saveExtractedText,
} from '../../../server/src/modules/search/extraction/extractionQueue';
import { createExtractionScheduler } from '../../../server/src/modules/search/extraction/extractionScheduler';
import { setUpSiteFixture } from '../../helpers/setUpSiteFixture';
import { stubJobQueue } from '../../helpers/stubJobQueue';

const fixture = setUpSiteFixture('2027-03-01T15:00:00Z', {
  jobs: stubJobQueue,
});

let db, scheduler;

beforeEach(async () => {
  db = fixture.server.services.db;
  scheduler = createExtractionScheduler(db);
  await db.$client.query('truncate file_texts');
});

function enqueueFiles(type, fileCount, site = fixture.site) {
  return insertRecords(db, site, Array(fileCount).fill({ type, title: '' }));
}

async function claimTasks(taskCount) {
  const tasks = [];
  while (tasks.length < taskCount) {
    tasks.push(await scheduler.claimNextTask());
  }
  return tasks;
}

test('a new document precedes older photos', async () => {
  await enqueueFiles('photo', 3);
  const [recordId] = await enqueueFiles('document', 1);
  expect(await scheduler.claimNextTask()).toMatchObject({ recordId });
});

test('every fifth task is a photo while documents are queued', async () => {
  await enqueueFiles('document', 12);
  await enqueueFiles('photo', 12);
  const expectedCycle = [...Array(4).fill('document'), 'photo'];
  expect((await claimTasks(10)).map(task => task.recordType)).toEqual([
    ...expectedCycle,
    ...expectedCycle,
  ]);
});

test.each([
  [10, ['document', 'photo']],
  [11, ['photo', 'document']],
])(
  'page %i of a scan and an older photo are claimed in the order %j',
  async (nextPageNumber, expectedTypes) => {
    await enqueueFiles('photo', 1);
    await enqueueFiles('document', 1);
    await saveExtractedText(db, await scheduler.claimNextTask(), {
      text: 'Lease',
      nextPageNumber,
    });
    expect((await claimTasks(2)).map(task => task.recordType)).toEqual(
      expectedTypes,
    );
  },
);

test.each(['photo', 'document'])(
  'the %s backlogs of two sites are interleaved',
  async type => {
    await enqueueFiles(type, 4);
    await enqueueFiles(type, 4, await fixture.server.createSite(fixture.owner));
    const [firstId, secondId, ...laterIds] = (await claimTasks(4)).map(
      task => task.siteId,
    );
    expect(secondId).not.toBe(firstId);
    expect(laterIds).toEqual([firstId, secondId]);
  },
);

test('concurrent instances claim different tasks', async () => {
  const recordIds = await enqueueFiles('document', 4);
  const tasks = await Promise.all(
    recordIds.map(() => createExtractionScheduler(db).claimNextTask()),
  );
  expect(tasks.map(task => task.recordId).sort()).toEqual(recordIds.sort());
});

test.each([
  ['high', undefined],
  ['normal', undefined],
  ['normal', '00000000-0000-0000-0000-000000000000'],
])(
  'a claim with priority=%s and afterSiteId=%s reads the queue index in order',
  async (priority, afterSiteId) => {
    await enqueueFiles('photo', 1_000);
    await enqueueFiles('document', 50);
    await db.$client.query('analyze file_texts');
    const querySpy = jest.spyOn(db.$client, 'query');
    await claimTask(db, priority, afterSiteId);
    const [{ text }, values] = querySpy.mock.calls[0];
    querySpy.mockRestore();

    const { rows } = await db.$client.query(`explain ${text}`, values);
    const plan = JSON.stringify(rows);
    expect(plan).toContain('Index Scan using file_texts_queue_index');
    expect(plan).not.toMatch(/Sort|Seq Scan/);
  },
);
