import type { Site } from '../contracts/sites';

export const TRIAL_DAYS = 30;
export const LAPSE_WARNING_DAYS = 7;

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

/** A started day counts. */
function countDaysUntil(instant: string, now: Date): number {
  return Math.max(Math.ceil((Date.parse(instant) - now.getTime()) / DAY_MS), 0);
}

/** The upper bound absorbs a phone clock that is behind the server's. */
export function countTrialDaysLeft(trialEndsAt: string, now: Date): number {
  return Math.min(countDaysUntil(trialEndsAt, now), TRIAL_DAYS);
}

/** Infinity while the subscription renews automatically. */
export function countDaysUntilLapse(
  site: Pick<Site, 'trialEndsAt' | 'paidUntil' | 'isRenewing'>,
  now: Date,
): number {
  if (site.isRenewing) {
    return Infinity;
  }
  return Math.max(
    countDaysUntil(site.trialEndsAt, now),
    site.paidUntil ? countDaysUntil(site.paidUntil, now) : 0,
  );
}
