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

const DAY_MS = 86_400_000;

/** A started day counts. The upper bound absorbs a phone clock that is behind the server's. */
export function countTrialDaysLeft(trialEndsAt: string, now: Date): number {
  const dayCount = Math.ceil(
    (Date.parse(trialEndsAt) - now.getTime()) / DAY_MS,
  );
  return Math.min(Math.max(dayCount, 0), TRIAL_DAYS);
}
