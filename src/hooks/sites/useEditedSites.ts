import type { Page } from '@siteroll/core/api/pagination';
import type { Site } from '@siteroll/core/contracts/sites';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CachedResponse } from '../../services/cache/queryKeys';
import {
  applyEffects,
  listLocalEffects,
} from '../../services/outbox/applyEffects';
import { listRecordIds } from '../../services/outbox/dependencies';
import { siteCollection } from '../../services/sites/siteCollection';
import { useAccount } from '../app/useAccount';

/** The sites of `response`, with the queued edits of each applied. */
export function useEditedSites(
  response: CachedResponse<Page<Site>> | undefined,
): Site[] | undefined {
  const siteChanges = useStore(
    useAccount().outbox.store,
    useShallow(state =>
      state.changes.filter(change =>
        listRecordIds(change).includes(change.siteId),
      ),
    ),
  );
  return useMemo(
    () =>
      response &&
      applyEffects(
        response.body.items,
        listLocalEffects(siteChanges, siteCollection, response.ackSequence),
      ),
    [response, siteChanges],
  );
}
