import { issueRoutes } from '@siteroll/core/contracts/issues';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { searchRoutes } from '@siteroll/core/contracts/search';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import { createPhotoClient } from '../../helpers/photoClient';
import { setUpSiteFixture } from '../../helpers/setUpSiteFixture';
import { createSiteClient } from '../../helpers/siteClient';
import { createPlainJpeg } from '../../helpers/testImages';
import { waitForBlockedQuery } from '../../helpers/waitForBlockedQuery';

const fixture = setUpSiteFixture('2027-01-12T15:00:00Z');

function createMember(modules) {
  return fixture.server.createMember(fixture.site, { modules });
}

function uploadPhoto(caption, fields = {}, user = fixture.owner) {
  return createPhotoClient(user, fixture.site).uploadPhoto({
    caption,
    unit: '4B',
    ...fields,
  });
}

function createLinkingRecord(routes, photo) {
  return fixture.ownerClient.callRoute(routes.create, {
    body: { title: 'Record', photoIds: [photo.id] },
  });
}

/** Asserts that `member` both finds and may open exactly the photos with `expectedCaptions`. */
async function expectPhotos(member, expectedCaptions) {
  const client = createSiteClient(member, fixture.site);
  const { groups } = await client.callRoute(searchRoutes.search, {
    query: { text: '4B', type: 'photo', limit: 100 },
  });
  const foundCaptions = groups.flatMap(group =>
    group.items.map(item => item.title),
  );
  const openedCaptions = [];
  for (const record of await fixture.ownerClient.listAllItems(
    photoRoutes.list,
  )) {
    const { status } = await client.sendRequest(photoRoutes.get, { record });
    if (status === 200) {
      openedCaptions.push(record.caption);
    }
  }
  expect(foundCaptions.sort()).toEqual(expectedCaptions);
  expect(openedCaptions.sort()).toEqual(expectedCaptions);
}

test.each([
  [['tasks'], ['After', 'Task']],
  [['issues'], ['Issue']],
  [['walkthroughs'], ['Walkthrough']],
  [
    ['issues', 'walkthroughs'],
    ['Issue', 'Walkthrough'],
  ],
  [['photos'], ['After', 'Issue', 'Task', 'Unlinked', 'Walkthrough']],
  [['contacts'], []],
])(
  'a member with %j finds the photos %j',
  async (modules, expectedCaptions) => {
    const { callRoute } = fixture.ownerClient;
    await uploadPhoto('Unlinked');
    await createLinkingRecord(issueRoutes, await uploadPhoto('Issue'));
    await callRoute(taskRoutes.update, {
      record: await createLinkingRecord(taskRoutes, await uploadPhoto('Task')),
      body: { addAfterPhotoIds: [(await uploadPhoto('After')).id] },
    });
    const { id: photoId, takenAt: at } = await uploadPhoto('Walkthrough');
    await callRoute(walkthroughRoutes.create, {
      body: { segments: [{ text: '', photoId, at }] },
    });
    await expectPhotos(await createMember(modules), expectedCaptions);
  },
);

describe('a member with only Tasks', () => {
  let member, photo, task;

  beforeEach(async () => {
    member = await createMember(['tasks']);
    photo = await uploadPhoto('Original');
    task = await createLinkingRecord(taskRoutes, photo);
  });

  const uploadMarkup = () => uploadPhoto('Markup', { originalId: photo.id });

  test('finds their own upload that no record links to', async () => {
    await uploadPhoto('Own', { module: 'tasks' }, member);
    await expectPhotos(member, ['Original', 'Own']);
  });

  test('finds the markup copies of a linked photo, at any depth', async () => {
    await uploadPhoto('Nested', { originalId: (await uploadMarkup()).id });
    await expectPhotos(member, ['Markup', 'Nested', 'Original']);
  });

  test('finds a redacted replacement and its markup copy', async () => {
    await uploadMarkup();
    await fixture.ownerClient.callRoute(photoRoutes.replace, {
      record: photo,
      body: {},
      file: await createPlainJpeg(),
    });
    await expectPhotos(member, ['Markup', 'Original']);
  });

  test('finds a photo while a second task links to it', async () => {
    await createLinkingRecord(taskRoutes, photo);
    await fixture.ownerClient.callRoute(taskRoutes.delete, { record: task });
    await expectPhotos(member, ['Original']);
  });

  test('finds neither a photo nor its markup copy after the task is deleted', async () => {
    await uploadMarkup();
    await fixture.ownerClient.callRoute(taskRoutes.delete, { record: task });
    await expectPhotos(member, []);
  });

  test('does not find the markup copy of a deleted photo', async () => {
    await uploadMarkup();
    await fixture.ownerClient.callRoute(photoRoutes.delete, { record: photo });
    await expectPhotos(member, []);
  });

  test('does not find a markup copy that is stored while the link is being removed', async () => {
    const pool = fixture.server.services.db.$client;
    const client = await pool.connect();
    await client.query('begin');
    await client.query('delete from task_photos where photo_id = $1', [
      photo.id,
    ]);
    const upload = uploadMarkup();
    await waitForBlockedQuery(pool);
    await client.query('commit');
    client.release();
    await upload;
    await expectPhotos(member, []);
  });
});
