import { defaultModuleKeys } from '@siteroll/core/access/modules';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { teamRoutes } from '@siteroll/core/contracts/team';
import {
  addCalendarDays,
  getCalendarDate,
} from '@siteroll/core/dates/calendarDate';
import { buildRecordLink } from '@siteroll/core/sites/deepLinks';
import { createPhotoClient } from '../helpers/photoClient';
import {
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { expect, test } from './helpers/fixtures';

/** The photo viewer has Delete in its More menu. */
const DELETE_CONTROL = /^(Delete|More$)/;

function createLateTask(owner, site, daysLate, fields) {
  const dueDate = addCalendarDays(
    getCalendarDate(new Date(), site.timeZone),
    -daysLate,
  );
  return owner.callRoute(taskRoutes.create, {
    params: { siteId: site.id },
    body: { dueDate, ...fields },
  });
}

async function switchSite(page, name) {
  await pressButton(page, /switch site$/);
  await page.getByRole('radio', { name }).click();
}

test('a member sees only the tiles of their modules', async ({
  page,
  server,
  site,
}) => {
  await openApp(
    page,
    await server.createMember(site, { modules: ['photos', 'contacts'] }),
  );
  await expect(page.getByTestId(/^tile-/)).toHaveText([
    /^Photo log/,
    /^Contacts/,
    /^Export/,
    /^Guide/,
  ]);
  await saveScreenshots(page, 'home-member');
});

test('acceptance 5: a member without Inventory sees no Inventory tile and no delete button', async ({
  page,
  server,
  owner,
  site,
}) => {
  const photo = await createPhotoClient(owner, site).uploadPhoto({
    caption: 'Wet floor',
  });
  const task = await createLateTask(owner, site, 1, {
    title: 'Leak',
    description: 'Drips at night',
    photoIds: [photo.id],
  });
  const member = await server.createMember(site, {
    modules: defaultModuleKeys.filter(key => key !== 'inventory'),
  });
  const taskLink = buildRecordLink(site.id, { type: 'task', id: task.id });
  const photoLink = buildRecordLink(site.id, { type: 'photo', id: photo.id });

  await openApp(page, member);
  await expect(page.getByTestId('tile-tasks')).toBeVisible();
  await expect(page.getByTestId('tile-inventory')).toHaveCount(0);

  await openApp(page, member, taskLink);
  await expect(page.getByText('Drips at night')).toBeVisible();
  await expect(getButton(page, DELETE_CONTROL)).toHaveCount(0);

  await openApp(page, member, photoLink);
  await expect(getVisibleText(page, 'Wet floor')).toBeVisible();
  await expect(getButton(page, DELETE_CONTROL)).toHaveCount(0);

  // Verifies that the locator matches the controls where they exist.
  for (const link of [taskLink, photoLink]) {
    await openApp(page, owner, link);
    await expect(getButton(page, DELETE_CONTROL)).toBeVisible();
  }
});

test('home: tiles follow a change of access without a new sign-in', async ({
  page,
  server,
  owner,
  site,
}) => {
  const params = { siteId: site.id };
  await page.clock.install();
  await openApp(page, await server.createMember(site));
  await expect(page.getByTestId('tile-inventory')).toBeVisible();
  const { items } = await owner.callRoute(teamRoutes.list, { params });
  await owner.callRoute(teamRoutes.update, {
    params: { ...params, membershipId: items[1].id },
    body: { modules: ['bills'] },
  });
  await page.clock.fastForward(30_000);
  await expect(page.getByTestId('tile-bills')).toBeVisible();
  await expect(page.getByTestId('tile-inventory')).toHaveCount(0);
  await expect(getButton(page, 'Take photos')).toHaveCount(0);
});

test('home: a row of another site switches to that site and opens the record', async ({
  page,
  server,
  owner,
  site,
}) => {
  const otherSite = await server.createSite(owner, { name: 'Harbor Lofts' });
  await createLateTask(owner, site, 3, { title: 'Leak', unit: '4B' });
  await createLateTask(owner, otherSite, 6, {
    title: 'Broken lock',
    description: 'The key spins',
  });
  await openApp(page, owner);
  const rows = page.getByTestId('attention-row');
  await expect(rows).toHaveText([
    /Broken lock.*Harbor Lofts.*6 days late/,
    /Leak.*Maple Court · Unit 4B.*3 days late/,
  ]);
  await rows.first().click();
  await expect(page.getByText('The key spins')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Harbor Lofts, switch site')).toBeVisible();
});

test('home: switching sites never shows the counts of the previous site', async ({
  page,
  server,
  owner,
  site,
}) => {
  await server.createSite(owner, { name: 'Harbor Lofts' });
  await createLateTask(owner, site, 3, { title: 'Leak' });
  await openApp(page, owner);
  await expect(page.getByTestId('tile-tasks')).toContainText('1 unfinished');
  // Offline, no response can overwrite data that was carried over.
  await setOffline(page, true);
  await switchSite(page, 'Harbor Lofts');
  await expect(getButton(page, 'Harbor Lofts, switch site')).toBeVisible();
  expect(await page.getByTestId('tile-tasks').textContent()).not.toContain(
    'unfinished',
  );
});

test('home: a failed first load offers Retry', async ({
  page,
  owner,
  site,
}) => {
  await page.route('**/api/sites', route => route.abort());
  await openApp(page, owner);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshots(page, 'home-failed');
  await page.unroute('**/api/sites');
  await pressButton(page, 'Retry');
  await expect(getButton(page, `${site.name}, switch site`)).toBeVisible();
});

test('home: the owner is warned in the last week of a trial', async ({
  page,
  demo,
}) => {
  await openApp(page, demo.owner);
  await pressButton(page, /switch site$/);
  await saveScreenshots(page, 'site-switcher');
  await page.getByRole('radio', { name: demo.event.name }).click();
  await expect(getButton(page, /turns read-only in 5 days/)).toBeVisible();
  await saveScreenshots(page, 'home-trial-ending');
});

test('home: See all groups the items of all sites by due date', async ({
  page,
  demo,
}) => {
  await openApp(page, demo.owner);
  await expect(page.getByTestId('attention-row')).toHaveCount(3);
  await saveScreenshots(page, 'home');
  await pressButton(page, /^See all \d+/);
  await expect(getVisibleText(page, 'Late')).toBeVisible();
  await saveScreenshots(page, 'what-needs-you');
});

test('offline: a completed task leaves What needs you at once', async ({
  page,
  owner,
  site,
}) => {
  await createLateTask(owner, site, 3, { title: 'Leak' });
  await openApp(page, owner);
  await page.getByTestId('attention-row').click();
  await expect(getButton(page, 'Complete')).toBeVisible();
  await setOffline(page, true);
  await pressButton(page, 'Complete');
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'You’re all caught up')).toBeVisible();
  await saveScreenshots(page, 'home-offline');
});
