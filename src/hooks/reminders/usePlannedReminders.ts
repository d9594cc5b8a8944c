import { reminderRoutes } from '@siteroll/core/contracts/reminders';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { selectUpcomingReminders, type Reminder } from '../../device/notifier';
import { omitFinishedItems } from '../../services/home/attentionItems';
import { canOpenItem } from '../../services/readAccess';
import { planReminders } from '../../services/reminders/planReminders';
import { useAccount } from '../app/useAccount';
import { useApiQuery } from '../data/useApiQuery';
import { useSiteList } from '../sites/useSite';
import { useReminderPreferences } from './useReminderPreferences';

const REFETCH_INTERVAL_MS = 5 * 60_000;

/** Undefined while the sites or the upcoming items are unknown. */
export function usePlannedReminders(): Reminder[] | undefined {
  const { i18n } = useTranslation();
  const [preferences] = useReminderPreferences();
  const { sites, isLoading, error } = useSiteList();
  const changes = useStore(useAccount().outbox.store, state => state.changes);
  const { data, ackSequence } = useApiQuery(reminderRoutes.listUpcomingItems, {
    isEnabled: preferences.isEnabled,
    refetchIntervalMs: REFETCH_INTERVAL_MS,
  });
  const hasSiteList = !isLoading && error === null;

  return useMemo(() => {
    if (!preferences.isEnabled) {
      return [];
    }
    if (!data || !hasSiteList) {
      return undefined;
    }
    const items = omitFinishedItems(data.items, changes, ackSequence).flatMap(
      item => {
        const site = sites.find(({ id }) => id === item.siteId);
        // A cached response can predate the loss of a site or a module.
        return site && canOpenItem(site, item)
          ? { ...item, siteName: site.name }
          : [];
      },
    );
    return selectUpcomingReminders(planReminders(items, preferences, i18n));
  }, [preferences, data, hasSiteList, changes, ackSequence, sites, i18n]);
}
