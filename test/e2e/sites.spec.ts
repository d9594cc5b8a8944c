import { siteRoutes } from '@siteroll/core/contracts/sites';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { createEmail } from '../helpers/mail';
import { getField, submitSignUp } from './helpers/accounts';
import {
  getButton,
  getVisibleText,
  openApp,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { readDeviceStorage } from './helpers/device';
import { expect, test } from './helpers/fixtures';

test('acceptance 1: a new owner creates a site and Home shows its 30-day trial', async ({
  page,
  server,
}) => {
  const email = createEmail('ana');
  await page.goto('/app.html');
  await pressButton(page, 'Create an account');
  await getField(page, 'E-mail').fill(email);
  await submitSignUp(page, server, email);
  await expect(page.getByText('Welcome, Ana')).toBeVisible();
  await saveScreenshots(page, 'home-empty-owner');

  await pressButton(page, 'Create your first site');
  await getField(page, 'Name').fill('Elm Street');
  await getField(page, 'Units to add').fill('1A, 1B\n• 2A\nunit 1a');
  await pressButton(page, 'Add units');
  await saveScreenshots(page, 'site-create');
  await pressButton(page, /^Time zone/);
  await page.getByRole('searchbox').fill('houston');
  await saveScreenshots(page, 'site-time-zone');
  await page.getByRole('radio', { name: 'Chicago' }).click();
  await pressButton(page, 'Create site');

  await expect(getButton(page, 'Elm Street, switch site')).toBeVisible();
  await expect(getVisibleText(page, 'Trial: 30 days left')).toBeVisible();
  await expect(getVisibleText(page, 'Property · 3 units')).toBeVisible();
  await saveScreenshots(page, 'home-new-site');
});

test('offline: a site edit shows at once and renames the unit of its records on reconnect', async ({
  page,
  owner,
  site,
}) => {
  const params = { siteId: site.id };
  const task = await owner.callRoute(taskRoutes.create, {
    params,
    body: { title: 'Leak', unit: '4B' },
  });
  await openApp(page, owner);
  await pressButton(page, 'Maple Court, switch site');
  await pressButton(page, 'Edit site');
  await setOffline(page, true);
  await getField(page, 'Name').fill('Maple House');
  await pressButton(page, '1C');
  await pressButton(page, 'Remove');
  await expect(getField(page, 'Unit name')).toHaveCount(0);
  await pressButton(page, '4B');
  await getField(page, 'Unit name').fill('2a');
  await pressButton(page, 'Done');
  await expect(page.getByRole('alert')).toHaveText(
    'Another unit already has this name.',
  );
  await saveScreenshots(page, 'site-unit');
  await getField(page, 'Unit name').fill('Loft');
  await pressButton(page, 'Done');
  await saveScreenshots(page, 'site-edit');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Maple House, switch site')).toBeVisible();
  await expect(getVisibleText(page, 'Property · 2 units')).toBeVisible();
  await setOffline(page, false);
  await expect(getVisibleText(page, 'Maple House · Loft')).toBeVisible();
  expect(
    await owner.callRoute(taskRoutes.get, {
      params: { ...params, taskId: task.id },
    }),
  ).toMatchObject({ unit: 'Loft' });
});

test('sites: protected notes are revealed on demand and never stored on the device', async ({
  page,
  owner,
  site,
}) => {
  await openApp(page, owner);
  await openTile(page, 'secretNotes');
  await saveScreenshots(page, 'protected-notes-hidden');
  await pressButton(page, 'Show notes');
  await saveScreenshots(page, 'protected-notes-empty');
  await pressButton(page, 'Add notes');
  await getField(page, 'Access codes and Wi-Fi').fill('Wi-Fi: winter-fern-19');
  await saveScreenshots(page, 'protected-notes-edit');
  await pressButton(page, 'Save');
  await pressButton(page, 'Hide');
  await expect(page.getByText('winter-fern-19')).toHaveCount(0);
  await pressButton(page, 'Show notes');
  await expect(page.getByText('winter-fern-19')).toBeVisible();
  await saveScreenshots(page, 'protected-notes');

  const { files, values } = await readDeviceStorage(page);
  const storedText = [...files, ...values]
    .map(({ key, bytes }) => `${key} ${bytes}`)
    .join();
  expect(storedText).toContain(site.ownerId);
  expect(storedText).toContain(site.name);
  expect(storedText).not.toContain('winter-fern-19');
});

test('sites: a member with the module reads protected notes but cannot edit them', async ({
  page,
  server,
  owner,
  site,
}) => {
  await owner.callRoute(siteRoutes.setSecretNotes, {
    params: { siteId: site.id },
    body: { secretNotes: 'Gate 4471' },
  });
  await openApp(
    page,
    await server.createMember(site, { modules: ['secretNotes'] }),
  );
  await openTile(page, 'secretNotes');
  await pressButton(page, 'Show notes');
  await expect(page.getByText('Gate 4471')).toBeVisible();
  await expect(getButton(page, 'Edit')).toHaveCount(0);
});
