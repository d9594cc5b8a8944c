import { siteRoutes } from '@siteroll/core/contracts/sites';
import { eq } from 'drizzle-orm';
import { createLocalBilling } from '../../dev/billing/localBilling';
import { sites } from '../../server/src/db/schema/sites';
import {
  confirmPendingPurchase,
  purchasePlan,
  restorePlan,
} from '../../src/services/subscription/purchases';
import { startHeadlessApp } from '../helpers/headlessApp';
import { startTestServer } from '../helpers/testServer';
import { createLogger } from '../../server/src/http/logging';

let server;
let owner;
let app;
let context;

beforeAll(async () => {
  server = await startTestServer({ logger: createLogger('silent') });
});

beforeEach(async () => {
  owner = await server.createUser();
  const site = await server.createSite(owner);
  app = await startHeadlessApp(server.url, owner, site);
  context = {
    billing: createLocalBilling(app.device.keyValueStore),
    api: app.account.api,
    siteId: site.id,
    savePendingSlot: jest.fn(),
  };
});

afterEach(async () => {
  jest.restoreAllMocks();
  await app.stop();
});

afterAll(() => server.stop());

async function getPlan({ siteId }) {
  return (await owner.callRoute(siteRoutes.get, { params: { siteId } }))
    .subPlan;
}

async function createSecondSiteContext() {
  return { ...context, siteId: (await server.createSite(owner)).id };
}

test('a purchase that the server cannot verify stays pending until it is confirmed', async () => {
  jest
    .spyOn(server.services.stores.get('local'), 'fetchSubscription')
    .mockRejectedValueOnce(new Error('Store outage'));
  expect(await purchasePlan(context, 'yearly')).toBe('unconfirmed');
  expect(context.savePendingSlot).toHaveBeenLastCalledWith(1);

  await confirmPendingPurchase(context, 1);
  expect(context.savePendingSlot).toHaveBeenLastCalledWith(null);
  expect(await getPlan(context)).toBe('yearly');
});

test('the store is not opened when the server has no store configured', async () => {
  jest.replaceProperty(server.services, 'stores', new Map());
  const purchase = jest.spyOn(context.billing, 'purchase');
  await expect(purchasePlan(context, 'yearly')).rejects.toMatchObject({
    code: 'purchases_unavailable',
  });
  expect(purchase).not.toHaveBeenCalled();
});

test('a plan change from another store account starts no second subscription', async () => {
  await purchasePlan(context, 'monthly');
  const billing = { restore: async () => [], purchase: jest.fn() };
  expect(await purchasePlan({ ...context, billing }, 'yearly')).toBe(
    'otherStoreAccount',
  );
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('a restore does not take the plan of another site', async () => {
  await purchasePlan(context, 'monthly');
  expect(await restorePlan(await createSecondSiteContext())).toBe('notFound');
  expect(await getPlan(context)).toBe('monthly');
});

test('a restore moves the plan of a deleted site to a site with no plan', async () => {
  await purchasePlan(context, 'monthly');
  await server.services.db.delete(sites).where(eq(sites.id, context.siteId));
  const secondContext = await createSecondSiteContext();
  expect(await restorePlan(secondContext)).toBe('restored');
  expect(await getPlan(secondContext)).toBe('monthly');
});
