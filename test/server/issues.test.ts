import { homeRoutes } from '@siteroll/core/contracts/home';
import { issueRoutes } from '@siteroll/core/contracts/issues';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { createPhotoClient } from '../helpers/photoClient';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';

// It is still 1 March in New York.
const fixture = setUpSiteFixture('2027-03-02T02:00:00Z');
const resolution = {
  actionTaken: 'Replaced the trap',
  resolvedAt: '2027-03-01T20:00:00.000Z',
};

function createIssue(fields) {
  return fixture.memberClient.callRoute(issueRoutes.create, {
    body: { title: 'Leak', ...fields },
  });
}

function updateIssue(record, body) {
  return fixture.memberClient.callRoute(issueRoutes.update, { record, body });
}

async function createResolvedIssue(fields) {
  return updateIssue(await createIssue(), {
    status: 'resolved',
    ...resolution,
    ...fields,
  });
}

function uploadPhoto() {
  return createPhotoClient(fixture.owner, fixture.site).uploadPhoto();
}

test("a new issue is open and dated in the site's time zone", async () => {
  expect(await createIssue()).toMatchObject({
    status: 'open',
    occurredOn: '2027-03-01',
    resolvedAt: null,
  });
});

test('resolving with no other field keeps the action taken so far', async () => {
  const issue = await createIssue({ actionTaken: 'Shut off the water' });
  expect(await updateIssue(issue, { status: 'resolved' })).toMatchObject({
    actionTaken: 'Shut off the water',
    resolvedAt: expect.stringMatching(/^2027-03-02T02/),
  });
});

test('reopening keeps the earlier resolution', async () => {
  expect(
    await updateIssue(await createResolvedIssue(), { status: 'open' }),
  ).toMatchObject({
    status: 'open',
    actionTaken: '',
    resolvedAt: null,
    pastResolutions: [{ ...resolution, reopenedAt: expect.any(String) }],
  });
});

test('reopening an open issue changes nothing', async () => {
  const issue = await createIssue({ actionTaken: 'Shut off the water' });
  expect(await updateIssue(issue, { status: 'open' })).toEqual(issue);
});

test('two concurrent resolutions are both kept', async () => {
  const record = await createIssue();
  await Promise.all(
    ['Fixed it', 'Taped it'].map(actionTaken =>
      updateIssue(record, { status: 'resolved', actionTaken }),
    ),
  );
  const issue = await fixture.ownerClient.callRoute(issueRoutes.get, {
    record,
  });
  expect(
    [issue, ...issue.pastResolutions].map(entry => entry.actionTaken).sort(),
  ).toEqual(['Fixed it', 'Taped it']);
});

test('correcting a resolution changes it in place', async () => {
  const issue = await createResolvedIssue();
  expect(await updateIssue(issue, { actionTaken: 'New trap' })).toEqual({
    ...issue,
    actionTaken: 'New trap',
  });
});

test('a resolution date in the future is rejected', async () => {
  const response = await fixture.memberClient.sendRequest(issueRoutes.update, {
    record: await createIssue(),
    body: { status: 'resolved', resolvedAt: '2028-03-01T12:00:00Z' },
  });
  expect(response.body.fields).toEqual({
    resolvedAt: 'Choose today or an earlier day.',
  });
});

test('the open list is ordered by latest occurrence', async () => {
  await createResolvedIssue();
  await Promise.all(
    ['2027-02-02', '2027-02-03', '2027-02-01'].map(occurredOn =>
      createIssue({ occurredOn }),
    ),
  );
  const issues = await fixture.ownerClient.listAllItems(issueRoutes.list, {
    status: 'open',
  });
  expect(issues.map(issue => issue.occurredOn)).toEqual([
    '2027-02-03',
    '2027-02-02',
    '2027-02-01',
  ]);
});

test('the resolved list is ordered by latest resolution', async () => {
  await createIssue();
  await Promise.all(
    [15, 16, 14].map(hour =>
      createResolvedIssue({
        title: `At ${hour}`,
        resolvedAt: `2027-03-01T${hour}:00:00Z`,
      }),
    ),
  );
  const issues = await fixture.ownerClient.listAllItems(issueRoutes.list, {
    status: 'resolved',
  });
  expect(issues.map(issue => issue.title)).toEqual(['At 16', 'At 15', 'At 14']);
});

test('a patch adds and removes photos and keeps the others', async () => {
  const [keptPhoto, removedPhoto, addedPhoto] = await Promise.all([
    uploadPhoto(),
    uploadPhoto(),
    uploadPhoto(),
  ]);
  const issue = await createIssue({
    photoIds: [keptPhoto.id, removedPhoto.id],
  });
  const actual = await updateIssue(issue, {
    addPhotoIds: [addedPhoto.id],
    removePhotoIds: [removedPhoto.id],
  });
  expect(actual.photoIds).toEqual([keptPhoto.id, addedPhoto.id]);
});

test('a member without the photo log sees only the photos linked to issues', async () => {
  const [linkedPhoto, otherPhoto] = await Promise.all([
    uploadPhoto(),
    uploadPhoto(),
  ]);
  await createIssue({ photoIds: [linkedPhoto.id] });
  const member = await fixture.server.createMember(fixture.site, {
    modules: ['issues'],
  });
  const client = createPhotoClient(member, fixture.site);
  expect(await client.getStatus(photoRoutes.getImage, linkedPhoto)).toBe(200);
  expect(await client.getStatus(photoRoutes.getImage, otherPhoto)).toBe(404);
});

test('deleting an issue leaves its photos in the log', async () => {
  const { id } = await uploadPhoto();
  await fixture.ownerClient.callRoute(issueRoutes.delete, {
    record: await createIssue({ photoIds: [id] }),
  });
  expect(
    await createPhotoClient(fixture.owner, fixture.site).listPhotos(),
  ).toMatchObject([{ id }]);
});

test('the tile counts open issues', async () => {
  await createResolvedIssue();
  await createIssue();
  const summaries = await fixture.ownerClient.callRoute(
    homeRoutes.getTileSummaries,
  );
  expect(summaries.issues).toEqual({ count: 1 });
});

test('an open issue is an attention item that is never late', async () => {
  const photo = await uploadPhoto();
  await createResolvedIssue();
  const { id } = await createIssue({
    occurredOn: '2027-01-01',
    photoIds: [photo.id],
  });
  expect(
    await fixture.owner.callRoute(homeRoutes.listAttentionItems),
  ).toMatchObject({
    items: [{ type: 'issue', id, photoId: photo.id, daysLate: 0 }],
    totalCount: 1,
  });
});
