import { photoRoutes } from '@siteroll/core/contracts/photos';
import sharp from 'sharp';
import { uploadScene } from '../../dev/demo/uploadScene';
import { createLedgerClient } from '../helpers/ledgerClient';
import { isBeside, parsePdf } from '../helpers/pdf';
import { createPhotoClient } from '../helpers/photoClient';
import { getButton, pressButton, saveScreenshots } from './helpers/app';
import { pickFiles, readShareSheet } from './helpers/device';
import { expect } from './helpers/fixtures';
import { getMonthCell, openLedger, test, TODAY } from './helpers/ledger';
import { confirmRedaction } from './helpers/redaction';

test.describe('with partly paid months', () => {
  test.beforeEach(async ({ page, owner, site }) => {
    const uploadPhoto = async variant =>
      (
        await uploadScene(owner, site, 'paperRecord', {
          module: 'ledger',
          width: 640,
          variant,
        })
      ).id;
    const ledger = await createLedgerClient(owner, site, {
      unit: '2',
      openingBalance: '500',
      lateRule: { graceDays: 5, flatFee: '50' },
      oldRecordPhotoId: await uploadPhoto(0),
    });
    await ledger.settleMonths(['2026-03', '2026-04'], TODAY, true);
    await ledger.createPayment({
      month: '2026-05',
      amount: '600',
      date: '2026-05-03',
      photoId: await uploadPhoto(1),
    });
    await openLedger(page, owner);
    await pressButton(page, 'Send what they owe');
  });

  test('modules: the ledger statement is shared as text alone by default', async ({
    page,
  }) => {
    await expect(page.getByTestId('statement-total')).toHaveText('$2,000.00');
    await saveScreenshots(page, 'ledger-statement');
    await pressButton(page, 'Share');

    const { text, files } = await readShareSheet(page);
    expect(text).toMatch(
      /June 2026: \$1,050\.00 \(10 days late, \$50\.00 fee\)\n\nTotal owed: \$2,000\.00$/,
    );
    expect(files).toEqual([]);
  });

  test('modules: the ledger statement adds history, a PDF and only the selected photo', async ({
    page,
  }) => {
    for (const name of [/^Payment history/, /^PDF statement/, /^Photos/]) {
      await page.getByRole('switch', { name }).click();
    }
    await page.getByRole('checkbox', { name: /^Old records/ }).click();
    await saveScreenshots(page, 'ledger-statement-options');
    await pressButton(page, 'Share');

    const { text, files } = await readShareSheet(page);
    expect(text).toContain('Paid on May 3, 2026: $600.00 - May 2026');
    expect(files.map(file => file.name)).toEqual([
      'Statement for K. Osei.pdf',
      'Old records (1).jpg',
    ]);
    const pdf = await parsePdf(files[0].bytes);
    for (const expectedText of [
      '41 days late',
      '$450.00',
      '$2,000.00',
      'Marked paid on Jun 11, 2026',
      'Old records',
    ]) {
      expect(pdf.text).toContain(expectedText);
    }
    expect(
      pdf.images.filter(image => isBeside(image, pdf.findText('Old records'))),
    ).toHaveLength(1);
  });
});

test('modules: a ledger payment photo is redacted before upload and stays out of the log', async ({
  page,
  owner,
  site,
}) => {
  test.slow();
  const ledger = await createLedgerClient(owner, site);
  await openLedger(page, owner);
  await getMonthCell(page, 'March').click();
  await pressButton(page, 'Add payment');
  await pressButton(page, 'Add a photo');
  await pickFiles(
    getButton(page, 'Add from library'),
    'test/fixtures/reading/payments/pay-08.jpg',
  );
  await confirmRedaction(page);
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(
    getButton(page, 'Open photo: $1,000.00 payment').locator('img'),
  ).not.toHaveCount(0);
  await saveScreenshots(page, 'ledger-month-photo');
  await expect.poll(ledger.getTotal).toBe('3000.00');

  const photoClient = createPhotoClient(owner, site);
  const [{ photoId }] = (await ledger.getLedger()).payments;
  const photo = await photoClient.callRoute(photoRoutes.get, { id: photoId });
  const cardNumberPixels = await sharp(await photoClient.downloadImage(photo))
    .extract({ left: 850, top: 785, width: 30, height: 30 })
    .raw()
    .toBuffer();
  expect(Math.max(...cardNumberPixels)).toBeLessThan(10);
  expect(photo.redacted).toBe(true);
  expect(await photoClient.listPhotos()).toEqual([]);
});
