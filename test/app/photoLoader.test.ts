import { setImmediate } from 'node:timers/promises';
import { ApiError, NO_RESPONSE_STATUS } from '../../src/services/api/apiError';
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

describe('a photo that was opened before its upload', () => {
  const request = { siteId: 'site', photoId: '1', variant: 'image' };
  const networkError = new ApiError(NO_RESPONSE_STATUS, {
    code: 'unreachable',
    message: '',
  });
  let contentsByPath, api, loader;

  beforeEach(async () => {
    contentsByPath = new Map();
    const files = {
      getUri: async ({ path }) => (contentsByPath.has(path) ? path : null),
      copyFile: async (_source, { path }) =>
        contentsByPath.set(path, 'local bytes'),
    };
    api = {
      downloadFile: jest.fn(async (_route, _input, { path }) =>
        contentsByPath.set(path, 'stored bytes'),
      ),
    };
    const outbox = { findUpload: jest.fn().mockReturnValueOnce({ file: {} }) };
    loader = createPhotoLoader(
      { files },
      { api, outbox, fileCache: createFileCache(files, 'cache') },
    );
    await loader.loadPhoto(request);
  });

  test('loads with the bytes that the server stores', async () => {
    const { file } = await loader.loadPhoto(request);
    expect(contentsByPath.get(file.path)).toBe('stored bytes');
  });

  test('loads offline with its local bytes', async () => {
    api.downloadFile.mockRejectedValue(networkError);
    const { file } = await loader.loadPhoto(request);
    expect(contentsByPath.get(file.path)).toBe('local bytes');
  });

  test('fails an exact load offline', async () => {
    api.downloadFile.mockRejectedValue(networkError);
    await expect(loader.loadExactPhoto(request)).rejects.toBe(networkError);
  });
});

describe('an unsent photo whose first copy is removed', () => {
  const request = { siteId: 'site', photoId: '1', variant: 'image' };
  let files, loader;

  beforeEach(() => {
    files = {
      copyFile: jest.fn(),
      removePath: async () => {},
      getUri: async ({ path }) =>
        files.copyFile.mock.calls.length > 1 ? path : null,
    };
    loader = createPhotoLoader(
      { files },
      {
        api: { downloadFile: () => Promise.reject(new Error('Not found')) },
        outbox: { findUpload: () => ({ file: { path: 'upload.jpg' } }) },
        fileCache: createFileCache(files, 'cache'),
      },
    );
  });

  test('is copied again', async () => {
    expect(await loader.loadPhoto(request)).toMatchObject({
      uri: 'cache/site/photos/1-upload.jpg',
    });
  });

  test('is not copied again after evictPhoto', async () => {
    files.copyFile.mockImplementationOnce(() => loader.evictPhoto('site', '1'));

    await expect(loader.loadPhoto(request)).rejects.toThrow('Not found');
  });
});
