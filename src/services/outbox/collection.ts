export interface SiteRecord {
  id: string;
}

/**
 * What a queued change does to one record, so that screens can show it before the server has it.
 * `record` is the new record of an insert, and otherwise the record as it was before the change.
 */
export type Effect<Item extends SiteRecord = SiteRecord> = {
  collection: string;
  record: Item;
} & ({ type: 'insert' | 'delete' } | { type: 'update'; fields: Partial<Item> });

export function defineCollection<Item extends SiteRecord>(name: string) {
  return {
    name,
    insert: (record: Item): Effect<Item> => ({
      collection: name,
      type: 'insert',
      record,
    }),
    update: (record: Item, fields: Partial<Item>): Effect<Item> => ({
      collection: name,
      type: 'update',
      record,
      fields,
    }),
    delete: (record: Item): Effect<Item> => ({
      collection: name,
      type: 'delete',
      record,
    }),
  };
}

export type Collection<Item extends SiteRecord> = ReturnType<
  typeof defineCollection<Item>
>;
