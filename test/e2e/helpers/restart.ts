import type { Page } from '@playwright/test';
import { readObjectStore } from './device';

const STATE_WRITE_DELAY_MS = 500;

/** A reload aborts the writes in progress, as a kill does. This lets them finish first. */
export async function restartApp(page: Page) {
  // IndexedDB runs a read after every write that was started before it.
  await readObjectStore(page, 'values');
  await page.reload();
}

/** Until the next reload, slows each write of saved state, so that a kill loses whatever is shown before it is stored. */
export function delayStateWrites(page: Page) {
  return page.evaluate(delayMs => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      const deadline = performance.now() + delayMs;
      // A transaction commits when it has no pending request.
      const extendTransaction = () => {
        if (performance.now() < deadline) {
          this.count(key).onsuccess = extendTransaction;
        }
      };
      if (key.startsWith('state/')) {
        extendTransaction();
      }
      return put.call(this, value, key);
    };
  }, STATE_WRITE_DELAY_MS);
}
