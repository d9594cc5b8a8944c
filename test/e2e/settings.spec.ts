import { hash } from '@node-rs/argon2';
import { accountRoutes } from '@siteroll/core/contracts/account';
import { authRoutes } from '@siteroll/core/contracts/auth';
import { siteRoutes } from '@siteroll/core/contracts/sites';
import manifest from '../../package.json';
import { createPhotoClient } from '../helpers/photoClient';
import { enterCode, getField } from './helpers/accounts';
import {
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { readDeviceStorage } from './helpers/device';
import { getDialog } from './helpers/dialogs';
import { expect, test } from './helpers/fixtures';
import { waitForPhotos } from './helpers/photos';
import { restartApp } from './helpers/restart';
import {
  openSettings,
  openSettingsWithUploads,
  signIn,
  signOut,
} from './helpers/settings';

async function listDeviceKeys(page, id) {
  const { files, values } = await readDeviceStorage(page);
  return [...files, ...values]
    .map(({ key }) => key)
    .filter(key => key.includes(id));
}

async function getSignInStatus(server, { email }, password) {
  return (
    await server.anonymous.sendRequest(authRoutes.signIn, {
      body: { email, password },
    })
  ).status;
}

test('settings: a new name is saved and survives a restart', async ({
  page,
  server,
}) => {
  const owner = await server.createUser({ email: 'jordan.lee@example.com' });
  await server.createSite(owner);
  await openSettings(page, owner);
  await saveScreenshots(page, 'settings');
  await pressButton(page, /change your name$/);
  await getField(page, 'Your name').fill('Jordan Okafor');
  await saveScreenshots(page, 'settings-name');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Jordan Okafor')).toBeVisible();
  await restartApp(page);
  await pressButton(page, 'Settings');
  await expect(getVisibleText(page, 'Jordan Okafor')).toBeVisible();
});

test('settings: a team account can become an owner account', async ({
  page,
  server,
}) => {
  await openSettings(page, await server.createUser({ accountType: 'member' }));
  await pressButton(page, /^Account type/);
  await page.getByRole('radio', { name: /^I manage sites/ }).click();
  await saveScreenshots(page, 'settings-account-type');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Create your first site')).toBeVisible();
});

test('settings: a password change needs the current password', async ({
  page,
  server,
}) => {
  const user = await server.createUser({
    passwordHash: await hash('first-password'),
  });
  await openSettings(page, user);
  await pressButton(page, /^Password/);
  await getField(page, 'Current password').fill('wrong-password');
  await getField(page, 'New password').fill('second-password');
  await pressButton(page, 'Change password');
  await expect(page.getByRole('alert')).toHaveText(
    'That isn’t your current password.',
  );
  await saveScreenshots(page, 'settings-password');
  await getField(page, 'Current password').fill('first-password');
  await pressButton(page, 'Change password');
  await expect(page.getByRole('status')).toContainText('Password changed');
  expect(await getSignInStatus(server, user, 'second-password')).toBe(200);
});

test('settings: a first password is set with a code, without signing out', async ({
  page,
  server,
  owner,
}) => {
  await openSettings(page, owner);
  await pressButton(page, /^Password/);
  await pressButton(page, 'Forgot it, or never set one?');
  await enterCode(page, server, owner.email);
  await getField(getDialog(page, 'Check your e-mail'), 'New password').fill(
    'first-password',
  );
  await saveScreenshots(page, 'settings-password-code');
  await pressButton(page, 'Change password');
  await expect(page.getByRole('status')).toContainText('Password changed');
  expect(await getSignInStatus(server, owner, 'first-password')).toBe(200);
  await pressButton(page, /^Reminders/);
  await expect(
    page.getByRole('switch', { name: /^Morning e-mail/ }),
  ).toBeEnabled();
});

test('settings: the chosen theme survives a restart', async ({
  page,
  owner,
}) => {
  await openSettings(page, owner);
  await pressButton(page, /^Theme/);
  await saveScreenshots(page, 'settings-theme');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect.poll(() => listDeviceKeys(page, 'theme')).toHaveLength(1);
  await restartApp(page);
  await pressButton(page, 'Settings');
  await expect(getVisibleText(page, 'Theme')).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test('settings: signing out with five uploads pending warns, and they wait for that account alone', async ({
  page,
  server,
  owner,
  site,
}) => {
  const passwordHash = await hash('first-password');
  const uploader = await server.createMember(site, { passwordHash });
  const colleague = await server.createMember(site, { passwordHash });
  const photoClient = createPhotoClient(owner, site);
  await openSettingsWithUploads(page, uploader, 5);
  await expect(getButton(page, /^Waiting changes/)).toContainText('5 changes');
  await pressButton(page, 'Sign out');
  await expect(getDialog(page, 'Sign out?')).toContainText(
    '5 changes haven’t been sent',
  );
  await saveScreenshots(page, 'settings-sign-out');
  await pressButton(getDialog(page, 'Sign out?'), 'Sign out');
  await expect
    .poll(() => listDeviceKeys(page, `cache/${uploader.id}`))
    .toEqual([]);

  await setOffline(page, false);
  await signIn(page, colleague.email, 'first-password');
  await pressButton(page, 'Settings');
  await expect(getButton(page, /^Waiting changes/)).toContainText(
    'Everything has been sent',
  );
  await signOut(page);
  expect(await photoClient.listPhotos()).toEqual([]);

  await signIn(page, uploader.email, 'first-password');
  const photos = await waitForPhotos(photoClient, 5);
  expect(new Set(photos.map(photo => photo.uploadedBy))).toEqual(
    new Set([uploader.id]),
  );
});

test('settings: signing out revokes the session', async ({ page, owner }) => {
  await openSettings(page, owner);
  await signOut(page);
  await expect
    .poll(async () => (await owner.sendRequest(accountRoutes.get)).status)
    .toBe(401);
});

test('settings: signing out everywhere needs the server', async ({
  page,
  owner,
}) => {
  async function signOutEverywhere() {
    await pressButton(page, /^Sign out everywhere/);
    await pressButton(page.getByRole('dialog'), 'Sign out');
  }
  await openSettings(page, owner);
  await setOffline(page, true);
  await signOutEverywhere();
  await expect(
    page.getByText('can’t reach the server').filter({ visible: true }),
  ).toBeVisible();
  await setOffline(page, false);
  await signOutEverywhere();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await owner.sendRequest(accountRoutes.get)).status).toBe(401);
});

test('settings: clearing the cache keeps the outbox', async ({
  page,
  owner,
  site,
}) => {
  await openSettingsWithUploads(page, owner, 2);
  await pressButton(page, /^Storage/);
  await expect(page.getByTestId('storage-cachedRecords')).toContainText('KB');
  await saveScreenshots(page, 'settings-storage');
  await pressButton(page, 'Clear cache');
  await pressButton(page.getByRole('dialog'), 'Clear cache');
  await expect(
    getVisibleText(page.getByTestId('storage-cachedFiles'), '0 B'),
  ).toBeVisible();
  await restartApp(page);
  await expect(getButton(page, 'Take photos')).toBeVisible();
  await setOffline(page, false);
  await waitForPhotos(createPhotoClient(owner, site), 2);
});

test('settings: a lapsed site is deleted after its name is typed', async ({
  page,
  server,
  owner,
}) => {
  const site = await server.createSite(owner, {
    name: "St Mary's Hall",
    subPlan: 'monthly',
  });
  await server.expireTrial(site);
  await openSettings(page, owner);
  await pressButton(page, /^Delete site/);
  await page.getByRole('textbox').fill('St Mary');
  await pressButton(page, 'Delete this site for good');
  await expect(page.getByRole('alert')).toContainText('doesn’t match');
  await saveScreenshots(page, 'settings-delete-site');
  await page.getByRole('textbox').fill('st mary’s hall ');
  await pressButton(page, 'Delete this site for good');
  await expect(getButton(page, 'Create your first site')).toBeVisible();
  expect((await owner.callRoute(siteRoutes.list)).items).toEqual([]);
  expect(await listDeviceKeys(page, site.id)).toEqual([]);
});

test('settings: a member is not offered site deletion', async ({
  page,
  server,
  site,
}) => {
  await openApp(page, await server.createMember(site));
  await expect(getButton(page, 'Take photos')).toBeVisible();
  await pressButton(page, 'Settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expect(getButton(page, /^Delete site/)).toHaveCount(0);
});

test('settings: deleting the account also clears the device', async ({
  page,
  owner,
  site,
}) => {
  await openSettingsWithUploads(page, owner, 2);
  await page.route('**/api/account', route => route.continue());
  await pressButton(page, /^Delete account/);
  await expect(getVisibleText(page, site.name)).toBeVisible();
  await page.getByRole('textbox').fill(owner.email);
  await saveScreenshots(page, 'settings-delete-account');
  await pressButton(page, 'Delete my account for good');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => listDeviceKeys(page, owner.id)).toEqual([]);
  expect((await owner.sendRequest(accountRoutes.get)).status).toBe(401);
});

test('settings: the privacy screen explains what is stored', async ({
  page,
  owner,
}) => {
  await openSettings(page, owner);
  await pressButton(page, /^What is stored and sent/);
  await expect(
    page.getByRole('heading', { name: 'On the server' }),
  ).toBeVisible();
  await saveScreenshots(page, 'settings-privacy');
});

test('settings: About shows the version and the licenses of dependencies and assets', async ({
  page,
  owner,
}) => {
  await openSettings(page, owner);
  await pressButton(page, /^About/);
  await expect(getVisibleText(page, manifest.version)).toBeVisible();
  await saveScreenshots(page, 'settings-about');
  await pressButton(page, /^Licenses/);
  await saveScreenshots(page, 'settings-licenses');
  for (const name of [
    'zustand',
    'exifreader',
    'pdf.js',
    'core-js',
    'Inter',
    'PP-OCRv4',
  ]) {
    await page.getByRole('searchbox').fill(name);
    await expect(getVisibleText(page, name)).toBeVisible();
  }
  await pressButton(page, /^PP-OCRv4/);
  await expect(getDialog(page, 'PP-OCRv4')).toContainText(
    'Apache License Version 2.0',
  );
  await saveScreenshots(page, 'settings-license');
});

test('crash screen: the app recovers from a cached response that cannot be rendered', async ({
  page,
  owner,
  site,
  uncaughtErrors,
}) => {
  await page.route('**/api/attention*', route =>
    route.fulfill({ json: { items: [null], totalCount: 1 } }),
  );
  await openApp(page, owner);
  await expect(
    page.getByRole('heading', { name: 'Something went wrong' }),
  ).toBeVisible();
  await saveScreenshots(page, 'crash');
  expect(uncaughtErrors.splice(0).join()).toContain('TypeError');
  await page.unrouteAll();
  await pressButton(page, 'Clear cache and start again');
  await expect(getButton(page, `${site.name}, switch site`)).toBeVisible();
});
