import { teamRoutes } from '@siteroll/core/contracts/team';
import { renderScene } from '../../dev/demo/images/renderScene';
import { createPhotoClient } from '../helpers/photoClient';
import {
  getButton,
  getVisibleText,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { readDeviceStorage, readShareSheet } from './helpers/device';
import { expect, test } from './helpers/fixtures';
import { callMembershipRoute } from './helpers/memberships';
import { getPhotoTiles, openPhotoLog, pickFromLibrary } from './helpers/photos';
import { restartApp } from './helpers/restart';

function getRows(page) {
  return page.getByTestId('outbox-row');
}

/** Queues the photos "Kitchen" and "Bedroom" offline as a new member, and opens the queue. */
async function queuePhotos(page, server, site) {
  const member = await server.createMember(site);
  await openPhotoLog(page, member);
  await pickFromLibrary(page, {
    'kitchen.jpg': await renderScene('kitchen', { width: 320 }),
    'bedroom.jpg': await renderScene('bedroom', { width: 320 }),
  });
  await page.getByLabel('Caption for photo 1').fill('Kitchen');
  await page.getByLabel('Caption for photo 2').fill('Bedroom');
  await setOffline(page, true);
  await pressButton(page, 'Upload 2 photos');
  await expect(getPhotoTiles(page)).toHaveCount(2);
  await pressButton(page, 'Offline · 2 changes will send when you reconnect');
  return member;
}

test('outbox: a rejected change shows its reason and is sent by Retry', async ({
  page,
  server,
  owner,
  site,
}) => {
  await queuePhotos(page, server, site);
  await callMembershipRoute(owner, site, teamRoutes.update, {
    modules: ['todos'],
  });
  await setOffline(page, false);
  await expect(getRows(page)).toHaveText([
    /Kitchen.*Not saved.*access/,
    /Bedroom.*Not saved.*access/,
  ]);
  await saveScreenshots(page, 'outbox-rejected');

  await callMembershipRoute(owner, site, teamRoutes.update, {
    modules: ['photos'],
  });
  await pressButton(page, 'Retry: Upload photo “Kitchen”');
  await expect(getRows(page)).toHaveText([/Bedroom.*Not saved/]);
  expect(await createPhotoClient(owner, site).listPhotos()).toMatchObject([
    { caption: 'Kitchen' },
  ]);
});

test('outbox: a change discarded after a confirmation is never sent', async ({
  page,
  server,
  owner,
  site,
}) => {
  await queuePhotos(page, server, site);
  await pressButton(page, /^Upload photo “Kitchen”/);
  await saveScreenshots(page, 'outbox-actions');
  await pressButton(page, 'Discard');
  await saveScreenshots(page, 'outbox-discard');
  await pressButton(
    page.getByRole('dialog', { name: 'Discard this change?' }),
    'Discard',
  );
  await expect(getRows(page)).toHaveCount(1);
  await setOffline(page, false);

  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
  await saveScreenshots(page, 'outbox-empty');
  expect(await createPhotoClient(owner, site).listPhotos()).toMatchObject([
    { caption: 'Bedroom' },
  ]);
});

test('outbox: Send now skips the retry delay', async ({
  page,
  server,
  site,
}) => {
  await page.clock.install();
  await queuePhotos(page, server, site);
  // With the clock paused, the retry timer never fires.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.route('**/api/sites/*/photos', route => route.abort());
  await setOffline(page, false);
  await expect(getButton(page, 'Send now')).toBeVisible();
  await expect(getRows(page)).toHaveText([/Waiting$/, /Waiting$/]);

  await page.route('**/api/sites/*/photos', () => undefined);
  await pressButton(page, 'Send now');
  await expect(getRows(page)).toHaveText([/Sending$/, /Sending$/]);
  await saveScreenshots(page, 'outbox-sending');
});

test('outbox: an upload to a former site shows as sending until it is rejected', async ({
  page,
  server,
  owner,
  site,
}) => {
  await queuePhotos(page, server, site);
  await callMembershipRoute(owner, site, teamRoutes.remove);
  await page.route('**/api/sites/*/photos', () => undefined);
  await setOffline(page, false);
  await expect(page.getByText('From a former site')).toBeVisible();

  await expect(getRows(page)).toHaveText([/Sending$/, /Sending$/]);
});

test.describe('after the member is removed from the site', () => {
  test.beforeEach(async ({ page, server, owner, site }) => {
    await queuePhotos(page, server, site);
    await callMembershipRoute(owner, site, teamRoutes.remove);
    await setOffline(page, false);
    await expect(getRows(page)).toHaveText([/Can’t be sent/, /Can’t be sent/]);
  });

  test('outbox: unsent photos can still be shared after a restart', async ({
    page,
  }) => {
    await restartApp(page);
    await pressButton(page, '2 changes weren’t saved · See why');
    await expect(getRows(page).locator('img')).toHaveCount(2);
    await saveScreenshots(page, 'outbox-former-site');
    await pressButton(page, 'Share unsent photos and files');

    const { files } = await readShareSheet(page);
    expect(files).toMatchObject([
      { name: 'Unsent photo 1.jpg', mimeType: 'image/jpeg' },
      { name: 'Unsent photo 2.jpg', mimeType: 'image/jpeg' },
    ]);
  });

  test('outbox: Discard all leaves no file on the phone', async ({ page }) => {
    await pressButton(page, 'Discard all');
    await pressButton(page, 'Discard');

    await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
    await expect
      .poll(async () =>
        (await readDeviceStorage(page)).files.map(file => file.key),
      )
      .toEqual([]);
  });
});
