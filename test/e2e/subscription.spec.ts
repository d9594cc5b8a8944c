import { subscriptionRoutes } from '@siteroll/core/contracts/subscriptions';
import { todoRoutes } from '@siteroll/core/contracts/todos';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import { subscriptions } from '../../server/src/db/schema/subscriptions';
import { updateEntitlement } from '../../server/src/modules/subscriptions/entitlement';
import {
  getButton,
  getVisibleText,
  openApp,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { expect, test } from './helpers/fixtures';
import { restartApp } from './helpers/restart';

const SUBSCRIBE_YEARLY = 'Subscribe for $99.99 a year';

test.beforeEach(async ({ page, owner, site: _site }) => {
  await openApp(page, owner);
  await expect(getButton(page, 'Trial: 30 days left')).toBeVisible();
});

async function openSubscription(page, billingMode = '') {
  await page.goto(`/app.html?billing=${billingMode}`);
  await openTile(page, 'subscription');
}

async function addTodo(page, text) {
  await page.getByLabel('New to-do').fill(text);
  await page.keyboard.press('Enter');
}

async function listSavedTodos(owner, site) {
  const { items } = await owner.callRoute(todoRoutes.list, {
    params: { siteId: site.id },
  });
  return items.map(todo => todo.text);
}

async function seedSubscription({ server, owner, site }, state) {
  const { db } = server.services;
  await server.expireTrial(site);
  await owner.callRoute(subscriptionRoutes.submitReceipt, {
    params: { siteId: site.id },
    body: {
      store: 'local',
      productId: 'app.siteroll.site1.monthly',
      token: site.id,
    },
  });
  await db
    .update(subscriptions)
    .set({
      state,
      store: 'app_store',
      isSandbox: false,
      expiresAt: addDays(new Date(), 3).toISOString(),
    })
    .where(eq(subscriptions.siteId, site.id));
  await updateEntitlement(db, site.id);
}

test('the owner of a lapsed site buys a plan and edits again', async ({
  page,
  server,
  owner,
  site,
}) => {
  await server.expireTrial(site);
  await restartApp(page);
  await openTile(page, 'todos');
  await expect(page.getByLabel('New to-do')).toHaveCount(0);
  await pressButton(page, /^Read-only/);
  await expect(getVisibleText(page, 'No active plan')).toBeVisible();
  await saveScreenshots(page, 'subscription-lapsed');

  await page.getByRole('radio', { name: /Monthly/ }).click();
  await pressButton(page, 'Subscribe for $9.99 a month');
  await expect(getVisibleText(page, 'Monthly plan')).toBeVisible();
  await expect(page.getByText(/^Renews on \w{3}, \w{3} \d/)).toBeVisible();
  await saveScreenshots(page, 'subscription-active');

  await pressButton(page, 'Back');
  await addTodo(page, 'Call roofer');
  await expect.poll(() => listSavedTodos(owner, site)).toEqual(['Call roofer']);
});

test('offline: a queued change that the lapsed site rejects is sent after the purchase', async ({
  page,
  server,
  owner,
  site,
}) => {
  await openTile(page, 'todos');
  await expect(getVisibleText(page, 'Nothing on your list')).toBeVisible();
  await setOffline(page, true);
  await addTodo(page, 'Order salt');
  await server.expireTrial(site);
  await setOffline(page, false);
  await expect(getButton(page, /^1 change wasn’t saved/)).toBeVisible();

  await pressButton(page, /^Read-only/);
  await pressButton(page, SUBSCRIBE_YEARLY);
  await expect.poll(() => listSavedTodos(owner, site)).toEqual(['Order salt']);
});

test('offline: a purchase says that it needs the server', async ({ page }) => {
  await openSubscription(page);
  await expect(getButton(page, SUBSCRIBE_YEARLY)).toBeVisible();
  await setOffline(page, true);
  await pressButton(page, SUBSCRIBE_YEARLY);
  await expect(page.getByRole('alert')).toContainText('can’t reach the server');
});

test('a trial shows its days left and both prices', async ({ page }) => {
  await pressButton(page, 'Trial: 30 days left');
  await expect(getVisibleText(page, '30 days left')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([
    /Monthly.*\$9\.99/,
    /Yearly.*Save 16%.*\$99\.99/,
  ]);
  await saveScreenshots(page, 'subscription-trial');
});

test('the owner switches from the yearly to the monthly plan', async ({
  page,
}) => {
  await openSubscription(page);
  await pressButton(page, SUBSCRIBE_YEARLY);
  await expect(getVisibleText(page, 'Yearly plan')).toBeVisible();
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await pressButton(page, 'Switch to $9.99 a month');
  await expect(getVisibleText(page, 'Monthly plan')).toBeVisible();
});

test('a cancelled purchase leaves the trial unchanged', async ({ page }) => {
  await openSubscription(page, 'cancelled');
  await pressButton(page, SUBSCRIBE_YEARLY);
  await expect(page.getByText(/^Purchase canceled/)).toBeVisible();
  await expect(getVisibleText(page, '30 days left')).toBeVisible();
});

test('a declined purchase shows an error and can be retried', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openSubscription(page, 'declined');
  await pressButton(page, SUBSCRIBE_YEARLY);
  await expect(page.getByRole('alert')).toContainText(
    'couldn’t complete the purchase',
  );
  await expect(getButton(page, SUBSCRIBE_YEARLY)).toBeEnabled();
  await saveScreenshots(page, 'subscription-declined');
});

test.describe('a purchase that the store completes later', () => {
  test.beforeEach(async ({ page }) => {
    await openSubscription(page, 'pending');
    await pressButton(page, SUBSCRIBE_YEARLY);
    await expect(page.getByText(/^The store is waiting/)).toBeVisible();
    await expect(getButton(page, SUBSCRIBE_YEARLY)).toHaveCount(0);
  });

  test('is activated by Restore', async ({ page }) => {
    await saveScreenshots(page, 'subscription-pending');
    await pressButton(page, 'Restore purchase');
    await expect(getVisibleText(page, 'Yearly plan')).toBeVisible();
  });

  test('is activated when the app reconnects', async ({ page }) => {
    await setOffline(page, true);
    await setOffline(page, false);
    await expect(getVisibleText(page, 'Yearly plan')).toBeVisible();
    await expect(page.getByText(/^The store is waiting/)).toHaveCount(0);
  });

  test('is activated when the app restarts', async ({ page }) => {
    await openSubscription(page);
    await expect(getVisibleText(page, 'Yearly plan')).toBeVisible();
  });
});

test('Home warns in the last week of a cancelled plan', async ({
  page,
  server,
  owner,
  site,
}) => {
  await seedSubscription({ server, owner, site }, 'cancelled');
  await restartApp(page);
  await pressButton(page, /^This site’s plan ends in \d days/);
  await expect(page.getByText(/You won’t be charged again/)).toBeVisible();
  await saveScreenshots(page, 'subscription-cancelled');
});

test('a failed renewal links to the store and offers no second purchase', async ({
  page,
  server,
  owner,
  site,
}) => {
  await seedSubscription({ server, owner, site }, 'grace_period');
  await openSubscription(page);
  await expect(getVisibleText(page, 'Payment failed')).toBeVisible();
  await expect(getButton(page, /^Manage in the App Store/)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await saveScreenshots(page, 'subscription-grace-period');
});

test('a build with no Billing says that it takes no purchases', async ({
  page,
}) => {
  await openSubscription(page, 'none');
  await expect(
    getVisibleText(page, 'This app can’t take purchases'),
  ).toBeVisible();
  await expect(getButton(page, /^(Subscribe|Restore)/)).toHaveCount(0);
  await saveScreenshots(page, 'subscription-no-billing');
});
