import {
  walkthroughRoutes,
  type Segment,
  type Walkthrough,
} from '@siteroll/core/contracts/walkthroughs';
import { createKeyComparator } from '@siteroll/core/lists/comparators';
import { useMemo } from 'react';
import {
  applyEffects,
  type LocalEffect,
  type LocalRecord,
} from '../../services/outbox/applyEffects';
import { defineCollection } from '../../services/outbox/collection';
import { useLocalEffects } from '../data/useLocalEffects';
import { useRecord } from '../data/useRecord';
import { useRecordList } from '../data/useRecordList';

/** Pages are small because each item holds its whole transcript. */
const PAGE_SIZE = 15;

export const walkthroughCollection =
  defineCollection<Walkthrough>('walkthroughs');
export const segmentCollection = defineCollection<Segment>(
  'walkthroughSegments',
);

const compareWalkthroughs = createKeyComparator<Walkthrough>(
  'desc',
  ({ startedAt, id }) => `${startedAt} ${id}`,
);
const compareSegments = createKeyComparator<Segment>(
  'asc',
  ({ at, id }) => `${at} ${id}`,
);

function applySegmentEffects(
  walkthrough: LocalRecord<Walkthrough>,
  effects: readonly LocalEffect<Segment>[],
): LocalRecord<Walkthrough> {
  const segments = applyEffects(
    walkthrough.segments,
    effects.filter(effect => effect.record.walkthroughId === walkthrough.id),
  ).sort(compareSegments);
  const unsentSegment = segments.find(segment => segment.syncState);
  return {
    ...walkthrough,
    segments,
    syncState: walkthrough.syncState ?? unsentSegment?.syncState,
  };
}

export const walkthroughListOptions = {
  query: { limit: PAGE_SIZE },
  compare: compareWalkthroughs,
};

export function useWalkthroughList() {
  const list = useRecordList(
    walkthroughCollection,
    walkthroughRoutes.list,
    walkthroughListOptions,
  );
  const effects = useLocalEffects(segmentCollection, list.ackSequence);
  const items = useMemo(
    () => list.items.map(item => applySegmentEffects(item, effects)),
    [list.items, effects],
  );
  return { ...list, items };
}

export function useWalkthrough(walkthroughId: string) {
  const query = useRecord(walkthroughCollection, walkthroughRoutes.get, {
    walkthroughId,
  });
  const effects = useLocalEffects(segmentCollection, query.ackSequence);
  const record = useMemo(
    () => query.record && applySegmentEffects(query.record, effects),
    [query.record, effects],
  );
  return { ...query, record };
}
