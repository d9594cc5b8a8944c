import { parseProductId } from '@siteroll/core/subscriptions/products';
import type { StoreSubscription } from '../../services/stores/storeClient';

/** The columns that mirror the store. Returns null if the product is not a Siteroll plan. */
export function buildVerifiedFields(
  subscription: StoreSubscription,
  verifiedAt: string,
) {
  const {
    productId,
    renewalProductId = productId,
    state,
    isSandbox,
  } = subscription;
  const product = parseProductId(productId);
  if (!product) {
    return null;
  }
  return {
    ...product,
    productId,
    renewalPlan: parseProductId(renewalProductId)?.plan ?? product.plan,
    state,
    expiresAt: subscription.expiresAt.toISOString(),
    isSandbox,
    verifiedAt,
  };
}
