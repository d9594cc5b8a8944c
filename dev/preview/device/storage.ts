import { createStore, del, delMany, get, set } from 'idb-keyval';
import type { Keychain } from '../../../src/device/keychain';
import type { KeyValueStore } from '../../../src/device/keyValueStore';
import { getEntriesByPrefix } from './indexedDb';

const SECRET_KEY = 'secret';

const valueStore = createStore('siteroll-values', 'values');
const secretStore = createStore('siteroll-keychain', 'secrets');

export const keyValueStore: KeyValueStore = {
  getItem: async key => (await get<string>(key, valueStore)) ?? null,
  setItem: (key, value) => set(key, value, valueStore),
  removeItems: keys => delMany(keys, valueStore),
  getEntries: keyPrefix => getEntriesByPrefix<string>(valueStore, keyPrefix),
};

/** Browsers have no keychain, so the preview stores the session unencrypted. */
export const keychain: Keychain = {
  readSecret: async () => (await get<string>(SECRET_KEY, secretStore)) ?? null,
  writeSecret: secret => set(SECRET_KEY, secret, secretStore),
  removeSecret: () => del(SECRET_KEY, secretStore),
};
