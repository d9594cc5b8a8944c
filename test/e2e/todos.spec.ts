import { todoRoutes } from '@siteroll/core/contracts/todos';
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
import { getDialog } from './helpers/dialogs';
import { expect, test } from './helpers/fixtures';

async function openTodos(page, user) {
  await openApp(page, user);
  await openTile(page, 'todos');
}

async function addTodo(page, text) {
  await page.getByLabel('New to-do').fill(text);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: text })).toBeVisible();
}

test('modules: the owner adds, edits and deletes a to-do', async ({
  page,
  owner,
  site: _site,
}) => {
  await openTodos(page, owner);
  await expect(getVisibleText(page, 'Nothing on your list')).toBeVisible();
  await saveScreenshots(page, 'todos-empty');
  await addTodo(page, 'Call roofer');
  await expect(page.getByLabel('New to-do')).toBeFocused();

  await pressButton(page, 'Edit Call roofer');
  await page.getByLabel('To-do', { exact: true }).fill('Call the roofer');
  await saveScreenshots(page, 'todos-edit');
  await pressButton(page, 'Save');

  await pressButton(page, 'Edit Call the roofer');
  await pressButton(page, 'Delete');
  await pressButton(getDialog(page, 'Delete “Call the roofer”?'), 'Delete');
  await expect(getVisibleText(page, 'Nothing on your list')).toBeVisible();
});

test('modules: a member checks a to-do and undoes it', async ({
  page,
  server,
  site,
}) => {
  await openTodos(page, await server.createMember(site));
  await addTodo(page, 'Buy gloves');
  await page.getByRole('checkbox').click();
  await expect(page.getByRole('checkbox')).toBeHidden();
  await saveScreenshots(page, 'todos-all-done');
  await pressButton(page, 'Undo');
  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('modules: a member cannot delete a to-do', async ({
  page,
  server,
  site,
}) => {
  await openTodos(page, await server.createMember(site));
  await addTodo(page, 'Buy gloves');
  await pressButton(page, 'Edit Buy gloves');
  await expect(getButton(page, 'Save')).toBeVisible();
  await expect(getButton(page, 'Delete')).toBeHidden();
});

test('modules: done to-dos are listed on request', async ({ page, demo }) => {
  await openTodos(page, demo.owner);
  await pressButton(page, 'Show done');
  await expect(page.getByRole('checkbox').last()).toBeChecked();
  await saveScreenshots(page, 'todos');
});

test('offline: a to-do that is added and checked is sent on reconnect', async ({
  page,
  owner,
  site,
}) => {
  await openTodos(page, owner);
  await expect(getVisibleText(page, 'Nothing on your list')).toBeVisible();
  await setOffline(page, true);
  await addTodo(page, 'Cut keys');
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await page.getByRole('checkbox').click();
  await setOffline(page, false);
  await expect
    .poll(() => createSiteClient(owner, site).listAllItems(todoRoutes.list))
    .toMatchObject([{ text: 'Cut keys', done: true }]);
});
