import { createLedgerClient } from '../helpers/ledgerClient';
import {
  getButton,
  getVisibleText,
  pressButton,
  saveScreenshots,
} from './helpers/app';
import { pickDate } from './helpers/device';
import { expect } from './helpers/fixtures';
import {
  dragMonths,
  fillFields,
  getMonthCell,
  getOwedTotal,
  getSheet,
  openLedger,
  pickMonth,
  test,
} from './helpers/ledger';

const lateRule = { graceDays: 5, flatFee: '50' };

test('acceptance 8: a month unpaid 10 days past due shows the flat fee of 50', async ({
  page,
  server,
  owner,
}) => {
  await server.createSite(owner);
  await openLedger(page, owner);
  await getButton(page, 'Add payer').first().click();
  await page.getByRole('switch', { name: 'Charge a late fee' }).click();
  await fillFields(page, {
    'Who pays': 'K. Osei',
    'Monthly amount': '0700',
    'Grace days': '5',
    'Flat fee': '50',
  });
  await expect(
    page.getByText('after Jun 6, the fee is $50.00, for a total of $750.00'),
  ).toBeVisible();
  await saveScreenshots(page, 'ledger-late-rule');
  await pressButton(page, 'Save');
  await getMonthCell(page, 'June', 'Unpaid and late').click();

  const sheet = getSheet(page, 'June 2026');
  await expect(sheet).toContainText('10 days late');
  await expect(sheet).toContainText('Late fee$50.00');
  await expect(sheet).toContainText('Left to pay$750.00');
});

test('modules: the owner records a backdated ledger payment, sees its split and deletes it', async ({
  page,
  owner,
  site,
}) => {
  const ledger = await createLedgerClient(owner, site, {
    lateRule,
    openingBalance: '500',
  });
  await openLedger(page, owner);
  await getMonthCell(page, 'March').click();
  await pressButton(page, 'Add payment');
  await expect(page.getByLabel('Amount paid')).toHaveValue('1050.00');
  await pickDate(getButton(page, /^Paid on:/), '2026-03-02');
  await expect(page.getByLabel('Amount paid')).toHaveValue('1000.00');

  await fillFields(page, { 'Amount paid': '1.600' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('thousands or cents');

  await fillFields(page, { 'Amount paid': '1,600' });
  await expect(getSheet(page, 'Payment for March')).toContainText(
    'March$1,000.00Opening balance$500.00April$100.00',
  );
  await saveScreenshots(page, 'ledger-payment');
  await pressButton(page, 'Save');
  await expect(getSheet(page, 'March 2026')).toContainText('Paid on Mar 2');
  await expect.poll(ledger.getTotal).toBe('3050.00');

  await pressButton(page, 'Delete $1,600.00 payment');
  await pressButton(page, 'Delete');
  await expect.poll(ledger.getTotal).toBe('4700.00');
});

test('modules: the owner waives and sets a ledger fee, then marks the month paid by tap', async ({
  page,
  owner,
  site,
}) => {
  const ledger = await createLedgerClient(owner, site, {
    lateRule,
    endMonth: '2026-03',
  });
  await ledger.createPayment({ amount: '600' });
  await openLedger(page, owner);
  await getMonthCell(page, 'March', 'Partly paid').tap();
  const sheet = getSheet(page, 'March 2026');
  await saveScreenshots(page, 'ledger-month');
  await pressButton(page, 'Change fee');
  await saveScreenshots(page, 'ledger-fee');
  await pressButton(page, /^Waive the fee/);
  await expect(sheet).toContainText('Left to pay$400.00');

  await pressButton(page, 'Add late fee');
  await fillFields(page, { 'Late fee': '20' });
  await pressButton(page, 'Save');
  await expect(sheet).toContainText('Left to pay$420.00');

  await pressButton(page, 'Mark paid');
  await pressButton(page, /^Paid late, with the fee/);
  await expect(getVisibleText(page, 'Paid up')).toBeVisible();
  await expect
    .poll(ledger.getLedger)
    .toMatchObject({ payments: [{ amount: '600.00' }, { amount: '420.00' }] });
});

test('modules: the owner raises the rent, ends and deletes a ledger', async ({
  page,
  owner,
  site,
}) => {
  const ledger = await createLedgerClient(owner, site, { lateRule });
  await ledger.createPayment();
  await openLedger(page, owner);
  await pressButton(page, /^K\. Osei/);
  await pressButton(page, 'Change terms');
  await fillFields(page, { 'Monthly amount': '1,100' });
  await page.getByRole('switch', { name: 'Charge a late fee' }).click();
  await pickMonth(page, 'Applies from', 'May 2026');
  await saveScreenshots(page, 'ledger-terms');
  await pressButton(page, 'Save');
  await expect(getOwedTotal(page)).toHaveText('$3,250.00');
  await saveScreenshots(page, 'ledger-detail');

  await pressButton(page, 'Edit');
  await pickMonth(page, 'First month', 'April 2026');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(
    'An earlier month has a payment',
  );
  await saveScreenshots(page, 'ledger-edit');
  await pickMonth(page, 'First month', 'March 2026');
  await pickMonth(page, 'Last month', 'May 2026');
  await pressButton(page, 'Save');
  await expect(getMonthCell(page, 'June', 'Not tracked')).toBeVisible();
  await expect.poll(ledger.getTotal).toBe('2150.00');

  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('dialog'), 'Delete');
  await expect(getVisibleText(page, 'No payers yet')).toBeVisible();
});

test('modules: a member reads the ledger and has no control that writes', async ({
  page,
  server,
  owner,
  site,
}) => {
  const ledger = await createLedgerClient(owner, site);
  await ledger.createPayment({ amount: '600' });
  await openLedger(
    page,
    await server.createMember(site, { modules: ['ledger'] }),
  );
  const writeControls = getButton(page, /^(Add|Edit|Delete|Change|Mark paid)/);
  await dragMonths(page, 'March', 'April');
  await expect(writeControls).toHaveCount(0);

  await pressButton(page, /^K\. Osei/);
  await expect(getVisibleText(page, 'Paid on Mar 1')).toBeVisible();
  await expect(getOwedTotal(page)).toHaveText('$3,400.00');
  await expect(writeControls).toHaveCount(0);

  await getMonthCell(page, 'March').click();
  await expect(getSheet(page, 'March 2026')).toContainText(
    'Left to pay$400.00',
  );
  await expect(writeControls).toHaveCount(0);
  await saveScreenshots(page, 'ledger-member');
});
