import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ApiError } from '../../src/services/api/apiError';
import { getDraftValues } from '../../src/services/drafts/draftItem';
import { createDraftQueue } from '../../src/services/drafts/draftQueue';
import { createDraftStore } from '../../src/services/drafts/draftStore';
import { loadStateStore } from '../../src/services/storage/stateStore';
import { createNodeDevice } from '../helpers/nodeDevice';

let device;
let queue;
let requests;

const flushPromises = () => new Promise(setImmediate);
const listCards = () =>
  queue.store.getState().items.filter(item => !item.isQueued);

/** Loads the stored state, as a start of the app does. */
async function openQueue() {
  const account = {
    state: await loadStateStore(device.keyValueStore, 'state'),
    stateDirectory: 'state',
  };
  requests = [];
  queue = createDraftQueue({
    store: createDraftStore(account, device.files, 'site'),
    describeError: error => error,
    requestDraft: (item, signal) =>
      new Promise((resolve, reject) =>
        requests.push({ item, signal, resolve, reject }),
      ),
  });
}

async function startBatch(photoCount) {
  const file = { area: 'temporary', path: 'photo.jpg' };
  await device.files.writeBytes(file, Buffer.from('pixels'));
  await queue.store.addItems(
    Array.from({ length: photoCount }, (_value, index) => ({
      id: String(index),
      photo: { file },
      isQueued: true,
      edits: {},
    })),
  );
  await device.files.removePath(file);
  void queue.runQueue();
}

async function resolveRequests(draft = { title: 'Leak' }) {
  requests.splice(0).forEach(request => request.resolve(draft));
  await flushPromises();
}

beforeEach(async () => {
  device = createNodeDevice(
    '',
    await mkdtemp(path.join(tmpdir(), 'siteroll-drafts-')),
  );
  await openQueue();
});
afterEach(() => rm(device.rootDirectory, { recursive: true }));

test('starts the next three photos only when all of the first three have finished', async () => {
  await startBatch(7);
  requests[0].resolve({});
  await flushPromises();
  expect(requests).toHaveLength(3);
  await resolveRequests();
  expect(requests.map(request => request.item.id)).toEqual(['3', '4', '5']);
});

test('stopping aborts the requests in flight and drops their late replies', async () => {
  await startBatch(7);
  await resolveRequests();
  await queue.stopQueue();
  expect(requests.map(request => request.signal.aborted)).toEqual([
    true,
    true,
    true,
  ]);
  await resolveRequests();
  expect(listCards()).toHaveLength(3);
  expect(requests).toEqual([]);
});

test('resuming requests the photos that were stopped', async () => {
  await startBatch(2);
  await queue.stopQueue();
  void queue.resumeQueue();
  await flushPromises();
  await resolveRequests();
  expect(queue.store.getState().finishedCount).toBe(2);
});

test('a rejected photo gets a card with the reason, and the batch continues', async () => {
  await startBatch(4);
  requests[0].reject(
    new ApiError(400, { code: 'corrupt_image', message: 'Damaged' }),
  );
  await resolveRequests();
  await resolveRequests();
  expect(listCards().map(card => card.errorMessage)).toEqual([
    'Damaged',
    undefined,
    undefined,
    undefined,
  ]);
});

test('a photo stays queued while the server is unreachable', async () => {
  await startBatch(1);
  requests[0].reject(new ApiError(0, { code: 'unreachable', message: '' }));
  await flushPromises();
  expect(queue.status.getState().isWaiting).toBe(true);
  expect(queue.store.listQueuedItems()).toHaveLength(1);
});

test('cards and queued photos survive a restart', async () => {
  await startBatch(4);
  await resolveRequests();
  await openQueue();
  void queue.runQueue();
  expect(listCards()).toHaveLength(3);
  expect(
    String(await device.files.readBytes(requests[0].item.photo.file)),
  ).toBe('pixels');
});

test('an item that cannot be stored is not listed as queued', async () => {
  jest
    .spyOn(device.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('Disk full'));
  const item = { id: '0', isQueued: true, edits: {} };
  await expect(queue.store.addItems([item])).rejects.toThrow('Disk full');
  expect(queue.store.listQueuedItems()).toEqual([]);
});

test('a retry keeps the edits of the user', async () => {
  await startBatch(1);
  await resolveRequests();
  await queue.store.updateItem('0', { edits: { room: 'Attic' } });
  void queue.retryItem(listCards()[0]);
  await resolveRequests({ title: 'Roof leak', room: 'Loft' });
  expect(getDraftValues(listCards()[0], '')).toMatchObject({
    title: 'Roof leak',
    room: 'Attic',
  });
});

test('discarding a card deletes its photo, and undo restores both', async () => {
  await startBatch(3);
  await resolveRequests();
  const cards = listCards();
  const restoreItem = await queue.store.discardItem(cards[1]);
  expect(await device.files.getUri(cards[1].photo.file)).toBeNull();
  await restoreItem();
  expect(listCards()).toEqual(cards);
  expect(await device.files.getUri(cards[1].photo.file)).not.toBeNull();
});

test('a draft whose task was queued before an interruption is removed', async () => {
  await startBatch(2);
  await queue.store.removeSavedItems([
    { effects: [{ type: 'insert', record: { id: '0' } }] },
  ]);
  expect(queue.store.getState().items.map(item => item.id)).toEqual(['1']);
});
