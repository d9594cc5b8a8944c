import { siteRoutes } from '@siteroll/core/contracts/sites';
import { subscriptionRoutes } from '@siteroll/core/contracts/subscriptions';
import { eq } from 'drizzle-orm';
import { sites } from '../../server/src/db/schema/sites';
import { subscriptions } from '../../server/src/db/schema/subscriptions';
import { createLogger } from '../../server/src/http/logging';
import { grantPlan } from '../../server/src/modules/subscriptions/entitlement';
import { dailyVerificationJob } from '../../server/src/modules/subscriptions/verificationJobs';
import { createAppStoreClient } from '../../server/src/services/stores/appStoreClient';
import { createStoreClients } from '../../server/src/services/stores/storeConfig';
import {
  appStoreCredentials,
  startFakeAppStore,
} from '../helpers/stores/fakeAppStore';
import { startFakeGooglePlay } from '../helpers/stores/fakeGooglePlay';
import { stubJobQueue } from '../helpers/stubJobQueue';
import { startTestServer } from '../helpers/testServer';

const START_TIME = '2027-03-01T12:00:00.000Z';
const EXPIRY_TIME = '2027-04-01T12:00:00.000Z';
const HOUR_AFTER_EXPIRY = '2027-04-01T13:00:00.000Z';
const MONTHLY_PRODUCT_ID = 'app.siteroll.site1.monthly';
const YEARLY_PRODUCT_ID = 'app.siteroll.site1.yearly';

const stores = {};
const queuedJobs = [];
let server;
let owner;
let site;

// Jobs run only when a test calls `runQueuedJobs`.
const manualJobQueue = {
  ...stubJobQueue,
  enqueueJob: async (_db, job, payload) => queuedJobs.push({ job, payload }),
};

beforeAll(async () => {
  stores.appStore = await startFakeAppStore();
  stores.appStoreSandbox = await startFakeAppStore('Sandbox');
  stores.googlePlay = await startFakeGooglePlay();
  server = await startTestServer({
    jobs: manualJobQueue,
    logger: createLogger('silent'),
    stores: createStoreClients({
      appStore: {
        ...appStoreCredentials,
        url: stores.appStore.url,
        sandboxUrl: stores.appStoreSandbox.url,
      },
      googlePlay: { ...stores.googlePlay, packageName: 'app.siteroll' },
    }),
  });
});

beforeEach(async () => {
  server.clock.setTime(START_TIME);
  owner = await server.createUser();
  site = await createLapsedSite();
});

afterEach(async () => {
  queuedJobs.length = 0;
  for (const store of Object.values(stores)) {
    store.failureStatus = undefined;
  }
  await server.services.db.delete(subscriptions);
});

afterAll(async () => {
  await server.stop();
  await Promise.all(Object.values(stores).map(store => store.close()));
});

/** The site's routes, called as its owner. */
async function createLapsedSite(siteOwner = owner) {
  const { id } = await server.createSite(siteOwner);
  await server.expireTrial({ id });
  const params = { siteId: id };
  const getSite = () => siteOwner.callRoute(siteRoutes.get, { params });
  return {
    id,
    getSite,
    getStatus: async () => (await getSite()).subStatus,
    getSubscription: async () =>
      (await siteOwner.callRoute(subscriptionRoutes.get, { params }))
        .subscription,
    reserveSlot: async () =>
      (await siteOwner.callRoute(subscriptionRoutes.reserveSlot, { params }))
        .slot,
    deleteSite: () => server.services.db.delete(sites).where(eq(sites.id, id)),
    /** Resolves with `accepted` or the error code. */
    async submitReceipt(body) {
      const response = await siteOwner.sendRequest(
        subscriptionRoutes.submitReceipt,
        { params, body },
      );
      return (await response.json()).code ?? 'accepted';
    },
  };
}

function addPurchase(storeName, fields?) {
  return stores[storeName].addPurchase({
    siteId: site.id,
    productId: MONTHLY_PRODUCT_ID,
    expiresAt: EXPIRY_TIME,
    ...fields,
  });
}

async function subscribeSite(storeName, fields?) {
  const purchase = addPurchase(storeName, fields);
  expect(await site.submitReceipt(purchase)).toBe('accepted');
  return purchase;
}

async function runQueuedJobs() {
  for (const { job, payload } of queuedJobs.splice(0)) {
    await job.runJob(server.createContext(), payload);
  }
}

async function runDailyJob() {
  await dailyVerificationJob.runJob(server.createContext(), {});
  await runQueuedJobs();
}

