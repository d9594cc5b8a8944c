import { homeRoutes } from '@siteroll/core/contracts/home';
import {
  inventoryRoutes,
  MAX_QUANTITY,
} from '@siteroll/core/contracts/inventory';
import { isOnShoppingList } from '@siteroll/core/inventory/reorder';
import { randomUUID } from 'node:crypto';
import { setUpSiteFixture } from '../helpers/setUpSiteFixture';

const fixture = setUpSiteFixture('2027-03-01T15:00:00Z');

function createItem(fields) {
  return fixture.ownerClient.callRoute(inventoryRoutes.create, {
    body: { name: 'Filters', ...fields },
  });
}

function adjustQuantity(client, record, delta, headers = {}) {
  return client.callRoute(inventoryRoutes.adjust, {
    record,
    body: { delta },
    headers,
  });
}

function getItem(record) {
  return fixture.ownerClient.callRoute(inventoryRoutes.get, { record });
}

test('concurrent steps by two users all count', async () => {
  const item = await createItem({ qty: 20 });
  await Promise.all(
    [fixture.ownerClient, fixture.memberClient].flatMap(client =>
      Array.from({ length: 5 }, () => adjustQuantity(client, item, -1)),
    ),
  );
  expect(await getItem(item)).toMatchObject({ qty: 10 });
});

test('a retried step counts once', async () => {
  const item = await createItem({ qty: 5 });
  const headers = { 'idempotency-key': randomUUID() };
  await adjustQuantity(fixture.memberClient, item, 1, headers);
  await adjustQuantity(fixture.memberClient, item, 1, headers);
  expect(await getItem(item)).toMatchObject({ qty: 6 });
});

test.each([
  [0, -1],
  [MAX_QUANTITY, 1],
])('a quantity of %i is unchanged by a step of %i', async (qty, delta) => {
  const item = await createItem({ qty });
  expect(await adjustQuantity(fixture.memberClient, item, delta)).toMatchObject(
    { qty },
  );
});

test('renaming an item changes no other field', async () => {
  const record = await createItem({ qty: 5, reorderAt: 2, needsReorder: true });
  const actual = await fixture.memberClient.callRoute(inventoryRoutes.update, {
    record,
    body: { name: 'Bulbs' },
  });
  expect(actual).toEqual({ ...record, name: 'Bulbs' });
});

test('a negative quantity is rejected with a field error', async () => {
  const response = await fixture.ownerClient.sendRequest(
    inventoryRoutes.create,
    { body: { name: 'Filters', qty: -1 } },
  );
  expect(response).toMatchObject({
    status: 400,
    body: { fields: { qty: 'Enter 0 or more.' } },
  });
});

test('paging returns each of several items with the same name once', async () => {
  const items = await Promise.all(
    Array.from({ length: 5 }, () => createItem()),
  );
  const listedItems = await fixture.ownerClient.listAllItems(
    inventoryRoutes.list,
  );
  expect(listedItems.map(item => item.id)).toEqual(
    items.map(item => item.id).sort(),
  );
});

test.each([
  [{ qty: 3, reorderAt: 2 }, false],
  [{ qty: 2, reorderAt: 2 }, true],
  [{ qty: 0, reorderAt: 0 }, true],
  [{ qty: 0, reorderAt: null }, false],
  [{ qty: 9, reorderAt: null, needsReorder: true }, true],
])('the tile and the shopping list agree on %j', async (fields, isListed) => {
  const item = await createItem(fields);
  const summaries = await fixture.ownerClient.callRoute(
    homeRoutes.getTileSummaries,
  );
  expect(isOnShoppingList(item)).toBe(isListed);
  expect(summaries.inventory.count).toBe(Number(isListed));
});
