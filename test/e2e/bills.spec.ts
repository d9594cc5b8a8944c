import { billRoutes } from '@siteroll/core/contracts/bills';
import { createBill } from '../helpers/createBill';
import {
  getButton,
  getVisibleText,
  openApp,
  openTile,
  pressButton,
  saveScreenshots,
} from './helpers/app';
import { pickDate, recordOpenedUrls } from './helpers/device';
import { expect, test } from './helpers/fixtures';

test.beforeEach(async ({ page, server }) => {
  const now = new Date('2027-01-07T12:00:00Z');
  server.clock.setTime(now);
  await page.clock.setSystemTime(now);
});

async function openBills(page, user) {
  await openApp(page, user);
  await openTile(page, 'bills');
}

test('modules: the owner adds, edits and deletes a bill', async ({
  page,
  owner,
  site,
}) => {
  const listBills = async () =>
    (await owner.callRoute(billRoutes.list, { params: { siteId: site.id } }))
      .items;
  const getField = label => page.getByLabel(label, { exact: true });
  await openBills(page, owner);
  await expect(getVisibleText(page, 'No bills yet')).toBeVisible();
  await saveScreenshots(page, 'bills-empty');

  await pressButton(page, 'Add by hand');
  await getField('Payee').fill('Ortega Plumbing');
  await getField('Amount').fill('1,250');
  await getField('Last four digits of the account').fill('60417729');
  await pressButton(page, 'Save bill');
  await expect(
    getVisibleText(page, 'Enter only the last four digits.'),
  ).toBeVisible();
  await saveScreenshots(page, 'bill-form-errors');

  await getField('Last four digits of the account').fill('7729');
  await pressButton(page, /^Type/);
  await page.getByRole('radio', { name: 'Invoice' }).click();
  await pickDate(getButton(page, /^Due date/), '2027-01-22');
  await pressButton(page, 'Save bill');
  await expect.poll(listBills).toMatchObject([
    {
      kind: 'invoice',
      amount: '1250.00',
      dueDate: '2027-01-22',
      payUrl: null,
    },
  ]);

  await pressButton(page, /Ortega Plumbing/);
  await pressButton(page, 'Edit');
  await getField('Amount').fill('0700');
  await pressButton(page, 'Save bill');
  await expect(getVisibleText(page, '$700.00')).toBeVisible();

  await pressButton(page, 'Delete');
  await pressButton(
    page.getByRole('dialog', { name: /Ortega Plumbing/ }),
    'Delete',
  );
  await expect.poll(listBills).toEqual([]);
});

test('modules: marking a bill paid changes the month’s total, and Undo restores it', async ({
  page,
  owner,
  site,
}) => {
  for (const fields of [
    { recurring: true },
    {
      kind: 'invoice',
      payee: 'Ortega Plumbing',
      amount: '386',
      dueDate: '2027-01-04',
    },
    {
      kind: 'vehicle_payment',
      payee: 'Summit Auto Finance',
      amount: '412.88',
      dueDate: '2027-01-08',
      recurring: true,
    },
    {
      kind: 'vehicle_insurance',
      payee: 'Redstone Mutual',
      amount: '127.50',
      dueDate: '2027-02-02',
    },
    {
      payee: 'Clearbrook Water',
      amount: '118.35',
      dueDate: '2027-01-05',
      paidAt: '2027-01-03T12:00:00Z',
    },
  ]) {
    await createBill(owner, site.id, fields);
  }
  await openBills(page, owner);
  await expect(getVisibleText(page, '$1,059.90')).toBeVisible();
  await expect(getVisibleText(page, '$941.55 to pay')).toBeVisible();
  await saveScreenshots(page, 'bills-list');

  await pressButton(page, /Ortega Plumbing.*3 days late/);
  await pressButton(page, 'Mark paid');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Mark paid');
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, '$555.55 to pay')).toBeVisible();
});

test('modules: a bill’s website opens only after its domain is shown', async ({
  page,
  owner,
  site,
}) => {
  await createBill(owner, site.id, {
    payUrl: 'northfield.example.com/pay',
    accountLast4: '7254',
    recurring: true,
  });
  await openBills(page, owner);
  const openedUrls = await recordOpenedUrls(page);
  await pressButton(page, /Northfield Electric.*Utility/);
  await saveScreenshots(page, 'bill-detail');
  await pressButton(page, /Payment website/);
  await expect(page.getByRole('dialog')).toContainText(
    'going to northfield.example.com.',
  );
  await saveScreenshots(page, 'bill-website');
  expect(openedUrls).toEqual([]);
  await pressButton(page, 'Open website');
  await expect
    .poll(() => openedUrls)
    .toEqual(['https://northfield.example.com/pay']);
});

test('modules: a member with Bills can read them and change nothing', async ({
  page,
  server,
  owner,
  site,
}) => {
  await createBill(owner, site.id);
  await openBills(
    page,
    await server.createMember(site, { modules: ['bills'] }),
  );
  const writeButtons = getButton(
    page,
    /^(Scan bill|Add by hand|Mark paid|Edit|Delete)$/,
  );
  await expect(getVisibleText(page, '$142.67 to pay')).toBeVisible();
  await expect(writeButtons).toHaveCount(0);
  await pressButton(page, /Northfield Electric/);
  await expect(getVisibleText(page, 'Sat, Jan 30')).toBeVisible();
  await expect(writeButtons).toHaveCount(0);
});
