import { promisifyRequest, type UseStore } from 'idb-keyval';

export function getEntriesByPrefix<Value>(
  store: UseStore,
  keyPrefix: string,
): Promise<[key: string, value: Value][]> {
  const keyRange = IDBKeyRange.bound(keyPrefix, `${keyPrefix}\uffff`);
  return store('readonly', async objectStore => {
    const [keys, values] = await Promise.all([
      promisifyRequest(objectStore.getAllKeys(keyRange)),
      promisifyRequest<Value[]>(objectStore.getAll(keyRange)),
    ]);
    return values.map((value, index): [string, Value] => [
      String(keys[index]),
      value,
    ]);
  });
}
