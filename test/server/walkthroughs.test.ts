import { homeRoutes } from '@siteroll/core/contracts/home';
import { photoRoutes } from '@siteroll/core/contracts/photos';
import { walkthroughRoutes as routes } from '@siteroll/core/contracts/walkthroughs';
import { limits } from '@siteroll/core/limits';
import { createPhotoClient } from '../helpers/photoClient';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';
import { createPlainJpeg } from '../helpers/testImages';
import { waitUntil } from '../helpers/waitUntil';

const fixture = setUpSiteFixture('2027-03-10T15:00:00Z');

function createWalkthrough(body = {}) {
  return fixture.memberClient.callRoute(routes.create, { body });
}

function getWalkthrough(record) {
  return fixture.ownerClient.callRoute(routes.get, { record });
}

function createSegment(record, body) {
  return fixture.memberClient.sendRequest(routes.createSegment, {
    record,
    body,
  });
}

function updateSegment(walkthrough, segment, text) {
  return fixture.memberClient.sendRequest(routes.updateSegment, {
    params: {
      siteId: fixture.site.id,
      walkthroughId: walkthrough.id,
      segmentId: segment.id,
    },
    body: { text },
  });
}

function uploadPdf(record, content = '%PDF-1.7 first') {
  return fixture.memberClient.sendRequest(routes.uploadPdf, {
    record,
    file: Buffer.from(content),
  });
}

async function getTexts(record) {
  return (await getWalkthrough(record)).segments.map(segment => segment.text);
}

async function countStoredFiles() {
  const keys = [];
  for await (const { key } of fixture.server.services.storage.listFiles(
    fixture.site.id,
  )) {
    keys.push(key);
  }
  return keys.length;
}

async function createWithPhoto() {
  const photoClient = createPhotoClient(fixture.owner, fixture.site);
  const photo = await photoClient.uploadPhoto();
  const walkthrough = await createWalkthrough({
    segments: [{ text: 'Kitchen.', photoId: photo.id }],
  });
  return { photoClient, photo, walkthrough };
}

it('lists walkthroughs by start time, latest first, each with its own segments', async () => {
  for (const day of ['02', '03', '01']) {
    await createWalkthrough({
      startedAt: `2027-03-${day}T10:00:00Z`,
      segments: [{ text: day }],
    });
  }
  expect(await fixture.ownerClient.listAllItems(routes.list)).toMatchObject(
    ['03', '02', '01'].map(text => ({ segments: [{ text }] })),
  );
});

it('keeps the request order of segments that have no time', async () => {
  const texts = [...'abcdefgh'];
  const walkthrough = await createWalkthrough({
    segments: texts.map(text => ({ text })),
  });
  expect(await getTexts(walkthrough)).toEqual(texts);
});

it('orders segments by time when they arrive out of order', async () => {
  const walkthrough = await createWalkthrough();
  await createSegment(walkthrough, { text: 'b', at: '2027-03-10T10:02:00Z' });
  await createSegment(walkthrough, { text: 'a', at: '2027-03-10T10:01:00Z' });
  expect(await getTexts(walkthrough)).toEqual(['a', 'b']);
});

it('accepts a segment that arrives after the walkthrough is finished', async () => {
  const walkthrough = await createWalkthrough({
    finishedAt: '2027-03-10T15:00:00Z',
  });
  await createSegment(walkthrough, { text: 'Late.' });
  expect(await getTexts(walkthrough)).toEqual(['Late.']);
});

it('rejects a segment past the limit and names the limit', async () => {
  const walkthrough = await createWalkthrough({
    segments: Array(limits.segmentsPerWalkthrough).fill({ text: 'Wall.' }),
  });
  expect(await createSegment(walkthrough, { text: 'Extra.' })).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('at most 200') },
  });
});

it('updates only the addressed segment', async () => {
  const walkthrough = await createWalkthrough({
    segments: [{ text: 'a' }, { text: 'b' }],
  });
  await updateSegment(walkthrough, walkthrough.segments[1], 'c');
  expect(await getTexts(walkthrough)).toEqual(['a', 'c']);
});

it('responds 404 for the segment of another walkthrough', async () => {
  const { segments } = await createWalkthrough({ segments: [{ text: 'a' }] });
  const response = await updateSegment(
    await createWalkthrough(),
    segments[0],
    'b',
  );
  expect(response.status).toBe(404);
});

it('serves a linked photo to a member who has only this module', async () => {
  const { photo } = await createWithPhoto();
  const member = await fixture.server.createMember(fixture.site, {
    modules: ['walkthroughs'],
  });
  const memberClient = createPhotoClient(member, fixture.site);
  expect(await memberClient.getStatus(photoRoutes.getImage, photo)).toBe(200);
});

