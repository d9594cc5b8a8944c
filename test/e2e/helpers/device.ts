import { expect, type Locator, type Page } from '@playwright/test';

export { installSpeechRecognition } from './speech';
export { dragTouch, getCenter, pinchTouch } from './touch';

type InputFile = string | { name: string; mimeType: string; buffer: Buffer };

/** Clicks `trigger` and answers the photo or document picker that it opens. Pass only paths or only buffers. */
export async function pickFiles(
  trigger: Locator,
  files: InputFile | InputFile[],
) {
  const chooserPromise = trigger.page().waitForEvent('filechooser');
  await trigger.click();
  const chooser = await chooserPromise;
  await chooser.setFiles(files);
}

/** Clicks `trigger` and selects `date` (`YYYY-MM-DD`) in the date picker that it opens. */
export async function pickDate(trigger: Locator, date: string) {
  await trigger.click();
  const picker = trigger.page().getByRole('dialog', { name: 'Date picker' });
  await picker.getByLabel('Date').fill(date);
  await picker.getByRole('button', { name: 'Done' }).click();
  await expect(picker).toBeHidden();
}

async function readAttachment(link: Locator) {
  const { name, mimeType, dataUrl } = await link.evaluate(
    async (anchor: HTMLAnchorElement) => {
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(anchor.href)).blob());
      await new Promise(resolve => reader.addEventListener('load', resolve));
      return {
        name: anchor.download,
        mimeType: anchor.type,
        dataUrl: String(reader.result),
      };
    },
  );
  return {
    name,
    mimeType,
    bytes: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** Waits for the share sheet, returns its content and closes it with `buttonName`. */
export async function readShareSheet(
  page: Page,
  buttonName: 'Done' | 'Cancel' = 'Done',
) {
  const sheet = page.getByRole('dialog', { name: 'Share sheet' });
  await sheet.waitFor();
  const [subject = ''] = await sheet.locator('p').allTextContents();
  const [text = ''] = await sheet.locator('pre').allTextContents();
  const files = await Promise.all(
    (await sheet.getByRole('link').all()).map(readAttachment),
  );
  await sheet.getByRole('button', { name: buttonName }).click();
  await expect(sheet).toBeHidden();
  return { subject, text, files };
}

/** Records the URLs that the loaded app opens, in place of opening them. Assert with `expect.poll`. */
export async function recordOpenedUrls(page: Page) {
  const openedUrls: string[] = [];
  await page.exposeFunction('recordOpenedUrl', (url: string) =>
    openedUrls.push(url),
  );
  await page.evaluate(() => {
    window.open = url => window.recordOpenedUrl(url);
  });
  return openedUrls;
}

/** All files and key-value entries on the device. File keys are `<area>/<path>`. */
export async function readDeviceStorage(page: Page) {
  return {
    files: await readObjectStore(page, 'files'),
    values: await readObjectStore(page, 'values'),
  };
}

/** Waits until the device has a key-value entry whose key contains `keyPart`. */
export function waitForStoredKey(page: Page, keyPart: string) {
  return expect
    .poll(async () =>
      (await readObjectStore(page, 'values')).map(({ key }) => key),
    )
    .toContainEqual(expect.stringContaining(keyPart));
}

export async function readObjectStore(page: Page, name: 'files' | 'values') {
  const entries = await page.evaluate(async storeName => {
    const awaitResult = (request, eventType = 'success') =>
      new Promise(resolve =>
        request.addEventListener(eventType, () => resolve(request.result)),
      );
    const databaseName = `siteroll-${storeName}`;
    // Opening a missing database would create it without its object store.
    const databases = await indexedDB.databases();
    if (!databases.some(database => database.name === databaseName)) {
      return [];
    }
    const database = await awaitResult(indexedDB.open(databaseName));
    const store = database.transaction(storeName).objectStore(storeName);
    const [keys, values] = await Promise.all([
      awaitResult(store.getAllKeys()),
      awaitResult(store.getAll()),
    ]);
    database.close();
    return Promise.all(
      keys.map(async (key, index) => {
        const reader = new FileReader();
        reader.readAsDataURL(new Blob([values[index]]));
        return { key, dataUrl: await awaitResult(reader, 'load') };
      }),
    );
  }, name);
  return entries.map(({ key, dataUrl }) => ({
    key,
    bytes: Buffer.from(dataUrl.split(',')[1] ?? '', 'base64'),
  }));
}
