import { contactRoutes } from '@siteroll/core/contracts/contacts';
import { scheduleRoutes } from '@siteroll/core/contracts/schedules';
import { walkthroughRoutes } from '@siteroll/core/contracts/walkthroughs';
import { createLedgerClient } from '../helpers/ledgerClient';
import { createSiteClient } from '../helpers/siteClient';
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
import { waitForStoredKey } from './helpers/device';
import { getDialog } from './helpers/dialogs';
import { expect } from './helpers/fixtures';
import { dragMonths } from './helpers/ledger';
import { pickFromLibrary } from './helpers/photos';
import { restartApp } from './helpers/restart';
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
  await waitForStoredKey(page, '/ledger');
  await setOffline(page, true);
  await restartApp(page);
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

test('offline: a logged service lowers the Maintenance tile', async ({
  page,
  board,
}) => {
  for (const title of ['Test alarms', 'Mop stairs']) {
    await createSiteClient(board.owner, board.site).callRoute(
      scheduleRoutes.create,
      {
        body: { title, intervalMonths: 1, nextDue: '2027-01-07' },
      },
    );
  }
  await restartOffline(page, board.owner);
  await openTile(page, 'maintenance');
  await pressButton(page, 'Log service for Test alarms');
  await pressButton(getDialog(page, 'Test alarms'), 'Log service');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('tile-maintenance')).toContainText('1 due');
});

test('offline: settling a payer lowers the Ledger tile', async ({
  page,
  board,
}) => {
  await createLedgerClient(board.owner, board.site, { startMonth: '2027-01' });
  await restartOffline(page, board.owner);
  await expect(page.getByTestId('tile-ledger')).toContainText('1 payer owes');
  await openTile(page, 'ledger');
  await dragMonths(page, 'January', 'February');
  await expect(page.getByRole('status')).toContainText('2 months marked paid');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('tile-ledger')).toContainText('Owed to you');
});

test('offline: deleting the latest walkthrough changes the date on its tile', async ({
  page,
  board,
}) => {
  for (const [title, startedAt] of [
    ['Move-in', '2027-01-02T15:00:00Z'],
    ['Inspection', '2027-01-05T15:00:00Z'],
  ]) {
    await createSiteClient(board.owner, board.site).callRoute(
      walkthroughRoutes.create,
      {
        body: { title, startedAt, finishedAt: startedAt },
      },
    );
  }
  await restartOffline(page, board.owner);
  await openTile(page, 'walkthroughs');
  await pressButton(page, /Inspection/);
  await pressButton(page, 'Delete');
  await pressButton(getDialog(page, 'Delete “Inspection”?'), 'Delete');
  await expect(getButton(page, /Move-in/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByTestId('tile-walkthroughs')).toContainText(
    'Last on Jan 2',
  );
});

test('Home links to an upload review that a restart interrupted', async ({
  page,
  board,
}) => {
  await openModule(page, board.owner, 'photos');
  await pickFromLibrary(page, { 'sink.jpg': await createPlainJpeg() });
  await expect(getButton(page, 'Upload 1 photo')).toBeVisible();
  await restartApp(page);
  await pressButton(page, '1 photo isn’t uploaded yet · Review');
  await expect(getButton(page, 'Upload 1 photo')).toBeVisible();
});
