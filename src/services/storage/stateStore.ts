import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStore } from '../../device/keyValueStore';

interface StoredValues {
  values: Record<string, unknown>;
  /** Updates `values` at once, and resolves when the value is stored. */
  saveValue(key: string, value: unknown): Promise<void>;
  /** Updates `values` only once the value is stored. `getNextValue` runs again if `key` changes during the write. */
  commitValue(key: string, getNextValue: () => unknown): Promise<void>;
}

/** Small JSON values under `directory`, loaded once so that screens read them synchronously. */
export async function loadStateStore(
  keyValueStore: KeyValueStore,
  directory: string,
) {
  const keyPrefix = `${directory}/`;
  const entries = await keyValueStore.getEntries(keyPrefix);
  // A concurrent commit would overwrite a value that has just been published.
  const runInOrder = pLimit(1);

  function writeValue(key: string, value: unknown): Promise<void> {
    return keyValueStore.setItem(
      keyPrefix + key,
      JSON.stringify({ version: 1, value }),
    );
  }

  return createStore<StoredValues>((setState, getState) => {
    function publishValue(key: string, value: unknown): void {
      setState(({ values }) => ({ values: { ...values, [key]: value } }));
    }

    async function commitValue(key: string, getNextValue: () => unknown) {
      let previousValue: unknown;
      let nextValue: unknown;
      do {
        previousValue = getState().values[key];
        nextValue = getNextValue();
        await writeValue(key, nextValue);
      } while (getState().values[key] !== previousValue);
      publishValue(key, nextValue);
    }

    return {
      values: Object.fromEntries(
        entries.map(([key, json]) => [
          key.slice(keyPrefix.length),
          (JSON.parse(json) as { value: unknown }).value,
        ]),
      ),
      async saveValue(key, value) {
        publishValue(key, value);
        await writeValue(key, value);
      },
      commitValue: (key, getNextValue) =>
        runInOrder(commitValue, key, getNextValue),
    };
  });
}

export type StateStore = Awaited<ReturnType<typeof loadStateStore>>;
