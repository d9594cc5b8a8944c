import type { Site } from '@siteroll/core/contracts/sites';
import type { Subscription } from '@siteroll/core/contracts/subscriptions';

export interface PlanStatus {
  kind:
    | 'trial'
    | 'lapsed'
    | 'suspended'
    | 'renewing'
    | 'changing'
    | 'cancelled'
    | 'gracePeriod'
    | 'granted';
  /** When the trial or plan renews or ends. */
  periodEndsAt: string;
}

export function getPlanStatus(
  site: Site,
  subscription: Subscription | null,
): PlanStatus {
  if (site.subStatus !== 'active') {
    return {
      kind: subscription?.state === 'suspended' ? 'suspended' : site.subStatus,
      periodEndsAt: site.trialEndsAt,
    };
  }
  const paidUntil = site.paidUntil ?? site.trialEndsAt;
  switch (subscription?.state) {
    case 'renewing':
      return {
        kind:
          subscription.renewalPlan === subscription.plan
            ? 'renewing'
            : 'changing',
        periodEndsAt: subscription.expiresAt,
      };
    case 'grace_period':
      return { kind: 'gracePeriod', periodEndsAt: paidUntil };
    case 'cancelled':
      return { kind: 'cancelled', periodEndsAt: paidUntil };
    default:
      return { kind: 'granted', periodEndsAt: paidUntil };
  }
}
