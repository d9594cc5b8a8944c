import { uploadScene } from '../../dev/demo/uploadScene';
import { insertRecords } from '../../dev/server/insertRecords';
import {
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { expect, test } from './helpers/fixtures';

test.beforeEach(async ({ page, server, owner, site }) => {
  await uploadScene(owner, site, 'boilerRoom', {
    width: 320,
    caption: 'Boiler after the service',
  });
  await insertRecords(server.services.db, site, [
    {
      type: 'issue',
      title: 'No heat on the top floor',
      text: 'The boiler lost pressure overnight.',
      unit: '4B',
    },
    {
      type: 'document',
      title: 'Norvale warranty',
      text: 'Parts and labor are covered for ten years, provided that the boiler is serviced every year by a licensed engineer.',
    },
    ...['pump', 'valve', 'flue', 'timer', 'gauge'].map(part => ({
      type: 'task',
      title: `Check the boiler ${part}`,
    })),
  ]);
  await openApp(page, owner);
  await pressButton(page, /^Search/);
});

test('a misspelled search opens the record and is kept as a recent search', async ({
  page,
}) => {
  await expect(
    getVisibleText(page, 'Find anything on this site'),
  ).toBeVisible();
  await saveScreenshots(page, 'search-start');
  await page.getByRole('searchbox').fill('presure');
  await pressButton(page, /No heat on the top floor/);
  await expect(getButton(page, /^Edit/)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear search');
  await expect(getButton(page, 'presure')).toBeVisible();
  await saveScreenshots(page, 'search-recent');
});

test('See all lists every result of one type', async ({ page }) => {
  await page.getByRole('searchbox').fill('boil');
  await expect(getButton(page, /Check the boiler/)).toHaveCount(4);
  await saveScreenshots(page, 'search-results');
  await pressButton(page, /^See all/);
  await expect(getButton(page, /Check the boiler/)).toHaveCount(5);
  await expect(getButton(page, /Norvale warranty/)).toBeHidden();
});

test('a search with no match says so', async ({ page }) => {
  await page.getByRole('searchbox').fill('xylophone');
  await expect(getVisibleText(page, 'No results')).toBeVisible();
  await saveScreenshots(page, 'search-empty');
});

test('a search without a connection offers Retry in place of stale results', async ({
  page,
}) => {
  await page.getByRole('searchbox').fill('warranty');
  await expect(getButton(page, /Norvale warranty/)).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('searchbox').fill('pump');
  await expect(getButton(page, 'Retry')).toBeVisible();
});
