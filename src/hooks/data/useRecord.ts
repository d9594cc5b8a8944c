import type { RouteContract } from '@siteroll/core/api/route';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';
import { hasStatus } from '../../services/api/apiError';
import { findCachedRecord } from '../../services/cache/cachedRecords';
import { getRecordId } from '../../services/cache/queryKeys';
import {
  applyEffects,
  type LocalRecord,
} from '../../services/outbox/applyEffects';
import type { Collection, SiteRecord } from '../../services/outbox/collection';
import { getQueryStatus, type QueryStatus } from './queryStatus';
import { useLocalEffects } from './useLocalEffects';
import {
  useCacheContext,
  useRouteQuery,
  type SiteRouteParams,
} from './useRouteQuery';

export interface RecordQuery<Item> extends QueryStatus {
  /** Undefined while loading, after an error, and once the record is deleted. */
  record: LocalRecord<Item> | undefined;
}

/** One record with the outbox applied. `route.path` ends with its id. A record from a cached list opens offline. */
export function useRecord<
  Item extends SiteRecord,
  Route extends RouteContract & { response: z.ZodType<Item> },
>(
  collection: Collection<Item>,
  route: Route,
  params: SiteRouteParams<Route>,
): RecordQuery<Item> & { ackSequence: number } {
  const context = useCacheContext();
  const { queryOptions, fetchResponse } = useRouteQuery(route, { params });
  const recordId = getRecordId(queryOptions.queryKey);

  const result = useQuery({
    ...queryOptions,
    queryFn: ({ signal }) => fetchResponse<Item>(signal),
    initialData: () => findCachedRecord(context, collection, recordId),
    initialDataUpdatedAt: 0,
  });
  // When the refetch fails, a list may hold a later copy than the last response.
  const listResponse = result.isError
    ? findCachedRecord(context, collection, recordId, result.dataUpdatedAt)
    : undefined;
  const response = listResponse ?? result.data;
  const serverRecord = hasStatus(result.error, 403, 404)
    ? undefined
    : response?.body;
  const ackSequence = response?.ackSequence ?? 0;
  const effects = useLocalEffects(collection, ackSequence);

  const record = useMemo(() => {
    const recordEffects = effects.filter(
      effect => effect.record.id === recordId,
    );
    return applyEffects(serverRecord ? [serverRecord] : [], recordEffects)[0];
  }, [serverRecord, effects, recordId]);

  return { ...getQueryStatus(result), record, ackSequence };
}
