import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { createPhotoClient } from '../helpers/photoClient';
import {
  createCameraJpeg,
  createPlainJpeg,
  createQuadrantImage,
  getCornerColors,
  UPRIGHT_CORNERS,
} from '../helpers/testImages';
import {
  getButton,
  getVisibleText,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { readDeviceStorage } from './helpers/device';
import { expect, test } from './helpers/fixtures';
import {
  getPhotoTiles,
  openPhotoLog,
  pickFromLibrary,
  waitForPhotos,
} from './helpers/photos';
import { confirmRedaction } from './helpers/redaction';
import { delayStateWrites, restartApp } from './helpers/restart';

async function takeShots(page, shotCount) {
  await pressButton(page, 'Take photos');
  for (let number = 1; number <= shotCount; number++) {
    await pressButton(page, 'Take photo');
    await expect(getButton(page, `Photo ${number}`)).toBeVisible();
  }
}

async function startRedaction(page) {
  await pickFromLibrary(page, {
    'cheque.jpg': await readFile('test/fixtures/reading/payments/pay-08.jpg'),
  });
  await pressButton(page, 'Mark photo 1 as a payment photo');
  await pressButton(page, 'Cover numbers');
  await expect(
    page.getByRole('heading', { name: 'Cover numbers' }),
  ).toBeVisible();
}

test('camera shots upload as one batch with their unit and captions', async ({
  page,
  owner,
  site,
}) => {
  await openPhotoLog(page, owner);
  await expect(getVisibleText(page, 'No photos yet')).toBeVisible();
  await saveScreenshots(page, 'photo-log-empty');
  await takeShots(page, 3);
  await saveScreenshots(page, 'camera');
  await pressButton(page, 'Done');
  await pressButton(page, 'Unit: No unit');
  await page.getByRole('radio', { name: 'Unit 4B' }).click();
  await page.getByLabel('Caption for photo 2').fill('Cracked tile');
  await saveScreenshots(page, 'photo-upload');
  await pressButton(page, 'Remove photo 3');
  await pressButton(page, 'Upload 2 photos');

  await expect(getVisibleText(page, '2 photos added to the log')).toBeVisible();
  await expect(getPhotoTiles(page)).toHaveCount(2);
  const photos = await waitForPhotos(createPhotoClient(owner, site), 2);
  expect(photos).toMatchObject([
    { caption: 'Cracked tile', unit: '4B', hasCaptureTime: true },
    { caption: '', unit: '4B', batchId: photos[0].batchId },
  ]);
});

test('the owner of an event adds its first areas during an upload', async ({
  page,
  server,
  owner,
}) => {
  const site = await server.createSite(owner, { kind: 'event', units: [] });
  await openPhotoLog(page, owner);
  await pickFromLibrary(page, { 'stage.jpg': await createPlainJpeg() });
  await pressButton(page, /^Add areas/);
  await page.getByLabel('Areas to add').fill('Main stage');
  await pressButton(page, 'Save');
  await pressButton(page, 'Area: No area');
  await page.getByRole('radio', { name: 'Main stage' }).click();
  await pressButton(page, 'Upload 1 photo');

  const photos = await waitForPhotos(createPhotoClient(owner, site), 1);
  expect(photos).toMatchObject([{ unit: 'Main stage' }]);
});

test('shots that the camera shows survive a kill before Upload', async ({
  page,
  owner,
  site,
}) => {
  await openPhotoLog(page, owner);
  await delayStateWrites(page);
  await takeShots(page, 2);
  await page.reload();
  await pressButton(page, /2 photos aren’t uploaded yet/);
  await pressButton(page, 'Upload 2 photos');

  await waitForPhotos(createPhotoClient(owner, site), 2);
});

test('a denied camera permission offers Settings', async ({
  page,
  context,
  server,
  owner,
}) => {
  await server.createSite(owner);
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openPhotoLog(page, owner);
  await pressButton(page, 'Take photos');

  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await saveScreenshots(page, 'camera-denied');
});

test('a photo added offline shows as Pending until it is sent', async ({
  page,
  owner,
  site,
}) => {
  await openPhotoLog(page, owner);
  await setOffline(page, true);
  await pickFromLibrary(page, { 'room.jpg': await createPlainJpeg() });
  await pressButton(page, 'Upload 1 photo');
  await expect(getPhotoTiles(page)).toHaveText(['Pending']);
  await saveScreenshots(page, 'photo-log-pending');
  await setOffline(page, false);

  await expect(getPhotoTiles(page)).toHaveText(['']);
  await waitForPhotos(createPhotoClient(owner, site), 1);
});

test('each invalid file is named with its cause, and the rest of the batch is kept', async ({
  page,
  owner,
  site,
}) => {
  await openPhotoLog(page, owner);
  await pickFromLibrary(page, {
    'notes.jpg': Buffer.from('lease notes'),
    'cut.jpg': (await createPlainJpeg()).subarray(0, -200),
    'heic.jpg': Buffer.from(
      '\0\0\0\x10ftypheic\0\0\0\0\0\0\0\x08mdat',
      'latin1',
    ),
    'png.jpg': await createQuadrantImage().png().toBuffer(),
  });

  const dialog = page.getByRole('dialog', { name: '3 photos weren’t added' });
  await expect(dialog).toContainText('notes.jpg: This file isn’t a photo.');
  await expect(dialog).toContainText(
    'cut.jpg: This photo is damaged or incomplete.',
  );
  await expect(dialog).toContainText(
    'heic.jpg: This device can’t open HEIC photos.',
  );
  await saveScreenshots(page, 'photo-pick-failures');
  await pressButton(dialog, 'Continue');
  await pressButton(page, 'Upload 1 photo');
  await waitForPhotos(createPhotoClient(owner, site), 1);
});

test('picking 51 photos keeps 50 and names the limit', async ({
  page,
  server,
  owner,
}) => {
  await server.createSite(owner);
  const jpeg = await createPlainJpeg();
  await openPhotoLog(page, owner);
  await pickFromLibrary(
    page,
    Object.fromEntries(
      Array.from({ length: 51 }, (_item, index) => [`${index}.jpg`, jpeg]),
    ),
  );

  await expect(page.getByRole('dialog')).toContainText(
    'You can add 50 photos here',
  );
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Upload 50 photos')).toBeVisible();
});

test('EXIF orientations 1 to 8 are stored upright and without GPS', async ({
  page,
  owner,
  site,
}) => {
  const client = createPhotoClient(owner, site);
  const files = {};
  for (let orientation = 1; orientation <= 8; orientation++) {
    files[`${orientation}.jpg`] = await createCameraJpeg({ orientation });
  }
  await openPhotoLog(page, owner);
  await pickFromLibrary(page, files);
  await pressButton(page, 'Upload 8 photos');

  for (const [index, photo] of (await waitForPhotos(client, 8)).entries()) {
    const image = await client.downloadImage(photo);
    expect(await getCornerColors(image)).toEqual(UPRIGHT_CORNERS);
    expect((await sharp(image).metadata()).exif).toBeUndefined();
    await expect
      .poll(async () =>
        getCornerColors(await getPhotoTiles(page).nth(index).screenshot()),
      )
      .toEqual(UPRIGHT_CORNERS);
  }
});

test.describe('at a site in UTC+8, in June', () => {
  test.beforeEach(async ({ page, server }) => {
    const now = new Date('2027-06-15T04:00:00Z');
    server.clock.setTime(now);
    await page.clock.setSystemTime(now);
    const owner = await server.createUser();
    await server.createSite(owner, { timeZone: 'Asia/Singapore' });
    await openPhotoLog(page, owner);
  });

  async function uploadPhotoTakenAt(page, originalTime) {
    await pickFromLibrary(page, {
      'room.jpg': await createCameraJpeg({ originalTime }),
    });
    await pressButton(page, 'Upload 1 photo');
  }

  test('EXIF 30 December 23:04 with no offset is grouped under 30 December', async ({
    page,
  }) => {
    await uploadPhotoTakenAt(page, '2026:12:30 23:04:00');

    await expect(
      page.getByRole('heading', { name: 'Wed, Dec 30, 2026' }),
    ).toBeVisible();
  });

  test('a March photo shows as taken in March and uploaded in June', async ({
    page,
  }) => {
    await uploadPhotoTakenAt(page, '2027:03:02 08:15:00');
    await getPhotoTiles(page).click();

    await expect(
      getVisibleText(page, 'Taken Tue, Mar 2, 2027, 8:15 AM'),
    ).toBeVisible();
    await expect(
      page.getByText(/^Uploaded Tue, Jun 15, 2027, .* by Jordan Lee$/),
    ).toBeVisible();
  });
});

test('a photo marked as a payment photo is uploaded redacted', async ({
  page,
  owner,
  site,
}) => {
  await openPhotoLog(page, owner);
  await startRedaction(page);
  await confirmRedaction(page);
  await expect(getVisibleText(page, 'Numbers covered')).toBeVisible();
  await pressButton(page, 'Upload 1 photo');

  expect(await waitForPhotos(createPhotoClient(owner, site), 1)).toMatchObject([
    { redacted: true },
  ]);
});

test('an unredacted payment photo does not survive a restart', async ({
  page,
  server,
  owner,
}) => {
  await server.createSite(owner);
  await openPhotoLog(page, owner);
  await startRedaction(page);
  await restartApp(page);
  await expect(page.getByTestId('tile-photos')).toBeVisible();

  await expect
    .poll(async () =>
      (await readDeviceStorage(page)).files.map(file => file.key),
    )
    .toEqual([]);
});
