import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  listLocalEffects,
  type LocalEffect,
} from '../../services/outbox/applyEffects';
import type { Collection, SiteRecord } from '../../services/outbox/collection';
import { useAccount } from '../app/useAccount';
import { useSite } from '../sites/useSite';

/** The open site's effects on `collection` that a response with `ackSequence` lacks, oldest first. */
export function useLocalEffects<Item extends SiteRecord>(
  collection: Collection<Item>,
  ackSequence: number,
): LocalEffect<Item>[] {
  const siteId = useSite().id;
  const changes = useStore(
    useAccount().outbox.store,
    useShallow(state =>
      state.changes.filter(
        change =>
          change.siteId === siteId &&
          change.effects.some(effect => effect.collection === collection.name),
      ),
    ),
  );
  return useMemo(
    () => listLocalEffects(changes, collection, ackSequence),
    [changes, collection, ackSequence],
  );
}
