import { setImmediate } from 'node:timers/promises';
import { createFileCache } from '../../src/services/cache/fileCache';
import { createPhotoLoader } from '../../src/services/photos/photoLoader';

/** Downloads stay open until `finishDownloads` is called. */
function createLoaderFixture() {
  const storedPaths = new Set();
  const downloadedIds = [];
  let finishDownloads;
  const downloadsFinished = new Promise(resolve => {
    finishDownloads = resolve;
  });
  const files = {
    getUri: async ({ path }) => (storedPaths.has(path) ? path : null),
  };
  const api = {
    async downloadFile(_route, { params }, destination) {
      downloadedIds.push(params.photoId);
      await downloadsFinished;
      storedPaths.add(destination.path);
    },
  };
  const loader = createPhotoLoader(
    { files },
    {
      api,
      outbox: { findUpload: () => undefined },
      fileCache: createFileCache(files, 'cache'),
    },
  );
  const loadThumbnail = (photoId, signal?) =>
    loader.loadPhoto({ siteId: 'site', photoId, variant: 'thumbnail' }, signal);
  return { loadThumbnail, downloadedIds, finishDownloads };
}

const photoIds = ['1', '2', '3', '4', '5', '6', '7', '8'];

test('queued downloads are skipped once their loads are aborted', async () => {
  const { loadThumbnail, downloadedIds, finishDownloads } =
    createLoaderFixture();
  const controller = new AbortController();
  const loads = Promise.allSettled(
    photoIds.map(photoId => loadThumbnail(photoId, controller.signal)),
  );
  await setImmediate();
  controller.abort();
  finishDownloads();
  await loads;

  expect(downloadedIds).toEqual(photoIds.slice(0, 5));
});

test('an aborted load does not fail another load of the same photo', async () => {
  const { loadThumbnail, downloadedIds, finishDownloads } =
    createLoaderFixture();
  finishDownloads();
  await Promise.all([
    loadThumbnail('1', AbortSignal.abort()),
    loadThumbnail('1'),
  ]);

  expect(downloadedIds).toEqual(['1']);
});

test('a cached photo is not downloaded again', async () => {
  const { loadThumbnail, downloadedIds, finishDownloads } =
    createLoaderFixture();
  finishDownloads();
  await loadThumbnail('1');
  await loadThumbnail('1');

  expect(downloadedIds).toEqual(['1']);
});
