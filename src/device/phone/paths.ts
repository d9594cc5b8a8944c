import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createId } from '../../services/createId';
import { createTemporaryPath } from '../fileNames';
import type { LocalFile } from '../files';

// Android's share sheet can read only the cache directory, so temporary files live under it.
const TEMPORARY_ROOT = `${CachesDirectoryPath}/temporary`;

// Each launch has its own temporary directory, so earlier ones can be deleted while the app starts.
const launchId = createId();

const directoriesByArea: Record<LocalFile['area'], string> = {
  persistent: `${DocumentDirectoryPath}/persistent`,
  cache: `${CachesDirectoryPath}/cache`,
  temporary: `${TEMPORARY_ROOT}/${launchId}`,
};

export function getAbsolutePath({ area, path }: LocalFile): string {
  return `${directoriesByArea[area]}/${path}`;
}

export function convertPathToUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace('file://', ''));
}

export function getFileUri(file: LocalFile): string {
  return convertPathToUri(getAbsolutePath(file));
}

/** Creates the parent directories of `file` and returns its absolute path. */
export async function prepareDestination(file: LocalFile): Promise<string> {
  const absolutePath = getAbsolutePath(file);
  const parentPath = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  await mkdir(parentPath, { NSURLIsExcludedFromBackupKey: true });
  return absolutePath;
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}

export async function moveToDestination(
  sourcePath: string,
  destination: LocalFile,
): Promise<void> {
  const destinationPath = await prepareDestination(destination);
  // Android replaces an existing file in one step; iOS rejects the move.
  if (Platform.OS === 'ios') {
    await removeIfPresent(destinationPath);
  }
  await moveFile(sourcePath, destinationPath);
}

/** Takes ownership of a file that a native library wrote. */
export async function moveToTemporaryArea(
  sourcePath: string,
  suffix?: string,
): Promise<LocalFile> {
  const file = createTemporaryPath(suffix);
  await moveToDestination(sourcePath, file);
  return file;
}

export async function removeMatchingEntries(
  directoryPath: string,
  isMatch: (name: string) => boolean,
): Promise<void> {
  const entries = (await exists(directoryPath))
    ? await readDir(directoryPath)
    : [];
  await Promise.all(
    entries
      .filter(entry => isMatch(entry.name))
      .map(entry => removeIfPresent(entry.path)),
  );
}

export function removeEarlierTemporaryFiles(): Promise<void> {
  return removeMatchingEntries(TEMPORARY_ROOT, name => name !== launchId);
}
