import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import { DOWNLOAD_IDLE_TIMEOUT_MS, type DownloadRequest } from '../files';

const PROGRESS_INTERVAL_MS = 200;

/** Resolves with the HTTP status. A failed download may leave a partial file at `destinationPath`. */
export function downloadToPath(
  { url, headers, signal, onProgress }: DownloadRequest,
  destinationPath: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    const abortError = new Error('The download was aborted');
    if (signal?.aborted) {
      reject(abortError);
      return;
    }
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: destinationPath,
      headers,
      cacheable: false,
      connectionTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: onProgress && (({ bytesWritten }) => onProgress(bytesWritten)),
      // iOS never settles `promise` after a failure that could be resumed.
      resumable: () => reject(new Error('The download was interrupted')),
    });

    function handleAbort() {
      stopDownload(jobId);
      reject(abortError);
    }
    signal?.addEventListener('abort', handleAbort);
    void promise
      .then(({ statusCode }) => resolve(statusCode), reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}
