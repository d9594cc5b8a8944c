import fc from 'fast-check';
import { loadStateStore } from '../../src/services/storage/stateStore';

const KEY = 'items';

const flushPromises = () => new Promise(setImmediate);

/** A store of one list. Its writes stay pending until the test finishes them, in order. */
async function createListStore() {
  const pendingWrites = [];
  let storedItems = [];
  const store = await loadStateStore(
    {
      getEntries: async () => [],
      setItem: (_key, json) =>
        new Promise((resolve, reject) =>
          pendingWrites.push({ json, resolve, reject }),
        ),
    },
    'state',
  );
  const { saveValue, commitValue } = store.getState();
  const getPublishedItems = () => store.getState().values[KEY] ?? [];

  return {
    pendingWrites,
    getPublishedItems,
    getStoredItems: () => storedItems,
    saveItem: item => saveValue(KEY, [...getPublishedItems(), item]),
    commitItem: item => commitValue(KEY, () => [...getPublishedItems(), item]),
    finishWrite() {
      const write = pendingWrites.shift();
      if (write) {
        storedItems = JSON.parse(write.json).value;
        write.resolve();
      }
    },
  };
}

/** Runs random operations, then finishes every write. An operation's item is its index. */
function checkOperations({ afterStep, afterLastStep }) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('saveItem', 'commitItem', 'finishWrite')),
      async operations => {
        const list = await createListStore();
        for (
          let index = 0;
          index < operations.length || list.pendingWrites.length > 0;
          index++
        ) {
          list[operations[index] ?? 'finishWrite'](index);
          await flushPromises();
          afterStep?.(list, operations);
        }
        afterLastStep?.(list, operations);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
}

test('a committed item is stored whenever it is published', () =>
  checkOperations({
    afterStep(list, operations) {
      const committedItems = list
        .getPublishedItems()
        .filter(index => operations[index] === 'commitItem');
      expect(list.getStoredItems()).toEqual(
        expect.arrayContaining(committedItems),
      );
    },
  }));

test('concurrent saves and commits store each item once', () =>
  checkOperations({
    afterLastStep(list, operations) {
      const expectedItems = [...operations.keys()].filter(
        index => operations[index] !== 'finishWrite',
      );
      expect(list.getStoredItems().toSorted()).toEqual(
        expectedItems.toSorted(),
      );
    },
  }));

test('a commit whose write fails is not published', async () => {
  const list = await createListStore();
  const commit = list.commitItem('photo');
  await flushPromises();
  list.pendingWrites[0].reject(new Error('Disk full'));

  await expect(commit).rejects.toThrow('Disk full');
  expect(list.getPublishedItems()).toEqual([]);
});
