import { photoRoutes } from '@siteroll/core/contracts/photos';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { readFile } from 'node:fs/promises';
import { uploadScene } from '../../dev/demo/uploadScene';
import { createPhotoClient } from '../helpers/photoClient';
import {
  getButton,
  getVisibleText,
  pressButton,
  saveScreenshots,
} from './helpers/app';
import { dragTouch, getCenter, pinchTouch } from './helpers/device';
import { expect, test as base } from './helpers/fixtures';
import { getPhotoTiles, openPhotoLog, waitForPhotos } from './helpers/photos';
import { confirmRedaction, OCR_TIMEOUT_MS } from './helpers/redaction';

const test = base.extend({
  client: ({ owner, site }, provideFixture) =>
    provideFixture(createPhotoClient(owner, site)),
  photo: async ({ owner, site }, provideFixture) =>
    provideFixture(
      await uploadScene(owner, site, 'livingRoom', {
        extent: 1,
        unit: '4B',
        caption: 'Damp patch',
        takenAt: '2026-03-10T15:00:00Z',
      }),
    ),
});

const getViewerImage = (page, name) =>
  page.getByRole('img', { name, exact: true });

async function openViewer(page, user, { caption }) {
  await openPhotoLog(page, user);
  await pressButton(page.getByTestId('photo-grid'), caption);
  return getCenter(getViewerImage(page, caption));
}

function getTransform(page) {
  return page.getByTestId('current-photo').evaluate(element => {
    const matrix = new DOMMatrix(getComputedStyle(element).transform);
    return { scale: matrix.a, x: matrix.e };
  });
}

const getScale = async page => (await getTransform(page)).scale;

test('a pinch zooms the photo', async ({ page, owner, photo }) => {
  const center = await openViewer(page, owner, photo);
  await pinchTouch(page, center, 60, 300);

  await expect.poll(() => getScale(page)).toBeGreaterThan(2);
  await saveScreenshots(page, 'photo-viewer-zoomed');
});

test('a double tap zooms the photo', async ({ page, owner, photo }) => {
  const { x, y } = await openViewer(page, owner, photo);
  await page.mouse.dblclick(x, y);

  await expect.poll(() => getScale(page)).toBe(2.5);
});

test('a drag pans a zoomed photo', async ({ page, owner, photo }) => {
  const center = await openViewer(page, owner, photo);
  await pressButton(page, 'Zoom in');
  await expect.poll(() => getScale(page)).toBe(2.5);
  await dragTouch(page, [center, { ...center, x: center.x - 150 }]);

  await expect.poll(async () => (await getTransform(page)).x).toBeLessThan(-80);
});

test('a swipe and the arrow buttons move between photos', async ({
  page,
  owner,
  client,
  photo,
}) => {
  await client.uploadPhoto({
    caption: 'Earlier',
    takenAt: '2026-03-01T15:00:00Z',
  });
  const { y } = await openViewer(page, owner, photo);
  await dragTouch(page, [
    { x: 330, y },
    { x: 60, y },
  ]);
  await expect(getViewerImage(page, 'Earlier')).toBeVisible();
  await expect.poll(() => getTransform(page)).toEqual({ scale: 1, x: 0 });

  await pressButton(page, 'Previous photo');
  await expect(getVisibleText(page, '1 of 2')).toBeVisible();
});

test.describe('a long caption', () => {
  test.beforeEach(async ({ page, owner, client }) => {
    const caption = 'The damp patch has spread. '.repeat(30).trim();
    await openViewer(page, owner, await client.uploadPhoto({ caption }));
  });

  test('leaves the upload time and Edit in view', async ({ page }) => {
    await expect(getVisibleText(page, /^Uploaded/)).toBeInViewport();
    await expect(getButton(page, 'Edit caption and unit')).toBeInViewport();
    await saveScreenshots(page, 'photo-viewer-long-caption');
  });

  test('expands on a tap', async ({ page }) => {
    await pressButton(page, /Show all$/);

    const { height } = await getButton(page, /Show less$/).boundingBox();
    expect(height).toBeGreaterThan(200);
  });
});

