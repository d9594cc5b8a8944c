import type { Page } from '@siteroll/core/api/pagination';
import { siteRoutes, type Site } from '@siteroll/core/contracts/sites';
import { getCalendarDate } from '@siteroll/core/dates/calendarDate';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { useAccount } from '../../hooks/app/useAccount';
import { useAccountState } from '../../hooks/app/useStoredState';
import { getQueryStatus } from '../../hooks/data/queryStatus';
import { useRouteQuery } from '../../hooks/data/useRouteQuery';
import { useEditedSites } from '../../hooks/sites/useEditedSites';
import { CurrentSiteContext, SiteListContext } from '../../hooks/sites/useSite';
import { reconcileSites } from '../../services/reconcileSites';
import { SiteBackgroundJobs } from './SiteBackgroundJobs';

/** How soon an idle app notices a change of access or of day. */
const REFRESH_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function SiteProvider({ children }: { children: ReactNode }) {
  const device = useDevice();
  const account = useAccount();
  const [selectedSiteId, selectSite] = useAccountState<string | null>(
    'selectedSiteId',
    null,
  );
  const { queryOptions, fetchResponse } = useRouteQuery(siteRoutes.list, {
    refetchIntervalMs: REFRESH_INTERVAL_MS,
  });
  const result = useQuery({
    ...queryOptions,
    async queryFn({ signal }) {
      const response = await fetchResponse<Page<Site>>(signal);
      await reconcileSites(device, account, response.body.items);
      return response;
    },
  });

  const sites = useEditedSites(result.data);
  const site =
    sites?.find(({ id }) => id === selectedSiteId) ?? sites?.[0] ?? null;
  const today = useSyncExternalStore(subscribeToClock, () =>
    getCalendarDate(new Date(), site?.timeZone ?? 'UTC'),
  );
  const currentSite = useMemo(() => site && { site, today }, [site, today]);

  const { isLoading, error, refetch } = getQueryStatus(result);
  const siteList = useMemo(
    () => ({
      sites: sites ?? [],
      currentSite: site,
      selectSite,
      isLoading,
      error,
      refetch,
    }),
    [sites, site, selectSite, isLoading, error, refetch],
  );

  return (
    <SiteListContext value={siteList}>
      <CurrentSiteContext value={currentSite}>
        {currentSite && <SiteBackgroundJobs />}
        {children}
      </CurrentSiteContext>
    </SiteListContext>
  );
}
