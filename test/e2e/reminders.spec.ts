import { accountRoutes } from '@siteroll/core/contracts/account';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import {
  getButton,
  getVisibleText,
  pressButton,
  saveScreenshots,
} from './helpers/app';
import { expect, test } from './helpers/fixtures';
import { openSettings, signOut } from './helpers/settings';

const START_TIME = new Date('2027-03-10T20:00:00Z');
const ONE_DAY = '24:00:00';

test.use({ timezoneId: 'America/New_York' });

function installFakeNotification(permission) {
  window.shownNotifications = [];
  window.Notification = class extends EventTarget {
    static async requestPermission() {
      return permission;
    }
    constructor(title, { body }) {
      super();
      window.shownNotifications.push(
        Object.assign(this, { text: `${title}: ${body}` }),
      );
    }
  };
}

const listNotifications = page =>
  page.evaluate(() => window.shownNotifications.map(({ text }) => text));
const getSwitch = (page, name) => page.getByRole('switch', { name });

/** Turns reminders on, with one task due tomorrow on a site that is not the open one. */
async function enableReminders(page, server, permission = 'granted') {
  server.clock.setTime(START_TIME);
  await page.clock.install({ time: START_TIME });
  await page.addInitScript(installFakeNotification, permission);
  const owner = await server.createUser();
  await server.createSite(owner);
  const site = await server.createSite(owner, { name: 'Harbor Lofts' });
  await owner.callRoute(taskRoutes.create, {
    params: { siteId: site.id },
    body: {
      title: 'Fix the gate',
      description: 'The latch sticks',
      unit: '2A',
      dueDate: '2027-03-11',
    },
  });
  await openSettings(page, owner);
  await pressButton(page, /^Reminders/);
  await getSwitch(page, /^Remind me/).click();
}

test('reminders: a due task is notified, and a tap opens it', async ({
  page,
  server,
}) => {
  await enableReminders(page, server);
  await expect(getVisibleText(page, 'Fix the gate')).toBeVisible();
  await saveScreenshots(page, 'reminders');
  await page.clock.fastForward(ONE_DAY);
  await expect
    .poll(() => listNotifications(page))
    .toEqual(['Fix the gate: Due today · Harbor Lofts · Unit 2A']);
  await page.evaluate(() =>
    window.shownNotifications[0].dispatchEvent(new Event('click')),
  );
  await expect(getVisibleText(page, 'The latch sticks')).toBeVisible();
});

test('reminders: signing out cancels them', async ({ page, server }) => {
  await enableReminders(page, server);
  await expect(getVisibleText(page, 'Fix the gate')).toBeVisible();
  await pressButton(page, 'Back');
  await signOut(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.clock.fastForward(ONE_DAY);
  expect(await listNotifications(page)).toEqual([]);
});

test('reminders: a denied permission leaves them off and offers the system settings', async ({
  page,
  server,
}) => {
  await enableReminders(page, server, 'denied');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getSwitch(page, /^Remind me/)).not.toBeChecked();
  await saveScreenshots(page, 'reminders-denied');
});

test('reminders: a build without a Notifier says so', async ({
  page,
  owner,
}) => {
  await page.addInitScript(() => delete window.Notification);
  await openSettings(page, owner);
  await pressButton(page, /^Reminders/);
  await expect(page.getByText('can’t show notifications')).toBeVisible();
  await expect(getSwitch(page, /^Remind me/)).toHaveCount(0);
  await saveScreenshots(page, 'reminders-unavailable');
});

test('reminders: the digest takes the time zone of the device', async ({
  page,
  owner,
}) => {
  await openSettings(page, owner);
  await pressButton(page, /^Reminders/);
  await getSwitch(page, /^Morning e-mail/).click();
  await expect
    .poll(() => owner.callRoute(accountRoutes.get))
    .toMatchObject({ digestTimeZone: 'America/New_York' });
  await expect(getSwitch(page, /^Morning e-mail/)).toBeChecked();
});

test('reminders: a digest in another time zone can follow the device', async ({
  page,
  server,
}) => {
  const user = await server.createUser({
    digestTimeZone: 'America/Los_Angeles',
  });
  await openSettings(page, user);
  await pressButton(page, /^Reminders/);
  await expect(
    getVisibleText(page, 'It follows the time in Los Angeles.'),
  ).toBeVisible();
  await saveScreenshots(page, 'reminders-digest');
  await pressButton(page, 'Use this phone’s');
  await expect
    .poll(() => user.callRoute(accountRoutes.get))
    .toMatchObject({ digestTimeZone: 'America/New_York' });
});
