import { hash } from '@node-rs/argon2';
import { createEmail, waitForCode } from '../helpers/mail';
import { enterCode, getField, submitSignUp } from './helpers/accounts';
import { getButton, pressButton, saveScreenshots } from './helpers/app';
import { expect, test } from './helpers/fixtures';
import { restartApp } from './helpers/restart';

const password = 'first-password';

async function openSignIn(page, server) {
  const user = await server.createUser({
    email: createEmail('jordan'),
    passwordHash: await hash(password),
  });
  await server.createSite(user);
  await page.goto('/app.html');
  await getField(page, 'E-mail').fill(user.email);
  return user;
}

function expectHome(page) {
  return expect(getButton(page, 'Maple Court, switch site')).toBeVisible();
}

test('accounts: password sign-in reports a mismatch, then persists across a restart', async ({
  page,
  server,
}) => {
  await openSignIn(page, server);
  await saveScreenshots(page, 'sign-in');
  await getField(page, 'Password').fill('wrong-password');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('don’t match');
  await saveScreenshots(page, 'sign-in-failed');
  await getField(page, 'Password').fill(password);
  await getField(page, 'Password').press('Enter');
  await expectHome(page);
  await restartApp(page);
  await expectHome(page);
});

test('accounts: sign-in with a resent code', async ({ page, server }) => {
  const { email } = await openSignIn(page, server);
  await pressButton(page, 'E-mail me a code');
  const replacedCode = await waitForCode(server, email);
  await pressButton(page, 'Send a new code');
  await expect(page.getByRole('status')).toContainText('on its way');
  await getField(page, 'Code').fill(replacedCode);
  await expect(page.getByRole('alert')).toContainText('isn’t right');
  await saveScreenshots(page, 'enter-code');
  await enterCode(page, server, email);
  await expectHome(page);
});

test('accounts: a password reset signs in', async ({ page, server }) => {
  const { email } = await openSignIn(page, server);
  await pressButton(page, 'Forgot password?');
  await enterCode(page, server, email);
  await expect(getField(page, 'New password')).toBeFocused();
  await getField(page, 'New password').fill('second-password');
  await saveScreenshots(page, 'reset-password');
  await pressButton(page, 'Save and sign in');
  await expectHome(page);
});

test('accounts: a team account with no invite cannot create a site', async ({
  page,
  server,
}) => {
  const email = createEmail('ana');
  await page.goto('/app.html');
  await pressButton(page, 'Create an account');
  await page.getByRole('radio', { name: 'I’m joining a team' }).click();
  await getField(page, 'E-mail').fill(email);
  await saveScreenshots(page, 'sign-up');
  await submitSignUp(page, server, email);
  await expect(
    page.getByText('No sites yet — ask your owner to invite you'),
  ).toBeVisible();
  await expect(getButton(page, 'Create your first site')).toHaveCount(0);
  await expect(getButton(page, 'Settings')).toBeVisible();
  await saveScreenshots(page, 'home-empty-member');
});
