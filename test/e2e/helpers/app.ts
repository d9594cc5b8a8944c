import { expect, type Locator, type Page, type Route } from '@playwright/test';
import type { Session } from '@siteroll/core/contracts/auth';
import path from 'node:path';

function writeKeychain(secret: string) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('siteroll-keychain');
    request.onupgradeneeded = () => request.result.createObjectStore('secrets');
    request.onerror = reject;
    request.onsuccess = () => {
      const transaction = request.result.transaction('secrets', 'readwrite');
      transaction.objectStore('secrets').put(secret, 'secret');
      transaction.oncomplete = () => resolve(undefined);
    };
  });
}

/** Opens Home as `user`, or the target of a `siteroll://` link. */
export async function openApp(
  page: Page,
  user: { session: Session },
  link = '',
) {
  await page.goto('/blank.html');
  await page.evaluate(writeKeychain, JSON.stringify(user.session));
  await page.goto(`/app.html${link.replace('siteroll://', '#/')}`);
}

export function openTile(page: Page, tileKey: string) {
  return page.getByTestId(`tile-${tileKey}`).getByRole('button').click();
}

export async function openModule(
  page: Page,
  user: { session: Session },
  tileKey: string,
) {
  await openApp(page, user);
  await openTile(page, tileKey);
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

/** Ignores the screens under the top one, which stay mounted. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Cuts only the API, so the app can still be reloaded, as an installed app can be restarted. */
export async function setOffline(page: Page, isOffline: boolean) {
  if (isOffline) {
    await page.route('**/api/**', abortRequest);
    await page.addInitScript(() => {
      Object.defineProperty(navigator, 'onLine', {
        configurable: true,
        get: () => sessionStorage.getItem('isOffline') !== 'true',
      });
    });
  } else {
    await page.unroute('**/api/**', abortRequest);
  }
  await page.evaluate(value => {
    sessionStorage.setItem('isOffline', String(value));
    window.dispatchEvent(new Event(value ? 'offline' : 'online'));
  }, isOffline);
}

function abortRequest(route: Route) {
  return route.abort('internetdisconnected');
}

/** With SCREENSHOT_DIRECTORY set, saves `<name>-light.png` and `<name>-dark.png` there. */
export async function saveScreenshots(page: Page, name: string) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) {
    return;
  }
  await expect
    .poll(() =>
      page.evaluate(() => [...document.images].every(image => image.complete)),
    )
    .toBe(true);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Sheets and images animate in from JavaScript, which Playwright cannot await.
    await page.waitForTimeout(400);
    await page.screenshot({
      path: path.join(directory, `${name}-${colorScheme}.png`),
    });
  }
}