it('keeps the text of a segment whose photo is deleted', async () => {
  const { photoClient, photo, walkthrough } = await createWithPhoto();
  await photoClient.callRoute(photoRoutes.delete, photo);
  expect((await getWalkthrough(walkthrough)).segments).toMatchObject([
    { text: 'Kitchen.', photoId: null },
  ]);
});

it('leaves the photos of a deleted walkthrough in the log', async () => {
  const { photoClient, photo, walkthrough } = await createWithPhoto();
  await fixture.ownerClient.callRoute(routes.delete, { record: walkthrough });
  expect(await photoClient.listPhotos()).toMatchObject([{ id: photo.id }]);
});

it('serves the latest uploaded PDF', async () => {
  const walkthrough = await createWalkthrough();
  await uploadPdf(walkthrough);
  await uploadPdf(walkthrough, '%PDF-1.7 second');
  const response = await fixture.owner.sendRequest(routes.getPdf, {
    params: { siteId: fixture.site.id, walkthroughId: walkthrough.id },
  });
  expect(response.headers.get('content-type')).toBe('application/pdf');
  expect(await response.text()).toBe('%PDF-1.7 second');
});

it('leaves no file after its PDF is replaced and the walkthrough is deleted', async () => {
  const walkthrough = await createWalkthrough();
  await uploadPdf(walkthrough);
  expect(await countStoredFiles()).toBe(1);
  await uploadPdf(walkthrough);
  await fixture.ownerClient.callRoute(routes.delete, { record: walkthrough });
  await waitUntil(async () => (await countStoredFiles()) === 0);
});

it.each([
  ['deleted', photoRoutes.delete],
  ['redacted', photoRoutes.replace],
])(
  'deletes only the stored PDF that embeds a %s photo',
  async (_name, route) => {
    const { photoClient, photo, walkthrough } = await createWithPhoto();
    const { walkthrough: unrelatedWalkthrough } = await createWithPhoto();
    await uploadPdf(walkthrough);
    await uploadPdf(unrelatedWalkthrough);
    await photoClient.callRoute(route, photo, {
      file: await createPlainJpeg(),
    });
    expect((await getWalkthrough(walkthrough)).pdfUrl).toBeNull();
    expect((await getWalkthrough(unrelatedWalkthrough)).pdfUrl).not.toBeNull();
  },
);

it('returns the latest markup copy of a photo', async () => {
  const { photoClient, photo, walkthrough } = await createWithPhoto();
  const copy = await photoClient.uploadPhoto({ originalId: photo.id });
  expect((await getWalkthrough(walkthrough)).markupIdsByPhotoId).toEqual({
    [photo.id]: copy.id,
  });
});

it.each([
  ['deleted', photoRoutes.delete],
  ['redacted', photoRoutes.replace],
])('deletes the stored PDF when a markup copy is %s', async (_name, route) => {
  const { photoClient, photo, walkthrough } = await createWithPhoto();
  const copy = await photoClient.uploadPhoto({ originalId: photo.id });
  await uploadPdf(walkthrough);
  await photoClient.callRoute(route, copy, { file: await createPlainJpeg() });
  expect((await getWalkthrough(walkthrough)).pdfUrl).toBeNull();
});

it.each([
  ['deleted', photoRoutes.delete, null],
  ['redacted', photoRoutes.replace, null],
  ['only viewed', photoRoutes.get, expect.any(String)],
])(
  'stores a queued PDF only if its photo still exists (photo %s)',
  async (_name, route, expectedUrl) => {
    const { photoClient, photo, walkthrough } = await createWithPhoto();
    await photoClient.callRoute(route, photo, {
      file: await createPlainJpeg(),
    });
    const { pdfUrl } = await fixture.memberClient.callRoute(routes.uploadPdf, {
      record: walkthrough,
      body: { photoIds: photo.id },
      file: Buffer.from('%PDF-1.7'),
    });
    expect(pdfUrl).toEqual(expectedUrl);
  },
);

it('rejects a file that is not a PDF and stores nothing', async () => {
  const response = await uploadPdf(await createWalkthrough(), '<html></html>');
  expect(response.status).toBe(400);
  expect(await countStoredFiles()).toBe(0);
});

it('summarizes the tile with the count and the latest date', async () => {
  await createWalkthrough({ startedAt: '2027-03-05T15:00:00Z' });
  await createWalkthrough({ startedAt: '2027-03-01T15:00:00Z' });
  const summaries = await fixture.ownerClient.callRoute(
    homeRoutes.getTileSummaries,
  );
  expect(summaries.walkthroughs).toEqual({ count: 2, date: '2027-03-05' });
});
