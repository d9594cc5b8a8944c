import {
  applyEffects,
  type LocalEffect,
  type LocalRecord,
} from './applyEffects';
import type { SiteRecord } from './collection';

/** The server's condition and order for a list, so that locally changed records land where it would put them. */
export interface ListRules<Item> {
  filter?(item: Item): boolean;
  compare(left: Item, right: Item): number;
}

/** With `hasMore`, a changed record that sorts after the loaded pages waits for its own page. */
export function buildLocalList<Item extends SiteRecord>(
  records: readonly Item[],
  effects: readonly LocalEffect<Item>[],
  { filter = () => true, compare }: ListRules<Item>,
  hasMore: boolean,
): LocalRecord<Item>[] {
  const items = applyEffects(records, effects).filter(filter).sort(compare);
  const lastRecord = records.at(-1);
  if (!hasMore || !lastRecord || effects.length === 0) {
    return items;
  }
  const loadedIds = new Set(records.map(record => record.id));
  return items.filter(
    item => loadedIds.has(item.id) || compare(item, lastRecord) <= 0,
  );
}
