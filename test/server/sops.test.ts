import { photoRoutes } from '@siteroll/core/contracts/photos';
import { sopRoutes } from '@siteroll/core/contracts/sops';
import { createPhotoClient } from '../helpers/photoClient';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';

const fixture = setUpSiteFixture('2027-03-01T15:00:00Z');
const title = 'Unit turnover';

function createSop(steps) {
  return fixture.ownerClient.callRoute(sopRoutes.create, {
    body: { title, steps },
  });
}

function updateSop(record, body) {
  return fixture.ownerClient.callRoute(sopRoutes.update, { record, body });
}

function uploadPhoto(module) {
  return createPhotoClient(fixture.owner, fixture.site).uploadPhoto({ module });
}

function getImageStatus(photo, user = fixture.owner) {
  return createPhotoClient(user, fixture.site).getStatus(
    photoRoutes.getImage,
    photo,
  );
}

async function createSopWithPhoto() {
  const photo = await uploadPhoto('sops');
  const sop = await createSop([
    { text: 'Clean', photoId: photo.id },
    { text: 'Paint' },
    { text: 'Lock up' },
  ]);
  return { sop, photo };
}

test('reordered steps keep their ids and photos', async () => {
  const { sop } = await createSopWithPhoto();
  const steps = [...sop.steps].reverse();
  expect((await updateSop(sop, { steps })).steps).toEqual(steps);
});

test('renaming an SOP keeps its steps', async () => {
  const { sop } = await createSopWithPhoto();
  expect(await updateSop(sop, { title: 'Move-out' })).toMatchObject({
    title: 'Move-out',
    steps: sop.steps,
  });
});

test('each listed SOP has only its own steps', async () => {
  const sops = await Promise.all(
    ['Clean', 'Paint', 'Lock up'].map(text => createSop([{ text }])),
  );
  const items = await fixture.memberClient.listAllItems(sopRoutes.list);
  expect(items).toEqual(expect.arrayContaining(sops));
  expect(items.map(sop => sop.steps.length)).toEqual([1, 1, 1]);
});

test('an SOP names the markup copy of a step photo', async () => {
  const { sop, photo } = await createSopWithPhoto();
  const copy = await createPhotoClient(fixture.owner, fixture.site).uploadPhoto(
    { module: 'sops', originalId: photo.id },
  );
  const { markupIdsByPhotoId } = await fixture.memberClient.callRoute(
    sopRoutes.get,
    { record: sop },
  );
  expect(markupIdsByPhotoId).toEqual({ [photo.id]: copy.id });
});

test('removing a step deletes its photo', async () => {
  const { sop, photo } = await createSopWithPhoto();
  await updateSop(sop, { steps: sop.steps.slice(1) });
  expect(await getImageStatus(photo)).toBe(404);
});

test('deleting an SOP deletes the files of its photos', async () => {
  const { sop } = await createSopWithPhoto();
  await fixture.ownerClient.callRoute(sopRoutes.delete, { record: sop });
  expect(await fixture.listFileKeys()).toEqual([]);
});

test('deleting an SOP keeps a photo that another SOP uses', async () => {
  const { sop, photo } = await createSopWithPhoto();
  await createSop(sop.steps);
  await fixture.ownerClient.callRoute(sopRoutes.delete, { record: sop });
  expect(await getImageStatus(photo)).toBe(200);
});

test('deleting a photo keeps its step', async () => {
  const { sop, photo } = await createSopWithPhoto();
  await fixture.ownerClient.callRoute(photoRoutes.delete, { record: photo });
  const { steps } = await fixture.ownerClient.callRoute(sopRoutes.get, {
    record: sop,
  });
  expect(steps[0]).toMatchObject({ text: 'Clean', photoId: null });
});

test.each([
  ['sops', 200],
  ['photos', 404],
])(
  'a step photo answers a member with only %s with %i',
  async (module, expectedStatus) => {
    const { photo } = await createSopWithPhoto();
    const member = await fixture.server.createMember(fixture.site, {
      modules: [module],
    });
    expect(await getImageStatus(photo, member)).toBe(expectedStatus);
  },
);

test('a log photo is rejected as a step photo', async () => {
  const photo = await uploadPhoto('photos');
  await expect(
    createSop([{ text: 'Clean', photoId: photo.id }]),
  ).rejects.toThrow(/returned 400/);
});

test('an SOP with no steps is rejected', async () => {
  await expect(createSop([])).rejects.toThrow(/Add at least one step/);
});

test('the tile counts SOPs, not steps', async () => {
  await createSopWithPhoto();
  expect(await fixture.memberClient.getTileCount('sops')).toBe(1);
});
