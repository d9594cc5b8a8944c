export interface SiteRecord {
  id: string;
}

type NumericField<Item> = {
  [Field in keyof Item]: Item[Field] extends number ? Field : never;
}[keyof Item] &
  string;

/**
 * What a queued change does to one record, so that screens can show it before the server has it.
 * `record` is the new record of an insert, and otherwise the record as it was before the change.
 */
export type Effect<Item extends SiteRecord = SiteRecord> = {
  collection: string;
  record: Item;
} & (
  | { type: 'insert' | 'delete' }
  | { type: 'update'; fields: Partial<Item> }
  | { type: 'increment'; field: string; amount: number }
);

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
    increment: (
      record: Item,
      field: NumericField<Item>,
      amount: number,
    ): Effect<Item> => ({
      collection: name,
      type: 'increment',
      record,
      field,
      amount,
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
