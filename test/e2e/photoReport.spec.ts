import { limits } from '@siteroll/core/limits';
import { uploadScene } from '../../dev/demo/uploadScene';
import { extractJpegs, isBeside, parsePdf } from '../helpers/pdf';
import { createPhotoClient } from '../helpers/photoClient';
import {
  createCameraJpeg,
  createPlainJpeg,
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
import { pickDate, readShareSheet } from './helpers/device';
import { expect, test } from './helpers/fixtures';
import { selectRadio } from './helpers/markup';
import {
  getPhotoTiles,
  openPhotoLog,
  pickFromLibrary,
  waitForPhotos,
} from './helpers/photos';

async function openReport(page, user) {
  await openPhotoLog(page, user);
  await pressButton(page, 'More');
  await pressButton(page, 'Photo report');
}

async function sharePdf(page, buttonName = 'Share the PDF') {
  await pressButton(page, buttonName);
  const { files } = await readShareSheet(page);
  return { bytes: files[0].bytes, ...(await parsePdf(files[0].bytes)) };
}

async function openReportOfUnsentPhotos(page, user, photoCount) {
  const buffer = await createPlainJpeg();
  await openPhotoLog(page, user);
  await pickFromLibrary(
    page,
    Object.fromEntries(
      Array.from({ length: photoCount }, (_, index) => [
        `${index}.jpg`,
        buffer,
      ]),
    ),
  );
  await setOffline(page, true);
  await pressButton(page, new RegExp(`^Upload ${photoCount} photo`));
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Report');
}

test.describe('a unit with a move-in and a move-out visit', () => {
  let kitchenPhoto;

  test.beforeEach(async ({ page, server, owner, site }) => {
    const uploadRoom = (scene, fields) =>
      uploadScene(owner, site, scene, { unit: '4B', width: 640, ...fields });
    server.clock.setTime(new Date('2025-10-03T01:30:00Z'));
    const moveInPhoto = await uploadRoom('livingRoom', {
      caption: 'Wall is dry',
      takenAt: '2025-10-02T14:20:00Z',
    });
    kitchenPhoto = await uploadRoom('kitchen', {
      caption: 'Kitchen is clean',
      takenAt: '2025-10-02T14:25:00Z',
    });
    server.clock.setTime(new Date('2026-01-07T20:00:00Z'));
    const damage = {
      caption: 'Damp patch',
      extent: 1,
      takenAt: '2026-01-07T15:00:00Z',
    };
    const retake = await uploadRoom('livingRoom', {
      ...damage,
      retakeOfId: moveInPhoto.id,
    });
    await uploadRoom('livingRoom', { ...damage, originalId: retake.id });
    await uploadRoom('bathroom', { caption: 'Sent by the tenant' });
    await uploadRoom('bedroom', { caption: 'Next door', unit: '2A' });
    server.clock.resetTime();
    await openReport(page, owner);
    await pressButton(page, 'Unit: All units');
    await selectRadio(page, 'Unit 4B');
    await expect(page.getByRole('heading', { name: '5 photos' })).toBeVisible();
  });

  test('report: a photo is beside its caption, times, uploader and fingerprint', async ({
    page,
    owner,
  }) => {
    await saveScreenshots(page, 'photo-report');
    const pdf = await sharePdf(page);

    const { sha256 } = kitchenPhoto;
    expect(pdf.text).toContain(
      'Kitchen is clean Taken Thu, Oct 2, 2025, 10:25 AM Uploaded Thu, Oct 2, 2025, 9:30 PM ' +
        `Added by ${owner.displayName} Fingerprint ${sha256.slice(0, 32)} ${sha256.slice(32)}`,
    );
    expect(isBeside(pdf.images[2], pdf.findText('Kitchen is clean'))).toBe(
      true,
    );
  });

  test('report: a retake and its earlier photo are a before and after pair', async ({
    page,
  }) => {
    const pdf = await sharePdf(page);

    expect(pdf.text).toContain('Before and after 97 days apart');
    expect(isBeside(pdf.images[0], pdf.images[1])).toBe(true);
    expect(
      isBeside(pdf.findText('Wall is dry'), pdf.findText('Damp patch')),
    ).toBe(true);
  });

  test('report: the date range and the markup switch limit the photos', async ({
    page,
  }) => {
    await pickDate(getButton(page, /^From/), '2026-01-07');
    await page
      .getByRole('switch', { name: 'Include marked-up copies' })
      .click();
    const pdf = await sharePdf(page);

    expect(pdf.images).toHaveLength(2);
    expect(pdf.text).toMatch(/Damp patch.*Sent by the tenant/);
  });
});

test('report: HTML in a caption stays text', async ({ page, owner, site }) => {
  const caption = '<b>Crack</b> &amp; <img src=x> </section>';
  await createPhotoClient(owner, site).uploadPhoto({ caption });
  await openReport(page, owner);

  expect((await sharePdf(page)).text).toContain(caption);
});

test('report: emoji and other scripts are drawn between the words of a caption', async ({
  page,
  owner,
  site,
}) => {
  const caption = 'Leak 👨‍🔧 水漏れ تسرب upstairs';
  await createPhotoClient(owner, site).uploadPhoto({ caption });
  await openReport(page, owner);

  // The preview draws each word that its font lacks as an image.
  const { images, findText } = await sharePdf(page);
  const wordImages = images.filter(
    ({ left, right }) =>
      left >= findText('Leak').right && right <= findText('upstairs').left,
  );
  expect(wordImages).toHaveLength(3);
});

test('report: photos with EXIF orientations 1 to 8 are upright and unmirrored', async ({
  page,
  owner,
  site,
}) => {
  for (let orientation = 1; orientation <= 8; orientation++) {
    await createPhotoClient(owner, site).uploadPhoto(
      {},
      await createCameraJpeg({ orientation }),
    );
  }
  await openReport(page, owner);
  const jpegs = await extractJpegs((await sharePdf(page)).bytes);

  expect(await Promise.all(jpegs.map(getCornerColors))).toEqual(
    Array(8).fill(UPRIGHT_CORNERS),
  );
});

test('report: a photo that fails to load is named on the screen and in the PDF', async ({
  page,
  owner,
  site,
}) => {
  const client = createPhotoClient(owner, site);
  const failingPhoto = await client.uploadPhoto({ caption: 'Cracked tile' });
  await client.uploadPhoto({ caption: 'Hallway' });
  await page.route(`**/photos/${failingPhoto.id}/image`, route =>
    route.abort(),
  );
  await openReport(page, owner);
  await pressButton(page, 'Share the PDF');
  await expect(page.getByRole('alert')).toContainText(
    'Couldn’t get “Cracked tile”.',
  );
  await saveScreenshots(page, 'photo-report-failed');

  const pdf = await sharePdf(page, 'Share anyway');
  expect(pdf.text).toContain('Cracked tile This photo couldn’t be loaded');
  expect(pdf.images).toHaveLength(1);
});

test('report: Cancel stops the export', async ({ page, owner, site }) => {
  const client = createPhotoClient(owner, site);
  await client.uploadPhoto({ takenAt: '2026-01-01T12:00:00Z' });
  const stalledPhoto = await client.uploadPhoto();
  await page.route(`**/photos/${stalledPhoto.id}/image`, () => undefined);
  await openReport(page, owner);
  await pressButton(page, 'Share the PDF');
  await expect(getVisibleText(page, 'Getting photos: 1 of 2')).toBeVisible();
  await saveScreenshots(page, 'photo-report-progress');
  await pressButton(page, 'Cancel');

  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(getButton(page, 'Share the PDF')).toBeEnabled();
});

test('report: 40 unsent photos are exported offline, each beside its details', async ({
  page,
  owner,
  site: _site,
}) => {
  await openReportOfUnsentPhotos(page, owner, 40);
  const pdf = await sharePdf(page);

  const statusRuns = pdf.textRuns.filter(
    run => run.text === 'Not uploaded yet',
  );
  expect(
    pdf.images.map((image, index) => isBeside(image, statusRuns[index])),
  ).toEqual(Array(40).fill(true));
});

test('report: a photo that is uploaded after it was selected has its fingerprint', async ({
  page,
  owner,
  site,
}) => {
  await openReportOfUnsentPhotos(page, owner, 1);
  await pressButton(page, /^Offline · 1 change/);
  await setOffline(page, false);
  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
  await pressButton(page, 'Back');

  const [photo] = await waitForPhotos(createPhotoClient(owner, site), 1);
  expect((await sharePdf(page)).text).toContain(photo.sha256.slice(0, 32));
});

test('report: two compared photos are exported as a pair', async ({
  page,
  owner,
  site,
}) => {
  const client = createPhotoClient(owner, site);
  await client.uploadPhoto({ takenAt: '2026-01-01T15:00:00Z' });
  await client.uploadPhoto({ takenAt: '2026-01-11T15:00:00Z' });
  await openPhotoLog(page, owner);
  await getPhotoTiles(page).first().click();
  await pressButton(page, 'Compare');
  await expect(page.getByRole('slider')).toBeVisible();
  await pressButton(page, 'Share');
  await pressButton(page, /^Before and after PDF/);

  expect((await sharePdf(page)).text).toContain(
    'Before and after 10 days apart',
  );
});

test('report: a range with no photos cannot be exported', async ({
  page,
  owner,
  site,
}) => {
  await createPhotoClient(owner, site).uploadPhoto();
  await openReport(page, owner);
  await pickDate(getButton(page, /^To/), '2020-01-01');

  await expect(getVisibleText(page, 'No photos to report')).toBeVisible();
  await expect(getButton(page, 'Share the PDF')).toBeDisabled();
  await saveScreenshots(page, 'photo-report-empty');
});

test('report: a range over the limit is rejected with the limit', async ({
  page,
  owner,
  site,
}) => {
  const client = createPhotoClient(owner, site);
  const buffer = await createPlainJpeg();
  await Promise.all(
    Array.from({ length: limits.photosPerReport + 1 }, () =>
      client.uploadPhoto({}, buffer),
    ),
  );
  await openReport(page, owner);

  await expect(
    page.getByText('One report holds at most 100 photos'),
  ).toBeVisible();
  await expect(getButton(page, 'Share the PDF')).toBeDisabled();
  await saveScreenshots(page, 'photo-report-limit');
});
