import { findIds } from '../findIds';
import type { Change, ChangeInput } from './change';
import type { Effect } from './collection';

export function listReferencedIds({
  path,
  body,
}: ChangeInput['request']): string[] {
  return findIds([path, body]);
}

/** The records that `change` writes; with `type`, only those with that type of effect. */
export function listRecordIds(change: Change, type?: Effect['type']): string[] {
  return change.effects
    .filter(effect => !type || effect.type === type)
    .map(effect => effect.record.id);
}

/**
 * The queued changes that wait for no earlier one. A change waits for writes to its own records and to
 * the records it refers to. A delete also waits for the changes that refer to its record.
 * A rejected edit blocks only later writes to its record, because every request refers to the site.
 */
export function listUnblockedChanges(
  queuedChanges: readonly Change[],
): Change[] {
  const writtenIds = new Set<string>();
  const insertedIds = new Set<string>();
  const rejectedIds = new Set<string>();
  const referencedIds = new Set<string>();
  const blocksReferences = (id: string) =>
    insertedIds.has(id) || (writtenIds.has(id) && !rejectedIds.has(id));
  return queuedChanges.filter(change => {
    const recordIds = listRecordIds(change);
    const isBlocked =
      recordIds.some(id => writtenIds.has(id)) ||
      change.referencedIds.some(blocksReferences) ||
      listRecordIds(change, 'delete').some(id => referencedIds.has(id));
    recordIds.forEach(id => writtenIds.add(id));
    listRecordIds(change, 'insert').forEach(id => insertedIds.add(id));
    change.referencedIds.forEach(id => referencedIds.add(id));
    if (change.rejection) {
      recordIds.forEach(id => rejectedIds.add(id));
    }
    return !isBlocked;
  });
}

/** Lets a change succeed although the records `ids` that it links to will never exist. */
export function removeReferences(
  change: Change,
  ids: readonly string[],
): Change {
  const isRemoved = (item: unknown) =>
    typeof item === 'string' && ids.includes(item);
  const effects = change.effects.filter(({ record }) => !isRemoved(record.id));
  const json = JSON.stringify({ ...change, effects }, (_key, item: unknown) => {
    if (Array.isArray(item)) {
      return item.filter(element => !isRemoved(element));
    }
    return isRemoved(item) ? null : item;
  });
  return JSON.parse(json) as Change;
}

export function replaceReferences(
  change: Change,
  previousId: string,
  nextId: string,
): Change {
  return JSON.parse(
    JSON.stringify(change).replaceAll(previousId, nextId),
  ) as Change;
}