describe.each(['appStore', 'googlePlay'])('%s', storeName => {
  test('a purchase activates a lapsed site', async () => {
    await subscribeSite(storeName);
    expect(await site.getSite()).toMatchObject({
      subStatus: 'active',
      subPlan: 'monthly',
      isRenewing: true,
    });
    expect(await site.getSubscription()).toMatchObject({
      state: 'renewing',
      expiresAt: EXPIRY_TIME,
      isSandbox: false,
    });
  });

  test('the plan comes from the store, not from the receipt', async () => {
    await site.submitReceipt({
      ...addPurchase(storeName),
      productId: YEARLY_PRODUCT_ID,
    });
    expect((await site.getSite()).subPlan).toBe('monthly');
  });

  test.each(['2000000123456789', 'forged'])(
    'the forged token %s is rejected',
    async token => {
      expect(
        await site.submitReceipt({ ...addPurchase(storeName), token }),
      ).toBe('receipt_invalid');
      expect(await site.getStatus()).toBe('lapsed');
    },
  );

  test('a product that is not a plan is rejected', async () => {
    const purchase = addPurchase(storeName, { productId: 'app.siteroll.tip' });
    expect(await site.submitReceipt(purchase)).toBe('receipt_invalid');
  });

  test.each(['expired', 'refunded', 'onHold'])(
    'a subscription with status %s is rejected',
    async status => {
      expect(await site.submitReceipt(addPurchase(storeName, { status }))).toBe(
        'subscription_inactive',
      );
    },
  );

  test('a receipt can be submitted again for its own site', async () => {
    expect(await site.submitReceipt(await subscribeSite(storeName))).toBe(
      'accepted',
    );
    expect(await site.getStatus()).toBe('active');
  });

  test('a receipt that is reused for a second site is rejected', async () => {
    const purchase = await subscribeSite(storeName);
    const secondSite = await createLapsedSite();
    expect(await secondSite.submitReceipt(purchase)).toBe('receipt_in_use');
    expect(await secondSite.getStatus()).toBe('lapsed');
    expect(await site.getStatus()).toBe('active');
  });

  test('another owner cannot submit a receipt before its purchaser does', async () => {
    const foreignSite = await createLapsedSite(await server.createUser());
    expect(await foreignSite.submitReceipt(addPurchase(storeName))).toBe(
      'receipt_in_use',
    );
  });

  test('a store outage is reported as retryable', async () => {
    stores[storeName].failureStatus = 500;
    expect(await site.submitReceipt(addPurchase(storeName))).toBe(
      'store_unavailable',
    );
  });

  test('the site stays active between a renewal and the next daily job', async () => {
    await subscribeSite(storeName);
    server.clock.setTime('2027-04-02T12:00:00Z');
    expect(await site.getStatus()).toBe('active');
  });

  describe('daily job', () => {
    async function reportChange(change) {
      Object.assign(await subscribeSite(storeName), change);
      queuedJobs.length = 0;
      await runDailyJob();
    }

    test('a renewal extends the plan', async () => {
      await reportChange({ expiresAt: '2027-05-01T12:00:00Z' });
      server.clock.setTime('2027-04-20T00:00:00Z');
      expect(await site.getStatus()).toBe('active');
    });

    test('a cancelled plan lasts exactly its paid period', async () => {
      await reportChange({ status: 'cancelled' });
      expect(await site.getSite()).toMatchObject({
        subStatus: 'active',
        paidUntil: EXPIRY_TIME,
        isRenewing: false,
      });
    });

    test('a refund lapses the site within the paid period', async () => {
      await reportChange({ status: 'refunded' });
      expect(await site.getSite()).toMatchObject({
        subStatus: 'lapsed',
        subPlan: null,
      });
    });

    test.each(['expired', 'onHold'])(
      'status %s lapses the site',
      async status => {
        await reportChange({ status });
        server.clock.setTime(HOUR_AFTER_EXPIRY);
        expect(await site.getStatus()).toBe('lapsed');
      },
    );

    test('a grace period keeps the site active until it ends', async () => {
      const graceEndsAt = '2027-04-17T12:00:00.000Z';
      await reportChange({ status: 'gracePeriod', graceEndsAt });
      expect((await site.getSite()).paidUntil).toBe(graceEndsAt);
    });

    test('a deferred plan change keeps the current plan', async () => {
      await reportChange({ renewalProductId: YEARLY_PRODUCT_ID });
      expect(await site.getSubscription()).toMatchObject({
        plan: 'monthly',
        renewalPlan: 'yearly',
      });
    });

    test('a recovered payment reactivates the site', async () => {
      const purchase = await subscribeSite(storeName);
      purchase.status = 'onHold';
      await runDailyJob();
      purchase.status = 'active';
      await runDailyJob();
      expect(await site.getStatus()).toBe('active');
    });

    test.each([401, 429, 500])(
      'store status %d fails the job and keeps the plan',
      async status => {
        await subscribeSite(storeName);
        stores[storeName].failureStatus = status;
        await expect(runDailyJob()).rejects.toThrow(`status=${status}`);
        expect(await site.getStatus()).toBe('active');
      },
    );
  });
});

