/** Unencrypted storage for small values. Android cannot read back a value of more than about 2 MB. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  /** All entries whose key starts with `keyPrefix`, in no defined order. */
  getEntries(keyPrefix: string): Promise<[key: string, value: string][]>;
}
