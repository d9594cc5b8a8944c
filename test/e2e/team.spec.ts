import { siteRoutes } from '@siteroll/core/contracts/sites';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { createEmail, listMails, waitForMail } from '../helpers/mail';
import { getField, submitSignUp } from './helpers/accounts';
import {
  getButton,
  openApp,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { readShareSheet } from './helpers/device';
import { expect, test } from './helpers/fixtures';

async function openTeam(page, owner) {
  await openApp(page, owner);
  await openTile(page, 'team');
  await expect(page.getByText('Jordan Lee (you)')).toBeVisible();
}

async function sendInvite(page, text) {
  await getField(page, 'E-mail addresses').fill(text);
  await pressButton(page, 'Invite');
}

async function listSites(user) {
  return (await user.callRoute(siteRoutes.list)).items;
}

test('acceptance 6: an invited address signs up and the site appears on Home', async ({
  page,
  server,
  owner,
  site,
}) => {
  const email = createEmail('ana');
  await openTeam(page, owner);
  await saveScreenshots(page, 'team-empty');
  await sendInvite(page, email);
  const mail = await waitForMail(server, email, 'invited');

  const joinPageUrl = server.url + mail.text.match(/\/join\S+/)[0];
  const joinPage = await (await fetch(joinPageUrl)).text();
  const appPath = joinPage.match(/href="siteroll:\/\/([^"]+)"/)[1];
  const inviteePage = await page.context().browser().newPage();
  await inviteePage.goto(new URL(`/app.html#/${appPath}`, page.url()).href);
  await expect(getField(inviteePage, 'E-mail')).toHaveValue(email);
  await submitSignUp(inviteePage, server, email);
  await expect(
    getButton(inviteePage, `${site.name}, switch site`),
  ).toBeVisible();
  await inviteePage.close();
});

test('team: a pasted list is invited to two sites with chosen modules', async ({
  page,
  server,
  owner,
  site,
}) => {
  await server.createSite(owner, { name: 'Harbor Lofts', kind: 'project' });
  const rosa = await server.createUser({ displayName: 'Rosa Alvarez' });
  await openTeam(page, owner);
  await sendInvite(page, `${rosa.email}, theo@example`);
  await expect(page.getByRole('alert')).toHaveText(
    '“theo@example” isn’t an e-mail address.',
  );

  await pressButton(page, 'Default access');
  await page.getByRole('switch', { name: 'Bills' }).click();
  await saveScreenshots(page, 'team-invite-access');
  await pressButton(page, 'Done');
  await pressButton(page, 'This site');
  await page.getByRole('switch', { name: 'Harbor Lofts' }).click();
  await saveScreenshots(page, 'team-invite-sites');
  await pressButton(page, 'Done');
  await sendInvite(
    page,
    `Rosa <${rosa.email}>; ${createEmail('theo')}; ${owner.email}`,
  );

  await expect(page.getByRole('status')).toContainText('Invited 2 people');
  await expect(page.getByText('is your own address')).toBeVisible();
  await expect(getButton(page, /Rosa Alvarez/)).toContainText('Custom access');
  await saveScreenshots(page, 'team-skipped');
  const modules = expect.arrayContaining(['bills']);
  expect(await listSites(rosa)).toMatchObject([
    { id: site.id, modules },
    { name: 'Harbor Lofts', modules },
  ]);
});

test('team: a pending invite is resent, shared and revoked', async ({
  page,
  server,
  owner,
  site,
}) => {
  const email = createEmail('sam');
  await openTeam(page, owner);
  await sendInvite(page, email);
  await pressButton(page, /^sam.*Invited/);
  await saveScreenshots(page, 'team-invite');
  await pressButton(page, 'Resend');
  await expect.poll(() => listMails(server, email).length).toBe(2);

  await pressButton(page, 'Share invite');
  const { text } = await readShareSheet(page);
  expect(text).toContain(`Jordan Lee invited you to ${site.name}`);
  expect(text).toContain(`/join?email=${encodeURIComponent(email)}`);

  await pressButton(page, 'Close');
  await pressButton(page, `Revoke the invite to ${email}`);
  await pressButton(page.getByRole('dialog'), 'Revoke');
  await expect(page.getByText('Pending', { exact: true })).toHaveCount(0);
});

test('team: the owner edits the access of a member, restores the defaults and removes them', async ({
  page,
  server,
  owner,
  site,
}) => {
  const theo = await server.createMember(site);
  await owner.callRoute(taskRoutes.create, {
    params: { siteId: site.id },
    body: { title: 'Leak under sink', assigneeId: theo.id },
  });
  const listModules = async () => (await listSites(theo))[0].modules;
  await openTeam(page, owner);
  await pressButton(page, /Theo Marsh.*Default access · 1 task/);
  const sheet = page.getByRole('dialog', { name: 'What Theo sees' });
  await expect(getButton(sheet, /1 unfinished task/)).toContainText(
    'Leak under sink',
  );

  await sheet.getByRole('switch', { name: 'Issues' }).click();
  await sheet.getByRole('switch', { name: 'Maintenance' }).click();
  await expect.poll(listModules).not.toContain('maintenance');
  expect(await listModules()).not.toContain('issues');
  await saveScreenshots(page, 'team-member');
  await pressButton(sheet, 'Use defaults');
  await expect.poll(listModules).toContain('issues');

  await pressButton(sheet, 'Remove');
  await pressButton(
    page.getByRole('dialog', { name: 'Remove Theo Marsh from Maple Court?' }),
    'Remove',
  );
  await expect(page.getByText('Theo Marsh')).toHaveCount(0);
  expect(await listSites(theo)).toEqual([]);
});

test('team: a switch reverts with a message when the server is unreachable', async ({
  page,
  server,
  owner,
  site,
}) => {
  await server.createMember(site);
  await openTeam(page, owner);
  await setOffline(page, true);
  await saveScreenshots(page, 'team-offline');
  await pressButton(page, /Theo Marsh/);
  await page.getByRole('switch', { name: 'Issues' }).click();
  await expect(page.getByText('can’t reach the server')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Issues' })).toBeChecked();
});

test('team: Send list opens the message for that member', async ({
  page,
  demo,
}) => {
  await openTeam(page, demo.owner);
  await saveScreenshots(page, 'team');
  await pressButton(page, /Rosa Alvarez/);
  await pressButton(page, 'Send list');
  await expect(page.getByText(/^Hi Rosa/)).toBeVisible();
});
