import {
  getButton,
  getVisibleText,
  openApp,
  openTile,
  pressButton,
  saveScreenshots,
} from './helpers/app';
import { waitForStoredKey } from './helpers/device';
import { getDialog } from './helpers/dialogs';
import { expect, test } from './helpers/fixtures';
import { restartApp } from './helpers/restart';

function listKeys(page, prefix) {
  return page
    .getByTestId(new RegExp(`^${prefix}-`))
    .evaluateAll(elements =>
      elements.map(element => element.dataset.testid.split('-')[1]),
    );
}

/** Returns the keys of the tiles on Home. */
async function openGuide(page, user) {
  await openApp(page, user);
  await openTile(page, 'guide');
  await expect(page.getByTestId('guide-guide')).toBeVisible();
  return listKeys(page, 'tile');
}

test('guide: the owner has one entry for each tile, which opens that tile', async ({
  page,
  owner,
  site,
}) => {
  const tileKeys = await openGuide(page, owner);
  await expect(getVisibleText(page, `${site.name} · For owners`)).toBeVisible();
  expect(await listKeys(page, 'guide')).toEqual(tileKeys);
  await saveScreenshots(page, 'guide-owner');
  await page.getByTestId('guide-tasks').click();
  await expect(getDialog(page, 'Tasks')).toContainText('Send list');
  await saveScreenshots(page, 'guide-tile');
  await pressButton(page, 'Open Tasks');
  await expect(
    page.getByRole('heading', { name: 'Tasks', exact: true }),
  ).toBeVisible();
});

test('guide: a member reads the member version of only their tiles', async ({
  page,
  server,
  site,
}) => {
  await openGuide(
    page,
    await server.createMember(site, { modules: ['photos', 'documents'] }),
  );
  expect(await listKeys(page, 'guide')).toEqual([
    'photos',
    'documents',
    'export',
    'guide',
  ]);
  await expect(getButton(page, /^Make tasks from photos/)).toHaveCount(0);
  await saveScreenshots(page, 'guide-member');
  await page.getByTestId('guide-documents').click();
  await expect(getDialog(page, 'Documents')).toContainText(
    'The owner adds documents',
  );
});

for (const [name, title] of [
  ['photos', 'Make tasks from photos'],
  ['ticket', 'Make a task from a ticket'],
]) {
  test(`guide: the ${name} tutorial has illustrated steps and leads to drafts`, async ({
    page,
    server,
    site,
  }) => {
    await openGuide(page, await server.createMember(site));
    await pressButton(page, new RegExp(`^${title}`));
    const illustrations = page.getByTestId('tutorial-step').locator('svg');
    await expect(illustrations).toHaveCount(4);
    await saveScreenshots(page, `guide-${name}`);
    await illustrations.last().scrollIntoViewIfNeeded();
    await saveScreenshots(page, `guide-${name}-end`);
    await pressButton(page, 'Try it now');
    await expect(getVisibleText(page, 'Turn photos into tasks')).toBeVisible();
  });
}

test('guide: the introduction is offered on Home until it has been opened', async ({
  page,
  owner,
}) => {
  await openApp(page, owner);
  await expect(getButton(page, /^New to Siteroll/)).toBeVisible();
  await saveScreenshots(page, 'guide-prompt-no-site');
  await pressButton(page, /^New to Siteroll/);
  await expect(page.getByTestId('tutorial-step')).toHaveCount(3);
  await saveScreenshots(page, 'guide-introduction');
  await page.getByTestId('tutorial-step').last().scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'guide-introduction-end');
  await pressButton(page, 'Got it');
  await expect(getButton(page, 'Create your first site')).toBeVisible();
  await expect(getButton(page, /^New to Siteroll/)).toHaveCount(0);
});

test('guide: a dismissed introduction stays dismissed after a restart', async ({
  page,
  owner,
  site,
}) => {
  await openApp(page, owner);
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await saveScreenshots(page, 'guide-prompt');
  await pressButton(page, 'Dismiss');
  await waitForStoredKey(page, 'isIntroductionDismissed');
  await restartApp(page);
  await expect(getButton(page, `${site.name}, switch site`)).toBeVisible();
  await expect(getButton(page, 'Dismiss')).toHaveCount(0);
});
