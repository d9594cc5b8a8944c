import { ledgerRoutes } from '@siteroll/core/contracts/ledger';
import { createLedgerClient } from '../helpers/ledgerClient';
import {
  getButton,
  getVisibleText,
  openTile,
  pressButton,
  saveScreenshots,
  setOffline,
} from './helpers/app';
import { dragTouch, getCenter } from './helpers/device';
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
import { restartApp } from './helpers/restart';

const lateRule = { graceDays: 5, flatFee: '50' };

test('acceptance 7: dragging March to April leaves the opening balance and May onward', async ({
  page,
  owner,
  site,
}) => {
  await openLedger(page, owner);
  await expect(getVisibleText(page, 'No payers yet')).toBeVisible();
  await saveScreenshots(page, 'ledger-empty');
  await getButton(page, 'Add payer').last().click();
  await fillFields(page, {
    'Who pays': 'K. Osei',
    'Monthly amount': '1,000',
    'Opening balance': '500',
  });
  await pickMonth(page, 'First month', 'March 2026');
  await saveScreenshots(page, 'ledger-create');
  await pressButton(page, 'Save');
  await expect(getMonthCell(page, 'February', 'Not tracked')).toBeVisible();

  await dragMonths(page, 'March', 'April');
  await expect(getMonthCell(page, 'April', 'Paid')).toBeVisible();
  await saveScreenshots(page, 'ledger-marked');
  await pressButton(page, 'Send what they owe');

  await expect(page.getByTestId('statement-line')).toHaveText([
    'Opening balance$500.00',
    'May$1,000.0041 days late',
    'June$1,000.0010 days late',
  ]);
  await expect(page.getByTestId('statement-total')).toHaveText('$2,500.00');
  await expect
    .poll(() =>
      owner.callRoute(ledgerRoutes.list, { params: { siteId: site.id } }),
    )
    .toMatchObject({
      items: [{ payments: [{ amount: '1000.00' }, { amount: '1000.00' }] }],
    });
});

for (const [answer, paid] of [
  ['Paid on time', '$1,000.00'],
  ['Paid late, with the fee', '$1,050.00'],
]) {
  test(`modules: a drag across both ledger rows prompts once, and "${answer}" records ${paid}`, async ({
    page,
    owner,
    site,
  }) => {
    await createLedgerClient(owner, site, { lateRule });
    await openLedger(page, owner);
    await dragMonths(page, 'May', 'July');
    await expect(
      getSheet(page, '2 months have $100.00 in late fees'),
    ).toBeVisible();
    await saveScreenshots(page, 'ledger-fee-prompt');
    await pressButton(page, new RegExp(`^${answer}`));

    await expect(getMonthCell(page, 'July', 'Paid ahead')).toBeVisible();
    await expect(getOwedTotal(page)).toHaveText('$2,100.00');
    await getMonthCell(page, 'May', 'Paid').click();
    await expect(getSheet(page, 'May 2026')).toContainText(
      `${paid}Marked paid on Jun 11`,
    );
  });
}

test('modules: Undo restores dragged ledger months and a manual fee', async ({
  page,
  owner,
  site,
}) => {
  const ledger = await createLedgerClient(owner, site);
  await ledger.callRoute(ledgerRoutes.changeFee, {
    month: '2026-03',
    lateFee: '25',
  });
  await openLedger(page, owner);
  await dragMonths(page, 'April', 'January');
  const feeRestored = page.waitForResponse(/\/months$/);
  await pressButton(page, /^Paid on time/);
  await pressButton(page, 'Undo');

  await feeRestored;
  await expect(getOwedTotal(page)).toHaveText('$4,025.00');
  expect(await ledger.getTotal()).toBe('4025.00');
});

test('modules: a vertical drag on ledger months scrolls and marks nothing', async ({
  page,
  owner,
  site,
}) => {
  for (const payerName of ['Ada', 'Ben', 'Cleo']) {
    await createLedgerClient(owner, site, { payerName });
  }
  await openLedger(page, owner);
  const cell = getMonthCell(page.getByRole('group', { name: 'Ben' }), 'April');
  const start = await getCenter(cell);
  await dragTouch(page, [start, { x: start.x + 70, y: start.y - 300 }]);

  await expect
    .poll(async () => (await cell.boundingBox()).y)
    .toBeLessThan(start.y - 200);
  await expect(getOwedTotal(page)).toHaveText('$12,000.00');
});

test('modules: a mouse drag across ledger months does not also press the first one', async ({
  page,
  owner,
  site,
}) => {
  await createLedgerClient(owner, site);
  await openLedger(page, owner);
  await getMonthCell(page, 'March').dragTo(getMonthCell(page, 'May'), {
    steps: 10,
  });

  await expect(getOwedTotal(page)).toHaveText('$1,000.00');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('modules: the ledger year switch shows another year and keeps the total', async ({
  page,
  owner,
  site,
}) => {
  await createLedgerClient(owner, site, { startMonth: '2025-11' });
  await openLedger(page, owner);
  await pressButton(page, 'Previous year');
  await expect(getButton(page, 'October 2025, Not tracked')).toBeVisible();
  await expect(getOwedTotal(page)).toHaveText('$8,000.00');

  await dragMonths(page, 'November', 'December');
  await expect(getOwedTotal(page)).toHaveText('$6,000.00');
});

test('offline: a ledger drag survives a restart and pays once beside another client', async ({
  page,
  owner,
  site,
}) => {
  const ledger = await createLedgerClient(owner, site);
  await openLedger(page, owner);
  await expect(getOwedTotal(page)).toHaveText('$4,000.00');
  await setOffline(page, true);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await dragMonths(page, 'March', 'April');
  await expect(page.getByRole('status')).toContainText('2 months marked paid');

  await restartApp(page);
  await openTile(page, 'ledger');
  await expect(getOwedTotal(page)).toHaveText('$2,000.00');
  await saveScreenshots(page, 'ledger-offline');
  await ledger.createPayment({ amount: '1300' });
  await setOffline(page, false);

  await expect.poll(ledger.getTotal).toBe('2000.00');
  await getMonthCell(page, 'April', 'Paid').click();
  await expect(getSheet(page, 'April 2026')).toContainText(
    '$700.00Marked paid on Jun 11',
  );
});
