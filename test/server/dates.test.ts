import { assistantRoutes } from '@siteroll/core/contracts/assistant';
import { homeRoutes } from '@siteroll/core/contracts/home';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { searchRoutes } from '@siteroll/core/contracts/search';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import { StubModel } from '../../dev/server/stubModel';
import { createPhotoClient } from '../helpers/photoClient';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';

const fixture = setUpSiteFixture('2027-03-10T15:00:00Z', {
  model: new StubModel(),
});

function uploadPhoto(takenAt) {
  return createPhotoClient(fixture.owner, fixture.site).uploadPhoto({
    takenAt,
  });
}

function createWalkthrough(startedAt) {
  return fixture.memberClient.sendRequest(walkthroughRoutes.create, {
    body: { startedAt },
  });
}

test.each(['0001-01-01T00:00:00Z', '9999-12-31T23:00:00-05:00'])(
  'the timestamp %s is rejected with the accepted range',
  async startedAt => {
    expect((await createWalkthrough(startedAt)).body.fields).toEqual({
      startedAt: 'Use a time between 1900 and 2199.',
    });
  },
);

test.each([
  ['Home', homeRoutes.getTileSummaries],
  ['search', searchRoutes.search],
])('%s shows a record whose local date is in 1899', async (_name, route) => {
  await createWalkthrough('1900-01-01T00:00:00Z');
  const response = await fixture.ownerClient.callRoute(route, {
    query: { text: 'walkthrough' },
  });
  expect(JSON.stringify(response)).toContain('1899-12-31');
});

// Without the operating system's legacy zone files, PostgreSQL also lacks Asia/Calcutta and Europe/Kiev.
describe('in a time zone that PostgreSQL does not know', () => {
  beforeEach(() =>
    fixture.ownerClient.callRoute(siteRoutes.update, {
      body: { timeZone: 'AET' },
    }),
  );

  test('the photo log lists the local months', async () => {
    await uploadPhoto('2026-11-30T20:00:00Z');
    await uploadPhoto('2027-02-10T00:00:00Z');
    await uploadPhoto('2027-02-28T20:00:00Z');
    await uploadPhoto('2027-03-02T00:00:00Z');
    const { items } = await fixture.ownerClient.callRoute(
      photoRoutes.listMonths,
    );
    expect(items).toEqual(['2027-03', '2027-02', '2026-12']);
  });

  test('the assistant answers a question about a period', async () => {
    await uploadPhoto('2027-02-10T00:00:00Z');
    const { status } = await fixture.ownerClient.sendRequest(
      assistantRoutes.ask,
      { body: { question: 'Which photos were taken last month?' } },
    );
    expect(status).toBe(200);
  });
});

test('dates do not depend on the settings of the database', async () => {
  const { server } = fixture;
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  await server.services.db.$client.query(`
    alter database ${databaseName} set datestyle = 'SQL, DMY';
    alter database ${databaseName} set timezone = 'Asia/Kolkata'`);
  await server.restart();
  const takenAt = '1904-02-01T12:00:00.000Z';

  expect(await uploadPhoto(takenAt)).toMatchObject({ takenAt });
});
