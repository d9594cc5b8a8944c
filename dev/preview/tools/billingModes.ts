import type { Billing } from '../../../src/device/billing';

/** `app.html?billing=<mode>` shows the outcomes other than a successful purchase. */
export function applyBillingMode(billing?: Billing): Billing | undefined {
  const mode = new URLSearchParams(window.location.search).get('billing');
  if (!billing || mode === 'none') {
    return undefined;
  }
  return {
    ...billing,
    async purchase(plan, target) {
      if (mode === 'cancelled') {
        return { status: 'cancelled' };
      }
      if (mode === 'declined') {
        throw new Error('Payment declined');
      }
      const result = await billing.purchase(plan, target);
      return mode === 'pending' ? { status: 'pending' } : result;
    },
  };
}
