import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { getTableName } from 'drizzle-orm';
import { seedDemo } from '../../../dev/demo/seedDemo';
import { exportSources } from '../../../server/src/modules/export/sources';
import { downloadArchive } from '../../helpers/archive';
import {
  listFileKeys,
  listSiteTables,
  listTablesContaining,
} from '../../helpers/siteData';
import { startTestServer } from '../../helpers/testServer';
import { waitUntil } from '../../helpers/waitUntil';

const exclusionReasons = {
  bill_series: 'scheduling state; each bill says whether it repeats',
  file_texts: 'derived from photos and documents',
  former_members: 'their names appear on their records',
  idempotency_keys: 'request bookkeeping',
  photo_batches: 'derived from photos',
  photo_counts: 'derived from photos',
  search_entries: 'search index',
  search_words: 'search index',
  subscriptions: 'holds store purchase tokens',
  task_counts: 'derived from tasks',
};

let server;
let owner;
let sites;

beforeAll(async () => {
  server = await startTestServer();
  ({ owner } = await seedDemo(server));
  sites = (await owner.callRoute(siteRoutes.list)).items;
  await owner.callRoute(assistantRoutes.ask, {
    params: { siteId: sites.find(site => site.kind === 'property').id },
    body: { question: 'What is the gate code?' },
  });
}, 300_000);

afterAll(() => server.stop());

test('every site table is exported or deliberately excluded', async () => {
  const exportedTables = exportSources
    .flatMap(source => source.tables)
    .map(getTableName);
  expect((await listSiteTables(server)).sort()).toEqual(
    [...exportedTables, ...Object.keys(exclusionReasons)].sort(),
  );
});

test('every CSV of a fully used site has rows', async () => {
  const archive = await downloadArchive(
    owner,
    sites.find(site => site.kind === 'property'),
  );
  const emptyFiles = Object.keys(archive).filter(
    path =>
      path.endsWith('.csv') && !String(archive[path]).trim().includes('\r\n'),
  );
  expect(emptyFiles).toEqual([]);
});

test('deleting a fully used site removes its rows and files, and no others', async () => {
  const deletedSite = sites.find(site => site.kind === 'property');
  const keptSite = sites.find(site => site.kind === 'event');
  const expectedFileKeys = await listFileKeys(server, keptSite);
  const expectedTables = await listTablesContaining(server, keptSite.id);

  await owner.callRoute(siteRoutes.delete, {
    params: { siteId: deletedSite.id },
  });
  await waitUntil(
    async () => (await listFileKeys(server, deletedSite)).length === 0,
  );

  expect(await listTablesContaining(server, deletedSite.id)).toEqual([]);
  expect(await listTablesContaining(server, keptSite.id)).toEqual(
    expectedTables,
  );
  expect(await listFileKeys(server, keptSite)).toEqual(expectedFileKeys);
});
