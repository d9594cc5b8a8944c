import { contactRoutes } from '@siteroll/core/contracts/contacts';
import { createPlainJpeg } from '../helpers/testImages';
import {
  getButton,
  getVisibleText,
  openApp,
  openModule,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { readDeviceStorage } from './helpers/device';
import { expect } from './helpers/fixtures';
import { pickFromLibrary } from './helpers/photos';
import { selectOption, test } from './helpers/tasks';

const PREFETCHED_TILES = [
  'photos',
  'tasks',
  'walkthroughs',
  'issues',
  'maintenance',
  'todos',
  'documents',
  'sops',
  'inventory',
  'bills',
  'ledger',
];

/** Opens only Home, waits for the last prefetched list, and restarts with no connection. */
async function restartOffline(page, user) {
  await openApp(page, user);
  await expect
    .poll(async () =>
      (await readDeviceStorage(page)).values.some(({ key }) =>
        key.includes('/ledger'),
      ),
    )
    .toBe(true);
  await setOffline(page, true);
  await page.reload();
}

test('offline: modules that were never opened show their lists', async ({
  page,
  owner,
  site,
}) => {
  await owner.callRoute(contactRoutes.create, {
    params: { siteId: site.id },
    body: { name: 'Ines Duarte' },
  });
  await restartOffline(page, owner);
  for (const tileKey of PREFETCHED_TILES) {
    const failedRequest = page.waitForEvent('requestfailed');
    await openTile(page, tileKey);
    await failedRequest;
    await expect(getButton(page, 'Back')).toBeVisible();
    await expect(page.getByLabel('Loading')).toHaveCount(0);
    await expect(getButton(page, 'Retry'), tileKey).toHaveCount(0);
    await pressButton(page, 'Back');
  }
  await openTile(page, 'contacts');
  await expect(getVisibleText(page, 'Ines Duarte')).toBeVisible();
});

test('offline: a new board filter past 100 tasks shows the cached matches', async ({
  page,
  board,
}) => {
  for (let index = 0; index < 100; index++) {
    await board.createTask({ title: `Task ${index}`, dueDate: '2027-02-01' });
  }
  await restartOffline(page, board.owner);
  await openTile(page, 'tasks');
  await selectOption(page, 'Assigned to: Anyone', 'Theo Marsh');
  await expect(getVisibleText(page, 'Leak under bathroom sink')).toBeVisible();
  await expect(
    getVisibleText(
      page,
      'Only what’s saved on this phone. There may be more.',
    ).first(),
  ).toBeVisible();
  await saveScreenshots(page, 'board-partial');
});

test('offline: a tile count includes a queued change', async ({
  page,
  board,
}) => {
  await restartOffline(page, board.owner);
  await openTile(page, 'tasks');
  await selectOption(page, 'Move “Leak under bathroom sink”', 'Complete');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('tile-tasks')).toContainText('3 unfinished');
});

test('Home links to an upload review that a restart interrupted', async ({
  page,
  board,
}) => {
  await openModule(page, board.owner, 'photos');
  await pickFromLibrary(page, { 'sink.jpg': await createPlainJpeg() });
  await expect(getButton(page, 'Upload 1 photo')).toBeVisible();
  await page.reload();
  await pressButton(page, '1 photo isn’t uploaded yet · Review');
  await expect(getButton(page, 'Upload 1 photo')).toBeVisible();
});
