import { scheduleRoutes } from '@siteroll/core/contracts/schedules';
import { serviceEntryRoutes } from '@siteroll/core/contracts/serviceEntries';
import { createSiteClient } from '../helpers/siteClient';
import {
  getButton,
  getVisibleText,
  openApp,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { pickDate } from './helpers/device';
import { getDialog } from './helpers/dialogs';
import { expect, test } from './helpers/fixtures';

async function openMaintenance(page, user) {
  await openApp(page, user);
  await openTile(page, 'maintenance');
}

function createSchedule(client) {
  return client.callRoute(scheduleRoutes.create, {
    body: { title: 'Test alarms', intervalMonths: 1, nextDue: '2027-01-30' },
  });
}

test('modules: schedules are grouped by due date, with the service log beside them', async ({
  page,
  demo,
}) => {
  await openMaintenance(page, demo.owner);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Due now',
    'Next 30 days',
    'Later',
  ]);
  await saveScreenshots(page, 'maintenance');
  await page.getByRole('radio', { name: 'Service log' }).click();
  await expect(getVisibleText(page, 'Bled the radiators')).toBeVisible();
  await saveScreenshots(page, 'maintenance-log');
});

test.describe('on Wednesday, 3 February 2027', () => {
  test.beforeEach(async ({ page, server }) => {
    const now = new Date('2027-02-03T15:00:00Z');
    server.clock.setTime(now);
    await page.clock.setSystemTime(now);
  });

  test('modules: the owner adds, edits and deletes a schedule', async ({
    page,
    owner,
    site: _site,
  }) => {
    await openMaintenance(page, owner);
    await expect(getVisibleText(page, 'No schedules yet')).toBeVisible();
    await saveScreenshots(page, 'maintenance-empty');
    await pressButton(page, 'Add schedule');
    await page.getByLabel('What needs doing').fill('Mop stairs');
    await page.getByRole('radio', { name: 'By week' }).click();
    await pickDate(getButton(page, /^Next due/), '2027-02-08');
    await saveScreenshots(page, 'maintenance-form');
    await pressButton(page, 'Save');

    await pressButton(page, /Mop stairs Every Monday/);
    await pressButton(page, 'Edit');
    await page.getByRole('radio', { name: 'After each service' }).click();
    await page.getByLabel('Every', { exact: true }).fill('10');
    await pressButton(page, 'Save');
    await expect(
      getVisibleText(page, '10 days after each service'),
    ).toBeVisible();

    await pressButton(page, 'Delete');
    await pressButton(getDialog(page, 'Delete “Mop stairs”?'), 'Delete');
    await expect(getVisibleText(page, 'No schedules yet')).toBeVisible();
  });

  test('modules: a member logs a late and an early service without drift', async ({
    page,
    server,
    owner,
    site,
  }) => {
    await createSchedule(createSiteClient(owner, site));
    await openMaintenance(page, await server.createMember(site));
    await pressButton(page, /Test alarms.*4 days late/);
    const sheet = getDialog(page, 'Test alarms');
    await pressButton(page, 'Log service');
    await sheet.getByLabel('Notes').fill('New battery in 3B.');
    await pressButton(sheet, 'Log service');
    await expect(sheet).toBeHidden();
    await expect(getVisibleText(page, 'Sun, Feb 28')).toBeVisible();
    await saveScreenshots(page, 'maintenance-schedule');

    await pressButton(page, 'Log service');
    await expect(sheet).toContainText('Next due stays Sun, Feb 28');
    await sheet.getByRole('switch').click();
    await saveScreenshots(page, 'maintenance-log-service');
    await pressButton(sheet, 'Log service');
    await expect(getVisibleText(page, 'Tue, Mar 30')).toBeVisible();
    await expect(getButton(page, 'Delete')).toBeHidden();
  });

  test('modules: a service is logged without a schedule', async ({
    page,
    owner,
    site,
  }) => {
    await createSchedule(createSiteClient(owner, site));
    await openMaintenance(page, owner);
    await expect(getVisibleText(page, 'Due now')).toBeVisible();
    await pressButton(page, 'Log service');
    await saveScreenshots(page, 'maintenance-choose-schedule');
    await pressButton(page, /^One-off service/);
    await page.getByLabel('What was done').fill('Bled radiators');
    await pickDate(getButton(page, /^Done on/), '2027-01-20');
    await saveScreenshots(page, 'maintenance-one-off');
    await pressButton(page, 'Save');
    await page.getByRole('radio', { name: 'Service log' }).click();
    await expect(
      getButton(page, /Bled radiators Jan 20 · Jordan Lee/),
    ).toBeVisible();
  });

  test('modules: deleting a service restores the due date', async ({
    page,
    owner,
    site,
  }) => {
    const client = createSiteClient(owner, site);
    const { id: scheduleId } = await createSchedule(client);
    await client.callRoute(serviceEntryRoutes.create, {
      body: { scheduleId, notes: 'Logged by mistake' },
    });
    await openMaintenance(page, owner);
    await pressButton(page, /Test alarms/);
    await pressButton(page, /Logged by mistake/);
    await saveScreenshots(page, 'maintenance-service');
    await pressButton(page, 'Delete');
    await pressButton(getDialog(page, 'Delete “Test alarms”?'), 'Delete');
    await expect(getVisibleText(page, '4 days late')).toBeVisible();
  });

  test("offline: a schedule's history comes from the cached service log", async ({
    page,
    owner,
    site,
  }) => {
    const client = createSiteClient(owner, site);
    const { id: scheduleId } = await createSchedule(client);
    await client.callRoute(serviceEntryRoutes.create, {
      body: { scheduleId, notes: 'New battery' },
    });
    await openMaintenance(page, owner);
    await page.getByRole('radio', { name: 'Service log' }).click();
    await expect(getVisibleText(page, 'New battery')).toBeVisible();
    await page.getByRole('radio', { name: 'Schedules' }).click();
    await expect(getVisibleText(page, 'Next 30 days')).toBeVisible();

    await setOffline(page, true);
    await pressButton(page, /Test alarms/);
    await expect(getVisibleText(page, 'New battery')).toBeVisible();
  });

  test('offline: a logged service advances its schedule at once', async ({
    page,
    owner,
    site,
  }) => {
    const client = createSiteClient(owner, site);
    const record = await createSchedule(client);
    await openMaintenance(page, owner);
    await pressButton(page, 'Log service for Test alarms');
    await setOffline(page, true);
    await pressButton(getDialog(page, 'Test alarms'), 'Log service');
    await expect(getButton(page, /Feb 28 Test alarms.*Pending/i)).toBeVisible();
    await setOffline(page, false);
    await expect
      .poll(() => client.callRoute(scheduleRoutes.get, { record }))
      .toMatchObject({ nextDue: '2027-02-28' });
  });
});
