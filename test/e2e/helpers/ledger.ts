import { getButton, openApp, openTile } from './app';
import { dragTouch, getCenter } from './device';
import { test as base } from './fixtures';

export const TODAY = '2026-06-11';

/** Sets the server's and the page's clock to noon on `TODAY` before it creates the owner. */
export const test = base.extend({
  owner: async ({ server, page }, provideFixture) => {
    const now = new Date(`${TODAY}T12:00:00Z`);
    server.clock.setTime(now);
    await page.clock.setSystemTime(now);
    await provideFixture(await server.createUser());
  },
});

export async function openLedger(page, user) {
  await openApp(page, user);
  await openTile(page, 'ledger');
}

export function getMonthCell(scope, monthName, status = '') {
  return getButton(scope, new RegExp(`^${monthName} \\d{4}, ${status}`));
}

export async function dragMonths(page, ...monthNames) {
  const waypoints = [];
  for (const monthName of monthNames) {
    waypoints.push(await getCenter(getMonthCell(page, monthName)));
  }
  await dragTouch(page, waypoints);
}

export function getOwedTotal(page) {
  return page.getByTestId('ledger-total').filter({ visible: true });
}

export function getSheet(page, name) {
  return page.getByRole('dialog', { name, exact: true });
}

export async function fillFields(page, valuesByLabel) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

export async function pickMonth(page, label, month) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('radio', { name: month }).click();
}
