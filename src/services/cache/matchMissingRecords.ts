import type { SiteRecord } from '../outbox/collection';
import { hasAllPages, listRecords, type CachedList } from './listQuery';

export type IdPredicate = (recordId: string) => boolean;

/**
 * Matches the records that the refetched `list` shows to be gone; null when there are none.
 * With `listsAll`, a complete list also rules out the records that `previousList` never held.
 */
export function matchMissingRecords(
  list: CachedList<SiteRecord>,
  previousList: CachedList<SiteRecord> | undefined,
  listsAll: boolean,
): IdPredicate | null {
  const listedIds = new Set(listRecords(list).map(({ id }) => id));
  const isComplete = hasAllPages(list);
  if (isComplete && listsAll) {
    return id => !listedIds.has(id);
  }
  const previousIds = (previousList ? listRecords(previousList) : []).map(
    ({ id }) => id,
  );
  // A record after the last one in both lists may have moved to a page that is not loaded.
  const endIndex = isComplete
    ? previousIds.length
    : previousIds.map(id => listedIds.has(id)).lastIndexOf(true) + 1;
  const missingIds = new Set(
    previousIds.slice(0, endIndex).filter(id => !listedIds.has(id)),
  );
  return missingIds.size > 0 ? id => missingIds.has(id) : null;
}
