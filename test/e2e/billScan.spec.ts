import { billRoutes } from '@siteroll/core/contracts/bills';
import {
  containsPoint,
  convertBoundsToQuad,
  getBounds,
} from '@siteroll/core/ocr/geometry';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { createLogger } from '../../server/src/http/logging';
import { createOcrPool } from '../../server/src/services/ocr/ocrPool';
import billCases from '../fixtures/reading/bills/cases.json';
import {
  getButton,
  getVisibleText,
  openApp,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import {
  dragTouch,
  getCenter,
  pickFiles,
  pinchTouch,
  readDeviceStorage,
} from './helpers/device';
import { expect, test as baseTest } from './helpers/fixtures';
import {
  confirmRedaction,
  getRedactionCanvas,
  OCR_TIMEOUT_MS,
  waitForRedaction,
} from './helpers/redaction';

const test = baseTest.extend({
  /** Everything that the server logs, and each scan that it receives with the text found in it. */
  serverRecording: [
    async ({ server }, provideFixture) => {
      const recording = { logLines: [], scans: [] };
      const pool = createOcrPool();
      await server.restart({
        logger: createLogger('trace', {
          write: line => recording.logLines.push(line),
        }),
        textRecognizer: {
          ...pool,
          async recognizeImage(bytes, options) {
            const result = await pool.recognizeImage(bytes, options);
            if (options.priority === 'interactive') {
              recording.scans.push({
                bytes,
                text: result.lines.map(line => line.text).join('\n'),
              });
            }
            return result;
          },
        },
      });
      await provideFixture(recording);
      await server.restart();
    },
    { auto: true },
  ],
});

test.slow();

test.beforeEach(async ({ page, owner, site }) => {
  await openApp(page, owner);
  await openTile(page, 'bills');
  await expect(getVisibleText(page, site.name)).toBeVisible();
  await expect(getVisibleText(page, 'No bills yet')).toBeVisible();
});

async function startScan(page, file) {
  await pressButton(page, 'Scan bill');
  await pickFiles(getButton(page, 'Add from library'), file);
}

async function startBlankScan(page) {
  const buffer = await sharp({
    create: { width: 900, height: 300, channels: 3, background: 'silver' },
  })
    .jpeg()
    .toBuffer();
  await startScan(page, { name: 'blank.jpg', mimeType: 'image/jpeg', buffer });
  return waitForRedaction(page);
}

function waitForReviewForm(page) {
  return getButton(page, 'Save bill').waitFor({ timeout: OCR_TIMEOUT_MS });
}

async function getMaxBrightness(jpeg, quad) {
  const { data, info } = await sharp(jpeg)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { left, top, right, bottom } = getBounds(quad);
  let maxBrightness = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      if (containsPoint(quad, [x, y])) {
        maxBrightness = Math.max(maxBrightness, data[y * info.width + x]);
      }
    }
  }
  return maxBrightness;
}

