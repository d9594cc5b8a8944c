import {
  walkthroughRoutes,
  type Segment,
  type Walkthrough,
} from '@siteroll/core/contracts/walkthroughs';
import { createKeyComparator } from '@siteroll/core/lists/comparators';
import { listPhotoIds } from '@siteroll/core/photos/listPhotoIds';
import { useCallback, useMemo } from 'react';
import {
  applyEffects,
  type LocalEffect,
  type LocalRecord,
} from '../../services/outbox/applyEffects';
import { defineCollection } from '../../services/outbox/collection';
import { useLocalEffects } from '../data/useLocalEffects';
import { useRecord } from '../data/useRecord';
import { useRecordList } from '../data/useRecordList';
import { useLocalMarkups } from '../photos/useLocalMarkups';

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

/** The returned function adds the segments and markup copies that a response with `ackSequence` lacks. */
function useLocalContent(ackSequence: number) {
  const effects = useLocalEffects(segmentCollection, ackSequence);
  const addLocalMarkups = useLocalMarkups(ackSequence);
  return useCallback(
    (record: LocalRecord<Walkthrough>) => {
      const walkthrough = applySegmentEffects(record, effects);
      return addLocalMarkups(walkthrough, listPhotoIds(walkthrough.segments));
    },
    [effects, addLocalMarkups],
  );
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
  const addLocalContent = useLocalContent(list.ackSequence);
  const items = useMemo(
    () => list.items.map(addLocalContent),
    [list.items, addLocalContent],
  );
  return { ...list, items };
}

export function useWalkthrough(walkthroughId: string) {
  const query = useRecord(walkthroughCollection, walkthroughRoutes.get, {
    walkthroughId,
  });
  const addLocalContent = useLocalContent(query.ackSequence);
  const record = useMemo(
    () => query.record && addLocalContent(query.record),
    [query.record, addLocalContent],
  );
  return { ...query, record };
}
