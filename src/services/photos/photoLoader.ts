import { photoRoutes } from '@siteroll/core/contracts/photos';
import { THUMBNAIL_EDGE } from '@siteroll/core/images/imageSize';
import pLimit from 'p-limit';
import type { DeviceServices } from '../../device/deviceServices';
import type { LocalFile } from '../../device/files';
import type { Account } from '../account';
import { hasStatus, NO_RESPONSE_STATUS } from '../api/apiError';
import type { CachedFile, FileCacheKey } from '../cache/fileCache';

export interface PhotoRequest {
  siteId: string;
  photoId: string;
  variant: 'thumbnail' | 'image';
}

const downloadRoutes = {
  thumbnail: photoRoutes.getThumbnail,
  image: photoRoutes.getImage,
};

function getCacheKey({ siteId, photoId, variant }: PhotoRequest): FileCacheKey {
  return { siteId, name: `photos/${photoId}-${variant}.jpg` };
}

/** The server may re-encode an upload, so the image from before the upload has its own key. */
function getPreUploadKey(request: PhotoRequest): FileCacheKey {
  const { siteId, photoId, variant } = request;
  return variant === 'image'
    ? { siteId, name: `photos/${photoId}-upload.jpg` }
    : getCacheKey(request);
}

function getRequestKey(request: PhotoRequest): string {
  return `${request.siteId}/${getCacheKey(request).name}`;
}

/** Provides a photo's local file: from the disk cache, else from the outbox, else from the server. */
export function createPhotoLoader(
  { files, imageCodec }: Pick<DeviceServices, 'files' | 'imageCodec'>,
  { api, outbox, fileCache }: Pick<Account, 'api' | 'outbox' | 'fileCache'>,
) {
  // Separate queues, so that the viewer's image does not wait for a screen of thumbnails.
  const queues = { thumbnail: pLimit(5), image: pLimit(3) };
  const activeLoads = new Set<{ key: string; signal?: AbortSignal }>();
  const urisByKey = new Map<string, string>();
  const evictedPhotoIds = new Set<string>();

  async function copyUpload(
    upload: LocalFile,
    { variant }: PhotoRequest,
    destination: LocalFile,
  ) {
    if (variant === 'image') {
      return files.copyFile(upload, destination);
    }
    const thumbnail = await imageCodec.resizeToJpeg(upload, THUMBNAIL_EDGE);
    await files.copyFile(thumbnail.file, destination);
    await files.removePath(thumbnail.file);
  }

  function runInQueue(request: PhotoRequest, createFile: () => Promise<void>) {
    const key = getRequestKey(request);
    return queues[request.variant](() => {
      const isNeeded = [...activeLoads].some(
        load => load.key === key && !load.signal?.aborted,
      );
      if (!isNeeded) {
        throw new Error(`Every load of ${key} was aborted`);
      }
      return createFile();
    });
  }

  function loadFile(request: PhotoRequest): Promise<CachedFile> {
    const route = downloadRoutes[request.variant];
    const downloadFile = () =>
      fileCache.loadFile(getCacheKey(request), destination =>
        runInQueue(request, () =>
          api.downloadFile(route, { params: request }, destination),
        ),
      );
    const upload = outbox.findUpload(request.photoId);
    if (!upload) {
      return downloadFile();
    }
    const copyFile = () =>
      fileCache.loadFile(getPreUploadKey(request), destination =>
        runInQueue(request, () =>
          copyUpload(upload.file, request, destination),
        ),
      );
    const retryCopy = (error: unknown) =>
      evictedPhotoIds.has(request.photoId) ? Promise.reject(error) : copyFile();
    // During the copy, the site's cache can be cleared, and the outbox removes the source once it is uploaded.
    return copyFile().catch(retryCopy).catch(downloadFile);
  }

  /** Once the photo is uploaded, an image from this function has the photo's `sha256`. */
  async function loadExactPhoto(
    request: PhotoRequest,
    signal?: AbortSignal,
  ): Promise<CachedFile> {
    const load = { key: getRequestKey(request), signal };
    activeLoads.add(load);
    try {
      return await loadFile(request);
    } finally {
      activeLoads.delete(load);
    }
  }

  /**
   * With no connection, falls back to the image from before the upload. The file belongs to the cache.
   * A queued download is skipped once the `signal` of every caller is aborted.
   */
  async function loadPhoto(
    request: PhotoRequest,
    signal?: AbortSignal,
  ): Promise<CachedFile> {
    const cachedFile = await loadExactPhoto(request, signal).catch(
      async (error: unknown) => {
        const fallback = await fileCache.findFile(getPreUploadKey(request));
        if (fallback && hasStatus(error, NO_RESPONSE_STATUS)) {
          return fallback;
        }
        throw error;
      },
    );
    urisByKey.set(getRequestKey(request), cachedFile.uri);
    return cachedFile;
  }

  return {
    loadPhoto,
    loadExactPhoto,
    /** The URI from an earlier load, so that a recycled list cell renders without a placeholder. */
    findUri: (request: PhotoRequest) => urisByKey.get(getRequestKey(request)),
    /** For a URI whose file was evicted from the cache. */
    invalidateUri: (request: PhotoRequest) =>
      urisByKey.delete(getRequestKey(request)),
    async evictPhoto(siteId: string, photoId: string): Promise<void> {
      evictedPhotoIds.add(photoId);
      for (const variant of ['thumbnail', 'image'] as const) {
        const request = { siteId, photoId, variant };
        urisByKey.delete(getRequestKey(request));
        await fileCache.evictFile(getCacheKey(request));
        await fileCache.evictFile(getPreUploadKey(request));
      }
    },
  };
}

export type PhotoLoader = ReturnType<typeof createPhotoLoader>;
