export const subscriptionStates = [
  'renewing',
  // Automatic renewal is off; the paid period continues.
  'cancelled',
  // The renewal payment failed; the store grants access while it retries.
  'grace_period',
  // On hold or paused, with no access until the store collects a payment.
  'suspended',
  // The first payment has not arrived.
  'pending',
  // Expired or refunded.
  'ended',
  // A newer purchase token supersedes this one.
  'replaced',
] as const;

export type SubscriptionState = (typeof subscriptionStates)[number];

export function isEntitledState(state: SubscriptionState): boolean {
  return ['renewing', 'cancelled', 'grace_period'].includes(state);
}

/** True while the store can still charge for the subscription. */
export function isBillableState(state: SubscriptionState): boolean {
  return ['renewing', 'grace_period', 'suspended'].includes(state);
}
