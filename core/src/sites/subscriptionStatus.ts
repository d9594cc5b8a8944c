import type { Site } from '../contracts/sites';

export const TRIAL_DAYS = 30;

export function getSubscriptionStatus(
  site: Pick<Site, 'trialEndsAt' | 'paidUntil'>,
  now: Date,
): Site['subStatus'] {
  if (site.paidUntil !== null && new Date(site.paidUntil) > now) {
    return 'active';
  }
  return new Date(site.trialEndsAt) > now ? 'trial' : 'lapsed';
}
