import type { Receipt } from '@siteroll/core/contracts/subscriptions';
import type { SubscriptionState } from '@siteroll/core/subscriptions/states';

/** A subscription as its store reports it. */
export interface StoreSubscription {
  /** Constant across renewals: the original transaction id or the purchase token. */
  token: string;
  /** The token of the subscription that this one replaces. */
  replacedToken?: string;
  /** The site id that the app passed to the store with the purchase. */
  siteId?: string;
  productId: string;
  renewalProductId?: string;
  state: SubscriptionState;
  /** The end of the paid period or of the grace period. */
  expiresAt: Date;
  isSandbox: boolean;
  /** Present while the store would refund the purchase as undelivered. */
  acknowledgePurchase?(): Promise<void>;
}

export interface StoreClient {
  /** Resolves with null if the store has no such purchase, and rejects if the store gives no usable response. */
  fetchSubscription(receipt: Receipt): Promise<StoreSubscription | null>;
}

/** Keyed by `Receipt.store`. */
export type StoreClients = ReadonlyMap<string, StoreClient>;
