import * as fileSystem from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { createTemporaryPath } from '../fileNames';
import type { Files } from '../files';
import { readFileBytes } from './chunkedReads';
import { downloadToPath } from './downloadToPath';
import {
  getAbsolutePath,
  getFileUri,
  moveToDestination,
  prepareDestination,
  removeIfPresent,
} from './paths';

/** Files are written here and then moved, so a killed app leaves no partial file at the destination. */
function createStagingPath(): Promise<string> {
  return prepareDestination(createTemporaryPath());
}

async function measureEntry(
  entry: Pick<fileSystem.StatResultT, 'path' | 'size' | 'isDirectory'>,
): Promise<number> {
  if (!entry.isDirectory()) {
    return Number(entry.size);
  }
  const children = await fileSystem.readDir(entry.path);
  const byteCounts = await Promise.all(children.map(measureEntry));
  return byteCounts.reduce((total, byteCount) => total + byteCount, 0);
}

export const files: Files = {
  readBytes(file, maxByteCount) {
    return readFileBytes(getAbsolutePath(file), maxByteCount);
  },

  async writeBytes(file, bytes) {
    const stagingPath = await createStagingPath();
    await fileSystem.writeFile(stagingPath, fromByteArray(bytes), 'base64');
    await moveToDestination(stagingPath, file);
  },

  async copyFile(source, destination) {
    const stagingPath = await createStagingPath();
    await fileSystem.copyFile(getAbsolutePath(source), stagingPath);
    await moveToDestination(stagingPath, destination);
  },

  removePath(target) {
    return removeIfPresent(getAbsolutePath(target));
  },

  async listDirectory(directory) {
    const path = getAbsolutePath(directory);
    return (await fileSystem.exists(path)) ? fileSystem.readdir(path) : [];
  },

  async getByteCount(target) {
    const path = getAbsolutePath(target);
    return (await fileSystem.exists(path))
      ? measureEntry(await fileSystem.stat(path))
      : 0;
  },

  async getUri(file) {
    return (await fileSystem.exists(getAbsolutePath(file)))
      ? getFileUri(file)
      : null;
  },

  async downloadFile(request, destination) {
    const stagingPath = await createStagingPath();
    try {
      const status = await downloadToPath(request, stagingPath);
      if (status === 200) {
        await moveToDestination(stagingPath, destination);
      }
      return { status };
    } finally {
      await removeIfPresent(stagingPath);
    }
  },

  async appendToForm(form, field, { file, name, mimeType }) {
    form.append(field, { uri: getFileUri(file), name, type: mimeType });
  },
};
