import { inventoryRoutes } from '@siteroll/core/contracts/inventory';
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
import { readShareSheet } from './helpers/device';
import { getDialog } from './helpers/dialogs';
import { expect, test } from './helpers/fixtures';

async function openInventory(page, user) {
  await openApp(page, user);
  await openTile(page, 'inventory');
}

function createItem(client, fields) {
  return client.callRoute(inventoryRoutes.create, {
    body: { name: 'Filters', qty: 3, reorderAt: 2, ...fields },
  });
}

test('modules: the owner adds, edits and deletes an inventory item', async ({
  page,
  owner,
  site: _site,
}) => {
  await openInventory(page, owner);
  await expect(getVisibleText(page, 'No items yet')).toBeVisible();
  await saveScreenshots(page, 'inventory-empty');
  await pressButton(page, 'Add item');
  await page.getByLabel('Name', { exact: true }).fill('Bulbs');
  await page.getByLabel('On hand').fill('4');
  await saveScreenshots(page, 'inventory-form');
  await pressButton(page, 'Save');

  await pressButton(page, 'Bulbs');
  await pressButton(page, 'Edit');
  await page.getByLabel('Reorder at').fill('6');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Running low')).toBeVisible();
  await saveScreenshots(page, 'inventory-item');

  await pressButton(page, 'Delete');
  await pressButton(getDialog(page, 'Delete “Bulbs”?'), 'Delete');
  await expect(getVisibleText(page, 'No items yet')).toBeVisible();
});

test('modules: a member counts stock and shares the shopping list', async ({
  page,
  server,
  owner,
  site,
}) => {
  const client = createSiteClient(owner, site);
  await Promise.all(
    ['Bulbs', 'Filters', 'Gloves', 'Paint'].map(name =>
      createItem(client, { name }),
    ),
  );
  await openInventory(page, await server.createMember(site));
  await pressButton(page, 'Decrease Filters');
  await pressButton(page, 'Bulbs: 3');
  await page.getByLabel('On hand').fill('0');
  await saveScreenshots(page, 'inventory-count');
  await pressButton(page, 'Save');
  await pressButton(page, /^Gloves Reorder/);
  await page.getByRole('switch', { name: 'Flag to reorder' }).click();
  await expect(getButton(page, 'Delete')).toBeHidden();
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'To reorder 3' }).click();
  await expect(getVisibleText(page, 'Paint')).toBeHidden();
  await pressButton(page, 'Share list');
  expect((await readShareSheet(page)).text).toBe(
    'Shopping list for Maple Court\n\n- Bulbs (none left)\n- Filters (2 left)\n- Gloves (3 left)',
  );
});

test('modules: a restocked item stays in the reorder filter while it is being stepped', async ({
  page,
  owner,
  site,
}) => {
  await createItem(createSiteClient(owner, site), { qty: 2 });
  await openInventory(page, owner);
  await page.getByRole('radio', { name: 'To reorder 1' }).click();
  await pressButton(page, 'Increase Filters');
  await expect(page.getByRole('radio', { name: 'To reorder 0' })).toBeChecked();
  await expect(getButton(page, 'Filters: 3')).toBeVisible();
});

test('modules: inventory search matches the location', async ({
  page,
  demo,
}) => {
  await openInventory(page, demo.owner);
  await expect(getButton(page, /^Increase/).first()).toBeVisible();
  await saveScreenshots(page, 'inventory');
  await page.getByRole('searchbox').fill('hall CLOSET');
  await expect(getButton(page, /^Increase/)).toHaveCount(3);
});

test('modules: the inventory of a lapsed site can be shared but not changed', async ({
  page,
  server,
  owner,
  site,
}) => {
  await createItem(createSiteClient(owner, site), { qty: 1 });
  await server.expireTrial(site);
  await openInventory(page, owner);
  await expect(getButton(page, 'Share list')).toBeEnabled();
  await expect(getButton(page, /^(Increase|Add item)/)).toHaveCount(0);
  await saveScreenshots(page, 'inventory-read-only');
});

test("offline: inventory steps add to another user's steps", async ({
  page,
  server,
  owner,
  site,
}) => {
  const client = createSiteClient(owner, site);
  const record = await createItem(client, { qty: 10 });
  await openInventory(page, await server.createMember(site));
  await expect(getButton(page, 'Filters: 10')).toBeVisible();
  await setOffline(page, true);
  await pressButton(page, 'Decrease Filters');
  await pressButton(page, 'Decrease Filters');
  await expect(getButton(page, 'Filters: 8')).toBeVisible();
  await saveScreenshots(page, 'inventory-offline');

  await client.callRoute(inventoryRoutes.adjust, {
    record,
    body: { delta: -3 },
  });
  await setOffline(page, false);
  await expect(getButton(page, 'Filters: 5')).toBeVisible();
});

test('offline: a typed count that equals the cached one is still sent', async ({
  page,
  owner,
  site,
}) => {
  const client = createSiteClient(owner, site);
  const record = await createItem(client, { qty: 10 });
  await openInventory(page, owner);
  await pressButton(page, 'Filters: 10');
  await setOffline(page, true);
  await client.callRoute(inventoryRoutes.update, { record, body: { qty: 4 } });
  await pressButton(page, 'Save');
  await setOffline(page, false);
  await expect
    .poll(() => client.callRoute(inventoryRoutes.get, { record }))
    .toMatchObject({ qty: 10 });
});
