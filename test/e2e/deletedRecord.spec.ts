import { taskRoutes } from '@siteroll/core/contracts/tasks';
import { createSiteClient } from '../helpers/siteClient';
import {
  getVisibleText,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { readShareSheet } from './helpers/device';
import { getDialog } from './helpers/dialogs';
import { expect } from './helpers/fixtures';
import { openTask, test } from './helpers/tasks';

const EDIT_LABEL = 'Change task “Leak under bathroom sink”';
const DESCRIPTION =
  'The trap is cracked at the nut. Bring a 1¼ inch P-trap and tape.';
const COMMENT = 'The tenant is home after 3.';

/** Theo edits and comments on a task offline, the owner deletes it, and Theo opens Waiting changes. */
test.beforeEach(async ({ page, board }) => {
  await openTask(page, board.theo, board.leakTask);
  await pressButton(page, 'Edit');
  await page.getByLabel('Description', { exact: true }).fill(DESCRIPTION);
  await page.getByLabel('Room', { exact: true }).fill('En suite');
  await setOffline(page, true);
  await pressButton(page, 'Save');
  await page.getByLabel('Comment', { exact: true }).fill(COMMENT);
  await pressButton(page, 'Post comment');
  await createSiteClient(board.owner, board.site).callRoute(taskRoutes.delete, {
    record: board.leakTask,
  });
  await setOffline(page, false);
  await pressButton(page, '2 changes weren’t saved · See why');
});

test('outbox: an edit of a deleted task is saved as a new task', async ({
  page,
  board,
}) => {
  await pressButton(page, `Keep: ${EDIT_LABEL}`);
  await expect(getDialog(page, EDIT_LABEL)).toContainText(DESCRIPTION);
  await saveScreenshots(page, 'outbox-deleted-record');
  await pressButton(page, /^Save as a new task/);
  await expect(getVisibleText(page, 'Nothing is waiting')).toBeVisible();
  expect(await board.listTasks({ photoId: board.leakPhoto.id })).toMatchObject([
    { title: board.leakTask.title, description: DESCRIPTION, room: 'En suite' },
  ]);
});

test('outbox: a rejected comment is shared as text', async ({ page }) => {
  await pressButton(page, /^Comment on/);
  await pressButton(page, /^Share/);
  expect((await readShareSheet(page)).text).toContain(COMMENT);
});

test('outbox: the text of every unsent change is copied at once', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await saveScreenshots(page, 'outbox-deleted-list');
  await pressButton(page, 'Copy all unsent text');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`${EDIT_LABEL}
Description: ${DESCRIPTION}
Room: En suite

Comment on “Leak under bathroom sink”
Text: ${COMMENT}`);
});