async function dumpDatabase(server) {
  const { rows } = await server.services.db.$client.query(
    `select query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '') as content
     from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  return rows.map(row => row.content).join('\n');
}

function expectNoDeviceFiles(page) {
  return expect
    .poll(async () =>
      (await readDeviceStorage(page)).files.map(file => file.key),
    )
    .toEqual([]);
}

/** JPEG ringing lifts black slightly near the edge of a box. */
const MAX_BLACK_BRIGHTNESS = 32;

async function expectBlackCenter(locator) {
  const screenshot = await sharp(await locator.screenshot())
    .resize(100, 100, { fit: 'fill' })
    .jpeg()
    .toBuffer();
  const center = convertBoundsToQuad({
    left: 48,
    top: 48,
    right: 52,
    bottom: 52,
  });
  expect(await getMaxBrightness(screenshot, center)).toBeLessThan(
    MAX_BLACK_BRIGHTNESS,
  );
}

test('acceptance 9: a scanned bill keeps only the last four digits and no image', async ({
  serverRecording,
  page,
  server,
  owner,
  site,
}) => {
  const { file, expect: expected } = billCases[0];
  const accountNumber = expected.secrets[0].digits;
  expect(accountNumber).toHaveLength(12);
  const listStoredFiles = () =>
    readdir(server.storageDirectory, { recursive: true });
  const initialFiles = await listStoredFiles();
  const requests = [];
  page.on('request', request =>
    requests.push(
      JSON.stringify([request.url(), request.headers(), request.postData()]),
    ),
  );

  await startScan(page, `test/fixtures/reading/bills/${file}`);
  await waitForRedaction(page);
  await saveScreenshots(page, 'redaction-review');
  await confirmRedaction(page);
  await waitForReviewForm(page);
  await saveScreenshots(page, 'bill-review');
  await pressButton(page, /Check against the scan/);
  await saveScreenshots(page, 'bill-review-scan');
  await pressButton(page.getByRole('dialog', { name: 'Your scan' }), 'Close');
  await pressButton(page, 'Save bill');

  const { kind, payee, amount, dueDate, payUrl } = expected;
  await expect
    .poll(
      async () =>
        (
          await owner.callRoute(billRoutes.list, {
            params: { siteId: site.id },
          })
        ).items,
    )
    .toMatchObject([
      {
        kind,
        payee,
        amount,
        dueDate,
        payUrl,
        accountLast4: accountNumber.slice(-4),
      },
    ]);

  const [scan] = serverRecording.scans;
  for (const { quad } of expected.secrets) {
    expect(await getMaxBrightness(scan.bytes, quad)).toBeLessThan(
      MAX_BLACK_BRIGHTNESS,
    );
  }
  await expectNoDeviceFiles(page);
  expect(await listStoredFiles()).toEqual(initialFiles);

  const deviceValues = (await readDeviceStorage(page)).values.map(
    ({ key, bytes }) => `${key} ${bytes}`,
  );
  // The marker shows that each source was really captured.
  for (const [content, marker] of [
    [requests.join('\n'), payee],
    [scan.text, payee],
    [await dumpDatabase(server), payee],
    [serverRecording.logLines.join('\n'), billRoutes.scan.path],
    [deviceValues.join('\n'), site.id],
  ]) {
    expect(content).toContain(marker);
    expect(content.replace(/[ -]/g, '')).not.toContain(
      accountNumber.slice(0, -4),
    );
  }
});

test.describe('a payment photo with no recognized text', () => {
  test('is blocked unless it has a box', async ({ page }) => {
    const confirmButton = await startBlankScan(page);
    await expect(confirmButton).toBeDisabled();
    await saveScreenshots(page, 'redaction-blocked');
    await getRedactionCanvas(page).tap();
    await expect(confirmButton).toBeEnabled();
    await expectBlackCenter(getRedactionCanvas(page));
    await saveScreenshots(page, 'redaction-manual');
    await getRedactionCanvas(page).tap();
    await expect(confirmButton).toBeDisabled();
  });

  test('zooms with a pinch, which adds no box', async ({ page }) => {
    await startBlankScan(page);
    const canvas = getRedactionCanvas(page);
    await pinchTouch(page, await getCenter(canvas), 60, 240);
    await expect(getButton(page, 'Zoom out')).toBeVisible();
    await expect(canvas).toHaveAccessibleName(
      'Payment photo with 0 covered areas',
    );
    await saveScreenshots(page, 'redaction-zoomed');
  });

  test('is uploaded with a dragged box in its pixels', async ({
    serverRecording,
    page,
  }) => {
    await startBlankScan(page);
    const { x, y } = await getCenter(getRedactionCanvas(page));
    await dragTouch(page, [
      { x: x - 120, y: y - 20 },
      { x, y: y + 20 },
    ]);
    await confirmRedaction(page);
    await waitForReviewForm(page);

    const getBrightnessBetween = (left, right) =>
      getMaxBrightness(
        serverRecording.scans[0].bytes,
        convertBoundsToQuad({ left, right, top: 120, bottom: 180 }),
      );
    expect(await getBrightnessBetween(180, 430)).toBeLessThan(
      MAX_BLACK_BRIGHTNESS,
    );
    expect(await getBrightnessBetween(470, 480)).toBeGreaterThan(150);
  });

  test('is deleted from the phone on cancel', async ({ page }) => {
    await startBlankScan(page);
    expect((await readDeviceStorage(page)).files).toHaveLength(1);
    await pressButton(page, 'Back');
    await expectNoDeviceFiles(page);
  });

  test('can be filled in by hand without a connection', async ({ page }) => {
    await startBlankScan(page);
    await setOffline(page, true);
    await getRedactionCanvas(page).tap();
    await confirmRedaction(page);
    await expect(getVisibleText(page, 'This bill wasn’t read')).toBeVisible();
    await saveScreenshots(page, 'bill-scan-failed');
    await pressButton(page, 'Fill it in by hand');
    await expect(page.getByLabel('Payee', { exact: true })).toBeEmpty();
    await saveScreenshots(page, 'bill-review-blank');
  });
});
