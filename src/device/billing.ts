import type { Plan } from '@siteroll/core/subscriptions/products';

export interface BillingProduct {
  plan: Plan;
  /** Formatted by the store, such as `$9.99`. */
  displayPrice: string;
  /** A decimal string, such as `9.99`. */
  price: string;
  currency: string;
}

/** What the server needs to verify a purchase with its store. */
export interface StoreReceipt {
  /** Selects the server's verifier, such as `app_store` or `google_play`. */
  store: string;
  /** `app.siteroll.site<slot>.<plan>` */
  productId: string;
  /** The App Store transaction id, or the Google Play purchase token. */
  token: string;
}

export interface PurchaseTarget {
  /**
   * Starts at 1. A store allows one active subscription per product group,
   * so each site of an owner is paid through its own numbered group.
   */
  slot: number;
  /** Passed to the store as `appAccountToken` or `obfuscatedProfileId`. */
  siteId: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: StoreReceipt }
  /** The store is waiting for an approval or a delayed payment. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** Each method rejects when the store fails or declines. */
export interface Billing {
  /** One product per plan. Prices are the same in every slot. */
  getProducts(): Promise<BillingProduct[]>;
  purchase(plan: Plan, target: PurchaseTarget): Promise<PurchaseResult>;
  /** The active subscriptions of the store account. Also called without a user action, so it must not prompt. */
  restore(): Promise<StoreReceipt[]>;
}
