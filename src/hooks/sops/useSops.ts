import { sopRoutes, type Sop } from '@siteroll/core/contracts/sops';
import { compareNames } from '@siteroll/core/lists/comparators';
import { listPhotoIds } from '@siteroll/core/photos/listPhotoIds';
import { useMemo } from 'react';
import { defineCollection } from '../../services/outbox/collection';
import { useRecord } from '../data/useRecord';
import { useRecordList } from '../data/useRecordList';
import { useLocalMarkups } from '../photos/useLocalMarkups';

export const sopCollection = defineCollection<Sop>('sops');

function compareSops(left: Sop, right: Sop): number {
  return compareNames(left.title, right.title);
}

export const sopListOptions = {
  compare: compareSops,
  loadsAllPages: true,
};

export function useSopList() {
  const list = useRecordList(sopCollection, sopRoutes.list, sopListOptions);
  const addLocalMarkups = useLocalMarkups(list.ackSequence);
  const items = useMemo(
    () => list.items.map(sop => addLocalMarkups(sop, listPhotoIds(sop.steps))),
    [list.items, addLocalMarkups],
  );
  return { ...list, items };
}

export function useSop(sopId: string) {
  const query = useRecord(sopCollection, sopRoutes.get, { sopId });
  const addLocalMarkups = useLocalMarkups(query.ackSequence);
  const record = useMemo(
    () =>
      query.record &&
      addLocalMarkups(query.record, listPhotoIds(query.record.steps)),
    [query.record, addLocalMarkups],
  );
  return { ...query, record };
}
