import { uploadScene } from '../../dev/demo/uploadScene';
import { createPhotoClient } from '../helpers/photoClient';
import {
  getButton,
  getVisibleText,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { readShareSheet } from './helpers/device';
import { expect, test } from './helpers/fixtures';
import {
  createSolidJpeg,
  dragAcross,
  findColorBounds,
  selectRadio,
  tapAt,
} from './helpers/markup';
import { getPhotoTiles, openPhotoLog, waitForPhotos } from './helpers/photos';

const BEFORE_COLOR = '#ff0000';
const visits = [
  { takenAt: '2025-10-02T15:00:00Z', caption: 'Move-in' },
  { takenAt: '2025-11-09T15:00:00Z', caption: 'First report' },
  { takenAt: '2025-12-01T15:00:00Z', caption: 'After the storm' },
  { takenAt: '2026-01-07T15:00:00Z', caption: 'Move-out' },
].map(visit => ({ ...visit, unit: '4B' }));

function uploadVisits(owner, site) {
  const client = createPhotoClient(owner, site);
  return Promise.all(visits.map(visit => client.uploadPhoto(visit)));
}

async function openCompare(page, owner) {
  await openPhotoLog(page, owner);
  await getPhotoTiles(page).first().click();
  await pressButton(page, 'Compare');
}

function selectVisit(page, caption) {
  return page.getByRole('checkbox', { name: caption }).click();
}

async function openSolidPair(page, owner, site) {
  const client = createPhotoClient(owner, site);
  await client.uploadPhoto(visits[0], await createSolidJpeg(BEFORE_COLOR));
  await client.uploadPhoto(visits[3], await createSolidJpeg('blue'));
  await openCompare(page, owner);
  return page.getByRole('slider');
}

/** The fraction of the slider's width in which the earlier photo is visible. */
async function measureBeforeFraction(slider) {
  return (
    (await findColorBounds(await slider.screenshot(), BEFORE_COLOR))?.right ?? 0
  );
}

function turnPhoneCounterClockwise(page) {
  return page.evaluate(() =>
    window.dispatchEvent(
      new DeviceMotionEvent('devicemotion', {
        accelerationIncludingGravity: { x: 9.8, y: 0, z: 0 },
      }),
    ),
  );
}

test('dragging the slider reveals the earlier photo up to the finger', async ({
  page,
  owner,
  site,
}) => {
  const slider = await openSolidPair(page, owner, site);
  await expect.poll(() => measureBeforeFraction(slider)).toBeCloseTo(0.5, 1);
  await dragAcross(slider, [0.5, 0.5], [0.8, 0.5]);

  await expect(slider).toHaveAttribute('aria-valuenow', '80');
  await expect.poll(() => measureBeforeFraction(slider)).toBeCloseTo(0.8, 1);
});

test('a tap moves the slider', async ({ page, owner, site }) => {
  const slider = await openSolidPair(page, owner, site);
  await tapAt(slider, [0.2, 0.7]);

  await expect.poll(() => measureBeforeFraction(slider)).toBeCloseTo(0.2, 1);
});

test('any two photos of the timeline can be compared', async ({
  page,
  owner,
  site,
}) => {
  for (const [index, visit] of visits.entries()) {
    await uploadScene(owner, site, 'livingRoom', {
      ...visit,
      extent: index / 3,
      width: 640,
    });
  }
  await createPhotoClient(owner, site).uploadPhoto({
    ...visits[1],
    unit: '2A',
  });
  await openCompare(page, owner);
  await expect(page.getByRole('checkbox')).toHaveCount(4);
  await expect(getVisibleText(page, '37 days apart')).toBeVisible();
  await selectVisit(page, 'Move-in');
  await expect(getVisibleText(page, '97 days apart')).toBeVisible();
  await saveScreenshots(page, 'compare');
  await selectRadio(page, 'After');
  await selectVisit(page, 'First report');
  await selectRadio(page, 'Side by side');

  await expect(getVisibleText(page, '38 days apart')).toBeVisible();
  await expect(getButton(page, 'Oct 2, 2025 · Move-in')).toBeVisible();
  await expect(getButton(page, 'Nov 9, 2025 · First report')).toBeVisible();
  await saveScreenshots(page, 'compare-side-by-side');
});

test('a retake is filed under the unit and paired with the earlier photo', async ({
  page,
  owner,
  site,
}) => {
  const earlierPhoto = await uploadScene(owner, site, 'livingRoom', {
    ...visits[0],
    width: 640,
  });
  await openCompare(page, owner);
  await expect(page.getByText('Nothing to compare with yet')).toBeVisible();
  await saveScreenshots(page, 'compare-single');
  await pressButton(page, 'Retake from this angle');
  await expect(getButton(page, 'Hide the earlier photo')).toBeVisible();
  await saveScreenshots(page, 'compare-retake');
  await pressButton(page, 'Take photo');

  await expect(
    page.getByRole('slider', { name: 'between Oct 2, 2025 and' }),
  ).toBeVisible();
  await saveScreenshots(page, 'compare-retaken');
  const [retake] = await waitForPhotos(createPhotoClient(owner, site), 2);
  expect(retake).toMatchObject({
    unit: '4B',
    retakeOfId: earlierPhoto.id,
    hasCaptureTime: true,
  });
});

test('a landscape photo fills the viewfinder, upright, once the phone is turned', async ({
  page,
  owner,
  site,
}) => {
  await createPhotoClient(owner, site).uploadPhoto(visits[0]);
  await openCompare(page, owner);
  await pressButton(page, 'Retake from this angle');
  await expect(getVisibleText(page, /^Turn the phone/)).toBeVisible();
  await turnPhoneCounterClockwise(page);
  await expect(getVisibleText(page, /^Line up/)).toBeVisible();
  await saveScreenshots(page, 'compare-retake-turned');

  // Over a black picture, the photo's red top left quadrant shows at 40% brightness.
  const captureViewfinder = () =>
    page
      .locator('video')
      .screenshot({ style: 'video { filter: brightness(0); }' });
  await expect
    .poll(async () => findColorBounds(await captureViewfinder(), '#660000'))
    .toEqual({
      left: expect.closeTo(0.5, 1),
      top: expect.closeTo(0, 1),
      right: expect.closeTo(1, 1),
      bottom: expect.closeTo(0.5, 1),
    });
});

test('photos of the same day are labelled with their times', async ({
  page,
  owner,
  site,
}) => {
  const client = createPhotoClient(owner, site);
  await client.uploadPhoto({ takenAt: '2025-10-02T13:00:00Z' });
  await client.uploadPhoto({ takenAt: '2025-10-02T19:30:00Z' });
  await openCompare(page, owner);

  await expect(page.getByRole('slider')).toHaveAccessibleName(
    'Divider between 9:00 AM and 3:30 PM',
  );
});

test('the compared photos are shared in date order', async ({
  page,
  owner,
  site,
}) => {
  await uploadVisits(owner, site);
  await openCompare(page, owner);
  await expect(page.getByRole('slider')).toBeVisible();
  await pressButton(page, 'Share');
  await saveScreenshots(page, 'compare-share');
  await pressButton(page, /^Both photos/);

  const { files } = await readShareSheet(page);
  expect(files.map(file => file.name)).toEqual([
    '2025-12-01 (1) Unit 4B.jpg',
    '2026-01-07 (2) Unit 4B.jpg',
  ]);
});

test('the timeline opens offline from the cached log', async ({
  page,
  owner,
  site,
}) => {
  await uploadVisits(owner, site);
  await openPhotoLog(page, owner);
  await getPhotoTiles(page).first().click();
  await setOffline(page, true);
  await pressButton(page, 'Compare');

  await expect(page.getByRole('checkbox')).toHaveCount(4);
  await expect(page.getByRole('slider')).toBeVisible();
});

test('a lapsed site compares photos but offers no retake', async ({
  page,
  server,
  owner,
  site,
}) => {
  await uploadVisits(owner, site);
  await server.expireTrial(site);
  await openCompare(page, owner);

  await expect(page.getByRole('slider')).toBeVisible();
  await expect(getButton(page, 'Retake from this angle')).toBeHidden();
});
