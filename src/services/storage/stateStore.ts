import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../../device/keyValueStore';

interface StoredValues {
  values: Record<string, unknown>;
  /** Updates `values` at once, and resolves when the value is stored. */
  saveValue(key: string, value: unknown): Promise<void>;
}

/** Small JSON values under `directory`, loaded once so that screens read them synchronously. */
export async function loadStateStore(
  keyValueStore: KeyValueStore,
  directory: string,
) {
  const keyPrefix = `${directory}/`;
  const entries = await keyValueStore.getEntries(keyPrefix);
  return createStore<StoredValues>(setState => ({
    values: Object.fromEntries(
      entries.map(([key, json]) => [
        key.slice(keyPrefix.length),
        (JSON.parse(json) as { value: unknown }).value,
      ]),
    ),
    async saveValue(key, value) {
      setState(({ values }) => ({ values: { ...values, [key]: value } }));
      await keyValueStore.setItem(
        keyPrefix + key,
        JSON.stringify({ version: 1, value }),
      );
    },
  }));
}

export type StateStore = Awaited<ReturnType<typeof loadStateStore>>;
