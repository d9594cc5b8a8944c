import { photoRoutes } from '@siteroll/core/contracts/photos';
import { THUMBNAIL_EDGE } from '@siteroll/core/images/imageSize';
import pLimit from 'p-limit';
import type { DeviceServices } from '../../device/deviceServices';
import type { LocalFile } from '../../device/files';
import type { Account } from '../account';
import type { CachedFile } from '../cache/fileCache';

export interface PhotoRequest {
  siteId: string;
  photoId: string;
  variant: 'thumbnail' | 'image';
}

const downloadRoutes = {
  thumbnail: photoRoutes.getThumbnail,
  image: photoRoutes.getImage,
};

function getCacheName({ photoId, variant }: PhotoRequest): string {
  return `photos/${photoId}-${variant}.jpg`;
}

function getRequestKey(request: PhotoRequest): string {
  return `${request.siteId}/${getCacheName(request)}`;
}

/** Provides a photo's local file: from the disk cache, else from the outbox, else from the server. */
export function createPhotoLoader(
  { files, imageCodec }: Pick<DeviceServices, 'files' | 'imageCodec'>,
  {
    api,
    outbox,
    fileCache,
    cacheDirectory,
  }: Pick<Account, 'api' | 'outbox' | 'fileCache' | 'cacheDirectory'>,
) {
  // Separate queues, so that the viewer's image does not wait for a screen of thumbnails.
  const queues = { thumbnail: pLimit(5), image: pLimit(3) };
  const activeLoads = new Set<{ key: string; signal?: AbortSignal }>();
  const urisByKey = new Map<string, string>();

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

  async function createFile(request: PhotoRequest, destination: LocalFile) {
    const key = getRequestKey(request);
    const isNeeded = [...activeLoads].some(
      load => load.key === key && !load.signal?.aborted,
    );
    if (!isNeeded) {
      throw new Error(`Every load of ${key} was aborted`);
    }
    const downloadFile = () =>
      api.downloadFile(
        downloadRoutes[request.variant],
        { params: request },
        destination,
      );
    const upload = outbox.findUpload(request.photoId);
    // The outbox removes its file when the server accepts it, which can happen during the copy.
    await (upload
      ? copyUpload(upload.file, request, destination).catch(downloadFile)
      : downloadFile());
  }

  return {
    /** The file belongs to the cache. A queued download is skipped once the `signal` of every caller is aborted. */
    async loadPhoto(
      request: PhotoRequest,
      signal?: AbortSignal,
    ): Promise<CachedFile> {
      const load = { key: getRequestKey(request), signal };
      activeLoads.add(load);
      try {
        const cachedFile = await fileCache.loadFile(
          { siteId: request.siteId, name: getCacheName(request) },
          destination =>
            queues[request.variant](createFile, request, destination),
        );
        urisByKey.set(load.key, cachedFile.uri);
        return cachedFile;
      } finally {
        activeLoads.delete(load);
      }
    },
    /** The URI from an earlier load, so that a recycled list cell renders without a placeholder. */
    findUri: (request: PhotoRequest) => urisByKey.get(getRequestKey(request)),
    /** For a URI whose file was evicted from the cache. */
    invalidateUri: (request: PhotoRequest) =>
      urisByKey.delete(getRequestKey(request)),
    async evictPhoto(siteId: string, photoId: string): Promise<void> {
      for (const variant of ['thumbnail', 'image'] as const) {
        const key = getRequestKey({ siteId, photoId, variant });
        urisByKey.delete(key);
        await files.removePath({
          area: 'cache',
          path: `${cacheDirectory}/${key}`,
        });
      }
    },
  };
}

export type PhotoLoader = ReturnType<typeof createPhotoLoader>;
