import type { Site } from '@siteroll/core/contracts/sites';
import type { CalendarDate } from '@siteroll/core/dates/calendarDate';
import { createContext, useContext } from 'react';
import type { QueryStatus } from '../data/queryStatus';

export interface SiteList extends QueryStatus {
  sites: Site[];
  /** Null while the user has no site. */
  currentSite: Site | null;
  selectSite(siteId: string): void;
}

export const SiteListContext = createContext<SiteList | null>(null);

export const CurrentSiteContext = createContext<{
  site: Site;
  today: CalendarDate;
} | null>(null);

export function useSiteList(): SiteList {
  const siteList = useContext(SiteListContext);
  if (!siteList) {
    throw new Error('useSiteList requires SiteProvider');
  }
  return siteList;
}

function useCurrentSite() {
  const currentSite = useContext(CurrentSiteContext);
  if (!currentSite) {
    throw new Error(
      'This hook requires an open site; give the screen a site permission as its `access`',
    );
  }
  return currentSite;
}

export function useSite(): Site {
  return useCurrentSite().site;
}

/** The current day in the site's time zone. */
export function useToday(): CalendarDate {
  return useCurrentSite().today;
}
