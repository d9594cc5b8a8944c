import { photoRoutes } from '@siteroll/core/contracts/photos';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { buildRecordLink } from '@siteroll/core/sites/deepLinks';
import { createHash } from 'node:crypto';
import { uploadScene } from '../../dev/demo/uploadScene';
import { getStrokeWidth } from '../../src/services/markup/strokePath';
import { markupColors } from '../../src/theme/colors';
import { createPhotoClient } from '../helpers/photoClient';
import {
  createCameraJpeg,
  getCornerColors,
  UPRIGHT_CORNERS,
} from '../helpers/testImages';
import {
  getButton,
  openApp,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { getCenter, pinchTouch } from './helpers/device';
import { expect, test } from './helpers/fixtures';
import {
  createSolidJpeg,
  dragAcross,
  findColorBounds,
  getCanvas,
  PHOTO_SIZE,
  saveCopy,
  saveMarkedCopy,
  selectRadio,
  tapAt,
} from './helpers/markup';
import {
  getPhotoTiles,
  openPhotoLog,
  pickFromLibrary,
  waitForPhotos,
} from './helpers/photos';

async function openEditor(page, owner, site) {
  const client = createPhotoClient(owner, site);
  const original = await client.uploadPhoto(
    { unit: '4B' },
    await createSolidJpeg(),
  );
  await openPhotoLog(page, owner);
  await getPhotoTiles(page).click();
  await pressButton(page, 'Mark up');
  return { client, original, canvas: getCanvas(page) };
}

async function downloadCopy(client) {
  const copy = (await waitForPhotos(client, 2)).find(photo => photo.isMarkup);
  return { copy, bytes: await client.downloadImage(copy) };
}

async function enterLabel(page, fraction, text) {
  await selectRadio(page, 'Text');
  await tapAt(getCanvas(page), fraction);
  await page.getByLabel('Text on the photo', { exact: true }).fill(text);
}

/** Matches the bounds of a stroke between two corners, to 0.5% of the photo's size. */
function matchStrokeBounds([left, top], [right, bottom]) {
  const marginX = getStrokeWidth(PHOTO_SIZE) / 2 / PHOTO_SIZE.width;
  const marginY = getStrokeWidth(PHOTO_SIZE) / 2 / PHOTO_SIZE.height;
  return {
    left: expect.closeTo(left - marginX),
    top: expect.closeTo(top - marginY),
    right: expect.closeTo(right + marginX),
    bottom: expect.closeTo(bottom + marginY),
  };
}

test('acceptance 4: markup is saved as a full-size copy and the original is unchanged', async ({
  page,
  owner,
  site,
}) => {
  const { client, original, canvas } = await openEditor(page, owner, site);
  await dragAcross(canvas, [0.1, 0.1], [0.3, 0.4], [0.4, 0.2]);
  await selectRadio(page, 'Circle');
  await selectRadio(page, 'Blue');
  await dragAcross(canvas, [0.5, 0.5], [0.9, 0.8]);
  await selectRadio(page, 'Arrow');
  await selectRadio(page, 'Yellow');
  await dragAcross(canvas, [0.1, 0.9], [0.4, 0.55]);
  await saveCopy(page);
  await pressButton(page, 'Back');

  await expect(getPhotoTiles(page)).toHaveCount(2);
  const { copy, bytes } = await downloadCopy(client);
  expect(copy).toMatchObject({
    ...PHOTO_SIZE,
    originalId: original.id,
    unit: '4B',
  });
  expect(await findColorBounds(bytes, markupColors.red)).toEqual(
    matchStrokeBounds([0.1, 0.1], [0.4, 0.4]),
  );
  expect(await findColorBounds(bytes, markupColors.blue)).toEqual(
    matchStrokeBounds([0.5, 0.5], [0.9, 0.8]),
  );
  expect(await findColorBounds(bytes, markupColors.yellow)).toEqual(
    matchStrokeBounds([0.1, 0.55], [0.4, 0.9]),
  );
  const originalBytes = await client.downloadImage(original);
  expect(createHash('sha256').update(originalBytes).digest('hex')).toBe(
    original.sha256,
  );
  expect(await client.callRoute(photoRoutes.get, original)).toEqual(original);
});

test('a dragged label is saved where it was dropped', async ({
  page,
  owner,
  site,
}) => {
  const { client, canvas } = await openEditor(page, owner, site);
  await enterLabel(page, [0.3, 0.3], 'Damp to touch');
  await pressButton(page, 'Done');
  await dragAcross(canvas, [0.3, 0.3], [0.6, 0.8]);
  await saveCopy(page);

  const { bytes } = await downloadCopy(client);
  const background = await findColorBounds(bytes, markupColors.red);
  const glyphs = await findColorBounds(bytes, markupColors.white);
  expect((background.left + background.right) / 2).toBeCloseTo(0.6);
  expect((background.top + background.bottom) / 2).toBeCloseTo(0.8);
  expect(glyphs.left).toBeGreaterThan(background.left);
  expect(glyphs.right).toBeLessThan(background.right);
});

test('a tapped label can be removed', async ({ page, owner, site }) => {
  const { canvas } = await openEditor(page, owner, site);
  await enterLabel(page, [0.5, 0.5], 'Crack');
  await pressButton(page, 'Done');
  await tapAt(canvas, [0.5, 0.5]);
  await pressButton(page, 'Remove');

  await expect(canvas).toHaveAccessibleName('Photo with 0 marks');
});

test('the copy has redone marks and lacks undone ones', async ({
  page,
  owner,
  site,
}) => {
  const { client, canvas } = await openEditor(page, owner, site);
  await tapAt(canvas, [0.2, 0.2]);
  await selectRadio(page, 'Green');
  await dragAcross(canvas, [0.5, 0.5], [0.8, 0.8]);
  await pressButton(page, 'Undo');
  await pressButton(page, 'Undo');
  await expect(getButton(page, 'Save copy')).toBeDisabled();
  await pressButton(page, 'Redo');
  await saveCopy(page);

  const { bytes } = await downloadCopy(client);
  expect(await findColorBounds(bytes, markupColors.red)).toEqual(
    matchStrokeBounds([0.2, 0.2], [0.2, 0.2]),
  );
  expect(await findColorBounds(bytes, markupColors.green)).toBeNull();
});

test('leaving the editor asks before it discards marks', async ({
  page,
  owner,
  site,
}) => {
  await uploadScene(owner, site, 'livingRoom', { extent: 1 });
  await openPhotoLog(page, owner);
  await getPhotoTiles(page).click();
  await pressButton(page, 'Mark up');
  await selectRadio(page, 'Circle');
  await dragAcross(getCanvas(page), [0.17, 0.06], [0.58, 0.51]);
  await selectRadio(page, 'Arrow');
  await dragAcross(getCanvas(page), [0.76, 0.68], [0.56, 0.46]);
  await enterLabel(page, [0.95, 0.78], 'Damp to touch, paint is peeling');
  await saveScreenshots(page, 'markup-text');
  await pressButton(page, 'Done');
  await saveScreenshots(page, 'markup');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep editing');
  await expect(getCanvas(page)).toHaveAccessibleName('Photo with 3 marks');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Back');
  await expect(getPhotoTiles(page)).toHaveCount(1);
});

test('an unsent photo is marked up offline, and both photos arrive linked', async ({
  page,
  owner,
  site,
}) => {
  await openPhotoLog(page, owner);
  await pickFromLibrary(page, { 'wall.jpg': await createSolidJpeg() });
  await setOffline(page, true);
  await pressButton(page, 'Upload 1 photo');
  await getPhotoTiles(page).click();
  await saveMarkedCopy(page);
  await setOffline(page, false);

  const photos = await waitForPhotos(createPhotoClient(owner, site), 2);
  const original = photos.find(photo => !photo.isMarkup);
  expect(photos.find(photo => photo.isMarkup).originalId).toBe(original.id);
});

test('the editor reports a full image that is not on the phone', async ({
  page,
  owner,
  site,
}) => {
  await page.route('**/photos/*/image', route => route.abort());
  await openEditor(page, owner, site);

  await expect(
    page.getByText('The full-size photo isn’t on this phone'),
  ).toBeVisible();
  await saveScreenshots(page, 'markup-unavailable');
});

test('a member with Tasks but no Photo log marks up the photo of a task', async ({
  page,
  server,
  owner,
  site,
}) => {
  const client = createPhotoClient(owner, site);
  const original = await client.uploadPhoto();
  const task = await owner.callRoute(taskRoutes.create, {
    params: { siteId: site.id },
    body: { title: 'Damp patch', photoIds: [original.id] },
  });
  const member = await server.createMember(site, { modules: ['tasks'] });
  await openApp(
    page,
    member,
    buildRecordLink(site.id, { type: 'task', id: task.id }),
  );
  await pressButton(page, 'Photo 1');
  await saveMarkedCopy(page);

  const { copy } = await downloadCopy(client);
  const { markupIdsByPhotoId } = await member.callRoute(taskRoutes.get, {
    params: { siteId: site.id, taskId: task.id },
  });
  expect(markupIdsByPhotoId).toEqual({ [original.id]: copy.id });
});

test('copies of photos with EXIF orientations 1 to 8 are upright and unmirrored', async ({
  page,
  owner,
  site,
}) => {
  const client = createPhotoClient(owner, site);
  for (let orientation = 1; orientation <= 8; orientation++) {
    await client.uploadPhoto(
      { caption: `Orientation ${orientation}` },
      await createCameraJpeg({ orientation }),
    );
  }
  await openPhotoLog(page, owner);
  for (let orientation = 1; orientation <= 8; orientation++) {
    await pressButton(page, new RegExp(`Orientation ${orientation}`));
    await saveMarkedCopy(page);
    await pressButton(page, 'Back');
  }

  const copies = (await waitForPhotos(client, 16)).filter(
    photo => photo.isMarkup,
  );
  const cornerColors = await Promise.all(
    copies.map(async copy => getCornerColors(await client.downloadImage(copy))),
  );
  expect(cornerColors).toEqual(Array(8).fill(UPRIGHT_CORNERS));
});

test('a pinch zooms the photo and leaves no mark', async ({
  page,
  owner,
  site,
}) => {
  const { canvas } = await openEditor(page, owner, site);
  const center = await getCenter(canvas);
  const { width } = await canvas.boundingBox();
  await pinchTouch(page, center, 60, 240);
  await expect
    .poll(async () => (await canvas.boundingBox()).width)
    .toBeGreaterThan(1.5 * width);
  await expect(canvas).toHaveAccessibleName('Photo with 0 marks');
});

test('a stroke on the zoomed photo is saved under the finger', async ({
  page,
  owner,
  site,
}) => {
  const { client, canvas } = await openEditor(page, owner, site);
  await pressButton(page, 'Zoom in');
  await dragAcross(canvas, [0.4, 0.45], [0.6, 0.45]);
  await saveScreenshots(page, 'markup-zoomed');
  await saveCopy(page);
  const bounds = await findColorBounds(
    (await downloadCopy(client)).bytes,
    markupColors.red,
  );
  expect(bounds).toMatchObject({
    left: expect.closeTo(0.4, 1.5),
    right: expect.closeTo(0.6, 1.5),
    top: expect.closeTo(0.45, 1.5),
  });
});
