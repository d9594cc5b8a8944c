import type { Change } from './change';
import type { Collection, Effect, SiteRecord } from './collection';

/** `syncState` is absent once the server has accepted every change to the record. */
export type LocalRecord<Item> = Item & { syncState?: 'pending' | 'rejected' };

export type LocalEffect<Item extends SiteRecord> = LocalRecord<Effect<Item>>;

function getSyncState(change: Change): LocalRecord<unknown>['syncState'] {
  if (change.rejection) {
    return 'rejected';
  }
  return change.ackSequence === undefined ? 'pending' : undefined;
}

/**
 * The effects that a response lacks, given the outbox's `ackSequence` when it was requested.
 * Of a rejected change only the inserts remain, so that nothing the user added disappears.
 */
export function listLocalEffects<Item extends SiteRecord>(
  changes: readonly Change[],
  collection: Collection<Item>,
  ackSequence: number,
): LocalEffect<Item>[] {
  return changes
    .filter(
      change =>
        change.ackSequence === undefined || change.ackSequence > ackSequence,
    )
    .flatMap(change =>
      change.effects
        .filter(
          effect =>
            effect.collection === collection.name &&
            (!change.rejection || effect.type === 'insert'),
        )
        .map(effect => ({
          ...(effect as Effect<Item>),
          syncState: getSyncState(change),
        })),
    );
}

/** A changed record that `records` lacks is appended, because the change may have moved it into this list. */
export function applyEffects<Item extends SiteRecord>(
  records: readonly Item[],
  effects: readonly LocalEffect<Item>[],
): LocalRecord<Item>[] {
  const recordsById = new Map<string, LocalRecord<Item>>(
    records.map(record => [record.id, record]),
  );
  for (const effect of effects) {
    const { id } = effect.record;
    if (effect.type === 'delete') {
      recordsById.delete(id);
    } else {
      const record = recordsById.get(id) ?? effect.record;
      const syncState = recordsById.get(id)?.syncState ?? effect.syncState;
      recordsById.set(id, {
        ...record,
        ...(effect.type === 'update' && effect.fields),
        syncState,
      });
    }
  }
  return [...recordsById.values()];
}

export interface RecordDelta<Item> {
  record: Item;
  delta: number;
}

/** Each changed record as it was before `effects` (`delta` -1), and as it is after them (`delta` 1). */
export function listRecordDeltas<Item extends SiteRecord>(
  effects: readonly Effect<Item>[],
): RecordDelta<Item>[] {
  const firstEffectsById = new Map(
    [...effects].reverse().map(effect => [effect.record.id, effect]),
  );
  return [
    ...[...firstEffectsById.values()]
      .filter(effect => effect.type !== 'insert')
      .map(({ record }) => ({ record, delta: -1 })),
    ...applyEffects([], effects).map(record => ({ record, delta: 1 })),
  ];
}