test('the caption and unit can be edited', async ({
  page,
  owner,
  client,
  photo,
}) => {
  await openViewer(page, owner, photo);
  await pressButton(page, 'Edit caption and unit');
  await page.getByLabel('Caption', { exact: true }).fill('Dry again');
  await pressButton(page, 'Unit: Unit 4B');
  await page.getByRole('radio', { name: 'Unit 2A' }).click();
  await saveScreenshots(page, 'photo-viewer-edit');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Unit 2A' })).toBeVisible();
  await expect
    .poll(() => client.listPhotos())
    .toMatchObject([{ caption: 'Dry again', unit: '2A' }]);
});

test('a photo links to its markup copy, which links back and to the task', async ({
  page,
  owner,
  client,
  photo,
}) => {
  await client.uploadPhoto({ originalId: photo.id, caption: 'Circled' });
  await client.callRoute(taskRoutes.create, null, {
    body: { title: 'Treat the wall', photoIds: [photo.id] },
  });
  await openViewer(page, owner, photo);
  await saveScreenshots(page, 'photo-viewer');
  await pressButton(page, 'Markup by Jordan Lee');

  await expect(getViewerImage(page, 'Circled')).toBeVisible();
  await expect(getButton(page, 'Original')).toBeVisible();
  await expect(getButton(page, 'Treat the wall')).toBeVisible();
});

test('Make a task offers the unit of the photo', async ({
  page,
  owner,
  photo,
}) => {
  await openViewer(page, owner, photo);
  await pressButton(page, 'Make a task');

  await expect(getButton(page, `Unit: ${photo.unit}`)).toBeVisible({
    timeout: OCR_TIMEOUT_MS,
  });
});

test('Make a task links the photo without copying it', async ({
  page,
  owner,
  client,
  photo,
}) => {
  await openViewer(page, owner, photo);
  await pressButton(page, 'Make a task');
  await getButton(page, /^Save/).click({ timeout: OCR_TIMEOUT_MS });

  await expect
    .poll(() => client.callRoute(photoRoutes.getRelations, photo))
    .toMatchObject({ records: [{ type: 'task' }] });
  expect(await client.listPhotos()).toHaveLength(1);
});

test('a photo with no capture time says that it is filed by upload time', async ({
  page,
  owner,
  client,
}) => {
  await openViewer(
    page,
    owner,
    await client.uploadPhoto({ caption: 'Undated' }),
  );

  await expect(page.getByText(/filed by upload time/)).toBeVisible();
});

test('the owner deletes a photo after confirming its name', async ({
  page,
  owner,
  client,
  photo,
}) => {
  await openViewer(page, owner, photo);
  await pressButton(page, 'More');
  await saveScreenshots(page, 'photo-viewer-menu');
  await pressButton(page, 'Delete');
  await pressButton(
    page.getByRole('dialog', { name: 'Delete “Damp patch”?' }),
    'Delete',
  );

  await expect(getVisibleText(page, 'No photos yet')).toBeVisible();
  await waitForPhotos(client, 0);
});

test('a member is not offered Delete or Cover numbers', async ({
  page,
  server,
  site,
  photo,
}) => {
  await openViewer(page, await server.createMember(site), photo);

  await expect(getButton(page, 'Mark up')).toBeVisible();
  await expect(getButton(page, 'More')).toBeHidden();
});

test('the owner replaces a stored photo with a redacted copy', async ({
  page,
  owner,
  client,
}) => {
  const cheque = await client.uploadPhoto(
    { caption: 'Rent' },
    await readFile('test/fixtures/reading/payments/pay-08.jpg'),
  );
  await openViewer(page, owner, cheque);
  await pressButton(page, 'More');
  await pressButton(page, /^Cover numbers/);
  await confirmRedaction(page);
  await pressButton(page, 'Replace');

  await expect(getVisibleText(page, 'Numbers covered')).toBeVisible();
  await expect
    .poll(() => client.getStatus(photoRoutes.getImage, cheque))
    .toBe(404);
  await pressButton(page, 'Back');
  await expect(getPhotoTiles(page)).toHaveCount(1);
});
