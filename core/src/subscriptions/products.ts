export const plans = ['monthly', 'yearly'] as const;

export type Plan = (typeof plans)[number];

const PRODUCT_ID_PATTERN = /^app\.siteroll\.site([1-9]\d{0,3})\.(\w+)$/;

/** Parses `app.siteroll.site<slot>.<plan>`. Returns null for any other product. */
export function parseProductId(
  productId: string,
): { slot: number; plan: Plan } | null {
  const [, slot, planName] = PRODUCT_ID_PATTERN.exec(productId) ?? [];
  const plan = plans.find(name => name === planName);
  return plan ? { slot: Number(slot), plan } : null;
}
