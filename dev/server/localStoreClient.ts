import { parseProductId } from '@siteroll/core/subscriptions/products';
import { addMonths } from 'date-fns/addMonths';
import type { Clock } from '../../server/src/services/clock';
import type { StoreClient } from '../../server/src/services/stores/storeClient';

/** Verifies the receipts of the local `Billing`. It has no state, so each period starts when it is verified. */
export function createLocalStoreClient(clock: Clock): StoreClient {
  return {
    async fetchSubscription({ productId, token }) {
      const product = parseProductId(productId);
      if (!product) {
        return null;
      }
      const [siteId] = token.split(':');
      return {
        token: `${siteId}:${product.slot}`,
        siteId,
        productId,
        state: 'renewing',
        expiresAt: addMonths(
          clock.getTime(),
          product.plan === 'yearly' ? 12 : 1,
        ),
        isSandbox: true,
      };
    },
  };
}
