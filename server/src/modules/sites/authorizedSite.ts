import {
  getAccessDenial,
  type Permission,
  type SiteAccess,
} from '@siteroll/core/access/permissions';
import type { Site } from '@siteroll/core/contracts/sites';
import {
  getCalendarDate,
  type CalendarDate,
} from '@siteroll/core/dates/calendarDate';
import { getSubscriptionStatus } from '@siteroll/core/sites/subscriptionStatus';
import { eq } from 'drizzle-orm';
import { memberships, sites } from '../../db/schema/sites';
import { createDenialError } from '../../http/errors';
import type { AccountContext } from '../../http/routeHandler';

/** Loaded on every request, so it leaves out the large columns. */
export const authorizedSiteColumns = {
  id: sites.id,
  name: sites.name,
  timeZone: sites.timeZone,
  currency: sites.currency,
  dateOrder: sites.dateOrder,
  trialEndsAt: sites.trialEndsAt,
  paidUntil: sites.paidUntil,
  role: memberships.role,
  modules: memberships.modules,
};

type AuthorizedSiteRow = Pick<Site, keyof typeof authorizedSiteColumns>;

/** A site together with one user's access to it. */
export type AuthorizedSite = AuthorizedSiteRow &
  SiteAccess & { today: CalendarDate };

export function buildAuthorizedSite(
  row: AuthorizedSiteRow,
  now: string,
): AuthorizedSite {
  return {
    ...row,
    isLapsed: getSubscriptionStatus(row, new Date(now)) === 'lapsed',
    today: getCalendarDate(now, row.timeZone),
  };
}

export async function listAuthorizedSites({
  db,
  userId,
  now,
}: AccountContext): Promise<AuthorizedSite[]> {
  const rows = await db
    .select(authorizedSiteColumns)
    .from(memberships)
    .innerJoin(sites, eq(sites.id, memberships.siteId))
    .where(eq(memberships.userId, userId));
  return rows.map(row => buildAuthorizedSite(row, now));
}

export function requirePermission(
  access: SiteAccess,
  permission: Permission,
): void {
  const denial = getAccessDenial(access, permission);
  if (denial) {
    throw createDenialError(denial);
  }
}
