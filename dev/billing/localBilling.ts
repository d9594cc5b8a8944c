import type {
  Billing,
  BillingProduct,
  StoreReceipt,
} from '../../src/device/billing';
import type { KeyValueStore } from '../../src/device/keyValueStore';
import { createId } from '../../src/services/createId';

const RECEIPT_KEY_PREFIX = 'localBilling/';

const products: BillingProduct[] = [
  { plan: 'monthly', displayPrice: '$9.99', price: '9.99', currency: 'USD' },
  { plan: 'yearly', displayPrice: '$99.99', price: '99.99', currency: 'USD' },
];

/** A fake store in which every purchase succeeds. Only the dev server accepts its receipts. */
export function createLocalBilling(keyValueStore: KeyValueStore): Billing {
  return {
    async getProducts() {
      return products;
    },

    async purchase(plan, { slot, siteId }) {
      const receipt: StoreReceipt = {
        store: 'local',
        productId: `app.siteroll.site${slot}.${plan}`,
        // A real store reports the site id to the server. Here the token carries it.
        token: `${siteId}:${createId()}`,
      };
      await keyValueStore.setItem(
        RECEIPT_KEY_PREFIX + slot,
        JSON.stringify(receipt),
      );
      return { status: 'purchased', receipt };
    },

    async restore() {
      const entries = await keyValueStore.getEntries(RECEIPT_KEY_PREFIX);
      return entries.map(([, value]): StoreReceipt => JSON.parse(value));
    },
  };
}
