import { sopRoutes, type Sop } from '@siteroll/core/contracts/sops';
import { compareNames } from '@siteroll/core/lists/comparators';
import { defineCollection } from '../../services/outbox/collection';
import { useRecord } from '../data/useRecord';
import { useRecordList } from '../data/useRecordList';

export const sopCollection = defineCollection<Sop>('sops');

function compareSops(left: Sop, right: Sop): number {
  return compareNames(left.title, right.title);
}

export const sopListOptions = {
  compare: compareSops,
  loadsAllPages: true,
};

export function useSopList() {
  return useRecordList(sopCollection, sopRoutes.list, sopListOptions);
}

export function useSop(sopId: string) {
  return useRecord(sopCollection, sopRoutes.get, { sopId });
}
