import { issueRoutes } from '@siteroll/core/contracts/issues';
import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { buildRecordLink } from '@siteroll/core/sites/deepLinks';
import { renderScene } from '../../dev/demo/images/renderScene';
import { createPhotoClient } from '../helpers/photoClient';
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
import { pickFiles } from './helpers/device';
import { getDialog } from './helpers/dialogs';
import { expect, test } from './helpers/fixtures';

const title = 'Leak under the sink';

async function openIssues(page, user) {
  await openApp(page, user);
  await openTile(page, 'issues');
}

async function openNewIssue(page, user, site, fields) {
  const issue = await createSiteClient(user, site).callRoute(
    issueRoutes.create,
    { body: { title, ...fields } },
  );
  await openApp(
    page,
    user,
    buildRecordLink(site.id, { type: 'issue', id: issue.id }),
  );
  return issue;
}

async function attachPhoto(page) {
  await pressButton(page, 'Add photos');
  await pickFiles(getButton(page, 'Add from library'), {
    name: 'bathroom.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderScene('bathroom', { width: 640, extent: 0.6 }),
  });
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
}

async function resolveIssue(page, actionTaken) {
  await pressButton(page, 'Resolve');
  await page.getByRole('textbox', { name: 'What was done' }).fill(actionTaken);
  await pressButton(page, 'Mark resolved');
}

test('modules: the owner adds, edits and deletes an issue', async ({
  page,
  owner,
  site: _site,
}) => {
  await openIssues(page, owner);
  await expect(getVisibleText(page, 'No open issues')).toBeVisible();
  await saveScreenshots(page, 'issues-empty');
  await pressButton(page, 'Add issue');
  await page.getByLabel('What went wrong').fill(title);
  await attachPhoto(page);
  await pressButton(page, 'Unit: No unit');
  await page.getByRole('radio', { name: 'Unit 4B' }).click();
  await saveScreenshots(page, 'issues-form');
  await pressButton(page, 'Save');

  await pressButton(page, /Leak under the sink Unit 4B/);
  await expect(getButton(page, 'Photo 1')).toBeVisible();
  await pressButton(page, 'Edit');
  await page.getByLabel('What happened').fill('The trap is cracked.');
  await pressButton(page, 'Remove photo 1');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'The trap is cracked.')).toBeVisible();
  await expect(getButton(page, 'Photo 1')).toBeHidden();

  await pressButton(page, 'Delete');
  await pressButton(getDialog(page, `Delete “${title}”?`), 'Delete');
  await expect(getVisibleText(page, 'No open issues')).toBeVisible();
});

test('modules: a member reopens an issue and its earlier resolution is kept', async ({
  page,
  server,
  site,
}) => {
  await openNewIssue(page, await server.createMember(site), site);
  await resolveIssue(page, 'Tightened the trap.');
  await pressButton(page, 'Reopen');
  await pressButton(getDialog(page, `Reopen “${title}”?`), 'Reopen');
  await resolveIssue(page, 'Replaced the trap.');
  await expect(page.getByRole('listitem')).toHaveText([
    /^What happened/,
    /^Resolved.*Tightened the trap/,
    /^Reopened/,
    /^Resolved.*Replaced the trap/,
  ]);
  await expect(getButton(page, 'Delete')).toBeHidden();
  await saveScreenshots(page, 'issues-history');
});

test('modules: closing the resolution sheet with edits asks first', async ({
  page,
  owner,
  site,
}) => {
  await openNewIssue(page, owner, site);
  await pressButton(page, 'Resolve');
  await page.getByLabel('What was done').fill('Replaced the trap.');
  await attachPhoto(page);
  await saveScreenshots(page, 'issues-resolve');
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('What was done')).toHaveValue(
    'Replaced the trap.',
  );
});

test('modules: a task made from an issue has its fields and photos', async ({
  page,
  owner,
  site,
}) => {
  const photo = await createPhotoClient(owner, site).uploadPhoto();
  const fields = {
    unit: '4B',
    description: 'The trap is cracked.',
    photoIds: [photo.id],
  };
  await openNewIssue(page, owner, site, fields);
  await pressButton(page, 'Make a task');
  await pressButton(page, 'Save');
  await expect
    .poll(() => createSiteClient(owner, site).listAllItems(taskRoutes.list))
    .toMatchObject([{ title, ...fields }]);
});

test('modules: an issue and its task link to each other', async ({
  page,
  owner,
  site,
}) => {
  await openNewIssue(page, owner, site);
  await pressButton(page, 'Make a task');
  await page.getByLabel('Title', { exact: true }).fill('Call the plumber');
  await pressButton(page, 'Save');
  await pressButton(page, /^Call the plumber/);
  await pressButton(page, /From this issue, still open/);

  await expect(getButton(page, 'Resolve')).toBeVisible();
});

test('offline: a task is saved although its issue was deleted meanwhile', async ({
  page,
  owner,
  site,
}) => {
  const client = createSiteClient(owner, site);
  const record = await openNewIssue(page, owner, site);
  await pressButton(page, 'Make a task');
  await setOffline(page, true);
  await pressButton(page, 'Save');
  await client.callRoute(issueRoutes.delete, { record });
  await setOffline(page, false);

  await expect
    .poll(() => client.listAllItems(taskRoutes.list))
    .toMatchObject([{ title, issueId: null }]);
});

test("modules: an edit keeps another user's change to a different field", async ({
  page,
  server,
  owner,
  site,
}) => {
  const client = createSiteClient(owner, site);
  const record = await openNewIssue(
    page,
    await server.createMember(site),
    site,
  );
  await pressButton(page, 'Edit');
  await page.getByLabel('What happened').fill('The trap is cracked.');

  await setOffline(page, true);
  await client.callRoute(issueRoutes.update, { record, body: { unit: '2A' } });
  const refetch = page.waitForResponse(`**/issues/${record.id}`);
  await setOffline(page, false);
  await refetch;

  await pressButton(page, 'Save');
  await expect
    .poll(() => client.callRoute(issueRoutes.get, { record }))
    .toMatchObject({ unit: '2A', description: 'The trap is cracked.' });
});

test('modules: open and resolved issues are listed separately', async ({
  page,
  demo,
}) => {
  await openIssues(page, demo.owner);
  const openIssue = getButton(page, /Damp patch in living room/);
  await expect(openIssue).toContainText('Reopened');
  await saveScreenshots(page, 'issues');
  await openIssue.click();
  await saveScreenshots(page, 'issues-detail');
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'Resolved' }).click();
  await expect(getButton(page, /No hot water/)).toContainText('pressure valve');
  await expect(openIssue).toBeHidden();
  await saveScreenshots(page, 'issues-resolved');
});

test('offline: an issue with a photo is added, resolved and sent on reconnect', async ({
  page,
  owner,
  site,
}) => {
  await openIssues(page, owner);
  await expect(getVisibleText(page, 'No open issues')).toBeVisible();
  await setOffline(page, true);
  await pressButton(page, 'Add issue');
  await page.getByLabel('What went wrong').fill(title);
  await attachPhoto(page);
  await pressButton(page, 'Save');
  await saveScreenshots(page, 'issues-offline');
  await pressButton(page, /Leak under the sink.*Pending/);
  await resolveIssue(page, 'Replaced the trap.');
  await setOffline(page, false);
  await expect
    .poll(() => createSiteClient(owner, site).listAllItems(issueRoutes.list))
    .toMatchObject([{ status: 'resolved', photoIds: [expect.any(String)] }]);
});
