import axios from 'axios';
import {
  DOWNLOAD_IDLE_TIMEOUT_MS,
  type DownloadRequest,
  type Files,
} from '../../../src/device/files';
import {
  findBlob,
  getObjectUrl,
  listBlobs,
  readBlob,
  removeBlobs,
  writeBlob,
} from './blobStore';

function fetchBlob({ url, headers, signal, onProgress }: DownloadRequest) {
  const idleController = new AbortController();
  const startIdleTimer = () =>
    setTimeout(() => idleController.abort(), DOWNLOAD_IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  return axios
    .get<Blob>(url, {
      headers,
      signal: signal
        ? AbortSignal.any([signal, idleController.signal])
        : idleController.signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress({ loaded }) {
        clearTimeout(idleTimer);
        idleTimer = startIdleTimer();
        onProgress?.(loaded);
      },
    })
    .finally(() => clearTimeout(idleTimer));
}

export const files: Files = {
  removePath: removeBlobs,
  getUri: getObjectUrl,

  async readBytes(file, maxByteCount) {
    const blob = await readBlob(file);
    return new Uint8Array(await blob.slice(0, maxByteCount).arrayBuffer());
  },

  writeBytes(file, bytes) {
    return writeBlob(file, new Blob([new Uint8Array(bytes)]));
  },

  async copyFile(source, destination) {
    await writeBlob(destination, await readBlob(source));
  },

  async listDirectory(directory) {
    const descendants = await listBlobs(directory);
    const names = descendants.map(
      ({ relativePath }) => relativePath.split('/')[0]!,
    );
    return [...new Set(names)];
  },

  async getByteCount(target) {
    const targetBlob = await findBlob(target);
    if (targetBlob) {
      return targetBlob.size;
    }
    const descendants = await listBlobs(target);
    return descendants.reduce(
      (byteCount, { blob }) => byteCount + blob.size,
      0,
    );
  },

  async downloadFile(request, destination) {
    const { status, data } = await fetchBlob(request);
    if (status === 200) {
      await writeBlob(destination, data);
    }
    return { status };
  },

  async appendToForm(form, field, { file, name, mimeType }) {
    form.append(
      field,
      new File([await readBlob(file)], name, { type: mimeType }),
    );
  },
};
