import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';
import type { KeyValueStore } from '../keyValueStore';

const KEYCHAIN_SERVICE = 'app.siteroll.session';

/** SQLite before Android 12 binds at most 999 parameters in a statement. */
const MAX_KEYS_PER_STATEMENT = 500;

const asyncStorage = createAsyncStorage('siteroll');

// The native module runs calls concurrently, so an older write could otherwise land after a newer one.
const runInOrder = pLimit(1);

function splitIntoBatches(keys: string[]): string[][] {
  const batches = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_STATEMENT) {
    batches.push(keys.slice(index, index + MAX_KEYS_PER_STATEMENT));
  }
  return batches;
}

async function removeItems(keys: string[]): Promise<void> {
  await Promise.all(
    splitIntoBatches(keys).map(batch => asyncStorage.removeMany(batch)),
  );
}

async function getEntries(keyPrefix: string): Promise<[string, string][]> {
  const allKeys = await asyncStorage.getAllKeys();
  const keys = allKeys.filter(key => key.startsWith(keyPrefix));
  const records = await Promise.all(
    splitIntoBatches(keys).map(batch => asyncStorage.getMany(batch)),
  );
  return records
    .flatMap(record => Object.entries(record))
    .filter((entry): entry is [string, string] => entry[1] !== null);
}

export const keyValueStore: KeyValueStore = {
  getItem: key => runInOrder(() => asyncStorage.getItem(key)),
  setItem: (key, value) => runInOrder(() => asyncStorage.setItem(key, value)),
  removeItems: keys => runInOrder(() => removeItems(keys)),
  getEntries: keyPrefix => runInOrder(() => getEntries(keyPrefix)),
};

export const keychain: Keychain = {
  async readSecret() {
    try {
      const credentials = await getGenericPassword({
        service: KEYCHAIN_SERVICE,
      });
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android's keystore can lose its key. Rejecting would fail every start, while a sign-in replaces the entry.
      console.warn('Failed to read the keychain', error);
      return null;
    }
  },

  async writeSecret(secret) {
    await setGenericPassword('session', secret, {
      service: KEYCHAIN_SERVICE,
      // An upload can refresh the tokens just after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeSecret() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
