import { getCalendarMonth } from '@siteroll/core/dates/calendarMonth';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import {
  PREFETCH_MAX_AGE_MS,
  prefetchQueries,
  type PrefetchEntry,
} from '../../services/cache/prefetch';
import { listAssignedPrefetches } from '../../services/tasks/assignedTasks';
import { useAccount } from '../app/useAccount';
import { getSiteAccess } from '../sites/usePermission';
import { useSite, useToday } from '../sites/useSite';
import { listPrefetchEntries } from './prefetchTable';
import { useCacheContext } from './useRouteQuery';

/** Lets the visible screen's requests go first. */
const START_DELAY_MS = 1_500;

/** Keeps the main lists of the open site's readable modules on the phone, so that each opens offline. */
export function useSitePrefetch(): void {
  const context = useCacheContext();
  const site = useSite();
  const month = getCalendarMonth(useToday());
  const isOnline = useStore(useAccount().sender.store, state => state.isOnline);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const controller = new AbortController();
    const prefetchEntries = (entries: PrefetchEntry[]) =>
      prefetchQueries(context, getSiteAccess(site), entries, controller.signal);
    async function startPrefetch() {
      await prefetchEntries(listPrefetchEntries(month));
      // These depend on the people and task counts that were just fetched.
      await prefetchEntries(listAssignedPrefetches(context));
    }
    const startTimer = setTimeout(startPrefetch, START_DELAY_MS);
    const repeatTimer = setInterval(startPrefetch, PREFETCH_MAX_AGE_MS / 3);
    const unsubscribe = focusManager.subscribe(
      isFocused => isFocused && startPrefetch(),
    );
    return () => {
      controller.abort();
      clearTimeout(startTimer);
      clearInterval(repeatTimer);
      unsubscribe();
    };
  }, [context, site, month, isOnline]);
}
