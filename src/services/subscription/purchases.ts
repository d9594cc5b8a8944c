import {
  subscriptionRoutes,
  type Receipt,
} from '@siteroll/core/contracts/subscriptions';
import {
  parseProductId,
  type Plan,
} from '@siteroll/core/subscriptions/products';
import { isBillableState } from '@siteroll/core/subscriptions/states';
import type { Billing } from '../../device/billing';
import type { Account } from '../account';
import { isRejection } from '../api/apiError';

export interface PurchaseContext {
  billing: Billing;
  api: Account['api'];
  siteId: string;
  /** Stores on the phone the slot of a purchase that the server has not verified yet. */
  savePendingSlot(slot: number | null): Promise<void>;
}

export type PurchaseOutcome =
  | 'purchased'
  | 'restored'
  | 'cancelled'
  | 'pending'
  | 'unconfirmed'
  | 'purchaseFailed'
  | 'storeUnavailable'
  | 'notFound'
  | 'otherStoreAccount';

function logStoreError(error: unknown): null {
  console.warn('Store request failed', error);
  return null;
}

function isInSlot(receipt: Receipt, slot: number | null): boolean {
  return parseProductId(receipt.productId)?.slot === slot;
}

/** Stops at the first receipt that the server accepts. Resolves with false if it rejects all. */
async function submitReceipts(
  { api, siteId, savePendingSlot }: PurchaseContext,
  receipts: Receipt[],
): Promise<boolean> {
  for (const receipt of receipts) {
    try {
      await api.callRoute(subscriptionRoutes.submitReceipt, {
        params: { siteId },
        body: receipt,
      });
      await savePendingSlot(null);
      return true;
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
    }
  }
  return false;
}

async function purchaseInSlot(
  context: PurchaseContext,
  plan: Plan,
  slot: number,
): Promise<PurchaseOutcome> {
  const { billing, siteId, savePendingSlot } = context;
  // Saved first, because the app can be killed while the store's sheet is open.
  await savePendingSlot(slot);
  const result = await billing
    .purchase(plan, { slot, siteId })
    .catch(logStoreError);
  if (!result) {
    return 'purchaseFailed';
  }
  if (result.status === 'cancelled') {
    await savePendingSlot(null);
  }
  if (result.status !== 'purchased') {
    return result.status;
  }
  const isAccepted = await submitReceipts(context, [result.receipt]).catch(
    () => false,
  );
  return isAccepted ? 'purchased' : 'unconfirmed';
}

export async function purchasePlan(
  context: PurchaseContext,
  plan: Plan,
): Promise<PurchaseOutcome> {
  const { api, billing, siteId } = context;
  const request = { params: { siteId } };
  const { slot } = await api.callRoute(subscriptionRoutes.reserveSlot, request);
  const { subscription } = await api.callRoute(subscriptionRoutes.get, request);
  // From another store account, a plan change would start a second subscription.
  if (subscription && isBillableState(subscription.state)) {
    const receipts = await billing.restore().catch(logStoreError);
    if (!receipts) {
      return 'storeUnavailable';
    }
    if (!receipts.some(receipt => isInSlot(receipt, slot))) {
      return 'otherStoreAccount';
    }
  }
  return purchaseInSlot(context, plan, slot);
}

export async function restorePlan(
  context: PurchaseContext,
): Promise<PurchaseOutcome> {
  const { api, billing, siteId } = context;
  const { slot, subscription } = await api.callRoute(subscriptionRoutes.get, {
    params: { siteId },
  });
  const receipts = await billing.restore().catch(logStoreError);
  if (!receipts) {
    return 'storeUnavailable';
  }
  const ownReceipts = receipts.filter(receipt => isInSlot(receipt, slot));
  const hasOwnSubscription =
    ownReceipts.length > 0 ||
    (subscription !== null && isBillableState(subscription.state));
  // A site with no subscription can take over that of a deleted site, which is in another slot.
  const candidates = hasOwnSubscription ? ownReceipts : receipts;
  return (await submitReceipts(context, candidates)) ? 'restored' : 'notFound';
}

/** Resolves with true if the store has completed the purchase in `slot` and the server accepts it. */
export async function confirmPendingPurchase(
  context: PurchaseContext,
  slot: number,
): Promise<boolean> {
  const receipts = await context.billing.restore();
  return submitReceipts(
    context,
    receipts.filter(receipt => isInSlot(receipt, slot)),
  );
}
