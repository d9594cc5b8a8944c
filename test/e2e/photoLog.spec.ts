import { randomUUID } from 'node:crypto';
import { uploadScene } from '../../dev/demo/uploadScene';
import { photos } from '../../server/src/db/schema/photos';
import { matchSiteRecord } from '../../server/src/db/siteRecords';
import { createPhotoClient } from '../helpers/photoClient';
import {
  getButton,
  getVisibleText,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { readShareSheet } from './helpers/device';
import { expect, test } from './helpers/fixtures';
import { getPhotoTiles, openPhotoLog } from './helpers/photos';
import { restartApp } from './helpers/restart';

test.describe('with photos of two units', () => {
  test.beforeEach(async ({ page, owner, site }) => {
    const visit = { width: 640, unit: '4B', batchId: randomUUID() };
    await Promise.all([
      uploadScene(owner, site, 'livingRoom', {
        ...visit,
        extent: 1,
        caption: 'Damp patch',
        takenAt: '2026-03-10T15:02:00Z',
      }),
      uploadScene(owner, site, 'kitchen', {
        ...visit,
        caption: 'Kitchen',
        takenAt: '2026-03-10T15:01:00Z',
      }),
      uploadScene(owner, site, 'bathroom', {
        ...visit,
        caption: 'Basin',
        takenAt: '2026-03-10T15:00:00Z',
      }),
      uploadScene(owner, site, 'bedroom', {
        width: 640,
        unit: '2A',
        caption: 'Bedroom',
        takenAt: '2026-01-31T23:00:00-05:00',
      }),
    ]);
    await openPhotoLog(page, owner);
    await expect(getPhotoTiles(page)).toHaveCount(4);
  });

  test('the log groups photos by day and unit, with their uploader', async ({
    page,
  }) => {
    await expect(page.getByTestId('photo-grid')).toHaveText(
      /Tue, Mar 10.*Unit 4B.*Jordan Lee · uploaded.*Sat, Jan 31.*Unit 2A.*Jordan Lee · uploaded/,
    );
    await saveScreenshots(page, 'photo-log');
  });

  test('a unit chip filters the log', async ({ page }) => {
    await page.getByRole('radio', { name: '2A' }).click();

    await expect(getPhotoTiles(page)).toHaveCount(1);
    await expect(getButton(page, 'Bedroom')).toBeVisible();
  });

  test('jumping to a month starts the log at its last day', async ({
    page,
  }) => {
    await pressButton(page, 'More');
    await saveScreenshots(page, 'photo-log-menu');
    await pressButton(page, 'Jump to a month');
    await saveScreenshots(page, 'photo-log-months');
    await page.getByRole('radio', { name: 'January 2026' }).click();

    await expect(getPhotoTiles(page)).toHaveCount(1);
    await saveScreenshots(page, 'photo-log-month');
  });

  test('offline: the months of the cached log can be jumped to', async ({
    page,
  }) => {
    await setOffline(page, true);
    await pressButton(page, 'More');
    await pressButton(page, 'Jump to a month');
    await page.getByRole('radio', { name: 'January 2026' }).click();

    await expect(getPhotoTiles(page)).toHaveCount(1);
  });

  test('a past upload opens the photos of its batch', async ({ page }) => {
    await pressButton(page, 'More');
    await pressButton(page, 'Past uploads');
    await saveScreenshots(page, 'photo-batches');
    await pressButton(page, /3 photos/);

    await expect(getPhotoTiles(page)).toHaveCount(3);
    await saveScreenshots(page, 'photo-batch');
  });

  test('selected photos are shared as files named by date and unit', async ({
    page,
  }) => {
    await pressButton(page, 'Select');
    await page.getByRole('checkbox', { name: 'Damp patch' }).click();
    await page.getByRole('checkbox', { name: 'Bedroom' }).click();
    await saveScreenshots(page, 'photo-log-selection');
    await pressButton(page, 'Share');

    const { files } = await readShareSheet(page);
    expect(files.map(file => file.name)).toEqual([
      '2026-03-10 (1) Unit 4B.jpg',
      '2026-01-31 (2) Unit 2A.jpg',
    ]);
  });

  test('a selected group moves to another unit', async ({
    page,
    owner,
    site,
  }) => {
    await pressButton(page, 'Select');
    await getButton(page, 'Select all').first().click();
    await pressButton(page, 'Set unit');
    await page.getByRole('radio', { name: 'Unit 1C' }).click();

    await expect
      .poll(() => createPhotoClient(owner, site).listPhotos({ unit: '1C' }))
      .toHaveLength(3);
  });

  test('selected photos open in Tasks from photos', async ({ page }) => {
    await pressButton(page, 'Select');
    await page.getByRole('checkbox', { name: 'Basin' }).click();
    await pressButton(page, 'Draft tasks');

    await expect(
      page.getByRole('heading', { name: 'Tasks from photos' }),
    ).toBeVisible();
  });

  test('thumbnails that were seen open offline after a restart', async ({
    page,
  }) => {
    const loadedImages = getPhotoTiles(page).locator('img[src^="blob:"]');
    await expect(loadedImages).toHaveCount(4);
    await setOffline(page, true);
    await restartApp(page);
    await openTile(page, 'photos');

    await expect(loadedImages).toHaveCount(4);
  });
});

test('one of 2,000 units is found by search', async ({
  page,
  server,
  owner,
}) => {
  const site = await server.createSite(owner, {
    units: Array.from({ length: 2000 }, (_item, index) => String(index + 1)),
  });
  await createPhotoClient(owner, site).uploadPhoto();
  await openPhotoLog(page, owner);
  await pressButton(page, 'Find a unit');
  await page.getByRole('searchbox').fill('1999');
  await page.getByRole('radio', { name: 'Unit 1999' }).click();

  await expect(
    page.getByRole('radio', { name: '1999', exact: true }),
  ).toBeChecked();
  await expect(getVisibleText(page, 'No photos here')).toBeVisible();
  await saveScreenshots(page, 'photo-log-many-units');
});

test('scrolling loads further pages and keeps few tiles mounted', async ({
  page,
  server,
  owner,
  site,
}) => {
  const { db } = server.services;
  const { id } = await createPhotoClient(owner, site).uploadPhoto({
    caption: 'Oldest',
    takenAt: '2020-01-01T12:00:00Z',
  });
  const [row] = await db
    .select()
    .from(photos)
    .where(matchSiteRecord(photos, site.id, id));
  await db.insert(photos).values(
    Array.from({ length: 300 }, (_item, index) => ({
      ...row,
      id: randomUUID(),
      caption: '',
      takenAt: new Date(Date.UTC(2026, 0, 1, index)).toISOString(),
    })),
  );
  await openPhotoLog(page, owner);
  await getPhotoTiles(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getButton(page, 'Oldest')).toBeVisible({ timeout: 200 });
  }).toPass();
  expect(await getPhotoTiles(page).count()).toBeLessThan(80);
});

test('a tile shows a blurred preview while its thumbnail is missing', async ({
  page,
  owner,
  site,
}) => {
  await createPhotoClient(owner, site).uploadPhoto();
  await page.route('**/thumbnail', route => route.abort());
  await openPhotoLog(page, owner);

  await expect(getPhotoTiles(page).locator('img')).toHaveAttribute(
    'src',
    /^data:image\/png/,
  );
});

test('a lapsed site offers no way to add photos', async ({
  page,
  server,
  owner,
  site,
}) => {
  await createPhotoClient(owner, site).uploadPhoto();
  await server.expireTrial(site);
  await openPhotoLog(page, owner);

  await expect(getPhotoTiles(page)).toHaveCount(1);
  await expect(getButton(page, 'Take photos')).toBeHidden();
});
