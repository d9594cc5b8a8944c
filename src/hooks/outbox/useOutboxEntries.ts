import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  listOutboxEntries,
  type OutboxEntry,
} from '../../services/outbox/outboxEntries';
import { useAccount } from '../app/useAccount';
import { useSiteList } from '../sites/useSite';

/** Empty until the site list has loaded, because every site would count as inaccessible. */
export function useOutboxEntries(): OutboxEntry[] {
  const { outbox, sender } = useAccount();
  const { sites, isLoading, error } = useSiteList();
  const changes = useStore(outbox.store, state => state.changes);
  const sendingChanges = useStore(sender.store, state => state.sendingChanges);
  const hasSiteList = !isLoading && error === null;
  return useMemo(
    () =>
      hasSiteList ? listOutboxEntries(changes, sendingChanges, sites) : [],
    [hasSiteList, changes, sendingChanges, sites],
  );
}
