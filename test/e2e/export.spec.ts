import { PassThrough } from 'node:stream';
import { extractArchive } from '../helpers/archive';
import { createPhotoClient } from '../helpers/photoClient';
import {
  getButton,
  getVisibleText,
  openApp,
  openTile,
  pressButton,
  saveScreenshots,
} from './helpers/app';
import { readDeviceStorage, readShareSheet } from './helpers/device';
import { getDialog } from './helpers/dialogs';
import { expect, test } from './helpers/fixtures';

test.beforeEach(async ({ page, server, owner, site }) => {
  await createPhotoClient(owner, site).uploadPhoto({ caption: 'Kitchen' });
  await server.expireTrial(site);
  await openApp(page, owner);
  await openTile(page, 'export');
});

/** Starts an export whose first file never ends, and returns the stream of that file. */
async function startStalledExport(page, server) {
  const { storage } = server.services;
  const { openStream } = storage;
  const stalledFile = new PassThrough();
  stalledFile.write(Buffer.alloc(200_000));
  storage.openStream = async () => {
    storage.openStream = openStream;
    return stalledFile;
  };
  await pressButton(page, 'Export this site');
  await expect(page.getByText(/\d{3} KB downloaded/)).toBeVisible();
  return stalledFile;
}

async function listArchiveKeys(page) {
  const { files } = await readDeviceStorage(page);
  return files.map(({ key }) => key).filter(key => key.endsWith('.zip'));
}

test('export: a lapsed site is shared as one archive', async ({ page }) => {
  await expect(getVisibleText(page, '1 photo')).toBeVisible();
  await saveScreenshots(page, 'export');
  await pressButton(page, 'Export this site');
  const { files } = await readShareSheet(page);
  expect(files).toMatchObject([
    {
      name: expect.stringMatching(/ Maple Court\.zip$/),
      mimeType: 'application/zip',
    },
  ]);
  expect(Object.keys(extractArchive(files[0].bytes))).toEqual(
    expect.arrayContaining([
      'tasks.csv',
      expect.stringMatching(/^photos\/.*Kitchen/),
    ]),
  );
  await saveScreenshots(page, 'export-ready');
});

test('export: Cancel stops the download on the server too', async ({
  page,
  server,
}) => {
  const stalledFile = await startStalledExport(page, server);
  await saveScreenshots(page, 'export-progress');
  await pressButton(page, 'Cancel');
  await expect(getButton(page, 'Export this site')).toBeVisible();
  await expect.poll(() => stalledFile.destroyed).toBe(true);
});

test('export: leaving asks first, then stops the download', async ({
  page,
  server,
}) => {
  const stalledFile = await startStalledExport(page, server);
  await pressButton(page, 'Back');
  await pressButton(getDialog(page, 'Stop the export?'), 'Stop');
  await expect.poll(() => stalledFile.destroyed).toBe(true);
});

test('export: a failure mid-stream saves nothing and offers Retry', async ({
  page,
  server,
}) => {
  const stalledFile = await startStalledExport(page, server);
  stalledFile.destroy(new Error('Storage unavailable'));
  await expect(page.getByRole('alert')).toContainText('didn’t finish');
  expect(await listArchiveKeys(page)).toEqual([]);
  await saveScreenshots(page, 'export-failed');
  await pressButton(page, 'Retry');
  expect((await readShareSheet(page)).files).toHaveLength(1);
});