describe('App Store', () => {
  test('a sandbox purchase is accepted and marked', async () => {
    await subscribeSite('appStoreSandbox');
    expect((await site.getSubscription()).isSandbox).toBe(true);
  });

  test('a sandbox purchase is accepted before the first release, when production returns 401', async () => {
    stores.appStore.failureStatus = 401;
    expect(await site.submitReceipt(addPurchase('appStoreSandbox'))).toBe(
      'accepted',
    );
  });

  test('a client with no sandboxUrl does not find a sandbox purchase', async () => {
    const client = createAppStoreClient({
      ...appStoreCredentials,
      url: stores.appStore.url,
    });
    expect(
      await client.fetchSubscription(addPurchase('appStoreSandbox')),
    ).toBeNull();
  });

  test('each site of one customer receives the subscription in its own slot', async () => {
    const secondSite = await createLapsedSite();
    const secondPurchase = addPurchase('appStore', {
      customerId: owner.id,
      siteId: secondSite.id,
      productId: 'app.siteroll.site2.yearly',
      expiresAt: '2028-03-01T12:00:00Z',
    });
    await subscribeSite('appStore', { customerId: owner.id });
    await secondSite.submitReceipt(secondPurchase);
    expect((await site.getSite()).subPlan).toBe('monthly');
    expect((await secondSite.getSite()).subPlan).toBe('yearly');
  });

  test('a subscription that is purchased again for another site stops paying for the first', async () => {
    const purchase = await subscribeSite('appStore');
    const secondSite = await createLapsedSite(await server.createUser());
    purchase.siteId = secondSite.id;
    expect(await secondSite.submitReceipt(purchase)).toBe('accepted');
    expect(await site.getStatus()).toBe('lapsed');
  });
});

describe('Google Play', () => {
  test('an accepted purchase is acknowledged', async () => {
    const purchase = await subscribeSite('googlePlay');
    await runQueuedJobs();
    expect(purchase.isAcknowledged).toBe(true);
  });

  test('a pending purchase is neither accepted nor acknowledged', async () => {
    const purchase = addPurchase('googlePlay', {
      status: 'pending',
      expiresAt: undefined,
    });
    expect(await site.submitReceipt(purchase)).toBe('purchase_pending');
    await runDailyJob();
    expect(purchase.isAcknowledged).toBeUndefined();
  });

  test('a licence tester’s purchase is accepted and marked', async () => {
    await subscribeSite('googlePlay', { testPurchase: {} });
    expect((await site.getSubscription()).isSandbox).toBe(true);
  });

  test('a plan change invalidates the linked token', async () => {
    const monthlyPurchase = await subscribeSite('googlePlay');
    await subscribeSite('googlePlay', {
      siteId: undefined,
      productId: YEARLY_PRODUCT_ID,
      linkedPurchaseToken: monthlyPurchase.token,
    });
    await runDailyJob();
    expect(await site.submitReceipt(monthlyPurchase)).toBe(
      'subscription_inactive',
    );
    expect((await site.getSite()).subPlan).toBe('yearly');
  });

  test('a resubscription in the Play Store returns to the site of the expired token', async () => {
    const expiredPurchase = await subscribeSite('googlePlay');
    expiredPurchase.status = 'expired';
    await runDailyJob();
    await subscribeSite('googlePlay', {
      siteId: undefined,
      outOfAppPurchaseContext: { expiredPurchaseToken: expiredPurchase.token },
    });
    expect(await site.getStatus()).toBe('active');
  });
});

describe('slots', () => {
  test('concurrent reservations give each site of an owner its own slot', async () => {
    const ownerSites = [
      site,
      await createLapsedSite(),
      await createLapsedSite(),
    ];
    const slots = await Promise.all(
      ownerSites.map(({ reserveSlot }) => reserveSlot()),
    );
    expect(slots.sort()).toEqual([1, 2, 3]);
  });

  test('a site keeps its slot', async () => {
    await site.reserveSlot();
    expect(await site.reserveSlot()).toBe(1);
  });
});

describe('the subscription of a deleted site', () => {
  let purchase;

  beforeEach(async () => {
    purchase = await subscribeSite('appStore');
    await site.deleteSite();
  });

  test('occupies its slot while it is active', async () => {
    expect(await (await createLapsedSite()).reserveSlot()).toBe(2);
  });

  test('frees its slot when it ends', async () => {
    purchase.status = 'expired';
    await runDailyJob();
    expect(await (await createLapsedSite()).reserveSlot()).toBe(1);
  });

  test('is restored to only one of two sites that submit it concurrently', async () => {
    const ownerSites = [await createLapsedSite(), await createLapsedSite()];
    const outcomes = await Promise.all(
      ownerSites.map(({ submitReceipt }) => submitReceipt(purchase)),
    );
    expect(outcomes.sort()).toEqual(['accepted', 'receipt_in_use']);
  });

  test('cannot be restored by another owner', async () => {
    const foreignSite = await createLapsedSite(await server.createUser());
    expect(await foreignSite.submitReceipt(purchase)).toBe('receipt_in_use');
  });
});

test('a plan that the operator granted survives a store refund', async () => {
  const grantedUntil = '2027-03-20T00:00:00.000Z';
  await grantPlan(server.services.db, site.id, grantedUntil);
  (await subscribeSite('appStore')).status = 'refunded';
  await runDailyJob();
  expect((await site.getSite()).paidUntil).toBe(grantedUntil);
});
